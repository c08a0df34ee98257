import { expect, test } from "vitest";
import { reconcileNewSupplier } from "../../src/data/new-suppliers";
import { Observable } from "../../src/data/observable";
import { OutboxQueue } from "../../src/data/outbox-queue";

const EXISTING = { id: "existing", name: "Ningbo Trading", accounts: [] };

/** Returns the function that prepares the import for sending. */
async function queueImport(name: string, knownSupplierIds: string[] = []) {
  const queue = new OutboxQueue({ saveEntry: async () => {} }, new Observable([]));
  const input = { supplierId: "new", newSupplier: { name } };
  await queue.addEntry({ id: "import", input, knownSupplierIds });
  return () => reconcileNewSupplier(queue.getEntries()[0], queue, async () => [EXISTING]);
}

test("a supplier that the review could not see is reused", async () => {
  const reconcile = await queueImport("NINGBO TRADING CO., LTD");
  expect(await reconcile()).toEqual({ supplierId: "existing", newSupplier: null });
});

test("a supplier that the review could have chosen is not imposed", async () => {
  const reconcile = await queueImport("Ningbo Trading", ["existing"]);
  expect(await reconcile()).toMatchObject({ supplierId: "new" });
});

test("a similar name is refused once, then created", async () => {
  const reconcile = await queueImport("Ningbo Tradinq");
  await expect(reconcile()).rejects.toMatchObject({ code: "similar_supplier" });
  expect(await reconcile()).toMatchObject({ supplierId: "new" });
});
