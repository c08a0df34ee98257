import type { RecordKey } from "@iom/core/contract/audit";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCanCall, useCompany } from "../../data/member";
import { usePagedQuery } from "../../data/use-paged-query";
import { useNavigator } from "../../navigation/use-navigator";
import type { Action } from "../../ui/action";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { EmptyNote } from "../../ui/empty-state";
import { HistoryIcon } from "../../ui/icons";
import { QueryPlaceholder } from "../../ui/query-placeholder";
import { Section } from "../../ui/section";
import { Row } from "../../ui/stack";
import { useFormatter } from "../../ui/use-formatter";
import { useIsPainted } from "../../ui/below-fold";
import { EventRow } from "./event-row";

const PAGE_SIZE = 10;

interface HistoryListProps {
  record: RecordKey;
  onLeave?: () => void;
}

function HistoryList({ record, onLeave }: HistoryListProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { timeZone } = useCompany();
  const navigator = useNavigator();
  const canOpenLog = useCanCall("listActivity");
  const query = usePagedQuery("listHistory", {
    ...record,
    language: formatter.language,
    limit: PAGE_SIZE,
  });
  if (!query.data) return <QueryPlaceholder query={query} />;

  function openLog(): void {
    onLeave?.();
    navigator.open({ screen: "Activity", params: record });
  }

  return (
    <View>
      {query.data.length === 0 && !query.hasMore && <EmptyNote>{t("audit.empty")}</EmptyNote>}
      <View role="list">
        {query.data.map((event) => (
          <EventRow
            key={event.id}
            event={event}
            record={record}
            timeText={formatter.formatDateTime(event.at, timeZone)}
          />
        ))}
      </View>
      <Row justify="center" gap="sm" wrap>
        {query.hasMore && (
          <Button variant="quiet" label={t("common.showMore")} onPress={query.loadMore} />
        )}
        {canOpenLog && <Button variant="quiet" label={t("audit.openInLog")} onPress={openLog} />}
      </Row>
    </View>
  );
}

/** Collapsed at first, so that it adds no request to its page. */
export function HistorySection(record: RecordKey): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  // It ends its page, so it waits for the blocks above it.
  if (!useIsPainted()) return null;

  const action = {
    label: t(isOpen ? "audit.hideHistory" : "audit.showHistory"),
    onPress: () => setIsOpen(!isOpen),
  };
  return (
    <Section title={t("audit.history")} action={action}>
      {isOpen ? <HistoryList record={record} /> : <EmptyNote>{t("audit.historyHint")}</EmptyNote>}
    </Section>
  );
}

/** The history of a page that a list fills, where no section fits. */
export function useHistoryDialog(record: RecordKey): { action: Action; dialog: ReactNode } {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);
  return {
    action: { label: t("audit.history"), icon: HistoryIcon, onPress: () => setIsOpen(true) },
    dialog: isOpen && (
      <Dialog title={t("audit.history")} onClose={closeDialog}>
        <HistoryList record={record} onLeave={closeDialog} />
      </Dialog>
    ),
  };
}
