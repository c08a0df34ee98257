import { z } from "zod";
import { FILE_KIND_NAMES } from "../file-kinds";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import { Id, Name } from "./fields";

export const Bytes = z.custom<Uint8Array<ArrayBuffer>>((value) => value instanceof Uint8Array);

/** An endpoint with this output answers with the raw bytes, as an attachment. */
export const Download = z.object({
  name: z.string(),
  contentType: z.string(),
  bytes: Bytes,
  /** Lets the device keep the response for good. */
  isCacheable: z.boolean().optional(),
});
export type Download = z.output<typeof Download>;

export const StoredFile = z.object({ key: Id, name: z.string(), contentType: z.string() });
export type StoredFile = z.output<typeof StoredFile>;

export const fileEndpoints = defineEndpoints({
  uploadFile: {
    summary: "Store a file once, under a key chosen by the caller. Its kind sets who may do so.",
    method: "PUT",
    path: "/api/files/:key",
    access: ANY_MEMBER,
    input: z.object({ key: Id, kind: z.enum(FILE_KIND_NAMES), name: Name, bytes: Bytes }),
    output: StoredFile,
  },
  downloadFile: {
    summary: "Download a file. Its kind sets who may do so.",
    method: "GET",
    path: "/api/files/:key",
    access: ANY_MEMBER,
    input: z.object({ key: Id }),
    output: Download,
  },
});
