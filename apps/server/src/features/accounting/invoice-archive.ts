import type { InputOf } from "@iom/core/contract/api";
import { AppError } from "@iom/core/errors";
import { LIMITS } from "@iom/core/limits";
import { exportFiles } from "@iom/core/locales/export-files";
import { sql } from "kysely";
import type { Context } from "../../context";
import { toSafeName, writeZip, ZIP_CONTENT_TYPE } from "../../files/write-zip";
import type { StreamedFile } from "../../http/handler";
import { printSalesDoc } from "../sales/print/print-sales-doc";
import { selectPeriodDocs } from "./period-docs";

async function* printPdf(ctx: Context, id: string): AsyncGenerator<Uint8Array> {
  const { bytes } = await printSalesDoc(ctx, id);
  yield bytes;
}

export async function exportInvoiceArchive(
  ctx: Context,
  query: InputOf<"exportInvoiceArchive">,
): Promise<StreamedFile> {
  const maximum = LIMITS.archiveDocumentCount;
  const { rows: docs } = await sql<{ id: string; number: string; issuedOn: string }>`
    select id, number, issued_on from ${selectPeriodDocs(query)} docs
    order by issued_on, number limit ${maximum + 1}
  `.execute(ctx.db);
  if (docs.length > maximum) throw new AppError("too_many_documents", { maximum });

  const entries = docs.map(({ id, number, issuedOn }) => ({
    path: `${issuedOn}_${toSafeName(number)}.pdf`,
    isStored: true,
    readChunks: () => printPdf(ctx, id),
  }));
  return {
    name: `${exportFiles[query.language].fileNames.invoices}_${query.from}_${query.to}.zip`,
    contentType: ZIP_CONTENT_TYPE,
    chunks: writeZip(entries, ctx.today),
  };
}
