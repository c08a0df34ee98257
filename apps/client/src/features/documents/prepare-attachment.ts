import { LIMITS } from "@iom/core/limits";
import { DocumentError } from "@iom/reader/sources/document-error";
import { combinePhotos } from "../../platform/documents/combine-photos";
import { readFileBytes } from "../../platform/file-bytes";
import type { LocalFile } from "../../platform/local-file";
import { isStorableDocument } from "./storable-document";

async function selectOrConvert(files: LocalFile[]): Promise<LocalFile | null> {
  const [file] = files;
  if (!file || files.some(({ size }) => size > LIMITS.fileBytes)) return null;
  if (files.length === 1 && isStorableDocument(file.name, await readFileBytes(file))) return file;
  // Several photos, or one in a format that the server refuses, such as HEIC.
  return file.mimeType.startsWith("image/") ? combinePhotos(files) : null;
}

/** The single file that stands for `files` on the server. Null when it would accept none. */
export async function prepareAttachment(files: LocalFile[]): Promise<LocalFile | null> {
  try {
    return await selectOrConvert(files);
  } catch (error) {
    if (error instanceof DocumentError) return null;
    throw error;
  }
}
