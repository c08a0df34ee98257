import { CreditLineInput, type CreditNoteFields } from "@iom/core/contract/sales";
import type { Creditable } from "@iom/core/contract/sales-docs";
import { getMinorUnitDigits, type Currency } from "@iom/core/money/currency";
import { CREDIT_REASONS, getCreditedPrice, priceCreditLine } from "@iom/core/rules/credit-notes";
import type { TaxedLine } from "@iom/core/rules/sales-totals";
import { use, useMemo, type ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import { Amount } from "../../ui/amount";
import { ComputedCell } from "../../ui/form/computed-cell";
import { IsInTableContext } from "../../ui/form/field";
import { LineEditor, type LineColumn } from "../../ui/form/line-editor";
import { NumberField } from "../../ui/form/number-field";
import { SelectField } from "../../ui/form/select-field";
import type { DraftOf, Form } from "../../ui/form/use-form";
import { UnitPrice } from "./unit-price";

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
  const reason = useWatch({ control, name }) ?? "returned";
  const { field: reduction } = useController({ control, name: `lines.${index}.unitReduction` });
  const hints = {
    returned: t("creditNotes.restocks"),
    not_returned: undefined,
    price_only: t("creditNotes.reductionHint"),
  };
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
      hint={hints[reason]}
      onSelect={() => reduction.onChange(null)}
      options={line.productId === null ? chargeOptions : goodsOptions}
    />
  );
}

/** The price that is credited: the invoice's own, or a typed reduction. */
function PriceCell({ control, line, index }: CellProps): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany();
  const isInTable = use(IsInTableContext);
  if (useWatch({ control, name: `lines.${index}.reason` }) !== "price_only") {
    return (
      <ComputedCell title={t("sales.unitPrice")} align="right">
        <UnitPrice {...getCreditedPrice(line)} />
      </ComputedCell>
    );
  }
  return (
    <NumberField
      control={control}
      name={`lines.${index}.unitReduction`}
      kind="decimal"
      minScale={getMinorUnitDigits(baseCurrency)}
      label={t("creditNotes.unitReduction")}
      // In a table, the column's title would call it the price.
      hint={isInTable ? t("creditNotes.unitReduction") : undefined}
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
        title: t("creditNotes.reason"),
        width: 208,
        compact: "fullWidth",
        renderField: (cell) => <ReasonCell control={control} {...cell} />,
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
        title: t("sales.unitPrice"),
        width: 112,
        align: "right",
        field: "unitReduction",
        hasField: (_, index) => getValues(`lines.${index}.reason`) === "price_only",
        renderField: (cell) => <PriceCell control={control} {...cell} />,
      },
      {
        title: t("sales.lineNet"),
        width: 96,
        align: "right",
        renderValue: (line, index) => <NetCell control={control} line={line} index={index} />,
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
