import type { SalesDocSummary } from "@iom/core/contract/sales-docs";
import type { SalesDocKind } from "@iom/core/lifecycles/sales-lifecycle";
import { toDecimal } from "@iom/core/money/decimal";
import { isHidden } from "@iom/core/permissions";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Amount } from "../../ui/amount";
import type { Column } from "../../ui/list/columns";
import type { TableDefinition } from "../../ui/list/table";
import { useFormatter } from "../../ui/use-formatter";
import { SalesDocStatus } from "./sales-doc-status";
import { toSalesDoc } from "./sales-navigation";

function renderBalance({ settlement }: SalesDocSummary): ReactNode {
  if (isHidden(settlement)) return <Amount value={settlement} />;
  return (
    settlement && !toDecimal(settlement.balance).eq(0) && <Amount value={settlement.balance} />
  );
}

export function useSalesDocTable(kind: SalesDocKind): TableDefinition<SalesDocSummary> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const columns: (Column<SalesDocSummary> | false)[] = [
    {
      title: t("sales.number"),
      slot: "title",
      render: (row) => row.number ?? t("sales.state.draft"),
    },
    {
      title: t("stores.one"),
      flex: 2,
      sort: "storeName",
      slot: "subtitle",
      render: (row) => row.storeName,
    },
    {
      title: t("sales.issuedOn"),
      width: 96,
      sort: "issuedOn",
      render: (row) => row.issuedOn && formatter.formatDate(row.issuedOn),
    },
    kind !== "credit" && {
      title: t(`sales.${kind}.dueOn`),
      width: 104,
      sort: "dueOn",
      render: (row) => row.dueOn && formatter.formatDate(row.dueOn),
    },
    {
      title: t("common.status"),
      width: 124,
      slot: "status",
      render: (row) => <SalesDocStatus doc={row} />,
    },
    {
      title: t("sales.gross"),
      width: 104,
      align: "right",
      sort: "total",
      slot: "value",
      render: (row) => <Amount value={row.total} />,
    },
    kind === "invoice" && {
      title: t("payments.balanceDue"),
      width: 96,
      align: "right",
      render: renderBalance,
    },
  ];
  return { columns: columns.filter((column) => column !== false), getTarget: toSalesDoc };
}
