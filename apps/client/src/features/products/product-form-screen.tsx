import { ProductFields, type Product } from "@iom/core/contract/products";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import { useQuery } from "../../data/use-query";
import { writes } from "../../data/writes";
import type { RouteProps } from "../../navigation/routes";
import { useLeaveForm } from "../../navigation/use-leave-form";
import { FieldRow } from "../../ui/form/field";
import { FormScreen } from "../../ui/form/form-screen";
import { NumberField } from "../../ui/form/number-field";
import { TextField } from "../../ui/form/text-field";
import { useRecordForm } from "../../ui/form/use-record-form";
import { LoadingScreen } from "../../ui/loading-screen";
import { Section } from "../../ui/section";

function ProductForm({ product }: { product?: Product }): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency, defaultVatPct } = useCompany();
  const form = useRecordForm({
    schema: ProductFields,
    record: product,
    blankValues: { vatPct: defaultVatPct },
    create: writes.createProduct,
    update: writes.updateProduct,
    onSaved: useLeaveForm("Product"),
  });
  const { control } = form;

  return (
    <FormScreen title={t(product ? "products.edit" : "products.new")} form={form}>
      <Section title={t("common.details")} isPadded>
        <TextField control={control} name="name" label={t("common.name")} />
        <FieldRow>
          <TextField control={control} name="sku" kind="code" label={t("products.sku")} />
          <TextField control={control} name="family" label={t("products.family")} isOptional />
        </FieldRow>
      </Section>
      <Section title={t("navigation.stock")} isPadded>
        <FieldRow>
          <NumberField
            control={control}
            name="unitsPerCarton"
            kind="integer"
            label={t("products.unitsPerCarton")}
          />
          <NumberField
            control={control}
            name="cartonCm3"
            kind="integer"
            suffix="cm³"
            label={t("products.cartonVolume")}
          />
          <NumberField
            control={control}
            name="threshold"
            kind="integer"
            label={t("products.threshold")}
            isOptional
          />
        </FieldRow>
      </Section>
      <Section title={t("navigation.sales")} isPadded>
        <FieldRow>
          <NumberField
            control={control}
            name="basePrice"
            kind="decimal"
            suffix={baseCurrency}
            label={t("products.basePrice")}
            hint={t("products.basePriceHint")}
            isOptional
          />
          <NumberField
            control={control}
            name="vatPct"
            kind="decimal"
            suffix="%"
            label={t("products.vatRate")}
          />
        </FieldRow>
      </Section>
    </FormScreen>
  );
}

export function NewProductScreen(): ReactNode {
  return <ProductForm />;
}

export function EditProductScreen({ route }: RouteProps<"EditProduct">): ReactNode {
  const { t } = useTranslation();
  const query = useQuery("getProduct", route.params);
  if (!query.data) return <LoadingScreen title={t("products.edit")} query={query} />;
  return <ProductForm product={query.data} />;
}
