import { LANGUAGE_NAMES, LANGUAGES } from "@iom/core/language";

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
