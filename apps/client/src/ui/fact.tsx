import type { ReactNode } from "react";
import { View } from "react-native";
import { Row } from "./stack";
import { Text, TextOrNode } from "./text";
import { createStyles, SPACE } from "./theme";

interface FactProps {
  label: string;
  isStrong?: boolean;
  /** The row is left out when there is no value. */
  children: ReactNode;
}

/** A ruled row with a label on the left and its value on the right. */
export function Fact({ label, isStrong, children }: FactProps): ReactNode {
  const styles = useStyles();
  if (!children) return null;
  const variant = isStrong ? "strong" : "body";
  return (
    <Row gap="lg" align="flex-start" justify="space-between" style={styles.row}>
      <Text variant={variant} color={isStrong ? "text" : "textMuted"} style={styles.label}>
        {label}
      </Text>
      <View style={styles.value}>
        <TextOrNode variant={variant} align="right" selectable style={styles.text}>
          {children}
        </TextOrNode>
      </View>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingVertical: SPACE.sm + 2, borderBottomWidth: 1, borderColor: colors.border },
  label: { flexShrink: 0, maxWidth: "55%" },
  value: { flex: 1, alignItems: "flex-end" },
  // Breaks a value without spaces, such as an IBAN, instead of letting it cover the label.
  text: { maxWidth: "100%" },
}));
