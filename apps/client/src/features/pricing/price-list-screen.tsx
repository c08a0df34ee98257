import type { ListedPrice, PriceList } from "@iom/core/contract/pricing";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDisabledReason } from "../../data/member";
import { useQuery } from "../../data/use-query";
import type { RouteProps } from "../../navigation/routes";
import { Amount } from "../../ui/amount";
import { PackageIcon, PencilIcon } from "../../ui/icons";
import type { Column } from "../../ui/list/columns";
import { List } from "../../ui/list/list";
import { LoadingScreen } from "../../ui/loading-screen";
import { Screen } from "../../ui/screen";
import { Status } from "../../ui/status";
import { useArchiving } from "../../ui/use-archiving";
import { useHistoryDialog } from "../audit/record-history";
import { ListedCost } from "../products/listed-cost";
import { FamilyFilter } from "../products/product-controls";
import { useProductColumns } from "../products/use-product-columns";
import { OverrideDialog } from "./override-dialog";
import { PriceListDialog } from "./price-list-dialog";
import { UnitMargin } from "./unit-margin";
import { useMarkupText } from "./use-markup-text";

function useColumns(): Column<ListedPrice>[] {
  const { t } = useTranslation();
  const { name, sku } = useProductColumns();
  return [
    name,
    { ...sku, isOptional: true },
    {
      title: t("common.status"),
      width: 130,
      slot: "status",
      // The markup is the rule, so only the exceptions are marked.
      render: ({ source }) =>
        source !== null &&
        source !== "markup" && (
          <Status
            tone={source === "override" ? "info" : undefined}
            label={t(`pricing.sources.${source}`)}
          />
        ),
    },
    {
      title: t("products.landedCost"),
      width: 110,
      align: "right",
      slot: "detail",
      render: (row) => <ListedCost value={row.unitCost} />,
    },
    {
      title: t("pricing.price"),
      width: 100,
      align: "right",
      slot: "value",
      render: ({ price }) =>
        price === null ? (
          t("portal.onRequest")
        ) : (
          <Amount variant="strong" value={price} isUnitPrice />
        ),
    },
    {
      title: t("pricing.margin"),
      width: 130,
      align: "right",
      slot: "detail",
      render: ({ price, unitCost }) =>
        price && unitCost && <UnitMargin price={price} unitCost={unitCost} />,
    },
  ];
}

function PriceListView({ priceList }: { priceList: PriceList }): ReactNode {
  const { t } = useTranslation();
  const history = useHistoryDialog({ kind: "price_lists", recordId: priceList.id });
  const columns = useColumns();
  const getMarkupText = useMarkupText();
  const archiving = useArchiving("archivePriceList", priceList);
  const [isEditing, setIsEditing] = useState(false);
  const [openProduct, setOpenProduct] = useState<ListedPrice>();
  const editAction = {
    label: t("common.edit"),
    icon: PencilIcon,
    onPress: () => setIsEditing(true),
    disabledReason: useDisabledReason("updatePriceList"),
  };
  const subtitleParts = [
    t("pricing.markupOf", { markup: getMarkupText(priceList) }),
    t("pricing.storeCount", { count: priceList.storeCount }),
  ];

  return (
    <Screen
      title={priceList.name}
      subtitle={subtitleParts.join(" · ")}
      primaryAction={editAction}
      actions={[!priceList.isDefault && archiving.action, history.action]}
      notice={archiving.notice}
      isFixed
    >
      <List
        endpoint="listPrices"
        input={{ priceListId: priceList.id }}
        filters={[
          { value: "all", label: t("common.all") },
          { value: "overridden", label: t("pricing.overrides") },
        ]}
        controls={<FamilyFilter />}
        columns={columns}
        getTarget={(product) => () => setOpenProduct(product)}
        empty={{ icon: PackageIcon, title: t("products.empty"), hint: t("products.emptyHint") }}
      />
      {isEditing && <PriceListDialog priceList={priceList} onClose={() => setIsEditing(false)} />}
      {openProduct && (
        <OverrideDialog
          priceListId={priceList.id}
          product={openProduct}
          onClose={() => setOpenProduct(undefined)}
        />
      )}
      {history.dialog}
    </Screen>
  );
}

export function PriceListScreen({ route }: RouteProps<"PriceList">): ReactNode {
  const { t } = useTranslation();
  const query = useQuery("getPriceList", { id: route.params.id });
  if (!query.data) return <LoadingScreen title={t("pricing.one")} query={query} />;
  return <PriceListView priceList={query.data} />;
}
