import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { expect } from "vitest";
import { resolvePackagePath } from "../src/package-path";
import { test } from "./support/api-test";
import {
  addContainer,
  addCost,
  addImport,
  addSupplierCredit,
  getDate,
  receiveAll,
} from "./support/builders";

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

test("a late bill on one container keeps the value received from the other", async ({ api }) => {
  const { id, productId, containerIds } = await addSplitImport(api);
  await receiveAll(api, id);

  await addCost(api, containerIds[0], "5");

  expect(await api.getProduct({ id: productId })).toMatchObject({ stockValue: "215" });
});

test("an order that joins one container keeps the value received from the other", async ({
  api,
}) => {
  const { id, productId, containerIds } = await addSplitImport(api);
  await receiveAll(api, id);
  const otherId = await addImport(api, { lines: [{ pricedQty: "60" }] });

  await api.assignContainer({ id: otherId, containerId: containerIds[0] });

  expect(await api.getProduct({ id: productId })).toMatchObject({ stockValue: "195" });
});

test("the upgrade restores the value of a receipt from two containers", async ({ server, api }) => {
  const { id, productId } = await addSplitImport(api);
  const receiptId = await receiveAll(api, id);
  await server.query("update stock_moves set value = 90 where ref_id = $1", [receiptId]);
  await server.query("update products set stock_value = 90 where id = $1", [productId]);
  await server.query("alter table idempotency_keys drop column refused_attempt");

  await server.query(await readFile(resolvePackagePath("migrations/0016_faults.sql"), "utf8"));
  await server.drainJobs();

  expect(await api.getProduct({ id: productId })).toMatchObject({ stockValue: "210" });
});
