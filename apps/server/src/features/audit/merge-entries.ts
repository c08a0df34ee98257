import { getRequired, groupBy } from "@iom/core/collections";
import { listShownColumns, SHOWN_TABLES } from "./audited-tables";
import type { Row } from "./declaration";
import type { Entry } from "./read-entries";

function getRowIdentity({ eventId, entity, entityId, recordId, before, after }: Entry): string {
  const { isRewritten } = getRequired(SHOWN_TABLES, entity);
  const key = isRewritten ? `${recordId}/${after.position ?? before.position}` : entityId;
  return `${eventId}/${entity}/${key}`;
}

function pickColumns(row: Row, names: readonly string[]): Row {
  return Object.fromEntries(names.map((name) => [name, row[name] ?? null]));
}

/** Null when the entries cancel out. */
function mergeRowEntries<Item extends Entry>([first, ...others]: [Item, ...Item[]]): Item | null {
  const last = others.at(-1) ?? first;
  let { before, after } = first;
  for (const entry of others) {
    before = { ...entry.before, ...before };
    after = entry.action === "update" ? { ...after, ...entry.after } : entry.after;
  }

  if (first.action === "create") {
    return last.action === "delete" ? null : { ...first, before: {}, after };
  }
  if (last.action === "delete") return { ...last, before };

  const changedNames = listShownColumns(getRequired(SHOWN_TABLES, first.entity))
    .map(([name]) => name)
    .filter((name) => (before[name] ?? null) !== (after[name] ?? null));
  if (changedNames.length === 0) return null;
  return {
    ...last,
    action: "update",
    before: pickColumns(before, changedNames),
    after: pickColumns(after, changedNames),
  };
}

/** Leaves one entry per event and row, which holds the event's net effect on it. */
export function mergeEntries<Item extends Entry>(entries: readonly Item[]): Item[] {
  const rowEntries = [...groupBy(entries, getRowIdentity).values()];
  return rowEntries.map(mergeRowEntries).filter((entry) => entry !== null);
}
