import { CURRENCIES, type Currency } from "@iom/core/money/currency";
import type { Option } from "../tabs";

const COMMON_CURRENCIES: Currency[] = ["EUR", "USD", "CNY"];

/** Codes alone, because company setup is in a browser's first load and the names are not. */
export const CURRENCY_OPTIONS: Option<Currency>[] = [
  ...new Set([...COMMON_CURRENCIES, ...CURRENCIES]),
].map((value) => ({ value, label: value }));
