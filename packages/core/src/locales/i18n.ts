import { createInstance, type i18n as I18n } from "i18next";
import { LANGUAGES } from "../language";
import type { MessageTree } from "./define-messages";
import type { messages } from "./messages";

type Catalogue = { [Feature in keyof typeof messages]: (typeof messages)[Feature]["en"] };

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Catalogue };
  }
}

/** French has a plural category for whole millions, which reads like the usual plural. */
function addManyForms(tree: MessageTree): MessageTree {
  const result: MessageTree = {};
  for (const [key, value] of Object.entries(tree)) {
    result[key] = typeof value === "string" ? value : addManyForms(value);
    if (key.endsWith("_other")) result[key.replace(/_other$/, "_many")] = value;
  }
  return result;
}

/** Starts without texts, so that a portal downloads only the ones that it adds. */
export const i18n: I18n = createInstance();

void i18n.init({
  lng: "en",
  initAsync: false,
  resources: { en: { translation: {} }, fr: { translation: {} } },
  // React and renderMail escape text where they output it.
  interpolation: { escapeValue: false },
});

export function addMessages(features: Partial<typeof messages>): void {
  for (const language of LANGUAGES) {
    const entries = Object.entries(features).map(([name, texts]) => [name, texts[language]]);
    const catalogue = addManyForms(Object.fromEntries(entries) as MessageTree);
    i18n.addResourceBundle(language, "translation", catalogue);
  }
}
