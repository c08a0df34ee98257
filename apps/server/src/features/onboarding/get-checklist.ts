import type { Checklist } from "@iom/core/contract/onboarding";
import { listMissingDetails } from "@iom/core/rules/legal-details";
import { formatDocumentNumber } from "@iom/core/rules/number-series";
import { sql } from "kysely";
import type { Context } from "../../context";
import { getCompany } from "../company/company-settings";
import { getNumberSeries, hasIssuedInvoice } from "../sales/document-numbers";

/** Every step is derived from the data, so a record typed by hand ticks it too. */
export async function getChecklist(ctx: Context): Promise<Checklist> {
  const { isDismissed, containerCount, ...recordCounts } = await ctx.db
    .selectFrom("companies")
    .select([
      "isChecklistDismissed as isDismissed",
      sql<number>`(select count(*) from products where not is_archived)`.as("products"),
      sql<number>`(select count(*) from suppliers where not is_archived)`.as("suppliers"),
      sql<number>`(select count(*) from stores where not is_archived)`.as("stores"),
      sql<number>`(select count(*) from price_overrides)`.as("prices"),
      sql<number>`(select count(*) from sales_docs where is_carried_over)`.as("invoices"),
      sql<number>`(select count(*) from containers)`.as("containerCount"),
    ])
    .where("id", "=", ctx.company.id)
    .executeTakeFirstOrThrow();
  const series = await getNumberSeries(ctx, "invoice");
  return {
    isDismissed,
    hasLegalDetails: listMissingDetails(await getCompany(ctx)).length === 0,
    recordCounts,
    nextInvoiceNumber: formatDocumentNumber(series, series.lastNumber + 1),
    isInvoiceNumberSet: series.isSetByOwner,
    hasIssuedInvoice: await hasIssuedInvoice(ctx),
    containerCount,
  };
}
