import type { Currency } from "@iom/core/money/currency";
import type { DecimalString } from "@iom/core/money/decimal";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Caption, Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";

interface ProductPriceProps {
  /** Null is "on request". */
  price: DecimalString | null;
  currency: Currency;
}

export function ProductPrice({ price, currency }: ProductPriceProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (price === null) return <Text color="textMuted">{t("portal.onRequest")}</Text>;
  return (
    <Text variant="strong">
      {formatter.formatUnitPrice(price, currency)} <Caption>{t("portal.perUnit")}</Caption>
    </Text>
  );
}
