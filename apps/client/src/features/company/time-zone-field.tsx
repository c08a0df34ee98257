import timeZoneNames from "@vvo/tzdb/time-zones-names.json";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { FieldProps } from "../../ui/form/field";
import { SelectField } from "../../ui/form/select-field";

// Hermes has no Intl.supportedValuesOf.
const TIME_ZONE_OPTIONS = timeZoneNames.map((value) => ({
  value,
  label: value.replaceAll("_", " "),
}));

export function TimeZoneField<Values extends FieldValues>(
  props: Omit<FieldProps<Values>, "label">,
): ReactNode {
  const { t } = useTranslation();
  return <SelectField {...props} label={t("company.timeZone")} options={TIME_ZONE_OPTIONS} />;
}
