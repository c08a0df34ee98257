import type { TextPage } from "@iom/reader/positioned-text";
import type { SheetFormat } from "@iom/reader/sources/inspect-file";
import { runUntilAborted } from "./abort";

export function readSheets(
  bytes: Uint8Array,
  format: SheetFormat,
  signal: AbortSignal,
): Promise<TextPage[]> {
  return runUntilAborted(signal, async () => {
    // Evaluating SheetJS on first use keeps it out of the app's start-up.
    const { convertSheets } = await import("@iom/reader/sources/sheets");
    return convertSheets(bytes, format);
  });
}
