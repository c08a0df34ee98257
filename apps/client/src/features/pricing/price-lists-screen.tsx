import type { PriceList } from "@iom/core/contract/pricing";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDisabledReason } from "../../data/member";
import { toRecord } from "../../navigation/routes";
import { PercentIcon, PlusIcon } from "../../ui/icons";
import type { Column } from "../../ui/list/columns";
import { List } from "../../ui/list/list";
import { Screen } from "../../ui/screen";
import { useSpreadsheetAction } from "../spreadsheet-imports/use-spreadsheet-action";
import { PriceListDialog } from "./price-list-dialog";
import { useMarkupText } from "./use-markup-text";

export function PriceListsScreen(): ReactNode {
  const { t } = useTranslation();
  const getMarkupText = useMarkupText();
  const [isCreating, setIsCreating] = useState(false);
  const spreadsheetAction = useSpreadsheetAction("prices");
  const newAction = {
    label: t("pricing.new"),
    icon: PlusIcon,
    onPress: () => setIsCreating(true),
    disabledReason: useDisabledReason("createPriceList"),
  };

  const columns: Column<PriceList>[] = [
    { title: t("common.name"), flex: 2, slot: "title", render: (row) => row.name },
    {
      title: t("common.status"),
      slot: "status",
      render: (row) => row.isDefault && t("pricing.default"),
    },
    {
      title: t("stores.title"),
      slot: "subtitle",
      render: (row) => t("pricing.storeCount", { count: row.storeCount }),
    },
    {
      title: t("pricing.overrides"),
      slot: "subtitle",
      render: (row) =>
        row.overrideCount > 0 && t("pricing.overrideCount", { count: row.overrideCount }),
    },
    { title: t("pricing.markup"), align: "right", slot: "value", render: getMarkupText },
  ];

  return (
    <Screen
      title={t("pricing.title")}
      primaryAction={newAction}
      actions={[spreadsheetAction]}
      isFixed
    >
      <List
        endpoint="listPriceLists"
        filters={[
          { value: "active", label: t("common.active") },
          { value: "archived", label: t("common.archived") },
        ]}
        columns={columns}
        getTarget={(row) => toRecord("PriceList", row.id)}
        empty={{ icon: PercentIcon, title: t("pricing.title"), hint: t("pricing.emptyHint") }}
      />
      {isCreating && <PriceListDialog onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
