import type { SpreadsheetReport } from "@iom/core/contract/spreadsheet-imports";
import { LIMITS } from "@iom/core/limits";
import { isSpreadsheetIssueCode, type RowIssue } from "@iom/core/spreadsheets";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../ui/banner";
import { describeFieldError } from "../../ui/describe-error";
import { describeColumn } from "./column-names";
import { ReportFigures } from "./report-figures";
import { listErrors } from "./review-errors";
import { RowNotes, type RowNote } from "./row-notes";
import type { Review } from "./use-spreadsheet-import";

/** Names the cell as the user's own spreadsheet does, and quotes it. */
function describeIssue(
  { rowNumber, field, code, params }: RowIssue,
  review: Review,
  t: TFunction,
): RowNote {
  const { reading, sheet } = review;
  const text = isSpreadsheetIssueCode(code)
    ? t(`spreadsheetImports.issues.${code}`, { replace: params })
    : describeFieldError({ code, params });
  const columnIndex = field ? reading.mapping[field] : undefined;
  if (columnIndex === undefined) {
    const parts = [
      t("spreadsheetImports.row", { rowNumber }),
      field && t(`spreadsheetImports.fields.${field}`),
    ];
    return { location: parts.filter(Boolean).join(" · "), text };
  }
  return {
    location: t("spreadsheetImports.cell", {
      rowNumber,
      column: describeColumn(reading, columnIndex),
    }),
    value: sheet.rows.find((row) => row.lineNumber === rowNumber)?.cells[columnIndex],
    text,
  };
}

export function DryRunReport({
  review,
  report,
}: {
  review: Review;
  report: SpreadsheetReport;
}): ReactNode {
  const { t } = useTranslation();
  const errors = listErrors(review);
  const describe = (issue: RowIssue): RowNote => describeIssue(issue, review, t);

  if (errors.length > 0) {
    const maximum = LIMITS.spreadsheetIssueCount;
    const title =
      report.errorCount > maximum
        ? t("spreadsheetImports.manyErrors", { maximum })
        : t("spreadsheetImports.errorCount", { count: errors.length });
    return (
      <>
        <Banner tone="danger" title={title}>
          {t("spreadsheetImports.errorsHint")}
        </Banner>
        <RowNotes title={t("spreadsheetImports.errors")} items={errors} describeItem={describe} />
      </>
    );
  }

  const hasChanges = report.createdCount + report.updatedCount > 0;
  const names = report.newPriceListNames.join(", ");
  return (
    <>
      <Banner
        tone="info"
        title={t(hasChanges ? "spreadsheetImports.ready" : "spreadsheetImports.nothingToImport")}
      />
      <ReportFigures report={report} />
      {names !== "" && (
        <Banner tone="warning" title={t("spreadsheetImports.newPriceLists", { names })}>
          {t("spreadsheetImports.newPriceListsHint")}
        </Banner>
      )}
      <RowNotes
        title={t("spreadsheetImports.warnings")}
        items={report.warnings}
        totalCount={report.warningCount}
        color="warning"
        describeItem={describe}
      />
      <RowNotes
        title={t("spreadsheetImports.updates")}
        items={report.updates}
        totalCount={report.updatedCount}
        describeItem={({ rowNumber, fields }) => ({
          location: t("spreadsheetImports.row", { rowNumber }),
          value: review.sheet.rows.find((row) => row.lineNumber === rowNumber)?.cells.find(Boolean),
          text: fields.map((field) => t(`spreadsheetImports.fields.${field}`)).join(", "),
        })}
      />
    </>
  );
}
