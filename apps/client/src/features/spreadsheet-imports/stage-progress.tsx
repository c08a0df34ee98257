import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/button";
import { ProgressBar } from "../../ui/progress-bar";
import { Row, Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";
import { useServerProgress } from "./use-server-progress";
import type { Stage } from "./use-spreadsheet-import";

/** The part of the bar that each stage fills. An import is a task of its own, after the dry run. */
const STAGE_RANGES: Record<Stage, [start: number, end: number]> = {
  opening: [0.05, 0.3],
  reading: [0.3, 0.5],
  checking: [0.5, 1],
  importing: [0, 1],
};

interface StageProgressProps {
  stage: Stage;
  onCancel: () => void;
}

/** The last stage is one transaction on the server, which cannot be cancelled. */
export function StageProgress({ stage, onCancel }: StageProgressProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const serverFraction = useServerProgress(stage === "checking" || stage === "importing");
  const [start, end] = STAGE_RANGES[stage];
  const fraction = start + (end - start) * serverFraction;
  const label = t(`spreadsheetImports.stage.${stage}`);
  return (
    <Stack gap="sm">
      <Row gap="md">
        <Stack grow>
          <Text variant="strong">{label}</Text>
          <Caption>{formatter.formatPercent(Math.round(fraction * 100))}</Caption>
        </Stack>
        {stage !== "importing" && <Button label={t("common.cancel")} onPress={onCancel} />}
      </Row>
      <ProgressBar label={label} fraction={fraction} />
    </Stack>
  );
}
