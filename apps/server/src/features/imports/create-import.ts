import { randomUUID } from "node:crypto";
import type { InputOf } from "@iom/core/contract/api";
import type { Saved } from "@iom/core/contract/fields";
import { createFieldError } from "@iom/core/errors";
import { assertWholeMinorUnits, toMoneyString } from "@iom/core/money/currency";
import {
  computeImportTotal,
  computeLineAmount,
  computeStockQty,
} from "@iom/core/rules/import-totals";
import type { Context } from "../../context";
import { findStoredFile } from "../files/stored-files";
import { createSupplier } from "../suppliers/create-supplier";
import { linkProducts } from "../suppliers/supplier-products";
import { recordStage } from "./import-stages";

type ImportInput = InputOf<"createImport">;

async function insertHeader(ctx: Context, input: ImportInput): Promise<void> {
  const { id, supplierId, ref, currency, incoterm, depositPct, bank } = input;
  const total = computeImportTotal(input);
  if (total.lt(0)) throw createFieldError("charges", "negative_total");
  const proformaFile = await findStoredFile(ctx, input.proformaFileKey, "proforma");

  await ctx.db
    .insertInto("imports")
    .values({
      id,
      supplierId,
      ref,
      currency,
      incoterm,
      depositPct,
      total: toMoneyString(total, currency),
      proformaFileKey: proformaFile?.key,
      bankAccountNumber: bank.accountNumber,
      bankSwift: bank.swift,
      bankBeneficiary: bank.beneficiary,
    })
    .execute();
}

/** Each line starts as one lot, in no container. */
async function insertLines(ctx: Context, input: ImportInput): Promise<void> {
  const { id: importId, currency } = input;
  const lines = (await linkProducts(ctx, input)).map((line, position) => ({
    ...line,
    id: randomUUID(),
    importId,
    position,
    qty: computeStockQty(line),
    amount: toMoneyString(computeLineAmount(line, currency), currency),
  }));
  const lots = lines.map(({ id, qty }) => ({ importLineId: id, qty }));
  await ctx.db.insertInto("importLines").values(lines).execute();
  await ctx.db.insertInto("lots").values(lots).execute();
}

async function insertCharges(ctx: Context, { id, currency, charges }: ImportInput): Promise<void> {
  if (charges.length === 0) return;
  const rows = charges.map((charge, position) => ({ ...charge, importId: id, position }));
  for (const { amount, position } of rows) {
    assertWholeMinorUnits(amount, currency, `charges.${position}.amount`);
  }
  await ctx.db.insertInto("importCharges").values(rows).execute();
}

export async function createImport(ctx: Context, input: ImportInput): Promise<Saved> {
  const { id, supplierId, newSupplier } = input;
  // The proforma's account is not made the usual one: an owner approves that separately.
  if (newSupplier) await createSupplier(ctx, { ...newSupplier, id: supplierId, account: null });

  await insertHeader(ctx, input);
  await insertLines(ctx, input);
  await insertCharges(ctx, input);
  await recordStage(ctx, { importId: id, status: "quoted", reachedOn: ctx.today });
  return { id };
}
