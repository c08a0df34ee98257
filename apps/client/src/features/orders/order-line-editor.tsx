import { UnitPrice } from "@iom/core/contract/fields";
import { computeOrderTotal } from "@iom/core/rules/store-orders";
import type { TFunction } from "i18next";
import { useMemo, type ReactNode } from "react";
import { useWatch, type Control, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import type { Action } from "../../ui/action";
import { Amount } from "../../ui/amount";
import { Fact } from "../../ui/fact";
import { LineEditor, type LineColumn } from "../../ui/form/line-editor";
import type { Form } from "../../ui/form/use-form";
import { Section } from "../../ui/section";
import { DocFooter } from "../sales/doc-footer";
import {
  CartonsCell,
  PriceCell,
  ProductCell,
  UnitsCell,
  type EditedLine,
} from "./order-line-cells";

function listColumns(control: Control, t: TFunction): LineColumn<EditedLine>[] {
  return [
    {
      title: t("products.one"),
      flex: 2,
      compact: "fullWidth",
      renderField: (cell) => <ProductCell {...cell} control={control} />,
    },
    {
      title: t("orders.cartons"),
      width: 120,
      align: "right",
      renderField: (cell) =>
        cell.line.unitsPerCarton > 1 && <CartonsCell {...cell} control={control} />,
    },
    {
      title: t("orders.units"),
      width: 120,
      align: "right",
      field: "qty",
      renderField: (cell) => <UnitsCell {...cell} control={control} />,
    },
    {
      title: t("sales.unitPrice"),
      width: 120,
      align: "right",
      field: "unitPrice",
      hasField: (line) => !line.isPriceFrozen,
      renderField: (cell) => <PriceCell {...cell} control={control} />,
    },
  ];
}

function DraftTotal({
  control,
  lines,
}: {
  control: Control;
  lines: readonly EditedLine[];
}): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany();
  const drafts: FieldValues[] = useWatch({ control, name: "lines" });
  const pricedLines = drafts.map(({ qty, unitPrice }, index) => ({
    qty: Number.isSafeInteger(qty) ? Number(qty) : 0,
    unitPrice: UnitPrice.safeParse(unitPrice).data ?? lines[index]?.price ?? null,
  }));
  return (
    <Fact label={t("orders.netTotal")} isStrong>
      <Amount variant="strong" value={computeOrderTotal(pricedLines, baseCurrency)} />
    </Fact>
  );
}

interface OrderLineEditorProps<Values extends FieldValues> {
  /** Its `lines` field holds a `qty` and a `unitPrice` for each of `lines`. */
  form: Form<Values>;
  lines: readonly EditedLine[];
  addAction?: Action;
  onRemove?: (index: number) => void;
  notes?: ReactNode;
}

export function OrderLineEditor<Values extends FieldValues>({
  notes,
  ...props
}: OrderLineEditorProps<Values>): ReactNode {
  const { t } = useTranslation();
  // react-hook-form cannot check a path against a generic form.
  const form = props.form as unknown as Form;
  const { control } = form;
  const columns = useMemo(() => listColumns(control, t), [control, t]);
  return (
    <>
      <Section title={t("common.lines")}>
        <LineEditor
          {...props}
          form={form}
          name="lines"
          columns={columns}
          getLineTitle={(line) => line.name}
        />
      </Section>
      <DocFooter notes={notes}>
        <DraftTotal control={control} lines={props.lines} />
      </DocFooter>
    </>
  );
}
