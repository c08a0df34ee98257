import { randomUUID } from "node:crypto";
import type { ImportFields } from "@iom/core/contract/imports";
import { createFieldError } from "@iom/core/errors";
import { assertWholeMinorUnits, toMoneyString } from "@iom/core/money/currency";
import {
  computeImportTotal,
  computeLineAmount,
  computeStockQty,
} from "@iom/core/rules/import-totals";
import type { Insertable } from "kysely";
import type { Context } from "../../context";
import { insertRows } from "../../db/records";
import type { ImportLines, Imports } from "../../db/schema.generated";
import { assertStoredFiles } from "../files/stored-files";
import { createSupplier } from "../suppliers/create-supplier";
import { linkProducts } from "../suppliers/supplier-products";

// The steps that creating and editing an import share.

type ImportInput = ImportFields & { id: string };

export type LineRow = Insertable<ImportLines> & { id: string };

/** The proforma's account is not made the usual one: an owner approves that separately. */
export async function createNewSupplier(
  ctx: Context,
  { supplierId, newSupplier }: ImportInput,
): Promise<void> {
  if (newSupplier) await createSupplier(ctx, { ...newSupplier, id: supplierId, account: null });
}

export function toHeaderRow(input: ImportInput): Insertable<Imports> & { id: string } {
  const { id, supplierId, ref, currency, incoterm, depositPct, bank } = input;
  const total = computeImportTotal(input);
  if (total.lt(0)) throw createFieldError("charges", "negative_total");
  return {
    id,
    supplierId,
    ref,
    currency,
    incoterm,
    depositPct,
    total: toMoneyString(total, currency),
    bankAccountNumber: bank.accountNumber,
    bankSwift: bank.swift,
    bankBeneficiary: bank.beneficiary,
  };
}

/** Creates the products that the lines lack. The import's header must exist. */
export async function prepareLineRows(ctx: Context, input: ImportInput): Promise<LineRow[]> {
  const { id: importId, currency } = input;
  return (await linkProducts(ctx, input)).map((line, position) => ({
    ...line,
    id: line.id ?? randomUUID(),
    importId,
    position,
    qty: computeStockQty(line),
    amount: toMoneyString(computeLineAmount(line, currency), currency),
  }));
}

export async function insertCharges(
  ctx: Context,
  { id: importId, currency, charges }: ImportInput,
): Promise<void> {
  if (charges.length === 0) return;
  const rows = charges.map((charge, position) => ({
    ...charge,
    id: charge.id ?? randomUUID(),
    importId,
    position,
  }));
  for (const { amount, position } of rows) {
    assertWholeMinorUnits(amount, currency, `charges.${position}.amount`);
  }
  await ctx.db.insertInto("importCharges").values(rows).execute();
}

export async function attachPackingLists(
  ctx: Context,
  { id: importId, packingListFileKeys }: ImportInput,
): Promise<void> {
  await assertStoredFiles(ctx, packingListFileKeys, "proforma");
  const rows = packingListFileKeys.map((fileKey) => ({ importId, fileKey }));
  await insertRows(ctx, "importFiles", rows);
}
