import type { Endpoint } from "@iom/core/contract/endpoint";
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
import { mapInTimeSlices } from "../../time-slices";
import type { CellContext, ColumnsByList, Heading, ListColumn } from "./list-declaration";
import { toPage } from "./list-items";
import { auditColumns } from "./lists/audit";
import { buyingColumns } from "./lists/buying";
import { cashColumns } from "./lists/cash";
import { cashCalendarColumns } from "./lists/cash-calendar";
import { companyColumns } from "./lists/company";
import { costColumns } from "./lists/costs";
import { roundColumns } from "./lists/rounds";
import { sellingColumns } from "./lists/selling";
import { stockColumns } from "./lists/stock";

type Item = Record<string, unknown>;
type Column = ListColumn<Item, unknown>;

export type ListHandler = (ctx: Context, query: PageRange) => Promise<unknown>;

const COLUMNS_BY_LIST: ColumnsByList = {
  ...auditColumns,
  ...buyingColumns,
  ...cashColumns,
  ...cashCalendarColumns,
  ...companyColumns,
  ...costColumns,
  ...roundColumns,
  ...sellingColumns,
  ...stockColumns,
};

/** Their handlers compute every row to return any page, so they are read as one page. */
const COMPUTED_LISTS: readonly ExportedListName[] = ["listRestockSuggestions"];

function isPaged({ input }: Endpoint): boolean {
  return "offset" in input.shape;
}

function readCell(item: Item, column: Column, context: CellContext<unknown>): Cell {
  const value = column.getCell ? column.getCell(item, context) : item[column.field];
  if (typeof value === "boolean") return exportFiles[context.language][value ? "yes" : "no"];
  if (column.type === "dateTime" && typeof value === "string") {
    const { timeZone } = context.company;
    return `${toCalendarDate(new Date(value), timeZone)} ${toClockTime(value, timeZone)}`;
  }
  return (value ?? null) as Cell;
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
  const hideFigures = (output: unknown): Page<Item> =>
    toPage(name, figureGuard.hideFigures(ctx.actor, output));

  const cursor = new Cursor(ctx.db);
  const limit = COMPUTED_LISTS.includes(name) ? Infinity : BATCH_SIZE;
  async function readPage(offset: number): Promise<Page<Item>> {
    const output = await handler(ctx, { ...query, offset, limit, cursor });
    return hideFigures(endpoint.output.parse(output));
  }

  // The first page is read before the response starts, so that the handler can still refuse.
  const firstPage = await readPage(0);

  // The guard marks the hidden fields of any item, so a blank one gives the columns of an empty page too.
  const [sampleItem] = (isPaged(endpoint) ? hideFigures({ items: [{}] }) : firstPage).items;
  const declaredColumns = COLUMNS_BY_LIST[name] as Column[];
  const columns = declaredColumns.filter(({ field }) => !isHidden(sampleItem?.[field]));

  const context = { ...ctx, t: getTranslator(language), language, query };
  const toRow = (item: Item): Cell[] => columns.map((column) => readCell(item, column, context));

  async function* readRows(): AsyncGenerator<Cell[][]> {
    let page = firstPage;
    yield await mapInTimeSlices(page.items, toRow);
    while (page.nextOffset !== null) {
      page = await readPage(page.nextOffset);
      yield await mapInTimeSlices(page.items, toRow);
    }
  }

  const table = {
    name: fileNames[name],
    dates: [ctx.today],
    columns: columns.map(({ field, heading, type = "text" }) => ({
      heading: headings[heading ?? (field as Heading)],
      type,
    })),
    batches: readRows(),
  };
  return writeTable(ctx, table, query);
}
