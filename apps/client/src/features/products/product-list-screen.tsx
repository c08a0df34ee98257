import type { ProductSummary } from "@iom/core/contract/products";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCanCall } from "../../data/member";
import { readQuery } from "../../data/reads";
import { toRecord } from "../../navigation/routes";
import { useNavigator } from "../../navigation/use-navigator";
import { useOpenAction } from "../../navigation/use-open-action";
import type { Action } from "../../ui/action";
import { ClipboardListIcon, PackageIcon, PlusIcon, RefreshCwIcon } from "../../ui/icons";
import type { Column } from "../../ui/list/columns";
import { List } from "../../ui/list/list";
import { Screen } from "../../ui/screen";
import { Status } from "../../ui/status";
import { useTheme } from "../../ui/theme";
import { useSpreadsheetAction } from "../spreadsheet-imports/use-spreadsheet-action";
import { Units } from "../stock/units";
import { ListedCost } from "./listed-cost";
import { ProductControls } from "./product-controls";
import { useBulkEditing } from "./use-bulk-editing";
import { useProductColumns } from "./use-product-columns";

const LEVEL_LAYOUT = { width: 68, align: "right" } as const;

function useColumns(): Column<ProductSummary>[] {
  const { t } = useTranslation();
  const { isWide } = useTheme();
  const { name, sku } = useProductColumns();
  const thresholdColumn: Column<ProductSummary> = {
    ...LEVEL_LAYOUT,
    title: t("products.thresholdColumn"),
    isOptional: true,
    render: ({ threshold }) => threshold !== null && <Units value={threshold} />,
  };
  // On a phone, the status of a low product gives its threshold.
  const thresholdSubtitle: Column<ProductSummary> = {
    ...thresholdColumn,
    slot: "subtitle",
    render: ({ threshold, isLow }) =>
      threshold !== null && !isLow && t("products.thresholdOf", { threshold }),
  };
  return [
    { ...name, sort: "name" },
    { ...sku, sort: "sku" },
    {
      title: t("products.family"),
      sort: "family",
      slot: "subtitle",
      isOptional: true,
      render: (row) => row.family,
    },
    {
      title: t("common.status"),
      width: 124,
      slot: "status",
      render: ({ threshold, isLow }) =>
        isLow && (
          <Status
            tone="warning"
            label={isWide ? t("products.low") : t("products.below", { threshold })}
          />
        ),
    },
    {
      ...LEVEL_LAYOUT,
      title: t("products.onHand"),
      sort: "onHand",
      slot: "value",
      render: (row) => <Units value={row.onHand} />,
    },
    isWide ? thresholdColumn : thresholdSubtitle,
    {
      ...LEVEL_LAYOUT,
      title: t("stock.reserved"),
      isOptional: true,
      render: (row) => <Units value={row.reserved} />,
    },
    {
      ...LEVEL_LAYOUT,
      title: t("stock.available"),
      render: (row) => <Units value={row.available} />,
    },
    {
      ...LEVEL_LAYOUT,
      title: t("stock.incoming"),
      isOptional: true,
      render: (row) => <Units value={row.incoming} />,
    },
    {
      title: t("products.landedCost"),
      width: 100,
      align: "right",
      // A product that was never in stock has no cost to miss.
      render: (row) =>
        (row.unitCost !== null || row.onHand > 0) && <ListedCost value={row.unitCost} />,
    },
  ];
}

export function ProductListScreen(): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useTheme();
  const navigator = useNavigator();
  const columns = useColumns();
  const { bulk, dialog } = useBulkEditing();
  const canEdit = useCanCall("updateProducts");
  const spreadsheetAction = useSpreadsheetAction("products");
  const newAction = useOpenAction({
    label: t("products.new"),
    icon: PlusIcon,
    to: { screen: "NewProduct" },
    endpoint: "createProduct",
  });

  // Wide screens have these in the sidebar.
  const shortcuts: Action[] = [
    {
      label: t("counts.title"),
      icon: ClipboardListIcon,
      onPress: () => navigator.open({ screen: "StockCounts" }),
    },
    {
      label: t("restock.title"),
      icon: RefreshCwIcon,
      onPress: () => navigator.open({ screen: "Restock" }),
    },
  ];

  async function openByCode(code: string): Promise<boolean> {
    const [product] = (await readQuery("listProducts", { code })).items;
    if (product) navigator.open(toRecord("Product", product.id));
    return product !== undefined;
  }

  return (
    <Screen
      title={t("products.title")}
      primaryAction={newAction}
      actions={[...(isWide ? [] : shortcuts), spreadsheetAction]}
      isFixed
    >
      <List
        endpoint="listProducts"
        filters={[
          { value: "active", label: t("common.active") },
          { value: "low", label: t("products.low") },
          { value: "archived", label: t("common.archived") },
        ]}
        controls={<ProductControls openByCode={openByCode} />}
        onSubmitSearch={openByCode}
        bulk={isWide && canEdit ? bulk : undefined}
        columns={columns}
        getTarget={(row) => toRecord("Product", row.id)}
        empty={{ icon: PackageIcon, title: t("products.empty"), hint: t("products.emptyHint") }}
      />
      {dialog}
    </Screen>
  );
}
