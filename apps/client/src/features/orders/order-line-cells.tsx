import { getMinorUnitDigits } from "@iom/core/money/currency";
import type { DecimalString } from "@iom/core/money/decimal";
import { use, type ReactNode } from "react";
import { useController, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import { SELECT_ON_FOCUS } from "../../platform/select-on-focus";
import { EnterKeyContext, FieldFrame, IsInTableContext } from "../../ui/form/field";
import { NumberField } from "../../ui/form/number-field";
import { Input } from "../../ui/input";
import { Caption, Text } from "../../ui/text";
import { SPACE } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";

/** What is known of a line besides its typed `qty` and `unitPrice`. */
export interface EditedLine {
  id: string;
  name: string;
  details: string;
  unitsPerCarton: number;
  available: number;
  /** The price that applies when none is typed. Null is "on request". */
  price: DecimalString | null;
  isPriceFrozen: boolean;
  isNew: boolean;
  /** The quantity before this edit. A line below it is marked. */
  previousQty?: number;
}

interface CellProps {
  control: Control;
  line: EditedLine;
  index: number;
  label: string;
}

export function ProductCell({ control, line, index }: CellProps): ReactNode {
  const { name, details, previousQty = 0 } = line;
  const isReduced = useWatch({ control, name: `lines.${index}.qty` }) < previousQty;
  const color = isReduced ? "warning" : "textMuted";
  if (!use(IsInTableContext))
    return (
      <Caption color={color} style={{ marginTop: -SPACE.sm }}>
        {details}
      </Caption>
    );
  return (
    <>
      <Text variant="strong">{name}</Text>
      <Caption color={color}>{details}</Caption>
    </>
  );
}

/** A second way to type the line's quantity. It is blank while that is not whole cartons. */
export function CartonsCell({ control, line, index, label }: CellProps): ReactNode {
  const { field } = useController({ control, name: `lines.${index}.qty` });
  const handleEnter = use(EnterKeyContext);
  const count = typeof field.value === "number" ? field.value / line.unitsPerCarton : null;

  function handleChangeText(text: string): void {
    if (/^\d*$/.test(text)) field.onChange(text === "" ? null : Number(text) * line.unitsPerCarton);
  }

  return (
    <FieldFrame label={label} error={undefined}>
      <Input
        label={label}
        value={Number.isInteger(count) ? String(count) : ""}
        suffix={`× ${line.unitsPerCarton}`}
        inputMode="numeric"
        autoFocus={line.isNew}
        {...SELECT_ON_FOCUS}
        onChangeText={handleChangeText}
        onSubmitEditing={() => handleEnter?.(field.name)}
        style={{ textAlign: "right" }}
      />
    </FieldFrame>
  );
}

export function UnitsCell({ control, line: { available }, index, label }: CellProps): ReactNode {
  const { t } = useTranslation();
  const name = `lines.${index}.qty`;
  const hint = t("orders.available", { qty: available });
  const isShort = useWatch({ control, name }) > available;
  return (
    <NumberField
      control={control}
      name={name}
      kind="integer"
      label={label}
      hint={hint}
      warning={isShort ? hint : undefined}
    />
  );
}

export function PriceCell({
  control,
  line: { price, isPriceFrozen },
  index,
  label,
}: CellProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { baseCurrency } = useCompany();
  const minScale = getMinorUnitDigits(baseCurrency);
  if (price !== null && isPriceFrozen) {
    return (
      <FieldFrame label={label} error={undefined}>
        <Input
          label={label}
          value={formatter.formatEditableNumber(price, minScale)}
          readOnly
          style={{ textAlign: "right" }}
        />
      </FieldFrame>
    );
  }
  const hint =
    price === null
      ? t("portal.onRequest")
      : t("orders.storePrice", { price: formatter.formatUnitPrice(price, baseCurrency) });
  return (
    <NumberField
      control={control}
      name={`lines.${index}.unitPrice`}
      kind="decimal"
      minScale={minScale}
      label={label}
      hint={hint}
    />
  );
}
