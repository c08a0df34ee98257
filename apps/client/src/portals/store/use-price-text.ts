import type { DecimalString } from "@iom/core/money/decimal";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../ui/use-formatter";
import { useShop } from "./shop";

/** A unit price in the shop's currency. Null reads "on request". */
export function usePriceText(): (price: DecimalString | null) => string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { currency } = useShop();
  return (price) =>
    price === null ? t("portal.onRequest") : formatter.formatUnitPrice(price, currency);
}
