import type { CostEntry, CostSheet } from "@iom/core/contract/costs";
import { sumDecimals } from "@iom/core/money/decimal";
import { isHidden } from "@iom/core/permissions";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import { Amount } from "../../ui/amount";
import { EmptyNote } from "../../ui/empty-state";
import { Fact } from "../../ui/fact";
import type { Column } from "../../ui/list/columns";
import { Table } from "../../ui/list/table";
import { Section } from "../../ui/section";
import { useFormatter } from "../../ui/use-formatter";

interface CostEntriesProps {
  entries: CostSheet["entries"];
  onOpen: (entry: CostEntry) => void;
}

export function CostEntries({ entries, onOpen }: CostEntriesProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { baseCurrency } = useCompany();

  if (isHidden(entries) || entries.length === 0) {
    return (
      <Section title={t("costs.title")}>
        <EmptyNote>{t(isHidden(entries) ? "common.hidden" : "costs.empty")}</EmptyNote>
      </Section>
    );
  }

  function formatConversion({ amount, currency, fxRate, referenceRate }: CostEntry): string | null {
    const rate = fxRate ?? referenceRate?.rate;
    if (currency === baseCurrency || !rate) return null;
    return `${formatter.formatMoney(amount, currency)} × ${formatter.formatRate(rate)}`;
  }

  const columns: Column<CostEntry>[] = [
    {
      title: t("costs.kind"),
      width: 110,
      slot: "title",
      render: (entry) => t(`costs.type.${entry.type}`),
    },
    { title: t("costs.label"), slot: "subtitle", render: (entry) => entry.label },
    {
      title: t("common.date"),
      width: 100,
      slot: "subtitle",
      render: (entry) => formatter.formatDate(entry.billedOn),
    },
    {
      title: t("costs.billed"),
      width: 180,
      align: "right",
      slot: "status",
      render: formatConversion,
    },
    {
      title: t("common.amount"),
      width: 100,
      align: "right",
      slot: "value",
      render: (entry) => <Amount value={entry.cost} />,
    },
  ];
  return (
    <Section title={t("costs.title")}>
      <Table items={entries} columns={columns} getTarget={(entry) => () => onOpen(entry)} />
      <Fact label={t("common.total")} isStrong>
        <Amount variant="strong" value={sumDecimals(entries.map((entry) => entry.cost))} />
      </Fact>
    </Section>
  );
}
