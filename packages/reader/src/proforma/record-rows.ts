import { toMoneyString, type Currency } from "@iom/core/money/currency";
import type { DecimalString } from "@iom/core/money/decimal";
import type { EvidenceRecorder, Reading } from "../evidence";
import { FIELD_SCHEMAS } from "../field-schemas";
import type { ProformaCharge, ProformaLine } from "./draft";
import type { LineReading } from "./lines/read-lines";
import type { ChargeReading } from "./totals/read-totals";

/** A worksheet keeps decimals that its cells do not show. */
export function roundAmount(
  amount: Reading<DecimalString> | undefined,
  currency: Currency = "USD",
): Reading<DecimalString> | undefined {
  return amount && { ...amount, value: toMoneyString(amount.value, currency) };
}

export function recordLine(
  recorder: EvidenceRecorder,
  path: string,
  line: LineReading,
  currency?: Currency,
): ProformaLine {
  const quantity = line.quantity && { ...line.quantity, value: Number(line.quantity.value) };
  return {
    sku: recorder.recordField(`${path}.sku`, line.sku, FIELD_SCHEMAS.code),
    description: recorder.recordField(`${path}.description`, line.description, FIELD_SCHEMAS.text),
    qty: recorder.recordField(`${path}.qty`, quantity, FIELD_SCHEMAS.quantity),
    unit: recorder.recordField(`${path}.unit`, line.unit, FIELD_SCHEMAS.code),
    piecesPerUnit: recorder.recordField(
      `${path}.piecesPerUnit`,
      line.piecesPerUnit,
      FIELD_SCHEMAS.quantity,
    ),
    unitsPerCarton: recorder.recordField(
      `${path}.unitsPerCarton`,
      line.unitsPerCarton,
      FIELD_SCHEMAS.quantity,
    ),
    cartonCm3: recorder.recordField(`${path}.cartonCm3`, line.cartonCm3, FIELD_SCHEMAS.cartonCm3),
    unitPrice: recorder.recordField(`${path}.unitPrice`, line.unitPrice, FIELD_SCHEMAS.unitPrice),
    amount: recorder.recordField(
      `${path}.amount`,
      roundAmount(line.amount, currency),
      FIELD_SCHEMAS.amount,
    ),
  };
}

export function recordCharge(
  recorder: EvidenceRecorder,
  path: string,
  charge: ChargeReading,
  currency?: Currency,
): ProformaCharge {
  const amount = roundAmount(charge.amount, currency);
  return {
    label: recorder.recordField(`${path}.label`, charge.label, FIELD_SCHEMAS.name) ?? "",
    amount: recorder.recordField(`${path}.amount`, amount, FIELD_SCHEMAS.amount) ?? "0",
  };
}
