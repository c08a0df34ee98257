import { getRequired, groupBy } from "@iom/core/collections";
import type { CalendarDate } from "@iom/core/dates";
import { sumIfKnown } from "@iom/core/money/decimal";
import { computeVolumeM3 } from "@iom/core/rules/import-totals";
import { computeLandedCosts } from "@iom/core/rules/landed-cost";
import { computePastCosts, type PastContainer, type PastCosts } from "@iom/core/rules/past-costs";
import { sql } from "kysely";
import type { Context } from "../../context";
import { loadCostFacts } from "../costs/load-cost-facts";

/** Freight rates move, so older containers would only blur the average. */
const SAMPLE_SIZE = 5;

interface ContainerRow {
  id: string;
  arrivedOn: CalendarDate;
  isWhole: boolean;
}

/** The latest to have come by sea, with real bills only and every volume known. */
async function listCompleteContainers(ctx: Context): Promise<ContainerRow[]> {
  const { rows } = await sql<ContainerRow>`
    select id, arrived_on, mode = 'sea' as is_whole
    from (
      select * from containers
      where arrived_on is not null and mode in ('sea', 'groupage')
      order by arrived_on desc, id
      offset 0 -- Keeps the checks below out of the sort, so that they stop at the limit.
    ) container
    where (select bool_and(not is_estimate) from cost_entries where container_id = container.id)
      and (
        select bool_and(carton_cm3 is not null and units_per_carton is not null)
        from lots join import_lines on import_lines.id = import_line_id
        where container_id = container.id
      )
    order by arrived_on desc, id
    limit ${SAMPLE_SIZE}
  `.execute(ctx.db);
  return rows;
}

/** What a cubic metre and a whole container have cost the company, in a fixed number of queries. */
export async function loadPastCosts(ctx: Context): Promise<PastCosts> {
  const { baseCurrency } = ctx.company;
  const rows = await listCompleteContainers(ctx);
  const facts = await loadCostFacts(ctx, { containerIds: rows.map((row) => row.id) });
  const { costsByLot } = computeLandedCosts(facts, baseCurrency);
  const lotsByContainer = groupBy(facts.lots, (lot) => lot.containerId);
  const estimateIds = new Set(facts.bills.filter((bill) => bill.isEstimate).map(({ id }) => id));

  const containers = rows.flatMap((row): PastContainer[] => {
    const lots = lotsByContainer.get(row.id) ?? [];
    const volumeM3 = sumIfKnown(lots.map(computeVolumeM3));
    const shares = lots.flatMap((lot) => getRequired(costsByLot, lot.id).shares);
    const costs = shares.flatMap(({ bill, amount }) =>
      amount === null || estimateIds.has(bill.id) ? [] : [{ type: bill.type, amount }],
    );
    // An import's own bill may be an estimate, or be shared by a measure that a lot lacks.
    const hasEveryCost = costs.length === shares.length;
    return hasEveryCost && volumeM3?.gt(0) ? [{ ...row, volumeM3, costs }] : [];
  });
  return computePastCosts(containers, baseCurrency);
}
