import type * as PdfJs from "pdfjs-dist";
import { MAX_IMAGE_LENGTH } from "../ocr/image";
import type { TextPage } from "../positioned-text";
import { DocumentError } from "./document-error";
import { listAnnotationItems, type PdfAnnotation } from "./pdf-annotations";
import { convertPdfText, findUprightRotation } from "./pdf-text";
import { assertPageCount, SOURCE_LIMITS } from "./source-limits";

/** pdf.js is passed in because it needs a browser or Node, and this package must not. */
export type PdfLibrary = Pick<typeof PdfJs, "getDocument" | "OPS">;

/** The document, and where pdf.js finds its character maps, fonts and image decoders. */
export interface PdfSource {
  data: Uint8Array;
  worker?: PdfJs.PDFWorker;
  cMapUrl?: string;
  standardFontDataUrl?: string;
  wasmUrl?: string;
  BinaryDataFactory?: object;
}

export interface PdfPage<Image> {
  /** Null when the page has no usable text layer, so that `image` must be recognised. */
  text: TextPage | null;
  image: Image;
}

export type PdfPageRenderer<Image> = (
  page: PdfJs.PDFPageProxy,
  viewport: PdfJs.PageViewport,
) => Promise<Image>;

const PREVIEW_LENGTH = 1800;
/** A scan can carry a line or two of real text, such as a fax header or a scanner's watermark. */
const MIN_CHARACTER_COUNT = 100;
const MAX_UNMAPPED_SHARE = 0.1;
/** Text converted to outlines takes a path per glyph or word; a table's rules take fewer. */
const MIN_OUTLINE_PATH_COUNT = 50;
const INVISIBLE_RENDERING_MODE = 3;

export async function readPdfPages<Image>(
  pdfjs: PdfLibrary,
  source: PdfSource,
  renderPage: PdfPageRenderer<Image>,
): Promise<PdfPage<Image>[]> {
  const task = pdfjs.getDocument({
    ...source,
    isEvalSupported: false,
    maxImageSize: SOURCE_LIMITS.imagePixelCount,
    verbosity: 0,
  });
  try {
    const pdf = await task.promise;
    assertPageCount(pdf.numPages);
    const pages: PdfPage<Image>[] = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      pages.push(await readPage(pdfjs, await pdf.getPage(pageNumber), renderPage));
    }
    return pages;
  } catch (cause) {
    if (cause instanceof DocumentError) throw cause;
    const isEncrypted = cause instanceof Error && cause.name === "PasswordException";
    const message = `The PDF cannot be opened: ${String(cause)}`;
    throw new DocumentError(isEncrypted ? "encrypted" : "unreadable", message, { cause });
  } finally {
    await task.destroy();
  }
}

async function readPage<Image>(
  pdfjs: PdfLibrary,
  page: PdfJs.PDFPageProxy,
  renderPage: PdfPageRenderer<Image>,
): Promise<PdfPage<Image>> {
  const content = await page.getTextContent();
  const annotations: PdfAnnotation[] = await page.getAnnotations();
  const items = [
    ...content.items.filter((item) => "str" in item),
    ...annotations.flatMap(listAnnotationItems),
  ];
  const upright = page.getViewport({ scale: 1, rotation: findUprightRotation(items) });
  const text = convertPdfText(items, upright);
  const pageLength = Math.max(upright.width, upright.height);

  if (await needsRecognition(pdfjs, page, text)) {
    const viewport = page.getViewport({ scale: MAX_IMAGE_LENGTH / pageLength });
    return { text: null, image: await renderPage(page, viewport) };
  }
  const viewport = upright.clone({ scale: PREVIEW_LENGTH / pageLength });
  return { text, image: await renderPage(page, viewport) };
}

async function needsRecognition(
  { OPS }: PdfLibrary,
  page: PdfJs.PDFPageProxy,
  { boxes }: TextPage,
): Promise<boolean> {
  const characters = boxes.map(({ text }) => text).join("");
  // A font without a Unicode map yields control, private-use or replacement characters.
  const unmappedCount = characters.match(/[\p{Cc}\p{Co}\uFFFD]/gu)?.length ?? 0;
  if (unmappedCount > MAX_UNMAPPED_SHARE * characters.length) return true;

  const { fnArray: operators, argsArray } = await page.getOperatorList();
  const imageOperators = [
    OPS.paintImageXObject,
    OPS.paintInlineImageXObject,
    OPS.paintImageMaskXObject,
  ];
  const hasImage = operators.some((operator) => imageOperators.includes(operator));
  if (characters.length < MIN_CHARACTER_COUNT) {
    const pathCount = operators.filter((operator) => operator === OPS.constructPath).length;
    return hasImage || pathCount >= MIN_OUTLINE_PATH_COUNT;
  }

  // A scanner's own recognition is stored as invisible text, whose errors would pass as certain.
  const hasInvisibleText = operators.some(
    (operator, index) =>
      operator === OPS.setTextRenderingMode && argsArray[index][0] === INVISIBLE_RENDERING_MODE,
  );
  return hasImage && hasInvisibleText;
}
