import { Code, Name, UnitPrice } from "@iom/core/contract/fields";
import { toDecimal } from "@iom/core/money/decimal";
import type { SpreadsheetRow } from "@iom/core/spreadsheets";
import { z } from "zod";
import type { Context } from "../../context";
import { lockAllRows } from "../../db/records";
import { savePriceOverrides, type PriceOverride } from "../pricing/listed-prices";
import type { Importer, ImportPlan } from "./importer";
import { createUniqueCheck, parseRows } from "./parse-rows";
import { loadPriceListPlan } from "./price-list-plan";
import { ProductIndex } from "./product-index";
import type { RowLog } from "./row-log";
import { splitIntoSteps } from "./write-steps";

const PriceValues = z.object({ sku: Code, priceList: Name, price: UnitPrice.optional() });

function getOverrideKey({ priceListId, productId }: PriceOverride): string {
  return `${priceListId}/${productId}`;
}

async function planRows(
  ctx: Context,
  rows: readonly SpreadsheetRow[],
  log: RowLog,
): Promise<ImportPlan> {
  const products = await ctx.db.selectFrom("products").select(["id", "sku", "name"]).execute();
  const overrides = await ctx.db
    .selectFrom("priceOverrides")
    .select(["priceListId", "productId", "price"])
    .execute();
  const priceLists = await loadPriceListPlan(ctx, log);
  const index = new ProductIndex(products);
  const storedPrices = new Map(overrides.map((stored) => [getOverrideKey(stored), stored.price]));
  const isUnique = createUniqueCheck("sku", log);
  const changes: PriceOverride[] = [];

  for await (const row of parseRows(PriceValues, rows, log)) {
    // A sheet with a column per list leaves a cell blank where that list has no fixed price.
    if (row.price === undefined) {
      log.addExistingRow(row, []);
      continue;
    }
    const productId = index.findProduct(row)?.id;
    const priceListId = priceLists.resolveId(row, row.priceList);
    if (productId === undefined) log.addError(row, "sku", "unknown_product");
    if (productId === undefined || priceListId === undefined) continue;

    const override = { priceListId, productId, price: row.price };
    if (!isUnique(row, getOverrideKey(override))) continue;
    if (toDecimal(row.price).eq(0)) log.addWarning(row, "price", "zero_price");

    const storedPrice = storedPrices.get(getOverrideKey(override));
    const isChanged = storedPrice === undefined || !toDecimal(storedPrice).eq(row.price);
    if (isChanged) changes.push(override);
    if (storedPrice === undefined) log.addCreatedRow();
    else log.addExistingRow(row, isChanged ? ["price"] : []);
  }

  return {
    newPriceListNames: priceLists.listNewNames(),
    steps: [
      { rowCount: 1, writeRows: () => priceLists.applyChanges() },
      ...splitIntoSteps(changes, (batch) => savePriceOverrides(ctx, batch)),
    ],
  };
}

export const priceImporter: Importer = {
  lockRecords: (ctx) => lockAllRows(ctx, "priceLists"),
  planRows,
};
