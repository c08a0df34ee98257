import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Button } from "./button";

/** Opens the system's page for this app, where a denied permission can be granted. */
export function SystemSettingsButton(): ReactNode {
  const { t } = useTranslation();
  return <Button label={t("phone.openSettings")} onPress={() => Linking.openSettings()} />;
}
