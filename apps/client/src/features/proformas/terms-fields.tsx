import { OPEN_IMPORT_STATUSES } from "@iom/core/lifecycles/import-lifecycle";
import { INCOTERMS } from "@iom/core/rules/incoterms";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FieldRow } from "../../ui/form/field";
import { NumberField } from "../../ui/form/number-field";
import { SelectField } from "../../ui/form/select-field";
import { CurrencyField } from "../../ui/form/standard-fields";
import { TextField } from "../../ui/form/text-field";
import { SourcedField } from "../documents/sourced-field";
import type { ReviewControl } from "./review-values";

const INCOTERM_OPTIONS = INCOTERMS.map((value) => ({ value, label: value }));

export function TermsFields({
  control,
  hasStage,
}: {
  control: ReviewControl;
  hasStage: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const stages = OPEN_IMPORT_STATUSES.map((value) => ({
    value,
    label: t(`imports.status.${value}`),
  }));
  return (
    <FieldRow>
      <SourcedField fieldId="ref">
        <TextField control={control} name="ref" kind="code" label={t("imports.ref")} />
      </SourcedField>
      <SourcedField fieldId="currency">
        <CurrencyField control={control} name="currency" />
      </SourcedField>
      <SourcedField fieldId="incoterm">
        <SelectField
          control={control}
          name="incoterm"
          label={t("imports.incoterm")}
          options={INCOTERM_OPTIONS}
          isOptional
        />
      </SourcedField>
      <SourcedField fieldId="depositPct">
        <NumberField
          control={control}
          name="depositPct"
          kind="decimal"
          suffix="%"
          label={t("imports.deposit")}
          isOptional
        />
      </SourcedField>
      {hasStage && (
        <SelectField control={control} name="status" label={t("imports.stage")} options={stages} />
      )}
    </FieldRow>
  );
}
