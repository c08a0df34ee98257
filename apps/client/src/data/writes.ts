import { ENDPOINT_NAMES, type RequestOf, type WriteName } from "@iom/core/contract/api";
import { AppError } from "@iom/core/errors";
import type { FileKind } from "@iom/core/file-kinds";
import { LIMITS } from "@iom/core/limits";
import { randomUUID } from "expo-crypto";
import { readFileBytes } from "../platform/file-bytes";
import type { LocalFile } from "../platform/local-file";
import { writeUpload } from "../platform/upload-storage";
import { serverStatus } from "./api";
import { Observable } from "./observable";
import { Outbox, type OutboxEntry, type WriteOutcome } from "./outbox";
import { createOutboxPorts } from "./outbox-ports";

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

/** Starts sending the member's stored writes. Returns the function that stops it. */
export function openOutbox(userId: string): () => void {
  const outbox = new Outbox(createOutboxPorts(userId), outboxEntries);
  const unsubscribe = serverStatus.subscribe(() => {
    if (serverStatus.getValue() === "reachable") void outbox.flush();
  });
  currentOutbox = outbox;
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
  input: Record<string, unknown>,
  uploads: readonly Upload[] = [],
): Promise<WriteOutcome> {
  if (uploads.some(({ file }) => file.size > LIMITS.fileBytes))
    throw new AppError("payload_too_large");
  for (const { key, file } of uploads) await writeUpload(key, await readFileBytes(file));
  return getOutbox().submit({
    id: randomUUID(),
    endpointName,
    input,
    uploads: uploads.map(({ key, kind, file }) => ({
      key,
      kind,
      name: file.name.slice(-LIMITS.nameLength),
    })),
  });
}

/** One method per write endpoint, each going through the outbox. */
export const writes = Object.fromEntries(
  ENDPOINT_NAMES.map((name) => [name, submitWrite.bind(null, name as WriteName)]),
) as Record<WriteName, unknown> as Writes;
