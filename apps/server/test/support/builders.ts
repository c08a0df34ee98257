import { randomUUID } from "node:crypto";
import type { ApiClient } from "@iom/core/contract/client";
import { addDays, toCalendarDate } from "@iom/core/dates";

// Each builder takes only the fields that its test is about, and returns the new record's id.

export const PDF_BYTES = new TextEncoder().encode("%PDF-1.4\n%%EOF\n");

export const TIME_ZONE = "Europe/Paris";

export const SUPPLIER_FIELDS = { name: "Ningbo Trading", country: "CN", currency: "USD" } as const;

export const STORE_FIELDS = {
  name: "Corner Shop",
  street: "1 rue Oberkampf",
  postalCode: "75011",
  city: "Paris",
  country: "FR",
  language: "fr",
  paymentTermDays: 30,
} as const;

export const IMPORT_LINE = {
  description: "Mug",
  pricedQty: "100",
  unitPrice: "1",
  unitsPerCarton: 10,
  cartonCm3: 50_000,
};

export function getDate(daysFromToday = 0) {
  return addDays(toCalendarDate(new Date(), TIME_ZONE), daysFromToday);
}

export function createCode() {
  return randomUUID().slice(0, 8).toUpperCase();
}

export async function addSupplier(api: ApiClient, fields = {}) {
  return (await api.createSupplier({ id: randomUUID(), ...SUPPLIER_FIELDS, ...fields })).id;
}

export async function addProduct(api: ApiClient, fields = {}) {
  const product = { id: randomUUID(), sku: createCode(), name: "Mug", vatPct: "20", ...fields };
  return (await api.createProduct(product)).id;
}

export async function addStore(api: ApiClient, fields = {}) {
  return (await api.createStore({ id: randomUUID(), ...STORE_FIELDS, ...fields })).id;
}

export async function addFile(api: ApiClient, fields = {}) {
  const file = {
    key: randomUUID(),
    kind: "proforma" as const,
    name: "file.pdf",
    bytes: PDF_BYTES,
    ...fields,
  };
  return (await api.uploadFile(file)).key;
}

export async function addImport(api: ApiClient, { lines = [{}], supplierId = "", ...fields } = {}) {
  const { id } = await api.createImport({
    id: randomUUID(),
    supplierId: supplierId || (await addSupplier(api)),
    ref: createCode(),
    currency: "EUR",
    lines: lines.map((line) => ({ ...IMPORT_LINE, ...line })),
    ...fields,
  });
  return id;
}

export async function addContainer(api: ApiClient, importIds: string[], fields = {}) {
  const { id: containerId } = await api.createContainer({ id: randomUUID(), ...fields });
  for (const id of importIds) await api.assignContainer({ id, containerId });
  return containerId;
}

export async function addCost(api: ApiClient, containerId: string, amount: string, fields = {}) {
  const bill = { type: "freight", currency: "EUR", billedOn: getDate(), ...fields } as const;
  return (await api.createCostEntry({ id: randomUUID(), containerId, amount, ...bill })).id;
}

export async function addSupplierPayment(
  api: ApiClient,
  importId: string,
  amount: string,
  fields = {},
) {
  const payment = { id: randomUUID(), importId, amount, paidOn: getDate(), ...fields };
  return (await api.createSupplierPayment(payment)).id;
}

export async function addSupplierCredit(
  api: ApiClient,
  importId: string,
  amount: string,
  fields = {},
) {
  const credit = { id: randomUUID(), importId, amount, label: "Breakage", creditedOn: getDate() };
  return (await api.createSupplierCredit({ ...credit, ...fields })).id;
}

export async function receiveAll(api: ApiClient, importId: string) {
  const lots = await api.listLots({ importId });
  const lines = lots.map((lot) => ({ lotId: lot.id, goodQty: lot.outstandingQty }));
  return (await api.receiveImport({ id: randomUUID(), importId, lines })).id;
}

/** Receives `quantities` of the import's first lot. */
export async function receiveFirstLot(api: ApiClient, importId: string, quantities) {
  const [{ id: lotId }] = await api.listLots({ importId });
  const lines = [{ lotId, goodQty: 0, ...quantities }];
  return (await api.receiveImport({ id: randomUUID(), importId, lines })).id;
}

/** A new product with `qty` units on hand at `unitCost`. */
export async function addStockedProduct(api: ApiClient, qty: number, unitCost = "1", fields = {}) {
  const productId = await addProduct(api, fields);
  const line = { productId, pricedQty: String(qty), unitPrice: unitCost };
  await receiveAll(api, await addImport(api, { lines: [line] }));
  return productId;
}

export async function addInvoice(api: ApiClient, lines, { storeId = "", ...fields } = {}) {
  const { id } = await api.createSalesDoc({
    id: randomUUID(),
    storeId: storeId || (await addStore(api)),
    lines: lines.map((line) => ({ unitPrice: "2", ...line })),
    shouldIssue: true,
    ...fields,
  });
  return id;
}

/** Each of `lines` credits the invoice's line of the same index. */
export async function addCreditNote(api: ApiClient, invoiceId: string, lines) {
  const invoice = await api.getSalesDoc({ id: invoiceId });
  const { id } = await api.issueCreditNote({
    id: randomUUID(),
    invoiceId,
    lines: lines.map((line, index) => ({ invoiceLineId: invoice.lines[index].id, ...line })),
  });
  return id;
}

export async function addPayment(api: ApiClient, invoiceId: string, amount: string, fields = {}) {
  const { id } = await api.recordPayment({
    id: randomUUID(),
    storeId: (await api.getSalesDoc({ id: invoiceId })).storeId,
    method: "transfer",
    paidOn: getDate(),
    amount,
    allocations: [{ invoiceId, amount }],
    ...fields,
  });
  return id;
}
