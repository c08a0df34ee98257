import { assertPageCount, assertSize } from "@iom/reader/sources/source-limits";
import type { LocalFile } from "../local-file";
import { compressPhoto } from "./compress-photo";
import { createTemporaryFile } from "./temporary-file";

const A4_LENGTH_POINTS = 842;

/** Makes one PDF with a page per photo, so that a document is stored as a single file. */
export async function combinePhotos(photos: LocalFile[]): Promise<LocalFile> {
  assertPageCount(photos.length);
  const { PDFDocument } = await import("@cantoo/pdf-lib");
  const pdf = await PDFDocument.create();
  for (const { uri } of photos) {
    const image = await pdf.embedJpg(await compressPhoto(uri));
    const size = image.scaleToFit(A4_LENGTH_POINTS, A4_LENGTH_POINTS);
    pdf.addPage([size.width, size.height]).drawImage(image, size);
  }
  const bytes = new Uint8Array(await pdf.save());
  assertSize("fileBytes", bytes.length);
  return createTemporaryFile("photos.pdf", "application/pdf", bytes);
}
