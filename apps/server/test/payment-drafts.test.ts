import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";
import { test } from "./support/api-test";
import { addSupplierCredit, addSupplierPayment, getDate } from "./support/builders";
import {
  acknowledgeDetails,
  addDraft,
  addPayableImport,
  CHANGED_BANK,
  editImport,
  FILE_FIELDS,
  USUAL_BANK,
} from "./support/draft-builders";

async function listStatuses(api, input = {}) {
  return (await api.listPaymentDrafts(input)).items.map((draft) => draft.status);
}

test("a draft pays the usual account, with the import's reference", async ({ api }) => {
  const id = await addDraft(api, await addPayableImport(api, { ref: "PI-77" }));
  expect(await api.getPaymentDraft({ id })).toMatchObject({
    status: "ready",
    amount: "30.00",
    currency: "USD",
    reference: "PI-77 deposit for goods",
    payee: { ...USUAL_BANK, basis: "usual" },
  });
});

test("a draft records no payment", async ({ api }) => {
  const id = await addPayableImport(api);
  await addDraft(api, id);
  expect(await api.getImportBalance({ id })).toMatchObject({ payments: [], balance: "100.00" });
});

test("without an account on the proforma, a draft pays the usual one", async ({ api }) => {
  const importId = await addPayableImport(api, { bank: { swift: "HSBCHKHH" } });
  const { payee } = await api.getPaymentDraft({ id: await addDraft(api, importId) });
  expect(payee).toEqual({ ...USUAL_BANK, basis: "usual_by_default" });
});

test("an account that waits for approval is not paid", async ({ server, company, api }) => {
  const member = await server.addMember(company, ["cash", "purchasePrices"]);
  const importId = await addPayableImport(member.api, { bank: {} });
  await expect(addDraft(api, importId)).rejects.toMatchObject({ code: "bank_account_missing" });
});

test("a draft cannot exceed what is left to pay", async ({ api }) => {
  const importId = await addPayableImport(api);
  await addSupplierPayment(api, importId, "30");
  await expect(addDraft(api, importId, { amount: "70.01" })).rejects.toMatchObject({
    fields: { amount: { code: "exceeds_amount_due" } },
  });
});

test("of two drafts prepared at once, one is refused", async ({ api }) => {
  const importId = await addPayableImport(api);
  await Promise.allSettled([addDraft(api, importId), addDraft(api, importId)]);
  expect(await listStatuses(api)).toEqual(["ready"]);
});

test("a draft is paid by the payments that follow it, not by earlier ones", async ({ api }) => {
  const importId = await addPayableImport(api);
  await addDraft(api, importId, { amount: "60" });
  await addSupplierPayment(api, importId, "60");
  await addDraft(api, importId, { purpose: "balance", amount: "40" });

  expect(await listStatuses(api)).toEqual(["ready", "paid"]);
  expect(await listStatuses(api, { filter: "unpaid" })).toEqual(["ready"]);
  expect(await listStatuses(api, { filter: "paid" })).toEqual(["paid"]);
});

test("deleting the payment makes its draft ready again", async ({ api }) => {
  const importId = await addPayableImport(api);
  await addDraft(api, importId);
  await api.deleteSupplierPayment({ id: await addSupplierPayment(api, importId, "30") });
  expect(await listStatuses(api)).toEqual(["ready"]);
});

async function replaceUsualAccount(api, importId) {
  const { supplierId } = await api.getImport({ id: importId });
  await api.addSupplierAccount({ id: randomUUID(), supplierId, currency: "USD", ...CHANGED_BANK });
}

test.for([
  [
    "the import's account changes",
    "blocked",
    (api, id) => editImport(api, id, { bank: CHANGED_BANK }),
  ],
  ["the usual account changes", "blocked", replaceUsualAccount],
  ["a part is paid", "outdated", (api, id) => addSupplierPayment(api, id, "10")],
  ["a credit lowers the balance", "outdated", (api, id) => addSupplierCredit(api, id, "80")],
  ["the currency changes", "outdated", (api, id) => editImport(api, id, { currency: "CNY" })],
  ["the import is cancelled", "outdated", (api, id) => api.cancelImport({ id })],
  ["it is paid", "paid", (api, id) => addSupplierPayment(api, id, "30")],
])("once %s, a draft is %s and gives no details or file", async ([, status, change], { api }) => {
  const importId = await addPayableImport(api);
  const id = await addDraft(api, importId);
  await change(api, importId);

  expect(await api.getPaymentDraft({ id })).toMatchObject({ status, payee: null });
  expect(JSON.stringify(await api.getPaymentDraft({ id }))).not.toContain(USUAL_BANK.accountNumber);
  await expect(api.downloadTransferFile({ id, ...FILE_FIELDS })).rejects.toMatchObject({
    code: "draft_not_ready",
  });
});

test("a new draft replaces a blocked one", async ({ api }) => {
  const importId = await addPayableImport(api);
  await addDraft(api, importId);
  await editImport(api, importId, { bank: CHANGED_BANK });
  await acknowledgeDetails(api, importId, CHANGED_BANK);
  expect(await listStatuses(api)).toEqual(["blocked"]);

  await addDraft(api, importId);
  expect(await listStatuses(api)).toEqual(["ready"]);
});

test("a discarded draft is gone", async ({ api }) => {
  await api.discardPaymentDraft({ id: await addDraft(api, await addPayableImport(api)) });
  expect(await listStatuses(api)).toEqual([]);
});

test.for(["cash", "purchasePrices"])(
  "%s alone does not allow a draft",
  async (right, { server, company, api }) => {
    const member = await server.addMember(company, [right]);
    await expect(addDraft(member.api, await addPayableImport(api))).rejects.toMatchObject({
      code: "forbidden",
    });
  },
);

describe("the pain.001 file", () => {
  const GERMAN_BANK = {
    accountNumber: "DE89370400440532013000",
    beneficiary: "Weiß & Söhne <Glas>",
  };

  async function downloadXml(api, importFields = {}, fileFields = {}) {
    const id = await addDraft(api, await addPayableImport(api, importFields));
    const { bytes } = await api.downloadTransferFile({ id, ...FILE_FIELDS, ...fileFields });
    return new TextDecoder().decode(bytes);
  }

  test("is a SEPA transfer for euros to a SEPA country", async ({ api }) => {
    const xml = await downloadXml(api, { account: GERMAN_BANK, currency: "EUR" });
    expect(xml).toContain("<SvcLvl><Cd>SEPA</Cd></SvcLvl>");
    expect(xml).toContain("<ChrgBr>SLEV</ChrgBr>");
    expect(xml).toContain("<CdtrAcct><Id><IBAN>DE89370400440532013000</IBAN></Id></CdtrAcct>");
  });

  test("is an international transfer to an account with no IBAN", async ({ api }) => {
    const xml = await downloadXml(api);
    expect(xml).not.toContain("SEPA");
    expect(xml).toContain('<InstdAmt Ccy="USD">30.00</InstdAmt>');
    expect(xml).toContain("<CdtrAgt><FinInstnId><BICFI>BKCHCNBJ</BICFI></FinInstnId></CdtrAgt>");
    expect(xml).toContain("<PstlAdr><TwnNm>Ningbo</TwnNm><Ctry>CN</Ctry></PstlAdr>");
    expect(xml).toContain("<CdtrAcct><Id><Othr><Id>7184062935501234</Id></Othr></Id></CdtrAcct>");
  });

  test("uses the elements of version 03 on request", async ({ api }) => {
    const xml = await downloadXml(api, {}, { format: "pain.001.001.03" });
    expect(xml).toContain(`<ReqdExctnDt>${getDate()}</ReqdExctnDt>`);
    expect(xml).toContain("<BIC>BKCHCNBJ</BIC>");
  });

  test("keeps to the allowed characters and lengths", async ({ api }) => {
    const xml = await downloadXml(api, { account: GERMAN_BANK, ref: `/PI//№${"7".repeat(40)}` });
    expect(xml).toContain("<Nm>Weiss + Sohne Glas</Nm>");
    expect(xml).toContain(`<EndToEndId>PI/No${"7".repeat(30)}</EndToEndId>`);
  });

  test("keeps a long beneficiary's name whole outside SEPA", async ({ api }) => {
    const beneficiary =
      "Ningbo Economic and Technical Development Zone Hengyuan Import and Export Co., Ltd.";
    expect(await downloadXml(api, { account: { ...USUAL_BANK, beneficiary } })).toContain(
      beneficiary,
    );
  });

  test("needs the beneficiary's town outside SEPA", async ({ api }) => {
    await expect(downloadXml(api, {}, { creditorTown: null })).rejects.toMatchObject({
      fields: { creditorTown: { code: "required" } },
    });
  });

  test.for([
    ["payee_iban_invalid", { accountNumber: "DE00370400440532013000" }],
    ["payee_swift_missing", { swift: null }],
    ["payee_name_not_latin", { beneficiary: "宁波贸易有限公司" }],
  ])("is refused with %s", async ([code, change], { api }) => {
    await expect(downloadXml(api, { account: { ...USUAL_BANK, ...change } })).rejects.toMatchObject(
      { code },
    );
  });
});
