import type { Offer } from "@iom/core/contract/pricing";
import type { InvoiceFields } from "@iom/core/contract/sales";
import { getMinorUnitDigits } from "@iom/core/money/currency";
import { useState, type ReactNode } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { api } from "../../data/api";
import { useCompany } from "../../data/member";
import { Amount } from "../../ui/amount";
import { LineEditor, type LineColumn } from "../../ui/form/line-editor";
import { NumberField } from "../../ui/form/number-field";
import { RecordPicker } from "../../ui/form/record-picker";
import type { DraftOf, Form } from "../../ui/form/use-form";
import { Section } from "../../ui/section";
import { Caption, Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";
import { useCartonText } from "../products/use-carton-text";
import { MarginAmount } from "./margin-amount";
import { estimateMargin, type PricedDraftLine } from "./price-draft-lines";

interface InvoiceLineEditorProps {
  form: Form<DraftOf<typeof InvoiceFields>>;
  offers: readonly Offer[];
  pricedLines: readonly (PricedDraftLine | null)[];
}

interface EditedLine {
  id: string;
  offer: Offer | undefined;
  priced: PricedDraftLine | null | undefined;
}

export function InvoiceLineEditor({
  form,
  offers,
  pricedLines,
}: InvoiceLineEditorProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getCartonText = useCartonText();
  const { baseCurrency } = useCompany();
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: "lines" });
  const [isPicking, setIsPicking] = useState(false);
  const lines = fields.map(({ id, productId }, index) => ({
    id,
    offer: offers.find((offer) => offer.id === productId),
    priced: pricedLines[index],
  }));

  async function addProduct(productId: string): Promise<void> {
    const [offer] = await api.findOffers({
      storeId: form.getValues("storeId"),
      productIds: [productId],
    });
    append({
      productId,
      qty: offer?.unitsPerCarton ?? 1,
      unitPrice: offer?.price,
      discountPct: null,
    });
  }

  function describeStock(onHand: number): string {
    return t("sales.onHand", { quantity: formatter.formatNumber(onHand) });
  }

  function describePrice({ price }: Offer): string {
    if (price === null) return t("sales.onRequest");
    return t("sales.suggested", { price: formatter.formatUnitPrice(price, baseCurrency) });
  }

  const columns: LineColumn<EditedLine>[] = [
    {
      title: t("products.one"),
      flex: 2,
      compact: "hidden",
      renderValue: ({ offer, priced }) => (
        <>
          <Text variant="strong">{offer?.name}</Text>
          <Caption>
            {[offer?.sku, priced && getCartonText({ ...priced.offer, qty: priced.qty })]
              .filter(Boolean)
              .join(" · ")}
          </Caption>
        </>
      ),
    },
    {
      title: t("common.quantity"),
      width: 112,
      align: "right",
      field: "qty",
      renderField: ({ line: { offer, priced }, index, label }) => (
        <NumberField
          control={control}
          name={`lines.${index}.qty`}
          kind="integer"
          label={label}
          hint={offer && describeStock(offer.onHand)}
          warning={
            priced && priced.qty > priced.offer.onHand
              ? describeStock(priced.offer.onHand)
              : undefined
          }
        />
      ),
    },
    {
      title: t("sales.unitPrice"),
      width: 120,
      align: "right",
      field: "unitPrice",
      renderField: ({ line: { offer }, index, label }) => (
        <NumberField
          control={control}
          name={`lines.${index}.unitPrice`}
          kind="decimal"
          minScale={getMinorUnitDigits(baseCurrency)}
          label={label}
          hint={offer && describePrice(offer)}
        />
      ),
    },
    {
      title: t("sales.discount"),
      width: 80,
      align: "right",
      field: "discountPct",
      renderField: ({ index, label }) => (
        <NumberField
          control={control}
          name={`lines.${index}.discountPct`}
          kind="decimal"
          suffix="%"
          label={label}
        />
      ),
    },
    {
      title: t("sales.lineNet"),
      width: 104,
      align: "right",
      renderValue: ({ priced }) => priced && <Amount value={priced.net} />,
    },
    {
      title: t("sales.margin"),
      width: 104,
      align: "right",
      renderValue: ({ priced }) =>
        priced && <MarginAmount margin={estimateMargin([priced], baseCurrency)} />,
    },
  ];

  return (
    <Section title={t("common.lines")}>
      <LineEditor
        form={form}
        name="lines"
        lines={lines}
        columns={columns}
        getLineTitle={({ offer }, index) => offer?.name ?? t("common.line", { number: index + 1 })}
        addAction={{ label: t("sales.addProduct"), onPress: () => setIsPicking(true) }}
        onRemove={remove}
      />
      {isPicking && (
        <RecordPicker
          title={t("sales.addProduct")}
          endpoint="listProducts"
          describe={({ name, sku, onHand }) => ({
            label: name,
            detail: `${sku} · ${describeStock(onHand)}`,
          })}
          onSelect={({ id }) => addProduct(id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
}
