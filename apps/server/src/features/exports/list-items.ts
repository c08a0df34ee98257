import type { OutputOf } from "@iom/core/contract/api";
import type { ExportedListName } from "@iom/core/contract/exports";
import type { Page } from "@iom/core/contract/paging";
import {
  listCashRows,
  listDayRows,
  listStopRows,
  listTeamRows,
  type CashRow,
  type StopRow,
  type TeamRow,
} from "./nested-rows";

/** The row of each list that is part of a larger response. */
interface NestedItems {
  getCashCalendar: CashRow;
  getContainerCostSheet: OutputOf<"getContainerCostSheet">["lines"][number];
  getContainerPayback: OutputOf<"getContainerPayback">["products"][number];
  getImportCostSheet: OutputOf<"getImportCostSheet">["lines"][number];
  getRound: StopRow;
  getRoundDay: StopRow;
  getTeam: TeamRow;
}

const NESTED_LISTS: {
  [Name in keyof NestedItems]: (output: OutputOf<Name>) => NestedItems[Name][];
} = {
  getCashCalendar: listCashRows,
  getContainerCostSheet: ({ lines }) => lines,
  getContainerPayback: ({ products }) => products,
  getImportCostSheet: ({ lines }) => lines,
  getRound: listStopRows,
  getRoundDay: listDayRows,
  getTeam: listTeamRows,
};

export type ItemOf<Name extends ExportedListName> = Name extends keyof NestedItems
  ? NestedItems[Name]
  : OutputOf<Name> extends Page<infer Item> | (infer Item)[]
    ? Item
    : never;

/** Reads the response of `name` as a page. A list that has no paging is its own last page. */
export function toPage<Item>(name: ExportedListName, output: unknown): Page<Item> {
  if (name in NESTED_LISTS) {
    const items = NESTED_LISTS[name as keyof NestedItems](output as never);
    return { items: items as Item[], nextOffset: null };
  }
  return Array.isArray(output) ? { items: output, nextOffset: null } : (output as Page<Item>);
}
