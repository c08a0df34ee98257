import { describe, expect } from "vitest";
import { test } from "./support/api-test";
import {
  addContainer,
  addCost,
  addImport,
  addProduct,
  getDate,
  receiveAll,
} from "./support/builders";

function importEcbRows(api, ...rows: string[]) {
  return api.importEcbRates({
    bytes: new TextEncoder().encode(["Date,USD,GBP,", ...rows].join("\n")),
  });
}

test("the bundled table gives cross-rates through USD", async ({ api }) => {
  // 0.880226 EUR and 6.70778 CNY per USD.
  expect(await api.getReferenceRate({ currency: "CNY", date: "2026-09-30" })).toEqual({
    rate: "0.1312246377",
    date: "2026-09-29",
    source: "bundled",
    isStale: false,
  });
});

test.for([
  [-7, false],
  [-8, true],
])("a rate dated %i days from today is stale: %s", async ([dayOffset, isStale], { api }) => {
  await api.setRate({ currency: "USD", date: getDate(dayOffset), rate: "0.9" });
  expect(await api.getReferenceRate({ currency: "USD", date: getDate() })).toMatchObject({
    isStale,
  });
});

test("a rate older than the table's last update is stale", async ({ api }) => {
  await api.setRate({ currency: "VND", date: getDate(-1), rate: "0.000034" });
  await importEcbRows(api, `${getDate()},1.25,0.8,`);
  expect(await api.getReferenceRate({ currency: "VND", date: getDate() })).toMatchObject({
    rate: "0.000034",
    isStale: true,
  });
});

test("a currency in use is listed even without a rate", async ({ api }) => {
  await addImport(api, { currency: "USD" });
  expect(await api.listRates({ date: "2001-01-01" })).toEqual([
    { currency: "USD", isUsed: true, reference: null },
  ]);
});

test("a rate cannot be typed for a future date", async ({ api }) => {
  await expect(
    api.setRate({ currency: "USD", date: getDate(1), rate: "0.9" }),
  ).rejects.toMatchObject({ fields: { date: { code: "date_in_future" } } });
});

test("deleting a typed rate restores the one before it", async ({ api }) => {
  const request = { currency: "USD", date: getDate() };
  await api.setRate({ ...request, rate: "9" });
  await api.deleteRate(request);
  expect(await api.getReferenceRate(request)).toMatchObject({ source: "bundled" });
});

test("the only rate of a bill cannot be deleted", async ({ api }) => {
  const request = { currency: "USD", date: "2001-01-01" };
  await api.setRate({ ...request, rate: "1.1" });
  await addCost(api, await addContainer(api, []), "100", {
    currency: "USD",
    billedOn: request.date,
  });
  await expect(api.deleteRate(request)).rejects.toMatchObject({ code: "rate_in_use" });
});

test("a rate revalues goods that share a bill by value with an import still to receive", async ({
  api,
}) => {
  const productId = await addProduct(api);
  const receivedId = await addImport(api, { lines: [{ productId }] });
  const containerId = await addContainer(api, [
    receivedId,
    await addImport(api, { currency: "USD" }),
  ]);
  await addCost(api, containerId, "30", { basis: "value" });
  await receiveAll(api, receivedId);

  await api.setRate({ currency: "USD", date: getDate(), rate: "0.5" });

  expect(await api.getProduct({ id: productId })).toMatchObject({ stockValue: "120" });
});

describe("the ECB's file", () => {
  const ROWS = ["2026-04-13,1.25,0.8,", "2026-04-10,1.6,0.8,"];

  test("gives a weekend the rate of the Friday", async ({ api }) => {
    await importEcbRows(api, ...ROWS);
    expect(await api.getReferenceRate({ currency: "USD", date: "2026-04-12" })).toEqual({
      rate: "0.625",
      date: "2026-04-10",
      source: "ecb",
      isStale: false,
    });
  });

  test("gives cross-rates to a company whose base currency is not the euro", async ({ server }) => {
    const { api } = await server.createCompany({ baseCurrency: "GBP" });
    await importEcbRows(api, ...ROWS);
    expect(await api.getReferenceRate({ currency: "USD", date: "2026-04-13" })).toMatchObject({
      rate: "0.64",
    });
  });

  test("yields to a rate typed for the same day", async ({ api }) => {
    const request = { currency: "USD", date: "2026-04-13" };
    await api.setRate({ ...request, rate: "0.9" });
    await importEcbRows(api, ...ROWS);
    expect(await api.getReferenceRate(request)).toMatchObject({ rate: "0.9" });
  });

  test("adds nothing the second time", async ({ api }) => {
    await importEcbRows(api, ...ROWS);
    expect(await importEcbRows(api, ...ROWS)).toEqual({ addedDayCount: 0, lastDate: "2026-04-13" });
  });

  test("writes one audit entry", async ({ server, company, api }) => {
    await importEcbRows(api, ...ROWS);
    const entries = await server.query(
      "select entity from audit_entries where company_id = $1 and entity in ('rate_imports', 'ecb_rates')",
      [company.id],
    );
    expect(entries).toEqual([{ entity: "rate_imports" }]);
  });

  test("revalues the goods received at the reference rate", async ({ api }) => {
    const productId = await addProduct(api);
    await receiveAll(api, await addImport(api, { currency: "USD", lines: [{ productId }] }));
    await importEcbRows(api, `${getDate()},1.25,0.8,`);
    expect(await api.getProduct({ id: productId })).toMatchObject({ stockValue: "80" });
  });
});
