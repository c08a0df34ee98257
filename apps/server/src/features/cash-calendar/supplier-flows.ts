import { getRequired, groupBy } from "@iom/core/collections";
import { toMoneyString } from "@iom/core/money/currency";
import { ZERO, type Decimal } from "@iom/core/money/decimal";
import type { CashFlow } from "@iom/core/rules/cash-calendar";
import { isDepositPayable, type AmountsDue } from "@iom/core/rules/import-balance";
import type { Context } from "../../context";
import { loadAmountsDue } from "../supplier-payments/load-amounts-due";
import { dateByArrival, type Cargo } from "./load-cargo";

interface Instalment extends Pick<CashFlow, "kind" | "date" | "notes" | "omission"> {
  amountDue: Decimal;
}

/** The deposit is due now, and the whole balance before the first container is released. */
export async function listSupplierFlows(
  ctx: Context,
  cargo: readonly Cargo[],
  advanceDays: number,
): Promise<CashFlow[]> {
  function listInstalments(
    parts: [Cargo, ...Cargo[]],
    { depositDue, balance }: AmountsDue,
  ): Instalment[] {
    const [{ status, isCommitted }] = parts;
    if (!isCommitted) {
      return [{ kind: "quote", amountDue: balance, date: null, omission: "notOrdered" }];
    }
    const deposit = isDepositPayable(status) ? depositDue : ZERO;
    const arrivals = parts.map((part) => part.arrival);
    return [
      { kind: "deposit", amountDue: deposit, date: ctx.today, notes: ["dueNow"] },
      {
        kind: "balance",
        amountDue: balance.minus(deposit),
        ...dateByArrival(arrivals, advanceDays),
      },
    ];
  }

  const cargoByImport = groupBy(cargo, (part) => part.importId);
  const amountsDue = await loadAmountsDue(ctx, [...cargoByImport.keys()]);
  return [...cargoByImport].flatMap(([id, parts]) => {
    const [{ ref, supplierName, currency }] = parts;
    return listInstalments(parts, getRequired(amountsDue, id))
      .filter(({ amountDue }) => amountDue.gt(0))
      .map(({ amountDue, ...instalment }): CashFlow => ({
        ...instalment,
        key: `${instalment.kind}/${id}`,
        label: ref,
        party: supplierName,
        record: { kind: "import", id },
        amount: toMoneyString(amountDue.neg(), currency),
        currency,
      }));
  });
}
