import type { Import } from "@iom/core/contract/imports";
import { SupplierCreditFields, type SupplierCredit } from "@iom/core/contract/supplier-payments";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "../../data/member";
import { writes } from "../../data/writes";
import { DateField } from "../../ui/form/date-field";
import { FieldRow } from "../../ui/form/field";
import { FormDialog } from "../../ui/form/form-dialog";
import { NumberField } from "../../ui/form/number-field";
import { SelectField } from "../../ui/form/select-field";
import { TextField } from "../../ui/form/text-field";
import { useDeleteAction } from "../../ui/form/use-delete-action";
import { useRecordForm } from "../../ui/form/use-record-form";

interface CreditDialogProps {
  order: Import;
  credit?: SupplierCredit;
  onClose: () => void;
}

export function SupplierCreditDialog({ order, credit, onClose }: CreditDialogProps): ReactNode {
  const { id: importId, currency } = order;
  const { t } = useTranslation();
  const form = useRecordForm({
    schema: SupplierCreditFields,
    record: credit,
    blankValues: { creditedOn: useToday() },
    create: (fields) => writes.createSupplierCredit({ ...fields, importId }),
    update: writes.updateSupplierCredit,
    onSaved: onClose,
  });
  const deleteAction = useDeleteAction({
    record: credit,
    deletedText: t("supplierPayments.creditDeleted"),
    remove: ({ id }) => writes.deleteSupplierCredit({ id }),
    restore: (deleted) => writes.createSupplierCredit({ ...deleted, importId }),
    onDeleted: onClose,
  });
  const { control } = form;
  const lineOptions = [
    { value: null, label: t("costs.allProducts") },
    ...order.lines.map((line) => ({ value: line.id, label: line.description })),
  ];

  return (
    <FormDialog
      title={t(credit ? "supplierPayments.editCredit" : "supplierPayments.addCredit")}
      form={form}
      secondaryAction={deleteAction}
      onClose={onClose}
    >
      <FieldRow>
        <NumberField
          control={control}
          name="amount"
          kind="decimal"
          suffix={currency}
          label={t("common.amount")}
        />
        <DateField control={control} name="creditedOn" label={t("common.date")} />
      </FieldRow>
      <TextField control={control} name="label" label={t("supplierPayments.reason")} />
      <SelectField
        control={control}
        name="importLineId"
        label={t("products.one")}
        options={lineOptions}
      />
    </FormDialog>
  );
}
