import { ProductEditFields, type Product } from "@iom/core/contract/products";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import { useQuery } from "../../data/use-query";
import { writes } from "../../data/writes";
import type { RouteProps } from "../../navigation/routes";
import { useLeaveForm } from "../../navigation/use-leave-form";
import { CheckboxField } from "../../ui/form/checkbox-field";
import { FieldRow } from "../../ui/form/field";
import { FormScreen } from "../../ui/form/form-screen";
import { TextField } from "../../ui/form/text-field";
import { useRecordForm } from "../../ui/form/use-record-form";
import { LoadingScreen } from "../../ui/loading-screen";
import { Section } from "../../ui/section";
import { ScanButton } from "./barcode-scanner";
import { ProductField } from "./product-field";
import { ProductPhotoField, type NewPhoto } from "./product-photo-field";

const AS_EDIT = { shouldDirty: true };

function ProductForm({ product }: { product?: Product }): ReactNode {
  const { t } = useTranslation();
  const { defaultVatPct } = useCompany();
  const [newPhoto, setNewPhoto] = useState<NewPhoto | null>(null);
  const uploads = newPhoto ? [newPhoto.photo, newPhoto.thumbnail] : [];
  const form = useRecordForm({
    schema: ProductEditFields,
    record: product,
    blankValues: { vatPct: defaultVatPct },
    create: (input) => writes.createProduct(input, uploads),
    update: (input) => writes.updateProduct(input, uploads),
    onSaved: useLeaveForm("Product"),
  });
  const { control } = form;
  const thumbnailFileKey = useWatch({ control, name: "thumbnailFileKey" }) ?? null;
  const hasCostFactor = Boolean(product?.dutyPct ?? product?.cartonKg);

  function changePhoto(picked: NewPhoto | null): void {
    setNewPhoto(picked);
    form.setValue("photoFileKey", picked?.photo.key ?? null, AS_EDIT);
    form.setValue("thumbnailFileKey", picked?.thumbnail.key ?? null, AS_EDIT);
  }

  const scanButton = <ScanButton onScan={(code) => form.setValue("barcode", code, AS_EDIT)} />;
  return (
    <FormScreen title={t(product ? "products.edit" : "products.new")} form={form}>
      <Section title={t("common.details")} isPadded>
        <ProductPhotoField fileKey={thumbnailFileKey} newPhoto={newPhoto} onChange={changePhoto} />
        <TextField control={control} name="name" label={t("common.name")} />
        <FieldRow>
          <TextField control={control} name="sku" kind="code" label={t("products.sku")} />
          <TextField
            control={control}
            name="barcode"
            kind="code"
            label={t("products.barcode")}
            isOptional
            // A hardware scanner ends with Enter, which must not save the form.
            inputProps={{ accessory: scanButton, onSubmitEditing: undefined }}
          />
        </FieldRow>
        <ProductField control={control} name="family" />
      </Section>
      <Section title={t("navigation.stock")} isPadded>
        <FieldRow>
          <ProductField control={control} name="unitsPerCarton" />
          <ProductField control={control} name="threshold" />
        </FieldRow>
        <FieldRow>
          <ProductField control={control} name="cartonCm3" />
          <ProductField control={control} name="cartonKg" />
        </FieldRow>
      </Section>
      <Section title={t("navigation.sales")} isPadded>
        <FieldRow>
          <ProductField control={control} name="basePrice" />
          <ProductField control={control} name="vatPct" />
        </FieldRow>
      </Section>
      <Section title={t("products.customs")} isPadded>
        <FieldRow>
          <ProductField control={control} name="tariffCode" />
          <ProductField control={control} name="dutyPct" />
        </FieldRow>
        {hasCostFactor && (
          <CheckboxField
            control={control}
            name="isCorrection"
            label={t("products.isCorrection")}
            hint={t("products.isCorrectionHint")}
          />
        )}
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
