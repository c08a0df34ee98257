import type { InputOf } from "@iom/core/contract/api";
import type { Download } from "@iom/core/contract/files";
import type { Page } from "@iom/core/contract/paging";
import type { PortalInvoice } from "@iom/core/contract/store-portal";
import type { NotNull, SelectQueryBuilder } from "kysely";
import type { LinkContext } from "../../context";
import { fetchPage } from "../../db/paging";
import type { DB } from "../../db/schema.generated";
import { getLinkStoreId } from "../links/link-subject";
import { printSalesDoc } from "../sales/print/print-sales-doc";

/** A carried-over invoice has no PDF to offer. */
function selectOwnInvoices(ctx: LinkContext): SelectQueryBuilder<DB, "salesDocs", PortalInvoice> {
  return ctx.db
    .selectFrom("salesDocs")
    .select(["id", "kind", "number", "issuedOn", "dueOn", "total"])
    .where("storeId", "=", getLinkStoreId(ctx))
    .where("kind", "in", ["invoice", "credit"])
    .where("status", "=", "sent")
    .where("isCarriedOver", "=", false)
    .$narrowType<{ number: NotNull; issuedOn: NotNull }>();
}

export function listPortalInvoices(
  ctx: LinkContext,
  query: InputOf<"listPortalInvoices">,
): Promise<Page<PortalInvoice>> {
  return fetchPage(
    selectOwnInvoices(ctx).orderBy("issuedOn", "desc").orderBy("seq", "desc"),
    query,
  );
}

export async function downloadPortalInvoice(ctx: LinkContext, id: string): Promise<Download> {
  await selectOwnInvoices(ctx).where("id", "=", id).executeTakeFirstOrThrow();
  return printSalesDoc(ctx, id);
}
