import type { Context } from "../../context";

const PREFIXES = { quote: "QUO", invoice: "INV", credit: "CRN", order: "ORD" };

const MINIMUM_DIGITS = 4;

/** The counter stays locked until the transaction ends, and a rollback gives the number back. */
export async function takeNextNumber(ctx: Context, kind: keyof typeof PREFIXES): Promise<string> {
  const { lastNumber } = await ctx.db
    .insertInto("documentCounters")
    .values({ kind, lastNumber: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(["companyId", "kind"])
        .doUpdateSet((eb) => ({ lastNumber: eb("documentCounters.lastNumber", "+", 1) })),
    )
    .returning("lastNumber")
    .executeTakeFirstOrThrow();
  return `${PREFIXES[kind]}-${String(lastNumber).padStart(MINIMUM_DIGITS, "0")}`;
}
