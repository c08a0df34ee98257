import { CartonCm3, Quantity } from "@iom/core/contract/fields";
import { computeStockQty } from "@iom/core/rules/import-totals";
import { startTransition, useEffect, useState } from "react";
import { z } from "zod";
import { CountedLine, PricedCharge, PricedLine } from "../proformas/line-figures";
import type { ReviewForm, ReviewValues } from "../proformas/review-values";
import type { QuoteContent } from "./use-verdict";

const DEBOUNCE_MS = 400;

/** A line counts once its quantity and price are valid, while the rest may still be typed. */
const JudgedLine = z.object({
  ...PricedLine.shape,
  ...CountedLine.shape,
  id: z.string(),
  productId: z.string().nullable().catch(null),
  description: z.string().catch(""),
  pricedUnit: z.string().nullable().catch(null),
  unitsPerCarton: Quantity.nullable().catch(null),
  cartonCm3: CartonCm3.nullable().catch(null),
});

function readQuote(values: ReviewValues): QuoteContent | null {
  const { currency, incoterm = null } = values;
  const lines = (values.lines ?? [])
    .flatMap((line) => JudgedLine.safeParse(line).data ?? [])
    .filter((line) => Number.isInteger(computeStockQty(line)));
  if (!currency || lines.length === 0) return null;

  const supplierId = values.newSupplier ? null : (values.supplierId ?? null);
  const charges = (values.charges ?? []).flatMap(
    (charge) => PricedCharge.safeParse(charge).data ?? [],
  );
  return { supplierId, currency, incoterm, lines, charges };
}

/** Reads the form once typing pauses, so that a keystroke costs no more than resetting a timer. */
export function useReviewQuote(form: ReviewForm): QuoteContent | null {
  const { subscribe, getValues } = form;
  const [quote, setQuote] = useState<QuoteContent | null>(null);

  useEffect(() => {
    function updateQuote(): void {
      const next = readQuote(getValues());
      // Keeping the same object spares a new verdict when another field was edited.
      startTransition(() =>
        setQuote((current) => (JSON.stringify(current) === JSON.stringify(next) ? current : next)),
      );
    }

    let timer = setTimeout(updateQuote, DEBOUNCE_MS);
    const unsubscribe = subscribe({
      formState: { values: true },
      callback() {
        clearTimeout(timer);
        timer = setTimeout(updateQuote, DEBOUNCE_MS);
      },
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [subscribe, getValues]);

  return quote;
}
