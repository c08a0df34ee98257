import { sql } from "kysely";

/** Still to be paid or refunded. A partial index has this predicate. */
export const isOpenInvoice = sql<boolean>`(kind = 'invoice' and status = 'sent' and balance <> 0)`;

export const isUnpaidInvoice = sql<boolean>`(${isOpenInvoice} and balance > 0)`;
