import type { ReactNode } from "react";
import { View } from "react-native";
import { Row } from "../stack";
import { createStyles, SPACE } from "../theme";

interface ListToolbarProps {
  search: ReactNode;
  /** Beside the search field. */
  controls?: ReactNode;
  /** The tabs. */
  children: ReactNode;
}

export function ListToolbar({ search, controls, children }: ListToolbarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.toolbar}>
      <Row gap="sm" style={styles.controls}>
        <View style={styles.search}>{search}</View>
        {/* One block, so that a narrow screen wraps the controls together. */}
        {controls && (
          <Row gap="sm" style={styles.buttons}>
            {controls}
          </Row>
        )}
      </Row>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, gutter, isWide }) => ({
  toolbar: {
    flexDirection: isWide ? "row-reverse" : "column",
    alignItems: isWide ? "flex-end" : "stretch",
    justifyContent: "space-between",
    columnGap: SPACE.lg,
    marginHorizontal: gutter,
    borderBottomWidth: 1,
    borderColor: colors.text,
  },
  controls: { flexWrap: isWide ? "nowrap" : "wrap", paddingBottom: SPACE.sm },
  buttons: { flexWrap: isWide ? "nowrap" : "wrap", maxWidth: "100%" },
  search: isWide ? { width: 220 } : { flex: 1, minWidth: 120 },
}));
