import { groupBy, listUnique } from "@iom/core/collections";
import type { CashCalendar, CostPerM3 } from "@iom/core/contract/cash-calendar";
import type { CalendarDate } from "@iom/core/dates";
import { toMoneyString } from "@iom/core/money/currency";
import { sumIfKnown, toDecimal, type DecimalString } from "@iom/core/money/decimal";
import type { CashFlow } from "@iom/core/rules/cash-calendar";
import type { CostType } from "@iom/core/rules/cost-sharing";
import { findExpectedArrival } from "@iom/core/rules/expected-arrival";
import { includesDuty, includesFreight } from "@iom/core/rules/incoterms";
import { sql, type Selectable } from "kysely";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import type { CostEntries } from "../../db/schema.generated";
import { unpaidBillAmount } from "../bank/target-queries";
import { dateByArrival, type Cargo } from "./load-cargo";

export interface ArrivalBill extends Selectable<CostEntries> {
  unpaidAmount: DecimalString;
  reference: string | null;
  ownerId: string;
  arrivedOn: CalendarDate | null;
  eta: CalendarDate | null;
}

interface ExpectedCost {
  type: CostType;
  name: CostPerM3;
  isPaidBySupplier: (incoterm: string | null) => boolean;
}

const EXPECTED_COSTS: readonly ExpectedCost[] = [
  { type: "freight", name: "freightPerM3", isPaidBySupplier: includesFreight },
  { type: "customs", name: "customsPerM3", isPaidBySupplier: includesDuty },
  { type: "forwarder", name: "feesPerM3", isPaidBySupplier: () => false },
];

/** The bills and estimates of `cargo`, paid or not, and any other that is dated `billedSince` or later. */
export function loadArrivalBills(
  ctx: Context,
  cargo: readonly Cargo[],
  billedSince: CalendarDate,
): Promise<ArrivalBill[]> {
  const containerIds = listUnique(cargo.map((part) => part.containerId));
  const importIds = listUnique(cargo.map((part) => part.importId));
  return ctx.db
    .selectFrom("costEntries as bill")
    .leftJoin("containers", "containers.id", "containerId")
    .leftJoin("imports", "imports.id", "importId")
    .selectAll("bill")
    .select(["arrivedOn", "eta", unpaidBillAmount.as("unpaidAmount")])
    .select(sql<string | null>`coalesce(number, bill_of_lading_number, ref)`.as("reference"))
    .select(sql<string>`coalesce(container_id, import_id)`.as("ownerId"))
    .where((eb) =>
      eb.or([
        eb("containerId", "=", anyOf(containerIds)),
        eb("importId", "=", anyOf(importIds)),
        eb("billedOn", ">=", billedSince),
      ]),
    )
    .orderBy("bill.seq")
    .execute();
}

function coversCargo({ containerId, importId }: ArrivalBill, part: Cargo): boolean {
  return (
    (containerId ?? part.containerId) === part.containerId &&
    (importId ?? part.importId) === part.importId
  );
}

/** A bill falls due when its goods arrive, or on its own date if that is later. */
export function listBillFlows(bills: readonly ArrivalBill[], cargo: readonly Cargo[]): CashFlow[] {
  const unpaidBills = bills.filter((bill) => !toDecimal(bill.unpaidAmount).eq(0));
  return unpaidBills.map((bill) => {
    const { currency, billedOn, isEstimate } = bill;
    const parts = cargo.filter((part) => coversCargo(bill, part));
    const containerArrival = findExpectedArrival({ ...bill, orderedOn: null }, null);
    const arrival = dateByArrival([containerArrival, ...parts.map((part) => part.arrival)]);
    // A real bill is owed even when nothing dates its goods.
    const keepsOwnDate = arrival.date === null ? !isEstimate : billedOn > arrival.date;
    const { date, notes } = keepsOwnDate ? { date: billedOn, notes: [] } : arrival;
    return {
      key: bill.id,
      kind: bill.type,
      label: bill.reference,
      party: bill.label,
      record: { kind: bill.containerId ? "container" : "import", id: bill.ownerId },
      date,
      amount: toMoneyString(toDecimal(bill.unpaidAmount).neg(), currency),
      currency,
      ownRate: bill.fxRate,
      notes: isEstimate ? [...notes, "estimate"] : notes,
    };
  });
}

/** For each kind of cost that has no bill or estimate yet: the volume at the cost per m³. */
export function listExpectedFlows(
  ctx: Context,
  { cargo, bills }: { cargo: readonly Cargo[]; bills: readonly ArrivalBill[] },
  { pastCosts, assumptions }: Pick<CashCalendar, "pastCosts" | "assumptions">,
): CashFlow[] {
  const currency = ctx.company.baseCurrency;

  function estimateCost({ type, name }: ExpectedCost, parts: [Cargo, ...Cargo[]]): CashFlow {
    const [{ containerId, importId, containerLabel, ref, isBySea }] = parts;
    const id = containerId ?? importId;
    const { date, notes } = dateByArrival(parts.map((part) => part.arrival));
    const record = { kind: containerId ? "container" : "import", id } as const;
    const flow = {
      key: `${type}/${id}`,
      kind: type,
      label: containerLabel ?? ref,
      record,
      date,
      currency,
    };

    const costPerM3 = pastCosts[name]?.amount ?? assumptions[name];
    const volumeM3 = sumIfKnown(parts.map((part) => part.volumeM3));
    if (costPerM3 === null || !isBySea) return { ...flow, amount: null, omission: "noHistory" };
    if (volumeM3 === null) return { ...flow, amount: null, omission: "noVolume" };
    const amount = toMoneyString(volumeM3.times(costPerM3).neg(), currency);
    return { ...flow, amount, notes: [...notes, pastCosts[name] ? "pastCosts" : "typed"] };
  }

  return EXPECTED_COSTS.flatMap((cost) => {
    const billsOfType = bills.filter((bill) => bill.type === cost.type);
    const unbilledCargo = cargo
      .filter((part) => part.isCommitted && !cost.isPaidBySupplier(part.incoterm))
      .filter((part) => !billsOfType.some((bill) => coversCargo(bill, part)));
    const shipments = groupBy(unbilledCargo, (part) => part.containerId ?? part.importId);
    return [...shipments.values()].map((parts) => estimateCost(cost, parts));
  });
}
