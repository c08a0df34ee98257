/** The words that labels, headings and terms are most often made of. */
const COMMON_WORDS = new Set(
  `
  ACCOUNT ADDRESS ADVANCE AFTER AGAINST AMOUNT AND ARRIVAL BALANCE BANK BEFORE BENEFICIARY BIC BILL
  BOARD BOOKING BUYER BY CARTON CARTONS CBM CHARGE CHARGES CNY CODE COMPANY CONTAINER CONTRACT COPY
  CORRESPONDENT COST CTN CTNS DATE DELIVERY DEPOSIT DESCRIPTION DETAILS DISCHARGE DISCOUNT DUE EUR
  EXPORT FEE FOB FREIGHT GOODS GRAND GROSS HOLDER IBAN IMPORT IN INFORMATION INSURANCE INTERMEDIARY
  INVOICE ISSUE ITEM LADEN LADING LESS LIMITED LIST LOADING MOULD NAME NET NO NUMBER OCEAN OF ON
  ORDER OUR PACKING PAYMENT PCS PCT PER PLACE PORT PRICE PRODUCT PROFORMA QTY QUANTITY RECEIPT RELEASE
  RMB SALES SEA SELLER SHIPMENT SHIPPED SHIPPING SIZE SWIFT TELEX TERM TERMS THE TOTAL TRADE UNIT
  USD VALUE VESSEL VOLUME VOY VOYAGE WEIGHT WITH
  `.split(/\s+/),
);

/** Repairs the spacing that recognition gives common words: "TOTALAMOUNT", "Loa ding". */
export function restoreSpaces(text: string): string {
  return text
    .replace(/\b([A-Za-z]+) (?=([A-Za-z]+))/g, (spaced, start: string, end: string) =>
      start.length + end.length > 4 && COMMON_WORDS.has((start + end).toUpperCase())
        ? start
        : spaced,
    )
    .replace(/[A-Za-z]{6,40}/g, (letters) => splitIntoWords(letters)?.join(" ") ?? letters);
}

function splitIntoWords(letters: string): string[] | undefined {
  if (letters === "") return [];
  for (let length = letters.length; length >= 2; length--) {
    const word = letters.slice(0, length);
    const otherWords =
      COMMON_WORDS.has(word.toUpperCase()) && splitIntoWords(letters.slice(length));
    if (otherWords) return [word, ...otherWords];
  }
  return undefined;
}
