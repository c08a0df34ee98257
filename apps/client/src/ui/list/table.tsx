import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { PagedQuery } from "../../data/use-paged-query";
import { Button } from "../button";
import { EmptyNote } from "../empty-state";
import { QueryPlaceholder } from "../query-placeholder";
import { Row } from "../stack";
import { useFitsWidth } from "../use-fits-width";
import { useIsPainted } from "../below-fold";
import { COLUMN_GAP, getMinTableWidth, type Column } from "./columns";
import { CompactRow } from "./compact-row";
import { ExportButton } from "./export-button";
import { TableHeader } from "./table-header";
import { TableRow, type RowTarget } from "./table-row";

export interface TableDefinition<Item> {
  columns: readonly Column<Item>[];
  getTarget?: (item: Item) => RowTarget | undefined;
}

interface TableProps<Item> extends TableDefinition<Item> {
  items: readonly Item[];
  emptyText?: string;
}

/** Enough to reach the fold. The other rows follow the first paint. */
const FIRST_PAINT_ROW_COUNTS = { table: 15, compact: 5 };

/** The rows of a section: a table where it fits, compact rows elsewhere. */
export function Table<Item extends { id: string }>({
  items,
  columns,
  getTarget,
  emptyText,
}: TableProps<Item>): ReactNode {
  const [isTable, onLayout] = useFitsWidth(getMinTableWidth(columns, COLUMN_GAP));
  const isPainted = useIsPainted();
  if (items.length === 0) return emptyText && <EmptyNote>{emptyText}</EmptyNote>;

  const ItemRow = isTable ? TableRow : CompactRow;
  const rowCount = isPainted ? items.length : FIRST_PAINT_ROW_COUNTS[isTable ? "table" : "compact"];
  return (
    <View onLayout={onLayout}>
      <View role={isTable ? "table" : "list"}>
        {isTable && <TableHeader columns={columns} />}
        {items.slice(0, rowCount).map((item) => (
          <ItemRow key={item.id} item={item} columns={columns} target={getTarget?.(item)} />
        ))}
      </View>
    </View>
  );
}

const INITIAL_ROW_COUNT = 5;
const ROWS_PER_STEP = 50;

/** The first rows of a ranked table, and the others on demand. */
export function TruncatedTable<Item extends { id: string }>({
  items,
  ...table
}: TableProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <View>
      <Table items={items.slice(0, rowCount)} {...table} />
      {items.length > rowCount && (
        <Button
          variant="quiet"
          label={t("common.showMore")}
          onPress={() => setRowCount(rowCount + ROWS_PER_STEP)}
        />
      )}
    </View>
  );
}

interface PagedTableProps<Item> extends TableDefinition<Item> {
  query: PagedQuery<Item>;
  emptyText: string;
}

export function PagedTable<Item extends { id: string }>({
  query,
  ...table
}: PagedTableProps<Item>): ReactNode {
  const { t } = useTranslation();
  if (!query.data) return <QueryPlaceholder query={query} />;
  return (
    <>
      <Table items={query.data} {...table} />
      {query.data.length > 0 && (
        <Row justify={query.hasMore ? "space-between" : "flex-end"}>
          {query.hasMore && (
            <Button variant="quiet" label={t("common.showMore")} onPress={query.loadMore} />
          )}
          <ExportButton query={query} hasLabel />
        </Row>
      )}
    </>
  );
}
