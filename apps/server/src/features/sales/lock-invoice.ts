import type { Selectable } from "kysely";
import type { Context } from "../../context";
import type { SalesDocs } from "../../db/schema.generated";

export function lockInvoice(ctx: Context, id: string): Promise<Selectable<SalesDocs>> {
  return ctx.db
    .selectFrom("salesDocs")
    .selectAll()
    .where("id", "=", id)
    .where("kind", "=", "invoice")
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}
