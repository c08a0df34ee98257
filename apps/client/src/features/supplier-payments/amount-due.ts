import type { Import } from "@iom/core/contract/imports";
import type { ImportBalance } from "@iom/core/contract/supplier-payments";
import { isStageReached } from "@iom/core/lifecycles/import-lifecycle";
import { toDecimal, type DecimalString } from "@iom/core/money/decimal";
import { isHidden, type Hidden } from "@iom/core/permissions";

/** False for a figure that the member may not see. */
export function isOwed(amount: DecimalString | Hidden): amount is DecimalString {
  return !isHidden(amount) && toDecimal(amount).gt(0);
}

/** What the next payment should be: the rest of the deposit until shipment, else the balance. */
export function findAmountDue(
  { status }: Import,
  { depositDue, balance }: ImportBalance,
): DecimalString | undefined {
  if (!isStageReached(status, "shipped") && isOwed(depositDue)) return depositDue;
  return isOwed(balance) ? balance : undefined;
}
