import type { ApiClient } from "@iom/core/contract/client";
import { LIMITS } from "@iom/core/limits";
import { addBankLine } from "../support/bank-builders";
import {
  addContainer,
  addCost,
  addInvoice,
  addPayment,
  addProduct,
  addSupplier,
  receiveAll,
} from "../support/builders";
import { mapLeaves } from "../support/map-values";
import { addLinkedStore, addOrder } from "../support/order-builders";
import { planRound, publishRound } from "../support/round-builders";
import { addCatalogueLink, addOrderedImport, startCount } from "../support/stock-builders";

const MAX_AMOUNT = "9999999999999";
const MAX_PRICE = "10000000000";
/** Enough lines of `LIMITS.quantity` for their sum to overflow a 32-bit integer. */
const LINE_COUNT = Math.ceil(2 ** 31 / LIMITS.quantity);

/** Copies of `line` whose quantities add up to more than a 32-bit integer holds. */
export function buildOverflowingLines(line) {
  const largestLine = mapLeaves(line, (value, key) =>
    /qty$/i.test(key) && typeof value === "number" ? LIMITS.quantity : value,
  );
  return Array(LINE_COUNT).fill(largestLine);
}

function buildImportLine(productId: string) {
  return {
    productId,
    pricedQty: String(LIMITS.quantity),
    unitPrice: MAX_PRICE,
    unitsPerCarton: 1,
    cartonCm3: LIMITS.cartonCm3,
  };
}

/** Buys, sells and plans with the largest quantities, volumes and prices. Returns the records' ids. */
export async function addExtremeRecords(api: ApiClient) {
  const supplierId = await addSupplier(api);
  const { storeId } = await addLinkedStore(api);
  await addCatalogueLink(api);
  const product = { unitsPerCarton: 1, cartonCm3: LIMITS.cartonCm3, threshold: LIMITS.quantity };
  const productIds = await Promise.all(
    Array.from({ length: LINE_COUNT }, () => addProduct(api, product)),
  );

  async function addShipment(lines) {
    const importId = await addOrderedImport(api, { supplierId, lines });
    const containerId = await addContainer(api, [importId]);
    await addCost(api, containerId, MAX_AMOUNT);
    return [importId, containerId];
  }

  async function fillStock() {
    const [importId, containerId] = await addShipment(productIds.map(buildImportLine));
    await receiveAll(api, importId);
    return [importId, containerId];
  }

  const lines = productIds.map((id) => ({
    productId: id,
    qty: LIMITS.quantity,
    unitPrice: MAX_PRICE,
  }));
  const soldShipmentIds = await fillStock();
  const invoiceId = await addInvoice(api, lines, { storeId });
  await fillStock();
  const orderId = await addOrder(api, { storeId, lines });
  const round = await planRound(api);
  await publishRound(api, round.id);

  return [
    [supplierId, storeId, productIds[0], invoiceId, orderId, round.id],
    soldShipmentIds,
    await addShipment(Array(LINE_COUNT).fill(buildImportLine(productIds[0]))),
    await addPayment(api, invoiceId, MAX_AMOUNT),
    await addBankLine(api, { amount: MAX_AMOUNT }),
    await startCount(api),
  ].flat();
}
