import { CurrencyCode } from "@iom/core/contract/fields";
import type { Formatter } from "@iom/core/format";
import { getCountryName } from "@iom/core/locales/countries";
import type { Currency } from "@iom/core/money/currency";
import type { Permission } from "@iom/core/permissions";
import type { ParseKeys } from "i18next";
import type { Column, Row, RowChange, Verb, View } from "../declaration";

// The vocabulary of the declarations. Like zod's, each builder is named after the type that it reads.

type CurrencySource = (row: Row, view: View) => Row[string];

function defineType(
  format: (value: string, formatter: Formatter) => string,
): (label: ParseKeys) => Column {
  return (label) => ({ label, format: (value, _, view) => format(value, view.formatter) });
}

export const text = defineType((value) => value);
export const number = defineType((value, formatter) => formatter.formatNumber(value));
export const percent = defineType((value, formatter) => formatter.formatPercent(value));
export const rate = defineType((value, formatter) => formatter.formatEditableNumber(value));
export const volume = defineType((value, formatter) => `${formatter.formatNumber(value)}\u00a0cm³`);
export const weight = defineType((value, formatter) => formatter.formatWeight(value));
export const date = defineType((value, formatter) => formatter.formatDate(value));
export const clockTime = defineType((value) => value.slice(0, "00:00".length));
export const country = defineType((value, { language }) => getCountryName(value, language));
export const ordinal = defineType((index) => String(Number(index) + 1));

export function timestamp(label: ParseKeys): Column {
  return {
    label,
    format: (value, _, { formatter, company }) => formatter.formatDateTime(value, company.timeZone),
  };
}

export function duration(label: ParseKeys, unit: "minutes" | "days"): Column {
  return { label, format: (value, _, { t }) => t(`audit.${unit}`, { count: Number(value) }) };
}

/** A test checks that every value of the column's SQL enum has a text under `valuesKey`. */
export function choice(label: ParseKeys, valuesKey: string): Column {
  return { label, valuesKey, format: (value, _, { t }) => t(`${valuesKey}.${value}` as ParseKeys) };
}

export function flag(label: ParseKeys): Column {
  return choice(label, "audit.values.boolean");
}

export function reference(label: ParseKeys, table: string): Column {
  return {
    label,
    getReferencedTable: () => table,
    format: (id, _, view) => view.getName(table, id),
  };
}

export const getBaseCurrency: CurrencySource = (_, view) => view.company.baseCurrency;
export const getRowCurrency: CurrencySource = (row) => row.currency;

function defineAmountType(
  format: (value: string, currency: Currency, formatter: Formatter) => string,
): (label: ParseKeys, getCurrency: CurrencySource) => Column {
  return (label, getCurrency) => ({
    label,
    format: (value, row, view) =>
      format(value, CurrencyCode.parse(getCurrency(row, view)), view.formatter),
  });
}

export const money = defineAmountType((value, currency, formatter) =>
  formatter.formatMoney(value, currency),
);

export const unitPrice = defineAmountType((value, currency, formatter) =>
  formatter.formatUnitPrice(value, currency),
);

export function restricted(rights: readonly Permission[], column: Column): Column {
  return { ...column, rights };
}

export function getArchiveVerb({ action, written }: RowChange): Verb | undefined {
  if (action !== "update" || !written.is_archived) return undefined;
  return written.is_archived === "true" ? "archived" : "restored";
}

export function getProductName(row: Row, view: View): Row[string] {
  return view.getRow("products", row.product_id).name;
}

export function getStoreName(row: Row, view: View): Row[string] {
  return view.getRow("stores", row.store_id).name;
}
