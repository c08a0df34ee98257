import type { RequestOf } from "@iom/core/contract/api";
import { useObservable } from "../../data/use-observable";
import { outboxEntries } from "../../data/writes";

/** The quantities counted on this device that still wait in the outbox, by product id. */
export function useUnsentCounts(stockCountId: string): Map<string, number | null> {
  const lines = useObservable(outboxEntries)
    .filter((entry) => entry.endpointName === "saveCountLine" && !entry.refusal)
    .map((entry) => entry.input as RequestOf<"saveCountLine">)
    .filter((line) => line.stockCountId === stockCountId);
  return new Map(lines.map((line) => [line.productId, line.countedQty]));
}
