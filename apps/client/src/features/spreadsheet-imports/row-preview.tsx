import type { Formatter } from "@iom/core/format";
import { getCountryName } from "@iom/core/locales/countries";
import {
  CELL_TYPES,
  NUMERIC_CELL_TYPES,
  type RowValues,
  type SpreadsheetField,
} from "@iom/core/spreadsheets";
import type { ConvertedRows, SheetReading } from "@iom/reader/spreadsheets/read-sheet";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Amount } from "../../ui/amount";
import type { Column } from "../../ui/list/columns";
import { Table } from "../../ui/list/table";
import { Section } from "../../ui/section";
import { Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";
import { describeColumn } from "./column-names";

const PREVIEW_ROW_COUNT = 5;
const PREVIEW_FIELD_COUNT = 6;

function renderValue(
  field: SpreadsheetField,
  value: string | undefined,
  formatter: Formatter,
): ReactNode {
  if (value === undefined) return null;
  switch (CELL_TYPES[field]) {
    case "number":
    case "weight":
      return formatter.formatNumber(value);
    case "price":
    case "amount":
      return <Amount value={value} isUnitPrice />;
    case "percent":
      return formatter.formatPercent(value);
    case "date":
      return formatter.formatDate(value);
    case "country":
      return getCountryName(value, formatter.language);
    default:
      return value;
  }
}

/** How the first rows were read, and what of the sheet is left out. */
export function RowPreview({
  reading,
  converted,
}: {
  reading: SheetReading;
  converted: ConvertedRows;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const fields = (Object.keys(reading.mapping) as SpreadsheetField[]).slice(0, PREVIEW_FIELD_COUNT);
  const columns = fields.map((field, index): Column<RowValues> => ({
    title: t(`spreadsheetImports.fields.${field}`),
    flex: CELL_TYPES[field] === "text" ? 1.4 : 1,
    align: NUMERIC_CELL_TYPES.includes(CELL_TYPES[field]) ? "right" : undefined,
    slot: index === 0 ? "title" : "detail",
    render: (values) => renderValue(field, values[field], formatter),
  }));
  const items = converted.rows
    .slice(0, PREVIEW_ROW_COUNT)
    .map(({ rowNumber, values }) => ({ ...values, id: String(rowNumber) }));

  const usedIndexes = Object.values(reading.mapping);
  const unusedColumns = reading.columns.flatMap(({ heading, examples }, index) => {
    const isEmpty = heading === "" && examples.length === 0;
    return isEmpty || usedIndexes.includes(index) ? [] : describeColumn(reading, index);
  });

  return (
    <Stack gap="md">
      <Section title={t("spreadsheetImports.preview")}>
        <Table items={items} columns={columns} />
      </Section>
      {unusedColumns.length > 0 && (
        <Text color="textMuted">
          {t("spreadsheetImports.unusedColumns", { columns: unusedColumns.join(", ") })}
        </Text>
      )}
      {converted.skippedRowNumbers.length > 0 && (
        <Text color="textMuted" numberOfLines={4}>
          {t("spreadsheetImports.skippedRows", {
            rowNumbers: converted.skippedRowNumbers.join(", "),
          })}
        </Text>
      )}
    </Stack>
  );
}
