import type { StockSummary } from "@iom/core/contract/accounting";
import type { InputOf } from "@iom/core/contract/api";
import type { CalendarDate } from "@iom/core/dates";
import { exportFiles } from "@iom/core/locales/export-files";
import { getTranslator } from "@iom/core/locales/translator";
import { getMinorUnitDigits, toMoneyString } from "@iom/core/money/currency";
import { toDecimal } from "@iom/core/money/decimal";
import { sql, type RawBuilder } from "kysely";
import type { Context } from "../../context";
import { readBatches } from "../../db/cursor";
import type { StreamedFile } from "../../http/handler";
import type { Cell, TableColumn } from "../../tabular/table";
import { writeTable } from "../../tabular/write-table";
import type { LockedProduct } from "../stock/stock-balances";

const NAMED_PRODUCT_COUNT = 10;

type Query = InputOf<"exportStockValue">;
type ProductBalance = LockedProduct & { sku: string; family: string | null };

/** The products in stock at the end of `date`, each with the balance after its last move. */
function selectBalances(date: CalendarDate): RawBuilder<ProductBalance> {
  return sql`(
    select id, sku, name, family, search_text, balance.*
    from products, lateral (
      select on_hand_after as on_hand, stock_value_after as stock_value, unit_cost_after as unit_cost
      from stock_moves where product_id = products.id and moved_on <= ${date}
      order by seq desc limit 1
    ) balance
    where balance.on_hand > 0
    order by search_text, id
  )`;
}

/** `value` is rounded once, as on the dashboard. `lineTotal` adds up the rounded lines. */
export function getStockSummary(
  ctx: Context,
  date: CalendarDate,
): Promise<StockSummary & { lineTotal: string }> {
  const scale = getMinorUnitDigits(ctx.company.baseCurrency);
  const missingCostProducts = sql<StockSummary["missingCostProducts"]>`coalesce((
    array_agg(json_build_object('id', id, 'sku', sku, 'name', name) order by search_text)
      filter (where stock_value is null)
  )[1:${NAMED_PRODUCT_COUNT}], '{}')`;
  return ctx.db
    .selectFrom(selectBalances(date).as("balances"))
    .select([
      sql<string>`round(coalesce(sum(stock_value), 0), ${scale})`.as("value"),
      sql<string>`coalesce(sum(round(stock_value, ${scale})), 0)`.as("lineTotal"),
      sql<number>`count(*) filter (where stock_value is null)`.as("missingCostCount"),
      missingCostProducts.as("missingCostProducts"),
    ])
    .executeTakeFirstOrThrow();
}

async function* readRows(ctx: Context, { date, language }: Query): AsyncGenerator<Cell[][]> {
  const t = getTranslator(language);
  const texts = exportFiles[language];

  function toRow({ sku, name, family, onHand, unitCost, stockValue }: ProductBalance): Cell[] {
    const product = [sku, name, family, onHand];
    if (stockValue === null) return [...product, null, null, t("common.costMissing")];
    return [...product, unitCost, toMoneyString(stockValue, ctx.company.baseCurrency), null];
  }

  function toFooterRow(label: string, amount: string, note: string | null): Cell[] {
    return [null, label, null, null, null, amount, note];
  }

  yield* readBatches(ctx.db, selectBalances(date), toRow);

  const { value, lineTotal, missingCostCount } = await getStockSummary(ctx, date);
  const rounding = toDecimal(value).minus(lineTotal);
  if (!rounding.eq(0)) yield [toFooterRow(texts.rounding, rounding.toString(), null)];
  yield [toFooterRow(t("common.total"), value, missingCostCount > 0 ? texts.partialTotal : null)];
}

export async function exportStockValue(ctx: Context, query: Query): Promise<StreamedFile> {
  const { headings, fileNames } = exportFiles[query.language];
  const columns: TableColumn[] = [
    { heading: headings.sku, type: "text" },
    { heading: headings.name, type: "text" },
    { heading: headings.family, type: "text" },
    { heading: headings.onHand, type: "number" },
    { heading: headings.unitCost, type: "money" },
    { heading: headings.stockValue, type: "money" },
    { heading: headings.notes, type: "text" },
  ];
  const table = {
    name: fileNames.stockValue,
    dates: [query.date],
    columns,
    batches: readRows(ctx, query),
  };
  return writeTable(ctx, table, query);
}
