import { expect } from "vitest";
import { test } from "./support/api-test";
import { addContainer, addFile, addImport, getDate } from "./support/builders";

const FIRST = { number: "MSKU1234565" };
const SECOND = { number: "LVMU4827160" };
const BILL = {
  number: "BL-1",
  containers: [FIRST],
  vesselName: "Heron",
  etd: getDate(-3),
  eta: getDate(30),
};

async function listNumbers(api) {
  return (await api.listContainers({ sort: "number" })).items.map((container) => container.number);
}

test("a bill of lading creates every container that it lists", async ({ api }) => {
  await api.applyBillOfLading({ ...BILL, containers: [FIRST, SECOND] });

  const voyage = { billOfLadingNumber: "BL-1", vesselName: "Heron", eta: BILL.eta };
  expect((await api.listContainers({ sort: "number" })).items).toMatchObject([
    { ...SECOND, ...voyage },
    { ...FIRST, ...voyage },
  ]);
});

test("a container under way is matched by its number", async ({ api }) => {
  const id = await addContainer(api, [], FIRST);
  expect(await api.applyBillOfLading(BILL)).toEqual({ id });
});

test("the number of a container that has arrived starts a new voyage", async ({ api }) => {
  await addContainer(api, [], { ...FIRST, arrivedOn: getDate(-90) });
  await api.applyBillOfLading(BILL);
  expect(await listNumbers(api)).toEqual([FIRST.number, FIRST.number]);
});

test("a groupage bill read twice makes one shipment", async ({ api }) => {
  const bill = { ...BILL, containers: [{ number: null }] };
  await api.applyBillOfLading(bill);
  await api.applyBillOfLading(bill);
  expect(await listNumbers(api)).toEqual([null]);
});

test("a blank field keeps the container's value", async ({ api }) => {
  const { id } = await api.applyBillOfLading(BILL);
  await api.applyBillOfLading({ containers: [FIRST], voyage: "7W" });
  expect(await api.getContainer({ id })).toMatchObject({
    vesselName: "Heron",
    voyage: "7W",
    eta: BILL.eta,
  });
});

test("a typed ETA wins over the printed one", async ({ api }) => {
  const id = await addContainer(api, [], { ...FIRST, typedEta: getDate(40) });
  await api.applyBillOfLading(BILL);
  expect((await api.getContainer({ id })).eta).toBe(getDate(40));
});

test("the import goes in the chosen container", async ({ api }) => {
  const importId = await addImport(api);
  await api.applyBillOfLading({ ...BILL, containers: [FIRST, SECOND], importId, targetIndex: 1 });
  expect((await api.getImport({ id: importId })).containers).toMatchObject([SECOND]);
});

test("the import's container with no number is filled, not replaced", async ({ api }) => {
  const importId = await addImport(api);
  const id = await addContainer(api, [importId]);
  await api.applyBillOfLading({ ...BILL, importId });
  expect((await api.listContainers({})).items).toMatchObject([{ id, ...FIRST }]);
});

test("a container cannot take the number of another one under way", async ({ api }) => {
  await addContainer(api, [], FIRST);
  const containerId = await addContainer(api, []);
  await expect(api.applyBillOfLading({ ...BILL, containerId })).rejects.toMatchObject({
    fields: { "containers.0.number": { code: "already_used" } },
  });
});

test("a telex release dates the shipment from the on-board date", async ({ api }) => {
  const id = await addImport(api);
  await addContainer(api, [id], FIRST);
  await api.applyBillOfLading({ ...BILL, isTelexReleased: true });
  expect((await api.getImport({ id })).stages).toMatchObject([
    { status: "quoted" },
    { status: "shipped", reachedOn: BILL.etd },
    { status: "telex_released", reachedOn: getDate() },
  ]);
});

test.for(["telex_released", "arrived"])(
  "an import at %s does not go back",
  async (status, { api }) => {
    const importId = await addImport(api, { status });
    await api.applyBillOfLading({ ...BILL, importId });
    expect((await api.getImport({ id: importId })).status).toBe(status);
  },
);

test("a proforma's file cannot be attached to a container", async ({ api }) => {
  const fileKey = await addFile(api, { kind: "proforma" });
  await expect(api.applyBillOfLading({ ...BILL, fileKey })).rejects.toMatchObject({
    code: "invalid_reference",
  });
});
