import { toDecimal, type DecimalString } from "../money/decimal";
import type { MatchKind } from "../rules/bank/match-targets";
import { LineMatchInput, type BankLine, type MatchSuggestion } from "./bank-lines";

/** An amount is null until it is known. */
export type MatchDraft = Pick<MatchSuggestion, "fee" | "parts">;

interface MatchValues {
  fee: DecimalString | null;
  parts: { kind: MatchKind; targetId: string; amount: DecimalString | null }[];
}

export function toMatchValues({ fee, parts }: MatchDraft = { fee: "0", parts: [] }): MatchValues {
  return {
    fee: toDecimal(fee).eq(0) ? null : fee,
    parts: parts.map(({ target: { kind, targetId }, amount }) => ({ kind, targetId, amount })),
  };
}

/** The input that confirms a line's first suggestion, which must have all its amounts. */
export function acceptSuggestion({ id, version, suggestions }: BankLine): LineMatchInput {
  return LineMatchInput.parse({ ...toMatchValues(suggestions[0]), id, version });
}
