import { LANGUAGES, type Language } from "@iom/core/language";
import { i18n } from "@iom/core/locales/i18n";
import { listDeviceLanguages } from "../platform/device-languages";
import { readValue, writeValue } from "../platform/device-storage";
import { setPageLanguage } from "../platform/page";

const STORAGE_KEY = "language";

async function applyLanguage(language: Language): Promise<void> {
  setPageLanguage(language);
  await i18n.changeLanguage(language);
}

/** The language chosen on this device, else the device's own. */
export async function restoreLanguage(): Promise<void> {
  const [deviceLanguage = "en"] = listDeviceLanguages().flatMap((code) =>
    LANGUAGES.filter((language) => language === code),
  );
  await applyLanguage((await readValue<Language>(STORAGE_KEY)) ?? deviceLanguage);
}

export async function chooseLanguage(language: Language): Promise<void> {
  await writeValue(STORAGE_KEY, language);
  await applyLanguage(language);
}
