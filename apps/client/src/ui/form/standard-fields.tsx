import { COUNTRY_CODES, getCountryName } from "@iom/core/locales/countries";
import { useMemo, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useFormatter } from "../use-formatter";
import { CURRENCY_OPTIONS } from "./currency-options";
import { LANGUAGE_OPTIONS } from "./language-options";
import { SelectField, type SelectFieldProps } from "./select-field";

type StandardFieldProps<Values extends FieldValues> = Omit<
  SelectFieldProps<Values>,
  "options" | "label"
> & {
  label?: string;
};

export function CurrencyField<Values extends FieldValues>(
  props: StandardFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation();
  const options = CURRENCY_OPTIONS.map((option) => ({
    detail: t(`currencies.${option.value}`),
    ...option,
  }));
  return <SelectField label={t("common.currency")} options={options} {...props} />;
}

export function LanguageField<Values extends FieldValues>(
  props: StandardFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation();
  return <SelectField label={t("common.language")} options={LANGUAGE_OPTIONS} {...props} />;
}

export function CountryField<Values extends FieldValues>(
  props: StandardFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const options = useMemo(() => {
    const collator = new Intl.Collator(language);
    const countries = COUNTRY_CODES.map((value) => ({
      value,
      label: getCountryName(value, language),
    }));
    return countries.sort((a, b) => collator.compare(a.label, b.label));
  }, [language]);
  return <SelectField label={t("common.country")} options={options} {...props} />;
}
