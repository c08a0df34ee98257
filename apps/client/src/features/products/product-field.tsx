import type { ReactNode } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import { useQuery } from "../../data/use-query";
import { Button } from "../../ui/button";
import type { FieldProps } from "../../ui/form/field";
import { NumberField } from "../../ui/form/number-field";
import { TextField } from "../../ui/form/text-field";
import { Row, Stack } from "../../ui/stack";

const FAMILY_SUGGESTION_COUNT = 6;

export const FIELD_LABEL_KEYS = {
  family: "products.family",
  tariffCode: "products.tariffCode",
  unitsPerCarton: "products.unitsPerCarton",
  cartonCm3: "products.cartonVolume",
  cartonKg: "products.cartonWeight",
  threshold: "products.threshold",
  basePrice: "products.basePrice",
  vatPct: "products.vatRate",
  dutyPct: "products.dutyRate",
} as const;

/** Typed freely, with the families that match offered below. */
function FamilyField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { field } = useController({ control: props.control, name: props.name });
  const input = { search: field.value ?? "", limit: FAMILY_SUGGESTION_COUNT };
  const families = useQuery("listFamilies", input, { keepPreviousData: true }).data?.items ?? [];
  const suggestions = families.filter(({ id }) => id !== field.value);
  return (
    <Stack gap="sm">
      <TextField {...props} />
      {suggestions.length > 0 && (
        <Row wrap gap="sm">
          {suggestions.map(({ id }) => (
            <Button key={id} label={id} onPress={() => field.onChange(id)} />
          ))}
        </Row>
      )}
    </Stack>
  );
}

interface ProductFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values> & keyof typeof FIELD_LABEL_KEYS;
}

/** A field as both the product form and the bulk edit show it. */
export function ProductField<Values extends FieldValues>({
  control,
  name,
}: ProductFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany();
  const field: keyof typeof FIELD_LABEL_KEYS = name;
  const props = {
    control,
    name,
    label: t(FIELD_LABEL_KEYS[field]),
    isOptional: field !== "vatPct",
  };

  switch (field) {
    case "family":
      return <FamilyField {...props} />;
    case "tariffCode":
      return <TextField {...props} kind="code" />;
    case "unitsPerCarton":
      return <NumberField {...props} kind="integer" />;
    case "cartonCm3":
      return <NumberField {...props} kind="integer" suffix="cm³" />;
    case "cartonKg":
      return <NumberField {...props} kind="decimal" suffix="kg" />;
    case "threshold":
      return <NumberField {...props} kind="integer" hint={t("products.thresholdHint")} />;
    case "basePrice":
      return (
        <NumberField
          {...props}
          kind="decimal"
          suffix={baseCurrency}
          hint={t("products.basePriceHint")}
        />
      );
    case "vatPct":
      return <NumberField {...props} kind="decimal" suffix="%" />;
    case "dutyPct":
      return <NumberField {...props} kind="decimal" suffix="%" hint={t("products.dutyRateHint")} />;
  }
}
