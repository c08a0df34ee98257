import type { Download } from "@iom/core/contract/files";
import { useSyncExternalStore } from "react";
import useSWRImmutable from "swr/immutable";
import { createTemporaryFile } from "../platform/documents/temporary-file";
import type { LocalFile } from "../platform/local-file";
import { readUpload } from "../platform/upload-storage";
import type { OutboxEntry } from "./outbox-entry";
import { outboxEntries } from "./writes";

function findUpload(key: string | null): OutboxEntry["uploads"][number] | undefined {
  const uploads = outboxEntries.getValue().flatMap((entry) => entry.uploads);
  return uploads.find((upload) => upload.key === key);
}

/** Undefined unless the file waits in the outbox. */
export async function readUnsentFile(key: string | null): Promise<Download | undefined> {
  const upload = findUpload(key);
  if (!upload) return undefined;
  const { name, contentType = "" } = upload;
  return { name, contentType, bytes: await readUpload(upload.key) };
}

/** A copy that can be displayed, while the file waits in the outbox. */
export function useUnsentFile(key: string | null): LocalFile | undefined {
  const isUnsent = useSyncExternalStore(outboxEntries.subscribe, () => Boolean(findUpload(key)));
  const { data } = useSWRImmutable(isUnsent ? ["unsent-file", key] : null, async () => {
    const file = await readUnsentFile(key);
    return file && createTemporaryFile("unsent", file.contentType, file.bytes);
  });
  return data;
}
