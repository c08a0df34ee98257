import { randomUUID } from "node:crypto";
import { groupBy } from "@iom/core/collections";
import { CountryCode, CurrencyCode, Email, LongText, Name } from "@iom/core/contract/fields";
import { BankCode, SwiftCode } from "@iom/core/contract/suppliers";
import { checkBankDetails, listChangedFields } from "@iom/core/rules/bank-check";
import { isInvalidIban } from "@iom/core/rules/bank-codes";
import type { SpreadsheetRow } from "@iom/core/spreadsheets";
import { toComparisonKey } from "@iom/core/text";
import { z } from "zod";
import type { Context } from "../../context";
import { lockAllRows, type RowChanges } from "../../db/records";
import {
  insertAccountRows,
  saveSupplierRows,
  type AccountRow,
  type SupplierRow,
} from "../suppliers/supplier-rows";
import type { Importer, ImportPlan } from "./importer";
import { mergeValues } from "./merge-values";
import { createUniqueCheck, parseRows, requireFields } from "./parse-rows";
import { preferActive } from "./prefer-active";
import type { NumberedRow, RowLog } from "./row-log";
import { listChangeSteps, splitIntoSteps } from "./write-steps";

const SupplierValues = z.object({
  name: Name,
  country: CountryCode.optional(),
  currency: CurrencyCode.optional(),
  email: Email.optional(),
  notes: LongText.optional(),
  accountNumber: BankCode.optional(),
  swift: SwiftCode.optional(),
  beneficiary: Name.optional(),
});

type Row = z.output<typeof SupplierValues> & NumberedRow;

interface AccountContext {
  supplier: SupplierRow;
  /** The supplier's accounts of every status. */
  accounts: readonly AccountRow[];
  isOwner: boolean;
}

/** The account that `row` adds. Only an owner's file approves one, and only a supplier's first. */
function planAccount(
  row: Row,
  { supplier, accounts, isOwner }: AccountContext,
  log: RowLog,
): AccountRow | null {
  const hasDetails = (row.accountNumber ?? row.swift ?? row.beneficiary) !== undefined;
  if (!hasDetails || !requireFields(row, ["accountNumber"], log)) return null;

  const { accountNumber, swift = null, beneficiary = null } = row;
  const details = { accountNumber, swift, beneficiary };
  const { verdict } = checkBankDetails(details, accounts, supplier.currency);
  if (verdict === "same") return null;

  const known = accounts.filter((account) => listChangedFields(details, account).length === 0);
  if (known.length > 0) {
    const isPending = known.some((account) => account.status === "pending");
    log.addWarning(row, "accountNumber", isPending ? "account_pending" : "account_retired");
    return null;
  }

  const status = isOwner && accounts.length === 0 ? "approved" : "pending";
  if (verdict === "changed") log.addWarning(row, "accountNumber", "account_changed");
  else if (status === "pending") log.addWarning(row, "accountNumber", "account_pending");
  if (isInvalidIban(accountNumber)) log.addWarning(row, "accountNumber", "invalid_iban");
  const { id: supplierId, currency } = supplier;
  return { id: randomUUID(), supplierId, currency, status, ...details };
}

async function planRows(
  ctx: Context,
  rows: readonly SpreadsheetRow[],
  log: RowLog,
): Promise<ImportPlan> {
  const suppliers = await ctx.db
    .selectFrom("suppliers")
    .select(["id", "version", "name", "country", "currency", "email", "notes", "isArchived"])
    .execute();
  const storedAccounts = await ctx.db.selectFrom("supplierAccounts").selectAll().execute();
  const suppliersByName = groupBy(suppliers, ({ name }) => toComparisonKey(name));
  const accountsBySupplier = groupBy(storedAccounts, (account) => account.supplierId);
  const isOwner = ctx.actor.permissions.includes("owner");
  const isUnique = createUniqueCheck("name", log);
  const changes: RowChanges<SupplierRow> = { created: [], updated: [] };
  const newAccounts: AccountRow[] = [];

  function addAccount(row: Row, supplier: SupplierRow): boolean {
    const accounts = accountsBySupplier.get(supplier.id) ?? [];
    const account = planAccount(row, { supplier, accounts, isOwner }, log);
    if (account) newAccounts.push(account);
    return account !== null;
  }

  for await (const row of parseRows(SupplierValues, rows, log)) {
    const nameKey = toComparisonKey(row.name);
    if (!isUnique(row, nameKey)) continue;
    const [stored, ...namesakes] = preferActive(suppliersByName.get(nameKey) ?? []);

    if (namesakes.length > 0) {
      log.addError(row, "name", "ambiguous_name");
    } else if (stored) {
      const { name, country, currency, email, notes } = row;
      const { merged, changedKeys } = mergeValues(stored, {
        name,
        country,
        currency,
        email,
        notes,
      });
      if (changedKeys.length > 0) changes.updated.push(merged);
      if (stored.isArchived) log.addWarning(row, "name", "archived");
      const hasNewAccount = addAccount(row, merged);
      log.addExistingRow(row, hasNewAccount ? [...changedKeys, "accountNumber"] : changedKeys);
    } else if (requireFields(row, ["country", "currency"], log)) {
      const { name, country, currency, email = null, notes = null } = row;
      const supplier = {
        id: randomUUID(),
        version: 1,
        name,
        country,
        currency,
        email,
        notes,
        isArchived: false,
      };
      changes.created.push(supplier);
      addAccount(row, supplier);
      log.addCreatedRow();
    }
  }
  return {
    steps: [
      ...listChangeSteps(changes, (batch) => saveSupplierRows(ctx, batch)),
      ...splitIntoSteps(newAccounts, (batch) => insertAccountRows(ctx, batch)),
    ],
  };
}

export const supplierImporter: Importer = {
  lockRecords: (ctx) => lockAllRows(ctx, "suppliers"),
  planRows,
};
