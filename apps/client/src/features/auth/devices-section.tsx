import type { Device } from "@iom/core/contract/auth";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { api } from "../../data/api";
import { useCompany, useDisabledReason } from "../../data/member";
import { refreshQueries } from "../../data/query-cache";
import { useQuery } from "../../data/use-query";
import { Button } from "../../ui/button";
import { LedgerRow } from "../../ui/ledger-row";
import { QueryPlaceholder } from "../../ui/query-placeholder";
import { Section } from "../../ui/section";
import { Stack } from "../../ui/stack";
import { Status } from "../../ui/status";
import { SPACE } from "../../ui/theme";
import { showToast } from "../../ui/toast";
import { useFormatter } from "../../ui/use-formatter";

function getDeviceName({ isPhoneApp, browser, system }: Device, t: TFunction): string {
  if (system === null) return browser ?? t("devices.unknown");
  if (isPhoneApp) return t("devices.phoneApp", { system });
  return browser === null ? system : t("devices.browser", { browser, system });
}

function DeviceRow({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { timeZone } = useCompany();
  const disabledReason = useDisabledReason("signOutDevice");
  const date = formatter.formatDateOf(device.signedInAt, timeZone);
  const time = formatter.formatDateTime(device.lastActiveAt, timeZone);

  async function signOutDevice(): Promise<void> {
    await api.signOutDevice({ id: device.id });
    await refreshQueries();
    showToast({ text: t("devices.signedOut") });
  }

  return (
    <LedgerRow
      label={getDeviceName(device, t)}
      details={[
        t("devices.signedInOn", { date }),
        !device.isCurrent && t("devices.lastActive", { time }),
      ]}
    >
      {device.isCurrent ? (
        <Status tone="success" label={t("devices.current")} />
      ) : (
        <Button
          label={t("devices.signOut")}
          onPress={signOutDevice}
          disabledReason={disabledReason}
        />
      )}
    </LedgerRow>
  );
}

export function DevicesSection(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery("listDevices", {});
  const disabledReason = useDisabledReason("signOutOtherDevices");
  const devices = query.data;

  // Not through the outbox: a late retry would also sign out the devices added since.
  async function signOutOthers(): Promise<void> {
    await api.signOutOtherDevices({});
    await refreshQueries();
    showToast({ text: t("devices.othersSignedOut") });
  }

  return (
    <Section title={t("devices.title")}>
      {!devices && <QueryPlaceholder query={query} />}
      {devices?.map((device) => (
        <DeviceRow key={device.id} device={device} />
      ))}
      {devices && devices.length > 1 && (
        <Stack align="flex-start" style={{ paddingTop: SPACE.lg }}>
          <Button
            label={t("devices.signOutOthers")}
            onPress={signOutOthers}
            disabledReason={disabledReason}
          />
        </Stack>
      )}
    </Section>
  );
}
