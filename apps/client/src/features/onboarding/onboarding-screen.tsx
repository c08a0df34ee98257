import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useQuery } from "../../data/use-query";
import { writes } from "../../data/writes";
import { FORM_MAX_WIDTH } from "../../ui/form/form-screen";
import { LoadingScreen } from "../../ui/loading-screen";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { Stack } from "../../ui/stack";
import { ChecklistRows } from "./checklist-rows";
import { countSteps } from "./checklist-steps";

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery("getChecklist", {});
  const checklist = query.data;
  if (!checklist) return <LoadingScreen title={t("onboarding.title")} query={query} />;

  const progress = countSteps(checklist);
  const canRestore = checklist.isDismissed && progress.doneCount < progress.stepCount;
  const restoreAction = {
    label: t("onboarding.restore"),
    onPress: () => writes.dismissChecklist({ isDismissed: false }),
  };
  return (
    <Screen title={t("onboarding.title")}>
      <Stack style={{ maxWidth: FORM_MAX_WIDTH }}>
        <Section title={t("onboarding.progress", progress)} action={canRestore && restoreAction}>
          <ChecklistRows checklist={checklist} />
        </Section>
      </Stack>
    </Screen>
  );
}
