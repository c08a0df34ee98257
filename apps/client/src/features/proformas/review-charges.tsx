import { randomUUID } from "expo-crypto";
import { use, type ReactNode } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { LineEditor } from "../../ui/form/line-editor";
import { NumberField } from "../../ui/form/number-field";
import { TextField } from "../../ui/form/text-field";
import { Section } from "../../ui/section";
import { EvidenceContext, SourcedField } from "../documents/sourced-field";
import type { ReviewForm } from "./review-values";

export function ReviewCharges({ form }: { form: ReviewForm }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const evidence = use(EvidenceContext);
  const { fields, append, remove } = useFieldArray({ control, name: "charges", keyName: "key" });
  const charges = fields.map(({ id, key }) => ({ id: id ?? key }));

  function removeCharge(index: number): void {
    evidence.removeRow(`${charges[index]?.id}`);
    remove(index);
  }

  return (
    <Section title={t("imports.charges")}>
      <LineEditor
        form={form}
        name="charges"
        lines={charges}
        columns={[
          {
            title: t("proformas.chargeLabel"),
            field: "label",
            renderField: ({ line, index, label }) => (
              <SourcedField fieldId={`${line.id}.label`}>
                <TextField control={control} name={`charges.${index}.label`} label={label} />
              </SourcedField>
            ),
          },
          {
            title: t("common.amount"),
            field: "amount",
            width: 120,
            align: "right",
            renderField: ({ line, index, label }) => (
              <SourcedField fieldId={`${line.id}.amount`}>
                <NumberField
                  control={control}
                  name={`charges.${index}.amount`}
                  kind="signed"
                  label={label}
                />
              </SourcedField>
            ),
          },
        ]}
        getLineTitle={(_, index) => t("imports.charge", { number: index + 1 })}
        addAction={{
          label: t("imports.addCharge"),
          onPress: () => append({ id: randomUUID(), label: null, amount: null }),
        }}
        onRemove={removeCharge}
      />
    </Section>
  );
}
