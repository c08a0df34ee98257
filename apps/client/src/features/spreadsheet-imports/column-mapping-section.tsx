import type { SpreadsheetField, SpreadsheetKind } from "@iom/core/spreadsheets";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { runAction } from "../../ui/action";
import { Select } from "../../ui/form/select-field";
import { Section } from "../../ui/section";
import { describeColumn } from "./column-names";
import { useConstantOptions } from "./use-constant-options";
import type { Review, Selection } from "./use-spreadsheet-import";
import { useWritableFields } from "./use-writable-fields";

const HEADING_CANDIDATE_COUNT = 10;
const ROW_LABEL_CELL_COUNT = 3;

/** Where a field's values come from: a column's index, one value for every row, or nowhere. */
type Source = number | string | null;

interface ColumnMappingProps {
  kind: SpreadsheetKind;
  review: Review;
  isReadOnly: boolean;
  onChange: (selection: Selection) => Promise<void>;
}

export function ColumnMappingSection({
  kind,
  review,
  isReadOnly,
  onChange,
}: ColumnMappingProps): ReactNode {
  const { t } = useTranslation();
  const fields = useWritableFields(kind);
  const constantOptions = useConstantOptions();
  const { sheets, sheet, answers, reading } = review;

  function applyChange(change: Partial<Selection>): void {
    void runAction(() => onChange({ ...review, ...change }));
  }

  function selectSource(field: SpreadsheetField, source: Source): void {
    const mapping = {
      ...reading.mapping,
      [field]: typeof source === "number" ? source : undefined,
    };
    const constants = { ...answers.constants };
    if (typeof source === "string") constants[field] = source;
    else delete constants[field];
    applyChange({ answers: { ...answers, mapping, constants } });
  }

  const headingOptions = sheet.rows
    .filter(
      (row, index) =>
        index < HEADING_CANDIDATE_COUNT || row.lineNumber === reading.headingRowNumber,
    )
    .map(({ lineNumber: rowNumber, cells }) => ({
      value: rowNumber,
      label: [
        t("spreadsheetImports.row", { rowNumber }),
        ...cells.filter(Boolean).slice(0, ROW_LABEL_CELL_COUNT),
      ].join(" · "),
    }));
  const columnOptions = [
    { value: null, label: t("statements.noColumn") },
    ...reading.columns.map((_, index) => ({ value: index, label: describeColumn(reading, index) })),
  ];

  return (
    <Section title={t("spreadsheetImports.columns")} isPadded>
      {sheets.length > 1 && (
        <Select
          label={t("spreadsheetImports.sheet")}
          options={sheets.map(({ name }, index) => ({ value: index, label: name }))}
          value={sheets.indexOf(sheet)}
          isReadOnly={isReadOnly}
          onChange={(index) => applyChange({ sheet: sheets[index] ?? sheet, answers: {} })}
        />
      )}
      <Select
        label={t("spreadsheetImports.headingRow")}
        options={[{ value: null, label: t("spreadsheetImports.noHeadings") }, ...headingOptions]}
        value={reading.headingRowNumber}
        isReadOnly={isReadOnly}
        onChange={(headingRowNumber) => applyChange({ answers: { headingRowNumber } })}
      />
      {fields.map((field) => (
        <Select<Source>
          key={field}
          label={t(`spreadsheetImports.fields.${field}`)}
          options={[...columnOptions, ...(constantOptions[field] ?? [])]}
          value={reading.mapping[field] ?? answers.constants?.[field] ?? null}
          isReadOnly={isReadOnly}
          onChange={(source) => selectSource(field, source)}
        />
      ))}
    </Section>
  );
}
