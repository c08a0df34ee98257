import { randomUUID } from "node:crypto";
import { SIGNATURE_BOX } from "@iom/core/signature";
import type { Context } from "../../context";
import { downloadFile, storeFile } from "../files/stored-files";

/** Stores `path`, which must match SIGNATURE_PATTERN, as an SVG file. Returns the file's key. */
export async function storeSignature(ctx: Context, path: string): Promise<string> {
  const { width, height, strokeWidth } = SIGNATURE_BOX;
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">` +
    `<path d="${path}" fill="none" stroke="black" stroke-width="${strokeWidth}" stroke-linecap="round"/>` +
    "</svg>";
  const { key } = await storeFile(ctx, {
    key: randomUUID(),
    kind: "signature",
    name: "signature.svg",
    contentType: "image/svg+xml",
    bytes: new TextEncoder().encode(svg),
  });
  return key;
}

export async function readSignature(ctx: Context, key: string): Promise<string> {
  const svg = new TextDecoder().decode((await downloadFile(ctx, key)).bytes);
  const path = / d="([^"]+)"/.exec(svg)?.[1];
  if (path === undefined) throw new Error(`signature file ${key} has no path`);
  return path;
}
