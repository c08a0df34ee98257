import { randomUUID } from "node:crypto";
import { getRequired, indexById } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import type { CustomsSplit } from "@iom/core/contract/costs";
import { toMoneyString } from "@iom/core/money/currency";
import type { CostBasis } from "@iom/core/rules/cost-sharing";
import { computeLandedCosts, type BillFacts } from "@iom/core/rules/landed-cost";
import type { Context } from "../../context";
import { assertExists } from "../../db/records";
import { checkBill } from "./check-bill";
import { loadCostFacts } from "./load-cost-facts";

/** Runs the whole cost computation with the bill in it, so that the cents are those it would get. */
export async function compareCustomsSplits(
  ctx: Context,
  input: InputOf<"compareCustomsSplits">,
): Promise<CustomsSplit[]> {
  const { baseCurrency } = ctx.company;
  await assertExists(ctx, "containers", input.containerId);
  const id = input.replacesId ?? randomUUID();
  const draft = { ...input, ...(await checkBill(ctx, input)), id };
  const facts = await loadCostFacts(ctx, { containerIds: [input.containerId] });

  function shareDraft(basis: CostBasis): (lotId: string) => string | null {
    const bills = [...indexById<BillFacts>([...facts.bills, { ...draft, basis }]).values()];
    const { costsByLot } = computeLandedCosts({ ...facts, bills }, baseCurrency);
    return (lotId) => {
      const share = getRequired(costsByLot, lotId).shares.find(({ bill }) => bill.id === id);
      return share?.amount ? toMoneyString(share.amount, baseCurrency) : null;
    };
  }

  const getVolumeShare = shareDraft("volume");
  const getDutyShare = shareDraft("duty");
  return facts.orders
    .flatMap((order) => facts.completeLots.filter((lot) => lot.importId === order.id))
    .map((lot) => ({ ...lot, byVolume: getVolumeShare(lot.id), byDuty: getDutyShare(lot.id) }));
}
