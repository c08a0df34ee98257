import {
  isChoiceComplete,
  type ColumnChoice,
  type TablePreview,
} from "@iom/reader/statements/questions";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/button";
import { SelectField } from "../../ui/form/select-field";
import { Section } from "../../ui/section";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";

const ROLES = ["date", "amount", "debit", "credit", "reference", "counterparty"] as const;

/** A select field's values are strings. */
type ChoiceValues = Record<string, string | null>;

function toValues(choice: ColumnChoice): ChoiceValues {
  return Object.fromEntries(ROLES.map((role) => [role, choice[role]?.toString() ?? null]));
}

function toChoice(values: Partial<ChoiceValues>): ColumnChoice {
  const chosenRoles = ROLES.filter((role) => values[role]);
  return Object.fromEntries(chosenRoles.map((role) => [role, Number(values[role])]));
}

interface ColumnChoiceProps {
  table: TablePreview;
  onChoose: (choice: ColumnChoice) => Promise<void>;
}

export function ColumnChoiceForm({ table, onChoose }: ColumnChoiceProps): ReactNode {
  const { t } = useTranslation();
  const { control } = useForm({ defaultValues: toValues(table.choice) });
  const choice = toChoice(useWatch({ control }));
  const roles = ROLES.filter(
    (role) => choice.amount === undefined || (role !== "debit" && role !== "credit"),
  );
  const options = table.columns.map(({ heading, examples }, index) => ({
    value: String(index),
    label: [heading || t("statements.column", { number: index + 1 }), ...examples].join(" · "),
  }));

  return (
    <Section title={t("statements.columnsTitle")} isPadded>
      <Text color="textMuted">{t("statements.columnsHint")}</Text>
      {roles.map((role) => (
        <SelectField
          key={role}
          control={control}
          name={role}
          label={t(`statements.role.${role}`)}
          options={[{ value: null, label: t("statements.noColumn") }, ...options]}
        />
      ))}
      <Stack align="flex-start">
        <Button
          variant="primary"
          label={t("statements.showLines")}
          onPress={() => onChoose(choice)}
          disabledReason={isChoiceComplete(choice) ? undefined : t("statements.columnsMissing")}
        />
      </Stack>
    </Section>
  );
}
