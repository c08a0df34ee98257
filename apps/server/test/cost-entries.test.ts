import { randomUUID } from "node:crypto";
import { HIDDEN } from "@iom/core/permissions";
import { describe, expect } from "vitest";
import { test } from "./support/api-test";
import { addContainer, addCost, addFile, addImport, addProduct, getDate } from "./support/builders";

/** Two orders of equal volume: 100.00 of heavy goods at 12% duty, and 300.00 of light ones at 2%. */
async function addMixedContainer(api) {
  const heavyId = await addProduct(api, { cartonKg: "16", dutyPct: "12" });
  const lightId = await addProduct(api, { cartonKg: "4", dutyPct: "2" });
  const importIds = [
    await addImport(api, { lines: [{ productId: heavyId }] }),
    await addImport(api, { lines: [{ productId: lightId, unitPrice: "3" }] }),
  ];
  return { id: await addContainer(api, importIds), importIds };
}

async function listShares(api, id) {
  return (await api.getContainerCostSheet({ id })).lines.map((line) => line.share);
}

test.for([
  ["volume", ["50.00", "50.00"]],
  ["value", ["25.00", "75.00"]],
  ["weight", ["80.00", "20.00"]],
  ["duty", ["66.67", "33.33"]],
])("100.00 shared by %s gives %j", async ([basis, expected], { api }) => {
  const { id } = await addMixedContainer(api);
  await addCost(api, id, "100", { type: "customs", basis });
  expect(await listShares(api, id)).toEqual(expected);
});

test("both customs splits are shown before saving, with duty on goods and freight", async ({
  api,
}) => {
  const { id: containerId } = await addMixedContainer(api);
  await addCost(api, containerId, "200");
  const bill = { containerId, type: "customs", amount: "32", currency: "EUR", billedOn: getDate() };
  expect(await api.compareCustomsSplits(bill)).toMatchObject([
    { byVolume: "16.00", byDuty: "24.00" },
    { byVolume: "16.00", byDuty: "8.00" },
  ]);
});

test("only a customs bill can follow duty rates", async ({ api }) => {
  const { id } = await addMixedContainer(api);
  await expect(addCost(api, id, "100", { basis: "duty" })).rejects.toMatchObject({
    fields: { basis: { code: "invalid" } },
  });
});

describe("a bill assigned to one order", () => {
  test("falls on that order alone", async ({ api }) => {
    const { id, importIds } = await addMixedContainer(api);
    await addCost(api, id, "100", { importId: importIds[1] });
    expect(await listShares(api, id)).toEqual(["0.00", "100.00"]);
  });

  test("is refused when the order is not in the container", async ({ api }) => {
    const { id } = await addMixedContainer(api);
    await expect(addCost(api, id, "100", { importId: await addImport(api) })).rejects.toMatchObject(
      { code: "invalid_reference" },
    );
  });

  test("keeps the order in the container", async ({ api }) => {
    const { id, importIds } = await addMixedContainer(api);
    await addCost(api, id, "100", { importId: importIds[1] });
    await expect(
      api.removeFromContainer({ id: importIds[1], containerId: id }),
    ).rejects.toMatchObject({ code: "import_has_container_cost" });
  });
});

test("a bill assigned to one line falls on that line alone", async ({ api }) => {
  const importId = await addImport(api, { lines: [{}, { description: "Bowl" }] });
  const id = await addContainer(api, [importId]);
  const [, { importLineId }] = await api.listLots({ importId });
  await addCost(api, id, "100", { importId, importLineId });
  expect(await listShares(api, id)).toEqual(["0.00", "100.00"]);
});

test.for([
  ["120", "20", "100.00"],
  ["-120", "20", "-100.00"],
  ["-120", "-20", "-100.00"],
])("a bill of %s with %s of VAT costs %s", async ([amount, vatAmount, cost], { api }) => {
  const id = await addContainer(api, []);
  await addCost(api, id, amount, { vatAmount });
  expect((await api.getContainerCostSheet({ id })).entries).toMatchObject([{ cost }]);
});

test("VAT above the amount is refused", async ({ api }) => {
  await expect(
    addCost(api, await addContainer(api, []), "20", { vatAmount: "120" }),
  ).rejects.toMatchObject({ fields: { vatAmount: { code: "vat_exceeds_amount" } } });
});

describe("an estimate", () => {
  async function addEstimate(api) {
    const id = await addContainer(api, [await addImport(api)]);
    return { id, replacesId: await addCost(api, id, "90", { isEstimate: true }) };
  }

  test("marks the sheet as estimated", async ({ api }) => {
    const { id } = await addEstimate(api);
    expect(await api.getContainerCostSheet({ id })).toMatchObject({
      total: "190.00",
      isEstimated: true,
    });
  });

  test("is replaced by the real bill", async ({ api }) => {
    const { id, replacesId } = await addEstimate(api);
    await addCost(api, id, "104", { replacesId });
    expect(await api.getContainerCostSheet({ id })).toMatchObject({
      total: "204.00",
      isEstimated: false,
    });
  });

  test("cannot be replaced twice", async ({ api }) => {
    const { id, replacesId } = await addEstimate(api);
    await addCost(api, id, "104", { replacesId });
    await expect(addCost(api, id, "104", { replacesId })).rejects.toMatchObject({
      code: "version_conflict",
    });
  });
});

test("a bill needs a container or an import", async ({ api }) => {
  const bill = {
    id: randomUUID(),
    type: "other",
    amount: "1",
    currency: "EUR",
    billedOn: getDate(),
  };
  await expect(api.createCostEntry(bill)).rejects.toMatchObject({
    fields: { importId: { code: "required" } },
  });
});

test("a bill lists its file", async ({ api }) => {
  const id = await addContainer(api, []);
  await addCost(api, id, "1", {
    fileKey: await addFile(api, { kind: "bill", name: "freight.pdf" }),
  });
  expect((await api.getContainerCostSheet({ id })).entries).toMatchObject([
    { file: { name: "freight.pdf", contentType: "application/pdf" } },
  ]);
});

test("converted lines are rounded so that they add up to the total", async ({ api }) => {
  await api.setRate({ currency: "USD", date: getDate(), rate: "0.93335" });
  const lines = ["Mug", "Bowl", "Jar"].map((description) => ({ description }));
  const sheet = await api.getImportCostSheet({
    id: await addImport(api, { currency: "USD", lines }),
  });
  expect(sheet).toMatchObject({
    total: "280.01",
    lines: [{ total: "93.34" }, { total: "93.34" }, { total: "93.33" }],
  });
});

test("a member with the costs right alone reads the bills and not their parts", async ({
  server,
  company,
  api,
}) => {
  const { id } = await addMixedContainer(api);
  await addCost(api, id, "100", { basis: "value" });
  const member = await server.addMember(company, ["costs"]);

  const { entries, lines } = await member.api.getContainerCostSheet({ id });

  expect(entries).toMatchObject([{ cost: "100.00" }]);
  expect(lines[0]).toMatchObject({ netAmount: HIDDEN, parts: HIDDEN, unitCost: HIDDEN });
});
