import { LIMITS } from "@iom/core/limits";
import { expect, test } from "vitest";
import { inspectFile } from "../../src/sources/inspect-file";

function createPngHeader(width: number, height: number) {
  const header = Buffer.alloc(33);
  header.write("89504e470d0a1a0a0000000d49484452", "hex");
  header.writeUInt32BE(width, 16);
  header.writeUInt32BE(height, 20);
  return header;
}

test.each([
  ["a PDF", "pdf", Buffer.from("%PDF-1.7")],
  ["a PDF after stray bytes", "pdf", Buffer.from("\r\n\r\n%PDF-1.4")],
  ["a PNG", "image", createPngHeader(800, 600)],
  ["an .xlsx file", "workbook", Buffer.from("504b0304", "hex")],
  ["an .xls file", "workbook", Buffer.from("d0cf11e0a1b11ae1", "hex")],
  ["an HTML table", "workbook", Buffer.from("<html><table>")],
  ["pasted rows", "delimited_text", Buffer.from("Mug\t24\r\n")],
  ["UTF-16 rows", "delimited_text", Buffer.from("\uFEFFMug\t24", "utf16le")],
])("%s has the format %s", (_, format, bytes) => {
  expect(inspectFile(bytes)).toBe(format);
});

test.each([
  ["an empty file", "unreadable", Buffer.alloc(0)],
  ["a truncated JPEG", "unreadable", Buffer.from("ffd8ffe0", "hex")],
  ["an executable", "unsupported_type", Buffer.from("7f454c4602010100", "hex")],
  ["an SVG", "unsupported_type", Buffer.from("<svg></svg>")],
  ["an oversized file", "too_large", Buffer.alloc(LIMITS.fileBytes + 1)],
  ["an image of 900 megapixels", "too_large", createPngHeader(30_000, 30_000)],
])("%s is refused as %s", (_, reason, bytes) => {
  expect(() => inspectFile(bytes)).toThrow(expect.objectContaining({ reason }));
});
