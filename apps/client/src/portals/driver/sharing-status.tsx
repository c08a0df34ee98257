import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { getPhoneAppUrl } from "../../platform/open-app";
import { Button } from "../../ui/button";
import { Row } from "../../ui/stack";
import { Status } from "../../ui/status";
import { SystemSettingsButton } from "../../ui/system-settings-button";
import { useTheme } from "../../ui/theme";
import type { PositionSharing } from "./use-position-sharing";

const TONES = {
  locating: undefined,
  foreground: "success",
  background: "success",
  denied: "warning",
} as const;

export function SharingStatus({ state, sharePosition }: PositionSharing): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useTheme();
  const appUrl = isWide ? null : getPhoneAppUrl();
  return (
    <Row gap="md" justify="space-between" wrap={state === "denied"}>
      <Status tone={TONES[state]} label={t(`roundPortals.driver.sharing.${state}`)} />
      {state === "denied" && (
        <Row gap="sm">
          <SystemSettingsButton />
          <Button label={t("common.retry")} onPress={sharePosition} />
        </Row>
      )}
      {state === "foreground" && appUrl !== null && (
        <Button
          label={t("roundPortals.driver.openInApp")}
          onPress={() => Linking.openURL(appUrl)}
        />
      )}
    </Row>
  );
}
