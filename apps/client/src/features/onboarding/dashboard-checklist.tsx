import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCanCall } from "../../data/member";
import { useQuery } from "../../data/use-query";
import { writes } from "../../data/writes";
import { Section } from "../../ui/section";
import { Caption } from "../../ui/text";
import { showToast } from "../../ui/toast";
import { ChecklistRows } from "./checklist-rows";
import { countSteps } from "./checklist-steps";

/** Shown to owners until every step is done or they hide it. */
export function DashboardChecklist(): ReactNode {
  const { t } = useTranslation();
  const checklist = useQuery("getChecklist", useCanCall("getChecklist") ? {} : null).data;
  if (!checklist || checklist.isDismissed) return null;
  const progress = countSteps(checklist);
  if (progress.doneCount === progress.stepCount) return null;

  async function dismissChecklist(): Promise<void> {
    await writes.dismissChecklist({ isDismissed: true });
    showToast({ text: t("onboarding.dismissed") });
  }

  return (
    <Section
      title={t("onboarding.title")}
      accessory={<Caption>{t("onboarding.progress", progress)}</Caption>}
      action={{ label: t("onboarding.dismiss"), onPress: dismissChecklist }}
    >
      <ChecklistRows checklist={checklist} hidesDoneSteps />
    </Section>
  );
}
