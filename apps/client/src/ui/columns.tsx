import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { useIsPainted } from "./below-fold";
import { Stack } from "./stack";
import { createStyles, SPACE, useTheme } from "./theme";

/** As many as can start above the fold. */
const INITIAL_BLOCK_COUNT = 4;

interface ColumnsProps {
  /** The narrow column: on the right when wide, below on phones. */
  aside: ReactNode;
  children: ReactNode;
}

/** A record's blocks. Those below the fold follow the first paint. */
export function Columns({ aside, children }: ColumnsProps): ReactNode {
  const styles = useStyles();
  const { isWide } = useTheme();
  const isPainted = useIsPainted();
  const gap = isWide ? "xxl" : "xl";
  const blocks = Children.toArray(children);
  return (
    <View style={styles.columns}>
      <Stack gap={gap} grow={isWide}>
        {isPainted ? blocks : blocks.slice(0, INITIAL_BLOCK_COUNT)}
      </Stack>
      <Stack gap={gap} style={isWide && styles.aside}>
        {(isWide || isPainted) && aside}
      </Stack>
    </View>
  );
}

const useStyles = createStyles(({ isWide }) => ({
  columns: { flexDirection: isWide ? "row" : "column", gap: isWide ? 40 : SPACE.xl },
  aside: { width: "28%", minWidth: 240 },
}));
