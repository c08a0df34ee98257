import type { Import } from "@iom/core/contract/imports";
import { isHidden } from "@iom/core/permissions";
import { useMemo, type ReactNode } from "react";
import { useCanCall } from "../../data/member";
import { useQuery } from "../../data/use-query";
import { writes } from "../../data/writes";
import type { QuoteContent } from "./use-verdict";
import { VerdictSection } from "./verdict-section";

function toQuote({ supplierId, currency, incoterm, lines, charges }: Import): QuoteContent {
  return {
    supplierId,
    currency,
    incoterm,
    lines: lines.flatMap(({ unitPrice, ...line }) =>
      isHidden(unitPrice) ? [] : { ...line, unitPrice },
    ),
    charges: charges.flatMap(({ amount }) => (isHidden(amount) ? [] : { amount })),
  };
}

/** Shown until the deposit is paid, while there is still time to bargain. */
export function ImportVerdict({ order }: { order: Import }): ReactNode {
  const { id } = order;
  const isShown = useCanCall("getImportAssumptions") && order.status === "quoted";
  const { data: typed } = useQuery("getImportAssumptions", isShown ? { id } : null);
  const quote = useMemo(() => toQuote(order), [order]);
  if (!typed) return null;
  return (
    <VerdictSection
      quote={quote}
      typed={typed}
      onChange={(change) => writes.setImportAssumptions({ id, ...change })}
    />
  );
}
