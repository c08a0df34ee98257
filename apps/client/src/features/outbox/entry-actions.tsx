import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Outbox, OutboxEntry } from "../../data/outbox";
import { Button } from "../../ui/button";
import { useConfirm } from "../../ui/confirm";
import { Row } from "../../ui/stack";

export function EntryActions({ outbox, entry }: { outbox: Outbox; entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation();
  const askConfirmation = useConfirm();

  async function discardEntry(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("outbox.discardTitle"),
      message: t("common.discard.message"),
      confirmLabel: t("outbox.discard"),
      isDestructive: true,
    });
    if (isConfirmed) await outbox.removeEntry(entry);
  }

  return (
    <Row gap="sm" wrap>
      <Button label={t("common.retry")} onPress={() => outbox.retryEntry(entry)} />
      <Button label={t("outbox.discard")} isDestructive onPress={discardEntry} />
    </Row>
  );
}
