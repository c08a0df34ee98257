import type { Row } from "../layout/build-layout";
import type { Extent } from "../layout/geometry";
import { appendSpan, findInSpan, sliceSpan, type Span } from "../layout/span";
import { findBest } from "../statistics";
import { LEADING_CODE } from "../text/codes";
import type { NumberStyle } from "../text/numbers";
import { UNITS } from "../text/units";
import { listKeyFigures } from "./anchor-rows";
import { findNearestColumn, liesInColumn, splitAcrossColumns, type Column } from "./columns";
import { findFigures, splitAtFigures, type Figure } from "./figures";
import type { RowGroup } from "./group-records";

/** The pieces of text on each row of a record, before they are given to columns. */
export type RecordPieces = Map<Row, Span[]>;

/** "12 / 48", "10 + 5" or "21 - 45". */
const COMPOUND_FIGURE = /^[\d.,]+(?: ?[/+] ?[\d.,]+)+$|^\d+ [-~] \d+$/;
const BRACKETED_NOTE = /^\([^)]*\)$/;
/** One of six digits resembles an amount, so it counts only before a text. */
const TARIFF_NUMBER = /(?<=^| )\d{4}(?:\.\d{2,4}){2,3}(?= |$)|^\d{4}\.\d{2,4}(?= [A-Z]\S{3})/;
const LEADING_SERIAL = /^(?:\d{1,3}|0\d{3,5})\.?(?= )|^\d{4}(?= [A-Z]+\d)/;

/** Separates the cells that the source merged because they nearly touch. */
export function splitPieces(
  group: RowGroup,
  keyColumns: Extent[],
  style: NumberStyle,
): RecordPieces {
  const startsRecord = ({ spans }: Row): boolean =>
    (spans[0]?.x ?? 0) < (group.anchorRow.spans[1]?.x ?? 0);
  const splitRow = (row: Row, index: number): Span[] => {
    if (row.spans[0]?.origin === "sheet") return row.spans;
    if (row !== group.anchorRow)
      return index === 0 && startsRecord(row) ? splitOffCodes(row.spans) : row.spans;
    const pieces = row.spans
      .flatMap((span) => splitOffFigures(span, keyColumns, style))
      .flatMap(splitOffTariffNumber);
    return splitOffCodes(pieces);
  };
  return new Map(group.cellRows.map((row, index) => [row, splitRow(row, index)]));
}

function splitOffFigures(span: Span, keyColumns: Extent[], style: NumberStyle): Span[] {
  const isOneCell = COMPOUND_FIGURE.test(span.text) || BRACKETED_NOTE.test(span.text);
  if (isOneCell || !span.text.includes(" ")) return [span];
  const figures = findFigures(span, style);
  const keyFigures = listKeyFigures(figures, keyColumns);
  return splitAtFigures(
    span,
    figures.filter((figure) => figure.isStandalone || keyFigures.includes(figure)),
  );
}

function splitOffTariffNumber(span: Span): Span[] {
  const match = TARIFF_NUMBER.exec(span.folded);
  if (!match) return [span];
  return splitAtFigures(span, [
    { startIndex: match.index, endIndex: match.index + match[0].length },
  ]);
}

/** Splits a row's serial number and code from the text after them. */
function splitOffCodes(spans: Span[]): Span[] {
  const [first, ...others] = spans;
  const pieces = first ? [...splitOffPrefix(first, LEADING_SERIAL), ...others] : [];
  const codePiece = pieces.find(({ folded }) => LEADING_CODE.test(folded) && !/^\d+$/.test(folded));
  return pieces.flatMap((piece) =>
    piece === codePiece ? splitOffPrefix(piece, LEADING_CODE) : piece,
  );
}

function splitOffPrefix(span: Span, pattern: RegExp): Span[] {
  const prefix = findInSpan(span, pattern);
  const rest = sliceSpan(span, prefix?.text.length ?? 0);
  if (!prefix || /^\S{0,4}$|^- /.test(rest.folded) || UNITS.exec(rest.folded)?.[0] === rest.folded)
    return [span];
  // The position of the cut is an estimate. A wider gap lets the cuts of all rows line up.
  return [{ ...prefix, width: 0.75 * prefix.width }, rest];
}

/** The lines of text in each column. Pieces of a row that share a column are joined again. */
export function assignCells(
  pieces: RecordPieces,
  anchorRow: Row,
  columns: Column[],
): Map<Column, Span[]> {
  const cells = new Map<Column, Span[]>();
  for (const [row, rowPieces] of pieces) {
    const parts = rowPieces.flatMap((piece) =>
      row === anchorRow ? splitAcrossColumns(piece, columns) : assignWrappedLine(piece, columns),
    );
    for (const [index, [column, part]] of parts.entries()) {
      const lines = cells.get(column) ?? [];
      const lineStart = parts[index - 1]?.[0] === column ? lines.pop() : undefined;
      cells.set(column, [...lines, lineStart ? appendSpan(lineStart, part) : part]);
    }
  }
  return cells;
}

/** Wrapped text may run on under the figures; it belongs to the column where it starts. */
function assignWrappedLine(line: Span, columns: Column[]): [Column, Span][] {
  const column =
    columns.find((candidate) => liesInColumn(line, candidate)) ?? findNearestColumn(columns, line);
  return column ? [[column, line]] : [];
}

/** Each cell's figure: the one nearest to the anchor row, if it has several. */
export function readCellFigures(
  cells: Map<Column, Span[]>,
  anchorRow: Row,
  style: NumberStyle,
): Map<Column, Figure> {
  const figures = new Map<Column, Figure>();
  for (const [column, lines] of cells) {
    const candidates = lines.flatMap((line) => findFigures(line, style));
    const figure = findBest(
      candidates.filter((candidate) => candidate.isStandalone),
      ({ span }) => -Math.round(Math.abs(span.y - anchorRow.y) / anchorRow.height / 1.5),
    );
    if (figure) figures.set(column, figure);
  }
  return figures;
}
