import type { ApiClient } from "@iom/core/contract/client";
import { toDemoDate } from "./demo-schedule";

const PORT_TERMS = {
  whole: { freeDays: 7, dailyCharge: "95" },
  groupage: { freeDays: 5, dailyCharge: "35" },
};

const PICKUP_DAY = 12;

/** Types what the demo's history cannot tell. */
export async function enterAssumptions(api: ApiClient): Promise<void> {
  await api.setCashAssumptions({ weeklyOutgoings: "650", balanceAdvanceDays: 7 });

  for (const { container } of await api.listPortCountdowns({})) {
    const { id, mode } = container;
    await api.setPortTerms({ id, ...PORT_TERMS[mode === "sea" ? "whole" : "groupage"] });
    if (mode !== "sea") continue;
    await api.setPortPapers({ id, hasPapers: true });
    await api.setPortPickup({ id, pickupOn: toDemoDate(PICKUP_DAY) });
  }

  for (const { id } of (await api.listSuppliers({})).items) {
    const { leadDays } = await api.getLeadTime({ id });
    if (leadDays === null) await api.setLeadTime({ id, leadDays: 66 });
  }
}
