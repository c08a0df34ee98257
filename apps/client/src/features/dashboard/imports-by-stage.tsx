import type { Dashboard } from "@iom/core/contract/dashboard";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Link } from "../../navigation/link";
import { Section } from "../../ui/section";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { createStyles, SPACE } from "../../ui/theme";

export function ImportsByStage({ stages }: { stages: Dashboard["importsByStage"] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxCount = Math.max(1, ...stages.map((stage) => stage.count));
  return (
    <Section title={t("dashboard.importsByStage")}>
      {stages.map(({ status, count }) => (
        <Link
          key={status}
          to={{ screen: "Imports", params: { filter: status } }}
          style={styles.row}
        >
          <Text style={styles.label}>{t(`imports.status.${status}`)}</Text>
          <Stack grow>
            <View style={[styles.bar, { width: `${(100 * count) / maxCount}%` }]} />
          </Stack>
          <Text align="right" color={count > 0 ? "text" : "textMuted"} style={styles.count}>
            {count}
          </Text>
        </Link>
      ))}
    </Section>
  );
}

const useStyles = createStyles(({ colors, controlHeight }) => ({
  row: {
    minHeight: controlHeight + SPACE.xs,
    flexDirection: "row",
    alignItems: "center",
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  label: { width: 132 },
  bar: { height: SPACE.sm, backgroundColor: colors.text },
  count: { width: SPACE.xxl },
}));
