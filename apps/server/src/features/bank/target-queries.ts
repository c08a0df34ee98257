import type { MatchTarget } from "@iom/core/contract/bank-lines";
import type { CalendarDate } from "@iom/core/dates";
import type { DecimalString } from "@iom/core/money/decimal";
import type { MatchKind } from "@iom/core/rules/bank/match-targets";
import { sql, type RawBuilder } from "kysely";
import { creditedTotal, paidTotal } from "../supplier-payments/import-totals";

/** Given records in any state, or all that are open, with the payments dated within a period. */
export type TargetScope = { ids: readonly string[] } | { from: CalendarDate; to: CalendarDate };

export interface TargetRow
  extends
    Pick<MatchTarget, "targetId" | "label" | "party" | "date" | "ownerKind" | "ownerId">,
    Partial<Pick<MatchTarget, "currency" | "costType">> {
  /** What is left to match: negative for money out, and zero once nothing is. */
  amount: DecimalString;
  references: string[];
  paidIds?: string[];
  isCash?: boolean;
  ownRate?: DecimalString | null;
  /** On an import, for its deposit. */
  terms?: Record<"total" | "paid" | "credited", DecimalString> & {
    depositPct: DecimalString | null;
  };
}

function selectInvoices(scope: TargetScope): RawBuilder<TargetRow> {
  return sql`
    select invoice.id as target_id, number as label, stores.name as party, issued_on as date,
      'invoice' as owner_kind, invoice.id as owner_id, balance as amount,
      json_build_array(number) as references
    from sales_docs invoice join stores on stores.id = store_id
    where kind = 'invoice' and status = 'sent'
      and ${"ids" in scope ? sql`invoice.id = any(${scope.ids})` : sql`balance <> 0`}
    order by due_on, seq
  `;
}

function filterPayments(scope: TargetScope): RawBuilder<boolean> {
  return "ids" in scope
    ? sql`payment.id = any(${scope.ids})`
    : sql`paid_on between ${scope.from} and ${scope.to}`;
}

function selectPayments(scope: TargetScope): RawBuilder<TargetRow> {
  const isOpen = sql`
    reversed_at is null and not exists (select from bank_matches where payment_id = payment.id)
  `;
  // Of a typed reference, only a cheque's or a transfer's number is distinctive.
  return sql`
    select payment.id as target_id, array_to_string(paid.numbers, ', ') as label,
      stores.name as party, paid_on as date, 'invoice' as owner_kind, paid.ids[1] as owner_id,
      case when ${isOpen} then amount else 0 end as amount,
      array_remove(paid.numbers || substring(reference from '[0-9]{6,}'), null) as references,
      paid.ids as paid_ids, method = 'cash' as is_cash
    from payments payment join stores on stores.id = store_id, lateral (
      select array_agg(number order by seq) as numbers, array_agg(invoice.id order by seq) as ids
      from payment_allocations join sales_docs invoice on invoice.id = sales_doc_id
      where payment_id = payment.id
    ) paid
    where ${filterPayments(scope)} and ${"ids" in scope ? sql`true` : isOpen}
    order by paid_on, payment.seq
  `;
}

function selectImports(scope: TargetScope): RawBuilder<TargetRow> {
  // Positive when the supplier owes a refund, as in `computeRefundDue`.
  const amount = sql`case when status = 'cancelled' then paid else paid + credited - total end`;
  // `offset 0` keeps the planner from running the sums again wherever they are named.
  return sql`
    select imports.id as target_id, ref as label, suppliers.name as party, imports.currency,
      coalesce(
        (select min(reached_on) from import_stages where import_id = imports.id),
        imports.created_at::date
      ) as date,
      'import' as owner_kind, imports.id as owner_id, array[ref] as references,
      ${amount} as amount,
      json_build_object(
        'total', total::text, 'depositPct', deposit_pct::text,
        'paid', paid::text, 'credited', credited::text
      ) as terms
    from imports join suppliers on suppliers.id = supplier_id,
      lateral (select ${paidTotal} as paid, ${creditedTotal} as credited offset 0) totals
    where ${"ids" in scope ? sql`imports.id = any(${scope.ids})` : sql`${amount} <> 0`}
    order by imports.seq
  `;
}

function selectSupplierPayments(
  scope: TargetScope,
  isOpen: RawBuilder<boolean>,
): RawBuilder<TargetRow> {
  return sql`
    select payment.id as target_id, ref as label, suppliers.name as party, paid_on as date,
      imports.currency, 'import' as owner_kind, import_id as owner_id, array[ref] as references,
      case when ${isOpen} then -amount else 0 end as amount,
      base_amount / amount as own_rate, array[import_id] as paid_ids
    from supplier_payments payment
    join imports on imports.id = import_id join suppliers on suppliers.id = supplier_id
    where ${filterPayments(scope)}
    order by paid_on, payment.created_at
  `;
}

/** What no bank line has paid of the cost entry `bill`. A transfer's fee is paid with its transfer. */
export const unpaidBillAmount = sql<DecimalString>`case
  when bill.supplier_payment_id is not null then 0
  when exists (select from bank_matches where fee_entry_id = bill.id) then 0
  else sign(bill.amount) * greatest(abs(bill.amount) - (
    select coalesce(sum(amount), 0) from bank_matches where cost_entry_id = bill.id
  ), 0)
end`;

function selectBills(scope: TargetScope): RawBuilder<TargetRow> {
  const isOpen = sql`not is_estimate and ${unpaidBillAmount} <> 0`;
  // A bill has no supplier. Its label may hold a name, and the bill's own number.
  return sql`
    select bill.id as target_id, coalesce(number, bill_of_lading_number, ref) as label,
      bill.label as party, type as cost_type, billed_on as date, bill.currency, fx_rate as own_rate,
      case when container_id is null then 'import' else 'container' end as owner_kind,
      coalesce(container_id, import_id) as owner_id,
      case when is_estimate then 0 else -${unpaidBillAmount} end as amount,
      array_remove(
        array[number, bill_of_lading_number, ref, substring(bill.label from '[^ ]*[0-9]{3}[^ ]*')],
        null
      ) as references
    from cost_entries bill
    left join containers on containers.id = container_id left join imports on imports.id = import_id
    where ${"ids" in scope ? sql`bill.id = any(${scope.ids})` : isOpen}
    order by billed_on, bill.seq
  `;
}

const hasNoTransfer = sql<boolean>`not exists (
  select from bank_matches where supplier_payment_id = payment.id and kind <> 'transfer_fee'
)`;

export const TARGET_QUERIES: Record<MatchKind, (scope: TargetScope) => RawBuilder<TargetRow>> = {
  invoice: selectInvoices,
  payment: selectPayments,
  import: selectImports,
  supplier_payment: (scope) => selectSupplierPayments(scope, hasNoTransfer),
  // A bank may charge several fees for one transfer.
  transfer_fee: (scope) => selectSupplierPayments(scope, sql`amount > 0`),
  bill: selectBills,
};
