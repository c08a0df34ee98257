import type { ReferenceRate } from "@iom/core/contract/rates";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../ui/use-formatter";

/** A reference rate always shows with its date, and says when it is stale. */
export function useRateText(): (reference: ReferenceRate) => string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return ({ rate, date, isStale }) =>
    t(isStale ? "rates.datedStale" : "rates.dated", {
      rate: formatter.formatRate(rate),
      date: formatter.formatDate(date),
    });
}
