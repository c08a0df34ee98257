import { ProductFields } from "@iom/core/contract/products";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import { writes } from "../../data/writes";
import { FieldRow } from "../../ui/form/field";
import { FormDialog } from "../../ui/form/form-dialog";
import { NumberField } from "../../ui/form/number-field";
import { TextField } from "../../ui/form/text-field";
import { useRecordForm } from "../../ui/form/use-record-form";
import { ProductField } from "../products/product-field";

interface NewProductDialogProps {
  initialName: string;
  onCreated: (productId: string) => void;
  onClose: () => void;
}

/** Asks only for what a sales line needs. */
export function NewProductDialog({
  initialName,
  onCreated,
  onClose,
}: NewProductDialogProps): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency, defaultVatPct } = useCompany();
  const form = useRecordForm({
    schema: ProductFields,
    record: undefined,
    blankValues: { name: initialName, vatPct: defaultVatPct },
    create: writes.createProduct,
    update: writes.updateProduct,
    onSaved({ id }) {
      onClose();
      onCreated(id);
    },
  });
  const { control } = form;

  return (
    <FormDialog title={t("products.new")} form={form} onClose={onClose}>
      <TextField control={control} name="name" label={t("common.name")} />
      <FieldRow>
        <TextField control={control} name="sku" kind="code" label={t("products.sku")} />
        <ProductField control={control} name="unitsPerCarton" />
      </FieldRow>
      <FieldRow>
        <NumberField
          control={control}
          name="basePrice"
          kind="decimal"
          suffix={baseCurrency}
          label={t("products.basePrice")}
          isOptional
        />
        <ProductField control={control} name="vatPct" />
      </FieldRow>
    </FormDialog>
  );
}
