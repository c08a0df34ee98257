import { PositiveAmount } from "@iom/core/contract/fields";
import type { Import } from "@iom/core/contract/imports";
import {
  SupplierPaymentFields,
  type ImportBalance,
  type SupplierPayment,
} from "@iom/core/contract/supplier-payments";
import { getMinorUnitDigits, type Currency } from "@iom/core/money/currency";
import { sumDecimals, toDecimal, type DecimalString } from "@iom/core/money/decimal";
import { omitHidden } from "@iom/core/permissions";
import { isRateUnusual } from "@iom/core/rules/exchange-rates";
import { isRefund } from "@iom/core/rules/import-balance";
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
import type { ControlOf, DraftOf } from "../../ui/form/use-form";
import { useRecordForm } from "../../ui/form/use-record-form";
import { useFormatter } from "../../ui/use-formatter";
import { AttachmentField } from "../files/attachment-field";
import { useReferenceRate } from "../rates/use-reference-rate";
import { findAmountDue } from "./amount-due";

const TEXT_KEYS = {
  payment: {
    add: "supplierPayments.add",
    edit: "supplierPayments.edit",
    baseAmount: "supplierPayments.baseAmount",
    baseAmountHint: "supplierPayments.baseAmountHint",
  },
  refund: {
    add: "payments.refund.record",
    edit: "supplierPayments.editRefund",
    baseAmount: "payments.payment.amount",
    baseAmountHint: "supplierPayments.refundAmountHint",
  },
} as const;

interface BaseAmountFieldProps {
  texts: (typeof TEXT_KEYS)[keyof typeof TEXT_KEYS];
  control: ControlOf<typeof SupplierPaymentFields>;
  currency: Currency;
}

/** Banks quote rates either way round, so the rate is derived from the two amounts. */
function BaseAmountField({ texts, control, currency }: BaseAmountFieldProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { baseCurrency } = useCompany();
  const payment = SupplierPaymentFields.safeParse(useWatch({ control })).data;
  const reference = useReferenceRate(currency, payment?.paidOn);

  function describeRate(): Pick<FieldText, "hint" | "warning"> {
    if (!payment?.baseAmount) return { hint: t(texts.baseAmountHint) };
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
      label={t(texts.baseAmount)}
      isOptional
      {...describeRate()}
    />
  );
}

type PaymentValues = DraftOf<typeof SupplierPaymentFields>;

/** A refund is typed with positive amounts, and sent with negative ones. */
function negateAmounts<Values extends PaymentValues>(values: Values): Values {
  const negate = (amount: DecimalString | null | undefined): typeof amount =>
    amount && toDecimal(amount).neg().toString();
  return { ...values, amount: negate(values.amount), baseAmount: negate(values.baseAmount) };
}

interface PaymentDialogProps {
  order: Import;
  account: ImportBalance;
  payment?: SupplierPayment;
  /** Of a new payment. A negative amount makes it a refund. */
  initialValues?: PaymentValues;
  onSaved?: () => unknown;
  onClose: () => void;
}

export function SupplierPaymentDialog(props: PaymentDialogProps): ReactNode {
  const { order, account, payment, initialValues = {}, onSaved, onClose } = props;
  const { id: importId, currency } = order;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { baseCurrency } = useCompany();
  const today = useToday();
  const [uploads, setUploads] = useState<Upload[]>([]);

  const direction = isRefund({ amount: (payment ?? initialValues).amount ?? "0" })
    ? "refund"
    : "payment";
  const applySign = <Values extends PaymentValues>(values: Values): Values =>
    direction === "refund" ? negateAmounts(values) : values;
  const form = useRecordForm({
    schema: SupplierPaymentFields,
    record: payment && applySign(payment),
    blankValues: {
      paidOn: today,
      amount: findAmountDue(order, account),
      ...applySign(initialValues),
    },
    create: (fields) => writes.createSupplierPayment({ ...applySign(fields), importId }, uploads),
    update: (fields) => writes.updateSupplierPayment(applySign(fields), uploads),
    onSaved() {
      onClose();
      onSaved?.();
    },
  });
  const deleteAction = useDeleteAction({
    record: payment,
    deletedText: t("supplierPayments.deleted"),
    remove: ({ id }) => writes.deleteSupplierPayment({ id }),
    restore: (deleted) => writes.createSupplierPayment({ ...deleted, importId }),
    onDeleted: onClose,
  });

  const { control } = form;
  const texts = TEXT_KEYS[direction];
  const amount = PositiveAmount.safeParse(useWatch({ control, name: "amount" })).data;
  const payable = sumDecimals([omitHidden(account.balance) ?? 0, payment?.amount ?? 0]);
  const excessWarning =
    direction === "payment" && amount && payable.lt(amount)
      ? t("supplierPayments.exceedsBalance", { amount: formatter.formatMoney(payable, currency) })
      : undefined;

  return (
    <FormDialog
      title={t(payment ? texts.edit : texts.add)}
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
      {currency !== baseCurrency && (
        <BaseAmountField control={control} currency={currency} texts={texts} />
      )}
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
