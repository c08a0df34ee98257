import type { PriceList } from "@iom/core/contract/pricing";
import { isHidden } from "@iom/core/permissions";
import { useTranslation } from "react-i18next";
import { HIDDEN_TEXT } from "../../ui/amount";
import { useFormatter } from "../../ui/use-formatter";

export function useMarkupText(): (priceList: PriceList) => string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return ({ markupPct }) => {
    if (isHidden(markupPct)) return HIDDEN_TEXT;
    return markupPct === null ? t("common.none") : formatter.formatPercent(markupPct);
  };
}
