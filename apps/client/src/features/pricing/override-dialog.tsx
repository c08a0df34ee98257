import { OverrideFields, type ListedPrice } from "@iom/core/contract/pricing";
import { getMinorUnitDigits } from "@iom/core/money/currency";
import type { DecimalString } from "@iom/core/money/decimal";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import { writes } from "../../data/writes";
import { Amount } from "../../ui/amount";
import { Fact } from "../../ui/fact";
import { FormDialog } from "../../ui/form/form-dialog";
import { NumberField } from "../../ui/form/number-field";
import { useForm } from "../../ui/form/use-form";
import { Stack } from "../../ui/stack";
import { UnitMargin } from "./unit-margin";

interface OverrideDialogProps {
  priceListId: string;
  product: ListedPrice;
  onClose: () => void;
}

export function OverrideDialog({ priceListId, product, onClose }: OverrideDialogProps): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany();
  const { unitCost } = product;

  async function savePrice(price: DecimalString | null): Promise<void> {
    await writes.setPriceOverride({ priceListId, productId: product.id, price });
    onClose();
  }

  const form = useForm({
    schema: OverrideFields,
    initialValues: { price: product.price },
    onSubmit: ({ price }) => savePrice(price),
  });
  const typedPrice = OverrideFields.safeParse(useWatch({ control: form.control })).data?.price;
  const removeAction = { label: t("pricing.removeOverride"), onPress: () => savePrice(null) };

  return (
    <FormDialog
      title={product.name}
      form={form}
      secondaryAction={product.source === "override" && removeAction}
      onClose={onClose}
    >
      <NumberField
        control={form.control}
        name="price"
        kind="decimal"
        suffix={baseCurrency}
        minScale={getMinorUnitDigits(baseCurrency)}
        label={t("pricing.sources.override")}
        hint={t("pricing.overrideHint")}
        autoFocus
      />
      <Stack>
        <Fact label={t("products.landedCost")}>
          <Amount value={unitCost} isUnitPrice />
        </Fact>
        <Fact label={t("pricing.margin")}>
          {typedPrice && unitCost && <UnitMargin price={typedPrice} unitCost={unitCost} />}
        </Fact>
      </Stack>
    </FormDialog>
  );
}
