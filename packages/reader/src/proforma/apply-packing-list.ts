import type { TextPage } from "../positioned-text";
import { foldText } from "../text/fold-text";
import type { ProformaDraft, ProformaLine } from "./draft";
import { isCartonUnit } from "./lines/read-unit";
import { matchPackingLines } from "./match-packing-lines";
import { parsePackingList, type PackingList } from "./parse-packing-list";

const PACKING_FIELDS = ["piecesPerUnit", "unitsPerCarton", "cartonCm3"] as const;
type LinePacking = Pick<ProformaLine, (typeof PACKING_FIELDS)[number]>;

/** Two documents round the same volume differently. */
const RELATIVE_TOLERANCE = { piecesPerUnit: 0, unitsPerCarton: 0, cartonCm3: 0.05 };

/**
 * Fills in the packing of a draft's lines. `firstPageIndex` is the index of the packing list's
 * first page among all the pages under review.
 */
export function applyPackingList(
  draft: ProformaDraft,
  pages: readonly TextPage[],
  firstPageIndex: number,
): ProformaDraft {
  return mergePackingList(draft, parsePackingList(pages), firstPageIndex);
}

/** The packing list is the later word, so it wins; a value that it changes becomes doubtful. */
export function mergePackingList(
  draft: ProformaDraft,
  packingList: PackingList,
  firstPageIndex: number,
): ProformaDraft {
  const matches = matchPackingLines(draft.lines, packingList.lines);
  const doubts = new Set(draft.doubts);
  const regions = { ...draft.regions };

  const lines = draft.lines.map((line, lineIndex) => {
    const match = matches[lineIndex];
    const packingLine = match && packingList.lines[match.packingIndex];
    if (!packingLine) return line;

    const packing = convertPacking(packingLine, line);
    const filledLine = { ...line };
    for (const field of PACKING_FIELDS) {
      const value = packing[field];
      if (value === null) continue;
      const path = `lines.${lineIndex}.${field}`;
      const sourcePath = `lines.${match.packingIndex}.${field}`;
      const region = packingList.regions[sourcePath];
      const isChanged =
        Math.abs(value - (line[field] ?? value)) > RELATIVE_TOLERANCE[field] * value;

      filledLine[field] = value;
      if (region) regions[path] = { ...region, pageIndex: region.pageIndex + firstPageIndex };
      if (isChanged || match.isDoubtful || packingList.doubts.includes(sourcePath))
        doubts.add(path);
      else doubts.delete(path);
    }
    return filledLine;
  });
  return { ...draft, lines, doubts: [...doubts], regions };
}

/** A packing list's line in the priced unit of `line`: 600 pieces a carton are 50 dozen. */
function convertPacking(
  packingLine: ProformaLine,
  line: Pick<ProformaLine, "unit" | "piecesPerUnit">,
): LinePacking {
  const { unitsPerCarton, piecesPerUnit, cartonCm3 } = packingLine;
  const [isPricedByCarton, isCountedByCarton] = [line, packingLine].map(({ unit }) =>
    isCartonUnit(foldText(unit ?? "")),
  );
  if (isPricedByCarton && isCountedByCarton) return { piecesPerUnit, unitsPerCarton, cartonCm3 };
  if (isPricedByCarton) {
    const pieceCount = (unitsPerCarton ?? 0) * (piecesPerUnit ?? 1);
    // One unnamed unit per carton is the carton itself, and says nothing of its content.
    const isKnown = pieceCount > 1 || pieceCount === piecesPerUnit;
    return { piecesPerUnit: isKnown ? pieceCount : null, unitsPerCarton: 1, cartonCm3 };
  }
  if (unitsPerCarton && piecesPerUnit && line.piecesPerUnit) {
    const pricedUnitCount = (unitsPerCarton * piecesPerUnit) / line.piecesPerUnit;
    return { piecesPerUnit: null, unitsPerCarton: pricedUnitCount, cartonCm3 };
  }
  const packSize = isCountedByCarton ? piecesPerUnit : unitsPerCarton;
  return { piecesPerUnit: null, unitsPerCarton: packSize, cartonCm3 };
}
