import type { InputOf } from "@iom/core/contract/api";
import { MentionsByLanguage, type Company } from "@iom/core/contract/company";
import { AppError } from "@iom/core/errors";
import { sql } from "kysely";
import type { Context } from "../../context";
import { updateRecord, updateVersioned } from "../../db/records";
import { assertPrintableLogo } from "../../pdf/logo";
import { getDepot } from "../addresses/read-places";
import { locateDepot } from "../addresses/save-pins";
import { downloadFile, findStoredFile } from "../files/stored-files";

/** True once an amount or a rate has been recorded against the base currency. */
const hasPostings = sql<boolean>`
  exists (select from stock_moves)
  or exists (select from cost_entries)
  or exists (select from supplier_payments)
  or exists (select from sales_docs)
  or exists (select from payments)
`;

export async function getCompany(ctx: Context): Promise<Company> {
  const company = await ctx.db
    .selectFrom("companies")
    .selectAll()
    .select(hasPostings.as("isBaseCurrencyLocked"))
    .where("id", "=", ctx.company.id)
    .executeTakeFirstOrThrow();
  return { ...company, mentions: MentionsByLanguage.parse(company.mentions) };
}

export async function updateCompany(ctx: Context, input: InputOf<"updateCompany">): Promise<void> {
  const company = await getCompany(ctx);
  if (company.isBaseCurrencyLocked && input.baseCurrency !== company.baseCurrency) {
    throw new AppError("base_currency_locked");
  }
  await updateVersioned(ctx, "companies", { ...input, id: company.id });
  if (input.depotAddress !== company.depotAddress) await locateDepot(ctx);
}

export async function updateLegalDetails(
  ctx: Context,
  input: InputOf<"updateLegalDetails">,
): Promise<void> {
  // Checked now, because an issued invoice keeps its logo for good.
  const logo = await findStoredFile(ctx, input.logoFileKey, "logo");
  if (logo) await assertPrintableLogo((await downloadFile(ctx, logo.key)).bytes);
  await updateVersioned(ctx, "companies", { ...input, id: ctx.company.id });
  // The depot is looked for in the company's country, which may just have been corrected.
  if ((await getDepot(ctx)).pin === null) await locateDepot(ctx);
}

export async function dismissChecklist(
  ctx: Context,
  { isDismissed }: InputOf<"dismissChecklist">,
): Promise<void> {
  await updateRecord(ctx, "companies", { id: ctx.company.id, isChecklistDismissed: isDismissed });
}
