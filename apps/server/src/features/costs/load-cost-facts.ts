import { groupBy, listUnique } from "@iom/core/collections";
import type { StoredFile } from "@iom/core/contract/files";
import type { BillFacts, CostFacts, LotFacts, OrderFacts } from "@iom/core/rules/landed-cost";
import { sql, type RawBuilder, type Selectable } from "kysely";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import type { CostEntries } from "../../db/schema.generated";
import { selectStoredFile } from "../files/select-stored-file";
import { loadReferenceRates, type RateRequest } from "../rates/load-reference-rates";

export interface CostScope {
  importIds?: readonly string[];
  containerIds?: readonly string[];
}

export interface LoadedLot extends LotFacts {
  productId: string;
  sku: string;
  name: string;
}

export interface LoadedCostFacts extends CostFacts {
  orders: (OrderFacts & OrderRow)[];
  lots: LoadedLot[];
  bills: (BillFacts & Selectable<CostEntries> & { file: StoredFile | null })[];
  /** The lots whose bills are all loaded: those in scope, and those that share their containers. */
  completeLots: LoadedLot[];
}

type OrderRow = Omit<OrderFacts, "referenceRate"> & RateRequest & { ref: string };

/** The scope's containers, and those that carry its imports. */
async function findContainerIds(ctx: Context, scope: CostScope): Promise<string[]> {
  const { importIds = [], containerIds = [] } = scope;
  if (importIds.length === 0) return [...containerIds];
  const lots = await ctx.db
    .selectFrom("lots")
    .innerJoin("importLines", "importLines.id", "lots.importLineId")
    .select("containerId")
    .distinct()
    .where("importId", "=", anyOf(importIds))
    .execute();
  return listUnique([...containerIds, ...lots.map((lot) => lot.containerId)]);
}

function selectImportIds(scope: Required<CostScope>): RawBuilder<string[]> {
  return sql`${scope.importIds}::uuid[] || array(
    select distinct import_id from lots join import_lines on import_lines.id = lots.import_line_id
    where container_id = any(${scope.containerIds})
  )`;
}

/** The imports with a receipt, among those in `scope` and those that share its containers. */
export async function listReceivedImportIds(ctx: Context, scope: CostScope): Promise<string[]> {
  const { importIds = [] } = scope;
  const containerIds = await findContainerIds(ctx, scope);
  const receipts = await ctx.db
    .selectFrom("receipts")
    .select("importId")
    .distinct()
    .where("importId", "=", sql<string>`any(${selectImportIds({ importIds, containerIds })})`)
    .execute();
  return receipts.map((receipt) => receipt.importId);
}

async function loadOrders(ctx: Context, scope: Required<CostScope>): Promise<OrderRow[]> {
  // The reference rate stops following the market at the first receipt, so stock keeps its value.
  const { rows: orders } = await sql<Omit<OrderRow, "credits" | "payments">>`
    select id, ref, currency, total,
      coalesce((select min(received_on) from receipts where import_id = imports.id), ${ctx.today}) as date
    from imports
    where id = any(${selectImportIds(scope)})
    order by seq
  `.execute(ctx.db);

  const orderIds = orders.map((order) => order.id);
  const credits = await ctx.db
    .selectFrom("supplierCredits")
    .selectAll()
    .where("importId", "=", anyOf(orderIds))
    .execute();
  const payments = await ctx.db
    .selectFrom("supplierPayments")
    .selectAll()
    .where("importId", "=", anyOf(orderIds))
    .where("baseAmount", "is not", null)
    .$narrowType<{ baseAmount: string }>()
    .execute();

  const creditsByOrder = groupBy(credits, (credit) => credit.importId);
  const paymentsByOrder = groupBy(payments, (payment) => payment.importId);
  return orders.map((order) => ({
    ...order,
    credits: creditsByOrder.get(order.id) ?? [],
    payments: paymentsByOrder.get(order.id) ?? [],
  }));
}

function loadLots(ctx: Context, importIds: readonly string[]): Promise<LoadedLot[]> {
  const lostQty = sql<number>`(
    select coalesce(sum(damaged_qty + missing_qty), 0) from receipt_lines where lot_id = lots.id
  )`;
  return ctx.db
    .selectFrom("importLines as line")
    .innerJoin("lots", "lots.importLineId", "line.id")
    .innerJoin("products", "products.id", "line.productId")
    .select([
      "lots.id",
      "lots.qty",
      "containerId",
      "importId",
      "importLineId",
      lostQty.as("lostQty"),
    ])
    .select(["line.qty as lineQty", "line.amount as lineAmount"])
    .select(["line.unitsPerCarton", "line.cartonCm3"])
    .select(["productId", "sku", "name"])
    .select(({ fn }) => [
      fn.coalesce("lots.cartonKg", "products.cartonKg").as("cartonKg"),
      fn.coalesce("lots.dutyPct", "products.dutyPct").as("dutyPct"),
    ])
    .where("importId", "=", anyOf(importIds))
    .orderBy("line.position")
    .orderBy("lots.seq")
    .execute();
}

/** Loads all that the landed cost of `scope` depends on, in a fixed number of queries. */
export async function loadCostFacts(ctx: Context, scope: CostScope): Promise<LoadedCostFacts> {
  const { importIds = [] } = scope;
  const containerIds = await findContainerIds(ctx, scope);
  const orders = await loadOrders(ctx, { importIds, containerIds });
  const orderIds = orders.map((order) => order.id);
  const lots = await loadLots(ctx, orderIds);
  const entries = await ctx.db
    .selectFrom("costEntries")
    .selectAll()
    .select(["billedOn as date", selectStoredFile("costEntries.fileKey").as("file")])
    .where((eb) => eb("containerId", "=", anyOf(containerIds)).or("importId", "=", anyOf(orderIds)))
    .orderBy("seq")
    .execute();

  const findRate = await loadReferenceRates(ctx, [...orders, ...entries]);
  const scopeIds = new Set<string | null>([...importIds, ...containerIds]);
  return {
    orders: orders.map((order) => ({ ...order, referenceRate: findRate(order) })),
    bills: entries.map((entry) => ({
      ...entry,
      referenceRate: entry.fxRate ? null : findRate(entry),
    })),
    lots,
    completeLots: lots.filter((lot) => scopeIds.has(lot.importId) || scopeIds.has(lot.containerId)),
  };
}
