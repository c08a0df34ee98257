import { Children, type ReactNode } from "react";
import { View } from "react-native";
import type { OptionalAction } from "./action";
import { Button } from "./button";
import { Row, Stack } from "./stack";
import { Text } from "./text";
import { createStyles, SPACE, useTheme } from "./theme";
import { useIsPainted } from "./below-fold";

/** As many as can start above the fold. */
const INITIAL_BLOCK_COUNT = 4;

interface SectionProps {
  title: string;
  /** Beside the title, such as a status. */
  accessory?: ReactNode;
  action?: OptionalAction;
  /** Spaces out content that has no rules of its own, such as form fields. */
  isPadded?: boolean;
  children: ReactNode;
}

export function Section({ title, accessory, action, isPadded, children }: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title}>
      <Row justify="space-between" gap="sm" style={styles.header}>
        <Row gap="md" grow>
          <Text variant="heading">{title}</Text>
          {accessory}
        </Row>
        {action && (
          <View style={styles.action}>
            <Button variant="quiet" {...action} />
          </View>
        )}
      </Row>
      <View style={isPadded && styles.padded}>{children}</View>
    </View>
  );
}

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

const useStyles = createStyles(({ colors, controlHeight, isWide }) => ({
  header: { minHeight: controlHeight + 1, borderBottomWidth: 1, borderColor: colors.text },
  action: { maxWidth: "60%", marginRight: -SPACE.sm },
  padded: { gap: SPACE.lg, paddingTop: SPACE.lg },
  columns: { flexDirection: isWide ? "row" : "column", gap: isWide ? 40 : SPACE.xl },
  aside: { width: "28%", minWidth: 240 },
}));
