import type { MarginGroup } from "@iom/core/contract/margins";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCanCall, useToday } from "../../data/member";
import { useQuery } from "../../data/use-query";
import { useOpenAction } from "../../navigation/use-open-action";
import { Amount } from "../../ui/amount";
import { Section } from "../../ui/section";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";
import { createStyles, SPACE } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";
import { MarginAmount } from "../sales/margin-amount";
import { fillMonths, formatMonth, getLastMonths } from "./months";

const MONTH_COUNT = 6;

/** The dashboard's chart. It is plain views with its own query, so the dashboard never waits for it. */
export function RecentSales(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const range = getLastMonths(useToday(), MONTH_COUNT);
  const canSeeMargins = useCanCall("listMargins");
  const { data } = useQuery("listMargins", canSeeMargins ? { groupBy: "month", ...range } : null);
  const openAction = useOpenAction({
    label: t("common.seeAll"),
    to: { screen: "Margins" },
    endpoint: "listMargins",
  });
  if (!data?.items[0]) return null;

  const months = fillMonths(data.items, { ...range, from: data.items[0].id });
  const maxNet = Math.max(1, ...months.map((month) => Number(month.net)));
  const toWidth = (amount: number): `${number}%` => `${(100 * Math.max(amount, 0)) / maxNet}%`;

  function renderMonth({ id, net, margin }: MarginGroup): ReactNode {
    const gain = Math.max(Number(margin), 0);
    return (
      <Row key={id} gap="md" style={styles.row}>
        <Text style={styles.label}>{formatMonth(formatter, id, "short")}</Text>
        <Row grow>
          <View style={[styles.cost, { width: toWidth(Number(net) - gain) }]} />
          <View style={[styles.margin, { width: toWidth(gain) }]} />
        </Row>
        <View style={styles.figures}>
          <Amount value={net} align="right" style={styles.figure} />
          <MarginAmount margin={{ amount: margin }} align="right" style={styles.figure} />
        </View>
      </Row>
    );
  }

  return (
    <Section title={t("margins.salesAndMargin")} action={openAction}>
      {months.map(renderMonth)}
    </Section>
  );
}

const useStyles = createStyles(({ colors, controlHeight, isWide }) => ({
  row: {
    minHeight: controlHeight + SPACE.xs,
    paddingVertical: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  label: { width: 44 },
  cost: { height: SPACE.sm, backgroundColor: colors.text },
  margin: { height: SPACE.sm, backgroundColor: colors.success },
  figures: { flexDirection: isWide ? "row" : "column" },
  figure: { width: 112 },
}));
