import { imageMeta } from "image-meta";
import { DocumentError } from "./document-error";
import { assertSize } from "./source-limits";

export type SheetFormat = "workbook" | "delimited_text";
export type FileFormat = "pdf" | "image" | SheetFormat;

const HEADER_BYTES = 1024;

/** Matched against the hexadecimal digits of the file's header. */
const BINARY_SIGNATURES: [RegExp, FileFormat][] = [
  [/^ffd8ff/, "image"], // JPEG
  [/^89504e47/, "image"], // PNG
  [/^474946383[79]61/, "image"], // GIF
  [/^52494646.{8}57454250/, "image"], // WebP
  [/^.{8}66747970(686569|6d696631|61766966)/, "image"], // HEIC, AVIF
  [/^504b0304/, "workbook"], // ZIP: .xlsx
  [/^d0cf11e0/, "workbook"], // Compound file: .xls, encrypted .xlsx
];

/** Decides a file's format from its content, and refuses it if it exceeds a size limit. */
export function inspectFile(bytes: Uint8Array): FileFormat {
  assertSize("fileBytes", bytes.length);
  if (bytes.length === 0) throw new DocumentError("unreadable", "The file is empty");
  const format = detectFormat(bytes.subarray(0, HEADER_BYTES));
  if (format === "image") assertSize("imagePixelCount", countPixels(bytes));
  return format;
}

function detectFormat(header: Uint8Array): FileFormat {
  const hex = Array.from(header, (byte) => byte.toString(16).padStart(2, "0")).join("");
  const signature = BINARY_SIGNATURES.find(([pattern]) => pattern.test(hex));
  if (signature) return signature[1];

  const text = String.fromCharCode(...header);
  if (text.includes("%PDF-")) return "pdf";
  // Accounting software often saves HTML or SpreadsheetML under the .xls extension.
  if (/<table|urn:schemas-microsoft-com:office:(excel|spreadsheet)/i.test(text)) return "workbook";

  const isUtf16 = /^(fffe|feff)/.test(hex);
  const isMarkup = /^\W{0,8}(<(\?xml|!doctype|html|svg)|\{\\rtf)/i.test(text);
  const isBinary = header.some((byte) => byte < "\t".charCodeAt(0));
  if (isUtf16 || !(isMarkup || isBinary)) return "delimited_text";
  throw new DocumentError("unsupported_type", `Unknown file signature ${hex.slice(0, 16)}`);
}

function countPixels(bytes: Uint8Array): number {
  try {
    const { width, height } = imageMeta(bytes);
    return width * height;
  } catch (cause) {
    throw new DocumentError("unreadable", "The image header is corrupt", { cause });
  }
}
