import { getMinorUnitDigits, type Currency } from "@iom/core/money/currency";
import { roundDecimal, toDecimal, type DecimalSource } from "@iom/core/money/decimal";
import type { ContainerFill } from "@iom/core/rules/container-fill";
import { CM3_PER_M3 } from "@iom/core/rules/import-totals";
import type { PastCost } from "@iom/core/rules/past-costs";
import type { Assumption } from "@iom/core/rules/quote-assumptions";
import type { QuoteLine } from "@iom/core/rules/quote-costs";
import type { LineVerdict } from "@iom/core/rules/quote-verdict";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import { useFormatter } from "../../ui/use-formatter";

interface VerdictTexts {
  describeSource: (assumption: Assumption) => string;
  /** To a tenth of a cent: more decimals would overstate what an estimate knows. */
  formatUnitCost: (value: DecimalSource) => string;
  formatSupplierPrice: (value: DecimalSource, currency: Currency, line: QuoteLine) => string;
  formatHighestPrice: (currency: Currency, line: LineVerdict) => string | null;
  formatVolumeM3: (volumeM3: DecimalSource) => string;
  formatContainers: (fill: ContainerFill) => string;
  formatFill: (fill: ContainerFill) => string;
}

export function useVerdictTexts(): VerdictTexts {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { baseCurrency } = useCompany();

  function describeHistory({ containerCount, from, to }: PastCost): string {
    const dates = { from: formatter.formatDate(from), to: formatter.formatDate(to) };
    const period = t(from === to ? "verdicts.source.day" : "verdicts.source.period", dates);
    return t("verdicts.source.history", { count: containerCount, period });
  }

  function describeSource(assumption: Assumption): string {
    if (assumption.source === "history") return describeHistory(assumption.pastCost);
    if (assumption.source === "markup") {
      return t("verdicts.source.markup", { markup: formatter.formatPercent(assumption.markupPct) });
    }
    if (assumption.source === "referenceRate") {
      const { date, isStale } = assumption.referenceRate;
      const key = isStale ? "verdicts.source.staleRate" : "verdicts.source.referenceRate";
      return t(key, { date: formatter.formatDate(date) });
    }
    return t(`verdicts.source.${assumption.source}`);
  }

  function formatUnitCost(value: DecimalSource): string {
    const scale = getMinorUnitDigits(baseCurrency) + 1;
    return formatter.formatUnitPrice(roundDecimal(value, scale), baseCurrency, scale);
  }

  function formatSupplierPrice(value: DecimalSource, currency: Currency, line: QuoteLine): string {
    const price = formatter.formatUnitPrice(value, currency);
    const { pricedUnit, unitsPerPricedUnit } = line;
    return unitsPerPricedUnit > 1 ? `${price} / ${pricedUnit ?? unitsPerPricedUnit}` : price;
  }

  function formatHighestPrice(currency: Currency, line: LineVerdict): string | null {
    const { highestPrice } = line;
    if (highestPrice?.eq(0)) return t("verdicts.unreachable");
    return highestPrice && formatSupplierPrice(highestPrice, currency, line);
  }

  return {
    describeSource,
    formatUnitCost,
    formatSupplierPrice,
    formatHighestPrice,
    formatVolumeM3: (volumeM3) => formatter.formatVolume(toDecimal(volumeM3).times(CM3_PER_M3)),
    formatContainers: (fill) => `${fill.containerCount} × ${t(`containers.sizes.${fill.size}`)}`,
    formatFill: (fill) => formatter.formatPercent(fill.fraction.times(100).toFixed(0)),
  };
}
