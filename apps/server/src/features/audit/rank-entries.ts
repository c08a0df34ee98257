import { getRequired } from "@iom/core/collections";
import { hasPermissions, type Permission } from "@iom/core/permissions";
import { listShownColumns, SHOWN_TABLES } from "./audited-tables";
import type { Row, Verb } from "./declaration";
import type { Entry } from "./read-entries";

const TABLE_NAMES = [...SHOWN_TABLES.keys()];

/** A verb can give a value away, so it is chosen from the columns that the reader may see. */
export function findVerb(entry: Entry, row: Row, granted: readonly Permission[]): Verb | undefined {
  const table = getRequired(SHOWN_TABLES, entry.entity);
  if (!table.getVerb) return undefined;

  const readableNames = listShownColumns(table)
    .filter(([, column]) => hasPermissions(granted, column.rights ?? []))
    .map(([name]) => name);
  const pickReadable = (values: Row): Row =>
    Object.fromEntries(Object.entries(values).filter(([name]) => readableNames.includes(name)));
  const { action, before, after } = entry;
  return table.getVerb({
    action,
    row,
    written: pickReadable(after),
    replaced: pickReadable(before),
  });
}

/** Those with a verb of their own come first, and side effects last. */
export function sortByImportance<Item extends Entry>(
  entries: readonly Item[],
  granted: readonly Permission[],
): Item[] {
  function getRank(entry: Entry): number {
    if (findVerb(entry, entry.after, granted)) return 0;
    return getRequired(SHOWN_TABLES, entry.entity).isSideEffect ? 2 : 1;
  }

  const ranked = entries.map((entry) => ({
    entry,
    rank: getRank(entry),
    tableIndex: TABLE_NAMES.indexOf(entry.entity),
    // Adding or removing a row updates its siblings, such as the later stops of a round.
    actionRank: entry.action === "update" ? 1 : 0,
  }));
  ranked.sort(
    (a, b) => a.rank - b.rank || a.tableIndex - b.tableIndex || a.actionRank - b.actionRank,
  );
  return ranked.map(({ entry }) => entry);
}
