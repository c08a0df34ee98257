import timeZoneNames from "@vvo/tzdb/time-zones-names.json";
import type { ReactNode } from "react";
import { useWatch, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { FieldProps } from "../../ui/form/field";
import { SelectField } from "../../ui/form/select-field";
import type { Option } from "../../ui/tabs";

/** The selected zone first. Hermes has no Intl.supportedValuesOf. */
function listTimeZoneOptions(selected: string | null): Option<string>[] {
  const others = timeZoneNames.filter((name) => name !== selected);
  const names = selected ? [selected, ...others] : others;
  return names.map((value) => ({ value, label: value.replaceAll("_", " ") }));
}

export function TimeZoneField<Values extends FieldValues>(
  props: Omit<FieldProps<Values>, "label">,
): ReactNode {
  const { t } = useTranslation();
  const options = listTimeZoneOptions(useWatch({ control: props.control, name: props.name }));
  return <SelectField {...props} label={t("company.timeZone")} options={options} />;
}
