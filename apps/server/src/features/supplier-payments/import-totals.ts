// Subqueries for a query over `imports`. Each sum is in the import's currency.
import type { DecimalString } from "@iom/core/money/decimal";
import { sql } from "kysely";

/** Payments less refunds. */
export const paidTotal = sql<DecimalString>`(
  select coalesce(sum(amount), 0) from supplier_payments where import_id = imports.id
)`;

/** Payments alone. */
export const sentTotal = sql<DecimalString>`(
  select coalesce(sum(amount), 0) from supplier_payments where import_id = imports.id and amount > 0
)`;

export const creditedTotal = sql<DecimalString>`(
  select coalesce(sum(amount), 0) from supplier_credits where import_id = imports.id
)`;
