import { Formatter } from "@iom/core/format";
import { useTranslation } from "react-i18next";

const FORMATTERS = { en: new Formatter("en"), fr: new Formatter("fr") };

/** Formats numbers, amounts and dates in the reader's language. */
export function useFormatter(): Formatter {
  return useTranslation().i18n.language === "fr" ? FORMATTERS.fr : FORMATTERS.en;
}
