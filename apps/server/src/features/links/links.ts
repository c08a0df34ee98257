import { randomBytes } from "node:crypto";
import type { Saved } from "@iom/core/contract/fields";
import { LINK_TOKEN_LENGTH } from "@iom/core/links";
import type { Insertable } from "kysely";
import type { Context } from "../../context";
import { insertRecord } from "../../db/records";
import type { Links } from "../../db/schema.generated";

export function createLink(ctx: Context, link: Omit<Insertable<Links>, "token">): Promise<Saved> {
  // Hexadecimal, because chat apps leave a final "-" or "_" out of a link.
  const token = randomBytes(LINK_TOKEN_LENGTH / 2).toString("hex");
  return insertRecord(ctx, "links", { ...link, token });
}

export async function revokeLink(ctx: Context, id: string): Promise<void> {
  await ctx.db
    .updateTable("links")
    .set((eb) => ({ revokedAt: eb.fn.coalesce("revokedAt", eb.val(ctx.now)) }))
    .where("id", "=", id)
    .returning("id")
    .executeTakeFirstOrThrow();
}
