import type { Language } from "@iom/core/language";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { chooseLanguage } from "../../data/language";
import { useMember } from "../../data/member";
import { writes } from "../../data/writes";
import { runAction } from "../../ui/action";
import { Fact } from "../../ui/fact";
import { LANGUAGE_OPTIONS } from "../../ui/form/standard-fields";
import { LedgerRow } from "../../ui/ledger-row";
import { Section } from "../../ui/section";
import { Row } from "../../ui/stack";
import { Tabs } from "../../ui/tabs";
import { Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";
import { useSignOutAction } from "../outbox/use-sign-out-action";
import { MemberNameDialog } from "./member-name-dialog";

async function changeLanguage(language: Language): Promise<void> {
  await chooseLanguage(language);
  await writes.setLanguage({ language });
}

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const { email, name } = useMember();
  const { language } = useFormatter();
  const signOutAction = useSignOutAction();
  const [isEditingName, setIsEditingName] = useState(false);
  return (
    <Section title={t("company.account")} action={signOutAction}>
      <Fact label={t("common.email")}>{email}</Fact>
      <LedgerRow label={t("company.yourName")} onPress={() => setIsEditingName(true)}>
        {name ?? <Text color="textMuted">{t("company.addYourName")}</Text>}
      </LedgerRow>
      <Row justify="space-between">
        <Text color="textMuted">{t("common.language")}</Text>
        <Tabs
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={(value) => runAction(() => changeLanguage(value))}
        />
      </Row>
      {isEditingName && <MemberNameDialog onClose={() => setIsEditingName(false)} />}
    </Section>
  );
}
