import type { StockMove } from "@iom/core/contract/stock";
import { useTranslation } from "react-i18next";
import type { Column } from "../../ui/list/columns";
import { useFormatter } from "../../ui/use-formatter";
import { Units } from "./units";

/** The columns that every table of moves starts with. */
export function useMoveColumns(): Column<StockMove>[] {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function describeMove({ kind, reference, reason, note }: StockMove): string {
    if (reason === null) return `${t(`stock.kind.${kind}`)} ${reference ?? ""}`;
    return [t(`stock.reasons.${reason}`), note].filter(Boolean).join(" · ");
  }

  return [
    { title: t("stock.move"), flex: 2, slot: "title", render: describeMove },
    {
      title: t("common.date"),
      width: 100,
      slot: "subtitle",
      render: (move) => formatter.formatDate(move.movedOn),
    },
    {
      title: t("common.quantity"),
      width: 70,
      align: "right",
      slot: "value",
      render: (move) => <Units value={move.qty} isChange />,
    },
  ];
}
