import { createFieldError } from "../errors";
import { toMoneyString, type Currency } from "../money/currency";
import {
  roundDecimal,
  sumDecimals,
  toDecimal,
  UNIT_PRICE_SCALE,
  type DecimalString,
} from "../money/decimal";
import {
  computeLineNet,
  computeVatGroups,
  sumVatGroups,
  type PricedSalesLine,
  type SalesTotals,
  type TaxedLine,
  type VatGroup,
} from "./sales-totals";

/** Only `returned` restocks. `price_only` leaves the units with the store, to be credited again. */
export const CREDIT_REASONS = ["returned", "not_returned", "price_only"] as const;

export type CreditReason = (typeof CREDIT_REASONS)[number];

/** An invoice line, with what its credit notes have left. */
export interface CreditableLine extends Omit<PricedSalesLine, "qty"> {
  remainingQty: number;
  remainingNet: DecimalString;
  hasPriceCredit: boolean;
}

export interface CreditRequest {
  qty: number;
  reason: CreditReason;
  /** For `price_only`: what comes off each unit. */
  unitReduction: DecimalString | null;
}

export function getCreditedPrice(line: CreditableLine): Omit<PricedSalesLine, "qty"> {
  const { unitPrice, discountPct, remainingQty, remainingNet } = line;
  if (!line.hasPriceCredit) return { unitPrice, discountPct };
  const reducedPrice = roundDecimal(toDecimal(remainingNet).div(remainingQty), UNIT_PRICE_SCALE);
  return { unitPrice: reducedPrice.toString(), discountPct: null };
}

/**
 * Units are credited at the price that the store still bears, and the last ones take all that is
 * left. `qty` must be between 1 and `line.remainingQty`.
 */
export function priceCreditLine(
  line: CreditableLine,
  { qty, reason, unitReduction }: CreditRequest,
  currency: Currency,
): PricedSalesLine & { net: DecimalString } {
  if (reason === "price_only") {
    const reduction = { qty, unitPrice: unitReduction ?? "0", discountPct: null };
    return { ...reduction, net: toMoneyString(computeLineNet(reduction, currency), currency) };
  }
  const priced = { qty, ...getCreditedPrice(line) };
  const net = computeLineNet(priced, currency);
  const takesRemainder = qty === line.remainingQty || net.gt(line.remainingNet);
  return { ...priced, net: toMoneyString(takesRemainder ? line.remainingNet : net, currency) };
}

/** Throws a field error under `path` when `request` credits more than is left of `line`. */
export function assertCreditable(
  line: CreditableLine,
  request: CreditRequest,
  path: string,
  currency: Currency,
): void {
  if (request.qty === 0) return;
  if (request.qty > line.remainingQty) {
    throw createFieldError(`${path}.qty`, "exceeds_creditable_qty", { maximum: line.remainingQty });
  }
  if (toDecimal(priceCreditLine(line, request, currency).net).gt(line.remainingNet)) {
    throw createFieldError(`${path}.unitReduction`, "exceeds_creditable_amount");
  }
}

/** What is left of each of an invoice's rates after `creditedGroups`. */
export function subtractVatGroups(
  invoiceGroups: readonly VatGroup[],
  creditedGroups: readonly VatGroup[],
  currency: Currency,
): VatGroup[] {
  return invoiceGroups.map((group) => {
    const credits = creditedGroups.filter((credit) => credit.vatPct === group.vatPct);
    const subtractCredits = (key: "net" | "vat"): DecimalString => {
      const credited = sumDecimals(credits.map((credit) => credit[key]));
      return toMoneyString(toDecimal(group[key]).minus(credited), currency);
    };
    return { vatPct: group.vatPct, net: subtractCredits("net"), vat: subtractCredits("vat") };
  });
}

/** A rate's VAT never exceeds what is left of it, and its last credit takes all of that. */
export function computeCreditTotals(
  lines: readonly TaxedLine[],
  remainingGroups: readonly VatGroup[],
  currency: Currency,
): SalesTotals {
  const vatGroups = computeVatGroups(lines, currency).map((group) => {
    const remaining = remainingGroups.find(({ vatPct }) => vatPct === group.vatPct) ?? group;
    const takesRemainder =
      toDecimal(group.net).eq(remaining.net) || toDecimal(group.vat).gt(remaining.vat);
    return takesRemainder ? { ...group, vat: remaining.vat } : group;
  });
  return sumVatGroups(vatGroups, currency);
}
