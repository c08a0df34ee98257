import { createReading, type Reading } from "../../evidence";
import { getCell, getFigure, type Table, type TableRecord } from "../../table/table";
import { classifyText, embedTerms, findMatches, terms } from "../../text/terms";
import { CARTON_UNITS, DOZEN_UNITS, GROSS_UNITS, PIECE_UNITS, UNITS } from "../../text/units";
import type { PricingColumns } from "./pricing-columns";

const UNIT_CELL = new RegExp(String.raw`^${embedTerms(UNITS)}(?=\.?$|\(S\)$)`);
/** In a heading these mean "each" or "number", whatever the unit is. */
const GENERIC_UNIT = terms`UNITS?, U, UN, NR, 件`;

const COUNTED_UNITS = { dozen: DOZEN_UNITS, gross: GROSS_UNITS, piece: PIECE_UNITS };
const PIECE_COUNTS = { dozen: 12, gross: 144, piece: 1 };

/** The priced unit: beside the quantity, in a column of its own, or in a heading. */
export function readUnit(
  record: TableRecord,
  table: Table,
  columns: PricingColumns,
): Reading<string> | undefined {
  const quantity = getFigure(record, columns.quantity);
  if (!quantity) return undefined;
  if (quantity.unit) return createReading(quantity.unit, quantity.span);

  const nextColumn =
    table.columns[table.columns.findIndex((column) => column === columns.quantity) + 1];
  const unitColumns = [nextColumn, ...table.columns.filter((column) => column.kind === "unit")];
  for (const cell of unitColumns.map((column) => getCell(record, column))) {
    const unit = cell && UNIT_CELL.exec(cell.folded)?.[0];
    if (unit) return createReading(unit, cell);
  }

  const hints = [
    getCell(record, columns.quantity)?.folded,
    columns.quantity?.heading,
    getFigure(record, columns.price)?.unit,
    columns.price?.heading,
  ];
  const units = hints
    .flatMap((hint) => findMatches(hint ?? "", UNITS).reverse())
    .map(([unit]) => unit)
    .filter((unit) => !GENERIC_UNIT.test(unit));
  return units[0] === undefined ? undefined : createReading(units[0], quantity.span);
}

/** The pieces in the unit that a text names, if that unit is a fixed count. */
export function countPieces(foldedText: string): number | undefined {
  const unit = classifyText(foldedText, COUNTED_UNITS);
  return unit && PIECE_COUNTS[unit];
}

export function isCartonUnit(unit: string): boolean {
  return CARTON_UNITS.test(unit);
}
