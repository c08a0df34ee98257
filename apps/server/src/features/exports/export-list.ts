import {
  EXPORTED_LISTS,
  type ExportedListName,
  type TableOptions,
} from "@iom/core/contract/exports";
import type { Page } from "@iom/core/contract/paging";
import { toCalendarDate, toClockTime } from "@iom/core/dates";
import { exportFiles } from "@iom/core/locales/export-files";
import { getTranslator } from "@iom/core/locales/translator";
import { isHidden } from "@iom/core/permissions";
import type { Context } from "../../context";
import { BATCH_SIZE, Cursor } from "../../db/cursor";
import type { PageRange } from "../../db/paging";
import type { StreamedFile } from "../../http/handler";
import { createFigureGuard } from "../../http/hidden-figures";
import type { Cell } from "../../tabular/table";
import { writeTable } from "../../tabular/write-table";
import type { CellContext, ColumnsByList, Heading, ListColumn } from "./list-declaration";
import { auditColumns } from "./lists/audit";
import { buyingColumns } from "./lists/buying";
import { cashColumns } from "./lists/cash";
import { sellingColumns } from "./lists/selling";
import { stockColumns } from "./lists/stock";

type Item = Record<string, unknown>;
type Column = ListColumn<Item, unknown>;

export type ListHandler = (ctx: Context, query: PageRange) => Promise<unknown>;

const COLUMNS_BY_LIST: ColumnsByList = {
  ...auditColumns,
  ...buyingColumns,
  ...cashColumns,
  ...sellingColumns,
  ...stockColumns,
};

/** Their handlers compute every row to return any page, so they are read as one page. */
const COMPUTED_LISTS: readonly ExportedListName[] = ["listRestockSuggestions"];

function readCell(item: Item, column: Column, context: CellContext<unknown>): Cell {
  const value = column.getCell ? column.getCell(item, context) : item[column.field];
  if (typeof value === "boolean") return exportFiles[context.language][value ? "yes" : "no"];
  if (column.type === "dateTime" && typeof value === "string") {
    const { timeZone } = context.company;
    return `${toCalendarDate(new Date(value), timeZone)} ${toClockTime(value, timeZone)}`;
  }
  return value as Cell;
}

/** Writes every page that the list's own `handler` returns, through the list's own figure guard. */
export async function exportList(
  ctx: Context,
  name: ExportedListName,
  handler: ListHandler,
  query: TableOptions,
): Promise<StreamedFile> {
  const { language } = query;
  const { headings, fileNames } = exportFiles[language];
  const endpoint = EXPORTED_LISTS[name];
  const figureGuard = createFigureGuard(endpoint);
  const hideFigures = (page: unknown): Page<Item> =>
    figureGuard.hideFigures(ctx.actor, page) as Page<Item>;

  // The guard marks the hidden fields of any item, so a blank one gives the columns of an empty list too.
  const [blankItem] = hideFigures({ items: [{}] }).items;
  const declaredColumns = COLUMNS_BY_LIST[name] as Column[];
  const columns = declaredColumns.filter(({ field }) => !isHidden(blankItem?.[field]));

  const cursor = new Cursor(ctx.db);
  const limit = COMPUTED_LISTS.includes(name) ? Infinity : BATCH_SIZE;
  const context = { ...ctx, t: getTranslator(language), language, query };

  async function readPage(offset: number): Promise<Page<Cell[]>> {
    const output = await handler(ctx, { ...query, offset, limit, cursor });
    const { items, nextOffset } = hideFigures(endpoint.output.parse(output));
    const rows = items.map((item) => columns.map((column) => readCell(item, column, context)));
    return { items: rows, nextOffset };
  }

  async function* readPages(firstPage: Page<Cell[]>): AsyncGenerator<Cell[][]> {
    let page = firstPage;
    yield page.items;
    while (page.nextOffset !== null) {
      page = await readPage(page.nextOffset);
      yield page.items;
    }
  }

  const table = {
    name: fileNames[name],
    dates: [ctx.today],
    columns: columns.map(({ field, heading, type = "text" }) => ({
      heading: headings[heading ?? (field as Heading)],
      type,
    })),
    // The first page is read before the response starts, so that the handler can still refuse.
    batches: readPages(await readPage(0)),
  };
  return writeTable(ctx, table, query);
}
