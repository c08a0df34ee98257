import { endpoints } from "@iom/core/contract/api";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany, useToday } from "../../data/member";
import { writes } from "../../data/writes";
import { FormDialog } from "../../ui/form/form-dialog";
import { NumberField } from "../../ui/form/number-field";
import { useForm } from "../../ui/form/use-form";

export function BalanceDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany();
  const form = useForm({
    schema: endpoints.setCashBalance.input,
    initialValues: { balanceOn: useToday() },
    onSubmit: (fields) => writes.setCashBalance(fields).then(onClose),
  });
  return (
    <FormDialog title={t("cashCalendar.inBank")} form={form} onClose={onClose}>
      <NumberField
        control={form.control}
        name="balance"
        kind="signed"
        suffix={baseCurrency}
        label={t("cashCalendar.balance")}
        hint={t("cashCalendar.balanceHint")}
        autoFocus
      />
    </FormDialog>
  );
}
