import type { ReactNode } from "react";
import { View } from "react-native";
import type { OptionalAction } from "./action";
import { Button } from "./button";
import { Row } from "./stack";
import { Text } from "./text";
import { createStyles, SPACE } from "./theme";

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

const useStyles = createStyles(({ colors, controlHeight }) => ({
  header: { minHeight: controlHeight + 1, borderBottomWidth: 1, borderColor: colors.text },
  action: { maxWidth: "60%", marginRight: -SPACE.sm },
  padded: { gap: SPACE.lg, paddingTop: SPACE.lg },
}));
