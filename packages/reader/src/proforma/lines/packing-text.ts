import { createReading, type Reading } from "../../evidence";
import { sliceMatch, type Span } from "../../layout/span";
import { keepDigits } from "../../text/fold-text";
import { parseMeasure } from "../../text/numbers";
import { findMatches, terms } from "../../text/terms";
import { CARTON_UNITS, UNITS } from "../../text/units";
import { computeBoxCm3, convertToCm3, DIMENSIONS } from "./dimensions";

/** What a line's free text says about its cartons. */
export interface PackingNote {
  pack: Reading<number> | undefined;
  /** The folded phrase that gives `pack`, which names its unit. */
  packPhrase: string;
  cartonCount: Reading<number> | undefined;
  cartonCm3: Reading<number> | undefined;
}

/** The 3 of "m3/ctn" is no count. */
const COUNT = terms`(?<!\d[.,]?)(?!(?<=M|FT)3\D)(\d{1,2}[.,]\d{3}|\d{1,5})(?![.,]?\d)`;
const PER = terms`/, PER, PAR, POR, PRO, JE, IN, IM, TO, X, W`;
const CARTON = terms`
  (?:(?:AN?|ONE|EACH|1) )?(?:(?:MASTER|OUTER|EXPORT|M) )?${CARTON_UNITS}, MASTER, OUTER
`;

export const CARTON_OF_PHRASE = terms`${CARTON} (?:OF|DE|DA|A|MIT|COM|CON|VAN|PO|C/) ${COUNT}(?! [X*] \d)(?: ${UNITS})?`;

/** Each captures the number of units in a carton. */
const PACK_PHRASES = [
  terms`${COUNT} (?:${UNITS} )?${PER} ${CARTON}`,
  terms`(?:${UNITS}|QTY) ${PER} ${CARTON} [:=]? ${COUNT}`,
  CARTON_OF_PHRASE,
  terms`
    (?:(?:CASE|MASTER|CARTON|CTN) (?:PACK|QTY)|PCB|COLISAGE|VP?E(?!\d*-)|KOLI ICI|装箱数|装箱量|入数) [:=]? ${COUNT}
  `,
  // "CAR" and "C/T" mean cartons only between two counts: "48 CAR @ 36 PC".
  terms`(?:${CARTON}|(?<=\d )(?:CAR|C/T)) [X@] ${COUNT}(?! [X*] \d)(?: ${UNITS})?`,
  terms`${CARTON} [:=] ${COUNT} ${UNITS}`,
  // An inner box of 12 in a carton of 144: "12/144PCS".
  terms`^(?:\d{1,4}/){1,2}${COUNT} ${UNITS}$`,
];
const CARTON_COUNT_PHRASE = terms`
  ${COUNT} (?:CARTONS?|CTNS?|KARTONS?|COLIS|COLLI|CAJAS|CAIXAS|KOLI|箱)
`;
const VOLUME_PHRASES = [
  terms`(\d{1,2}[.,]\d+) (?:CBM|M3|CU FT|CFT|')`,
  terms`(?:CBM|CU FT|VOLUME)(?: ${PER} ${CARTON})? [:=]? (\d{1,2}[.,]\d+)`,
  terms`CTN/([1-9]\.\d+)$`,
];
const OUTER_CARTON = terms`
  CARTONS?, CARTON[EI], CTNS?, KARTON\w*, MEAS\w*, MASTER, OUTER, COLIS, CAJA, CAIXA, KOLI, CASE, 箱
`;
/** How far before a size its carton must be named, in characters. */
const MAX_CARTON_DISTANCE = 28;

export function readPackingNote(texts: Span[]): PackingNote {
  const packs = PACK_PHRASES.flatMap((phrase) => findCounts(texts, phrase));
  // In "12pcs/box, 144pcs/ctn" the box is an inner one.
  const pack = packs.find(({ phrase }) => OUTER_CARTON.test(phrase)) ?? packs[0];
  return {
    pack: pack?.count,
    packPhrase: pack?.phrase ?? "",
    cartonCount: findCounts(texts, CARTON_COUNT_PHRASE)[0]?.count,
    cartonCm3: texts.map(readCartonSize).find(Boolean) ?? texts.map(readCartonVolume).find(Boolean),
  };
}

export function mentionsPacking(foldedText: string): boolean {
  return PACK_PHRASES.some((phrase) => phrase.test(foldedText));
}

function findCounts(texts: Span[], pattern: RegExp): { phrase: string; count: Reading<number> }[] {
  return texts.flatMap((text) =>
    findMatches(text.folded, pattern).map((match) => ({
      phrase: match[0],
      count: createReading(Number(keepDigits(match[1] ?? "")), sliceMatch(text, match)),
    })),
  );
}

/** A size counts only after a word for carton: any other is the product's own. */
function readCartonSize(note: Span): Reading<number> | undefined {
  const match = findMatches(note.folded, DIMENSIONS).find(({ index }) =>
    OUTER_CARTON.test(note.folded.slice(Math.max(0, index - MAX_CARTON_DISTANCE), index)),
  );
  if (!match) return undefined;
  const cartonCm3 = computeBoxCm3(match.slice(1).map(parseMeasure), [match[0]]);
  return createReading(cartonCm3, sliceMatch(note, match));
}

function readCartonVolume(note: Span): Reading<number> | undefined {
  const [match] = VOLUME_PHRASES.flatMap((phrase) => findMatches(note.folded, phrase));
  if (!match || !OUTER_CARTON.test(note.folded)) return undefined;
  // Taiwanese exporters give cubic feet with a foot mark, or bare: "48 PCS/CTN/2.41'".
  const unitHint = match[0].replace(/'|^CTN/, " CFT ");
  return createReading(
    convertToCm3(parseMeasure(match[1] ?? ""), unitHint),
    sliceMatch(note, match),
  );
}
