import { Period } from "@iom/core/contract/accounting";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "../../data/member";
import { DateInput } from "../../ui/form/date-input";
import { FieldFrame, FieldRow } from "../../ui/form/field";
import { Stack } from "../../ui/stack";
import { Tabs } from "../../ui/tabs";
import { getPeriod, PERIOD_NAMES, type PeriodName } from "./periods";

type PeriodDraft = Record<keyof Period, string | null>;

interface PeriodPickerProps {
  initialPeriod: Period;
  /** Called with valid periods only. */
  onChange: (period: Period) => void;
}

export function PeriodPicker({ initialPeriod, onChange }: PeriodPickerProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [draft, setDraft] = useState<PeriodDraft>(initialPeriod);
  const invalidName = Period.safeParse(draft).error?.issues[0]?.path[0];

  const options = PERIOD_NAMES.map((value) => ({ value, label: t(`accounting.periods.${value}`) }));
  const selectedName = PERIOD_NAMES.find((name) => {
    const { from, to } = getPeriod(name, today);
    return from === draft.from && to === draft.to;
  });

  function changeDraft(nextDraft: PeriodDraft): void {
    setDraft(nextDraft);
    const period = Period.safeParse(nextDraft).data;
    if (period) onChange(period);
  }

  function renderField(name: keyof Period): ReactNode {
    const label = t(`audit.filters.${name}`);
    const isReversed = name === "to" && draft.to !== null;
    const error = t(isReversed ? "audit.filters.reversedPeriod" : "fields.invalid_date");
    return (
      <FieldFrame label={label} error={name === invalidName ? error : undefined}>
        <DateInput
          label={label}
          value={draft[name]}
          isInvalid={name === invalidName}
          onChange={(date) => changeDraft({ ...draft, [name]: date })}
        />
      </FieldFrame>
    );
  }

  return (
    <Stack gap="md" style={{ maxWidth: 440 }}>
      <Tabs<string>
        options={options}
        value={selectedName ?? ""}
        onChange={(name) => changeDraft(getPeriod(name as PeriodName, today))}
      />
      <FieldRow>
        {renderField("from")}
        {renderField("to")}
      </FieldRow>
    </Stack>
  );
}
