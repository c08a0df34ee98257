import type { MatchSuggestion } from "@iom/core/contract/bank-lines";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { OptionalAction } from "../../ui/action";
import { Button } from "../../ui/button";
import { EmptyNote } from "../../ui/empty-state";
import { OptionRow } from "../../ui/option-row";
import { Section } from "../../ui/section";
import { Row } from "../../ui/stack";
import { SPACE } from "../../ui/theme";
import type { MatchForm } from "./use-match-form";
import { useMatchText } from "./use-match-text";

interface MatchSuggestionsProps {
  suggestions: readonly MatchSuggestion[];
  match: MatchForm;
  /** Offered where there is no suggestion. */
  setAsideAction: OptionalAction;
  /** Offered where no suggestion fits the amount. */
  costAction: OptionalAction;
}

function joinTargetIds({ parts }: Pick<MatchSuggestion, "parts">): string {
  return parts.map((part) => part.target.id).join();
}

export function MatchSuggestions({
  suggestions,
  match,
  setAsideAction,
  costAction,
}: MatchSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const { joinTargetTitles, describeReason, describeTarget } = useMatchText();
  const hasChoice = suggestions.length > 1;

  function renderSuggestion(suggestion: MatchSuggestion): ReactNode {
    const details = hasChoice ? suggestion.parts.map((part) => describeTarget(part.target)) : [];
    return (
      <OptionRow
        key={joinTargetIds(suggestion)}
        label={joinTargetTitles(suggestion.parts)}
        detail={[describeReason(suggestion), ...details].join("\n")}
        isSelected={joinTargetIds(suggestion) === joinTargetIds(match)}
        onPress={() => match.chooseSuggestion(suggestion)}
      />
    );
  }

  return (
    <Section
      title={t(hasChoice ? "matching.chooseOne" : "matching.suggestions")}
      action={suggestions.length === 0 && setAsideAction}
    >
      {suggestions.map(renderSuggestion)}
      {suggestions.length === 0 && <EmptyNote>{t("matching.noSuggestionHint")}</EmptyNote>}
      {suggestions.every(({ fit }) => fit === "different") && costAction && (
        <Row style={{ paddingTop: SPACE.sm }}>
          <Button {...costAction} />
        </Row>
      )}
    </Section>
  );
}
