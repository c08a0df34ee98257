import { createInstance, type i18n as I18n, type TFunction } from "i18next";
import type { Language } from "../language";
import type { MessageTree } from "./define-messages";
import { messages } from "./messages";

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

function buildCatalogue(language: Language): MessageTree {
  const features = Object.entries(messages).map(([feature, texts]) => [feature, texts[language]]);
  return addManyForms(Object.fromEntries(features) as MessageTree);
}

export const i18n: I18n = createInstance();

void i18n.init({
  lng: "en",
  initAsync: false,
  resources: {
    en: { translation: buildCatalogue("en") },
    fr: { translation: buildCatalogue("fr") },
  },
  // React and renderMail escape text where they output it.
  interpolation: { escapeValue: false },
});

export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language);
}
