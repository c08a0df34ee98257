import { LIMITS } from "@iom/core/limits";
import type { SpreadsheetKind } from "@iom/core/spreadsheets";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDisabledReason } from "../../data/member";
import type { OptionalAction } from "../../ui/action";
import { Banner } from "../../ui/banner";
import { Columns } from "../../ui/columns";
import { Screen, type ScreenProps } from "../../ui/screen";
import { NotationQuestionView } from "../documents/notation-question";
import { ColumnMappingSection } from "./column-mapping-section";
import { DryRunReport } from "./dry-run-report";
import { listErrors } from "./review-errors";
import { RowPreview } from "./row-preview";
import { StageProgress } from "./stage-progress";
import type { Review, SpreadsheetImport } from "./use-spreadsheet-import";

interface ReviewProps {
  review: Review;
  flow: SpreadsheetImport;
}

function useImportAction({ review, flow }: ReviewProps): OptionalAction {
  const { t } = useTranslation();
  const offlineReason = useDisabledReason("importSpreadsheet");
  const { report, reading } = review;
  if (flow.stage !== null || !("rows" in reading.result)) return null;
  if (!report) return { label: t("common.retry"), onPress: () => flow.changeSelection(review) };
  if (report.createdCount + report.updatedCount === 0) return null;

  const { rows } = reading.result;
  return {
    label: t("spreadsheetImports.importRows", { count: report.createdCount + report.updatedCount }),
    onPress: () => flow.importRows(review, rows),
    disabledReason: offlineReason,
  };
}

function ReadingResult({ review, flow }: ReviewProps): ReactNode {
  const { t } = useTranslation();
  const { reading, report, answers } = review;
  const { result } = reading;

  if ("question" in result) {
    return (
      <NotationQuestionView
        question={result.question}
        onAnswer={(answer) =>
          flow.changeSelection({ ...review, answers: { ...answers, ...answer } })
        }
      />
    );
  }
  if ("missingFields" in result) {
    const fields = result.missingFields.map((field) => t(`spreadsheetImports.fields.${field}`));
    return (
      <Banner
        tone="warning"
        title={t("spreadsheetImports.missingColumns", { fields: fields.join(", ") })}
      />
    );
  }
  if ("failure" in result) {
    const maximum = LIMITS.spreadsheetRowCount;
    return (
      <Banner
        tone="danger"
        title={t(`spreadsheetImports.failure.${result.failure}`, { maximum })}
      />
    );
  }
  return (
    <>
      {report && <DryRunReport review={review} report={report} />}
      {!report && flow.stage === null && (
        <Banner tone="warning" title={t("spreadsheetImports.notChecked")} />
      )}
      <RowPreview reading={reading} converted={result} />
    </>
  );
}

interface ReviewScreenProps extends ReviewProps, Pick<ScreenProps, "title"> {
  otherFileAction: OptionalAction;
  kind: SpreadsheetKind;
}

export function ReviewScreen({
  kind,
  review,
  flow,
  title,
  otherFileAction,
}: ReviewScreenProps): ReactNode {
  const importAction = useImportAction({ review, flow });
  const hasErrors = review.report !== null && listErrors(review).length > 0;
  const mapping = (
    <ColumnMappingSection
      kind={kind}
      review={review}
      isReadOnly={flow.stage !== null && flow.stage !== "checking"}
      onChange={flow.changeSelection}
    />
  );
  return (
    <Screen
      title={title}
      subtitle={review.fileName}
      primaryAction={hasErrors ? otherFileAction : importAction}
      actions={[!hasErrors && otherFileAction]}
      notice={
        flow.stage && (
          <StageProgress key={flow.stage} stage={flow.stage} onCancel={flow.cancelTask} />
        )
      }
    >
      <Columns aside={mapping}>
        <ReadingResult review={review} flow={flow} />
      </Columns>
    </Screen>
  );
}
