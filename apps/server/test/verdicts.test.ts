import { randomUUID } from "node:crypto";
import { resolveAssumptions } from "@iom/core/rules/quote-assumptions";
import { computeQuoteVerdict } from "@iom/core/rules/quote-verdict";
import { describe, expect } from "vitest";
import { test } from "./support/api-test";
import {
  addContainer,
  addCost,
  addImport,
  addProduct,
  addStockedProduct,
  addSupplier,
  addSupplierPayment,
  getDate,
} from "./support/builders";
import { addArrivedContainer } from "./support/verdict-builders";

async function getPastCosts(api) {
  return (await api.getVerdictDefaults({})).pastCosts;
}

describe("past costs", () => {
  test("divide the bills of arrived containers by their volume", async ({ api }) => {
    await addArrivedContainer(
      api,
      20,
      { freight: "2400", forwarder: "700", customs: "900" },
      { arrivedOn: getDate(-40) },
    );
    await addArrivedContainer(api, 50, { freight: "3200", other: "350" });

    const period = { containerCount: 2, from: getDate(-40), to: getDate() };
    expect(await getPastCosts(api)).toMatchObject({
      freightPerM3: { amount: "80.00", ...period },
      feesPerM3: { amount: "15.00", ...period },
      customsPerM3: { amount: "45.00", containerCount: 1 },
      containerCosts: {
        ft20: { amount: "3100.00" },
        ft40: { amount: "3550.00" },
        ft40HighCube: null,
      },
    });
  });

  test("come from the last five containers", async ({ api }) => {
    await addArrivedContainer(api, 10, { freight: "9000" }, { arrivedOn: getDate(-400) });
    for (let count = 0; count < 5; count++) await addArrivedContainer(api, 10, { freight: "700" });
    expect((await getPastCosts(api)).freightPerM3).toMatchObject({
      amount: "70.00",
      containerCount: 5,
    });
  });

  test.for([{ arrivedOn: null }, { mode: "air" }])(
    "leave out a container with %o",
    async (fields, { api }) => {
      await addArrivedContainer(api, 20, { freight: "2400" }, fields);
      expect((await getPastCosts(api)).freightPerM3).toBeNull();
    },
  );

  test("leave out a container with an estimate", async ({ api }) => {
    const id = await addArrivedContainer(api, 20, { freight: "2400" });
    await addCost(api, id, "500", { type: "customs", isEstimate: true });
    expect((await getPastCosts(api)).freightPerM3).toBeNull();
  });

  test("leave out a container with a line of unknown volume", async ({ api }) => {
    const importId = await addImport(api, {
      lines: [{}, { description: "Bowl", cartonCm3: null }],
    });
    await addCost(api, await addContainer(api, [importId], { arrivedOn: getDate() }), "2400");
    expect((await getPastCosts(api)).freightPerM3).toBeNull();
  });

  test("do not take groupage for a whole container", async ({ api }) => {
    await addArrivedContainer(api, 5, { freight: "600" }, { mode: "groupage" });
    expect(await getPastCosts(api)).toMatchObject({
      freightPerM3: { amount: "120.00" },
      containerCosts: { ft20: null },
    });
  });
});

test("a supplier's products come with today's price and its source", async ({ api }) => {
  const [priceList] = (await api.listPriceLists({})).items;
  await api.updatePriceList({ ...priceList, markupPct: "50" });
  const productId = await addStockedProduct(api, 100, "4", { dutyPct: "12" });
  const supplierId = await addSupplier(api);
  await addImport(api, { supplierId, lines: [{ productId }] });
  await addProduct(api);

  expect(await api.findVerdictProducts({ supplierId })).toEqual([
    { id: productId, dutyPct: "12", cartonKg: null, price: "6", priceSource: "markup" },
  ]);
});

describe("typed assumptions", () => {
  test("are saved with the import, except those of a removed line", async ({ api }) => {
    const lines = [randomUUID(), randomUUID()].map((importLineId) => ({
      importLineId,
      sellingPrice: "3",
    }));
    const assumptions = { order: { freightPerM3: "85" }, lines };
    const id = await addImport(api, { lines: [{ id: lines[0].importLineId }], assumptions });
    expect(await api.getImportAssumptions({ id })).toMatchObject({
      ...assumptions,
      lines: [lines[0]],
    });
  });

  test("of the order survive a change to a line's", async ({ api }) => {
    const importLineId = randomUUID();
    const order = { freightPerM3: "85" };
    const id = await addImport(api, { lines: [{ id: importLineId }], assumptions: { order } });
    await api.setImportAssumptions({ id, lines: [{ importLineId, dutyPct: "4" }] });
    expect(await api.getImportAssumptions({ id })).toMatchObject({
      order,
      lines: [{ dutyPct: "4" }],
    });
  });

  test("do not prevent removing their line", async ({ api }) => {
    const id = await addImport(api, { lines: [{}, { description: "Bowl" }] });
    const { lines, ...order } = await api.getImport({ id });
    await api.setImportAssumptions({ id, lines: [{ importLineId: lines[1].id, dutyPct: "4" }] });
    await api.updateImport({ ...order, lines: [lines[0]] });
    expect((await api.getImportAssumptions({ id })).lines).toEqual([]);
  });

  test("are refused for a line of another import", async ({ api }) => {
    const importLineId = randomUUID();
    await addImport(api, { lines: [{ id: importLineId }] });
    const request = api.setImportAssumptions({
      id: await addImport(api),
      lines: [{ importLineId }],
    });
    await expect(request).rejects.toMatchObject({ code: "invalid_reference" });
  });
});

test("a verdict whose assumptions come true equals the cost sheet", async ({ api }) => {
  const mugId = await addProduct(api, { dutyPct: "12" });
  const panId = await addProduct(api, { dutyPct: "3.2" });
  const id = await addImport(api, {
    currency: "USD",
    charges: [{ label: "Mould", amount: "250" }],
    lines: [
      {
        productId: mugId,
        pricedQty: "185",
        unitsPerPricedUnit: 12,
        unitPrice: "7.45",
        unitsPerCarton: 36,
        cartonCm3: 54_000,
      },
      {
        productId: panId,
        description: "Pan",
        pricedQty: "780",
        unitPrice: "3.485",
        unitsPerCarton: 12,
        cartonCm3: 80_000,
      },
    ],
    assumptions: {
      order: { exchangeRate: "0.8", rateCurrency: "USD", freightPerM3: "71.37", feesPerM3: "29.9" },
    },
  });
  const order = await api.getImport({ id });
  const products = await api.findVerdictProducts({ supplierId: order.supplierId });
  const lines = order.lines.map((line) => ({
    ...line,
    product: products.find((product) => product.id === line.productId),
  }));
  const sources = { ...(await api.getVerdictDefaults({})), ...order, baseCurrency: "EUR" };
  const assumptions = resolveAssumptions(sources, (await api.getImportAssumptions({ id })).order);
  const verdict = computeQuoteVerdict({ ...order, lines }, assumptions, "EUR");

  // 8.53 m³. Duty is 12% of 1,169.888 + 237.66, plus 3.2% of 2,307.352 + 371.13.
  const containerId = await addContainer(api, [id]);
  await addSupplierPayment(api, id, "4346.55", { baseAmount: "3477.24" });
  await addCost(api, containerId, "608.79");
  await addCost(api, containerId, "255.05", { type: "forwarder" });
  await addCost(api, containerId, "254.62", { type: "customs", basis: "duty" });
  const sheet = await api.getImportCostSheet({ id });

  expect([verdict.total.toFixed(2), sheet.total]).toEqual(["4595.70", "4595.70"]);
  expect(
    new Map(verdict.lines.map((line) => [line.id, line.total.div(line.qty).toFixed(6)])),
  ).toEqual(new Map(sheet.lines.map((line) => [line.importLineId, line.unitCost])));
});
