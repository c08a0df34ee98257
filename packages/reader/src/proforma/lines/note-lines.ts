import { findInSpan, removePrefix, sliceSpan, type Span } from "../../layout/span";
import { LEADING_CODE, resemblesCode } from "../../text/codes";
import { terms } from "../../text/terms";
import { UNITS } from "../../text/units";
import { mentionsPacking } from "./packing-text";

const CODE_LABEL = terms`
  (?:ITEM|ART|ARTICLE|ARTIKEL|PART|PRODUCT|MODEL|STYLE|CAT) (?:NO|NR|NUMBER|NUMMER|CODE|#), SKU, REF
  REFERENCE, P/N, MODEL, STYLE, (?<!(?:HS|HSN|TARIFF|CUSTOMS|BAR) )CODE?, CODIGO, ART
  ^(?:ITEM|ARTICLE)(?= :), 货号, 型号
`;
const CODE = /^[A-Z\d]{1,4}(?: \d+){1,2}$|^[A-Z\d][A-Z\d./_-]*[A-Z\d]/;

/** Starts a line that is about the goods' packing or customs, not what they are. */
const NOTE_LABEL = terms`
  ^\W*(?:PACK(?:ING|AGING|AGE|ED)?|VERPACKUNG|CONDITIONNEMENT|EMBALAJE|EMBALAGEM|IMBALLO|ORIGINE?|TOTAL) :
  ^\W*(?:(?:MASTER )?(?:CARTON|CTN|CASE) (?:SIZE|MEAS|DIM\w*|:)|PACK(?:ED|ING) \d+|MEAS|KARTONMAS+E?|[GN] W|CBM)
  ^\W*(?:HS|HSN|HTS|NCM|EAN|GTIN|ZOL+TARIF\w*|(?:CUSTOMS )?TARIFF|COMMODITY CODE|COUNTRY OF ORIGIN|URSPRUNG\w*)
  ^\W*(?:LIEFER(?:TERMIN|ZEIT|DATUM)|(?:DELIVERY|SHIP) (?:DATE|TIME|WEEK)|LEAD TIME|DELAI) :
  ^\W*(?:SCHEDULE B|ECCN|COO) :, ^\W*\d+ (?:CTNS|CARTONS)\W*$
`;
/** "GW-154" and "HS-2210" are product codes, not a weight and a tariff number. */
const PREFIXED_CODE = /^[A-Z]{2,3}-\d{2,5}[A-Z]?(?: (?!KG)|$)/;
const PACKING_WORD = terms`
  ${UNITS}X?, PER, PAR, POR, PRO, PACK\w*, MASTER, OUTER, INNER, EXPORT, SIZE, MEAS, CUFT, CBM, QTY
  POLYBAG, PCB, COLISAGE, VPE, KARTON\w+, DIM\w*, MEDIDAS?, CAR
`;

export function findLabelledCode(lines: Span[]): Span | undefined {
  for (const line of lines) {
    const label = CODE_LABEL.exec(line.folded);
    if (!label) continue;
    const labelEnd = label.index + label[0].length;
    const valueStart = labelEnd + line.folded.slice(labelEnd).search(/[^ .:#]|$/);
    const code = findInSpan(sliceSpan(line, valueStart), CODE);
    if (code && resemblesCode(code.folded)) return code;
  }
  return undefined;
}

/** "Art. No. F630 Vacuum flask" is a description once its code is removed. */
export function removeLabelledCode(line: Span): Span {
  const code = CODE_LABEL.exec(line.folded)?.index === 0 ? findLabelledCode([line]) : undefined;
  if (!code) return line;
  const codeEnd = line.folded.indexOf(code.folded) + code.folded.length;
  const rest = removePrefix(sliceSpan(line, codeEnd), /^[ ,:-]*/);
  return /^[A-Z][^:]*[A-Z]{3}[^:]*$/.test(rest.folded) && !isNote(rest) ? rest : line;
}

export function isNote(line: Span): boolean {
  const isCodeLine =
    CODE_LABEL.exec(line.folded)?.index === 0 && findLabelledCode([line]) !== undefined;
  const hasNoteLabel = NOTE_LABEL.test(line.folded) && !PREFIXED_CODE.test(line.folded);
  if (isCodeLine || hasNoteLabel) return true;
  const words = line.folded.match(/[A-Z]{3,}/g) ?? [];
  return words.every((word) => PACKING_WORD.test(word)) && mentionsPacking(line.folded);
}

/** A line that holds a code without a label, alone or before a note. */
export function isBareCodeLine(line: Span): boolean {
  const rest = removePrefix(line, LEADING_CODE);
  return (
    rest !== line &&
    (rest.text === "" || isNote(rest)) &&
    !mentionsPacking(line.folded.split(" ")[0] ?? "")
  );
}
