import { MentionsByLanguage, type LegalDetails } from "@iom/core/contract/company";
import type { Store } from "@iom/core/contract/stores";
import { AppError } from "@iom/core/errors";
import { resolveMentions, type Mentions } from "@iom/core/rules/legal-details";
import { sql } from "kysely";
import type { Context } from "../../context";

const PARTY_COLUMNS = [
  "name",
  "street",
  "postalCode",
  "city",
  "country",
  "siret",
  "vatNumber",
] as const;

const BUYER_COLUMNS = [
  ...PARTY_COLUMNS,
  "legalName",
  "language",
  "vatTreatment",
  "paymentTermDays",
  "isEndOfMonthTerm",
  "daysAfterMonthEnd",
] as const;

export type Seller = Omit<LegalDetails, "mentions"> & { name: string; mentions: Mentions };
export type Buyer = Pick<Store, (typeof BUYER_COLUMNS)[number] | "email">;
export type Party = Pick<Seller, (typeof PARTY_COLUMNS)[number] | "email">;

export interface SalesParties {
  seller: Seller;
  buyer: Buyer;
}

/** The company and the store as they are now. */
export async function loadParties(ctx: Context, storeId: string): Promise<SalesParties> {
  const buyer = await ctx.db
    .selectFrom("stores")
    .select(BUYER_COLUMNS)
    .select((eb) => eb.fn.coalesce("billingEmail", "email").as("email"))
    .where("id", "=", storeId)
    .executeTakeFirstOrThrow(() => new AppError("invalid_reference"));
  const company = await ctx.db
    .selectFrom("companies")
    .select([...PARTY_COLUMNS, "legalForm", "shareCapital", "registry", "email", "phone"])
    .select(["iban", "bic", "logoFileKey", "mentions"])
    .where("id", "=", ctx.company.id)
    .executeTakeFirstOrThrow();

  const wording = { ...company, mentions: MentionsByLanguage.parse(company.mentions) };
  return { seller: { ...company, mentions: resolveMentions(wording, buyer.language) }, buyer };
}

export async function freezeParties(
  ctx: Context,
  salesDocId: string,
  { seller, buyer }: SalesParties,
): Promise<void> {
  await ctx.db
    .insertInto("salesParties")
    .values({ id: salesDocId, seller: JSON.stringify(seller), buyer: JSON.stringify(buyer) })
    .execute();
}

/** A draft is `not_found`, since it has no frozen parties. */
export function loadFrozenParties(ctx: Context, salesDocId: string): Promise<SalesParties> {
  return ctx.db
    .selectFrom("salesParties")
    .select([sql<Seller>`seller`.as("seller"), sql<Buyer>`buyer`.as("buyer")])
    .where("id", "=", salesDocId)
    .executeTakeFirstOrThrow();
}
