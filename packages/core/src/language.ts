export const LANGUAGES = ["en", "fr"] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each in its own language, so that a reader can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: "English", fr: "Français" };
