import type { Import, ImportLine } from "@iom/core/contract/imports";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toRecord } from "../../navigation/routes";
import { Amount } from "../../ui/amount";
import { Fact } from "../../ui/fact";
import type { Column } from "../../ui/list/columns";
import { Table } from "../../ui/list/table";
import { Section } from "../../ui/section";
import { useFormatter } from "../../ui/use-formatter";

export function ImportLines({ order }: { order: Import }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { currency } = order;

  function formatQuantity({ pricedQty, pricedUnit, unitsPerPricedUnit }: ImportLine): string {
    const multiplier = unitsPerPricedUnit > 1 && `× ${unitsPerPricedUnit}`;
    return [formatter.formatNumber(pricedQty), pricedUnit, multiplier].filter(Boolean).join(" ");
  }

  const columns: Column<ImportLine>[] = [
    { title: t("imports.description"), flex: 2, slot: "title", render: (line) => line.description },
    {
      title: t("imports.supplierCode"),
      width: 96,
      slot: "subtitle",
      render: (line) => line.supplierCode,
    },
    {
      title: t("common.quantity"),
      width: 110,
      align: "right",
      slot: "detail",
      render: formatQuantity,
    },
    {
      title: t("common.unitPrice"),
      width: 90,
      align: "right",
      slot: "detail",
      render: (line) => <Amount value={line.unitPrice} currency={currency} isUnitPrice />,
    },
    {
      title: t("common.amount"),
      width: 116,
      align: "right",
      slot: "value",
      render: (line) => <Amount value={line.amount} currency={currency} />,
    },
  ];

  return (
    <Section title={t("common.lines")}>
      <Table
        items={order.lines}
        columns={columns}
        getTarget={(line) => toRecord("Product", line.productId)}
      />
      {order.charges.map(({ id, label, amount }) => (
        <Fact key={id} label={label}>
          <Amount value={amount} currency={currency} />
        </Fact>
      ))}
      <Fact label={t("common.total")} isStrong>
        <Amount variant="strong" value={order.total} currency={currency} />
      </Fact>
    </Section>
  );
}
