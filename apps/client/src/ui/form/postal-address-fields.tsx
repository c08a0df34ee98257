import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FieldRow } from "./field";
import { CountryField } from "./standard-fields";
import { TextField } from "./text-field";

type AddressValues = Partial<Record<"street" | "postalCode" | "city" | "country", string | null>>;

export function PostalAddressFields<Values extends AddressValues>(props: {
  control: Control<Values>;
}): ReactNode {
  const { t } = useTranslation();
  // react-hook-form cannot check a path against a generic form.
  const control = props.control as unknown as Control<AddressValues>;
  return (
    <>
      <TextField control={control} name="street" label={t("stores.street")} />
      <FieldRow>
        <TextField control={control} name="postalCode" kind="code" label={t("stores.postalCode")} />
        <TextField control={control} name="city" label={t("stores.city")} />
        <CountryField control={control} name="country" />
      </FieldRow>
    </>
  );
}
