import { sumDecimals, type Decimal, type DecimalSource } from "@iom/core/money/decimal";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Amount } from "../../ui/amount";
import { Row, Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { createStyles, SPACE } from "../../ui/theme";

export interface TotalsRow {
  label: string;
  detail?: string;
  amounts: [DecimalSource, DecimalSource];
}

export function sumRows(rows: readonly TotalsRow[]): [Decimal, Decimal] {
  return [
    sumDecimals(rows.map(({ amounts }) => amounts[0])),
    sumDecimals(rows.map(({ amounts }) => amounts[1])),
  ];
}

function AmountsRow({ row, variant }: { row: TotalsRow; variant: "body" | "strong" }): ReactNode {
  const styles = useStyles();
  return (
    <Row role="row" style={styles.row}>
      <View role="rowheader" style={styles.label}>
        <Text variant={variant}>{row.label}</Text>
        {row.detail !== undefined && <Caption>{row.detail}</Caption>}
      </View>
      {row.amounts.map((amount, index) => (
        <Stack key={index} role="cell" style={styles.amount}>
          <Amount variant={variant} value={amount} />
        </Stack>
      ))}
    </Row>
  );
}

interface TotalsTableProps {
  headings: [label: string, string, string];
  rows: readonly TotalsRow[];
}

/** Two columns of amounts and their totals. Unlike a `Table`, it keeps them aligned on a phone. */
export function TotalsTable({
  headings: [labelHeading, ...amountHeadings],
  rows,
}: TotalsTableProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="table">
      <Row role="row" style={styles.row}>
        <Stack role="columnheader" grow>
          <Caption>{labelHeading}</Caption>
        </Stack>
        {amountHeadings.map((heading) => (
          <Stack key={heading} role="columnheader" style={styles.amount}>
            <Caption>{heading}</Caption>
          </Stack>
        ))}
      </Row>
      {rows.map((row, index) => (
        <AmountsRow key={index} row={row} variant="body" />
      ))}
      <AmountsRow row={{ label: t("common.total"), amounts: sumRows(rows) }} variant="strong" />
    </View>
  );
}

const useStyles = createStyles(({ colors, isWide }) => ({
  row: {
    columnGap: SPACE.sm,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  label: isWide
    ? { flex: 1, flexDirection: "row", alignItems: "baseline", gap: SPACE.sm }
    : { flex: 1 },
  amount: { minWidth: isWide ? 140 : 108, alignItems: "flex-end" },
}));
