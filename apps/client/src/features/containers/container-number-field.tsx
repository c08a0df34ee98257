import { ContainerNumber } from "@iom/core/contract/containers";
import { hasValidCheckDigit } from "@iom/core/rules/container-number";
import type { ReactNode } from "react";
import { useWatch, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { FieldProps } from "../../ui/form/field";
import { TextField } from "../../ui/form/text-field";

/** Warns of a wrong check digit, without blocking the save. */
export function ContainerNumberField<Values extends FieldValues>(
  props: Omit<FieldProps<Values>, "label">,
): ReactNode {
  const { t } = useTranslation();
  const typedNumber = useWatch({ control: props.control, name: props.name });
  const number = ContainerNumber.safeParse(typedNumber).data;
  const warning = number && !hasValidCheckDigit(number) ? t("containers.badCheckDigit") : undefined;
  return <TextField {...props} kind="code" label={t("containers.number")} warning={warning} />;
}
