import type { ApiClient } from "@iom/core/contract/client";
import { addContainer, addImport, getDate } from "./builders";

/** A shipped import in a container of its own. By default it is 0.5 m³ of goods worth 100. */
export async function addShipment(api: ApiClient, containerFields, importFields = {}) {
  const importId = await addImport(api, { status: "shipped", ...importFields });
  return { importId, id: await addContainer(api, [importId], containerFields) };
}

export async function editContainer(api: ApiClient, id: string, changes) {
  await api.updateContainer({ ...(await api.getContainer({ id })), ...changes });
}

export function setDepositDate(api: ApiClient, id: string, daysFromToday: number) {
  return api.correctImportStage({ id, status: "deposit_paid", reachedOn: getDate(daysFromToday) });
}
