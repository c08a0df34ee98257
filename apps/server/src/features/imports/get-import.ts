import type { Import } from "@iom/core/contract/imports";
import { checkBankDetails } from "@iom/core/rules/bank-check";
import type { Context } from "../../context";
import { listImportContainers } from "../containers/read-containers";
import { findStoredFile } from "../files/stored-files";
import { findAcknowledgements } from "../payment-drafts/read-acknowledgements";
import { getSupplier } from "../suppliers/read-suppliers";
import { importEta } from "./list-imports";

function listLines(ctx: Context, importId: string): Promise<Import["lines"]> {
  return ctx.db
    .selectFrom("importLines")
    .innerJoin("products", "products.id", "productId")
    .selectAll("importLines")
    .select("sku")
    .where("importId", "=", importId)
    .orderBy("position")
    .execute();
}

function listCharges(ctx: Context, importId: string): Promise<Import["charges"]> {
  return ctx.db
    .selectFrom("importCharges")
    .selectAll()
    .where("importId", "=", importId)
    .orderBy("position")
    .execute();
}

function listStages(ctx: Context, importId: string): Promise<Import["stages"]> {
  return ctx.db
    .selectFrom("importStages")
    .selectAll()
    .where("importId", "=", importId)
    .orderBy("status")
    .execute();
}

export async function getImport(ctx: Context, id: string): Promise<Import> {
  const header = await ctx.db
    .selectFrom("imports")
    .selectAll()
    .select(importEta)
    .where("id", "=", id)
    .executeTakeFirstOrThrow();

  const supplier = await getSupplier(ctx, header.supplierId);
  const bank = {
    accountNumber: header.bankAccountNumber,
    swift: header.bankSwift,
    beneficiary: header.bankBeneficiary,
  };

  return {
    ...header,
    supplierName: supplier.name,
    supplierCountry: supplier.country,
    bank,
    bankCheck: checkBankDetails(bank, supplier.accounts, header.currency),
    acknowledgement: (await findAcknowledgements(ctx, [id])).get(id) ?? null,
    proformaFile: await findStoredFile(ctx, header.proformaFileKey, "proforma"),
    lines: await listLines(ctx, id),
    charges: await listCharges(ctx, id),
    stages: await listStages(ctx, id),
    containers: await listImportContainers(ctx, id),
  };
}
