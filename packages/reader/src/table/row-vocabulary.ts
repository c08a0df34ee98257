import type { Row } from "../layout/build-layout";
import { terms } from "../text/terms";

export const FREE_OF_CHARGE = terms`
  FREE, F O C, NO CHARGE, N C, N C V, GRATIS, GRATUITS?, OFFERTS?, OMAGGIO, KOSTENLOS, SIN CARGO
  BEDELSIZ, 免费, 赠送, 赠品
`;

const CARRIED_FORWARD = terms`
  (?:CARRIED|BROUGHT|CARRY) (?:FORWARD|OVER|FWD), [BC]/F, PAGE (?:SUB )?TOTAL, A REPORTER
  (?<!(?:TEST|TESTING|INSPECTION|AUDIT|LAB) )REPORT
  UBERTRAG, RIPORTO, A RIPORTARE, SUMA Y SIGUE, SUMA ANTERIOR, A TRANSPORTAR, Z PRZENIESIENIA
  承前页, 转下页
`;

export const SUBTOTAL = terms`
  ${CARRIED_FORWARD}, SUB TOTAA?L[E]?, SOUS TOTAL, ZWISCHENSUMME, ARA TOPLAM
  (?:GOODS|FOB|EXW) VALUE, ZWISCHENTOTAL, UNTAXED, VALUE OF GOODS, WARENWERT, POSITIONSSUMME
  IMPONIBILE, BASE IMPONIBLE, TAXABLE, 小计, 小計, 소계
`;

export const TOTAL = terms`
  TOTAA?L[ES]?, TTL, GESAMT\w*, \w*SUMME, (?:END|RECHNUNGS|NETTO|BRUTTO)BETRAG, TOTAALBEDRAG, TOPLAM
  RAZEM, SUMA, CELKEM, TONG CONG, 合计, 合計, 总计, 總計, 总金额, 总值, 합계
`;

const LEADING_TOTAL = terms`^[^A-Z]*(?:[A-Z]{1,12}\W+)?(?:${SUBTOTAL}|${TOTAL})`;

export function isTotalRow(row: Row): boolean {
  return row.spans.some((span) => LEADING_TOTAL.test(span.folded));
}
