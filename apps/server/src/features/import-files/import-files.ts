import type { InputOf } from "@iom/core/contract/api";
import { IMPORT_FILE_KINDS, type ImportFile } from "@iom/core/contract/import-files";
import { toCalendarDate } from "@iom/core/dates";
import { AppError } from "@iom/core/errors";
import { FILE_KINDS } from "@iom/core/file-kinds";
import { hasPermissions } from "@iom/core/permissions";
import { assertPermissions, type Context } from "../../context";
import { anyOf } from "../../db/any-of";

export async function listImportFiles(ctx: Context, importId: string): Promise<ImportFile[]> {
  const readableKinds = IMPORT_FILE_KINDS.filter((kind) =>
    hasPermissions(ctx.actor.permissions, FILE_KINDS[kind].read),
  );
  const files = await ctx.db
    .selectFrom("importFiles")
    .innerJoin("files", "files.id", "fileKey")
    .select(["fileKey as key", "name", "contentType", "kind", "files.createdAt"])
    .where("importId", "=", importId)
    .where("kind", "=", anyOf(readableKinds))
    .$narrowType<{ kind: ImportFile["kind"] }>()
    .orderBy("files.createdAt")
    .execute();
  return files.map((file) => ({
    ...file,
    addedOn: toCalendarDate(file.createdAt, ctx.company.timeZone),
  }));
}

async function assertWritable(ctx: Context, fileKey: string): Promise<void> {
  const { kind } = await ctx.db
    .selectFrom("files")
    .select("kind")
    .where("id", "=", fileKey)
    .where("kind", "=", anyOf(IMPORT_FILE_KINDS))
    .executeTakeFirstOrThrow(() => new AppError("invalid_reference"));
  assertPermissions(ctx.actor, FILE_KINDS[kind].write);
}

export async function attachImportFile(
  ctx: Context,
  link: InputOf<"attachImportFile">,
): Promise<void> {
  await assertWritable(ctx, link.fileKey);
  await ctx.db
    .insertInto("importFiles")
    .values(link)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function detachImportFile(
  ctx: Context,
  link: InputOf<"detachImportFile">,
): Promise<void> {
  await assertWritable(ctx, link.fileKey);
  await ctx.db
    .deleteFrom("importFiles")
    .where((eb) => eb.and(link))
    .execute();
}
