import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../ui/screen";
import { Text } from "../ui/text";
import { useNavigator } from "./use-navigator";

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <Screen
      title={t("navigation.notFound")}
      primaryAction={{
        label: t("navigation.home"),
        onPress: () => navigator.replace({ screen: "Home" }),
      }}
    >
      <Text color="textMuted">{t("navigation.notFoundHint")}</Text>
    </Screen>
  );
}
