import { ImportLineInput } from "@iom/core/contract/imports";
import { SignedAmount } from "@iom/core/contract/fields";
import type { DecimalString } from "@iom/core/money/decimal";
import { computeImportTotal } from "@iom/core/rules/import-totals";
import type { ReactNode } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Amount } from "../../ui/amount";
import { Fact } from "../../ui/fact";
import { LineEditor, type LineColumn } from "../../ui/form/line-editor";
import { NumberField } from "../../ui/form/number-field";
import { TextField } from "../../ui/form/text-field";
import type { Form } from "../../ui/form/use-form";
import { Section } from "../../ui/section";
import { Stack } from "../../ui/stack";
import { BLANK_LINE, type ReviewLine, type ReviewValues } from "./review-values";

interface ReviewFormProps {
  form: Form<ReviewValues>;
}

export function ReviewLines({ form }: ReviewFormProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: "lines" });

  function defineTextColumn(field: keyof ReviewLine, title: string): LineColumn<unknown> {
    return {
      title,
      field,
      renderField: ({ index, label }) => (
        <TextField control={control} name={`lines.${index}.${field}`} label={label} />
      ),
    };
  }

  function defineNumberColumn(
    field: keyof ReviewLine,
    title: string,
    kind: "integer" | "decimal",
  ): LineColumn<unknown> {
    return {
      title,
      field,
      width: 84,
      align: "right",
      renderField: ({ index, label }) => (
        <NumberField control={control} name={`lines.${index}.${field}`} kind={kind} label={label} />
      ),
    };
  }

  return (
    <Section title={t("common.lines")}>
      <LineEditor
        form={form}
        name="lines"
        lines={fields}
        columns={[
          {
            ...defineTextColumn("description", t("imports.description")),
            flex: 3,
            compact: "fullWidth",
          },
          defineTextColumn("supplierCode", t("imports.supplierCode")),
          defineNumberColumn("pricedQty", t("common.quantity"), "decimal"),
          defineNumberColumn("unitPrice", t("common.unitPrice"), "decimal"),
          defineNumberColumn("unitsPerPricedUnit", t("imports.unitsPerPricedUnit"), "integer"),
          defineNumberColumn("unitsPerCarton", t("imports.perCarton"), "integer"),
          defineNumberColumn("cartonCm3", t("imports.cartonCm3"), "integer"),
        ]}
        getLineTitle={(_, index) => t("common.line", { number: index + 1 })}
        addAction={{ label: t("common.addLine"), onPress: () => append(BLANK_LINE) }}
        onRemove={remove}
      />
    </Section>
  );
}

export function ReviewCharges({ form }: ReviewFormProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: "charges" });
  return (
    <Section title={t("imports.charges")}>
      <LineEditor
        form={form}
        name="charges"
        lines={fields}
        columns={[
          {
            title: t("costs.label"),
            field: "label",
            renderField: ({ index, label }) => (
              <TextField control={control} name={`charges.${index}.label`} label={label} />
            ),
          },
          {
            title: t("common.amount"),
            field: "amount",
            width: 120,
            align: "right",
            renderField: ({ index, label }) => (
              <NumberField
                control={control}
                name={`charges.${index}.amount`}
                kind="signed"
                label={label}
              />
            ),
          },
        ]}
        getLineTitle={(_, index) => t("imports.charge", { number: index + 1 })}
        addAction={{
          label: t("imports.addCharge"),
          onPress: () => append({ label: null, amount: null }),
        }}
        onRemove={remove}
      />
    </Section>
  );
}

export function ReviewTotals({
  form,
  printedTotal,
}: ReviewFormProps & { printedTotal?: DecimalString | null }): ReactNode {
  const { t } = useTranslation();
  const [currency, lines, charges] = useWatch({
    control: form.control,
    name: ["currency", "lines", "charges"],
  });
  if (!currency) return null;

  const total = computeImportTotal({
    currency,
    lines: (lines ?? []).flatMap((line) => ImportLineInput.safeParse(line).data ?? []),
    charges: (charges ?? []).map((charge) => ({
      amount: SignedAmount.safeParse(charge.amount).data ?? "0",
    })),
  });
  return (
    <Stack>
      <Fact label={t("common.total")} isStrong>
        <Amount variant="strong" value={total} currency={currency} />
      </Fact>
      <Fact label={t("proformas.printedTotal")}>
        {printedTotal && (
          <Amount
            value={printedTotal}
            currency={currency}
            color={total.eq(printedTotal) ? "success" : "warning"}
          />
        )}
      </Fact>
    </Stack>
  );
}
