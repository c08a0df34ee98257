import { getLocales } from "expo-localization";

/** ISO 639 codes, the preferred one first. */
export function listDeviceLanguages(): (string | null)[] {
  return getLocales().map((locale) => locale.languageCode);
}
