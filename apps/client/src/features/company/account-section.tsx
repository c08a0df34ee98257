import type { Language } from "@iom/core/language";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { chooseLanguage } from "../../data/language";
import { useMember } from "../../data/member";
import { signOut } from "../../data/session";
import { writes } from "../../data/writes";
import { runAction } from "../../ui/action";
import { Fact } from "../../ui/fact";
import { LANGUAGE_OPTIONS } from "../../ui/form/standard-fields";
import { LogOutIcon } from "../../ui/icons";
import { Section } from "../../ui/section";
import { Row } from "../../ui/stack";
import { Tabs } from "../../ui/tabs";
import { Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";

async function changeLanguage(language: Language): Promise<void> {
  await chooseLanguage(language);
  await writes.setLanguage({ language });
}

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const { email } = useMember();
  const { language } = useFormatter();
  return (
    <Section
      title={t("company.account")}
      action={{ label: t("auth.signOut"), icon: LogOutIcon, onPress: signOut }}
    >
      <Fact label={t("common.email")}>{email}</Fact>
      <Row justify="space-between">
        <Text color="textMuted">{t("common.language")}</Text>
        <Tabs
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={(value) => runAction(() => changeLanguage(value))}
        />
      </Row>
    </Section>
  );
}
