import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Side } from "../../data/merge-edits";
import { Icon } from "../../ui/icon";
import { CheckIcon } from "../../ui/icons";
import { Row, Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { createStyles, RADIUS, SPACE } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";

const SIDES = ["mine", "theirs"] as const;

interface DifferenceChoiceProps {
  label: string;
  changedBy: Side | null;
  getText: (side: Side) => string;
  value: Side | null;
  onChange: (side: Side) => void;
}

/** My value of one field beside a colleague's. */
export function DifferenceChoice(props: DifferenceChoiceProps): ReactNode {
  const { label, changedBy, getText, value, onChange } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack role="radiogroup" aria-label={label} gap="sm">
      <Row gap="md" justify="space-between" wrap>
        <Text variant="strong">{label}</Text>
        <Text variant="caption" color={changedBy ? "textMuted" : "warning"}>
          {t(`outbox.changedBy.${changedBy ?? "both"}`)}
        </Text>
      </Row>
      <Row gap="sm" align="stretch">
        {SIDES.map((side) => (
          <Touchable
            key={side}
            role="radio"
            aria-checked={side === value}
            onPress={() => onChange(side)}
            style={[styles.option, side === value && styles.checked]}
          >
            <Row justify="space-between">
              <Caption>{t(`outbox.sides.${side}`)}</Caption>
              {side === value && <Icon shape={CheckIcon} size={16} />}
            </Row>
            <Text>{getText(side) || t("outbox.blank")}</Text>
          </Touchable>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    flex: 1,
    gap: SPACE.xs,
    padding: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.border,
  },
  checked: { borderColor: colors.text, backgroundColor: colors.surface },
}));
