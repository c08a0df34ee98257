import { indexById } from "@iom/core/collections";
import type { RequestOf } from "@iom/core/contract/api";
import type { TypedAssumptions } from "@iom/core/contract/verdicts";
import {
  resolveAssumptions,
  type AssumptionSources,
  type QuoteAssumptions,
} from "@iom/core/rules/quote-assumptions";
import type { Quote, QuoteLine } from "@iom/core/rules/quote-costs";
import { computeQuoteVerdict, type QuoteVerdict } from "@iom/core/rules/quote-verdict";
import { useMemo } from "react";
import { useCompany, useToday } from "../../data/member";
import { useQuery, type Query } from "../../data/use-query";

/** A quote as an import or a review holds it. */
export interface QuoteContent extends Omit<Quote, "lines"> {
  incoterm: string | null;
  lines: (Omit<QuoteLine, "product" | "typed"> & { productId: string | null })[];
  /** Must cover the products of `lines`. */
  productRequest: RequestOf<"findVerdictProducts">;
}

export interface Verdict extends QuoteVerdict {
  sources: AssumptionSources;
  assumptions: QuoteAssumptions;
}

/** Computed on the device, so that the figures of an unsaved quote are never sent. */
export function useVerdict(quote: QuoteContent, typed: TypedAssumptions): Query<Verdict> {
  const { baseCurrency } = useCompany();
  const { data: defaults, error: defaultsError } = useQuery("getVerdictDefaults", {});
  const { data: rates, error: ratesError } = useQuery("listRates", { date: useToday() });
  const { data: products, error: productsError } = useQuery(
    "findVerdictProducts",
    quote.productRequest,
  );

  const data = useMemo(() => {
    if (!defaults || !rates || !products) return undefined;
    const { currency, incoterm } = quote;
    const referenceRate = rates.find((rate) => rate.currency === currency)?.reference ?? null;
    const sources = { ...defaults, currency, baseCurrency, incoterm, referenceRate };
    const assumptions = resolveAssumptions(sources, typed.order);

    const productsById = indexById(products);
    const typedByLine = new Map(typed.lines.map((line) => [line.importLineId, line]));
    const lines = quote.lines.map((line) => ({
      ...line,
      product: productsById.get(line.productId ?? "") ?? null,
      typed: typedByLine.get(line.id) ?? null,
    }));
    const verdict = computeQuoteVerdict({ ...quote, lines }, assumptions, baseCurrency);
    return { ...verdict, sources, assumptions };
  }, [quote, typed, defaults, rates, products, baseCurrency]);

  return { data, error: defaultsError ?? ratesError ?? productsError };
}
