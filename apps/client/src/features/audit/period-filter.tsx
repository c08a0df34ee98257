import type { CalendarDate } from "@iom/core/dates";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { DateInput } from "../../ui/form/date-input";
import { FieldFrame, FieldRow } from "../../ui/form/field";
import { PickerButton } from "../../ui/form/picker-button";
import { CalendarIcon } from "../../ui/icons";
import { useFormatter } from "../../ui/use-formatter";

interface Period {
  from: CalendarDate | undefined;
  to: CalendarDate | undefined;
}

interface PeriodFilterProps {
  period: Period;
  onChange: (period: Period) => void;
}

function PeriodDialog({
  period,
  onChange,
  onClose,
}: PeriodFilterProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(period);
  const isReversed = draft.from !== undefined && draft.to !== undefined && draft.to < draft.from;

  function applyPeriod(next: Period): void {
    onClose();
    onChange(next);
  }

  function renderField(name: keyof Period, error?: string): ReactNode {
    const label = t(`audit.filters.${name}`);
    return (
      <FieldFrame label={label} error={error}>
        <DateInput
          label={label}
          value={draft[name] ?? null}
          isInvalid={error !== undefined}
          onChange={(date) => setDraft({ ...draft, [name]: date ?? undefined })}
        />
      </FieldFrame>
    );
  }

  const footer = (
    <>
      <Button
        label={t("common.clear")}
        onPress={() => applyPeriod({ from: undefined, to: undefined })}
      />
      <Button
        variant="primary"
        label={t("audit.filters.apply")}
        onPress={() => !isReversed && applyPeriod(draft)}
      />
    </>
  );
  return (
    <Dialog title={t("audit.filters.period")} onClose={onClose} footer={footer}>
      <FieldRow>
        {renderField("from")}
        {renderField("to", isReversed ? t("audit.filters.reversedPeriod") : undefined)}
      </FieldRow>
    </Dialog>
  );
}

export function PeriodFilter({ period, onChange }: PeriodFilterProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  function describePeriod({ from, to }: Period): string | undefined {
    if (from && to) return `${formatter.formatDate(from)} – ${formatter.formatDate(to)}`;
    if (from) return t("audit.filters.since", { date: formatter.formatDate(from) });
    return to && t("audit.filters.until", { date: formatter.formatDate(to) });
  }

  const label = t("audit.filters.period");
  return (
    <>
      <PickerButton
        label={label}
        placeholder={label}
        valueText={describePeriod(period)}
        icon={CalendarIcon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PeriodDialog period={period} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
