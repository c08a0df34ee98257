import { confirmReading, createReading, doubtIf, type Reading } from "../../evidence";
import { listSpans } from "../../layout/build-layout";
import { hasWording, joinSpans, type Span } from "../../layout/span";
import { getFullHeading, type Column } from "../../table/columns";
import { CARTON_NUMBERS } from "../../table/headings";
import { getCell, getFigure, type TableRecord } from "../../table/table";
import { computeBoxCm3, convertToCm3, parseSides } from "./dimensions";
import type { PackingColumns } from "./packing-columns";
import {
  CARTON_OF_PHRASE,
  mentionsPacking,
  readPackingNote,
  type PackingNote,
} from "./packing-text";
import type { PricingColumns } from "./pricing-columns";
import { countPieces, isCartonUnit } from "./read-unit";

export interface Packing {
  piecesPerUnit: Reading<number> | undefined;
  unitsPerCarton: Reading<number> | undefined;
  cartonCm3: Reading<number> | undefined;
}

interface Line {
  record: TableRecord;
  columns: PackingColumns & PricingColumns;
  /** NaN if unknown. */
  quantity: number;
  unit: Reading<string> | undefined;
}

/** A box may be the carton, or the retail unit that a carton holds several of. */
const BOX = /^(?:BOX|BX)/;
/** A package may be a pallet or a bundle, unless the heading also names cartons. */
const PACKAGE_HEADING = /^(?!.*(?:CTN|CARTON)).*(?:PKG|PACKAGE)/;
const OUTER_COUNT = /^(?:(?:\d+ ?\/ ?)+|1 ?[X*] ?(?=\d+ ?(?:PCS)?$))(\d+)\D*$/;
const PLAUSIBLE_CARTON_CM3 = { min: 1000, max: 3_000_000 };
/** Printed volumes are rounded, often to a hundredth of a cubic metre. */
const VOLUME_TOLERANCE = { relative: 0.04, absoluteCm3: 5500 };

export function readPacking(line: Line): Packing {
  const { record, unit, quantity } = line;
  const note = readPackingNote(listNoteTexts(record));
  const pack = readPackCell(line) ?? note.pack;
  const packPhrase = line.columns.pack ? getPackHint(line) : note.packPhrase;

  if (unit && isPricedByCarton(line, packPhrase)) {
    const cartonCm3 = readCartonCm3(line, quantity, note);
    return { piecesPerUnit: pack, unitsPerCarton: { ...unit, value: 1 }, cartonCm3 };
  }

  const pieceCount = unit && countPieces(unit.value);
  // A line priced by the dozen may be packed by the piece.
  const packScale = pieceCount ? (countPieces(packPhrase) ?? pieceCount) / pieceCount : 1;
  const scaledPack = pack && { ...pack, value: Math.round(pack.value * packScale * 1e6) / 1e6 };
  const cartons =
    readNumber(record, line.columns.cartons) ?? note.cartonCount ?? countNumberedCartons(record);
  const unitsPerCarton = reconcilePack(scaledPack, cartons, line);
  const isDerivedFromPackages = !pack && PACKAGE_HEADING.test(getFullHeading(line.columns.cartons));
  // "120 × Tea, case of 6" may count cases as well as units.
  const mayCountCartons =
    !unit && !cartons && !line.columns.pack && CARTON_OF_PHRASE.test(packPhrase);
  const isDoubtful =
    Boolean(line.columns.isCountGuessed) || isDerivedFromPackages || mayCountCartons;
  return {
    piecesPerUnit: pieceCount ? { ...unit, value: pieceCount } : undefined,
    unitsPerCarton: unitsPerCarton && doubtIf(isDoubtful, unitsPerCarton),
    cartonCm3: readCartonCm3(line, countCartons(quantity, unitsPerCarton, cartons), note),
  };
}

/** A note is the text of a cell, or a whole row under the figures. */
function listNoteTexts({ cells, cellRows, rowsBelow, anchorRow }: TableRecord): Span[] {
  const otherRows = [...cellRows, ...rowsBelow].filter(
    (row) => row.index > anchorRow.index && row.spans.length > 1,
  );
  return [...cells.values(), listSpans(rowsBelow), ...otherRows.map((row) => row.spans)]
    .flatMap((spans) => joinSpans(spans) ?? [])
    .filter(hasWording);
}

function readNumber(record: TableRecord, column: Column | undefined): Reading<number> | undefined {
  const figure = getFigure(record, column);
  return figure && Number(figure.value) > 0
    ? createReading(Number(figure.value), figure.span)
    : undefined;
}

/** Cartons numbered "21-45" are 25 cartons. */
function countNumberedCartons(record: TableRecord): Reading<number> | undefined {
  const column = [...record.cells.keys()].find(({ heading }) => CARTON_NUMBERS.test(heading));
  const cell = getCell(record, column);
  const range = cell && /^(\d+) ?(?:[-~]|TO) ?(\d+)$/.exec(cell.folded);
  const count = Number(range?.[2]) - Number(range?.[1]) + 1;
  return cell && count > 0 ? createReading(count, cell) : undefined;
}

/** "12/48" is an inner box of 12 in a carton of 48, and "1 x 48" is one carton of 48. */
function readPackCell({ record, columns }: Line): Reading<number> | undefined {
  const cell = getCell(record, columns.pack);
  if (cell && mentionsPacking(cell.folded)) return readPackingNote([cell]).pack;
  const outerCount = cell && OUTER_COUNT.exec(cell.folded)?.[1];
  return outerCount ? createReading(Number(outerCount), cell) : readNumber(record, columns.pack);
}

function getPackHint({ record, columns }: Line): string {
  return `${getCell(record, columns.pack)?.folded ?? ""} ${columns.pack?.heading ?? ""}`;
}

function isPricedByCarton({ unit, columns }: Line, packPhrase: string): boolean {
  if (!unit || !isCartonUnit(unit.value)) return false;
  if (columns.cartons) return columns.cartons === columns.quantity || !BOX.test(unit.value);
  return !(BOX.test(unit.value) && /CTN|CARTON/.test(packPhrase));
}

/** Checks pack × cartons = quantity, and derives the pack where only the cartons are printed. */
function reconcilePack(
  pack: Reading<number> | undefined,
  cartons: Reading<number> | undefined,
  { quantity, record }: Line,
): Reading<number> | undefined {
  const derived = cartons && { ...cartons, value: quantity / cartons.value };
  const wholeDerived = derived && Number.isInteger(derived.value) ? derived : undefined;
  if (!pack) return wholeDerived;
  if (Math.ceil(quantity / pack.value) === cartons?.value) return confirmReading(pack);
  if (quantity % pack.value === 0) return doubtIf(wholeDerived !== undefined, pack);

  const isRecognised = record.anchorRow.spans.some((span) => span.origin === "ocr");
  return doubtIf(isRecognised || cartons !== undefined, wholeDerived ?? pack);
}

function countCartons(quantity: number, pack?: Reading<number>, cartons?: Reading<number>): number {
  return pack && quantity > 0 ? Math.ceil(quantity / pack.value) : (cartons?.value ?? NaN);
}

/** Prefers the carton's size, then its volume, then the line's volume; each checks the others. */
function readCartonCm3(
  line: Line,
  cartonCount: number,
  note: PackingNote,
): Reading<number> | undefined {
  const { record, columns } = line;
  const readVolume = (column: Column | undefined, count: number): Reading<number> | undefined => {
    const figure = getFigure(record, column);
    // No volume reaches a thousands separator, so "1,250" is one and a quarter.
    const volume = Math.min(...(figure?.approximations ?? []));
    const unitHint = figure?.unit ?? getFullHeading(column);
    const reading = figure && createReading(convertToCm3(volume, unitHint) / count, figure.span);
    return reading && doubtIf(columns.isVolumeAmbiguous, reading);
  };
  const [best, ...others] = [
    readSize(line) ?? note.cartonCm3,
    readVolume(columns.cartonVolume, 1),
    readVolume(columns.lineVolume, cartonCount),
  ].filter((reading) => reading !== undefined && reading.value > 0);
  if (!best) return undefined;

  const tolerance = Math.max(VOLUME_TOLERANCE.relative * best.value, VOLUME_TOLERANCE.absoluteCm3);
  const isContradicted =
    others.length > 0 &&
    !others.some((other) => Math.abs((other?.value ?? 0) - best.value) <= tolerance);
  const isImplausible =
    best.value < PLAUSIBLE_CARTON_CM3.min || best.value > PLAUSIBLE_CARTON_CM3.max;
  return doubtIf(isContradicted || isImplausible, { ...best, value: Math.round(best.value) });
}

function readSize({ record, columns }: Line): Reading<number> | undefined {
  const cells = columns.dimensions.flatMap((column) => getCell(record, column) ?? []);
  const span = joinSpans(cells);
  const text = cells.map((cell) => cell.folded).join(" X ");
  const sides = parseSides(text);
  if (!span || !sides) return undefined;
  return createReading(
    computeBoxCm3(sides, [text, ...columns.dimensions.map(getFullHeading)]),
    span,
  );
}
