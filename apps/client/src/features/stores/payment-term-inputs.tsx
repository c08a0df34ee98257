import { PaymentTermFields, type StoreFields } from "@iom/core/contract/stores";
import { describePaymentTerm } from "@iom/core/locales/describe-payment-term";
import { computeDueDate } from "@iom/core/rules/payment-terms";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useToday } from "../../data/member";
import { CheckboxField } from "../../ui/form/checkbox-field";
import { NumberField } from "../../ui/form/number-field";
import type { ControlOf } from "../../ui/form/use-form";
import { Caption } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";

export function PaymentTermInputs({
  control,
}: {
  control: ControlOf<typeof StoreFields>;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const [paymentTermDays, isEndOfMonthTerm, daysAfterMonthEnd] = useWatch({
    control,
    name: ["paymentTermDays", "isEndOfMonthTerm", "daysAfterMonthEnd"],
  });
  const term = PaymentTermFields.safeParse({
    paymentTermDays,
    isEndOfMonthTerm,
    daysAfterMonthEnd,
  }).data;
  // A value that blocks the save stays in view, with its error.
  const hasInvalidExtraDays =
    !PaymentTermFields.shape.daysAfterMonthEnd.safeParse(daysAfterMonthEnd).success;
  const daysProps = { control, kind: "integer", suffix: t("stores.dayUnit") } as const;

  return (
    <>
      <NumberField {...daysProps} name="paymentTermDays" label={t("stores.paymentTerm")} />
      <CheckboxField
        control={control}
        name="isEndOfMonthTerm"
        label={t("stores.isEndOfMonthTerm")}
      />
      {(isEndOfMonthTerm || hasInvalidExtraDays) && (
        <NumberField
          {...daysProps}
          name="daysAfterMonthEnd"
          label={t("stores.daysAfterMonthEnd")}
          hint={t("stores.daysAfterMonthEndHint")}
          isOptional
        />
      )}
      {term && (
        <Caption>
          {t("stores.termExample", {
            term: describePaymentTerm(term, t),
            date: formatter.formatDate(computeDueDate(today, term)),
          })}
        </Caption>
      )}
    </>
  );
}
