import { toComparisonKey } from "@iom/core/text";
import type { ProformaDraft } from "@iom/reader/proforma/draft";
import { parseProforma } from "@iom/reader/proforma/parse-proforma";
import { DocumentError } from "@iom/reader/sources/document-error";
import { api } from "../../data/api";
import type { ExtractionOptions } from "../../platform/documents/document-page";
import { extractPages } from "../../platform/documents/extract-pages";
import type { LocalFile } from "../../platform/local-file";

/** Null when the file cannot be read. */
export async function readProforma(
  file: LocalFile,
  options: ExtractionOptions,
): Promise<ProformaDraft | null> {
  try {
    const pages = await extractPages(file, options);
    return parseProforma(pages.map((page) => page.text));
  } catch (error) {
    if (error instanceof DocumentError) return null;
    throw error;
  }
}

/** The one supplier whose name is part of the name printed on the proforma. */
export async function findSupplierId(
  printedName: string | null | undefined,
): Promise<string | undefined> {
  if (!printedName) return undefined;
  const { items } = await api.listSuppliers({ limit: 200 });
  const matches = items.filter(({ name }) =>
    toComparisonKey(printedName).includes(toComparisonKey(name)),
  );
  return matches.length === 1 ? matches[0]?.id : undefined;
}
