import { listUnique } from "@iom/core/collections";
import { toDecimal, type DecimalString } from "@iom/core/money/decimal";
import type { Assumption, QuoteAssumptions } from "@iom/core/rules/quote-assumptions";
import { getOwnDutyPct, type QuoteLine } from "@iom/core/rules/quote-costs";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import { useFormatter } from "../../ui/use-formatter";
import { useVerdictTexts } from "./use-verdict-texts";

/** What each assumption defaults from. */
const DEFAULT_SOURCES = {
  exchangeRate: "rate",
  freightPerM3: "history",
  feesPerM3: "history",
  fallbackDuty: "history",
  targetMarginPct: "markup",
} as const;

export interface AssumptionRow {
  key: keyof typeof DEFAULT_SOURCES | "customs";
  /** Null when it has to be typed, and `source` then says why. */
  value: string | null;
  source: string;
}

/** The assumptions that bear on `lines`, in words. */
export function useAssumptionRows(
  assumptions: QuoteAssumptions,
  lines: readonly QuoteLine[],
): AssumptionRow[] {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { baseCurrency } = useCompany();
  const { describeSource } = useVerdictTexts();
  const formatMoney = (value: DecimalString): string => formatter.formatMoney(value, baseCurrency);
  const formatPercent = (value: DecimalString): string => formatter.formatPercent(value);
  const dutyRates = lines.map((line) => getOwnDutyPct(line, assumptions));

  function createRow(
    key: keyof typeof DEFAULT_SOURCES,
    assumption: Assumption | null,
    format: (value: DecimalString) => string,
  ): AssumptionRow {
    if (assumption)
      return { key, value: format(assumption.value), source: describeSource(assumption) };
    return { key, value: null, source: t(`verdicts.noSource.${DEFAULT_SOURCES[key]}`) };
  }

  function createDutyRow(): AssumptionRow {
    const rates = listUnique(dutyRates).sort((a, b) => toDecimal(a).cmp(b));
    const bounds = [...rates.slice(0, 1), ...rates.slice(-1)].map(formatPercent);
    const source = assumptions.isDutyIncluded
      ? t("verdicts.source.incoterm")
      : t("verdicts.assumptions.productRates");
    return { key: "customs", value: listUnique(bounds).join(" – "), source };
  }

  function createFallbackDutyRow(): AssumptionRow {
    const { fallbackDutyPct, customsPerM3 } = assumptions;
    if (fallbackDutyPct) return createRow("fallbackDuty", fallbackDutyPct, formatPercent);
    return createRow("fallbackDuty", customsPerM3, (value) =>
      t("verdicts.assumptions.perM3", { amount: formatMoney(value) }),
    );
  }

  const rows = [
    assumptions.exchangeRate?.source !== "baseCurrency" &&
      createRow("exchangeRate", assumptions.exchangeRate, (rate) => formatter.formatRate(rate)),
    createRow("freightPerM3", assumptions.freightPerM3, formatMoney),
    createRow("feesPerM3", assumptions.feesPerM3, formatMoney),
    dutyRates.some((rate) => rate !== null) && createDutyRow(),
    dutyRates.includes(null) && createFallbackDutyRow(),
    createRow("targetMarginPct", assumptions.targetMarginPct, formatPercent),
  ];
  return rows.filter((row) => row !== false);
}
