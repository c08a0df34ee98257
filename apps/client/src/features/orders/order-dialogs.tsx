import { ClosingFields, ConfirmationFields, ScheduleFields } from "@iom/core/contract/orders";
import { addDays, type CalendarDate } from "@iom/core/dates";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "../../data/member";
import type { WriteOutcome } from "../../data/outbox";
import { writes } from "../../data/writes";
import { DateField } from "../../ui/form/date-field";
import { FormDialog } from "../../ui/form/form-dialog";
import { TextField } from "../../ui/form/text-field";
import { useForm } from "../../ui/form/use-form";
import { Caption } from "../../ui/text";

interface OrderDialogProps {
  title: string;
  ids: string[];
  onSaved: (outcome: WriteOutcome) => void;
  onClose: () => void;
}

export function ConfirmOrdersDialog({ ids, onSaved, ...dialog }: OrderDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    schema: ConfirmationFields,
    initialValues: { deliveryDate: addDays(useToday(), 1) },
    onSubmit: async (fields) => onSaved(await writes.confirmOrders({ ...fields, ids })),
  });
  return (
    <FormDialog {...dialog} form={form} submitLabel={t("orders.confirm.label")}>
      <DateField
        control={form.control}
        name="deliveryDate"
        label={t("orders.deliveryDate")}
        isOptional
      />
      <Caption>{t("orders.mailHint", { count: ids.length })}</Caption>
    </FormDialog>
  );
}

export function ScheduleOrdersDialog(
  props: OrderDialogProps & { deliveryDate?: CalendarDate | null },
): ReactNode {
  const { ids, deliveryDate, onSaved, ...dialog } = props;
  const { t } = useTranslation();
  const form = useForm({
    schema: ScheduleFields,
    initialValues: { deliveryDate },
    onSubmit: async (fields) => onSaved(await writes.scheduleOrders({ ...fields, ids })),
  });
  return (
    <FormDialog {...dialog} form={form}>
      <DateField control={form.control} name="deliveryDate" label={t("orders.deliveryDate")} />
      <Caption>{t("orders.mailHint", { count: ids.length })}</Caption>
    </FormDialog>
  );
}

export function CloseOrdersDialog(
  props: OrderDialogProps & { action: "reject" | "cancel" },
): ReactNode {
  const { ids, action, onSaved, ...dialog } = props;
  const { t } = useTranslation();
  const form = useForm({
    schema: ClosingFields,
    initialValues: {},
    onSubmit: async (fields) => onSaved(await writes[`${action}Orders`]({ ...fields, ids })),
  });
  return (
    <FormDialog {...dialog} form={form} submitLabel={t(`orders.${action}.label`)} isDestructive>
      <TextField
        control={form.control}
        name="reason"
        kind="multiline"
        label={t("orders.closingReason")}
        hint={t("orders.closingReasonHint")}
        isOptional
      />
    </FormDialog>
  );
}
