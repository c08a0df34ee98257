import type { BankLine } from "@iom/core/contract/bank-lines";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Column } from "../../ui/list/columns";
import { Stack } from "../../ui/stack";
import { Status } from "../../ui/status";
import { Caption } from "../../ui/text";
import { SPACE, type Tone } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";
import { hasMatches } from "./has-matches";
import { LineAmount } from "./line-amount";
import { useMatchText } from "./use-match-text";

/** What the line is matched with, or else what is suggested and why. */
function MatchSummary({ line }: { line: BankLine }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { joinTargetTitles, describeReason } = useMatchText();

  function summarizeLine(): { tone?: Tone; label: string; note?: string } {
    const { status, matches, suggestions, unmatchedAmount, currency } = line;
    const [suggestion] = suggestions;
    if (status === "set_aside") return { label: t("matching.status.set_aside") };
    if (status === "matched") {
      return { tone: "success", label: joinTargetTitles(matches) || t("matching.status.matched") };
    }
    if (hasMatches(line)) {
      const note = formatter.formatMoney(unmatchedAmount, currency);
      return { tone: "warning", label: t("matching.leftToMatch"), note };
    }
    if (!suggestion) return { label: t("matching.noSuggestion") };
    if (suggestions.length > 1) {
      return { tone: "warning", label: t("matching.choiceCount", { count: suggestions.length }) };
    }
    const label = joinTargetTitles(suggestion.parts);
    return { tone: "info", label, note: describeReason(suggestion) };
  }

  const { note, ...status } = summarizeLine();
  return (
    <Stack style={{ width: "100%" }}>
      <Status {...status} />
      {note !== undefined && <Caption style={{ paddingLeft: SPACE.lg }}>{note}</Caption>}
    </Stack>
  );
}

export function useLineColumns(): Column<BankLine>[] {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getLineTitle } = useMatchText();
  return [
    {
      title: t("common.date"),
      width: 100,
      sort: "date",
      slot: "status",
      render: (line) => formatter.formatDate(line.date),
    },
    { title: t("matching.line"), flex: 2, slot: "title", render: getLineTitle },
    {
      title: t("matching.reference"),
      flex: 2,
      slot: "subtitle",
      isOptional: true,
      render: (line) => line.counterparty && line.reference,
    },
    {
      title: t("matching.match"),
      flex: 2.2,
      slot: "note",
      render: (line) => <MatchSummary line={line} />,
    },
    {
      title: t("common.amount"),
      width: 120,
      align: "right",
      sort: "amount",
      slot: "value",
      render: (line) => <LineAmount line={line} />,
    },
  ];
}
