import { computeMedian, findBest } from "../../statistics";
import type { Column } from "../../table/columns";
import { HEADINGS } from "../../table/headings";
import {
  getCell,
  getFigure,
  getNumber,
  listNumericColumns,
  type Table,
  type TableRecord,
} from "../../table/table";
import { terms } from "../../text/terms";
import { CARTON_UNITS, VOLUME_UNITS } from "../../text/units";
import { findCountColumns, holdsSizes, type CountColumns } from "./count-columns";
import { computeBoxCm3, convertToCm3, parseSides } from "./dimensions";
import { sampleRecords, type PricingColumns } from "./pricing-columns";

export interface PackingColumns extends CountColumns {
  /** One column of "L × W × H", or one for each side. */
  dimensions: Column[];
  cartonVolume: Column | undefined;
  lineVolume: Column | undefined;
}

const CARTON_HEADING = terms`
  ${CARTON_UNITS}, ${HEADINGS.packing}, KARTON\w+, MASTER, OUTER, MEAS\w*
`;
const PRODUCT_HEADING = terms`
  ${HEADINGS.item}, ${HEADINGS.inner}, ${HEADINGS.description}, UNIT, (?:GIFT|COLOU?R) BOX
`;
const HEIGHT_HEADING = terms`H, HEIGHT, HAUT, 高`;
const SIDE_HEADING = terms`L, W, B, D, LENGTH, WIDTH, DEPTH, LONG, LARG, 长, 宽, ${HEIGHT_HEADING}`;
const LINE_TOTAL_HEADING = terms`TOTAL[E]?, TTL, TOT, T, GESAMT, TOPLAM, 总, 總`;

const TYPICAL_CARTON_CM3 = 60_000;

export function findPackingColumns(table: Table, pricing: PricingColumns): PackingColumns {
  const records = sampleRecords(table.records);
  const columns = listNumericColumns(table).filter(
    (column) => column !== pricing.price && column !== pricing.amount,
  );
  const counts = findCountColumns(table, columns, pricing);
  const measures = columns.filter((column) => column !== counts.pack && column !== counts.cartons);
  const dimensions = findSizeColumn(table) ?? findSideColumns(measures);
  const volumes = columns.filter(
    (column) => !dimensions.includes(column) && isVolumeColumn(records, column),
  );
  const isLineVolume = (column: Column): boolean =>
    holdsLineVolumes(records, column, counts, pricing);
  const lineVolume = volumes.find(isLineVolume);
  // Furniture lists give the volume of one piece, however many share a carton.
  const isUnitVolume = (column: Column): boolean =>
    records.every((record) => {
      const ratio =
        (getNumber(record, column) * getNumber(record, pricing.quantity)) /
        getNumber(record, lineVolume);
      return Math.abs(ratio - 1) < 0.02;
    });
  return {
    ...counts,
    dimensions,
    cartonVolume: volumes.find((column) => !isLineVolume(column) && !isUnitVolume(column)),
    lineVolume,
  };
}

export function getFullHeading(column: Column | undefined): string {
  return column ? `${column.heading} ${column.groupHeading}` : "";
}

/** Where a retail box has its size printed too, the carton is the larger. */
function findSizeColumn({ columns, records }: Table): Column[] | undefined {
  const candidates = columns.filter(
    (candidate) => isCartonHeading(getFullHeading(candidate)) && holdsSizes(records, candidate),
  );
  const column = findBest(candidates, (candidate) => {
    const sizes = records.map((record) => parseSides(getCell(record, candidate)?.folded ?? ""));
    return computeMedian(
      sizes.flatMap((sides) => (sides ? computeBoxCm3(sides, [getFullHeading(candidate)]) : [])),
    );
  });
  return column && [column];
}

function findSideColumns(columns: Column[]): Column[] {
  const isSide = (column: Column): boolean =>
    column.kind !== "weight" &&
    (SIDE_HEADING.test(column.heading) || column.kind === "dimensions" || column.heading === "");
  const triples = columns
    .map((_, index) => columns.slice(index, index + 3))
    .filter((triple) => triple.length === 3 && triple.every(isSide));
  const scoreTriple = (triple: Column[]): number => {
    const heading = triple.map(getFullHeading).join(" ");
    const startsWithLength = /^(?:L|长)/.test(triple[0]?.heading ?? "");
    const endsWithHeight = HEIGHT_HEADING.test(triple[2]?.heading ?? "");
    const isCarton =
      isCartonHeading(heading) || (startsWithLength && !PRODUCT_HEADING.test(heading));
    return isCarton ? Number(startsWithLength) + Number(endsWithHeight) : -Infinity;
  };
  return findBest(triples, scoreTriple) ?? [];
}

function isCartonHeading(heading: string): boolean {
  return CARTON_HEADING.test(heading) && !PRODUCT_HEADING.test(heading);
}

/** "Meas." heads volumes as well as sizes, and "Size" heads neither: 38, 40, 42. */
function isVolumeColumn(records: TableRecord[], column: Column): boolean {
  if (column.kind !== "dimensions") return column.kind === "volume";
  if (records.some((record) => VOLUME_UNITS.test(getFigure(record, column)?.unit ?? "")))
    return true;
  const hasFractions = records.some((record) => getNumber(record, column) % 1 > 0);
  return hasFractions && CARTON_HEADING.test(column.heading);
}

/** Unless the heading says so, takes the reading that gives the more plausible carton. */
function holdsLineVolumes(
  records: TableRecord[],
  column: Column,
  { pack, cartons }: CountColumns,
  { quantity }: PricingColumns,
): boolean {
  if (LINE_TOTAL_HEADING.test(column.heading)) return true;
  if (CARTON_UNITS.test(column.heading)) return false;

  const preferences = records.map((record) => {
    const cm3 = convertToCm3(getNumber(record, column), getFullHeading(column));
    const cartonCount =
      getNumber(record, cartons) || getNumber(record, quantity) / getNumber(record, pack);
    // The two readings are equally plausible at the geometric mean.
    return cm3 / TYPICAL_CARTON_CM3 / Math.sqrt(Number.isFinite(cartonCount) ? cartonCount : 50);
  });
  return computeMedian(preferences.filter((preference) => preference > 0)) > 1;
}
