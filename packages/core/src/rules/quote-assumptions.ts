import type { ReferenceRate } from "../contract/rates";
import type { OrderAssumptions, VerdictDefaults } from "../contract/verdicts";
import type { Currency } from "../money/currency";
import { toDecimal, type DecimalString } from "../money/decimal";
import type { ContainerSize } from "./container-sizes";
import { includesDuty, includesFreight } from "./incoterms";
import { computeMargin } from "./margin";
import type { PastCost } from "./past-costs";

/** A figure of a verdict that is not a fact, with its origin. */
export type Assumption = { value: DecimalString } & (
  | { source: "typed" | "incoterm" | "baseCurrency" }
  | { source: "history"; pastCost: PastCost }
  | { source: "referenceRate"; referenceRate: ReferenceRate }
  | { source: "markup"; markupPct: DecimalString }
);

/** Null where nothing was typed and there is no default. */
export interface QuoteAssumptions {
  exchangeRate: Assumption | null;
  freightPerM3: Assumption | null;
  feesPerM3: Assumption | null;
  /** The supplier pays the duty, whatever the products' rates. */
  isDutyIncluded: boolean;
  /** For the lines without a duty rate. It takes precedence over `customsPerM3`. */
  fallbackDutyPct: Assumption | null;
  customsPerM3: Assumption | null;
  targetMarginPct: Assumption | null;
  containerCosts: Record<ContainerSize, Assumption | null>;
}

export interface AssumptionSources extends VerdictDefaults {
  currency: Currency;
  baseCurrency: Currency;
  incoterm: string | null;
  referenceRate: ReferenceRate | null;
}

function fromTyped(value: DecimalString | null | undefined): Assumption | null {
  return value ? { value, source: "typed" } : null;
}

function fromHistory(pastCost: PastCost | null): Assumption | null {
  return pastCost && { value: pastCost.amount, source: "history", pastCost };
}

function resolveExchangeRate(
  { currency, baseCurrency, referenceRate }: AssumptionSources,
  typed: OrderAssumptions | null,
): Assumption | null {
  if (currency === baseCurrency) return { value: "1", source: "baseCurrency" };
  if (typed?.exchangeRate && typed.rateCurrency === currency) return fromTyped(typed.exchangeRate);
  return referenceRate && { value: referenceRate.rate, source: "referenceRate", referenceRate };
}

function getDefaultFreight({ incoterm, pastCosts }: AssumptionSources): Assumption | null {
  if (includesFreight(incoterm)) return { value: "0", source: "incoterm" };
  return fromHistory(pastCosts.freightPerM3);
}

/** A markup of 60% on the cost is a margin of 37.5% of the price. */
function getDefaultMargin({ markupPct, baseCurrency }: AssumptionSources): Assumption | null {
  if (markupPct === null) return null;
  const { pct } = computeMargin([{ net: toDecimal(markupPct).plus(100), cost: 100 }], baseCurrency);
  return pct === null ? null : { value: pct, source: "markup", markupPct };
}

/** What was typed, else what the company's own records give. */
export function resolveAssumptions(
  sources: AssumptionSources,
  typed: OrderAssumptions | null,
): QuoteAssumptions {
  const { pastCosts } = sources;
  const resolveContainerCost = (size: ContainerSize): Assumption | null =>
    fromTyped(typed?.[`${size}Cost`]) ?? fromHistory(pastCosts.containerCosts[size]);

  return {
    exchangeRate: resolveExchangeRate(sources, typed),
    freightPerM3: fromTyped(typed?.freightPerM3) ?? getDefaultFreight(sources),
    feesPerM3: fromTyped(typed?.feesPerM3) ?? fromHistory(pastCosts.feesPerM3),
    isDutyIncluded: includesDuty(sources.incoterm),
    fallbackDutyPct: fromTyped(typed?.dutyPct),
    customsPerM3: fromHistory(pastCosts.customsPerM3),
    targetMarginPct: fromTyped(typed?.targetMarginPct) ?? getDefaultMargin(sources),
    containerCosts: {
      ft20: resolveContainerCost("ft20"),
      ft40: resolveContainerCost("ft40"),
      ft40HighCube: resolveContainerCost("ft40HighCube"),
    },
  };
}
