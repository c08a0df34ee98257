import type { Currency } from "@iom/core/money/currency";
import type { DecimalString } from "@iom/core/money/decimal";
import type { Incoterm } from "@iom/core/rules/incoterms";
import type { ReadingEvidence } from "../positioned-text";

export interface ProformaLine {
  /** The supplier's code. */
  sku: string | null;
  description: string | null;
  /** In the priced unit. */
  qty: number | null;
  /** The priced unit as printed: "PCS", "DOZ", "SET", "CTN". */
  unit: string | null;
  /** Pieces in one priced unit where the document settles it: 12 for a dozen. */
  piecesPerUnit: number | null;
  /** Priced units per carton: 1 when priced by the carton. */
  unitsPerCarton: number | null;
  cartonCm3: number | null;
  unitPrice: DecimalString | null;
  /** The line amount as printed. */
  amount: DecimalString | null;
}

export interface ProformaCharge {
  label: string;
  /** Negative for a discount. */
  amount: DecimalString;
}

export interface ProformaBank {
  beneficiary: string | null;
  iban: string | null;
  accountNumber: string | null;
  swift: string | null;
}

/** A field that was not found is null. */
export interface ProformaDraft extends ReadingEvidence {
  ref: string | null;
  supplierName: string | null;
  /** An ISO 3166 code. */
  supplierCountry: string | null;
  currency: Currency | null;
  /** The total as printed. */
  total: DecimalString | null;
  depositPct: number | null;
  incoterm: Incoterm | null;
  lines: ProformaLine[];
  charges: ProformaCharge[];
  bank: ProformaBank;
}
