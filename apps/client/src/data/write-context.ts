import { endpoints, type OutputOf } from "@iom/core/contract/api";
import { listPathParameters, type Endpoint } from "@iom/core/contract/endpoint";
import { toEditedFields } from "./merge-edits";
import type { OutboxEntry } from "./outbox-entry";
import type { ResponseCache } from "./response-cache";

type Write = Pick<OutboxEntry, "endpointName" | "input">;

export type WriteContext = Pick<
  OutboxEntry,
  "prerequisiteIds" | "amendedId" | "origin" | "knownSupplierIds"
>;

/** The ids of the records and files that `entry` brings into being. */
function listCreatedIds({ endpointName, input, uploads }: OutboxEntry): unknown[] {
  const isCreation = !listPathParameters(endpoints[endpointName].path).includes("id");
  return [
    isCreation && input.id,
    input.newSupplier && input.supplierId,
    ...uploads.map((upload) => upload.key),
  ];
}

function listChangedIds({ endpointName, input }: OutboxEntry): unknown[] {
  return listPathParameters(endpoints[endpointName].path)
    .filter((name) => /id$/i.test(name))
    .map((name) => input[name]);
}

/**
 * A write needs the entries that create what it cites. One that cannot be undone, such as issuing
 * or posting a count, also needs those that change what it cites.
 */
function listPrerequisites(write: Write, entries: readonly OutboxEntry[]): OutboxEntry[] {
  if (entries.length === 0) return [];
  const { isOnlineOnly }: Endpoint = endpoints[write.endpointName];
  const inputJson = JSON.stringify(write.input);
  return entries.filter((entry) => {
    const ids = [...listCreatedIds(entry), ...(isOnlineOnly ? listChangedIds(entry) : [])];
    return ids.some((id) => typeof id === "string" && inputJson.includes(id));
  });
}

/** The version that the record has once `entry` is sent, if the entry creates or edits it. */
function getResultVersion(entry: OutboxEntry): number | null {
  const { id, version } = entry.input;
  if (typeof version === "number") return version + 1;
  return id !== undefined && listCreatedIds(entry).includes(id) ? 1 : null;
}

/** Where the cache got the record that `write` edits, and its fields if it has that version. */
function findOrigin(
  { endpointName, input }: Write,
  cache: ResponseCache,
  companyId: string,
): OutboxEntry["origin"] {
  const found = cache.findRecord(input.id ?? companyId, (record) => "version" in record);
  if (!found) return undefined;
  const { record, source } = found;
  const fields = record.version === input.version ? toEditedFields(endpointName, record) : null;
  return { fields, source };
}

function listKnownSupplierIds(cache: ResponseCache): string[] {
  const directory = cache.getResponse({ name: "getSupplierDirectory", input: {} })?.getData() ?? [];
  return (directory as OutputOf<"getSupplierDirectory">).map((supplier) => supplier.id);
}

/** What the device knows as a write is made, which the outbox needs if it is sent late. */
export function getWriteContext(
  write: Write,
  entries: readonly OutboxEntry[],
  cache: ResponseCache,
  companyId: string,
): WriteContext {
  const { id, version, newSupplier } = write.input;
  const prerequisiteIds = listPrerequisites(write, entries).map((entry) => entry.id);
  const knownSupplierIds = newSupplier ? listKnownSupplierIds(cache) : undefined;
  if (typeof version !== "number") return { prerequisiteIds, knownSupplierIds };

  const previous = entries.findLast(
    (entry) => entry.input.id === id && getResultVersion(entry) === version,
  );
  const cachedVersion = previous?.input.version ?? version;
  const origin = findOrigin({ ...write, input: { id, version: cachedVersion } }, cache, companyId);
  if (!previous) return { prerequisiteIds, knownSupplierIds, origin };

  // The company has two forms that share a version but no field, so one cannot amend the other.
  const isAmendment = id !== undefined || previous.endpointName === write.endpointName;
  const fields = toEditedFields(write.endpointName, previous.input);
  return {
    prerequisiteIds: [...prerequisiteIds, previous.id],
    knownSupplierIds,
    amendedId: isAmendment ? previous.id : undefined,
    origin: origin && isAmendment ? { ...origin, fields } : origin,
  };
}
