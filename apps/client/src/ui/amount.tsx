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

function HiddenAmount(props: TextProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Text {...props} color="textMuted" role="img" aria-label={t("common.hidden")}>
      {HIDDEN_TEXT}
    </Text>
  );
}

function MissingAmount(props: TextProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Text {...props} color="warning">
      {t("common.costMissing")}
    </Text>
  );
}

export function Amount({
  value,
  currency,
  isUnitPrice,
  minScale,
  ...textProps
}: AmountProps): ReactNode {
  const formatter = useFormatter();
  const { baseCurrency } = useCompany();

  if (isHidden(value)) return <HiddenAmount {...textProps} />;
  if (value === null) return <MissingAmount {...textProps} />;

  const text = isUnitPrice
    ? formatter.formatUnitPrice(value, currency ?? baseCurrency, minScale)
    : formatter.formatMoney(value, currency ?? baseCurrency);
  return <Text {...textProps}>{text}</Text>;
}
