import { groupBy } from "../collections";
import { roundMoney, toMoneyString, type Currency } from "../money/currency";
import {
  applyPercent,
  sumDecimals,
  toDecimal,
  type Decimal,
  type DecimalSource,
  type DecimalString,
} from "../money/decimal";

export const VAT_TREATMENTS = ["domestic", "intra_eu", "export"] as const;

export type VatTreatment = (typeof VAT_TREATMENTS)[number];

export interface PricedSalesLine {
  qty: number;
  unitPrice: DecimalString;
  discountPct: DecimalString | null;
}

export interface TaxedLine {
  net: DecimalSource;
  vatPct: DecimalString;
}

export interface VatGroup {
  vatPct: DecimalString;
  net: DecimalString;
  vat: DecimalString;
}

export interface SalesTotals {
  netTotal: DecimalString;
  vatGroups: VatGroup[];
  vatTotal: DecimalString;
  total: DecimalString;
}

export function getLineVatPct(domesticPct: DecimalString, treatment: VatTreatment): DecimalString {
  return treatment === "domestic" ? domesticPct : "0";
}

export function computeLineNet(line: PricedSalesLine, currency: Currency): Decimal {
  const gross = toDecimal(line.unitPrice).times(line.qty);
  return roundMoney(gross.minus(applyPercent(gross, line.discountPct ?? 0)), currency);
}

/** VAT is rounded once per rate, on the sum of the rounded nets. */
export function computeVatGroups(lines: readonly TaxedLine[], currency: Currency): VatGroup[] {
  const linesByRate = groupBy(lines, (line) => toDecimal(line.vatPct).toString());
  return [...linesByRate].map(([vatPct, rateLines]) => {
    const net = toMoneyString(sumDecimals(rateLines.map((line) => line.net)), currency);
    return { vatPct, net, vat: toMoneyString(applyPercent(net, vatPct), currency) };
  });
}

export function sumVatGroups(vatGroups: VatGroup[], currency: Currency): SalesTotals {
  const net = sumDecimals(vatGroups.map((group) => group.net));
  const vat = sumDecimals(vatGroups.map((group) => group.vat));
  return {
    netTotal: toMoneyString(net, currency),
    vatGroups,
    vatTotal: toMoneyString(vat, currency),
    total: toMoneyString(net.plus(vat), currency),
  };
}

export function computeSalesTotals(lines: readonly TaxedLine[], currency: Currency): SalesTotals {
  return sumVatGroups(computeVatGroups(lines, currency), currency);
}
