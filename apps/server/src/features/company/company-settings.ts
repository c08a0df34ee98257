import type { InputOf } from "@iom/core/contract/api";
import type { Company } from "@iom/core/contract/company";
import { AppError } from "@iom/core/errors";
import { sql } from "kysely";
import type { Context } from "../../context";
import { updateVersioned } from "../../db/records";

/** True once an amount or a rate has been recorded against the base currency. */
const hasPostings = sql<boolean>`
  exists (select from stock_moves)
  or exists (select from cost_entries)
  or exists (select from supplier_payments)
  or exists (select from sales_docs)
  or exists (select from payments)
`;

export function getCompany(ctx: Context): Promise<Company> {
  return ctx.db
    .selectFrom("companies")
    .selectAll()
    .select(hasPostings.as("isBaseCurrencyLocked"))
    .where("id", "=", ctx.company.id)
    .executeTakeFirstOrThrow();
}

export async function updateCompany(ctx: Context, input: InputOf<"updateCompany">): Promise<void> {
  const company = await getCompany(ctx);
  if (company.isBaseCurrencyLocked && input.baseCurrency !== company.baseCurrency) {
    throw new AppError("base_currency_locked");
  }
  await updateVersioned(ctx, "companies", { ...input, id: company.id });
}
