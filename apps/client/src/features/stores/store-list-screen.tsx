import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toRecord } from "../../navigation/routes";
import { useOpenAction } from "../../navigation/use-open-action";
import { PlusIcon, StoreIcon } from "../../ui/icons";
import { List } from "../../ui/list/list";
import { Screen } from "../../ui/screen";
import { useSpreadsheetAction } from "../spreadsheet-imports/use-spreadsheet-action";

export function StoreListScreen(): ReactNode {
  const { t } = useTranslation();
  const spreadsheetAction = useSpreadsheetAction("stores");
  const newAction = useOpenAction({
    label: t("stores.new"),
    icon: PlusIcon,
    to: { screen: "NewStore" },
    endpoint: "createStore",
  });
  return (
    <Screen
      title={t("stores.title")}
      primaryAction={newAction}
      actions={[spreadsheetAction]}
      isFixed
    >
      <List
        endpoint="listStores"
        filters={[
          { value: "active", label: t("common.active") },
          { value: "archived", label: t("common.archived") },
        ]}
        columns={[
          {
            title: t("common.name"),
            flex: 2,
            sort: "name",
            slot: "title",
            render: (row) => row.name,
          },
          { title: t("stores.city"), sort: "city", slot: "subtitle", render: (row) => row.city },
          { title: t("stores.contact"), slot: "subtitle", render: (row) => row.contactName },
          { title: t("stores.phone"), render: (row) => row.phone },
          { title: t("pricing.one"), slot: "status", render: (row) => row.priceListName },
        ]}
        getTarget={(row) => toRecord("Store", row.id)}
        empty={{ icon: StoreIcon, title: t("stores.empty"), hint: t("stores.emptyHint") }}
      />
    </Screen>
  );
}
