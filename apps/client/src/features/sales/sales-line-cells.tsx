import type { Offer } from "@iom/core/contract/pricing";
import { getMinorUnitDigits } from "@iom/core/money/currency";
import { use, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import { Amount } from "../../ui/amount";
import { IsInTableContext } from "../../ui/form/field";
import { NumberField } from "../../ui/form/number-field";
import { TextField } from "../../ui/form/text-field";
import { Caption, Text } from "../../ui/text";
import { SPACE } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";
import { useCartonText } from "../products/use-carton-text";
import { MarginAmount, MarginShare } from "./margin-amount";
import { estimateMargin, priceDraftLine, type PricedDraftLine } from "./price-draft-lines";
import type { SalesForm } from "./use-offers";

export interface EditedLine {
  id: string;
  isCharge: boolean;
  offer: Offer | undefined;
  control: SalesForm["control"];
}

/** Each cell watches its own line, so that a keystroke renders no other. */
interface CellProps {
  line: EditedLine;
  index: number;
}

type FieldCellProps = CellProps & { label: string };

function useQuantity({ line: { control }, index }: CellProps): number {
  const qty = useWatch({ control, name: `lines.${index}.qty` });
  return typeof qty === "number" ? qty : 0;
}

function usePricedLine({ line: { control, offer }, index }: CellProps): PricedDraftLine | null {
  // The result of `compute` is compared by value, and every change of the array copies each line.
  const draft = useWatch({ control, name: `lines.${index}`, compute: (values) => ({ ...values }) });
  return priceDraftLine(draft, offer, useCompany().baseCurrency);
}

export function DescriptionCell({ line, index, label }: FieldCellProps): ReactNode {
  const { control, isCharge, offer } = line;
  const isInTable = use(IsInTableContext);
  const getCartonText = useCartonText();
  const qty = useQuantity({ line, index });
  if (isCharge)
    return <TextField control={control} name={`lines.${index}.description`} label={label} />;

  const details =
    offer && [offer.sku, getCartonText({ ...offer, qty })].filter(Boolean).join(" · ");
  if (!isInTable) return <Caption style={{ marginTop: -SPACE.lg }}>{details}</Caption>;
  return (
    <>
      <Text variant="strong">{offer?.name}</Text>
      <Caption>{details}</Caption>
    </>
  );
}

export function QuantityCell({ line, index, label }: FieldCellProps): ReactNode {
  const { control, offer } = line;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const qty = useQuantity({ line, index });
  const stockText = offer && t("sales.onHand", { quantity: formatter.formatNumber(offer.onHand) });
  return (
    <NumberField
      control={control}
      name={`lines.${index}.qty`}
      kind="integer"
      label={label}
      hint={stockText}
      warning={offer && qty > offer.onHand ? stockText : undefined}
    />
  );
}

export function PriceCell({ line: { control, offer }, index, label }: FieldCellProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { baseCurrency } = useCompany();

  function describePrice({ price }: Offer): string {
    if (price === null) return t("sales.onRequest");
    return t("sales.suggested", { price: formatter.formatUnitPrice(price, baseCurrency) });
  }

  return (
    <NumberField
      control={control}
      name={`lines.${index}.unitPrice`}
      kind="decimal"
      minScale={getMinorUnitDigits(baseCurrency)}
      label={label}
      hint={offer && describePrice(offer)}
    />
  );
}

export function PercentCell(
  props: FieldCellProps & { field: "discountPct" | "vatPct" },
): ReactNode {
  const { line, index, label, field } = props;
  return (
    <NumberField
      control={line.control}
      name={`lines.${index}.${field}`}
      kind="decimal"
      suffix="%"
      label={label}
    />
  );
}

export function NetCell(props: CellProps): ReactNode {
  const priced = usePricedLine(props);
  return priced && <Amount value={priced.net} />;
}

export function MarginCell(props: CellProps): ReactNode {
  const { baseCurrency } = useCompany();
  const priced = usePricedLine(props);
  const margin = priced && estimateMargin([priced], baseCurrency);
  if (!margin) return null;
  return (
    <>
      <MarginAmount margin={margin} />
      <MarginShare margin={margin} />
    </>
  );
}
