import { getDocument } from "pdfjs-dist/legacy/build/pdf.mjs";
import type { TextPage } from "@iom/reader/positioned-text";
import { readDelimitedText } from "@iom/reader/sources/delimited-text";
import { convertPdfText, findUprightRotation } from "@iom/reader/sources/pdf-text";
import { readWorkbook } from "@iom/reader/sources/workbook";

export async function extractPages(bytes: Buffer): Promise<TextPage[]> {
  if (bytes.subarray(0, 1024).includes("%PDF-")) return readPdf(bytes);
  if (["504b0304", "d0cf11e0"].includes(bytes.toString("hex", 0, 4))) return readWorkbook(bytes);
  return [readDelimitedText(bytes.toString())];
}

async function readPdf(bytes: Buffer): Promise<TextPage[]> {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages: TextPage[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const items = (await page.getTextContent()).items.filter((item) => "str" in item);
    pages.push(
      convertPdfText(items, page.getViewport({ scale: 1, rotation: findUprightRotation(items) })),
    );
  }
  return pages;
}
