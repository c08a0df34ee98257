import { expect } from "vitest";
import { test } from "./support/api-test";
import { addBankLine, matchLine } from "./support/bank-builders";
import {
  addContainer,
  addImport,
  addInvoice,
  addProduct,
  addStore,
  addSupplier,
  receiveFirstLot,
} from "./support/builders";
import { raceBehindLock } from "./support/race";

/** An import of 100 units, of which 50 are received. */
async function addOpenImport(api, productId: string) {
  const importId = await addImport(api, { lines: [{ productId }] });
  const receiveUnits = (quantities) => receiveFirstLot(api, importId, quantities);
  await receiveUnits({ goodQty: 50 });
  return { productId, importId, receiveUnits };
}

/** Each prepares a write that reaches the product of `last` before that of `first`. */
const WRITES = {
  "a short receipt": (_api, _first, last) => () => last.receiveUnits({ goodQty: 9, missingQty: 1 }),

  async "a bank match"(api, first, last) {
    const lineId = await addBankLine(api, { amount: "-200" });
    const parts = [last, first].map(({ importId }) => ({
      kind: "import",
      targetId: importId,
      amount: "100",
    }));
    await api.assignContainer({ id: first.importId, containerId: null });
    return () => matchLine(api, lineId, parts);
  },
};

test.for(Object.keys(WRITES))(
  "%s does not deadlock with an invoice",
  async (name, { server, api }) => {
    const productIds = [await addProduct(api), await addProduct(api)].sort();
    const first = await addOpenImport(api, productIds[0]);
    const last = await addOpenImport(api, productIds[1]);
    await addContainer(api, [first.importId, last.importId]);
    const storeId = await addStore(api);
    const lines = productIds.map((productId) => ({ productId, qty: 1 }));

    const outcomes = await raceBehindLock(
      server,
      `select from products where id = '${last.productId}' for no key update`,
      [await WRITES[name](api, first, last), () => addInvoice(api, lines, { storeId })],
    );

    expect(outcomes).toMatchObject([{ status: "fulfilled" }, { status: "fulfilled" }]);
  },
);

test("two imports with a supplier's items in opposite orders do not deadlock", async ({
  server,
  api,
}) => {
  const supplierId = await addSupplier(api);
  const lines = [{ supplierCode: "A" }, { supplierCode: "B" }];
  await addImport(api, { supplierId, lines });

  const outcomes = await raceBehindLock(
    server,
    `select from supplier_products where supplier_id = '${supplierId}' and item_key = 'A' for update`,
    [
      () => addImport(api, { supplierId, lines }),
      () => addImport(api, { supplierId, lines: lines.toReversed() }),
    ],
  );

  expect(outcomes).toMatchObject([{ status: "fulfilled" }, { status: "fulfilled" }]);
});
