import type { InvoiceSummary } from "@iom/core/contract/sales";
import { useTranslation } from "react-i18next";
import { toRecord } from "../../navigation/routes";
import { Amount } from "../../ui/amount";
import type { TableDefinition } from "../../ui/list/table";
import { Status } from "../../ui/status";
import { useFormatter } from "../../ui/use-formatter";

export function useInvoiceTable(): TableDefinition<InvoiceSummary> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return {
    getTarget: (row) => toRecord("Invoice", row.id),
    columns: [
      {
        title: t("sales.number"),
        slot: "title",
        render: (row) => row.number ?? t("sales.status.draft"),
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
        width: 100,
        sort: "issuedOn",
        render: (row) => row.issuedOn && formatter.formatDate(row.issuedOn),
      },
      {
        title: t("sales.dueOn"),
        width: 100,
        sort: "dueOn",
        render: (row) => row.dueOn && formatter.formatDate(row.dueOn),
      },
      {
        title: t("common.status"),
        width: 110,
        slot: "status",
        render: ({ status }) => (
          <Status
            tone={status === "sent" ? "info" : undefined}
            label={t(`sales.status.${status}`)}
          />
        ),
      },
      {
        title: t("sales.gross"),
        width: 110,
        align: "right",
        sort: "total",
        slot: "value",
        render: (row) => <Amount value={row.total} />,
      },
    ],
  };
}
