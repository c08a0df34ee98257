import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { listActions, type OptionalAction } from "./action";
import { Button } from "./button";
import { Icon, type IconShape } from "./icon";
import { Row, Stack } from "./stack";
import { Text } from "./text";
import { SPACE } from "./theme";

export interface EmptyStateProps {
  icon: IconShape;
  title: string;
  /** What to do next. */
  hint?: string;
  primaryAction?: OptionalAction;
  actions?: readonly OptionalAction[];
}

export function EmptyState({
  icon,
  title,
  hint,
  primaryAction,
  actions,
}: EmptyStateProps): ReactNode {
  return (
    <Stack gap="md" align="center" style={styles.container}>
      <Icon shape={icon} color="textMuted" size={32} />
      <Text variant="heading" align="center">
        {title}
      </Text>
      {hint !== undefined && (
        <Text color="textMuted" align="center">
          {hint}
        </Text>
      )}
      <Row gap="sm" justify="center" wrap>
        {primaryAction && <Button variant="primary" {...primaryAction} />}
        {listActions(actions).map((action) => (
          <Button key={action.label} {...action} />
        ))}
      </Row>
    </Stack>
  );
}

/** The empty state of a section. */
export function EmptyNote({ children }: { children: string }): ReactNode {
  return (
    <Text color="textMuted" style={styles.note}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: "center", width: "100%", maxWidth: 480, paddingVertical: 48 },
  note: { paddingVertical: SPACE.md },
});
