import { groupBy } from "../../collections";
import type { CalendarDate } from "../../dates";
import { toMoneyString } from "../../money/currency";
import { sumDecimals, toDecimal, type DecimalString } from "../../money/decimal";
import {
  BOOKING_DELAY_DAYS,
  isLikelyDuplicate,
  isTypedPayment,
  isWithinDays,
  type TargetFacts,
} from "./match-targets";
import { proposeAmounts, type AmountFit } from "./propose-amounts";
import { TargetIndex } from "./target-index";
import { tokenizeText, type Token } from "./text-search";
import { getUnmatchedPart, isDebit, type Transfer } from "./transfer";

const MAX_SUGGESTION_COUNT = 5;
const FEE_WORDS = new Set(
  "CHARGE CHARGES COM COMM COMMISSION COMMISSIONS FEE FEES FRAIS".split(" "),
);
/** A fee is below this share of its transfer. */
const MAX_FEE_SHARE = "0.1";

/** What led to the targets. */
export const MATCH_CLUES = ["reference", "name", "amount", "fee"] as const;

type MatchClue = (typeof MATCH_CLUES)[number];

export interface LineFacts extends Transfer {
  date: CalendarDate;
  reference: string;
  counterparty: string | null;
  unmatchedAmount: DecimalString;
}

export interface Suggestion<Target> {
  clue: MatchClue;
  fit: AmountFit;
  fee: DecimalString;
  parts: { target: Target; amount: DecimalString | null }[];
}

interface Query {
  date: CalendarDate;
  transfer: Transfer;
  tokens: readonly Token[];
}

/** One suggestion for all of `targets` together, or none where the line cannot pay them so. */
function suggestTargets<Target extends TargetFacts>(
  { transfer }: Query,
  clue: MatchClue,
  [first, ...others]: readonly Target[],
): Suggestion<Target>[] {
  if (!first || others.some((target) => target.currency !== first.currency)) return [];
  const { fit, fee, amounts } = proposeAmounts(transfer, [first, ...others]);
  const parts = [first, ...others]
    .map((target, index) => ({ target, amount: amounts[index] ?? null }))
    .filter(({ amount }) => amount === null || toDecimal(amount).gt(0));
  if (parts.length === 0) return [];
  return [{ clue, fit, parts, fee: toMoneyString(fee, transfer.currency) }];
}

function isFitting({ fit }: Suggestion<unknown>): boolean {
  return fit !== "different";
}

/** Each target that the amount fits. A payment typed around that date hides what it would double. */
function suggestEach<Target extends TargetFacts>(
  query: Query,
  clue: MatchClue,
  targets: readonly Target[],
): Suggestion<Target>[] {
  const suggestFitting = (candidates: readonly Target[]): Suggestion<Target>[] =>
    candidates.flatMap((target) => suggestTargets(query, clue, [target])).filter(isFitting);
  const recentPayments = targets.filter((target) => isLikelyDuplicate(target, query.date));
  const links = suggestFitting(recentPayments);
  const coveredIds = new Set(links.flatMap(({ parts }) => parts[0]?.target.paidIds ?? []));
  const others = targets.filter(
    ({ targetId, paidIds }) => ![targetId, ...paidIds].some((id) => coveredIds.has(id)),
  );
  const fitting = [...links, ...suggestFitting(others)];
  const exact = fitting.filter(({ fit }) => fit === "exact");
  return exact.length > 0 ? exact : fitting;
}

function isFeeFor({ transfer, tokens }: Query, target: TargetFacts): boolean {
  if (!target.isDebit || !tokens.some((token) => FEE_WORDS.has(token.text))) return false;
  const rate = target.currency === transfer.currency ? 1 : target.expectedRate;
  if (rate === null) return true;
  const maxFee = toDecimal(target.balance).times(rate).times(MAX_FEE_SHARE);
  return toDecimal(transfer.amount).abs().lt(maxFee);
}

function suggestFees<Target extends TargetFacts>(
  query: Query,
  targets: readonly Target[],
): Suggestion<Target>[] {
  return targets
    .filter((target) => target.kind === "transfer_fee" && isFeeFor(query, target))
    .filter((target) => isWithinDays(target.date, query.date, BOOKING_DELAY_DAYS))
    .flatMap((target) => suggestTargets(query, "fee", [target]));
}

/** The cited invoices, imports and bills: together, or as a choice where they share a reference. */
function suggestUnpaid<Target extends TargetFacts>(
  query: Query,
  citedGroups: readonly Target[][],
): Suggestion<Target>[] {
  const groups = citedGroups.map((group) =>
    group.filter((target) => target.paidIds.length === 0 && !isFeeFor(query, target)),
  );
  const together = suggestTargets(query, "reference", groups.flat());
  const isAmbiguous = together.length === 0 || groups.some((group) => group.length > 1);
  if (together.some(isFitting) || !isAmbiguous) return together;
  return groups.flat().flatMap((target) => suggestTargets(query, "reference", [target]));
}

function suggestMatches<Target extends TargetFacts>(
  query: Query,
  index: TargetIndex<Target>,
): Suggestion<Target>[] {
  const { date, transfer, tokens } = query;
  const citedGroups = index.findCited(tokens);
  const cited = citedGroups.flat();

  const fittingCited = suggestEach(query, "reference", cited);
  if (fittingCited.length > 0) return fittingCited;

  const payables = cited.filter((target) => target.kind !== "transfer_fee");
  const unpaid = suggestUnpaid(query, citedGroups);
  const fittingSplit = [
    ...suggestTargets(query, "reference", payables.filter(isTypedPayment)),
    ...suggestTargets(query, "reference", payables),
    ...unpaid,
  ].find(isFitting);
  if (fittingSplit) return [fittingSplit];

  const mistyped = payables
    .filter((target) => isLikelyDuplicate(target, date) && !isFeeFor(query, target))
    .flatMap((target) => suggestTargets(query, "reference", [target]));
  const byReference = [...suggestFees(query, cited), ...mistyped, ...unpaid];

  const byName = index.findParties(tokens).flatMap((party) => {
    const oldestInvoices = index.findOldestInvoices(party, transfer);
    return [
      ...suggestEach(query, "name", index.findByParty(party, transfer, date)),
      ...suggestTargets(query, "name", oldestInvoices),
    ];
  });
  if (byReference.length + byName.length > 0) return [...byReference, ...byName];

  // An amount that many records share says nothing.
  const sameAmount = index.findByAmount(transfer, date, MAX_SUGGESTION_COUNT);
  return [...suggestEach(query, "amount", sameAmount), ...suggestFees(query, index.transfers)];
}

/** Indexes `targets` once. The function gives a line's suggestions, the likeliest first. */
export function createSuggester<Target extends TargetFacts>(
  targets: readonly Target[],
): (line: LineFacts) => Suggestion<Target>[] {
  const debits = new TargetIndex(targets.filter((target) => target.isDebit));
  const credits = new TargetIndex(targets.filter((target) => !target.isDebit));

  return (line) => {
    const query = {
      date: line.date,
      transfer: getUnmatchedPart(line, line.unmatchedAmount),
      tokens: tokenizeText(`${line.counterparty ?? ""} ${line.reference}`),
    };
    const index = isDebit(line) ? debits : credits;
    return suggestMatches(query, index).slice(0, MAX_SUGGESTION_COUNT);
  };
}

/**
 * The lines whose only suggestion has both the reference and the exact amount. Lines that compete
 * for a target are left out, unless they add up to it, as a deposit and a balance do.
 */
export function selectCertain<Line extends { suggestions: Suggestion<TargetFacts>[] }>(
  lines: readonly Line[],
): Line[] {
  const listParts = (line: Line): Suggestion<TargetFacts>["parts"] =>
    line.suggestions.flatMap((suggestion) => suggestion.parts);
  const candidates = lines.filter(
    ({ suggestions: [first, second] }) =>
      first?.clue === "reference" && first.fit === "exact" && !second,
  );

  const contested = new Set<TargetFacts>();
  for (const [target, claims] of groupBy(candidates.flatMap(listParts), (part) => part.target)) {
    const claimed = sumDecimals(claims.map((claim) => claim.amount ?? 0));
    if (claims.length > 1 && !claimed.eq(target.balance)) contested.add(target);
  }
  return candidates.filter((line) => !listParts(line).some((part) => contested.has(part.target)));
}
