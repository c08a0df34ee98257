import { CashAssumptions, COSTS_PER_M3, type CashCalendar } from "@iom/core/contract/cash-calendar";
import type { DecimalString } from "@iom/core/money/decimal";
import { UNPAID_BILL_DAYS } from "@iom/core/rules/cash-calendar";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import { writes } from "../../data/writes";
import { Amount } from "../../ui/amount";
import { FormDialog } from "../../ui/form/form-dialog";
import { NumberField } from "../../ui/form/number-field";
import { useForm } from "../../ui/form/use-form";
import { PencilIcon } from "../../ui/icons";
import { LedgerRow } from "../../ui/ledger-row";
import { Section } from "../../ui/section";
import { Status } from "../../ui/status";
import { Caption } from "../../ui/text";
import { SPACE } from "../../ui/theme";

function AssumptionsDialog({
  calendar,
  onClose,
}: {
  calendar: CashCalendar;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany();
  const form = useForm({
    schema: CashAssumptions,
    initialValues: calendar.assumptions,
    onSubmit: (assumptions) => writes.setCashAssumptions(assumptions).then(onClose),
  });
  const amountProps = { control: form.control, kind: "decimal", suffix: baseCurrency } as const;
  return (
    <FormDialog title={t("cashCalendar.assumptions")} form={form} onClose={onClose}>
      <NumberField
        {...amountProps}
        name="weeklyOutgoings"
        label={t("cashCalendar.weeklyOutgoings")}
        hint={t("cashCalendar.weeklyOutgoingsHint")}
      />
      <NumberField
        control={form.control}
        name="balanceAdvanceDays"
        kind="integer"
        label={t("cashCalendar.balanceAdvanceDays")}
        hint={t("cashCalendar.balanceAdvanceHint")}
      />
      {COSTS_PER_M3.filter((name) => !calendar.pastCosts[name]).map((name) => (
        <NumberField key={name} {...amountProps} name={name} label={t(`cashCalendar.${name}`)} />
      ))}
    </FormDialog>
  );
}

function AssumedAmount({ amount }: { amount: DecimalString | null }): ReactNode {
  const { t } = useTranslation();
  return amount === null ? (
    <Status tone="warning" label={t("common.toEnter")} />
  ) : (
    <Amount value={amount} />
  );
}

export function CashAssumptionsSection({ calendar }: { calendar: CashCalendar }): ReactNode {
  const { assumptions, pastCosts } = calendar;
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const editAction = {
    label: t("common.edit"),
    icon: PencilIcon,
    onPress: () => setIsEditing(true),
  };
  const advanceDays = assumptions.balanceAdvanceDays ?? 0;

  return (
    <Section title={t("cashCalendar.assumptions")} action={editAction}>
      <LedgerRow
        label={t("cashCalendar.weeklyOutgoings")}
        details={[t("cashCalendar.weeklyOutgoingsHint")]}
      >
        <AssumedAmount amount={assumptions.weeklyOutgoings} />
      </LedgerRow>
      <LedgerRow label={t("cashCalendar.balanceTiming")}>
        {advanceDays === 0
          ? t("cashCalendar.onArrival")
          : t("cashCalendar.beforeArrival", { count: advanceDays })}
      </LedgerRow>
      {COSTS_PER_M3.map((name) => {
        const pastCost = pastCosts[name];
        const basis = pastCost
          ? t("cashCalendar.pastContainers", { count: pastCost.containerCount })
          : t("cashCalendar.noPastContainer");
        return (
          <LedgerRow key={name} label={t(`cashCalendar.${name}`)} details={[basis]}>
            <AssumedAmount amount={pastCost?.amount ?? assumptions[name]} />
          </LedgerRow>
        );
      })}
      <Caption style={{ paddingTop: SPACE.md }}>
        {t("cashCalendar.limits", { days: UNPAID_BILL_DAYS })}
      </Caption>
      {isEditing && <AssumptionsDialog calendar={calendar} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
