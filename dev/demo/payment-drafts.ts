import { randomUUID } from "node:crypto";
import { getRequired } from "@iom/core/collections";
import type { ApiClient } from "@iom/core/contract/client";
import { isHidden } from "@iom/core/permissions";
import type { Catalogue } from "./catalogue";
import type { DemoSchedule } from "./demo-schedule";

const CHANGED_BANK = { accountNumber: "801447296531", swift: "HSBCHKHH" };

export async function prepareDeposit(api: ApiClient, importId: string): Promise<void> {
  const { depositDue: amount } = await api.getImportBalance({ id: importId });
  if (isHidden(amount)) throw new Error(`depositDue of import ${importId} is hidden`);
  await api.createPaymentDraft({ id: randomUUID(), importId, purpose: "deposit", amount });
}

/** A proforma whose account has moved to Hong Kong, and waits for the owner's check. */
export function scheduleChangedDetails(
  schedule: DemoSchedule,
  api: ApiClient,
  catalogue: Catalogue,
): void {
  const order = getRequired(catalogue, "ceramics");
  schedule.addStep(-1, () =>
    api.createImport({
      ...order,
      id: randomUUID(),
      ref: "RT-2507",
      incoterm: "FOB",
      depositPct: "30",
      bank: { ...order.bank, ...CHANGED_BANK },
    }),
  );
}
