import { ExchangeRate } from "@iom/core/contract/fields";
import type { CalendarDate } from "@iom/core/dates";
import type { Currency } from "@iom/core/money/currency";
import { isRateUnusual } from "@iom/core/rules/exchange-rates";
import type { ReactNode } from "react";
import { useWatch, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import type { FieldProps } from "../../ui/form/field";
import { NumberField } from "../../ui/form/number-field";
import { useRateText } from "./use-rate-text";
import { useReferenceRate } from "./use-reference-rate";

interface RateFieldProps<Values extends FieldValues> extends Pick<
  FieldProps<Values>,
  "control" | "name"
> {
  currency: Currency;
  date: CalendarDate | null | undefined;
  /** Whether the reference rate applies when the field is left empty. */
  hasDefault?: boolean;
}

/** Shows the reference rate beside the typed one, and warns when they are far apart. */
export function RateField<Values extends FieldValues>({
  currency,
  date,
  hasDefault,
  ...field
}: RateFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany();
  const getRateText = useRateText();
  const reference = useReferenceRate(currency, date);
  const typedRate = ExchangeRate.safeParse(useWatch(field)).data;

  const rate = reference ? getRateText(reference) : undefined;
  const isUnusual = reference && typedRate && isRateUnusual(typedRate, reference.rate);
  return (
    <NumberField
      {...field}
      kind="decimal"
      suffix={t("rates.unit", { baseCurrency, currency })}
      label={t("rates.one")}
      hint={rate && t(hasDefault ? "rates.defaultHint" : "rates.referenceHint", { rate })}
      warning={isUnusual ? t("rates.unusual", { rate }) : undefined}
    />
  );
}
