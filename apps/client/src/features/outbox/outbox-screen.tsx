import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import useSWRImmutable from "swr/immutable";
import { getMemberCache } from "../../data/member-cache";
import { listBlockedEntries } from "../../data/outbox-entry";
import { useObservable } from "../../data/use-observable";
import { outboxEntries } from "../../data/writes";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { FORM_MAX_WIDTH } from "../../ui/form/form-screen";
import { CircleCheckIcon } from "../../ui/icons";
import { Screen } from "../../ui/screen";
import { Stack } from "../../ui/stack";
import { EntrySection } from "./entry-section";

const PAGE_SIZE = 20;

/** The parked changes, which need a decision, then the others in the order that they are sent. */
export function OutboxScreen(): ReactNode {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  // The cache holds the names of the records that the changes cite.
  const { isLoading } = useSWRImmutable("response-cache", () => getMemberCache()?.cache.load());
  const entries = useObservable(outboxEntries);
  const blockedEntries = new Set(listBlockedEntries(entries));
  const sortedEntries = [
    ...entries.filter((entry) => entry.refusal),
    ...entries.filter((entry) => !entry.refusal),
  ];

  return (
    <Screen title={t("outbox.title")}>
      {entries.length === 0 && (
        <EmptyState icon={CircleCheckIcon} title={t("outbox.empty")} hint={t("outbox.emptyHint")} />
      )}
      <Stack gap="xxl" style={{ maxWidth: FORM_MAX_WIDTH }}>
        {sortedEntries.slice(0, isLoading ? 0 : shownCount).map((entry) => (
          <EntrySection key={entry.id} entry={entry} isBlocked={blockedEntries.has(entry)} />
        ))}
        {entries.length > shownCount && (
          <Button
            label={t("common.showMore")}
            onPress={() => setShownCount(shownCount + PAGE_SIZE)}
          />
        )}
      </Stack>
    </Screen>
  );
}
