import type { Import } from "@iom/core/contract/imports";
import type { ImportBalance } from "@iom/core/contract/supplier-payments";
import type { DecimalString } from "@iom/core/money/decimal";
import { isDepositPayable, isOwed } from "@iom/core/rules/import-balance";

/** What the next payment should be: the rest of the deposit until shipment, else the balance. */
export function findAmountDue(
  { status }: Import,
  { depositDue, balance }: ImportBalance,
): DecimalString | undefined {
  if (isDepositPayable(status) && isOwed(depositDue)) return depositDue;
  return isOwed(balance) ? balance : undefined;
}
