import { CreditLineInput, type CreditNoteFields } from "@iom/core/contract/sales";
import type { Creditable } from "@iom/core/contract/sales-docs";
import { getMinorUnitDigits, type Currency } from "@iom/core/money/currency";
import { CREDIT_REASONS, priceCreditLine } from "@iom/core/rules/credit-notes";
import type { TaxedLine } from "@iom/core/rules/sales-totals";
import { useMemo, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import { Amount } from "../../ui/amount";
import { LineEditor, type LineColumn } from "../../ui/form/line-editor";
import { NumberField } from "../../ui/form/number-field";
import { SelectField } from "../../ui/form/select-field";
import type { DraftOf, Form } from "../../ui/form/use-form";

export type CreditForm = Form<DraftOf<typeof CreditNoteFields>>;

type InvoiceLine = Creditable["lines"][number];

interface CellProps {
  control: CreditForm["control"];
  line: InvoiceLine;
  index: number;
}

/** Null while the line credits nothing, or more units than are left. */
export function priceCreditDraft(
  draft: unknown,
  line: InvoiceLine,
  currency: Currency,
): TaxedLine | null {
  const request = CreditLineInput.safeParse(draft).data;
  if (!request || request.qty === 0 || request.qty > line.remainingQty) return null;
  return { net: priceCreditLine(line, request, currency).net, vatPct: line.vatPct };
}

function ReasonCell({ control, line, index }: CellProps): ReactNode {
  const { t } = useTranslation();
  const name = `lines.${index}.reason` as const;
  const isReturned = useWatch({ control, name }) === "returned";
  const goodsOptions = CREDIT_REASONS.map((value) => ({
    value,
    label: t(`creditNotes.reasons.${value}`),
  }));
  const chargeOptions = [
    { value: "not_returned", label: t("creditNotes.cancelled") },
    { value: "price_only", label: t("creditNotes.reasons.price_only") },
  ];
  return (
    <SelectField
      control={control}
      name={name}
      label={t("creditNotes.reason")}
      hint={isReturned ? t("creditNotes.restocks") : undefined}
      options={line.productId === null ? chargeOptions : goodsOptions}
    />
  );
}

function ReductionCell({ control, index }: CellProps): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany();
  if (useWatch({ control, name: `lines.${index}.reason` }) !== "price_only") return null;
  return (
    <NumberField
      control={control}
      name={`lines.${index}.unitReduction`}
      kind="decimal"
      minScale={getMinorUnitDigits(baseCurrency)}
      label={t("creditNotes.unitReduction")}
    />
  );
}

function NetCell({ control, line, index }: CellProps): ReactNode {
  const draft = useWatch({ control, name: `lines.${index}` });
  const priced = priceCreditDraft(draft, line, useCompany().baseCurrency);
  return <Amount value={priced?.net ?? 0} color={priced ? "text" : "textMuted"} />;
}

export function CreditLines({
  form,
  lines,
}: {
  form: CreditForm;
  lines: readonly InvoiceLine[];
}): ReactNode {
  const { t } = useTranslation();
  const { control, getValues } = form;
  const columns = useMemo<LineColumn<InvoiceLine>[]>(
    () => [
      {
        title: t("sales.description"),
        flex: 2,
        compact: "hidden",
        renderValue: (line) => line.description,
      },
      {
        title: t("sales.unitPrice"),
        width: 96,
        align: "right",
        renderValue: (line) => <Amount value={line.unitPrice} isUnitPrice />,
      },
      {
        title: t("common.quantity"),
        width: 96,
        align: "right",
        field: "qty",
        renderField: ({ line, index, label }) => (
          <NumberField
            control={control}
            name={`lines.${index}.qty`}
            kind="integer"
            label={label}
            hint={t("creditNotes.remaining", { quantity: line.remainingQty })}
          />
        ),
      },
      {
        title: t("sales.lineNet"),
        width: 96,
        align: "right",
        renderValue: (line, index) => <NetCell control={control} line={line} index={index} />,
      },
      {
        title: t("creditNotes.reason"),
        width: 208,
        compact: "fullWidth",
        renderField: (cell) => <ReasonCell control={control} {...cell} />,
      },
      {
        title: t("creditNotes.unitReduction"),
        width: 128,
        align: "right",
        compact: "fullWidth",
        field: "unitReduction",
        hasField: (_, index) => getValues(`lines.${index}.reason`) === "price_only",
        renderField: (cell) => <ReductionCell control={control} {...cell} />,
      },
    ],
    [t, control, getValues],
  );
  return (
    <LineEditor
      form={form}
      name="lines"
      lines={lines}
      columns={columns}
      getLineTitle={(line) => line.description}
    />
  );
}
