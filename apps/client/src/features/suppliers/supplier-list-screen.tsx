import { getCountryName } from "@iom/core/locales/countries";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toRecord } from "../../navigation/routes";
import { FactoryIcon } from "../../ui/icons";
import { List } from "../../ui/list/list";
import { Screen } from "../../ui/screen";
import { useFormatter } from "../../ui/use-formatter";
import { useSpreadsheetAction } from "../spreadsheet-imports/use-spreadsheet-action";
import { useNewSupplierAction } from "./use-new-supplier-action";

export function SupplierListScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const spreadsheetAction = useSpreadsheetAction("suppliers");
  const newAction = useNewSupplierAction();
  return (
    <Screen
      title={t("suppliers.title")}
      primaryAction={newAction}
      actions={[spreadsheetAction]}
      isFixed
    >
      <List
        endpoint="listSuppliers"
        filters={[
          { value: "active", label: t("common.active") },
          { value: "archived", label: t("common.archived") },
        ]}
        columns={[
          {
            title: t("common.name"),
            flex: 3,
            sort: "name",
            slot: "title",
            render: (row) => row.name,
          },
          {
            title: t("common.country"),
            sort: "country",
            slot: "subtitle",
            render: (row) => getCountryName(row.country, language),
          },
          { title: t("common.email"), flex: 2, render: (row) => row.email },
          {
            title: t("common.currency"),
            width: 80,
            sort: "currency",
            slot: "value",
            render: (row) => row.currency,
          },
        ]}
        getTarget={(row) => toRecord("Supplier", row.id)}
        empty={{
          icon: FactoryIcon,
          title: t("suppliers.addFirst"),
          hint: t("suppliers.emptyHint"),
        }}
      />
    </Screen>
  );
}
