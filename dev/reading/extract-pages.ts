import { createRequire } from "node:module";
import { dirname } from "node:path";
import { limitImageSize } from "@iom/reader/ocr/image";
import { recognizePage } from "@iom/reader/ocr/recognize-page";
import type { TextPage } from "@iom/reader/positioned-text";
import { DocumentError } from "@iom/reader/sources/document-error";
import { inspectFile } from "@iom/reader/sources/inspect-file";
import { readPdfPages } from "@iom/reader/sources/pdf-document";
import { assertHasText } from "@iom/reader/sources/source-limits";
import { createCanvas, loadImage, type Canvas } from "@napi-rs/canvas";

/** The Node counterpart of the client's `extractPages`, over the same readers. */
export async function extractPages(bytes: Uint8Array): Promise<TextPage[]> {
  const pages = await readPages(bytes);
  assertHasText(pages);
  return pages;
}

async function readPages(bytes: Uint8Array): Promise<TextPage[]> {
  const format = inspectFile(bytes);
  if (format === "pdf") return readPdf(bytes);
  if (format === "image") return [await recognizeCanvas(await decodeImage(bytes))];
  const { convertSheets } = await import("@iom/reader/sources/sheets");
  return convertSheets(bytes, format);
}

async function readPdf(bytes: Uint8Array): Promise<TextPage[]> {
  const pdfjs = await import("pdfjs-dist/legacy/build/pdf.mjs");
  const pdfjsDirectory = dirname(createRequire(import.meta.url).resolve("pdfjs-dist/package.json"));
  const source = {
    // pdf.js refuses a Buffer.
    data: new Uint8Array(bytes),
    cMapUrl: `${pdfjsDirectory}/cmaps/`,
    standardFontDataUrl: `${pdfjsDirectory}/standard_fonts/`,
    wasmUrl: `${pdfjsDirectory}/wasm/`,
  };
  const pdfPages = await readPdfPages(pdfjs, source, async (page, viewport) => {
    const canvas = createCanvas(Math.round(viewport.width), Math.round(viewport.height));
    await page.render({ canvas, viewport }).promise;
    return canvas;
  });

  const pages: TextPage[] = [];
  for (const { text, image } of pdfPages) pages.push(text ?? (await recognizeCanvas(image)));
  return pages;
}

async function decodeImage(bytes: Uint8Array): Promise<Canvas> {
  const image = await loadImage(bytes).catch((cause: unknown) => {
    throw new DocumentError("unreadable", "The image cannot be decoded", { cause });
  });
  const { width, height } = limitImageSize(image);
  const canvas = createCanvas(width, height);
  const context = canvas.getContext("2d");
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "medium";
  context.drawImage(image, 0, 0, width, height);
  return canvas;
}

async function recognizeCanvas(canvas: Canvas): Promise<TextPage> {
  const { ocrModels } = await import("./ocr-models");
  const { width, height, data } = canvas
    .getContext("2d")
    .getImageData(0, 0, canvas.width, canvas.height);
  const { text } = await recognizePage({ width, height, data }, ocrModels, () => {});
  return text;
}
