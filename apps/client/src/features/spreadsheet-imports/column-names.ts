import type { SheetReading } from "@iom/reader/spreadsheets/read-sheet";

const LETTERS = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";

/** Index 0 is column A, and index 26 is AA. */
function formatColumnLetters(index: number): string {
  const prefixIndex = Math.floor(index / LETTERS.length) - 1;
  const prefix = prefixIndex < 0 ? "" : formatColumnLetters(prefixIndex);
  return prefix + LETTERS.charAt(index % LETTERS.length);
}

/** The column's letters, with its heading or else its first value. */
export function describeColumn({ columns }: SheetReading, index: number): string {
  const column = columns[index];
  return [formatColumnLetters(index), column?.heading || column?.examples[0]]
    .filter(Boolean)
    .join(" · ");
}
