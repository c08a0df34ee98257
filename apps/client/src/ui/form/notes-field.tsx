import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { FieldProps } from "./field";
import { TextField } from "./text-field";

export function NotesField<Values extends FieldValues>(
  props: Omit<FieldProps<Values>, "label">,
): ReactNode {
  const { t } = useTranslation();
  return <TextField {...props} kind="multiline" label={t("common.notes")} isOptional />;
}
