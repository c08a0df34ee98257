import { getRequired } from "@iom/core/collections";
import { MentionsByLanguage, type LegalDetails } from "@iom/core/contract/company";
import type { Store } from "@iom/core/contract/stores";
import { AppError } from "@iom/core/errors";
import { resolveMentions, type Mentions } from "@iom/core/rules/legal-details";
import { sql } from "kysely";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";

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

/** The company and each store as they are now, by store id. `storeIds` are distinct. */
export async function loadPartiesByStore(
  ctx: Context,
  storeIds: readonly string[],
): Promise<Map<string, SalesParties>> {
  const stores = await ctx.db
    .selectFrom("stores")
    .select(["id", ...BUYER_COLUMNS])
    .select((eb) => eb.fn.coalesce("billingEmail", "email").as("email"))
    .where("id", "=", anyOf(storeIds))
    .execute();
  if (stores.length < storeIds.length) throw new AppError("invalid_reference");
  const company = await ctx.db
    .selectFrom("companies")
    .select([...PARTY_COLUMNS, "legalForm", "shareCapital", "registry", "email", "phone"])
    .select(["iban", "bic", "logoFileKey", "mentions"])
    .where("id", "=", ctx.company.id)
    .executeTakeFirstOrThrow();

  const wording = { ...company, mentions: MentionsByLanguage.parse(company.mentions) };
  return new Map(
    stores.map(({ id, ...buyer }) => {
      const seller = { ...company, mentions: resolveMentions(wording, buyer.language) };
      return [id, { seller, buyer }];
    }),
  );
}

export async function loadParties(ctx: Context, storeId: string): Promise<SalesParties> {
  return getRequired(await loadPartiesByStore(ctx, [storeId]), storeId);
}

export async function freezeParties(
  ctx: Context,
  docs: readonly { id: string; parties: SalesParties }[],
): Promise<void> {
  const rows = docs.map(({ id, parties: { seller, buyer } }) => ({
    id,
    seller: JSON.stringify(seller),
    buyer: JSON.stringify(buyer),
  }));
  await ctx.db.insertInto("salesParties").values(rows).execute();
}

/** A draft is `not_found`, since it has no frozen parties. */
export function loadFrozenParties(ctx: Context, salesDocId: string): Promise<SalesParties> {
  return ctx.db
    .selectFrom("salesParties")
    .select([sql<Seller>`seller`.as("seller"), sql<Buyer>`buyer`.as("buyer")])
    .where("id", "=", salesDocId)
    .executeTakeFirstOrThrow();
}
