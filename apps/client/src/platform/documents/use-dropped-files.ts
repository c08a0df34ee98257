import type { DroppedFilesOptions } from "./dropped-files";

/** Phones have no drop target, and paste only into a text field: see `createTextFile`. */
export function useDroppedFiles(_options: DroppedFilesOptions): { isDragging: boolean } {
  return { isDragging: false };
}
