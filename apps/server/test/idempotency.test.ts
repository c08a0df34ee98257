import { randomUUID } from "node:crypto";
import { endpoints } from "@iom/core/contract/api";
import { isWrite } from "@iom/core/contract/endpoint";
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

test("a write without a key is refused", async ({ server, company }) => {
  const response = await fetch(`${server.url}/api/session`, {
    method: "DELETE",
    headers: company.headers,
  });
  expect(await response.json()).toMatchObject({ code: "idempotency_key_required" });
});
