import type { Import } from "@iom/core/contract/imports";
import { PaymentDraftFields } from "@iom/core/contract/payment-drafts";
import type { ImportBalance } from "@iom/core/contract/supplier-payments";
import { getMinorUnitDigits } from "@iom/core/money/currency";
import { omitHidden } from "@iom/core/permissions";
import { DRAFT_PURPOSES } from "@iom/core/rules/payment-drafts";
import { isOwed } from "@iom/core/rules/import-balance";
import { randomUUID } from "expo-crypto";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { writes } from "../../data/writes";
import { toRecord } from "../../navigation/routes";
import { useNavigator } from "../../navigation/use-navigator";
import { FieldRow } from "../../ui/form/field";
import { FormDialog } from "../../ui/form/form-dialog";
import { NumberField } from "../../ui/form/number-field";
import { SelectField } from "../../ui/form/select-field";
import { useForm } from "../../ui/form/use-form";
import { Caption } from "../../ui/text";
import { findAmountDue } from "../supplier-payments/amount-due";

interface NewDraftDialogProps {
  order: Import;
  account: ImportBalance;
  onClose: () => void;
}

export function NewDraftDialog({ order, account, onClose }: NewDraftDialogProps): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const amountsDue = { deposit: account.depositDue, balance: account.balance };
  const amount = findAmountDue(order, account);
  const form = useForm({
    schema: PaymentDraftFields,
    initialValues: { purpose: amount === account.depositDue ? "deposit" : "balance", amount },
    async onSubmit(fields) {
      const id = randomUUID();
      const outcome = await writes.createPaymentDraft({ ...fields, id, importId: order.id });
      onClose();
      if (outcome === "saved") navigator.open(toRecord("PaymentDraft", id));
    },
  });
  const { control } = form;

  function fillAmount(): void {
    form.setValue("amount", omitHidden(amountsDue[form.getValues("purpose") ?? "balance"]));
  }

  const purposeOptions = DRAFT_PURPOSES.filter((purpose) => isOwed(amountsDue[purpose])).map(
    (value) => ({ value, label: t(`paymentDrafts.purpose.${value}`) }),
  );
  return (
    <FormDialog
      title={t("paymentDrafts.prepare")}
      form={form}
      submitLabel={t("paymentDrafts.create")}
      onClose={onClose}
    >
      <FieldRow>
        <SelectField
          control={control}
          name="purpose"
          label={t("paymentDrafts.purposeLabel")}
          options={purposeOptions}
          onSelect={fillAmount}
        />
        <NumberField
          control={control}
          name="amount"
          kind="decimal"
          suffix={order.currency}
          minScale={getMinorUnitDigits(order.currency)}
          label={t("common.amount")}
        />
      </FieldRow>
      <Caption>{t("paymentDrafts.neverPays")}</Caption>
    </FormDialog>
  );
}
