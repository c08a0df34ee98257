import type { ApiClient } from "@iom/core/contract/client";
import { addContainer, addCost, addImport, addProduct, getDate, receiveAll } from "./builders";

/** `bills` holds an amount by type of cost. */
export async function addArrivedContainer(api: ApiClient, volumeM3: number, bills, fields = {}) {
  const line = { pricedQty: String(volumeM3), unitsPerCarton: 1, cartonCm3: 1_000_000 };
  const importId = await addImport(api, { lines: [line] });
  const id = await addContainer(api, [importId], { arrivedOn: getDate(), ...fields });
  for (const [type, amount] of Object.entries(bills)) await addCost(api, id, amount, { type });
  return id;
}

/** 100 received units that cost 500.00: 400.00 of goods and 100.00 of freight. */
export async function addReceivedContainer(api: ApiClient, productId = "") {
  productId ||= await addProduct(api);
  const importId = await addImport(api, { lines: [{ productId, unitPrice: "4" }] });
  const id = await addContainer(api, [importId]);
  await addCost(api, id, "100");
  await receiveAll(api, importId);
  return { id, productId };
}
