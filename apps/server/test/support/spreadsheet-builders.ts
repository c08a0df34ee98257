import type { ApiClient } from "@iom/core/contract/client";
import { addStore, createCode, getDate } from "./builders";

/** The first of `records` is on row 2, under the headings. */
export function toSpreadsheet(kind, records) {
  return { kind, rows: records.map((values, index) => ({ rowNumber: index + 2, values })) };
}

export function importRecords(api: ApiClient, kind, ...records) {
  return api.importSpreadsheet(toSpreadsheet(kind, records));
}

export function checkRecords(api: ApiClient, kind, ...records) {
  return api.checkSpreadsheet(toSpreadsheet(kind, records));
}

/** By default FA-141, overdue, with 120.00 to pay. `record` imports it again. */
export async function addCarriedInvoice(api: ApiClient, fields = {}) {
  const store = createCode();
  const storeId = await addStore(api, { name: store, email: "shop@example.com" });
  const record = { number: "FA-141", store, issuedOn: getDate(-40), amountDue: "120", ...fields };
  await importRecords(api, "invoices", record);
  const [{ id }] = (await api.getStatement({ storeId })).openInvoices;
  return { id, storeId, record };
}
