import type { StockMove } from "@iom/core/contract/stock";
import { UNIT_PRICE_SCALE } from "@iom/core/money/decimal";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDisabledReason } from "../../data/member";
import { usePagedQuery } from "../../data/use-paged-query";
import { Amount } from "../../ui/amount";
import type { Column } from "../../ui/list/columns";
import { PagedTable } from "../../ui/list/paged-table";
import { Section } from "../../ui/section";
import { MoveCostDialog } from "./move-dialogs";
import { getMoveSource } from "./move-source";
import { useMoveColumns } from "./use-move-columns";

const PAGE_SIZE = 5;

/** Each arrival's own cost, and the average that it left. */
export function CostHistory({ productId }: { productId: string }): ReactNode {
  const { t } = useTranslation();
  const moves = usePagedQuery("listStockMoves", { productId, filter: "costs", limit: PAGE_SIZE });
  const canEditCost = useDisabledReason("setMoveCost") === undefined;
  const [editedMove, setEditedMove] = useState<StockMove>();

  const columns: Column<StockMove>[] = [
    ...useMoveColumns(),
    {
      title: t("stock.unitCost"),
      width: 100,
      align: "right",
      slot: "detail",
      render: (move) => <Amount value={move.unitCost} minScale={UNIT_PRICE_SCALE} isUnitPrice />,
    },
    {
      title: t("stock.averageAfter"),
      width: 110,
      align: "right",
      slot: "detail",
      render: (move) => (
        <Amount value={move.unitCostAfter} minScale={UNIT_PRICE_SCALE} isUnitPrice />
      ),
    },
  ];
  if (moves.data?.length === 0) return null;
  return (
    <Section title={t("stock.costHistory")}>
      <PagedTable
        query={moves}
        columns={columns}
        getTarget={(move) =>
          move.isCostEditable && canEditCost ? () => setEditedMove(move) : getMoveSource(move)
        }
        emptyText={t("stock.noMoves")}
      />
      {editedMove && <MoveCostDialog move={editedMove} onClose={() => setEditedMove(undefined)} />}
    </Section>
  );
}
