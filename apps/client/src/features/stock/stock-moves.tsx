import type { StockMove } from "@iom/core/contract/stock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePagedQuery } from "../../data/use-paged-query";
import { Amount } from "../../ui/amount";
import type { Column } from "../../ui/list/columns";
import { PagedTable } from "../../ui/list/paged-table";
import { Section } from "../../ui/section";
import { Units } from "./units";
import { getMoveSource } from "./move-source";
import { useMoveColumns } from "./use-move-columns";

const PAGE_SIZE = 10;

export function StockMoves({ productId }: { productId: string }): ReactNode {
  const { t } = useTranslation();
  const moves = usePagedQuery("listStockMoves", { productId, limit: PAGE_SIZE });

  const columns: Column<StockMove>[] = [
    ...useMoveColumns(),
    {
      title: t("stock.balance"),
      width: 100,
      align: "right",
      slot: "detail",
      render: (move) => <Units value={move.onHandAfter} />,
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
        getTarget={getMoveSource}
        emptyText={t("stock.noMoves")}
      />
    </Section>
  );
}
