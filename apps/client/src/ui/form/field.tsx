import { Children, createContext, use, type ReactNode } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "../icon";
import { CircleAlertIcon } from "../icons";
import { Row, Stack } from "../stack";
import { Caption } from "../text";
import { createStyles, RADIUS, SPACE } from "../theme";

/** What Enter does in the field called `name`: submit the form, or move through a line editor. */
export const EnterKeyContext = createContext<((name: string) => unknown) | undefined>(undefined);

/** In a table the column's header stands for the field's label. */
export const IsInTableContext = createContext(false);

/** Highlights the field's control. The text names the mark for screen readers. */
export const FieldMarkerContext = createContext<string | null>(null);

export interface FieldText {
  label: string;
  isOptional?: boolean;
  hint?: string;
  /** Asks for a second look, without blocking the save. */
  warning?: string;
}

export interface FieldProps<Values extends FieldValues> extends FieldText {
  control: Control<Values>;
  name: FieldPath<Values>;
}

interface FieldFrameProps extends FieldText {
  error: string | undefined;
  children: ReactNode;
}

export function FieldMarker({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const label = use(FieldMarkerContext);
  return (
    // Not collapsable: a change of native parent would take the focus from the control.
    <Stack gap="xs" collapsable={false} style={label !== null && styles.marked}>
      {children}
      {label !== null && (
        <View role="img" aria-label={label} style={styles.badge}>
          <Icon shape={CircleAlertIcon} color="warning" size={14} />
        </View>
      )}
    </Stack>
  );
}

function OptionalMark(): ReactNode {
  const { t } = useTranslation();
  return <Caption>{` · ${t("common.optional")}`}</Caption>;
}

/** A control with its label above, and its error, warning or hint below. */
export function FieldFrame({
  label,
  isOptional,
  hint,
  warning,
  error,
  children,
}: FieldFrameProps): ReactNode {
  const isInTable = use(IsInTableContext);
  const note = warning ?? hint;
  return (
    <Stack gap="xs">
      {!isInTable && (
        <Caption color="text" aria-hidden numberOfLines={1}>
          {label}
          {isOptional && <OptionalMark />}
        </Caption>
      )}
      <FieldMarker>{children}</FieldMarker>
      {error !== undefined && (
        <Caption role="alert" color="danger">
          {error}
        </Caption>
      )}
      {error === undefined && note !== undefined && (
        <Caption color={warning ? "warning" : "textMuted"}>{note}</Caption>
      )}
    </Stack>
  );
}

/** Fields side by side, wrapping where they do not fit. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap gap="lg" align="flex-start">
      {Children.map(
        children,
        (child) => child && <View style={{ flexGrow: 1, flexBasis: 160 }}>{child}</View>,
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  marked: {
    borderRadius: RADIUS,
    outlineWidth: 1,
    outlineStyle: "solid",
    outlineColor: colors.warning,
    backgroundColor: colors.warningSurface,
  },
  badge: {
    position: "absolute",
    top: -6,
    right: -6,
    borderRadius: SPACE.sm,
    backgroundColor: colors.background,
    pointerEvents: "none",
  },
}));
