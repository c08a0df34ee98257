import type { Lot } from "@iom/core/contract/receipts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { OptionalAction } from "../../ui/action";
import { EmptyNote } from "../../ui/empty-state";
import type { Column } from "../../ui/list/columns";
import { Table } from "../../ui/list/table";
import { Section } from "../../ui/section";
import { useFormatter } from "../../ui/use-formatter";

/** What reached the stock, lot by lot, where it is not simply nothing or everything. */
export function ReceivedLots({
  lots,
  action,
}: {
  lots: readonly Lot[];
  action: OptionalAction;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const rows = lots.map((lot) => ({
    ...lot,
    good: lot.qty - lot.outstandingQty - lot.damagedQty - lot.missingQty,
    damaged: lot.damagedQty,
    missing: lot.missingQty,
    toCome: lot.outstandingQty,
  }));
  type ReceivedColumn = Column<(typeof rows)[number]>;

  const columns: ReceivedColumn[] = [
    { title: t("products.one"), flex: 2, slot: "title", render: (row) => row.name },
    ...(["good", "damaged", "missing", "toCome"] as const).map((key): ReceivedColumn => ({
      title: t(`receipts.${key}`),
      width: 80,
      align: "right",
      slot: "detail",
      render: (row) => row[key] > 0 && formatter.formatNumber(row[key]),
    })),
  ];

  function renderContent(): ReactNode {
    if (rows.every((row) => row.toCome === row.qty))
      return <EmptyNote>{t("receipts.nothing")}</EmptyNote>;
    if (rows.every((row) => row.good === row.qty))
      return <EmptyNote>{t("receipts.complete")}</EmptyNote>;
    return <Table items={rows} columns={columns} />;
  }
  return (
    <Section title={t("receipts.title")} action={action}>
      {renderContent()}
    </Section>
  );
}
