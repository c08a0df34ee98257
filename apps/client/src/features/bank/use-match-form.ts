import {
  MatchFields,
  type BankLine,
  type MatchSuggestion,
  type MatchTarget,
} from "@iom/core/contract/bank-lines";
import { toMatchValues, type MatchDraft } from "@iom/core/contract/bank-suggestions";
import { NonNegativeAmount, PositiveAmount } from "@iom/core/contract/fields";
import { isPaidInvoice, overpaysInvoice } from "@iom/core/rules/bank/match-targets";
import { proposeAddition } from "@iom/core/rules/bank/propose-addition";
import { getUnmatchedPart, type Transfer } from "@iom/core/rules/bank/transfer";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useForm, type DraftOf, type Form } from "../../ui/form/use-form";
import { useLineActions } from "./use-line-actions";

export interface MatchForm extends MatchDraft {
  form: Form<DraftOf<typeof MatchFields>>;
  /** What is left of the line. */
  transfer: Transfer;
  chooseSuggestion: (suggestion: MatchSuggestion) => void;
  addTarget: (target: MatchTarget) => void;
  removeTarget: (target: MatchTarget) => void;
}

/** Starts from the suggestion when there is just one. Among several, the person chooses. */
export function useMatchForm(line: BankLine): MatchForm {
  const { id, version, suggestions } = line;
  const { confirmMatches } = useLineActions();
  const transfer = getUnmatchedPart(line, line.unmatchedAmount);
  const initialDraft = suggestions.length === 1 ? suggestions[0] : undefined;
  const [targets, setTargets] = useState(initialDraft?.parts.map((part) => part.target) ?? []);
  const form = useForm({
    schema: MatchFields,
    initialValues: toMatchValues(initialDraft),
    onSubmit(fields) {
      const allowsOverpayment = targets.some((target, index) =>
        overpaysInvoice(target, fields.parts[index]?.amount),
      );
      const allowsPaidInvoices = targets.some(isPaidInvoice);
      return confirmMatches([{ ...fields, allowsOverpayment, allowsPaidInvoices, id, version }]);
    },
  });

  const values = useWatch({ control: form.control });
  const fee = NonNegativeAmount.safeParse(values.fee).data ?? "0";
  const parts = targets.map((target, index) => ({
    target,
    amount: PositiveAmount.safeParse(values.parts?.[index]?.amount).data ?? null,
  }));

  function setDraft(draft: MatchDraft): void {
    setTargets(draft.parts.map((part) => part.target));
    form.reset(toMatchValues(draft));
  }

  const listOtherParts = (target: MatchTarget): MatchDraft["parts"] =>
    parts.filter((part) => part.target.id !== target.id);
  return {
    form,
    transfer,
    fee,
    parts,
    chooseSuggestion: setDraft,
    addTarget: (target) =>
      setDraft(proposeAddition(transfer, { fee, parts: listOtherParts(target) }, target)),
    removeTarget: (target) => setDraft({ fee, parts: listOtherParts(target) }),
  };
}
