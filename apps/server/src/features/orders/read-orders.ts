import { getRequired } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import type { Order, OrderCounts, OrderSummary } from "@iom/core/contract/orders";
import type { Page } from "@iom/core/contract/paging";
import { AppError } from "@iom/core/errors";
import { toDecimal } from "@iom/core/money/decimal";
import { computeOrderTotal, findShortage, findUnpricedLine } from "@iom/core/rules/store-orders";
import { sql, type Selectable, type SelectQueryBuilder } from "kysely";
import type { Context } from "../../context";
import { fetchPage, getSortDirection } from "../../db/paging";
import type { DB, StoreOrders } from "../../db/schema.generated";
import { buildSearchCondition } from "../../db/search";
import { readAvailability } from "../stock/reservations";
import { loadRemainder } from "./order-remainder";
import { addOrderLines, listProductIds, type StoredOrder } from "./order-rows";

type Query = InputOf<"listOrders">;
type OrderRow = Selectable<StoreOrders> & { storeName: string };
type Availability = ReadonlyMap<string, number>;

const isSubmitted = sql<boolean>`status = 'submitted'`;
const isToDeliver = sql<boolean>`status in ('confirmed', 'prepared', 'out_for_delivery')`;
const isToInvoice = sql<boolean>`(status = 'delivered' and invoice_id is null)`;

const FILTERS = {
  open: sql<boolean>`(${isSubmitted} or ${isToDeliver} or ${isToInvoice})`,
  submitted: isSubmitted,
  toDeliver: isToDeliver,
  toInvoice: isToInvoice,
  all: sql<boolean>`true`,
};

const SORT_COLUMNS = {
  latest: "seq",
  orderedAt: "seq",
  storeName: "stores.searchText",
  deliveryDate: "deliveryDate",
} as const;

const sourceOrder = sql<Order["sourceOrder"]>`(
  select json_build_object('id', id, 'number', number)
  from store_orders source where source.id = store_orders.source_order_id
)`;

function selectOrders(ctx: Context): SelectQueryBuilder<DB, "storeOrders" | "stores", OrderRow> {
  return ctx.db
    .selectFrom("storeOrders")
    .innerJoin("stores", "stores.id", "storeOrders.storeId")
    .selectAll("storeOrders")
    .select("stores.name as storeName");
}

function findObstacle(
  { status, lines }: StoredOrder,
  availability: Availability,
): OrderSummary["obstacle"] {
  if (status !== "submitted") return null;
  if (findShortage(lines, availability)) return "not_available";
  return findUnpricedLine(lines) ? "price_missing" : null;
}

function summarizeOrder(
  ctx: Context,
  order: OrderRow & StoredOrder,
  availability: Availability,
): OrderSummary {
  return {
    ...order,
    orderedAt: order.createdAt.toISOString(),
    lineCount: order.lines.length,
    netTotal: computeOrderTotal(order.lines, ctx.company.baseCurrency),
    obstacle: findObstacle(order, availability),
  };
}

export async function listOrders(ctx: Context, query: Query): Promise<Page<OrderSummary>> {
  const store = { table: "stores", idColumn: "storeId" };
  const rows = selectOrders(ctx)
    .where(FILTERS[query.filter])
    .$if(query.storeId !== null, (builder) => builder.where("storeId", "=", query.storeId))
    .where(await buildSearchCondition(ctx, query.search, "storeOrders", store))
    .orderBy(SORT_COLUMNS[query.sort], getSortDirection(query))
    .orderBy("seq", query.sort === "deliveryDate" ? query.direction : "desc");
  const page = await fetchPage(rows, query);
  const orders = await addOrderLines(ctx, page.items);
  const submitted = orders.filter((order) => order.status === "submitted");
  const availability = await readAvailability(ctx, listProductIds(submitted));
  return { ...page, items: orders.map((order) => summarizeOrder(ctx, order, availability)) };
}

export function countOrders(ctx: Context): Promise<OrderCounts> {
  // An order arrives with a later time, changes to a higher version, or leaves the count.
  const revision = sql<string>`concat_ws('.', max(created_at), count(*), sum(version))`;
  return ctx.db
    .selectFrom("storeOrders")
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere(isSubmitted).as("submitted"),
      fn.countAll<number>().filterWhere(isToDeliver).as("toDeliver"),
      fn
        .countAll<number>()
        .filterWhere(isToDeliver)
        .filterWhere("deliveryDate", "<=", ctx.today)
        .as("due"),
      fn.countAll<number>().filterWhere(isToInvoice).as("toInvoice"),
      revision.as("revision"),
    ])
    .where(FILTERS.open)
    .executeTakeFirstOrThrow();
}

export async function getOrder(ctx: Context, id: string): Promise<Order> {
  const rows = await selectOrders(ctx)
    .select(sourceOrder.as("sourceOrder"))
    .where("storeOrders.id", "=", id)
    .execute();
  const [order] = await addOrderLines(ctx, rows);
  if (!order) throw new AppError("not_found");

  const availability = await readAvailability(ctx, listProductIds([order]));
  const summary = summarizeOrder(ctx, order, availability);
  const remainder = await loadRemainder(ctx, order);
  const invoice = await ctx.db
    .selectFrom("salesDocs")
    .select(["number", "netTotal", "creditedTotal"])
    .where("id", "=", order.invoiceId)
    .executeTakeFirst();

  return {
    ...order,
    ...summary,
    invoiceNumber: invoice?.number ?? null,
    needsCredit:
      invoice !== undefined &&
      toDecimal(invoice.netTotal).gt(summary.netTotal) &&
      toDecimal(invoice.creditedTotal).eq(0),
    hasRemainder: remainder.lines.length > 0,
    remainderOrders: remainder.orders,
    lines: order.lines.map((line) => ({
      ...line,
      available: getRequired(availability, line.productId),
    })),
  };
}
