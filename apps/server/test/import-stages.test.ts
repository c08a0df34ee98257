import { expect } from "vitest";
import { test } from "./support/api-test";
import { addContainer, addCost, addImport, getDate, receiveFirstLot } from "./support/builders";

async function addShippedImport(api) {
  const id = await addImport(api);
  await api.setImportStage({ id, status: "shipped" });
  return id;
}

test("dating a skipped stage keeps the current one", async ({ api }) => {
  const id = await addShippedImport(api);
  await api.correctImportStage({ id, status: "production", reachedOn: getDate(-9) });
  expect(await api.getImport({ id })).toMatchObject({
    status: "shipped",
    stages: [
      { status: "quoted" },
      { status: "production", reachedOn: getDate(-9) },
      { status: "shipped" },
    ],
  });
});

test("clearing an earlier stage's date marks it as skipped", async ({ api }) => {
  const id = await addShippedImport(api);
  await api.correctImportStage({ id, status: "quoted", reachedOn: null });
  expect((await api.getImport({ id })).stages).toMatchObject([{ status: "shipped" }]);
});

test("a stage still to come cannot be corrected", async ({ api }) => {
  const correction = { id: await addShippedImport(api), status: "arrived", reachedOn: getDate() };
  await expect(api.correctImportStage(correction)).rejects.toMatchObject({
    code: "invalid_transition",
  });
});

test("a stage cannot be dated in the future", async ({ api }) => {
  const stage = { id: await addImport(api), status: "shipped", reachedOn: getDate(1) };
  await expect(api.setImportStage(stage)).rejects.toMatchObject({
    fields: { reachedOn: { code: "date_in_future" } },
  });
});

test("an import's arrival dates its container", async ({ api }) => {
  const id = await addShippedImport(api);
  const containerId = await addContainer(api, [id]);
  await api.setImportStage({ id, status: "arrived", reachedOn: getDate(-2) });
  expect(await api.getContainer({ id: containerId })).toMatchObject({ arrivedOn: getDate(-2) });
});

test("cancelling the arrival puts the container under way again", async ({ api }) => {
  const id = await addShippedImport(api);
  const containerId = await addContainer(api, [id]);
  await api.setImportStage({ id, status: "arrived" });
  await api.setImportStage({ id, status: "shipped" });
  expect(await api.getContainer({ id: containerId })).toMatchObject({ arrivedOn: null });
});

test("a cancelled import bears none of its container's bills", async ({ api }) => {
  const [keptId, cancelledId] = [await addImport(api), await addImport(api)];
  const id = await addContainer(api, [keptId, cancelledId]);
  await addCost(api, id, "100");
  await api.cancelImport({ id: cancelledId });
  expect((await api.getContainerCostSheet({ id })).orders).toMatchObject([
    { id: keptId, share: "100.00" },
  ]);
});

test("a reopened import returns to its last stage", async ({ api }) => {
  const id = await addShippedImport(api);
  await api.cancelImport({ id });
  await api.reopenImport({ id });
  expect(await api.getImport({ id })).toMatchObject({
    status: "shipped",
    stages: [{ status: "quoted" }, { status: "shipped" }],
  });
});

test("an import partly in stock cannot be cancelled", async ({ api }) => {
  const importId = await addImport(api);
  await receiveFirstLot(api, importId, { goodQty: 1 });
  await expect(api.cancelImport({ id: importId })).rejects.toMatchObject({
    code: "import_partly_received",
  });
});
