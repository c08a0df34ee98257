import { SUBTOTAL, TOTAL } from "../../table/row-vocabulary";
import { classifyText, terms } from "../../text/terms";
import { ADVANCE, BALANCE } from "../terms/payment-vocabulary";

/** Things that are charged for but not delivered. */
export const SERVICE = terms`
  FREIGHT, SHIPPING, DELIVERY, POSTAGE, LIVRAISON, CARRIAGE, TRANSPORT\w*, TRUCKING, COURIER
  INSURANCE, HANDLING, FEES?, (?:SUR)?CHARGES?, COSTS?, TOOLING, SET UP, FRAIS, FRET, ASSURANCE
  \w*FRACHT\w*, VERSAND\w*, VERSICHERUNG, \w+KOSTEN, \w*ZUSCHLAG, SPESE, TRASPORTO, PORTES, FLETE
  FRETE, SEGURO, GASTOS, NAVLUN, SIGORTA, KOSZTY?, FRA[GK]T, DOPRAVA, DOCUMENTATION, FUMIGATION
  INSPECTION, CERTIFICATES?, 费, 送料
`;

export const FEE = terms`
  (?:FEES?|CHARGES?|COSTS?|FREIGHT)\W*(?:\(.*\))?$, ^FRAIS, 费$
  (?:LOGO|PRINTING) (?:MOU?LD|PLATE|SCREEN|CYLINDER)S?$, (?:EXPORT|EURO?|EINWEG) (?:PALLETS?|PALETTE[NS]?)$
`;

/** Stands for the total while nothing has been paid. */
export const BALANCE_DUE = terms`^BALANCE(?: DUE)?\W*$`;

const PACKAGING = terms`
  PACKING, PACKAGING, PALLETS?, PALETTEN?S?, PALES, EMBALLAGES?, VERPACKUNG, IMBALL\w+, EMBALA\w+
  MOU?LDS?
`;

/** What each amount after the goods can be. The first kind that matches its label wins. */
const AMOUNT_KINDS = {
  measure: terms`
    WEIGHT, [GN] W, POIDS, PESO, \w*GEWICHT, VOLUME, CBM, MEASUREMENT, EXCHANGE RATE, CAPITAL
    (?:TOTAL|N|NO OF) (?:Q TY|QUANTITY|CARTONS|CTNS|PACKAGES|PKGS|PIECES|PCS|COLLI|COLIS)
  `,
  grandTotal: terms`
    (?:GRAND|G|INVOICE|ORDER|PROFORMA|PI) TOTAL, (?:NET|TOTAL|MONTANT) (?:A PAYER|TTC), GENEL TOPLAM
    DO ZAPLATY
    TOTALE? (?:DOCUMENTO|FATTURA|FACTURA|FATURA|A PAGAR|DA PAGARE|GERAL|GENERAL|INVOICE|ORDER|PROFORMA|PAYABLE)
    (?:GESAMT|END|RECHNUNGS|BRUTTO)(?:BETRAG|SUMME), TE BETALEN, INVOICE (?:VALUE|AMOUNT)
    FINAL AMOUNT, ${TOTAL}.* (?:INCL|INCLUDING|WITH|AFTER|CIF|CFR|CNF), PAYABLE, TO PAY
  `,
  payment: terms`
    ${ADVANCE}, ${BALANCE}, (?:SECOND|FINAL) PAYMENT, PAYMENTS? (?:CREDITS|RECEIVED|MADE)
    (?<!(?:FEE|CHARGE|COST|SAMPLE)S? (?:ALREADY )?)PAID
  `,
  subtotal: terms`${SUBTOTAL}, ${TOTAL}.* (?:EXCL|EXCLUDING|BEFORE|WITHOUT|OHNE|SEM|SIN|HT)`,
  discount: terms`
    DISCOUNTS?, LESS, REBATE, CREDIT, DEDUCT\w*, REFUND, ALLOWANCE, REMISE, RABAIS, ESCOMPTE, AVOIR
    \w*RABATT?, NACHLASS, SKONTO, SCONT[OI], DESCUENTO, DTO, DESCONTOS?, KORTING, ISKONTO, INDIRIM
    COUPON, VOUCHER, 折扣, 优惠, 值引
  `,
  charge: terms`
    ${SERVICE}, VAT, TAX, TAXES, TVA, IVA, IMPOSTA, MWST, UST, \w+STEUER, BTW, KDV, [CSI]?GST, 税
  `,
  total: terms`${TOTAL}, AMOUNT(?: DUE)?, (?:FOB|CIF|CFR|NET|CONTRACT) VALUE`,
  packaging: PACKAGING,
};

export type AmountKind = keyof typeof AMOUNT_KINDS;

export function classifyAmount(foldedLabel: string): AmountKind | undefined {
  return classifyText(foldedLabel, AMOUNT_KINDS);
}
