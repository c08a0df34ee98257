import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCanCall } from "../../data/member";
import { useNavigator } from "../../navigation/use-navigator";
import { FileUpIcon } from "../../ui/icons";
import { Section } from "../../ui/section";
import { Text } from "../../ui/text";

/** The entry from Settings. */
export function OnboardingSection(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  if (!useCanCall("getChecklist")) return null;

  const openAction = {
    label: t("onboarding.open"),
    icon: FileUpIcon,
    onPress: () => navigator.open({ screen: "Onboarding" }),
  };
  return (
    <Section title={t("onboarding.title")} action={openAction} isPadded>
      <Text color="textMuted">{t("onboarding.hint")}</Text>
    </Section>
  );
}
