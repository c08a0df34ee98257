import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany, useDisabledReason } from "../../data/member";
import { writes } from "../../data/writes";
import { listActions, type Action } from "../../ui/action";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { useConfirm } from "../../ui/confirm";
import { Section } from "../../ui/section";
import { Row, Stack } from "../../ui/stack";
import { Status } from "../../ui/status";
import { Caption, Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";
import type { ConnectionControls } from "./use-bank-connection";

const STATUS_TONES = {
  syncing: "info",
  synced: "success",
  refused: "warning",
  unavailable: "warning",
} as const;

interface OutageBannerProps {
  status: "refused" | "unavailable";
  connection: ConnectionControls;
}

export function OutageBanner({ status, connection }: OutageBannerProps): ReactNode {
  const { t } = useTranslation();
  const action = connection.connectAction || connection.syncAction;
  return (
    <Banner tone="warning" title={t(`bank.connection.status.${status}`)}>
      <Stack gap="sm" align="flex-start">
        <Text>{t(`bank.connection.${status}Hint`)}</Text>
        {action && <Button {...action} />}
      </Stack>
    </Banner>
  );
}

function useDisconnectAction(): Action {
  const { t } = useTranslation();
  const askConfirmation = useConfirm();
  return {
    label: t("bank.connection.disconnect"),
    isDestructive: true,
    disabledReason: useDisabledReason("disconnectBank"),
    async onPress() {
      const isConfirmed = await askConfirmation({
        title: t("bank.connection.disconnectTitle"),
        message: t("bank.connection.disconnectMessage"),
        confirmLabel: t("bank.connection.disconnect"),
        isDestructive: true,
      });
      if (isConfirmed) await writes.disconnectBank({});
    },
  };
}

export function ConnectionSection({ connection }: { connection: ConnectionControls }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { timeZone } = useCompany();
  const disconnectAction = useDisconnectAction();
  const { query, connectAction, syncAction, dialog } = connection;
  if (!query.data) return null;

  const { provider, status, syncedAt } = query.data;
  const syncTime = syncedAt && formatter.formatDateTime(syncedAt, timeZone);
  return (
    <Section title={t("bank.connection.title")} isPadded>
      {status ? (
        <Stack gap="xs">
          <Text variant="strong">{provider?.name}</Text>
          <Status tone={STATUS_TONES[status]} label={t(`bank.connection.status.${status}`)} />
          {syncTime && <Caption>{t("bank.connection.syncedAt", { time: syncTime })}</Caption>}
        </Stack>
      ) : (
        <Stack gap="sm">
          <Status label={t("bank.connection.notConnected")} />
          <Text color="textMuted">
            {provider ? t("bank.connection.offer", provider) : t("bank.connection.noProvider")}
          </Text>
        </Stack>
      )}
      <Row gap="sm" align="flex-start" wrap>
        {listActions([connectAction, syncAction, status && disconnectAction]).map((action) => (
          <Button key={action.label} {...action} />
        ))}
      </Row>
      {dialog}
    </Section>
  );
}
