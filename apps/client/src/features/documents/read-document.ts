import { classifyDocument, type DocumentKind } from "@iom/reader/classify-document";
import { DocumentError, type DocumentErrorReason } from "@iom/reader/sources/document-error";
import { assertPageCount } from "@iom/reader/sources/source-limits";
import type { DocumentPage, ExtractionOptions } from "../../platform/documents/document-page";
import { extractPages } from "../../platform/documents/extract-pages";
import type { LocalFile } from "../../platform/local-file";
import { prepareAttachment } from "./prepare-attachment";

export type ExpectedKind = Exclude<DocumentKind, "unknown">;

/** A document kind here is the one that was found instead of the expected one. */
export type ReadingFailure =
  DocumentErrorReason | DocumentKind | "several_files" | "reader_unavailable";

export interface CapturedDocument {
  name: string;
  /** The file to store once the review is confirmed. */
  attachment: LocalFile | null;
  pages: DocumentPage[];
  failure: ReadingFailure | null;
  /** The source files, when the failure was the reader's and another attempt may succeed. */
  retryFiles?: LocalFile[];
}

async function extractAllPages(
  files: LocalFile[],
  options: ExtractionOptions,
): Promise<DocumentPage[]> {
  assertPageCount(files.length);
  const pages: DocumentPage[] = [];
  for (const [index, file] of files.entries()) {
    const onProgress = (fraction: number): void =>
      options.onProgress((index + fraction) / files.length);
    pages.push(...(await extractPages(file, { ...options, onProgress })));
  }
  return pages;
}

/** Reads one file, or several photos as the pages of one document. Rejects only when cancelled. */
export async function readDocument(
  files: LocalFile[],
  expectedKind: ExpectedKind,
  options: ExtractionOptions,
): Promise<CapturedDocument> {
  const name = files.map((file) => file.name).join(", ");
  if (files.length > 1 && files.some((file) => !file.mimeType.startsWith("image/"))) {
    return { name, attachment: null, pages: [], failure: "several_files" };
  }

  let attachment: LocalFile | null = null;
  try {
    attachment = await prepareAttachment(files);
    const pages = await extractAllPages(files, options);
    const kind = classifyDocument(pages.map((page) => page.text));
    return { name, attachment, pages, failure: kind === expectedKind ? null : kind };
  } catch (error) {
    if (options.signal.aborted) throw error;
    if (error instanceof DocumentError)
      return { name, attachment, pages: [], failure: error.reason };
    return { name, attachment, pages: [], failure: "reader_unavailable", retryFiles: files };
  }
}

/** Another kind of document is left out: a proforma filed as a bill of lading would show its prices. */
export function getAttachment(document: CapturedDocument | null): LocalFile | null {
  if (!document) return null;
  const isOtherKind =
    document.pages.length > 0 && document.failure !== null && document.failure !== "unknown";
  return isOtherKind ? null : document.attachment;
}
