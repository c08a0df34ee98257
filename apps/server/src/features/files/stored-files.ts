import { createHash } from "node:crypto";
import { listUnique } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import type { Download, StoredFile } from "@iom/core/contract/files";
import { AppError } from "@iom/core/errors";
import { FILE_KINDS, type FileKind } from "@iom/core/file-kinds";
import { LIMITS } from "@iom/core/limits";
import { DocumentError } from "@iom/reader/sources/document-error";
import { inspectFile } from "@iom/reader/sources/inspect-file";
import { fileTypeFromBuffer } from "file-type";
import { assertPermissions, type Context } from "../../context";
import { anyOf } from "../../db/any-of";

/** Named by content, so that no upload can replace the bytes of another. */
function getStoragePath(ctx: Context, sha256: string): string {
  return `${ctx.company.id}/${sha256}`;
}

/** Taken from the bytes: the name and the declared type are the caller's claims. */
async function detectContentType(bytes: Uint8Array, kind: FileKind): Promise<string> {
  const detected = await fileTypeFromBuffer(bytes);
  // An .xls workbook is recognised only as its container format.
  const contentType = detected?.ext === "cfb" ? "application/vnd.ms-excel" : detected?.mime;
  if (!contentType || !FILE_KINDS[kind].contentTypes.includes(contentType)) {
    throw new AppError("unsupported_file_type");
  }
  return contentType;
}

/** A small file can declare enough pixels to exhaust the memory of each device that shows it. */
function assertDisplayableImage(bytes: Uint8Array): void {
  try {
    inspectFile(bytes);
  } catch (error) {
    if (!(error instanceof DocumentError)) throw error;
    if (error.reason !== "too_large") throw new AppError("unsupported_file_type");
    throw new AppError("image_too_large", { maximum: LIMITS.imageMegapixels });
  }
}

export async function uploadFile(ctx: Context, file: InputOf<"uploadFile">): Promise<StoredFile> {
  assertPermissions(ctx.actor, FILE_KINDS[file.kind].write);
  const contentType = await detectContentType(file.bytes, file.kind);
  if (contentType.startsWith("image/")) assertDisplayableImage(file.bytes);
  return storeFile(ctx, { ...file, contentType });
}

/** Checks neither rights nor content, so `bytes` must be checked or written by the server. */
export async function storeFile(
  ctx: Context,
  { key, kind, name, contentType, bytes }: InputOf<"uploadFile"> & { contentType: string },
): Promise<StoredFile> {
  const sha256 = createHash("sha256").update(bytes).digest("hex");

  const existing = await ctx.db
    .selectFrom("files")
    .select(["id as key", "name", "contentType"])
    .where((eb) => eb.and({ id: key, kind, sha256 }))
    .executeTakeFirst();
  if (existing) return existing;

  await ctx.db
    .insertInto("files")
    .values({ id: key, kind, name, contentType, sha256, byteCount: bytes.length })
    .execute();
  await ctx.ports.files.write(getStoragePath(ctx, sha256), bytes);
  return { key, name, contentType };
}

export async function downloadFile(ctx: Context, key: string): Promise<Download> {
  const { kind, name, contentType, sha256 } = await ctx.db
    .selectFrom("files")
    .selectAll()
    .where("id", "=", key)
    .executeTakeFirstOrThrow();
  const { read } = FILE_KINDS[kind];
  assertPermissions(ctx.actor, read);
  return {
    name,
    contentType,
    bytes: await ctx.ports.files.read(getStoragePath(ctx, sha256)),
    // Files never change. One that needs a right must still not outlive it in a device's cache.
    isCacheable: read.length === 0 && contentType.startsWith("image/"),
  };
}

/**
 * Describes the file that a record cites. Throws `invalid_reference` unless it is of `kind`,
 * since the kind is what protects it.
 */
export async function findStoredFile(
  ctx: Context,
  key: string | null,
  kind: FileKind,
): Promise<StoredFile | null> {
  if (key === null) return null;
  return ctx.db
    .selectFrom("files")
    .select(["id as key", "name", "contentType"])
    .where((eb) => eb.and({ id: key, kind }))
    .executeTakeFirstOrThrow(() => new AppError("invalid_reference"));
}

/** The check of `findStoredFile`, for any number of keys in one query. A null key cites no file. */
export async function assertStoredFiles(
  ctx: Context,
  keys: readonly (string | null)[],
  kind: FileKind,
): Promise<void> {
  const citedKeys = listUnique(keys);
  if (citedKeys.length === 0) return;
  const files = await ctx.db
    .selectFrom("files")
    .select("id")
    .where("id", "=", anyOf(citedKeys))
    .where("kind", "=", kind)
    .execute();
  if (files.length < citedKeys.length) throw new AppError("invalid_reference");
}
