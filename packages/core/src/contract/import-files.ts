import { z } from "zod";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import { DateText, Id, NoOutput } from "./fields";
import { StoredFile } from "./files";

/** A document that shows purchase prices is stored as a `proforma`, whose rights it then has. */
export const IMPORT_FILE_KINDS = ["factory_photo", "shipping_document", "proforma"] as const;

export const ImportFile = StoredFile.extend({ kind: z.enum(IMPORT_FILE_KINDS), addedOn: DateText });
export type ImportFile = z.output<typeof ImportFile>;

const ImportFileKey = z.object({ importId: Id, fileKey: Id });

export const importFileEndpoints = defineEndpoints({
  listImportFiles: {
    summary: "List the factory photos and documents of an import that the caller may read.",
    method: "GET",
    path: "/api/imports/:importId/files",
    access: ANY_MEMBER,
    input: z.object({ importId: Id }),
    output: z.array(ImportFile),
  },
  attachImportFile: {
    summary: "Attach an uploaded file to an import. Its kind sets who may do so.",
    method: "PUT",
    path: "/api/imports/:importId/files/:fileKey",
    access: ANY_MEMBER,
    input: ImportFileKey,
    output: NoOutput,
  },
  detachImportFile: {
    summary: "Remove a file from an import. Its kind sets who may do so.",
    method: "DELETE",
    path: "/api/imports/:importId/files/:fileKey",
    access: ANY_MEMBER,
    input: ImportFileKey,
    output: NoOutput,
  },
});
