import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Outbox } from "../../data/outbox";
import { listDependents, type OutboxEntry } from "../../data/outbox-entry";
import type { Action } from "../../ui/action";
import { Button } from "../../ui/button";
import { useConfirm } from "../../ui/confirm";
import { Row } from "../../ui/stack";

interface EntryActionsProps {
  outbox: Outbox;
  entry: OutboxEntry;
  primaryAction?: Action;
}

export function EntryActions({ outbox, entry, primaryAction }: EntryActionsProps): ReactNode {
  const { t } = useTranslation();
  const askConfirmation = useConfirm();

  async function discardEntry(): Promise<void> {
    const count = listDependents(outbox.entries.getValue(), [entry]).length;
    const isConfirmed = await askConfirmation({
      title: t("outbox.discardTitle"),
      message:
        count > 0 ? t("outbox.discardWithDependents", { count }) : t("common.discard.message"),
      confirmLabel: t("outbox.discard"),
      isDestructive: true,
    });
    if (isConfirmed) await outbox.discardEntry(entry);
  }

  return (
    <Row gap="sm" align={primaryAction?.disabledReason ? "flex-start" : "stretch"} wrap>
      {primaryAction && <Button variant="primary" {...primaryAction} />}
      {entry.refusal && entry.refusal.code !== "version_conflict" && (
        <Button label={t("common.retry")} onPress={() => outbox.retryEntry(entry)} />
      )}
      <Button label={t("outbox.discard")} isDestructive onPress={discardEntry} />
    </Row>
  );
}
