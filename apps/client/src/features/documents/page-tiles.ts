import type { PageRegion, Rectangle } from "@iom/reader/positioned-text";
import type { DocumentPage } from "../../platform/documents/document-page";

const PAGE_GAP = 8;
const SHEET_TILE_HEIGHT = 400;
/** A wide sheet scrolls sideways rather than becoming too small to read. */
const SHEET_SCALE = { min: 0.75, max: 1.3 };

export interface PageTile {
  page: DocumentPage;
  pageIndex: number;
  area: Rectangle;
  scale: number;
  /** From the top of the list, in pixels, like `length`. */
  offset: number;
  length: number;
}

/** One tile per picture. A sheet is cut into several, so that only its visible rows are drawn. */
export function layOutTiles(
  pages: readonly DocumentPage[],
  viewportWidth: number,
  zoom: number,
): PageTile[] {
  const tiles: PageTile[] = [];
  let offset = 0;
  for (const [pageIndex, page] of pages.entries()) {
    const { width, height, boxes } = page.text;
    const isSheet = page.imageUri === null;
    if (isSheet && boxes.length === 0) continue;

    const fitScale = viewportWidth / width;
    const sheetScale = Math.min(Math.max(fitScale, SHEET_SCALE.min), SHEET_SCALE.max);
    const scale = zoom * (isSheet ? sheetScale : fitScale);
    const tileHeight = isSheet ? SHEET_TILE_HEIGHT : height;
    for (let y = 0; y < height; y += tileHeight) {
      const area = { x: 0, y, width, height: Math.min(tileHeight, height - y) };
      const length = area.height * scale + (y + tileHeight >= height ? PAGE_GAP : 0);
      tiles.push({ page, pageIndex, area, scale, offset, length });
      offset += length;
    }
  }
  return tiles;
}

/** The centre of `region`, in pixels from the top left of the list. */
export function locateRegion(
  tiles: readonly PageTile[],
  region: PageRegion,
): { x: number; y: number } | null {
  const firstTile = tiles.find((tile) => tile.pageIndex === region.pageIndex);
  if (!firstTile) return null;
  return {
    x: (region.x + region.width / 2) * firstTile.scale,
    y: (region.y + region.height / 2) * firstTile.scale + firstTile.offset,
  };
}
