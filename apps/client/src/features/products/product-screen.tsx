import type { Product } from "@iom/core/contract/products";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useQuery } from "../../data/use-query";
import { toRecord, type RouteProps } from "../../navigation/routes";
import { useOpenAction } from "../../navigation/use-open-action";
import { Amount } from "../../ui/amount";
import { Fact } from "../../ui/fact";
import { PencilIcon } from "../../ui/icons";
import { KeyFigure, KeyFigures } from "../../ui/key-figures";
import { LoadingScreen } from "../../ui/loading-screen";
import { Screen } from "../../ui/screen";
import { Columns, Section } from "../../ui/section";
import { useArchiving } from "../../ui/use-archiving";
import { useFormatter } from "../../ui/use-formatter";
import { StockMoves } from "../stock/stock-moves";
import { useCartonText } from "./use-carton-text";

function ProductDetails({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { unitsPerCarton, cartonCm3, threshold, basePrice } = product;
  return (
    <Section title={t("common.details")}>
      <Fact label={t("products.family")}>{product.family}</Fact>
      <Fact label={t("products.unitsPerCarton")}>
        {unitsPerCarton !== null && formatter.formatNumber(unitsPerCarton)}
      </Fact>
      <Fact label={t("products.cartonVolume")}>
        {cartonCm3 !== null && formatter.formatVolume(cartonCm3)}
      </Fact>
      <Fact label={t("products.threshold")}>
        {threshold !== null && formatter.formatNumber(threshold)}
      </Fact>
      <Fact label={t("products.basePrice")}>
        {basePrice !== null && <Amount value={basePrice} isUnitPrice />}
      </Fact>
      <Fact label={t("products.vatRate")}>{formatter.formatPercent(product.vatPct)}</Fact>
    </Section>
  );
}

function ProductView({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getCartonText = useCartonText();
  const archiving = useArchiving("archiveProduct", product);
  const editAction = useOpenAction({
    label: t("common.edit"),
    icon: PencilIcon,
    to: toRecord("EditProduct", product.id),
    endpoint: "updateProduct",
  });

  return (
    <Screen
      title={product.name}
      subtitle={product.sku}
      primaryAction={editAction}
      actions={[archiving.action]}
    >
      {archiving.notice}
      <KeyFigures>
        <KeyFigure
          label={t("products.onHand")}
          note={getCartonText({ ...product, qty: product.onHand })}
        >
          {formatter.formatNumber(product.onHand)}
        </KeyFigure>
        <KeyFigure label={t("products.landedCost")} note={t("products.averageHint")}>
          <Amount variant="figure" value={product.unitCost} isUnitPrice />
        </KeyFigure>
        {product.suggestedPrice !== null && (
          <KeyFigure label={t("products.suggestedPrice")}>
            <Amount variant="figure" value={product.suggestedPrice} isUnitPrice />
          </KeyFigure>
        )}
        <KeyFigure label={t("products.stockValue")}>
          <Amount variant="figure" value={product.stockValue} />
        </KeyFigure>
      </KeyFigures>
      <Columns aside={<ProductDetails product={product} />}>
        <StockMoves productId={product.id} />
      </Columns>
    </Screen>
  );
}

export function ProductScreen({ route }: RouteProps<"Product">): ReactNode {
  const { t } = useTranslation();
  const query = useQuery("getProduct", route.params);
  if (!query.data) return <LoadingScreen title={t("products.one")} query={query} />;
  return <ProductView product={query.data} />;
}
