import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/button";
import { ProgressBar } from "../../ui/progress-bar";
import { Row, Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { STAGES, type Stage } from "./use-spreadsheet-import";

/** The last stage is one transaction on the server, which cannot be cancelled. */
export function StageProgress({
  stage,
  onCancel,
}: {
  stage: Stage;
  onCancel: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const label = t(`spreadsheetImports.stage.${stage}`);
  const number = STAGES.indexOf(stage) + 1;
  return (
    <Stack gap="sm">
      <Row gap="md">
        <Stack grow>
          <Text variant="strong">{label}</Text>
          <Caption>
            {t("spreadsheetImports.stageNumber", { number, stageCount: STAGES.length })}
          </Caption>
        </Stack>
        {stage !== "importing" && <Button label={t("common.cancel")} onPress={onCancel} />}
      </Row>
      <ProgressBar label={label} fraction={number / (STAGES.length + 1)} />
    </Stack>
  );
}
