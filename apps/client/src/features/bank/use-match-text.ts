import type { BankLine, MatchSuggestion, MatchTarget } from "@iom/core/contract/bank-lines";
import { isPaidInvoice, isTypedPayment } from "@iom/core/rules/bank/match-targets";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../../ui/use-formatter";

interface MatchText {
  getLineTitle: (line: BankLine) => string;
  getTargetTitle: (target: MatchTarget) => string;
  joinTargetTitles: (parts: readonly { target: MatchTarget }[]) => string;
  /** Whose it is, its date and what is due. */
  describeTarget: (target: MatchTarget) => string;
  describeReason: (suggestion: MatchSuggestion) => string;
}

export function useMatchText(): MatchText {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function getTargetTitle({ kind, label, costType }: MatchTarget): string {
    if (kind !== "bill") return t(`matching.kind.${kind}`, { label });
    return [t(`costs.type.${costType ?? "other"}`), label].filter(Boolean).join(", ");
  }

  function describeTarget(target: MatchTarget): string {
    const { kind, party, date, balance, depositDue, currency } = target;
    const amount = formatter.formatMoney(balance, currency);
    const isPaid = isTypedPayment(target) || kind === "transfer_fee";
    const isOwedBack = kind === "import" && !target.isDebit;
    const dueText = isPaidInvoice(target)
      ? t("matching.alreadyPaid")
      : t(isOwedBack ? "matching.owedBack" : "matching.due", { amount });
    const details = [
      party,
      kind !== "import" && formatter.formatDate(date),
      isPaid ? amount : dueText,
      depositDue &&
        t("matching.depositDue", { amount: formatter.formatMoney(depositDue, currency) }),
    ];
    return details.filter(Boolean).join(" · ");
  }

  function describeReason({ clue, fit }: MatchSuggestion): string {
    const clueText = t(`matching.clue.${clue}`);
    return clue === "fee" ? clueText : `${clueText}, ${t(`matching.fit.${fit}`)}`;
  }

  return {
    getLineTitle: (line) => line.counterparty ?? (line.reference || t("matching.line")),
    getTargetTitle,
    joinTargetTitles: (parts) => parts.map(({ target }) => getTargetTitle(target)).join(" + "),
    describeTarget,
    describeReason,
  };
}
