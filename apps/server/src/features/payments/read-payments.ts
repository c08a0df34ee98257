import type { InputOf } from "@iom/core/contract/api";
import type { Page } from "@iom/core/contract/paging";
import type { Payment } from "@iom/core/contract/payments";
import { sql, type SelectQueryBuilder } from "kysely";
import type { Context } from "../../context";
import { fetchPage } from "../../db/paging";
import type { DB } from "../../db/schema.generated";
import { selectBankLineId } from "../bank/matched-records";

const allocations = sql<Payment["allocations"]>`(
  select json_agg(
    json_build_object('invoiceId', invoice.id, 'number', number, 'amount', allocation.amount::text)
    order by invoice.seq
  )
  from payment_allocations allocation join sales_docs invoice on invoice.id = sales_doc_id
  where payment_id = payments.id
)`;

function selectPayments(ctx: Context): SelectQueryBuilder<DB, "payments" | "stores", Payment> {
  return ctx.db
    .selectFrom("payments")
    .innerJoin("stores", "stores.id", "storeId")
    .select(["payments.id", "storeId", "stores.name as storeName"])
    .select(["method", "paidOn", "amount", "reference", allocations.as("allocations")])
    .select(selectBankLineId("paymentId", "payments.id").as("bankLineId"))
    .select(sql<boolean>`reversed_at is not null`.as("isReversed"));
}

export function listPayments(ctx: Context, query: InputOf<"listPayments">): Promise<Page<Payment>> {
  const invoicePaymentIds = ctx.db
    .selectFrom("paymentAllocations")
    .select("paymentId")
    .where("salesDocId", "=", query.invoiceId);
  const payments = selectPayments(ctx)
    .$if(query.invoiceId !== null, (builder) =>
      builder.where("payments.id", "in", invoicePaymentIds),
    )
    .orderBy("paidOn", "desc")
    .orderBy("seq", "desc");
  return fetchPage(payments, query);
}

export function getPayment(ctx: Context, id: string): Promise<Payment> {
  return selectPayments(ctx).where("payments.id", "=", id).executeTakeFirstOrThrow();
}
