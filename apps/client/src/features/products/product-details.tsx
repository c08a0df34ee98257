import type { Product } from "@iom/core/contract/products";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Amount } from "../../ui/amount";
import { Fact } from "../../ui/fact";
import { Section } from "../../ui/section";
import { useFormatter } from "../../ui/use-formatter";

export function ProductDetails({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { unitsPerCarton, cartonCm3, cartonKg, threshold, basePrice, dutyPct } = product;
  return (
    <Section title={t("common.details")}>
      <Fact label={t("products.family")}>{product.family}</Fact>
      <Fact label={t("products.barcode")}>{product.barcode}</Fact>
      <Fact label={t("products.unitsPerCarton")}>
        {unitsPerCarton !== null && formatter.formatNumber(unitsPerCarton)}
      </Fact>
      <Fact label={t("products.cartonVolume")}>
        {cartonCm3 !== null && formatter.formatVolume(cartonCm3)}
      </Fact>
      <Fact label={t("products.cartonWeight")}>
        {cartonKg !== null && formatter.formatWeight(cartonKg)}
      </Fact>
      <Fact label={t("products.threshold")}>
        {threshold !== null && formatter.formatNumber(threshold)}
      </Fact>
      <Fact label={t("products.basePrice")}>
        {basePrice !== null && <Amount value={basePrice} isUnitPrice />}
      </Fact>
      <Fact label={t("products.vatRate")}>{formatter.formatPercent(product.vatPct)}</Fact>
      <Fact label={t("products.tariffCode")}>{product.tariffCode}</Fact>
      <Fact label={t("products.dutyRate")}>
        {dutyPct !== null && formatter.formatPercent(dutyPct)}
      </Fact>
    </Section>
  );
}
