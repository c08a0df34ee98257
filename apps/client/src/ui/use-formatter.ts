import { Formatter } from "@iom/core/format";
import { i18n } from "@iom/core/locales/i18n";
import { useSyncExternalStore } from "react";

const FORMATTERS = { en: new Formatter("en"), fr: new Formatter("fr") };

function subscribeToLanguage(listener: () => void): () => void {
  i18n.on("languageChanged", listener);
  return () => i18n.off("languageChanged", listener);
}

function getFormatter(): Formatter {
  return i18n.language === "fr" ? FORMATTERS.fr : FORMATTERS.en;
}

/** Formats numbers, amounts and dates in the reader's language. */
export function useFormatter(): Formatter {
  // Not through `useTranslation`, which is too slow to mount in every cell of a table.
  return useSyncExternalStore(subscribeToLanguage, getFormatter);
}
