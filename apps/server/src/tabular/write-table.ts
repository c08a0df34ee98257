import type { TableOptions } from "@iom/core/contract/exports";
import type { Context } from "../context";
import { writeZip } from "../files/write-zip";
import type { StreamedFile } from "../http/handler";
import type { Table } from "./table";
import { writeCsv } from "./write-csv";
import { listWorkbookEntries } from "./write-xlsx";
import { XLSX_CONTENT_TYPE } from "./xlsx-parts";

interface NamedTable extends Table {
  name: string;
  /** Follow the name in the file's name. */
  dates: string[];
}

export function writeTable(
  ctx: Context,
  table: NamedTable,
  { format, language }: TableOptions,
): StreamedFile {
  const name = `${[table.name, ...table.dates].join("_")}.${format}`;
  if (format === "csv") {
    return { name, contentType: "text/csv", chunks: writeCsv(table, language) };
  }
  const entries = listWorkbookEntries(table, table.name);
  return { name, contentType: XLSX_CONTENT_TYPE, chunks: writeZip(entries, ctx.today) };
}
