import { indexById, listUnique } from "@iom/core/collections";
import type { TypedAssumptions, VerdictProduct } from "@iom/core/contract/verdicts";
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
  supplierId: string | null;
  incoterm: string | null;
  lines: (Omit<QuoteLine, "product" | "typed"> & { productId: string | null })[];
}

export interface Verdict extends QuoteVerdict {
  sources: AssumptionSources;
  assumptions: QuoteAssumptions;
}

/**
 * Asks for all of the supplier's products, so that the server does not learn which ones a draft
 * holds. Only the others are named, and those were chosen from the server's own search.
 */
function useQuoteProducts({ supplierId, lines }: QuoteContent): Query<Map<string, VerdictProduct>> {
  const { data: supplied, error } = useQuery("findVerdictProducts", { supplierId });
  const suppliedIds = new Set(supplied?.map((product) => product.id));
  const quotedIds = listUnique(lines.map((line) => line.productId));
  const productIds = quotedIds.filter((id) => !suppliedIds.has(id));
  const hasOthers = supplied !== undefined && productIds.length > 0;
  const others = useQuery("findVerdictProducts", hasOthers ? { productIds } : null);

  const data = useMemo(() => {
    if (!supplied || (hasOthers && !others.data)) return undefined;
    return indexById([...supplied, ...(others.data ?? [])]);
  }, [supplied, hasOthers, others.data]);
  return { data, error: error ?? others.error };
}

/** Computed on the device, so that the figures of an unsaved quote are never sent. */
export function useVerdict(quote: QuoteContent, typed: TypedAssumptions): Query<Verdict> {
  const { baseCurrency } = useCompany();
  const { data: defaults, error: defaultsError } = useQuery("getVerdictDefaults", {});
  const { data: rates, error: ratesError } = useQuery("listRates", { date: useToday() });
  const { data: productsById, error: productsError } = useQuoteProducts(quote);

  const data = useMemo(() => {
    if (!defaults || !rates || !productsById) return undefined;
    const { currency, incoterm } = quote;
    const referenceRate = rates.find((rate) => rate.currency === currency)?.reference ?? null;
    const sources = { ...defaults, currency, baseCurrency, incoterm, referenceRate };
    const assumptions = resolveAssumptions(sources, typed.order);

    const typedByLine = new Map(typed.lines.map((line) => [line.importLineId, line]));
    const lines = quote.lines.map((line) => ({
      ...line,
      product: productsById.get(line.productId ?? "") ?? null,
      typed: typedByLine.get(line.id) ?? null,
    }));
    const verdict = computeQuoteVerdict({ ...quote, lines }, assumptions, baseCurrency);
    return { ...verdict, sources, assumptions };
  }, [quote, typed, defaults, rates, productsById, baseCurrency]);

  return { data, error: defaultsError ?? ratesError ?? productsError };
}
