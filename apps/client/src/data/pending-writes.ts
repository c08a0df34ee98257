import { groupBy } from "@iom/core/collections";
import { toCalendarDate } from "@iom/core/dates";
import { isObject, type Fields } from "./fields";
import type { OutboxEntry } from "./outbox-entry";
import { RECORD_TYPES, type RecordContext, type RecordType } from "./record-types";
import { normalizeRequest, type ReadRequest } from "./response-cache";
import { matchesRequest } from "./row-filters";

const NEW_RECORD_FIELDS = { version: 1, isArchived: false, isUnsent: true, isLocalOnly: true };

/** Beside the filter named after its status. */
const NEW_RECORD_FILTERS = [undefined, "all", "active", "open"];

/** The parameters that narrow a list to the rows with the same value. */
const PARENT_PARAMETERS = ["kind", "storeId", "supplierId"];

/** An import may create its supplier too. */
function expandEntry(entry: OutboxEntry): OutboxEntry[] {
  const { newSupplier, supplierId } = entry.input;
  if (!isObject(newSupplier)) return [entry];
  const input = { ...newSupplier, id: supplierId };
  return [{ ...entry, endpointName: "createSupplier", input }, entry];
}

function isListed(record: Fields, input: Fields): boolean {
  return (
    [...NEW_RECORD_FILTERS, record.status].includes(input.filter) &&
    PARENT_PARAMETERS.every((key) => !input[key] || input[key] === record[key]) &&
    matchesRequest(record, input)
  );
}

/**
 * Lays the outbox over what was read, and sets `isUnsent` on the records that it touches. A change
 * shows until it is sent or discarded, so that a refused one can be corrected in its own form.
 */
export class PendingWrites {
  private readonly entries: readonly OutboxEntry[];
  private readonly entriesByRecordId: Map<unknown, OutboxEntry[]>;
  private readonly context: RecordContext;

  constructor(entries: readonly OutboxEntry[], { company, findRecord }: RecordContext) {
    // An awaited entry is still in its form, which closes once the server's result is cached.
    this.entries = entries.filter((entry) => !entry.isAwaited).flatMap(expandEntry);
    this.entriesByRecordId = groupBy(
      this.entries,
      ({ input }) => input.id ?? input.productId ?? company.id,
    );
    this.context = {
      company,
      findRecord: (id, key) => this.findLatestInput(id, key) ?? findRecord(id, key),
    };
  }

  /** `data` is undefined for a record that the server does not have yet. */
  applyTo(rawRequest: ReadRequest, data: unknown): unknown {
    if (this.entries.length === 0) return data;
    const request = normalizeRequest(rawRequest);

    if (data === undefined) {
      const types = RECORD_TYPES.filter(({ read }) => read === request.name);
      const record = this.listNewRecords(types).find(({ id }) => id === request.input.id);
      return record && this.updateRecord(request, record);
    }
    if (request.name === "listImportFiles") return this.updateFiles(request, data as Fields[]);
    if (Array.isArray(data)) return this.updateValue(request, this.addRows(request, data));
    if (isObject(data) && Array.isArray(data.items)) {
      return this.updateValue(request, { ...data, items: this.addRows(request, data.items) });
    }
    return this.updateValue(request, data);
  }

  findNewRecord(id: string): Fields | undefined {
    const records = RECORD_TYPES.map(({ read }) =>
      this.applyTo({ name: read, input: { id } }, undefined),
    );
    return records.find(isObject);
  }

  updateRecord(request: ReadRequest, record: Fields): Fields {
    let result = record;
    for (const entry of this.entriesByRecordId.get(record.id) ?? []) {
      const changes = this.getChanges(request, result, entry);
      if (changes) result = { ...result, ...changes, isUnsent: true };
    }
    return result;
  }

  private findLatestInput(id: unknown, key: string): Fields | undefined {
    return this.entriesByRecordId.get(id)?.findLast(({ input }) => key in input)?.input;
  }

  private getChanges(request: ReadRequest, record: Fields, entry: OutboxEntry): Fields | null {
    const { endpointName, input, refusal } = entry;
    if (typeof input.version === "number") {
      const type = RECORD_TYPES.find(({ update }) => update === endpointName);
      // Lines have another shape in each of the other reads that repeat their document's id.
      const isOwnRead = type?.read === request.name || type?.lists.includes(request.name);
      if ("lines" in input && !isOwnRead) return null;
      if (type?.isLocked?.(record)) return null;

      const fields = { ...input, ...type?.deriveFields?.(input, this.context) };
      const changes = Object.entries(fields).filter(([key]) => key in record);
      // The next edit then carries the version that this one will produce.
      return { ...Object.fromEntries(changes), version: input.version + 1 };
    }
    if (refusal) return null;
    if ("isArchived" in input) return { isArchived: input.isArchived };
    const isOwnCount = "countedQty" in input && input.stockCountId === request.input.stockCountId;
    return isOwnCount ? { countedQty: input.countedQty } : null;
  }

  private updateValue(request: ReadRequest, value: unknown): unknown {
    if (Array.isArray(value)) return value.map((item) => this.updateValue(request, item));
    if (!isObject(value)) return value;
    const fields = Object.entries(value).map(([key, child]) => [
      key,
      this.updateValue(request, child),
    ]);
    return this.updateRecord(request, Object.fromEntries(fields));
  }

  /** The latest first. */
  private listNewRecords(types: readonly RecordType[]): Fields[] {
    const recordsById = new Map<unknown, Fields>();
    for (const { endpointName, input } of this.entries) {
      const type = types.find(({ create }) => create === endpointName);
      if (!type) continue;
      const fields = { ...type.defaults, ...input, ...type.deriveFields?.(input, this.context) };
      recordsById.set(input.id, { ...fields, ...NEW_RECORD_FIELDS });
    }
    return [...recordsById.values()].reverse();
  }

  private addRows({ name, input }: ReadRequest, rows: readonly Fields[]): readonly Fields[] {
    if (input.offset) return rows;
    const newRows = this.listNewRecords(RECORD_TYPES.filter(({ lists }) => lists.includes(name)))
      .map((record) => this.updateRecord({ name, input }, record))
      .filter((record) => isListed(record, input) && !rows.some(({ id }) => id === record.id));
    return [...newRows, ...rows];
  }

  private updateFiles(request: ReadRequest, files: readonly Fields[]): Fields[] {
    const filesByKey = new Map(files.map((file) => [file.key, file]));
    const isAttachedByKey = new Map<unknown, boolean>();
    for (const { endpointName, input, uploads, createdAt, refusal } of this.entries) {
      if (refusal || input.importId !== request.input.importId) continue;
      if (endpointName === "detachImportFile") isAttachedByKey.set(input.fileKey, false);
      if (endpointName !== "attachImportFile") continue;

      isAttachedByKey.set(input.fileKey, true);
      const addedOn = toCalendarDate(new Date(createdAt), this.context.company.timeZone);
      for (const upload of uploads) {
        filesByKey.set(upload.key, { contentType: "", ...upload, addedOn });
      }
    }
    return [...filesByKey.values()].filter(({ key }) => isAttachedByKey.get(key) !== false);
  }
}
