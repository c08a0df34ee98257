import type { Currency } from "@iom/core/money/currency";
import type { DecimalSource } from "@iom/core/money/decimal";
import { isHidden, type Hidden } from "@iom/core/permissions";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany } from "../data/member";
import { Text, type TextProps } from "./text";
import { useFormatter } from "./use-formatter";

export const HIDDEN_TEXT = "—";

interface AmountProps extends TextProps {
  /** Null reads "cost missing". */
  value: DecimalSource | Hidden | null;
  /** The company's base currency by default. */
  currency?: Currency;
  /** Shows up to six decimals. */
  isUnitPrice?: boolean;
  /** Pads a unit price with zeros, so that the decimal marks of a column line up. */
  minScale?: number;
}

export function Amount({
  value,
  currency,
  isUnitPrice,
  minScale,
  ...textProps
}: AmountProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { baseCurrency } = useCompany();

  if (isHidden(value)) {
    return (
      <Text {...textProps} color="textMuted" role="img" aria-label={t("common.hidden")}>
        {HIDDEN_TEXT}
      </Text>
    );
  }
  if (value === null)
    return (
      <Text {...textProps} color="warning">
        {t("common.costMissing")}
      </Text>
    );

  const text = isUnitPrice
    ? formatter.formatUnitPrice(value, currency ?? baseCurrency, minScale)
    : formatter.formatMoney(value, currency ?? baseCurrency);
  return <Text {...textProps}>{text}</Text>;
}
