import type { InputOf } from "@iom/core/contract/api";
import { exportFiles } from "@iom/core/locales/export-files";
import type { Context } from "../../context";
import { toSafeName, writeZip, ZIP_CONTENT_TYPE, type ZipEntry } from "../../files/write-zip";
import type { StreamedFile } from "../../http/handler";
import { writeCsv } from "../../tabular/write-csv";
import { XLSX_CONTENT_TYPE } from "../../tabular/xlsx-parts";
import { downloadFile } from "../files/stored-files";
import { listCompanyTables } from "./company-tables";

/** The extension of an uploaded name is the uploader's claim, so the content gives another. */
const EXTENSIONS: Record<string, string> = {
  "application/pdf": "pdf",
  "application/vnd.ms-excel": "xls",
  [XLSX_CONTENT_TYPE]: "xlsx",
  "image/jpeg": "jpg",
  "image/png": "png",
  "image/svg+xml": "svg",
  "image/webp": "webp",
};

async function* readStoredFile(ctx: Context, key: string): AsyncGenerator<Uint8Array> {
  const { bytes } = await downloadFile(ctx, key);
  yield bytes;
}

async function listFileEntries(ctx: Context): Promise<ZipEntry[]> {
  const files = await ctx.db
    .selectFrom("files")
    .select(["id", "kind", "name", "contentType"])
    .orderBy("id")
    .execute();
  return files.map(({ id, kind, name, contentType }) => {
    const stem = toSafeName(name.replace(/\.\w+$/, ""));
    return {
      path: `files/${kind}/${id}_${stem}.${EXTENSIONS[contentType] ?? "bin"}`,
      isStored: true,
      readChunks: () => readStoredFile(ctx, id),
    };
  });
}

export async function exportCompany(
  ctx: Context,
  { language }: InputOf<"exportCompany">,
): Promise<StreamedFile> {
  const { guideName, guide } = exportFiles[language];
  const tables = await listCompanyTables(ctx);
  const entries = [
    { path: guideName, readChunks: () => [guide] },
    // One notation in every language, since programs read these files.
    ...tables.map((table) => ({
      path: `tables/${table.name}.csv`,
      readChunks: () => writeCsv(table, "en"),
    })),
    ...(await listFileEntries(ctx)),
  ];
  return {
    name: `${toSafeName(ctx.company.name)}_${ctx.today}.zip`,
    contentType: ZIP_CONTENT_TYPE,
    chunks: writeZip(entries, ctx.today),
  };
}
