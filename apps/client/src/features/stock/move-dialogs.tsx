import type { Product } from "@iom/core/contract/products";
import {
  ADJUSTMENT_REASONS,
  AdjustmentFields,
  OpeningStockFields,
  type StockMove,
} from "@iom/core/contract/stock";
import { omitHidden } from "@iom/core/permissions";
import type { ReactNode } from "react";
import { useWatch, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import { writes } from "../../data/writes";
import type { FieldProps } from "../../ui/form/field";
import { FormDialog } from "../../ui/form/form-dialog";
import { NumberField } from "../../ui/form/number-field";
import { SelectField } from "../../ui/form/select-field";
import { TextField } from "../../ui/form/text-field";
import { useForm } from "../../ui/form/use-form";
import { Text } from "../../ui/text";
import { useCartonText } from "../products/use-carton-text";

const MoveCostFields = OpeningStockFields.pick({ unitCost: true });

type BoundField<Values extends FieldValues> = Pick<FieldProps<Values>, "control" | "name">;

interface ProductDialogProps {
  product: Product;
  onClose: () => void;
}

function UnitsField<Values extends FieldValues>({
  product,
  ...field
}: BoundField<Values> & { product: Product }): ReactNode {
  const { t } = useTranslation();
  const getCartonText = useCartonText();
  const qty: unknown = useWatch(field);
  const hint = typeof qty === "number" ? getCartonText({ ...product, qty }) : undefined;
  return <NumberField {...field} kind="integer" label={t("stock.units")} hint={hint} />;
}

function UnitCostField<Values extends FieldValues>(field: BoundField<Values>): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany();
  return (
    <NumberField
      {...field}
      kind="decimal"
      suffix={baseCurrency}
      label={t("stock.unitCost")}
      hint={t("stock.unitCostHint")}
    />
  );
}

export function AdjustmentDialog({ product, onClose }: ProductDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    schema: AdjustmentFields,
    initialValues: { reason: "damaged" },
    onSubmit: (fields) => writes.adjustStock({ ...fields, productId: product.id }).then(onClose),
  });
  const { control } = form;
  const reason = useWatch({ control, name: "reason" });
  return (
    <FormDialog
      title={t("stock.adjust")}
      form={form}
      submitLabel={t(reason === "found" ? "stock.addUnits" : "stock.removeUnits")}
      onClose={onClose}
    >
      <SelectField
        control={control}
        name="reason"
        label={t("stock.reason")}
        options={ADJUSTMENT_REASONS.map((value) => ({ value, label: t(`stock.reasons.${value}`) }))}
      />
      <UnitsField control={control} name="qty" product={product} />
      <TextField control={control} name="note" label={t("stock.note")} isOptional />
    </FormDialog>
  );
}

export function OpeningStockDialog({ product, onClose }: ProductDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    schema: OpeningStockFields,
    initialValues: {},
    onSubmit: (fields) =>
      writes.addOpeningStock({ ...fields, productId: product.id }).then(onClose),
  });
  return (
    <FormDialog
      title={t("stock.kind.opening")}
      form={form}
      submitLabel={t("stock.addUnits")}
      onClose={onClose}
    >
      <Text color="textMuted">{t("stock.openingHint")}</Text>
      <UnitsField control={form.control} name="qty" product={product} />
      <UnitCostField control={form.control} name="unitCost" />
    </FormDialog>
  );
}

export function MoveCostDialog({
  move,
  onClose,
}: {
  move: StockMove;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    schema: MoveCostFields,
    initialValues: { unitCost: omitHidden(move.unitCost) },
    onSubmit: (fields) => writes.setMoveCost({ ...fields, id: move.id }).then(onClose),
  });
  return (
    <FormDialog title={t("stock.correctCost")} form={form} onClose={onClose}>
      <Text color="textMuted">{t("stock.correctCostHint")}</Text>
      <UnitCostField control={form.control} name="unitCost" />
    </FormDialog>
  );
}
