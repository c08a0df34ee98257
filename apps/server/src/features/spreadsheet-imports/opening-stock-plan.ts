import { indexById, sumIntegers } from "@iom/core/collections";
import type { SpreadsheetReport } from "@iom/core/contract/spreadsheet-imports";
import { LIMITS } from "@iom/core/limits";
import { toMoneyString } from "@iom/core/money/currency";
import {
  isSameDecimal,
  roundDecimal,
  toDecimal,
  toNullableDecimal,
  type Decimal,
  type DecimalString,
} from "@iom/core/money/decimal";
import { agreesWithUnitCost, STOCK_VALUE_SCALE } from "@iom/core/rules/stock-valuation";
import type { SpreadsheetField } from "@iom/core/spreadsheets";
import { sql } from "kysely";
import type { Context } from "../../context";
import type { RowChanges } from "../../db/records";
import { sumInTimeSlices } from "../../time-slices";
import { saveProductRows, type ProductRow } from "../products/save-products";
import {
  addOpeningStocks,
  correctOpeningStocks,
  loadStockHistories,
  openNewProducts,
  setInitialCosts,
  type OpeningStock,
  type StockHistory,
} from "../stock/opening-stock";
import type { NumberedRow, RowLog } from "./row-log";
import { buildStep, listChangeSteps, splitIntoSteps, type WriteStep } from "./write-steps";

interface StockRow extends NumberedRow {
  openingQty?: number;
  unitCost?: DecimalString;
  stockValue?: DecimalString;
}

interface ProductStock {
  id: string;
  onHand: number;
  unitCost: DecimalString | null;
  isCounted: boolean;
  /** Undefined if the product has never moved. */
  history?: StockHistory;
}

/** The value of `qty` opening units. A row without a cost keeps the one entered before. */
function computeValue(row: StockRow, qty: number, product: ProductStock): Decimal | null {
  if (row.stockValue !== undefined) return toDecimal(row.stockValue);
  if (row.unitCost !== undefined) return toDecimal(row.unitCost).times(qty);
  if (!product.history) return toNullableDecimal(product.unitCost)?.times(qty) ?? null;

  const { openingQty, openingValue } = product.history;
  if (openingValue === null) return null;
  return roundDecimal(toDecimal(openingValue).times(qty).div(openingQty), STOCK_VALUE_SCALE);
}

/** The opening stock that a file of products adds or corrects. */
class OpeningStockPlan {
  private readonly openings: OpeningStock[] = [];
  private readonly additions = new Map<string, OpeningStock>();
  private readonly corrections: OpeningStock[] = [];
  private readonly initialCosts: { productId: string; unitCost: Decimal }[] = [];

  constructor(
    private readonly ctx: Context,
    private readonly products: ReadonlyMap<string, ProductStock>,
    private readonly log: RowLog,
  ) {}

  /** Returns the fields by which `row` differs from what is stored. */
  addRow(row: StockRow, id: string): SpreadsheetField[] {
    if ((row.openingQty ?? row.unitCost ?? row.stockValue) === undefined) return [];
    const product = this.products.get(id) ?? { id, onHand: 0, unitCost: null, isCounted: false };
    const { openingQty: storedQty = 0, openingValue: storedValue = null } = product.history ?? {};
    const qty = row.openingQty ?? storedQty;
    const opening = { productId: id, qty, value: computeValue(row, qty, product) };
    const valueField = row.stockValue === undefined ? "unitCost" : "stockValue";

    this.openings.push(opening);
    this.checkValue(row, qty);
    if (qty !== storedQty) this.checkNewQuantity(row, qty, product);
    if (qty > 0 && opening.value?.eq(0)) this.log.addWarning(row, valueField, "zero_cost");

    if (qty === 0 && storedQty === 0) return this.addInitialCost(row, product);
    if (qty === storedQty && isSameDecimal(opening.value, storedValue)) return [];
    if (storedQty === 0) this.additions.set(id, opening);
    else this.corrections.push(opening);
    return [qty === storedQty ? valueField : "openingQty"];
  }

  async computeTotals(): Promise<SpreadsheetReport["openingStock"]> {
    if (this.openings.length === 0) return null;
    const stocked = this.openings.filter(({ qty }) => qty > 0);
    const values = stocked.flatMap(({ value }) => value ?? []);
    const totalValue = await sumInTimeSlices(values);
    return {
      qty: sumIntegers(stocked.map(({ qty }) => qty)),
      value: toMoneyString(totalValue, this.ctx.company.baseCurrency),
      missingCostCount: stocked.length - values.length,
    };
  }

  /** They save `changes` too, because a new product is inserted with its balance. */
  listSteps(changes: RowChanges<ProductRow>): WriteStep[] {
    const { ctx } = this;
    const storedAdditions = [...this.additions.values()].filter(({ productId }) =>
      this.products.has(productId),
    );
    return [
      ...listChangeSteps(changes, (batch) => this.saveProducts(batch)),
      ...splitIntoSteps(this.initialCosts, (batch) => setInitialCosts(ctx, batch)),
      // One step each, because a store gets one email for all the products that come back.
      buildStep(storedAdditions, (openings) => addOpeningStocks(ctx, openings)),
      buildStep(this.corrections, (openings) => correctOpeningStocks(ctx, openings)),
    ];
  }

  private saveProducts({ created, updated }: RowChanges<ProductRow>): Promise<void> {
    const openings = created.flatMap(({ id }) => this.additions.get(id) ?? []);
    return openNewProducts(this.ctx, openings, (getBalance) =>
      saveProductRows(this.ctx, {
        updated,
        // In place, since copying each row takes several times longer.
        created: created.map((product) => Object.assign(product, getBalance(product.id))),
      }),
    );
  }

  private checkValue(row: StockRow, qty: number): void {
    const { stockValue: value, unitCost = qty === 0 ? "0" : undefined } = row;
    if (value === undefined || unitCost === undefined) return;
    if (!agreesWithUnitCost({ qty, unitCost, value }, this.ctx.company.baseCurrency)) {
      this.log.addError(row, "stockValue", "stock_value_differs");
    }
  }

  private checkNewQuantity(row: StockRow, qty: number, product: ProductStock): void {
    const { openingQty = 0, minOpeningQty: minimum = 0 } = product.history ?? {};
    const maximum = LIMITS.quantity + openingQty - product.onHand;
    // A count has already set the stock to what is on the shelf.
    if (product.isCounted) this.log.addError(row, "openingQty", "already_counted");
    else if (qty < minimum) this.log.addError(row, "openingQty", "already_sold", { minimum });
    else if (qty > maximum) this.log.addError(row, "openingQty", "too_large", { maximum });

    const hasOtherStock = openingQty === 0 && product.onHand > 0;
    if (hasOtherStock) this.log.addWarning(row, "openingQty", "stock_added");
  }

  private addInitialCost(row: StockRow, product: ProductStock): SpreadsheetField[] {
    const unitCost = toDecimal(row.unitCost ?? 0);
    if (product.history || unitCost.eq(0) || isSameDecimal(unitCost, product.unitCost)) return [];
    this.initialCosts.push({ productId: product.id, unitCost });
    return ["unitCost"];
  }
}

export async function loadOpeningStockPlan(ctx: Context, log: RowLog): Promise<OpeningStockPlan> {
  const histories = await loadStockHistories(ctx);
  const products = await ctx.db
    .selectFrom("products")
    .select(["id", "onHand", "unitCost"])
    .select(sql<boolean>`id in (select product_id from stock_count_lines)`.as("isCounted"))
    .execute();
  const stocks = products.map((product) => ({ ...product, history: histories.get(product.id) }));
  return new OpeningStockPlan(ctx, indexById(stocks), log);
}
