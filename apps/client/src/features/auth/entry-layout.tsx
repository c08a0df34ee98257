import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { chooseLanguage } from "../../data/language";
import { LANGUAGE_OPTIONS } from "../../ui/form/language-options";
import { Logo } from "../../ui/logo";
import { ScrollArea } from "../../ui/scroll-area";
import { Row, Stack } from "../../ui/stack";
import { Tabs } from "../../ui/tabs";
import { Caption, Text } from "../../ui/text";
import { createStyles, SPACE } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";

/** The frame of the screens before the app: sign-in and company setup. */
export function EntryLayout({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const styles = useStyles();
  return (
    <Stack role="main" grow>
      <ScrollArea contentContainerStyle={styles.content}>
        <Stack gap="xl" style={styles.column}>
          <Row gap="md" style={styles.masthead}>
            <Logo size={48} />
            <Stack grow>
              <Text variant="strong">{t("common.appName")}</Text>
              <Caption>{t("auth.tagline")}</Caption>
            </Stack>
          </Row>
          {children}
          <View style={styles.languages}>
            <Tabs options={LANGUAGE_OPTIONS} value={language} onChange={chooseLanguage} />
          </View>
        </Stack>
      </ScrollArea>
    </Stack>
  );
}

const useStyles = createStyles(({ colors, isWide }) => ({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: isWide ? "center" : "flex-start",
    padding: SPACE.xl,
  },
  column: { width: "100%", maxWidth: 400 },
  masthead: { paddingBottom: SPACE.lg, borderBottomWidth: 2, borderColor: colors.text },
  languages: { alignSelf: "center" },
}));
