import { listSpans, type Row } from "../layout/build-layout";
import { getCenterX, isOverlapping, measureOverlap, type Extent } from "../layout/geometry";
import type { Span } from "../layout/span";
import { sortBy } from "../statistics";
import { findNearestColumn, splitAcrossColumns, type Column } from "./columns";
import { classifyColumn } from "./headings";

type Side = "left" | "right";

/** A heading that is above no column, with the column on each side of it. */
interface Gap extends Record<Side, Extent | undefined> {
  span: Span;
}

export function nameColumns(extents: Extent[], headerRows: Row[]): Column[] {
  const headings = new Map(extents.map((extent): [Extent, Span[]] => [extent, []]));
  const spans = listSpans(headerRows);
  const groupSpans = spans.filter((span) => isGroupHeading(span, spans, extents));
  const ownSpans = spans.filter((span) => !groupSpans.includes(span));
  const isAboveColumn = (span: Span): boolean =>
    extents.some((extent) => isOverlapping(extent, span));

  for (const span of ownSpans.filter(isAboveColumn)) {
    for (const [extent, part] of splitAcrossColumns(span, extents))
      headings.get(extent)?.push(part);
  }
  // A heading aligned left may miss figures aligned right. Any other heads an empty column.
  const unnamedExtents = extents.filter((extent) => headings.get(extent)?.length === 0);
  const gaps = ownSpans
    .filter((span) => !isAboveColumn(span))
    .map((span) => locateGap(span, extents));
  const side = findColumnSide(gaps, unnamedExtents);
  for (const gap of gaps) {
    const neighbours = [gap.left, gap.right].filter((extent) => extent !== undefined);
    const isStacked = (extent: Extent): boolean =>
      headings.get(extent)?.some((other) => isOverlapping(other, gap.span)) ?? false;
    const candidates = neighbours.filter((extent) => unnamedExtents.includes(extent));
    const extent =
      neighbours.find(isStacked) ??
      candidates.find((candidate) => side && candidate === gap[side]) ??
      findNearestColumn(candidates, gap.span);
    if (extent) headings.get(extent)?.push(gap.span);
  }

  return extents.map((extent) => {
    const heading = joinHeadings(headings.get(extent) ?? []);
    const groupHeading = joinHeadings(
      groupSpans.filter((span) => measureOverlap(span, extent) > -span.height),
    );
    const kind = classifyColumn(heading, groupHeading);
    return { ...extent, heading, groupHeading, kind };
  });
}

function isGroupHeading(span: Span, headerSpans: Span[], extents: Extent[]): boolean {
  if (span.origin === "sheet")
    return extents.filter((extent) => isOverlapping(extent, span)).length > 1;
  const spansBelow = headerSpans.filter(
    (other) => other.y > span.y + span.height / 2 && isOverlapping(other, span),
  );
  return spansBelow.some((first) => spansBelow.some((second) => !isOverlapping(first, second)));
}

function locateGap(span: Span, extents: Extent[]): Gap {
  const leftCount = extents.filter((extent) => getCenterX(extent) < getCenterX(span)).length;
  return { span, left: extents[leftCount - 1], right: extents[leftCount] };
}

/**
 * The side of the headings on which their columns lie, if one side names more columns. In a printed
 * spreadsheet each heading is nearer to the previous column's figures than to its own.
 */
function findColumnSide(gaps: Gap[], unnamedExtents: Extent[]): Side | undefined {
  const countNamed = (side: Side): number =>
    unnamedExtents.filter((extent) => gaps.some((gap) => gap[side] === extent)).length;
  if (countNamed("left") === countNamed("right")) return undefined;
  return countNamed("left") > countNamed("right") ? "left" : "right";
}

function joinHeadings(spans: Span[]): string {
  return sortBy(spans, (span) => span.y)
    .map((span) => span.folded)
    .join(" ");
}

/** Names the columns of a continuation page that does not repeat the header. */
export function inheritColumns(extents: Extent[], previousColumns: Column[]): Column[] {
  return extents.map((extent, index) => {
    const source =
      extents.length === previousColumns.length
        ? previousColumns[index]
        : findNearestColumn(previousColumns, extent);
    return { heading: "", groupHeading: "", kind: undefined, ...source, ...extent };
  });
}
