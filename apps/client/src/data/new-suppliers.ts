import type { Supplier } from "@iom/core/contract/suppliers";
import { AppError } from "@iom/core/errors";
import { isObject, type Fields } from "./fields";
import { matchSupplier } from "./match-supplier";
import type { OutboxEntry } from "./outbox-entry";
import type { OutboxQueue } from "./outbox-queue";

/**
 * A review made offline may create a supplier that the server already has. Returns the input to
 * send, after pointing the queue at that supplier. A doubtful match parks the entry once.
 */
export async function reconcileNewSupplier(
  { id, input, knownSupplierIds = [] }: OutboxEntry,
  queue: OutboxQueue,
  fetchSuppliers: () => Promise<Supplier[]>,
): Promise<Fields> {
  const { newSupplier, supplierId } = input;
  if (!isObject(newSupplier)) return input;
  const suppliers = await fetchSuppliers();
  // An earlier attempt got through, and its idempotency key needs the same input.
  if (suppliers.some((supplier) => supplier.id === supplierId)) return input;

  const unknownSuppliers = suppliers.filter((supplier) => !knownSupplierIds.includes(supplier.id));
  const printed = { name: newSupplier.name as string, accountNumber: null };
  const match = matchSupplier(unknownSuppliers, printed);
  if (!match) return input;
  if (match.isDoubtful) {
    await queue.updateEntry(id, { knownSupplierIds: suppliers.map((supplier) => supplier.id) });
    throw new AppError("similar_supplier", { name: match.supplier.name });
  }

  const changes = { supplierId: match.supplier.id, newSupplier: null };
  for (const entry of queue.getEntries().filter((other) => other.input.supplierId === supplierId)) {
    await queue.updateEntry(entry.id, { input: { ...entry.input, ...changes } });
  }
  return { ...input, ...changes };
}
