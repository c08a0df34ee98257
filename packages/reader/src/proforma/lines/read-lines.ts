import type { Reading } from "../../evidence";
import { listSpans, type Row } from "../../layout/build-layout";
import { getFigure, type Table, type TableRecord } from "../../table/table";
import { isTotalRow } from "../../table/row-vocabulary";
import { FEE, SERVICE } from "../totals/amount-vocabulary";
import { completeTable } from "./complete-table";
import { findIdentityColumns } from "./identity-columns";
import { shareMergedCells } from "./merged-cells";
import { findPackingColumns } from "./packing-columns";
import { findPricingColumns, type PricingColumns } from "./pricing-columns";
import { readIdentities, type Identity } from "./read-identity";
import { readPacking, type Packing } from "./read-packing";
import { readPricing, type Pricing } from "./read-pricing";
import { readUnit } from "./read-unit";

export interface LineReading extends Partial<Identity>, Pricing, Packing {
  unit: Reading<string> | undefined;
  /** The rows of the page that the line occupies. */
  rows: Row[];
}

/** Moulds, plates and a lorry's 33 pallets are charged by the piece, but never by the hundred. */
const MAX_SERVICE_COUNT = 40;

/** The goods of one page's table. Its subtotals and charges are left to the totals. */
export function readLines(printedTable: Table): LineReading[] {
  const wholeTable = completeTable(printedTable);
  const pricingColumns = findPricingColumns(wholeTable);
  const goods = wholeTable.records.filter((record) => isGoods(record, pricingColumns));
  const table = { ...wholeTable, records: goods };
  const columns = {
    ...pricingColumns,
    ...findPackingColumns(table, pricingColumns),
    ...findIdentityColumns(table, pricingColumns),
  };

  const records = shareMergedCells(goods, columns);
  const identities = readIdentities(records, columns);
  return records.map((record, index) => {
    const pricing = readPricing(record, columns);
    const unit = readUnit(record, table, columns);
    const packing = readPacking({
      record,
      columns,
      unit,
      quantity: Number(pricing.quantity?.value),
    });
    return { ...identities[index], ...pricing, ...packing, unit, rows: record.cellRows };
  });
}

function isGoods(record: TableRecord, columns: PricingColumns): boolean {
  const quantity = getFigure(record, columns.quantity);
  const price = getFigure(record, columns.price);
  const amount = getFigure(record, columns.amount);
  if (amount?.isNegative || quantity?.isPercent || price?.isPercent) return false;

  const count = Number(quantity?.value ?? 1);
  const isService =
    count <= MAX_SERVICE_COUNT &&
    listSpans(record.cellRows).some(
      ({ folded }) => FEE.test(folded) || (count === 1 && SERVICE.test(folded)),
    );
  if (count === 0 || isService) return false;
  if (quantity && price) return true;

  // Totals lack a price, and some have no label either.
  const hasText = record.cells.size > record.figures.size;
  const isPriced = Boolean(price && amount && price.value !== amount.value);
  return hasText && !isTotalRow(record.anchorRow) && (quantity !== undefined || isPriced);
}
