import { indexById } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import { AppError } from "@iom/core/errors";
import { invoiceLifecycle } from "@iom/core/lifecycles/sales-lifecycle";
import { toMoneyString } from "@iom/core/money/currency";
import type { DecimalString } from "@iom/core/money/decimal";
import { computeLineNet, computeSalesTotals } from "@iom/core/rules/sales-totals";
import type { Insertable } from "kysely";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { insertRecord, updateVersioned } from "../../db/records";
import type { SalesLines } from "../../db/schema.generated";
import { issueInvoice } from "./issue-invoice";
import { lockInvoice } from "./lock-invoice";

interface PricedInvoice {
  totals: Record<"netTotal" | "vatTotal" | "total", DecimalString>;
  lines: Insertable<SalesLines>[];
}

/** Each line freezes its product's name, pack size and VAT rate. */
async function priceInvoice(ctx: Context, input: InputOf<"createInvoice">): Promise<PricedInvoice> {
  const currency = ctx.company.baseCurrency;
  const products = await ctx.db
    .selectFrom("products")
    .select(["id", "sku", "name", "unitsPerCarton", "vatPct"])
    .where("id", "=", anyOf(input.lines.map((line) => line.productId)))
    .execute();
  const productsById = indexById(products);

  const lines = input.lines.map((line, position) => {
    const product = productsById.get(line.productId);
    if (!product) throw new AppError("invalid_reference");
    const { sku, name: description, unitsPerCarton, vatPct } = product;
    const net = toMoneyString(computeLineNet({ ...line, vatPct }, currency), currency);
    return {
      ...line,
      salesDocId: input.id,
      position,
      sku,
      description,
      unitsPerCarton,
      vatPct,
      net,
    };
  });

  const { net, vat, total } = computeSalesTotals(lines, currency);
  const totals = {
    netTotal: toMoneyString(net, currency),
    vatTotal: toMoneyString(vat, currency),
    total: toMoneyString(total, currency),
  };
  return { totals, lines };
}

export async function createInvoice(ctx: Context, input: InputOf<"createInvoice">): Promise<Saved> {
  const { id, storeId, notes, shouldIssue } = input;
  const { totals, lines } = await priceInvoice(ctx, input);
  await insertRecord(ctx, "salesDocs", { id, kind: "invoice", storeId, notes, ...totals });
  await ctx.db.insertInto("salesLines").values(lines).execute();
  return shouldIssue ? issueInvoice(ctx, id) : { id };
}

export async function updateInvoice(ctx: Context, input: InputOf<"updateInvoice">): Promise<Saved> {
  const { id, version, storeId, notes, shouldIssue } = input;
  invoiceLifecycle.assertAction((await lockInvoice(ctx, id)).status, "edit");

  const { totals, lines } = await priceInvoice(ctx, input);
  await updateVersioned(ctx, "salesDocs", { id, version, storeId, notes, ...totals });
  await ctx.db.deleteFrom("salesLines").where("salesDocId", "=", id).execute();
  await ctx.db.insertInto("salesLines").values(lines).execute();
  return shouldIssue ? issueInvoice(ctx, id) : { id };
}

export async function voidInvoice(ctx: Context, id: string): Promise<Saved> {
  const status = invoiceLifecycle.getNextStatus((await lockInvoice(ctx, id)).status, "void");
  await ctx.db.updateTable("salesDocs").set({ status }).where("id", "=", id).execute();
  return { id };
}
