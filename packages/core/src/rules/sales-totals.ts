import { groupBy } from "../collections";
import { roundMoney, type Currency } from "../money/currency";
import {
  applyPercent,
  sumDecimals,
  toDecimal,
  type Decimal,
  type DecimalString,
} from "../money/decimal";

export interface PricedSalesLine {
  qty: number;
  unitPrice: DecimalString;
  discountPct: DecimalString | null;
  vatPct: DecimalString;
}

export interface VatGroup {
  vatPct: DecimalString;
  net: Decimal;
  vat: Decimal;
}

export interface SalesTotals {
  net: Decimal;
  vatGroups: VatGroup[];
  vat: Decimal;
  total: Decimal;
}

export function computeLineNet(line: PricedSalesLine, currency: Currency): Decimal {
  const gross = toDecimal(line.unitPrice).times(line.qty);
  return roundMoney(gross.minus(applyPercent(gross, line.discountPct ?? 0)), currency);
}

/** Each line's net is rounded, then VAT once per rate. */
export function computeSalesTotals(
  lines: readonly PricedSalesLine[],
  currency: Currency,
): SalesTotals {
  const linesByRate = groupBy(lines, (line) => toDecimal(line.vatPct).toString());
  const vatGroups = [...linesByRate].map(([vatPct, rateLines]) => {
    const net = sumDecimals(rateLines.map((line) => computeLineNet(line, currency)));
    return { vatPct, net, vat: roundMoney(applyPercent(net, vatPct), currency) };
  });
  const net = sumDecimals(vatGroups.map((group) => group.net));
  const vat = sumDecimals(vatGroups.map((group) => group.vat));
  return { net, vatGroups, vat, total: net.plus(vat) };
}
