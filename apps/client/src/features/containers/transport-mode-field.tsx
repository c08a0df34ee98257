import { TRANSPORT_MODES } from "@iom/core/contract/containers";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { FieldProps } from "../../ui/form/field";
import { SelectField } from "../../ui/form/select-field";

export function TransportModeField<Values extends FieldValues>(
  props: Omit<FieldProps<Values>, "label">,
): ReactNode {
  const { t } = useTranslation();
  const options = TRANSPORT_MODES.map((value) => ({ value, label: t(`containers.mode.${value}`) }));
  return <SelectField {...props} label={t("containers.transport")} options={options} />;
}
