import type { Download } from "@iom/core/contract/files";
import type { PortalCompany } from "@iom/core/contract/links";
import { AppError } from "@iom/core/errors";
import { sql, type RawBuilder } from "kysely";
import type { Link, LinkContext } from "../../context";
import { deferStorageCalls } from "../files/defer-storage-calls";
import { downloadFile } from "../files/stored-files";

export async function getPortal(ctx: LinkContext): Promise<PortalCompany> {
  const company = await ctx.db
    .selectFrom("companies")
    .select(["name as companyName", "logoFileKey", "email", "phone", "baseCurrency as currency"])
    .executeTakeFirstOrThrow();
  return { ...company, roundId: ctx.link.roundId };
}

/** A round's link shows the products of its orders. The others show the active products. */
function isProductShown({ roundId }: Link): RawBuilder<boolean> {
  if (roundId === null) return sql`not products.is_archived`;
  return sql`products.id in (
    select product_id from stops
    join stop_orders on stop_id = stops.id
    join store_order_lines using (store_order_id)
    where round_id = ${roundId}
  )`;
}

export async function getPortalImage(ctx: LinkContext, key: string): Promise<Download> {
  const { rows } = await sql`
    select from companies where logo_file_key = ${key}
    union all
    select from products
    where (thumbnail_file_key = ${key} or photo_file_key = ${key}) and ${isProductShown(ctx.link)}
  `.execute(ctx.db);
  if (rows.length === 0) throw new AppError("not_found");
  return downloadFile(deferStorageCalls(ctx), key);
}
