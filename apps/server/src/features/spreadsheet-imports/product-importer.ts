import { randomUUID } from "node:crypto";
import { toIssue } from "@iom/core/contract/field-errors";
import {
  Code,
  Name,
  NonNegativeAmount,
  Percent,
  QuantityOrZero,
  UnitPrice,
} from "@iom/core/contract/fields";
import { LIMITS } from "@iom/core/limits";
import { toDecimal, type DecimalString } from "@iom/core/money/decimal";
import { CM3_PER_M3 } from "@iom/core/rules/import-totals";
import type { SpreadsheetRow } from "@iom/core/spreadsheets";
import { sql } from "kysely";
import { z } from "zod";
import type { Context } from "../../context";
import type { RowChanges } from "../../db/records";
import { lockAllProducts, type ProductRow } from "../products/save-products";
import type { Importer, ImportPlan } from "./importer";
import { removeLeadingZeros, restoreTariffCode } from "./leading-zeros";
import { mergeValues } from "./merge-values";
import { loadOpeningStockPlan } from "./opening-stock-plan";
import {
  createUniqueCheck,
  fromDecimalText,
  fromIntegerText,
  parseRows,
  requireFields,
} from "./parse-rows";
import { ProductIndex } from "./product-index";
import type { NumberedRow, RowLog } from "./row-log";

const MAX_CARTON_M3 = LIMITS.cartonCm3 / CM3_PER_M3;

/** Six decimals of a cubic metre are whole cubic centimetres. */
const CartonM3 = UnitPrice.refine(
  (volume) => toDecimal(volume).lte(MAX_CARTON_M3),
  toIssue("too_large", { maximum: MAX_CARTON_M3 }),
);

const ProductValues = z.object({
  sku: Code,
  name: Name.optional(),
  openingQty: fromIntegerText(QuantityOrZero).optional(),
  unitCost: UnitPrice.optional(),
  stockValue: UnitPrice.optional(),
  basePrice: fromDecimalText(UnitPrice).optional(),
  vatPct: fromDecimalText(Percent).optional(),
  barcode: Code.optional(),
  family: Name.optional(),
  unitsPerCarton: fromIntegerText(QuantityOrZero).optional(),
  cartonM3: CartonM3.optional(),
  cartonKg: fromDecimalText(NonNegativeAmount).optional(),
  tariffCode: Code.transform(restoreTariffCode).optional(),
  dutyPct: fromDecimalText(Percent).optional(),
  threshold: fromIntegerText(QuantityOrZero).optional(),
});

type Row = z.output<typeof ProductValues> & NumberedRow;

type ProductDetails = Partial<Omit<ProductRow, "id" | "version" | "sku" | "isArchived">>;

function loadProducts(ctx: Context): Promise<ProductRow[]> {
  return ctx.db
    .selectFrom("products")
    .select(["id", "version", "sku", "name", "family", "barcode", "isArchived"])
    .select(["unitsPerCarton", "cartonCm3", "tariffCode", "threshold"])
    .select([
      sql<DecimalString | null>`trim_scale(base_price)`.as("basePrice"),
      sql<DecimalString | null>`trim_scale(carton_kg)`.as("cartonKg"),
      sql<DecimalString | null>`trim_scale(duty_pct)`.as("dutyPct"),
      sql<DecimalString>`trim_scale(vat_pct)`.as("vatPct"),
    ])
    .execute();
}

function buildProduct(ctx: Context, { sku, name }: Pick<ProductRow, "sku" | "name">): ProductRow {
  return {
    id: randomUUID(),
    version: 1,
    sku,
    name,
    family: null,
    barcode: null,
    isArchived: false,
    unitsPerCarton: null,
    cartonCm3: null,
    tariffCode: null,
    threshold: null,
    basePrice: null,
    cartonKg: null,
    dutyPct: null,
    vatPct: ctx.company.defaultVatPct,
  };
}

/** Other software exports 0 for a price, a barcode or a carton size that was never entered. */
function omitZero<Value extends string | number>(value: Value | undefined): Value | undefined {
  return Number(value) === 0 ? undefined : value;
}

function toDetails(row: Row): ProductDetails {
  const { name, vatPct, family, tariffCode, dutyPct, threshold, cartonM3 } = row;
  return {
    name,
    basePrice: omitZero(row.basePrice),
    vatPct,
    family,
    unitsPerCarton: omitZero(row.unitsPerCarton),
    cartonCm3:
      cartonM3 === undefined
        ? undefined
        : omitZero(toDecimal(cartonM3).times(CM3_PER_M3).toNumber()),
    cartonKg: omitZero(row.cartonKg),
    tariffCode,
    dutyPct,
    threshold,
  };
}

/** Returns a function that gives a row's barcode, if it is new for the product and no other has it. */
function createBarcodeCheck(
  products: readonly ProductRow[],
  log: RowLog,
): (row: Row, productId: string | undefined) => string | undefined {
  const isUnique = createUniqueCheck("barcode", log);
  const ownerIds = new Map(
    products.map(({ id, barcode }) => [barcode && removeLeadingZeros(barcode), id]),
  );
  return (row, productId) => {
    const barcode = omitZero(row.barcode);
    if (barcode === undefined || !isUnique(row, removeLeadingZeros(barcode))) return undefined;
    const ownerId = ownerIds.get(removeLeadingZeros(barcode));
    if (ownerId === undefined) return barcode;
    if (ownerId !== productId) log.addError(row, "barcode", "already_used");
    return undefined;
  };
}

async function planRows(
  ctx: Context,
  rows: readonly SpreadsheetRow[],
  log: RowLog,
): Promise<ImportPlan> {
  const products = await loadProducts(ctx);
  const stockPlan = await loadOpeningStockPlan(ctx, log);
  const index = new ProductIndex(products);
  const isUnique = createUniqueCheck("sku", log);
  const checkBarcode = createBarcodeCheck(products, log);
  const changes: RowChanges<ProductRow> = { created: [], updated: [] };

  for await (const row of parseRows(ProductValues, rows, log)) {
    const stored = index.findProduct(row);
    if (!isUnique(row, stored?.id ?? row.sku.toUpperCase())) continue;
    const details = { ...toDetails(row), barcode: checkBarcode(row, stored?.id) };

    if (stored) {
      const { merged, changedKeys } = mergeValues(stored, details);
      if (changedKeys.length > 0) changes.updated.push(merged);
      if (stored.isArchived) log.addWarning(row, "sku", "archived");
      const changedFields = changedKeys.map((key) => (key === "cartonCm3" ? "cartonM3" : key));
      log.addExistingRow(row, [...changedFields, ...stockPlan.addRow(row, stored.id)]);
    } else if (requireFields(row, ["name"], log)) {
      const product = mergeValues(buildProduct(ctx, row), details).merged;
      changes.created.push(product);
      stockPlan.addRow(row, product.id);
      log.addCreatedRow();
    }
  }

  return {
    openingStock: await stockPlan.computeTotals(),
    steps: stockPlan.listSteps(changes),
  };
}

export const productImporter: Importer = { lockRecords: lockAllProducts, planRows };
