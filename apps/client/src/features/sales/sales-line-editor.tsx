import type { TFunction } from "i18next";
import { useMemo, useState, type ReactNode } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCanCall, useCompany } from "../../data/member";
import { runAction } from "../../ui/action";
import { LineEditor, type LineColumn } from "../../ui/form/line-editor";
import { RecordPicker } from "../../ui/form/record-picker";
import { Section } from "../../ui/section";
import { useFormatter } from "../../ui/use-formatter";
import { NewProductDialog } from "./new-product-dialog";
import {
  DescriptionCell,
  MarginCell,
  NetCell,
  PercentCell,
  PriceCell,
  QuantityCell,
  type EditedLine,
} from "./sales-line-cells";
import type { Offers, SalesForm } from "./use-offers";

function listColumns(t: TFunction): LineColumn<EditedLine>[] {
  return [
    {
      title: t("sales.description"),
      flex: 2,
      compact: "fullWidth",
      field: "description",
      hasField: (line) => line.isCharge,
      renderField: (cell) => <DescriptionCell {...cell} />,
    },
    {
      title: t("common.quantity"),
      width: 104,
      align: "right",
      field: "qty",
      renderField: (cell) => <QuantityCell {...cell} />,
    },
    {
      title: t("sales.unitPrice"),
      width: 112,
      align: "right",
      field: "unitPrice",
      renderField: (cell) => <PriceCell {...cell} />,
    },
    {
      title: t("sales.discount"),
      width: 72,
      align: "right",
      field: "discountPct",
      renderField: (cell) => <PercentCell {...cell} field="discountPct" />,
    },
    {
      title: t("sales.vat"),
      width: 72,
      align: "right",
      field: "vatPct",
      hasField: (line) => line.isCharge,
      renderField: (cell) => cell.line.isCharge && <PercentCell {...cell} field="vatPct" />,
    },
    {
      title: t("sales.lineNet"),
      width: 96,
      align: "right",
      renderValue: (line, index) => <NetCell line={line} index={index} />,
    },
    {
      title: t("sales.margin"),
      width: 104,
      align: "right",
      renderValue: (line, index) => !line.isCharge && <MarginCell line={line} index={index} />,
    },
  ];
}

interface SalesLineEditorProps {
  form: SalesForm;
  offers: Offers;
  isExempt: boolean;
}

export function SalesLineEditor({ form, offers, isExempt }: SalesLineEditorProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { defaultVatPct } = useCompany();
  const canCreateProduct = useCanCall("createProduct");
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: "lines" });
  const [isPicking, setIsPicking] = useState(false);
  const [newProductName, setNewProductName] = useState<string | null>(null);

  const lines = fields.map(({ id, productId }) => ({
    id,
    control,
    isCharge: !productId,
    offer: offers.byProductId.get(productId),
  }));
  const hasTypedVat = !isExempt && lines.some((line) => line.isCharge);
  const columns = useMemo(
    () => listColumns(t).filter((column) => hasTypedVat || column.field !== "vatPct"),
    [t, hasTypedVat],
  );

  async function addProduct(productId: string): Promise<void> {
    const offer = await offers.loadOffer(productId);
    const qty = offer?.unitsPerCarton ?? 1;
    append({ productId, qty, unitPrice: offer?.price, discountPct: null });
  }

  function addCharge(): void {
    const charge = { description: t("sales.charge"), qty: 1, vatPct: defaultVatPct };
    append(
      { ...charge, productId: null, unitPrice: null, discountPct: null },
      { focusName: `lines.${fields.length}.unitPrice` },
    );
  }

  return (
    <Section title={t("common.lines")}>
      <LineEditor
        form={form}
        name="lines"
        lines={lines}
        columns={columns}
        getLineTitle={({ offer }, index) => offer?.name ?? t("common.line", { number: index + 1 })}
        addAction={{ label: t("sales.addProduct"), onPress: () => setIsPicking(true) }}
        secondaryAddAction={{ label: t("sales.addCharge"), onPress: addCharge }}
        onRemove={remove}
      />
      {isPicking && (
        <RecordPicker
          title={t("sales.addProduct")}
          endpoint="listProducts"
          describe={({ name, sku, onHand }) => ({
            label: name,
            detail: `${sku} · ${t("sales.onHand", { quantity: formatter.formatNumber(onHand) })}`,
          })}
          creation={
            canCreateProduct ? { label: t("products.new"), onPress: setNewProductName } : undefined
          }
          onSelect={({ id }) => addProduct(id)}
          onClose={() => setIsPicking(false)}
        />
      )}
      {newProductName !== null && (
        <NewProductDialog
          initialName={newProductName}
          onCreated={(id) => void runAction(() => addProduct(id))}
          onClose={() => setNewProductName(null)}
        />
      )}
    </Section>
  );
}
