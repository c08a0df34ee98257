import type { ImportSummary } from "@iom/core/contract/imports";
import { useTranslation } from "react-i18next";
import { toRecord } from "../../navigation/routes";
import { Amount } from "../../ui/amount";
import type { TableDefinition } from "../../ui/list/table";
import { useFormatter } from "../../ui/use-formatter";
import { ImportStatusLabel } from "./import-status";

export function useImportTable(): TableDefinition<ImportSummary> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return {
    getTarget: (row) => toRecord("Import", row.id),
    columns: [
      { title: t("imports.ref"), flex: 1.2, sort: "ref", slot: "title", render: (row) => row.ref },
      {
        title: t("suppliers.one"),
        flex: 2.4,
        sort: "supplierName",
        slot: "subtitle",
        render: (row) => row.supplierName,
      },
      {
        title: t("imports.stage"),
        width: 130,
        sort: "status",
        slot: "status",
        render: (row) => <ImportStatusLabel status={row.status} />,
      },
      {
        title: t("containers.etaShort"),
        width: 100,
        sort: "eta",
        render: (row) => row.eta && formatter.formatDate(row.eta),
      },
      {
        title: t("common.total"),
        width: 130,
        align: "right",
        slot: "value",
        render: (row) => <Amount value={row.total} currency={row.currency} />,
      },
    ],
  };
}
