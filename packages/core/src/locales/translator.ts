import type { TFunction } from "i18next";
import type { Language } from "../language";
import { addMessages, i18n } from "./i18n";
import { messages } from "./messages";

addMessages(messages);

export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language);
}
