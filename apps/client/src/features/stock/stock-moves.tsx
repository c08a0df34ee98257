import type { StockMove } from "@iom/core/contract/stock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePagedQuery } from "../../data/use-paged-query";
import { toRecord, type Destination } from "../../navigation/routes";
import { Amount } from "../../ui/amount";
import type { Column } from "../../ui/list/columns";
import { PagedTable } from "../../ui/list/table";
import { Section } from "../../ui/section";
import { useFormatter } from "../../ui/use-formatter";

function getSource({ importId, salesDocId }: StockMove): Destination | undefined {
  if (importId) return toRecord("Import", importId);
  return salesDocId ? toRecord("Invoice", salesDocId) : undefined;
}

export function StockMoves({ productId }: { productId: string }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const moves = usePagedQuery("listStockMoves", { productId });

  const columns: Column<StockMove>[] = [
    {
      title: t("stock.move"),
      flex: 2,
      slot: "title",
      render: (move) => `${t(`stock.kind.${move.kind}`)} ${move.reference ?? ""}`,
    },
    {
      title: t("common.date"),
      width: 100,
      slot: "subtitle",
      render: (move) => formatter.formatDate(move.movedOn),
    },
    {
      title: t("common.quantity"),
      width: 80,
      align: "right",
      slot: "value",
      render: (move) => (move.qty > 0 ? "+" : "") + formatter.formatNumber(move.qty),
    },
    {
      title: t("stock.balance"),
      width: 80,
      align: "right",
      slot: "detail",
      render: (move) => formatter.formatNumber(move.onHandAfter),
    },
    {
      title: t("stock.value"),
      width: 110,
      align: "right",
      slot: "detail",
      render: (move) => <Amount value={move.value} />,
    },
  ];
  return (
    <Section title={t("stock.moves")}>
      <PagedTable
        query={moves}
        columns={columns}
        getTarget={getSource}
        emptyText={t("stock.noMoves")}
      />
    </Section>
  );
}
