import type { OutboxEntry } from "./outbox";

type Fields = Record<string, unknown>;

function isObject(value: unknown): value is Fields {
  return typeof value === "object" && value !== null;
}

function applyEdit(record: Fields, { input }: OutboxEntry): Fields {
  if (input.id !== record.id || input.version !== record.version) return record;
  const changes = Object.entries(input).filter(([key]) => key in record);
  // Lines are sent in another shape than they are read in, so such an edit cannot be laid over.
  if (changes.some(([, value]) => Array.isArray(value))) return record;
  // The next edit then carries the version that this one will produce.
  return { ...record, ...Object.fromEntries(changes), version: Number(record.version) + 1 };
}

/** Lays unsent edits over a record or a page of records. Removing an entry undoes its edit. */
export function applyPendingEdits<Data>(data: Data, entries: readonly OutboxEntry[]): Data {
  const edits = entries.filter((entry) => !entry.refusal && "version" in entry.input);
  if (edits.length === 0 || !isObject(data)) return data;
  if (Array.isArray(data.items)) {
    return { ...data, items: data.items.map((item: unknown) => applyPendingEdits(item, edits)) };
  }
  // A list row has no version: it takes that of its first edit.
  const version = data.version ?? edits.find((edit) => edit.input.id === data.id)?.input.version;
  return version === undefined ? data : (edits.reduce(applyEdit, { ...data, version }) as Data);
}
