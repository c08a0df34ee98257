import { ENDPOINT_NAMES, type RequestOf, type WriteName } from "@iom/core/contract/api";
import { AppError } from "@iom/core/errors";
import type { FileKind } from "@iom/core/file-kinds";
import { LIMITS } from "@iom/core/limits";
import { randomUUID } from "expo-crypto";
import { readFileBytes } from "../platform/file-bytes";
import type { LocalFile } from "../platform/local-file";
import { writeUpload } from "../platform/upload-storage";
import { serverStatus } from "./api";
import type { Fields } from "./fields";
import { getMemberCache } from "./member-cache";
import { Observable } from "./observable";
import { getOfflineRefusal } from "./offline-rules";
import { Outbox, type WriteOutcome } from "./outbox";
import type { OutboxEntry } from "./outbox-entry";
import { createOutboxPorts } from "./outbox-ports";
import { refreshQueries } from "./query-cache";
import { sessionConfirmedAt } from "./stored-session";
import { getWriteContext } from "./write-context";

export interface Upload {
  key: string;
  kind: FileKind;
  file: LocalFile;
}

type Writes = {
  [Name in WriteName]: (
    input: RequestOf<Name>,
    uploads?: readonly Upload[],
  ) => Promise<WriteOutcome>;
};

export const outboxEntries = new Observable<readonly OutboxEntry[]>([]);

let currentOutbox: Outbox | null = null;

export function getOutbox(): Outbox {
  if (!currentOutbox) throw new AppError("unauthenticated");
  return currentOutbox;
}

/** Loads and starts sending the member's stored writes. Returns the function that stops it. */
export function openOutbox(userId: string, onLoaded: () => void): () => void {
  const outbox = new Outbox(createOutboxPorts(userId), outboxEntries);
  const unsubscribe = serverStatus.subscribe(() => {
    if (serverStatus.getValue() === "reachable") void outbox.flush();
  });
  currentOutbox = outbox;
  // A device without usable storage can still read.
  outbox.loading.then(onLoaded, onLoaded);
  return () => {
    unsubscribe();
    outbox.close();
    currentOutbox = null;
  };
}

export function createUpload(kind: FileKind, file: LocalFile): Upload {
  return { key: randomUUID(), kind, file };
}

async function submitWrite(
  endpointName: WriteName,
  input: Fields,
  uploads: readonly Upload[] = [],
): Promise<WriteOutcome> {
  if (uploads.some(({ file }) => file.size > LIMITS.fileBytes)) {
    throw new AppError("payload_too_large");
  }
  const current = getMemberCache();
  if (!current) throw new AppError("unauthenticated");

  const { cache, member } = current;
  const write = {
    id: randomUUID(),
    endpointName,
    input,
    uploads: uploads.map(({ key, kind, file }) => ({
      key,
      kind,
      name: file.name.slice(-LIMITS.nameLength),
      contentType: file.mimeType,
    })),
    ...getWriteContext({ endpointName, input }, outboxEntries.getValue(), cache, member.company.id),
  };

  const isOffline = serverStatus.getValue() === "unreachable";
  const refusalCode = isOffline && getOfflineRefusal(write, sessionConfirmedAt.getValue());
  if (refusalCode) throw new AppError(refusalCode);

  for (const { key, file } of uploads) await writeUpload(key, await readFileBytes(file));
  if (!isOffline) return getOutbox().submit(write);

  // The form does not wait for a request that is likely to time out.
  await getOutbox().enqueue(write);
  void refreshQueries();
  return "queued";
}

/** One method per write endpoint, each going through the outbox. */
export const writes = Object.fromEntries(
  ENDPOINT_NAMES.map((name) => [name, submitWrite.bind(null, name as WriteName)]),
) as Record<WriteName, unknown> as Writes;
