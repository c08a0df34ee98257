import type { Product } from "@iom/core/contract/products";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDisabledReason } from "../../data/member";
import { useQuery } from "../../data/use-query";
import { toRecord, type RouteProps } from "../../navigation/routes";
import { useOpenAction } from "../../navigation/use-open-action";
import { Banner } from "../../ui/banner";
import { BelowFold } from "../../ui/below-fold";
import { Columns } from "../../ui/columns";
import { DiffIcon, PackagePlusIcon, PencilIcon } from "../../ui/icons";
import { LoadingScreen } from "../../ui/loading-screen";
import { Screen } from "../../ui/screen";
import { useTheme } from "../../ui/theme";
import { useArchiving } from "../../ui/use-archiving";
import { HistorySection } from "../audit/record-history";
import { StoredImage } from "../files/stored-image";
import { ProductForecastSection } from "../restock/product-forecast";
import { CostHistory } from "../stock/cost-history";
import { AdjustmentDialog, OpeningStockDialog } from "../stock/move-dialogs";
import { StockMoves } from "../stock/stock-moves";
import { ProductDetails } from "./product-details";
import { ProductFigures } from "./product-figures";

function ProductView({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useTheme();
  const [dialog, setDialog] = useState<"adjustment" | "opening">();
  const closeDialog = (): void => setDialog(undefined);

  const archiving = useArchiving("archiveProduct", product);
  const editAction = useOpenAction({
    label: t("common.edit"),
    icon: PencilIcon,
    to: toRecord("EditProduct", product.id),
    endpoint: "updateProduct",
  });
  const adjustAction = {
    label: t("stock.adjust"),
    icon: DiffIcon,
    onPress: () => setDialog("adjustment"),
    disabledReason: useDisabledReason("adjustStock"),
  };
  const openingAction = {
    label: t("stock.addOpening"),
    icon: PackagePlusIcon,
    onPress: () => setDialog("opening"),
    disabledReason: useDisabledReason("addOpeningStock"),
  };

  const isNeverStocked = product.onHand === 0 && product.unitCost === null;
  const actions = isNeverStocked
    ? [openingAction, archiving.action]
    : [adjustAction, archiving.action, !product.hasOpeningStock && openingAction];

  const photo = product.photoFileKey !== null && (
    <StoredImage
      fileKey={product.photoFileKey}
      label={t("products.photo")}
      fit="contain"
      style={{ aspectRatio: isWide ? 1 : 2 }}
    />
  );
  const aside = (
    <>
      {isWide && photo}
      <ProductDetails product={product} />
    </>
  );

  return (
    <Screen
      title={product.name}
      subtitle={product.sku}
      primaryAction={editAction}
      actions={actions}
    >
      {archiving.notice}
      {product.isLow && !product.isArchived && (
        <Banner tone="warning" title={t("products.lowNotice", { threshold: product.threshold })} />
      )}
      <Columns aside={aside}>
        {!isWide && photo}
        <ProductFigures product={product} />
        {!product.isArchived && <ProductForecastSection productId={product.id} />}
        <BelowFold>
          <CostHistory productId={product.id} />
          <StockMoves productId={product.id} />
        </BelowFold>
      </Columns>
      <HistorySection kind="products" recordId={product.id} />
      {dialog === "adjustment" && <AdjustmentDialog product={product} onClose={closeDialog} />}
      {dialog === "opening" && <OpeningStockDialog product={product} onClose={closeDialog} />}
    </Screen>
  );
}

export function ProductScreen({ route }: RouteProps<"Product">): ReactNode {
  const { t } = useTranslation();
  const query = useQuery("getProduct", route.params);
  if (!query.data) return <LoadingScreen title={t("products.one")} query={query} />;
  return <ProductView product={query.data} />;
}
