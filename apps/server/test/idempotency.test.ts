import { randomUUID } from "node:crypto";
import { endpoints } from "@iom/core/contract/api";
import { isWrite } from "@iom/core/contract/endpoint";
import { ATTEMPT_HEADER, IDEMPOTENCY_HEADER, sendRequest } from "@iom/core/contract/transport";
import { expect } from "vitest";
import { MEMBER_ENDPOINT_NAMES, prepareSampleRequest } from "./samples/sample-requests";
import { test } from "./support/api-test";
import { addStockedProduct, addStore, SUPPLIER_FIELDS } from "./support/builders";
import { snapshotCompany } from "./support/company-snapshot";

const WRITE_NAMES = MEMBER_ENDPOINT_NAMES.filter((name) => isWrite(endpoints[name]));

test.for(WRITE_NAMES)(
  "repeating %s gives the same response and has no second effect",
  async (name, { server, company, api }) => {
    const input = await prepareSampleRequest(name, api, { server, company });
    const key = randomUUID();
    const response = await api[name](input, key);
    await server.drainJobs();
    const afterFirst = await snapshotCompany(server, company.id);

    expect(await api[name](input, key)).toEqual(response);
    expect(await snapshotCompany(server, company.id)).toEqual(afterFirst);
  },
);

test("concurrent repeats of an invoice take the stock once", async ({ api }) => {
  const productId = await addStockedProduct(api, 10);
  const lines = [{ productId, qty: 3, unitPrice: "2" }];
  const invoice = { id: randomUUID(), storeId: await addStore(api), lines, shouldIssue: true };
  const key = randomUUID();

  await Promise.all(Array.from({ length: 6 }, () => api.createSalesDoc(invoice, key)));

  expect(await api.getProduct({ id: productId })).toMatchObject({ onHand: 7 });
});

test("a key cannot be reused for a different request", async ({ api }) => {
  const key = randomUUID();
  await api.createSupplier({ id: randomUUID(), ...SUPPLIER_FIELDS }, key);

  const second = api.createSupplier({ id: randomUUID(), ...SUPPLIER_FIELDS }, key);

  await expect(second).rejects.toMatchObject({ code: "idempotency_key_reused" });
});

test("a refused write does not use up its key", async ({ api }) => {
  const archiving = { id: randomUUID(), isArchived: true };
  const key = randomUUID();
  await expect(api.archiveSupplier(archiving, key)).rejects.toMatchObject({ code: "not_found" });
  await api.createSupplier({ id: archiving.id, ...SUPPLIER_FIELDS });

  await api.archiveSupplier(archiving, key);

  expect(await api.getSupplier(archiving)).toMatchObject({ isArchived: true });
});

/** A loss whose attempt 2 was refused for lack of stock, which has arrived since. */
async function addRefusedLoss(server, { api, headers }) {
  const loss = { productId: await addStockedProduct(api, 1), reason: "lost", qty: 5 };
  const keyHeaders = { ...headers, [IDEMPOTENCY_HEADER]: randomUUID() };
  function sendAttempt(attempt: string) {
    const connection = {
      baseUrl: server.url,
      headers: { ...keyHeaders, [ATTEMPT_HEADER]: attempt },
    };
    return sendRequest(connection, endpoints.adjustStock, loss);
  }
  await expect(sendAttempt("2")).rejects.toMatchObject({ code: "insufficient_stock" });
  await api.adjustStock({ ...loss, reason: "found" });
  return { productId: loss.productId, sendAttempt };
}

test.for(["1", "2"])(
  "attempt %s has no effect when it arrives after attempt 2 was refused",
  async (attempt, { server, company, api }) => {
    const { productId, sendAttempt } = await addRefusedLoss(server, company);
    await expect(sendAttempt(attempt)).rejects.toMatchObject({ code: "unreachable" });
    expect(await api.getProduct({ id: productId })).toMatchObject({ onHand: 6 });
  },
);

test("a device whose clock was set back can retry a refused write later", async ({
  server,
  company,
  api,
  clock,
}) => {
  const { productId, sendAttempt } = await addRefusedLoss(server, company);
  clock.offsetMs = 16 * 60_000;
  await sendAttempt("1");
  expect(await api.getProduct({ id: productId })).toMatchObject({ onHand: 1 });
});

test("a repeat gets the first response after the member lost the right", async ({
  server,
  company,
  api,
}) => {
  const member = await server.addMember(company, ["stock"]);
  const count = { id: randomUUID() };
  const key = randomUUID();
  await member.api.startStockCount(count, key);
  const { version } = (await api.getTeam({})).members.find(({ id }) => id === member.id);
  await api.updateMember({ id: member.id, version, role: "member", rights: [] });

  expect(await member.api.startStockCount(count, key)).toEqual(count);
});

test("a write without a key is refused", async ({ server, company }) => {
  const response = await fetch(`${server.url}/api/session`, {
    method: "DELETE",
    headers: company.headers,
  });
  expect(await response.json()).toMatchObject({ code: "idempotency_key_required" });
});
