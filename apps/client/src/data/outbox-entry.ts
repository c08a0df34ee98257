import type { WriteName } from "@iom/core/contract/api";
import type { ErrorBody } from "@iom/core/errors";
import type { FileKind } from "@iom/core/file-kinds";
import type { Fields } from "./fields";
import type { ReadRequest } from "./response-cache";

/** Devices hold entries of earlier releases, so a field that is added must be optional. */
export interface OutboxEntry {
  /** Also the idempotency key, so that sending it again has no second effect. */
  id: string;
  /** Milliseconds since the epoch, which orders the entries. */
  createdAt: number;
  endpointName: WriteName;
  input: Fields;
  /** Sent before the write that cites them. */
  uploads: { key: string; kind: FileKind; name: string; contentType?: string }[];
  /** The earlier entries that must succeed before this one is sent. */
  prerequisiteIds?: string[];
  /** For an edit of a record as an unsent entry left it: that entry. */
  amendedId?: string;
  /** For an edit: the server's fields that it started from, and the read that returns its record. */
  origin?: { fields: Fields | null; source: ReadRequest };
  /** For an import that creates its supplier: the suppliers that the review could choose from. */
  knownSupplierIds?: string[];
  /** Set once the server has refused the entry, which parks it. */
  refusal?: ErrorBody;
  /** True during the first attempt, while a form shows its progress. Never stored. */
  isAwaited?: boolean;
}

/** The entries that depend on one of `roots`, directly or not. */
export function listDependents(
  entries: readonly OutboxEntry[],
  roots: readonly OutboxEntry[],
): OutboxEntry[] {
  const blockingIds = new Set(roots.map((root) => root.id));
  const dependents: OutboxEntry[] = [];
  for (const entry of entries) {
    if (!entry.prerequisiteIds?.some((id) => blockingIds.has(id))) continue;
    blockingIds.add(entry.id);
    dependents.push(entry);
  }
  return dependents;
}

/** The entries that wait for a parked one. */
export function listBlockedEntries(entries: readonly OutboxEntry[]): OutboxEntry[] {
  return listDependents(
    entries,
    entries.filter((entry) => entry.refusal),
  );
}

/** The successive edits that were made on top of `entry`. */
export function listAmendments(entries: readonly OutboxEntry[], entry: OutboxEntry): OutboxEntry[] {
  const amendment = entries.find(({ amendedId }) => amendedId === entry.id);
  return amendment ? [amendment, ...listAmendments(entries, amendment)] : [];
}

/** One unsent entry with the effect of both, under the amendment's id. */
export function mergeAmendment(entry: OutboxEntry, amendment: OutboxEntry): OutboxEntry {
  const { version: _, ...fields } = amendment.input;
  const input = { ...entry.input, ...fields };
  // An import's form does not repeat the supplier and the files that an earlier save added.
  if (entry.input.newSupplier && input.supplierId === entry.input.supplierId) {
    input.newSupplier = entry.input.newSupplier;
  }
  if (input.packingListFileKeys) {
    input.packingListFileKeys = [entry, amendment].flatMap(
      (write) => write.input.packingListFileKeys ?? [],
    );
  }
  return {
    ...entry,
    id: amendment.id,
    input,
    uploads: [...entry.uploads, ...amendment.uploads],
    amendedId: amendment.amendedId,
    refusal: undefined,
  };
}
