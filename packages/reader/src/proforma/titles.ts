import { terms } from "../text/terms";

export const INVOICE = terms`
  INVOICE, INV, FACTURE, FACTURA, FATTURA, FATURA, FAKTURA, FACTUUR, RECHNUNG
`;

export const PROFORMA_TITLE = terms`
  (?:${INVOICE} )?(?:PRO|PR6|PER) FORMA(?: ${INVOICE})?, 形式发票, 形式發票
`;

/** Anything that a supplier sends with priced goods is read as a proforma. */
export const INVOICE_TITLE = terms`
  ${PROFORMA_TITLE}, ${INVOICE}, SALES (?:CONTRACT|CONFIRMATION|ORDER), ORDER CONFIRMATION
  QUOTATION, DEVIS, AUFTRAGSBESTATIGUNG, 发票, 销售合同, 售货确认书
`;

export const PACKING_LIST_TITLE = terms`
  PACKING (?:(?:AND |& )?WEIGHT )?(?:LIST|SLIP), WEIGHT LIST, LISTE DE COLISAGE, PACKLISTE, PAKLIJST
  CEKI LISTESI, LISTA DE (?:EMPAQUE|EMBALA\w+), ROMANEIO, 装 箱 单, 裝 箱 單
`;
