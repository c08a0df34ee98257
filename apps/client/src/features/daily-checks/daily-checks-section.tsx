import { PORT_ALERT_DAYS } from "@iom/core/contract/containers";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { api } from "../../data/api";
import { useDisabledReason } from "../../data/member";
import { refreshQueries } from "../../data/query-cache";
import { Button } from "../../ui/button";
import { Section } from "../../ui/section";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { showToast } from "../../ui/toast";

export function DailyChecksSection(): ReactNode {
  const { t } = useTranslation();
  const disabledReason = useDisabledReason("runDailyChecks");

  // Not through the outbox, which returns no output.
  async function runChecks(): Promise<void> {
    const { alertCount, trackingFailureCount } = await api.runDailyChecks({});
    await refreshQueries();
    const sentences = [
      alertCount > 0
        ? t("dailyChecks.alertsSent", { count: alertCount })
        : t("dailyChecks.noAlert"),
      trackingFailureCount > 0 && t("dailyChecks.trackingFailed", { count: trackingFailureCount }),
    ];
    showToast({ text: sentences.filter(Boolean).join(". ") });
  }

  return (
    <Section title={t("dailyChecks.title")} isPadded>
      <Text color="textMuted">{t("dailyChecks.hint", { days: PORT_ALERT_DAYS })}</Text>
      <Stack align="flex-start">
        <Button label={t("dailyChecks.run")} onPress={runChecks} disabledReason={disabledReason} />
      </Stack>
    </Section>
  );
}
