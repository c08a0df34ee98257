import { groupBy } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import type { Page } from "@iom/core/contract/paging";
import type { PaymentDraft } from "@iom/core/contract/payment-drafts";
import { toCalendarDate } from "@iom/core/dates";
import { AppError } from "@iom/core/errors";
import { LIMITS } from "@iom/core/limits";
import { toMoneyString } from "@iom/core/money/currency";
import type { DecimalString } from "@iom/core/money/decimal";
import { checkBankDetails, type BankDetails } from "@iom/core/rules/bank-check";
import { resolvePayee } from "@iom/core/rules/payee";
import { getDraftStatus, type DraftFacts } from "@iom/core/rules/payment-drafts";
import { buildTransferReference } from "@iom/core/rules/transfer-formats";
import { sql } from "kysely";
import { jsonBuildObject } from "kysely/helpers/postgres";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";
import { fetchPage } from "../../db/paging";
import { buildSearchCondition } from "../../db/search";
import { creditedTotal, paidTotal, sentTotal } from "../supplier-payments/import-totals";
import { findAcknowledgements } from "./read-acknowledgements";

type DraftQuery = Partial<InputOf<"listPaymentDrafts">> & { id?: string };

interface DraftRow
  extends DraftFacts, Omit<PaymentDraft, "preparedOn" | "status" | "reference" | "payee"> {
  createdAt: Date;
  supplierId: string;
  /** The import's details as they are now. */
  bank: BankDetails;
}

// Refunds are left out, so that a draft that was paid stays so.
const paidSince = sql<DecimalString>`${sentTotal} - draft.paid_before`;
const importBalance = sql<DecimalString>`imports.total - ${paidTotal} - ${creditedTotal}`;

async function fetchDraftRows(ctx: Context, query: DraftQuery): Promise<Page<DraftRow>> {
  const { id, importId, filter, search = "", offset = 0, limit = LIMITS.pageSize } = query;
  const supplier = { table: "suppliers", idColumn: "supplierId" };
  const drafts = ctx.db
    .selectFrom("paymentDrafts as draft")
    .innerJoin("imports", "imports.id", "draft.importId")
    .innerJoin("suppliers", "suppliers.id", "imports.supplierId")
    .selectAll("draft")
    .select((eb) => [
      "imports.ref as importRef",
      "imports.status as importStatus",
      "imports.currency as importCurrency",
      "imports.supplierId",
      "suppliers.name as supplierName",
      "suppliers.country as supplierCountry",
      paidSince.as("paidSince"),
      importBalance.as("importBalance"),
      jsonBuildObject({
        accountNumber: eb.ref("imports.bankAccountNumber"),
        swift: eb.ref("imports.bankSwift"),
        beneficiary: eb.ref("imports.bankBeneficiary"),
      }).as("bank"),
    ])
    .where((eb) => eb.and({ "draft.id": id, "draft.importId": importId ?? undefined }))
    .$if(filter === "paid", (builder) => builder.where("draft.amount", "<=", paidSince))
    .$if(filter === "unpaid", (builder) => builder.where("draft.amount", ">", paidSince))
    .where(await buildSearchCondition(ctx, search, "imports", supplier))
    .orderBy("draft.createdAt", "desc")
    .orderBy("draft.id");
  return fetchPage(drafts, { ...query, offset, limit });
}

/** Checks each draft's bank details again, against the supplier's accounts as they are now. */
export async function listPaymentDrafts(
  ctx: Context,
  query: DraftQuery,
): Promise<Page<PaymentDraft>> {
  const { items: rows, nextOffset } = await fetchDraftRows(ctx, query);
  const importIds = rows.map((row) => row.importId);
  const acknowledgements = await findAcknowledgements(ctx, importIds);
  const accounts = await ctx.db
    .selectFrom("supplierAccounts")
    .selectAll()
    .where("supplierId", "=", anyOf(rows.map((row) => row.supplierId)))
    .orderBy("createdAt")
    .execute();
  const accountsBySupplier = groupBy(accounts, (account) => account.supplierId);

  const items = rows.map((row) => {
    const supplierAccounts = accountsBySupplier.get(row.supplierId) ?? [];
    const payee = resolvePayee({
      ...row,
      bankCheck: checkBankDetails(row.bank, supplierAccounts, row.importCurrency),
      acknowledgement: acknowledgements.get(row.importId) ?? null,
    });
    const status = getDraftStatus(row, payee);
    return {
      ...row,
      status,
      amount: toMoneyString(row.amount, row.currency),
      preparedOn: toCalendarDate(row.createdAt, ctx.company.timeZone),
      reference: buildTransferReference(row.importRef, row.purpose),
      payee: status === "ready" && typeof payee === "object" ? payee : null,
    };
  });
  return { items, nextOffset };
}

export async function getPaymentDraft(ctx: Context, id: string): Promise<PaymentDraft> {
  const [draft] = (await listPaymentDrafts(ctx, { id })).items;
  if (!draft) throw new AppError("not_found");
  return draft;
}
