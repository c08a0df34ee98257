import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "./icon";
import { ChevronRightIcon } from "./icons";
import { Row, Stack } from "./stack";
import { Caption, Text, TextOrNode } from "./text";
import { createStyles, SPACE, TOUCH_TARGET } from "./theme";
import { Touchable } from "./touchable";

interface LedgerRowProps {
  label: string;
  /** Joined on a second line. Empty ones are left out. */
  details?: readonly (string | false | null | undefined)[];
  isStrong?: boolean;
  /** Opens what is behind the figure. */
  onPress?: () => void;
  children: ReactNode;
}

/** One term of a sum: what it is on the left, its figure on the right. */
export function LedgerRow({
  label,
  details,
  isStrong,
  onPress,
  children,
}: LedgerRowProps): ReactNode {
  const styles = useStyles();
  const variant = isStrong ? "strong" : "body";
  const detailText = details?.filter(Boolean).join(" · ") ?? "";
  const content = (
    <>
      <Stack grow>
        <Row gap="xs">
          <Text variant={variant}>{label}</Text>
          {onPress && <Icon shape={ChevronRightIcon} color="textMuted" size={14} />}
        </Row>
        {detailText !== "" && <Caption>{detailText}</Caption>}
      </Stack>
      <TextOrNode variant={variant}>{children}</TextOrNode>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isWide }) => ({
  row: {
    minHeight: isWide ? 40 : TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
