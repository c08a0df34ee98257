import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../button";
import { Table, type TableProps } from "./table";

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
