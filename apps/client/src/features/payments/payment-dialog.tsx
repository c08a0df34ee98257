import { SignedAmount } from "@iom/core/contract/fields";
import { PAYMENT_METHODS, PaymentFields } from "@iom/core/contract/payments";
import { createFieldError } from "@iom/core/errors";
import { assertWholeMinorUnits, getMinorUnitDigits } from "@iom/core/money/currency";
import { sumDecimals, toDecimal, type DecimalString } from "@iom/core/money/decimal";
import { fitsBalance, isOverpayment, spreadWholePayment } from "@iom/core/rules/receivables";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCompany, useToday } from "../../data/member";
import { writes } from "../../data/writes";
import { DateField } from "../../ui/form/date-field";
import { FieldRow } from "../../ui/form/field";
import { FormDialog } from "../../ui/form/form-dialog";
import { NumberField } from "../../ui/form/number-field";
import { SelectField } from "../../ui/form/select-field";
import { TextField } from "../../ui/form/text-field";
import { useForm, type DraftOf } from "../../ui/form/use-form";
import { showToast } from "../../ui/toast";
import { useFormatter } from "../../ui/use-formatter";
import { AllocationFields, type PayableInvoice } from "./allocation-fields";

interface PaymentDialogProps {
  storeId: string;
  invoices: readonly PayableInvoice[];
  initialValues?: Omit<DraftOf<typeof PaymentFields>, "allocations">;
  onSaved?: () => unknown;
  onClose: () => void;
}

/** A refund is typed as a positive amount, and sent as a negative one. */
export function PaymentDialog(props: PaymentDialogProps): ReactNode {
  const { storeId, invoices, initialValues, onSaved, onClose } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { baseCurrency } = useCompany();
  const today = useToday();
  const [id] = useState(randomUUID);

  const balance = sumDecimals(invoices.map((invoice) => invoice.balance));
  const direction = balance.lt(0) ? "refund" : "payment";
  const applySign = (amount: DecimalString): DecimalString =>
    direction === "refund" ? toDecimal(amount).neg().toString() : amount;
  const dues = invoices.map((invoice) => ({ ...invoice, balance: applySign(invoice.balance) }));
  const balances = dues.map((due) => due.balance);
  const maximum = sumDecimals(balances.filter((due) => toDecimal(due).gt(0))).toString();
  const isOverpaid = (amount: DecimalString): boolean =>
    direction === "payment" && isOverpayment(amount, balance.toString());

  const form = useForm({
    schema: PaymentFields,
    initialValues: {
      method: "transfer",
      paidOn: today,
      amount: balance.abs().toString(),
      allocations: dues.map((due) => ({ invoiceId: due.id, amount: due.balance })),
      ...initialValues,
    },
    async onSubmit({ amount, allocations, ...fields }) {
      assertWholeMinorUnits(amount, baseCurrency, "amount");
      const allowsOverpayment = isOverpaid(amount);
      if (!allowsOverpayment && !fitsBalance(amount, maximum)) {
        throw createFieldError("amount", "exceeds_balance");
      }
      const outcome = await writes.recordPayment({
        ...fields,
        id,
        storeId,
        allowsOverpayment,
        amount: applySign(amount),
        allocations: allocations.map((share) => ({ ...share, amount: applySign(share.amount) })),
      });
      onClose();
      onSaved?.();
      showToast({
        text: t(outcome === "saved" ? `payments.${direction}.recorded` : "outbox.queued"),
        onUndo: () => writes.reversePayment({ id }),
      });
    },
  });
  const { control } = form;

  const amount = SignedAmount.safeParse(useWatch({ control, name: "amount" })).data;
  const spreadAmount = useEffectEvent((typedAmount: DecimalString) => {
    const shares = spreadWholePayment(typedAmount, balances, baseCurrency);
    for (const [index, share] of shares.entries()) {
      form.setValue(`allocations.${index}.amount`, share);
    }
  });
  useEffect(() => spreadAmount(amount ?? "0"), [amount]);

  const excessWarning =
    amount && isOverpaid(amount)
      ? t("payments.overpaid", {
          amount: formatter.formatMoney(toDecimal(amount).minus(balance), baseCurrency),
        })
      : undefined;
  const methods = PAYMENT_METHODS.map((value) => ({
    value,
    label: t(`payments.methods.${value}`),
  }));
  return (
    <FormDialog title={t(`payments.${direction}.record`)} form={form} onClose={onClose}>
      <FieldRow>
        <NumberField
          control={control}
          name="amount"
          kind="decimal"
          suffix={baseCurrency}
          minScale={getMinorUnitDigits(baseCurrency)}
          label={t(`payments.${direction}.amount`)}
          warning={excessWarning}
        />
        <DateField control={control} name="paidOn" label={t("common.date")} />
      </FieldRow>
      <FieldRow>
        <SelectField
          control={control}
          name="method"
          label={t("payments.method")}
          options={methods}
        />
        <TextField control={control} name="reference" label={t("payments.reference")} isOptional />
      </FieldRow>
      {dues.length > 1 && <AllocationFields control={control} invoices={dues} />}
    </FormDialog>
  );
}
