import { terms } from "./terms";

/** The word that ends the label of a number or a code. */
export const NUMBER_WORD = terms`NUMBER, NUMERO, NUMMER, NUMER, NOMOR, NUM, NBR, N\.?[O0], NR, N\.?°, #`;

const MAX_CODE_LENGTH = 32;

/** A product code as the first word of a text. A size such as "500ML" or "28-35" is none. */
export const LEADING_CODE =
  /^(?=\S*\d)(?!X?\d[\d.,X*/-]*(?:ML|CL|L|MM|CM|M|G|KG|OZ|W|V|MAH|PCS?|PK|GSM|INCH)\b|\d+[X*]\d)(?:[A-Z][A-Z\d./_-]{2,}|\d{4,}(?= [A-Z]{4}|$)|\d[A-Z\d./_-]{5,})(?=:? |$)/;

/** "HM-0339T", "TLV 90-640/S" and "8812" are codes; "Bath towel 70x140" is not. */
export function resemblesCode(foldedText: string): boolean {
  const words = foldedText.replace(/- /g, "-").split(" ");
  const isCompact = words.length <= 2 || (words.length === 3 && !/[A-Z]{5}/.test(foldedText));
  return isCompact && foldedText.length <= MAX_CODE_LENGTH && /\d|[A-Z][-_][A-Z]/.test(foldedText);
}
