import { createReading, doubtIf, type Reading } from "../../evidence";
import { listSpans, type Layout } from "../../layout/build-layout";
import { findLabels, listValueSpans } from "../../layout/labels";
import { findInSpan, sliceMatch, type Span } from "../../layout/span";
import { findBest } from "../../statistics";
import { parseMeasure } from "../../text/numbers";
import { findMatches, terms } from "../../text/terms";

const PAYMENT_LABEL = terms`
  (?:TERMS OF )?PAYMENTS?(?: (?:TERMS?|CONDITIONS?|METHOD))?, TERMS, REGLEMENT, PAIEMENT, ZAHLUNG\w*, PAGAMENTO
  PAGO, BETALING\w*, PLATNOSCI?, ODEME, 付款\S*, 支払\S*
`;

const ADVANCE = terms`
  DEPOSITS?, ADVANCED?, DOWN PAYMENT, PRE PAY\w*, PRE PAID, UP FRONT, (?:INITIAL|FIRST) PAYMENT, CWO, NOW
  (?:WITH|ON|UPON|AT|AFTER) (?:THE )?(?:ORDER\w*|P O|SIGNING|CONFIRM\w*|PLACING), (?:BEFORE|TO START) (?:MASS )?PRODUCTION
  ACOMPTE, ARRHES, A LA COMMANDE, D AVANCE, ANZAHLUNG, VORAUS\w*, VORKASSE, BEI (?:AUFTRAG|BESTELLUNG)\w*, ACCONTO
  ANTICIP\w+, ALL ORDINE, ADELANT\w+, (?:AL|DEL|COM O|NO) PEDIDO, ANTECIPAD[OA], ADIANTA\w+, SINAL, (?:COM A|NA) ENCOMENDA
  AANBETALING, VOORUIT\w*, BIJ (?:ORDER|OPDRACHT|BESTELLING), ZALICZK\w+, PRZEDPLAT\w+, PESIN\w*, AVANS, DAT COC
  定金, 订金, 预付, 訂金, 前払, 선금
`;

const REMAINDER = terms`
  BALANCE, REMAIN\w*, REST\w*, SOLDE, SALDO, KALAN, AGAINST (?!PRO|PI|ORDER), B L, L C, LETTER OF CREDIT, SIGHT, D [PA], CAD
  (?:AFTER|FROM|ON) (?:DELIVERY|INVOICE|RECEIPT|ARRIVAL), NET \d+, 余款, 尾款
`;
const BEFORE_SHIPMENT = terms`
  (?:BEFORE|PRIOR TO) (?:THE )?(?:SHIP|LOAD|DELIVER|DISPATCH|DESPATCH|COLLECT|PICK)\w*, AVANT (?:EXPEDITION|LIVRAISON|ENLEVEMENT)
  VOR (?:VERSAND|LIEFERUNG), 发货前
`;
const OTHER_RATE = terms`
  DISCOUNT, REMISE, ESCOMPTE, SKONTO, RABATT?, SCONTO, VAT, TVA, IVA, TAX, TOLERANCE, MORE OR LESS, INTEREST, PENALT\w+
`;
/** Phrases that ask for the whole amount up front when no percentage is given. */
const FULL_PREPAYMENT = terms`
  IN ADVANCE, ADVANCE (?:PAYMENT|T T), PRE PAYMENT, (?:CASH|PAYMENT|FULL) WITH ORDER, VOR(?:AUS)?KASSE, VORAUSZAHLUNG
  (?:FULL|FULLY|PAYMENT|T T|PAYABLE)\W(?:\w+\W){0,4}${BEFORE_SHIPMENT}, (?<!FREIGHT )PREPAID, A LA COMMANDE, D AVANCE
  ANTICIP(?:E|ATO|ADO), ANTECIPADO, POR ADELANTADO, VOORUITBETALING, PRZEDPLATA, PESIN, 款到发货, 全款, 前払
`;

const PERCENTAGE = /(?<![\d.,])\d{1,3}(?:[.,]\d{1,2})? ?(?:%|PCT|PER ?CENT)|%\d{1,3}/;
const CLAUSE_BREAK = /[,;+&] ?|\. | (?:AND|ET|UND|Y|E) /;
/** "T/T 30/70". */
const SPLIT = /(?<![\d/])([1-9][05]) ?\/ ?([1-9][05])(?![\d/])/;

interface Candidate {
  reading: Reading<number>;
  score: number;
}

/** The percentage due before production: 100 for full prepayment, undefined for credit terms. */
export function readDeposit(layout: Layout): Reading<number> | undefined {
  const paymentSpans = findLabels(layout.rows, PAYMENT_LABEL).flatMap((label) =>
    listValueSpans(layout, label),
  );
  const spans = listSpans(layout.rows);
  const candidates = [
    ...spans.flatMap((span) => findPercentages(span, 0)),
    ...paymentSpans.flatMap((span) => findPercentages(span, 1)),
  ];
  const best = findBest(candidates, ({ score }) => score);
  if (best && best.score > 0) return doubtIf(best.score < 2, best.reading);
  return paymentSpans.map(readSplit).find(Boolean) ?? readFullPrepayment(spans);
}

function findPercentages(span: Span, baseScore: number): Candidate[] {
  const matches = findMatches(span.folded, PERCENTAGE);
  const contexts = span.folded.split(PERCENTAGE);
  const values = matches.map(([text]) => parseMeasure(text.replace(/[^\d.,]/g, "")));
  return matches.map((match, index) => {
    const value = values[index] ?? 0;
    const clausesBefore = contexts[index]?.split(CLAUSE_BREAK) ?? [];
    // Without a break, the words between two percentages belong to the first.
    const before = index > 0 && clausesBefore.length === 1 ? "" : (clausesBefore.at(-1) ?? "");
    const after = contexts[index + 1]?.split(CLAUSE_BREAK)[0] ?? "";
    const isFirstInstalment =
      index === 0 && (value + (values[1] ?? NaN) === 100 || REMAINDER.test(contexts[1] ?? ""));
    const score =
      baseScore + scoreClause(`${before} % ${after}`, value) + Number(isFirstInstalment);
    return { reading: createReading(value, sliceMatch(span, match)), score: value > 0 ? score : 0 };
  });
}

function scoreClause(clause: string, percentage: number): number {
  if (OTHER_RATE.test(clause) || percentage > 100) return -4;
  const isAdvance = ADVANCE.test(clause) || (percentage === 100 && BEFORE_SHIPMENT.test(clause));
  if (isAdvance) return REMAINDER.test(clause) ? 2 : 4;
  return REMAINDER.test(clause) ||
    BEFORE_SHIPMENT.test(clause) ||
    percentage === 100 ||
    percentage < 10
    ? -4
    : 0;
}

function readSplit(span: Span): Reading<number> | undefined {
  const match = SPLIT.exec(span.folded);
  if (!match || Number(match[1]) + Number(match[2]) !== 100) return undefined;
  return createReading(Number(match[1]), sliceMatch(span, match));
}

function readFullPrepayment(spans: Span[]): Reading<number> | undefined {
  const span = spans.find(({ folded }) => FULL_PREPAYMENT.test(folded) && !REMAINDER.test(folded));
  const phrase = span && findInSpan(span, FULL_PREPAYMENT);
  return phrase && createReading(100, phrase);
}
