import { CurrencyCode } from "@iom/core/contract/fields";
import { getCountryName } from "@iom/core/locales/countries";
import type { Currency } from "@iom/core/money/currency";
import { isHidden } from "@iom/core/permissions";
import { useTranslation } from "react-i18next";
import { isObject, type Fields } from "../../data/fields";
import { useCompany } from "../../data/member";
import type { OutboxEntry } from "../../data/outbox-entry";
import { useFormatter } from "../../ui/use-formatter";
import { findRecord, findRecordName } from "./cited-records";
import { FIELD_LABEL_KEYS, OPTION_KEY_PREFIXES } from "./field-texts";

interface FieldText {
  name: string;
  label: string;
  text: string;
}

export interface FieldTexts {
  getLabel: (fieldName: string) => string;
  /** Empty for a blank value. */
  formatValue: (fieldName: string, value: unknown) => string;
  /** The fields that a person filled in, without those that only the server reads. */
  listFields: (fields: Fields) => FieldText[];
}

/** Undefined for a supplier's payment or credit whose import is no longer cached. */
function findCurrency(entry: OutboxEntry, baseCurrency: Currency): Currency | undefined {
  const { endpointName, input, origin } = entry;
  const currency = /Supplier(Payment|Credit)$|PaymentDraft$/.test(endpointName)
    ? findRecord(input.importId ?? origin?.source.input.id, "currency")?.currency
    : (input.currency ?? baseCurrency);
  return CurrencyCode.safeParse(currency).data;
}

/** Shows the fields of a write as its form did. The contract names fields by their format. */
export function useFieldTexts(entry: OutboxEntry): FieldTexts {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { baseCurrency, timeZone } = useCompany();
  const currency = findCurrency(entry, baseCurrency);

  function formatAmount(value: string): string {
    return currency ? formatter.formatUnitPrice(value, currency) : formatter.formatNumber(value, 2);
  }

  const formats: [namePattern: RegExp, format: (value: string) => string][] = [
    [/^ids$|Id$|FileKeys?$|^fileKey$/, (id) => findRecordName(id) ?? t("outbox.unnamed")],
    [/On$|^date$|Date$|^etd$|^eta$|Eta$/, (date) => formatter.formatDate(date)],
    [/^countedAt$/, (timestamp) => formatter.formatDateTime(timestamp, timeZone)],
    [/Pct$/, (value) => formatter.formatPercent(value)],
    [/^(amount|vatAmount|unitPrice|unitReduction)$/, formatAmount],
    [/^(baseAmount|fee)$/, (value) => formatter.formatMoney(value, baseCurrency)],
    [/^(price|basePrice|unitCost)$/, (value) => formatter.formatUnitPrice(value, baseCurrency)],
    [/^(rate|fxRate|lat|lng)$/, (value) => formatter.formatEditableNumber(value)],
    [/qty$|^unitsPer/i, (value) => formatter.formatNumber(value)],
    [/Cm3$/, (value) => `${formatter.formatNumber(value)} cm³`],
    [/Kg$/, (value) => formatter.formatWeight(value)],
    [/Minutes$/, (value) => `${value} min`],
    [/Days$/, (value) => t("stores.days", { count: Number(value) })],
    [/^country$/, (code) => getCountryName(code, formatter.language)],
  ];

  function getLabel(fieldName: string): string {
    return t(FIELD_LABEL_KEYS[fieldName] ?? "common.details");
  }

  function formatValue(fieldName: string, value: unknown): string {
    if (value === null || value === undefined || isHidden(value)) return "";
    if (typeof value === "boolean") return t(value ? "outbox.yes" : "outbox.no");
    if (Array.isArray(value)) return value.map((item) => formatValue(fieldName, item)).join("\n\n");
    if (isObject(value)) {
      return listFields(value)
        .map(({ label, text }) => t("outbox.field", { label, text }))
        .join("\n");
    }

    const text = String(value as string | number);
    const optionPrefix = OPTION_KEY_PREFIXES[fieldName];
    // A reason may also be free text, which must not be read as a key.
    if (optionPrefix && /^[a-z_]+$/.test(text)) return t(`${optionPrefix}.${text}`, text);
    const format = formats.find(([namePattern]) => namePattern.test(fieldName))?.[1];
    return format ? format(text) : text;
  }

  function listFields(fields: Fields): FieldText[] {
    return Object.entries(fields)
      .filter(([name]) => name in FIELD_LABEL_KEYS)
      .filter(([name, value]) => name !== "isCorrection" || value === true)
      .filter(([name]) => name !== "supplierId" || !fields.newSupplier)
      .map(([name, value]) => ({ name, label: getLabel(name), text: formatValue(name, value) }))
      .filter(({ text }) => text !== "");
  }

  return { getLabel, formatValue, listFields };
}
