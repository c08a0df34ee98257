import { computeMedian, computeShare } from "../../statistics";
import { getFullHeading, type Column } from "../../table/columns";
import { CARTON_HEADING } from "../../table/headings";
import { getFigure, getNumber, type TableRecord } from "../../table/table";
import { terms } from "../../text/terms";
import { CARTON_UNITS, VOLUME_UNITS } from "../../text/units";
import type { CountColumns } from "./count-columns";
import { convertToCm3 } from "./dimensions";
import type { PricingColumns } from "./pricing-columns";

export interface VolumeColumns {
  cartonVolume: Column | undefined;
  lineVolume: Column | undefined;
  /** The column could as plausibly hold a carton's volume as a line's. */
  isVolumeAmbiguous: boolean;
}

type QuantityColumns = CountColumns & Pick<PricingColumns, "quantity">;

interface VolumeColumn {
  column: Column;
  scope: "carton" | "line";
  isAmbiguous?: boolean;
}

const LINE_TOTAL_HEADING = terms`TOTAL[E]?, TTL, TOT, T, GESAMT, TOPLAM, 总, 總`;

const TYPICAL_CARTON_CM3 = 60_000;
const TYPICAL_CARTON_COUNT = 50;
/** How many times more plausible one reading must be than the other to need no second look. */
const MIN_DECISIVE_RATIO = 2.5;
/** A carton's volume is often printed with two significant digits. */
const PRODUCT_TOLERANCE = 0.1;

export function findVolumeColumns(
  records: TableRecord[],
  columns: Column[],
  quantities: QuantityColumns,
): VolumeColumns {
  const candidates = columns.filter((column) => isVolumeColumn(records, column));
  const volumes = candidates.map((column) => {
    const others = candidates.filter((other) => other !== column);
    const scope = readScope(column) ?? deriveScope(records, column, others, quantities);
    return scope ? { column, scope } : guessScope(records, column, quantities);
  });
  const line = volumes.find(({ scope }) => scope === "line");
  // Furniture lists give the volume of one piece, however many share a carton.
  const isUnitVolume = (column: Column): boolean =>
    records.every((record) => {
      const ratio =
        (getNumber(record, column) * getNumber(record, quantities.quantity)) /
        getNumber(record, line?.column);
      return Math.abs(ratio - 1) < 0.02;
    });
  const carton = volumes.find(({ column, scope }) => scope === "carton" && !isUnitVolume(column));
  const source: VolumeColumn | undefined = carton ?? line;
  return {
    cartonVolume: carton?.column,
    lineVolume: line?.column,
    isVolumeAmbiguous: source?.isAmbiguous ?? false,
  };
}

/** "Meas." heads volumes as well as sizes, and "Size" heads neither: 38, 40, 42. */
function isVolumeColumn(records: TableRecord[], column: Column): boolean {
  if (column.kind !== "dimensions") return column.kind === "volume";
  if (records.some((record) => VOLUME_UNITS.test(getFigure(record, column)?.unit ?? "")))
    return true;
  const hasFractions = records.some((record) => getNumber(record, column) % 1 > 0);
  return hasFractions && CARTON_HEADING.test(column.heading);
}

function readScope({ heading }: Column): VolumeColumn["scope"] | undefined {
  if (LINE_TOTAL_HEADING.test(heading)) return "line";
  return CARTON_UNITS.test(heading) ? "carton" : undefined;
}

/** Of two volumes, the carton's is the one that the number of cartons multiplies into the other. */
function deriveScope(
  records: TableRecord[],
  column: Column,
  others: Column[],
  quantities: QuantityColumns,
): VolumeColumn["scope"] | undefined {
  const multipliesInto = (factor: Column, product: Column): boolean =>
    computeShare(records, (record) => {
      const lineCm3 = getCm3(record, factor) * countCartons(record, quantities);
      return Math.abs(lineCm3 / getCm3(record, product) - 1) < PRODUCT_TOLERANCE;
    }) > 0.5;
  if (others.some((other) => multipliesInto(column, other))) return "carton";
  return others.some((other) => multipliesInto(other, column)) ? "line" : undefined;
}

/** Takes the reading that gives the more plausible carton. */
function guessScope(
  records: TableRecord[],
  column: Column,
  quantities: QuantityColumns,
): VolumeColumn {
  const ratios = records.map((record) => {
    const cartonCount = countCartons(record, quantities) || TYPICAL_CARTON_COUNT;
    // The two readings are equally plausible at the geometric mean.
    return getCm3(record, column) / TYPICAL_CARTON_CM3 / Math.sqrt(cartonCount);
  });
  const ratio = computeMedian(ratios.filter((each) => each > 0));
  const doReadingsDiffer = records.some((record) => countCartons(record, quantities) !== 1);
  return {
    column,
    scope: ratio > 1 ? "line" : "carton",
    isAmbiguous: doReadingsDiffer && Math.max(ratio, 1 / ratio) < MIN_DECISIVE_RATIO,
  };
}

function getCm3(record: TableRecord, column: Column): number {
  return convertToCm3(getNumber(record, column), getFullHeading(column));
}

/** NaN if unknown. */
function countCartons(record: TableRecord, { cartons, quantity, pack }: QuantityColumns): number {
  return getNumber(record, cartons) || getNumber(record, quantity) / getNumber(record, pack);
}
