import { computeMedian, findBest } from "../../statistics";
import { getFullHeading, type Column } from "../../table/columns";
import { CARTON_HEADING, HEADINGS } from "../../table/headings";
import { getCell, listNumericColumns, type Table } from "../../table/table";
import { terms } from "../../text/terms";
import { findCountColumns, holdsSizes, type CountColumns } from "./count-columns";
import { computeBoxCm3, parseSides } from "./dimensions";
import { sampleRecords, type PricingColumns } from "./pricing-columns";
import { findVolumeColumns, type VolumeColumns } from "./volume-columns";

export interface PackingColumns extends CountColumns, VolumeColumns {
  /** One column of "L × W × H", or one for each side. */
  dimensions: Column[];
}

const PRODUCT_HEADING = terms`
  ${HEADINGS.item}, ${HEADINGS.inner}, ${HEADINGS.description}, UNIT, (?:GIFT|COLOU?R) BOX
`;
const HEIGHT_HEADING = terms`H, HEIGHT, HAUT, 高`;
const SIDE_HEADING = terms`L, W, B, D, LENGTH, WIDTH, DEPTH, LONG, LARG, 长, 宽, ${HEIGHT_HEADING}`;

export function findPackingColumns(table: Table, pricing: PricingColumns): PackingColumns {
  const records = sampleRecords(table.records);
  const columns = listNumericColumns(table).filter(
    (column) => column !== pricing.price && column !== pricing.amount,
  );
  const counts = findCountColumns(table, columns, pricing);
  const measures = columns.filter((column) => column !== counts.pack && column !== counts.cartons);
  const dimensions = findSizeColumn(table) ?? findSideColumns(measures);
  const otherColumns = columns.filter((column) => !dimensions.includes(column));
  const volumes = findVolumeColumns(records, otherColumns, { ...counts, ...pricing });
  return { ...counts, ...volumes, dimensions };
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
