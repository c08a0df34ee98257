import type { BankLineDetails } from "@iom/core/contract/bank-lines";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDisabledReason } from "../../data/member";
import { useQuery } from "../../data/use-query";
import { toRecord, type RouteProps } from "../../navigation/routes";
import { useNavigator } from "../../navigation/use-navigator";
import type { OptionalAction } from "../../ui/action";
import { EmptyNote } from "../../ui/empty-state";
import { FormScreen } from "../../ui/form/form-screen";
import { RecordPicker } from "../../ui/form/record-picker";
import { CheckIcon, ChevronRightIcon, PlusIcon, SearchIcon } from "../../ui/icons";
import { LoadingScreen } from "../../ui/loading-screen";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { useFormatter } from "../../ui/use-formatter";
import { hasMatches } from "./has-matches";
import { LineLayout } from "./line-layout";
import { MatchParts } from "./match-parts";
import { MatchSuggestions } from "./match-suggestions";
import { useCostAction } from "./use-cost-action";
import { useLineActions } from "./use-line-actions";
import { useMatchForm } from "./use-match-form";
import { useMatchText } from "./use-match-text";

interface LineViewProps {
  line: BankLineDetails;
  title: string;
  subtitle: string;
  nextAction: OptionalAction;
}

function UnmatchedLine({ line, nextAction, ...header }: LineViewProps): ReactNode {
  const { t } = useTranslation();
  const { getTargetTitle, describeTarget } = useMatchText();
  const { getSetAsideAction, getUndoAction } = useLineActions();
  const disabledReason = useDisabledReason("confirmBankMatches");
  const [isSearching, setIsSearching] = useState(false);
  const match = useMatchForm(line);
  const costEntry = useCostAction(line);

  const setAsideAction = getSetAsideAction([line]);
  const hasSuggestions = line.suggestions.length > 0;
  const hasParts = match.parts.length > 0;
  const startSearch = (): void => setIsSearching(true);
  const addAction = { label: t("common.add"), icon: PlusIcon, onPress: startSearch };
  const submitAction = hasParts
    ? { label: t("matching.confirm"), icon: CheckIcon }
    : { label: t("matching.search"), icon: SearchIcon, onPress: startSearch };
  return (
    <FormScreen
      {...header}
      form={match.form}
      submitAction={{ ...submitAction, disabledReason }}
      actions={[(hasSuggestions || hasParts) && setAsideAction, getUndoAction(line), nextAction]}
      isFullWidth
    >
      <LineLayout line={line}>
        {(hasSuggestions || !hasParts) && (
          <MatchSuggestions
            suggestions={line.suggestions}
            match={match}
            setAsideAction={setAsideAction}
            costAction={costEntry.action}
          />
        )}
        {hasParts && <MatchParts match={match} addAction={addAction} />}
      </LineLayout>
      {costEntry.dialog}
      {isSearching && (
        <RecordPicker
          title={t("matching.searchTitle")}
          endpoint="listMatchTargets"
          query={{ lineId: line.id }}
          describe={(target) => ({ label: getTargetTitle(target), detail: describeTarget(target) })}
          onSelect={match.addTarget}
          onClose={() => setIsSearching(false)}
        />
      )}
    </FormScreen>
  );
}

function SettledLine({ line, nextAction, ...header }: LineViewProps): ReactNode {
  const { t } = useTranslation();
  const { getBringBackAction, getUndoAction } = useLineActions();
  const actions = [getBringBackAction([line]), getUndoAction(line)];
  return (
    <Screen {...header} primaryAction={nextAction} actions={actions}>
      <LineLayout line={line}>
        {!hasMatches(line) && (
          <Section title={t("matching.match")}>
            <EmptyNote>{t("matching.setAsideHint")}</EmptyNote>
          </Section>
        )}
      </LineLayout>
    </Screen>
  );
}

export function BankLineScreen({ route }: RouteProps<"BankLine">): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigator = useNavigator();
  const query = useQuery("getBankLine", { id: route.params.id });
  const line = query.data;
  if (!line) return <LoadingScreen title={t("matching.line")} query={query} />;

  const { nextUnmatchedId } = line;
  const view = {
    line,
    // The reference is shown whole under the amount.
    title: line.counterparty ?? t("matching.line"),
    subtitle: formatter.formatDate(line.date),
    nextAction: nextUnmatchedId !== null && {
      label: t("matching.next"),
      icon: ChevronRightIcon,
      onPress: () => navigator.replace(toRecord("BankLine", nextUnmatchedId)),
    },
  };
  if (line.status !== "unmatched") return <SettledLine {...view} />;
  // The form starts again when the cached line or its suggestions turn out to be outdated.
  return (
    <UnmatchedLine key={JSON.stringify([line.id, line.version, line.suggestions])} {...view} />
  );
}
