import { PositiveAmount } from "@iom/core/contract/fields";
import type { Import } from "@iom/core/contract/imports";
import {
  SupplierPaymentFields,
  type ImportBalance,
  type SupplierPayment,
} from "@iom/core/contract/supplier-payments";
import { getMinorUnitDigits, type Currency } from "@iom/core/money/currency";
import { sumDecimals, toDecimal } from "@iom/core/money/decimal";
import { omitHidden } from "@iom/core/permissions";
import { isRateUnusual } from "@iom/core/rules/exchange-rates";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCompany, useToday } from "../../data/member";
import { writes, type Upload } from "../../data/writes";
import { DateField } from "../../ui/form/date-field";
import { FieldRow, type FieldText } from "../../ui/form/field";
import { FormDialog } from "../../ui/form/form-dialog";
import { NumberField } from "../../ui/form/number-field";
import { useDeleteAction } from "../../ui/form/use-delete-action";
import type { ControlOf } from "../../ui/form/use-form";
import { useRecordForm } from "../../ui/form/use-record-form";
import { useFormatter } from "../../ui/use-formatter";
import { AttachmentField } from "../files/attachment-field";
import { useReferenceRate } from "../rates/use-reference-rate";
import { findAmountDue } from "./amount-due";

interface BaseAmountFieldProps {
  control: ControlOf<typeof SupplierPaymentFields>;
  currency: Currency;
}

/** Banks quote rates either way round, so the rate is derived from the two amounts. */
function BaseAmountField({ control, currency }: BaseAmountFieldProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { baseCurrency } = useCompany();
  const payment = SupplierPaymentFields.safeParse(useWatch({ control })).data;
  const reference = useReferenceRate(currency, payment?.paidOn);

  function describeRate(): Pick<FieldText, "hint" | "warning"> {
    if (!payment?.baseAmount) return { hint: t("supplierPayments.baseAmountHint") };
    const exactRate = toDecimal(payment.baseAmount).div(payment.amount);
    const rate = formatter.formatRate(exactRate);
    return reference && isRateUnusual(exactRate, reference.rate)
      ? {
          warning: t("supplierPayments.unusualRate", {
            rate,
            reference: formatter.formatRate(reference.rate),
          }),
        }
      : { hint: t("supplierPayments.derivedRate", { rate }) };
  }

  return (
    <NumberField
      control={control}
      name="baseAmount"
      kind="decimal"
      suffix={baseCurrency}
      label={t("supplierPayments.baseAmount")}
      isOptional
      {...describeRate()}
    />
  );
}

interface PaymentDialogProps {
  order: Import;
  account: ImportBalance;
  payment?: SupplierPayment;
  onClose: () => void;
}

export function SupplierPaymentDialog({
  order,
  account,
  payment,
  onClose,
}: PaymentDialogProps): ReactNode {
  const { id: importId, currency } = order;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { baseCurrency } = useCompany();
  const today = useToday();
  const [uploads, setUploads] = useState<Upload[]>([]);
  const form = useRecordForm({
    schema: SupplierPaymentFields,
    record: payment,
    blankValues: { paidOn: today, amount: findAmountDue(order, account) },
    create: (fields) => writes.createSupplierPayment({ ...fields, importId }, uploads),
    update: (fields) => writes.updateSupplierPayment(fields, uploads),
    onSaved: onClose,
  });
  const deleteAction = useDeleteAction({
    record: payment,
    deletedText: t("supplierPayments.deleted"),
    remove: ({ id }) => writes.deleteSupplierPayment({ id }),
    restore: (deleted) => writes.createSupplierPayment({ ...deleted, importId }),
    onDeleted: onClose,
  });

  const { control } = form;
  const amount = PositiveAmount.safeParse(useWatch({ control, name: "amount" })).data;
  const payable = sumDecimals([omitHidden(account.balance) ?? 0, payment?.amount ?? 0]);
  const excessWarning =
    amount && payable.lt(amount)
      ? t("supplierPayments.exceedsBalance", { amount: formatter.formatMoney(payable, currency) })
      : undefined;

  return (
    <FormDialog
      title={t(payment ? "supplierPayments.edit" : "supplierPayments.add")}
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
          minScale={getMinorUnitDigits(currency)}
          label={t("common.amount")}
          warning={excessWarning}
        />
        <DateField control={control} name="paidOn" label={t("common.date")} />
      </FieldRow>
      {currency !== baseCurrency && <BaseAmountField control={control} currency={currency} />}
      <NumberField
        control={control}
        name="fee"
        kind="decimal"
        suffix={baseCurrency}
        label={t("supplierPayments.fee")}
        hint={t("supplierPayments.feeHint")}
        isOptional
      />
      <AttachmentField
        control={control}
        name="proofFileKey"
        kind="proof"
        label={t("supplierPayments.proof")}
        addLabel={t("supplierPayments.addProof")}
        storedFile={payment?.proofFile}
        uploads={uploads}
        onUploadsChange={setUploads}
      />
    </FormDialog>
  );
}
