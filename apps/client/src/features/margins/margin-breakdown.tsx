import {
  MARGIN_GROUPINGS,
  type MarginGroup,
  type MarginGrouping,
} from "@iom/core/contract/margins";
import { toDecimal } from "@iom/core/money/decimal";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePagedQuery } from "../../data/use-paged-query";
import { toRecord, type Destination } from "../../navigation/routes";
import { Amount } from "../../ui/amount";
import type { Column } from "../../ui/list/columns";
import { PagedTable } from "../../ui/list/paged-table";
import { Section } from "../../ui/section";
import { Tabs } from "../../ui/tabs";
import { useFormatter } from "../../ui/use-formatter";
import { MarginAmount } from "../sales/margin-amount";
import { MarginChart } from "./margin-chart";
import { fillMonths, formatMonth, type DateRange } from "./months";

const CHARTED_GROUP_COUNT = 8;
const FIGURE_COLUMN = { width: 120, align: "right" } as const;

interface GroupsProps {
  groupBy: MarginGrouping;
  range: DateRange;
}

function MarginGroups({ groupBy, range }: GroupsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const query = usePagedQuery("listMargins", { groupBy, ...range });
  const groups = query.data ?? [];
  const hasUncostedSales = (group: MarginGroup): boolean => !toDecimal(group.uncostedNet).eq(0);
  const hasLoss = (group: MarginGroup): boolean => !toDecimal(group.loss).eq(0);

  function getName({ id, name }: MarginGroup): string {
    return groupBy === "month" ? formatMonth(formatter, id, "long") : name || t("margins.noFamily");
  }

  function getTarget({ id }: MarginGroup): Destination | undefined {
    if (groupBy === "product") return toRecord("Product", id);
    return groupBy === "store" ? toRecord("Store", id) : undefined;
  }

  const columns: (Column<MarginGroup> | false)[] = [
    { title: t(`margins.groupings.${groupBy}`), slot: "title", render: getName },
    {
      ...FIGURE_COLUMN,
      title: t("margins.sales"),
      slot: "detail",
      render: (row) => <Amount value={row.net} />,
    },
    groups.some(hasUncostedSales) && {
      ...FIGURE_COLUMN,
      title: t("margins.leftOut"),
      slot: "detail",
      render: (row) => hasUncostedSales(row) && <Amount value={row.uncostedNet} color="warning" />,
    },
    groups.some(hasLoss) && {
      ...FIGURE_COLUMN,
      title: t("margins.loss"),
      slot: "detail",
      render: (row) => hasLoss(row) && <Amount value={row.loss} color="warning" />,
    },
    {
      ...FIGURE_COLUMN,
      title: t("margins.share"),
      slot: "detail",
      render: (row) => row.marginPct && formatter.formatPercent(row.marginPct),
    },
    {
      ...FIGURE_COLUMN,
      title: t("sales.margin"),
      slot: "value",
      render: (row) => <MarginAmount margin={{ amount: row.margin }} />,
    },
  ];
  const chart =
    groupBy === "month" ? (
      <MarginChart
        groups={fillMonths(groups, range)}
        getLabel={({ id }) => formatMonth(formatter, id, "short")}
      />
    ) : (
      <MarginChart
        groups={groups.slice(0, CHARTED_GROUP_COUNT)}
        getLabel={getName}
        orientation="horizontal"
      />
    );

  return (
    <>
      {groups.length > 0 && chart}
      <PagedTable
        query={query}
        columns={columns.filter((column) => column !== false)}
        getTarget={getTarget}
        emptyText={t("margins.empty")}
      />
    </>
  );
}

export function MarginBreakdown(
  props: GroupsProps & { onGroupBy: (groupBy: MarginGrouping) => void },
): ReactNode {
  const { groupBy, range, onGroupBy } = props;
  const { t } = useTranslation();
  const options = MARGIN_GROUPINGS.map((value) => ({
    value,
    label: t(`margins.groupings.${value}`),
  }));
  return (
    <Section title={t("margins.breakdown")}>
      <Tabs options={options} value={groupBy} onChange={onGroupBy} />
      {/* The key drops the previous grouping's rows, whose ids mean something else. */}
      <MarginGroups key={groupBy} groupBy={groupBy} range={range} />
    </Section>
  );
}
