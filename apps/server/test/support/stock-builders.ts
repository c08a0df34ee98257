import { randomUUID } from "node:crypto";
import type { ApiClient } from "@iom/core/contract/client";
import { reservesUnits } from "@iom/core/lifecycles/store-order-lifecycle";
import { parseLinkUrl } from "@iom/core/links";
import { createCanvas } from "@napi-rs/canvas";
import { addFile, addImport, addStore } from "./builders";

export function addPhoto(api: ApiClient, kind = "product_photo") {
  const bytes = new Uint8Array(createCanvas(4, 4).encodeSync("png"));
  return addFile(api, { kind, name: "photo.png", bytes });
}

export async function editProduct(api: ApiClient, id: string, changes) {
  await api.updateProduct({ ...(await api.getProduct({ id })), ...changes });
}

export async function addPriceList(api: ApiClient, markupPct: string | null = "25") {
  return (await api.createPriceList({ id: randomUUID(), name: "Key accounts", markupPct })).id;
}

export async function addOrderedImport(api: ApiClient, fields) {
  const id = await addImport(api, fields);
  await api.setImportStage({ id, status: "production" });
  return id;
}

export async function startCount(api: ApiClient) {
  return (await api.startStockCount({ id: randomUUID() })).id;
}

export async function addCatalogueLink(api: ApiClient, priceListId: string | null = null) {
  const { id } = await api.createCatalogueLink({ id: randomUUID(), priceListId });
  const { url } = (await api.listCatalogueLinks({})).find((link) => link.id === id);
  return { id, path: new URL(url).pathname, token: parseLinkUrl(url).token };
}

/** Writes a one-line store order straight into its tables. */
export async function insertStoreOrder({ server, company }, order) {
  const { productId, qty, status, pickedQty = null, deliveredQty = null } = order;
  const isPicked = ["prepared", "out_for_delivery", "delivered"].includes(status);
  const [{ id }] = await server.query(
    `insert into store_orders (company_id, store_id, status, picked_at, number)
     values ($1, $2, $3, $4, 'ORD-0001') returning id`,
    [company.id, await addStore(company.api), status, isPicked ? server.clock.now() : null],
  );
  await server.query(
    `insert into store_order_lines (company_id, store_order_id, position, product_id,
       units_per_carton, ordered_qty, confirmed_qty, picked_qty, delivered_qty, is_reserved)
     values ($1, $2, 0, $3, 24, $4, $4, $5, $6, $7)`,
    [
      company.id,
      id,
      productId,
      qty,
      pickedQty,
      deliveredQty,
      reservesUnits({ status, invoiceId: null }),
    ],
  );
  return id;
}

export async function markOrderInvoiced(server, orderId: string, invoiceId: string) {
  await server.query("update store_order_lines set is_reserved = false where store_order_id = $1", [
    orderId,
  ]);
  await server.query("update store_orders set invoice_id = $2 where id = $1", [orderId, invoiceId]);
}
