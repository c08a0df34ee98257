import type { ApiClient } from "@iom/core/contract/client";
import { createCanvas } from "@napi-rs/canvas";
import { addCreditNote, addFile, addInvoice, addStockedProduct, addStore } from "./builders";

const LEGAL_DETAILS = {
  legalForm: "SAS",
  shareCapital: "50 000 €",
  registry: "RCS Bobigny",
  siret: "12345678200010",
  vatNumber: "FR11123456782",
  street: "1 rue du Port",
  postalCode: "93300",
  city: "Aubervilliers",
  iban: "FR7630006000011234567890189",
};

export async function setLegalDetails(api: ApiClient, fields = {}) {
  await api.updateLegalDetails({ ...(await api.getCompany({})), ...LEGAL_DETAILS, ...fields });
}

export function drawPng(sidePixels: number) {
  return new Uint8Array(createCanvas(sidePixels, sidePixels).toBuffer("image/png"));
}

export function addLogo(api: ApiClient, bytes = drawPng(40)) {
  return addFile(api, { kind: "logo", name: "logo.png", bytes });
}

/** By default 10 units at 10.00, 120.00 with VAT, out of 100 that cost 4.00 each. */
export async function addSale(api: ApiClient, line = {}, { storeId = "", ...fields } = {}) {
  const productId = await addStockedProduct(api, 100, "4");
  storeId ||= await addStore(api);
  const lines = [{ productId, qty: 10, unitPrice: "10", ...line }];
  return { id: await addInvoice(api, lines, { storeId, ...fields }), productId, storeId };
}

/** The specification's example with two VAT rates, and its credit note. */
export async function addTwoRateSale(api: ApiClient) {
  const lines = [
    { qty: 24, unitPrice: "2.49", product: { name: "Mug", unitsPerCarton: 12 } },
    { qty: 18, unitPrice: "7.95", product: { name: "Poêle" } },
    { qty: 30, unitPrice: "4.35", product: { name: "Thé vert", vatPct: "5.5" } },
  ];
  const productIds = [];
  for (const { product } of lines) productIds.push(await addStockedProduct(api, 100, "1", product));

  const invoiceId = await addInvoice(
    api,
    lines.map((line, index) => ({ ...line, productId: productIds[index], discountPct: "3" })),
    { storeId: await addStore(api, { siret: "000000109" }) },
  );
  const creditNoteId = await addCreditNote(api, invoiceId, [
    { qty: 0 },
    { qty: 5, reason: "not_returned" },
    { qty: 7 },
  ]);
  return { invoiceId, creditNoteId, productIds };
}

export async function getBalance(api: ApiClient, invoiceId: string) {
  return (await api.getSalesDoc({ id: invoiceId })).settlement.balance;
}
