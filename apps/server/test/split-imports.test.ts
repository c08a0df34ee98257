import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { test } from "./support/api-test";
import { addContainer, addCost, addImport, addSupplierCredit, getDate } from "./support/builders";

/** 100 units at 1.00: 60 in a container that costs 30.00, and 40 in one that costs 80.00. */
async function addSplitImport(api) {
  const id = await addImport(api);
  const containerIds = [await addContainer(api, [id]), await addContainer(api, [])];
  const listLots = () => api.listLots({ importId: id });
  const [{ id: lotId, productId, importLineId }] = await listLots();
  const moveUnits = (qty) =>
    api.splitImport({ id, containerId: containerIds[1], lines: [{ lotId, qty }] });
  await moveUnits(40);
  await addCost(api, containerIds[0], "30");
  await addCost(api, containerIds[1], "80");

  async function receiveLot(index, quantities) {
    const lines = [{ lotId: (await listLots())[index].id, goodQty: 0, ...quantities }];
    await api.receiveImport({ id: randomUUID(), importId: id, lines });
  }
  return { id, productId, importLineId, containerIds, listLots, moveUnits, receiveLot };
}

test("each part of a split line bears its own container's bills", async ({ api }) => {
  const { id } = await addSplitImport(api);
  expect((await api.getImportCostSheet({ id })).lines).toMatchObject([
    { qty: 60, unitCost: "1.500000" },
    { qty: 40, unitCost: "3.000000" },
  ]);
});

test("a container lists the volume of its part only", async ({ api }) => {
  const { containerIds } = await addSplitImport(api);
  expect((await api.getContainer({ id: containerIds[1] })).orders).toMatchObject([
    { volumeCm3: "200000", isPartial: true },
  ]);
});

test("units moved again join the lot already in that container", async ({ api }) => {
  const { listLots, moveUnits } = await addSplitImport(api);
  await moveUnits(60);
  expect(await listLots()).toMatchObject([{ qty: 100 }]);
});

test("received units cannot be moved", async ({ api }) => {
  const { moveUnits, receiveLot } = await addSplitImport(api);
  await receiveLot(0, { goodQty: 50 });
  await expect(moveUnits(11)).rejects.toMatchObject({
    fields: { "lines.0.qty": { params: { maximum: 10 } } },
  });
});

test("removing an import from one container leaves its other part in place", async ({ api }) => {
  const { id, containerIds, listLots } = await addSplitImport(api);
  await api.removeFromContainer({ id, containerId: containerIds[0] });
  expect(await listLots()).toMatchObject([{ containerId: null }, { containerId: containerIds[1] }]);
});

test("a split import arrives with its last container", async ({ api }) => {
  const { id, containerIds } = await addSplitImport(api);
  const statuses = [];
  for (const containerId of containerIds) {
    await api.updateContainer({ id: containerId, version: 1, arrivedOn: getDate() });
    statuses.push((await api.getImport({ id })).status);
  }
  expect(statuses).toEqual(["quoted", "arrived"]);
});

test("a lot lost entirely is a loss, and the rest of what was spent is in stock", async ({
  api,
}) => {
  const { id, productId, receiveLot } = await addSplitImport(api);
  await receiveLot(0, { goodQty: 60 });
  await receiveLot(1, { missingQty: 40 });

  expect(await api.getImportCostSheet({ id })).toMatchObject({ total: "210.00", loss: "120.00" });
  expect(await api.getProduct({ id: productId })).toMatchObject({ stockValue: "90" });
});

test("a line's credit offsets its lost lot before the good one", async ({ api }) => {
  const { id, productId, importLineId, receiveLot } = await addSplitImport(api);
  await addSupplierCredit(api, id, "40", { importLineId });
  await receiveLot(0, { goodQty: 60 });
  await receiveLot(1, { missingQty: 40 });

  expect(await api.getImportCostSheet({ id })).toMatchObject({ total: "170.00", loss: "80.00" });
  expect(await api.getProduct({ id: productId })).toMatchObject({ stockValue: "90" });
});
