import { expect } from "vitest";
import { test } from "./support/api-test";
import { addContainer, addCost, addSupplier, SUPPLIER_FIELDS } from "./support/builders";

function listEntries(server, entityId: string) {
  return server.query(
    "select actor, action, before, after from audit_entries where entity_id = $1 order by seq",
    [entityId],
  );
}

test("a creation is logged with its author and values", async ({ server, company, api }) => {
  const id = await addSupplier(api);

  expect(await listEntries(server, id)).toEqual([
    {
      actor: company.email,
      action: "create",
      before: null,
      after: { ...SUPPLIER_FIELDS, is_archived: false },
    },
  ]);
});

test("an update is logged with the changed columns only", async ({ server, api }) => {
  const id = await addSupplier(api);
  await api.updateSupplier({ ...SUPPLIER_FIELDS, id, version: 1, country: "VN" });

  const [, { before, after }] = await listEntries(server, id);
  expect({ before, after }).toEqual({ before: { country: "CN" }, after: { country: "VN" } });
});

test("a save that changes nothing is not logged", async ({ server, api }) => {
  const id = await addSupplier(api);
  await api.updateSupplier({ ...SUPPLIER_FIELDS, id, version: 1 });

  expect(await listEntries(server, id)).toHaveLength(1);
});

test("a deletion is logged with what was deleted", async ({ server, api }) => {
  const id = await addCost(api, await addContainer(api, []), "250");
  await api.deleteCostEntry({ id });

  expect((await listEntries(server, id))[1]).toMatchObject({
    action: "delete",
    before: { amount: 250 },
  });
});
