import { randomUUID } from "node:crypto";
import type { InputOf } from "@iom/core/contract/api";
import { AppError } from "@iom/core/errors";
import { getTranslator } from "@iom/core/locales/translator";
import { PERMISSIONS } from "@iom/core/permissions";
import { runInScope } from "../../context";
import type { SessionContext } from "../../http/handler";
import { locateDepot } from "../addresses/save-pins";
import { createDefaultPriceList } from "../pricing/price-lists";
import { insertBundledRates } from "../rates/insert-bundled-rates";
import { canCreateCompany } from "./company-creators";

const INITIAL_VAT_PCT = "20";

export async function createCompany(
  { services, session }: SessionContext,
  { language, markupPct, ...fields }: InputOf<"createCompany">,
): Promise<void> {
  if (session.member) return;
  const { email } = session;
  if (!canCreateCompany(services.settings.companyCreators, email)) throw new AppError("forbidden");

  const company = { ...fields, id: randomUUID(), defaultVatPct: INITIAL_VAT_PCT };
  const actor = { userId: randomUUID(), label: email, permissions: PERMISSIONS };

  await runInScope(services, { company, actor }, async (ctx) => {
    await ctx.db.insertInto("companies").values(company).execute();
    await ctx.db
      .insertInto("users")
      .values({ id: actor.userId, email, language, role: "owner", joinedAt: ctx.now })
      .execute();
    await locateDepot(ctx);
    await insertBundledRates(ctx);
    const name = getTranslator(language)("pricing.defaultListName");
    await createDefaultPriceList(ctx, { name, markupPct });
  });
}
