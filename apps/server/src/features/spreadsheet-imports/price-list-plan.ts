import { randomUUID } from "node:crypto";
import { groupBy } from "@iom/core/collections";
import { foldText } from "@iom/reader/text/fold-text";
import type { Context } from "../../context";
import { createPriceLists } from "../pricing/price-lists";
import { preferActive } from "./prefer-active";
import type { NumberedRow, RowLog } from "./row-log";

/** The price lists that a file names. Those that do not exist yet are created. */
export interface PriceListPlan {
  /** Undefined after logging an error. */
  resolveId(row: NumberedRow, name: string): string | undefined;
  listNewNames(): string[];
  applyChanges(): Promise<void>;
}

/** Punctuation counts, because lists are called "A" and "A+". */
function toListKey(name: string): string {
  return foldText(name).replace(/\s/g, "");
}

export async function loadPriceListPlan(ctx: Context, log: RowLog): Promise<PriceListPlan> {
  const lists = await ctx.db
    .selectFrom("priceLists")
    .select(["id", "name", "isArchived"])
    .execute();
  const listsByName = groupBy(lists, ({ name }) => toListKey(name));
  const newLists: typeof lists = [];

  function resolveId(row: NumberedRow, name: string): string | undefined {
    const key = toListKey(name);
    const [list, ...namesakes] = preferActive(listsByName.get(key) ?? []);
    if (!list) {
      const newList = { id: randomUUID(), name, isArchived: false };
      newLists.push(newList);
      listsByName.set(key, [newList]);
      return newList.id;
    }
    if (!list.isArchived && namesakes.length === 0) return list.id;
    log.addError(row, "priceList", list.isArchived ? "archived_price_list" : "ambiguous_name");
    return undefined;
  }

  return {
    resolveId,
    listNewNames: () => newLists.map(({ name }) => name),
    applyChanges: () => createPriceLists(ctx, newLists),
  };
}
