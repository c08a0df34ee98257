import type { Language } from "@iom/core/language";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { chooseLanguage } from "../../data/language";
import { useMember } from "../../data/member";
import { writes } from "../../data/writes";
import { runAction } from "../../ui/action";
import { IconButton } from "../../ui/button";
import { Fact } from "../../ui/fact";
import { LANGUAGE_OPTIONS } from "../../ui/form/language-options";
import { PencilIcon } from "../../ui/icons";
import { Section } from "../../ui/section";
import { Row } from "../../ui/stack";
import { Tabs } from "../../ui/tabs";
import { Text } from "../../ui/text";
import { createStyles } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";
import { useSignOutAction } from "../outbox/use-sign-out-action";
import { MemberNameDialog } from "./member-name-dialog";

async function changeLanguage(language: Language): Promise<void> {
  await chooseLanguage(language);
  await writes.setLanguage({ language });
}

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { email, name } = useMember();
  const { language } = useFormatter();
  const signOutAction = useSignOutAction();
  const [isEditingName, setIsEditingName] = useState(false);
  return (
    <Section title={t("company.account")} action={signOutAction}>
      <Fact label={t("common.email")}>{email}</Fact>
      <Row gap="lg" justify="space-between" style={styles.nameRow}>
        <Text color="textMuted">{t("common.name")}</Text>
        <Row grow justify="flex-end" gap="xs">
          <Text color={name ? "text" : "textMuted"} align="right">
            {name ?? t("company.noName")}
          </Text>
          <IconButton
            label={t("company.editName")}
            icon={PencilIcon}
            onPress={() => setIsEditingName(true)}
          />
        </Row>
      </Row>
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

const useStyles = createStyles(({ colors }) => ({
  nameRow: { borderBottomWidth: 1, borderColor: colors.border },
}));
