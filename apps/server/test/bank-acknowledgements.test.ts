import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { test } from "./support/api-test";
import { getDate } from "./support/builders";
import {
  acknowledgeDetails,
  addDraft,
  addPayableImport,
  CHANGED_BANK,
  editImport,
  USUAL_BANK,
} from "./support/draft-builders";

const UNACKNOWLEDGED = { code: "bank_details_unacknowledged" };

async function addAcknowledgedImport(api) {
  const id = await addPayableImport(api, { bank: CHANGED_BANK });
  await acknowledgeDetails(api, id, CHANGED_BANK, { note: "Mrs Chen" });
  return id;
}

test.for([
  { verdict: "changed", account: USUAL_BANK },
  { verdict: "new", account: null },
])("$verdict details get no draft until they are acknowledged", async ({ account }, { api }) => {
  const importId = await addPayableImport(api, { account, bank: CHANGED_BANK });
  await expect(addDraft(api, importId)).rejects.toMatchObject(UNACKNOWLEDGED);

  await acknowledgeDetails(api, importId, CHANGED_BANK);
  const { payee } = await api.getPaymentDraft({ id: await addDraft(api, importId) });
  expect(payee).toEqual({ ...CHANGED_BANK, basis: "acknowledged" });
});

test("an acknowledgement names who gave it and how", async ({ api }) => {
  await api.setMemberName({ name: "Claire Morel" });
  const { acknowledgement } = await api.getImport({ id: await addAcknowledgedImport(api) });
  expect(acknowledgement).toEqual({
    ...CHANGED_BANK,
    ownerName: "Claire Morel",
    ownerEmail: (await api.getSession({})).email,
    checkMethod: "known_phone",
    note: "Mrs Chen",
    checkedOn: getDate(),
  });
});

test("an acknowledgement leaves the usual account as it was", async ({ api }) => {
  const { supplierId } = await api.getImport({ id: await addAcknowledgedImport(api) });
  expect((await api.getSupplier({ id: supplierId })).accounts).toMatchObject([USUAL_BANK]);
});

test.for([
  { accountNumber: "7184062935508888" },
  { swift: "HSBCHKHH" },
  { swift: null },
  { beneficiary: "Ningbo Trading HK" },
])("an acknowledgement lapses on the change %o", async (change, { api }) => {
  const importId = await addAcknowledgedImport(api);
  await editImport(api, importId, { bank: { ...CHANGED_BANK, ...change } });
  await expect(addDraft(api, importId)).rejects.toMatchObject(UNACKNOWLEDGED);
});

test("an acknowledgement lapses when its account is made usual, then retired", async ({ api }) => {
  const importId = await addAcknowledgedImport(api);
  const { supplierId } = await api.getImport({ id: importId });
  const account = { id: randomUUID(), supplierId, currency: "USD", ...CHANGED_BANK } as const;
  await api.retireSupplierAccount(await api.addSupplierAccount(account));
  await expect(addDraft(api, importId)).rejects.toMatchObject(UNACKNOWLEDGED);
});

test("details edited while the owner was checking are not acknowledged", async ({ api }) => {
  const importId = await addPayableImport(api, { bank: { ...CHANGED_BANK, swift: "HSBCHKHH" } });
  await expect(acknowledgeDetails(api, importId, CHANGED_BANK)).rejects.toMatchObject({
    code: "bank_details_edited",
  });
});

test("another way of checking must be described", async ({ api }) => {
  const importId = await addPayableImport(api, { bank: CHANGED_BANK });
  await expect(
    acknowledgeDetails(api, importId, CHANGED_BANK, { checkMethod: "other" }),
  ).rejects.toMatchObject({ fields: { note: { code: "required" } } });
});

test("a member who may prepare drafts may not acknowledge", async ({ server, company, api }) => {
  const importId = await addPayableImport(api, { bank: CHANGED_BANK });
  const member = await server.addMember(company, ["cash", "purchasePrices"]);
  await expect(acknowledgeDetails(member.api, importId, CHANGED_BANK)).rejects.toMatchObject({
    code: "forbidden",
  });
});
