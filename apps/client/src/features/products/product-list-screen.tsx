import type { ProductSummary } from "@iom/core/contract/products";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toRecord } from "../../navigation/routes";
import { useOpenAction } from "../../navigation/use-open-action";
import { Amount } from "../../ui/amount";
import { PackageIcon, PlusIcon } from "../../ui/icons";
import type { Column } from "../../ui/list/columns";
import { List } from "../../ui/list/list";
import { Screen } from "../../ui/screen";
import { Status } from "../../ui/status";
import { useFormatter } from "../../ui/use-formatter";

export function ProductListScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const newAction = useOpenAction({
    label: t("products.new"),
    icon: PlusIcon,
    to: { screen: "NewProduct" },
    endpoint: "createProduct",
  });

  const columns: Column<ProductSummary>[] = [
    { title: t("products.one"), flex: 3, sort: "name", slot: "title", render: (row) => row.name },
    { title: t("products.sku"), sort: "sku", slot: "subtitle", render: (row) => row.sku },
    { title: t("products.family"), sort: "family", slot: "subtitle", render: (row) => row.family },
    {
      title: t("common.status"),
      width: 130,
      slot: "status",
      render: (row) => row.isLow && <Status tone="warning" label={t("products.low")} />,
    },
    {
      title: t("products.onHand"),
      width: 80,
      align: "right",
      sort: "onHand",
      slot: "value",
      render: (row) => formatter.formatNumber(row.onHand),
    },
    {
      title: t("products.landedCost"),
      width: 110,
      align: "right",
      render: (row) => <Amount value={row.unitCost} isUnitPrice />,
    },
  ];

  return (
    <Screen title={t("products.title")} primaryAction={newAction} isFixed>
      <List
        endpoint="listProducts"
        filters={[
          { value: "active", label: t("common.active") },
          { value: "low", label: t("products.low") },
          { value: "archived", label: t("common.archived") },
        ]}
        columns={columns}
        getTarget={(row) => toRecord("Product", row.id)}
        empty={{ icon: PackageIcon, title: t("products.empty"), hint: t("products.emptyHint") }}
      />
    </Screen>
  );
}
