import type { InputOf } from "@iom/core/contract/api";
import type { Page } from "@iom/core/contract/paging";
import type { PortalOrder } from "@iom/core/contract/store-portal";
import { toCalendarDate } from "@iom/core/dates";
import { AppError } from "@iom/core/errors";
import { computeOrderTotal } from "@iom/core/rules/store-orders";
import type { Selectable, SelectQueryBuilder } from "kysely";
import type { LinkContext } from "../../context";
import { fetchPage } from "../../db/paging";
import type { DB, StoreOrders } from "../../db/schema.generated";
import { getLinkStoreId } from "../links/link-subject";
import {
  addOrderLines,
  applyOrderAction,
  lockOrders,
  type StoredOrder,
} from "../orders/order-rows";

function selectOwnOrders(
  ctx: LinkContext,
): SelectQueryBuilder<DB, "storeOrders", Selectable<StoreOrders>> {
  return ctx.db.selectFrom("storeOrders").selectAll().where("storeId", "=", getLinkStoreId(ctx));
}

function toPortalOrder({ company }: LinkContext, order: StoredOrder): PortalOrder {
  return {
    ...order,
    orderedOn: toCalendarDate(order.createdAt, company.timeZone),
    netTotal: computeOrderTotal(order.lines, company.baseCurrency),
  };
}

export async function listPortalOrders(
  ctx: LinkContext,
  query: InputOf<"listPortalOrders">,
): Promise<Page<PortalOrder>> {
  const page = await fetchPage(selectOwnOrders(ctx).orderBy("seq", "desc"), query);
  const orders = await addOrderLines(ctx, page.items);
  return { ...page, items: orders.map((order) => toPortalOrder(ctx, order)) };
}

export async function getPortalOrder(ctx: LinkContext, id: string): Promise<PortalOrder> {
  const rows = await selectOwnOrders(ctx).where("id", "=", id).execute();
  const [order] = await addOrderLines(ctx, rows);
  if (!order) throw new AppError("not_found");
  return toPortalOrder(ctx, order);
}

/** Another store's order is `not_found`. */
export async function assertOwnOrder(ctx: LinkContext, id: string): Promise<void> {
  await selectOwnOrders(ctx).where("id", "=", id).executeTakeFirstOrThrow();
}

export async function withdrawOrder(ctx: LinkContext, id: string): Promise<void> {
  await assertOwnOrder(ctx, id);
  await applyOrderAction(ctx, await lockOrders(ctx, [id], "withdraw"), "withdraw");
}
