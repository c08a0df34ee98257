import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import type { Font } from "fontkit";

export type FontWeight = "regular" | "semibold";

type Typeface = (weight: FontWeight) => Font;

export interface Typefaces {
  primary: Typeface;
  /** For the symbols and scripts that the product's typeface lacks, in order of preference. */
  fallbacks: Typeface[];
}

const PRIMARY_PATHS = {
  regular: "@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf",
  semibold: "@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf",
};

const FALLBACK_PATHS = [
  {
    regular: "dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf",
    semibold: "dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf",
  },
  {
    regular: "@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf",
    semibold: "@expo-google-fonts/noto-sans-sc/600SemiBold/NotoSansSC_600SemiBold.ttf",
  },
];

/** PDF/A forbids the .notdef glyph, which a font draws for a character that it lacks. */
const REPLACEMENT = "?";

const INVISIBLE_CHARACTERS = /(?!\n)[\p{Cc}\p{Cf}\p{Variation_Selector}]/gu;

const fontsByPath = new Map<string, Font>();

/** Each font is read when a text first needs it, then kept: a Chinese one takes 10 MB. */
export async function loadTypefaces(): Promise<Typefaces> {
  const { create } = await import("fontkit");

  function loadFont(modulePath: string): Font {
    const font =
      fontsByPath.get(modulePath) ??
      create(readFileSync(createRequire(import.meta.url).resolve(modulePath)));
    if (!("layout" in font)) throw new TypeError(`${modulePath} is a font collection`);
    fontsByPath.set(modulePath, font);
    return font;
  }

  return {
    primary: (weight) => loadFont(PRIMARY_PATHS[weight]),
    fallbacks: FALLBACK_PATHS.map((paths) => (weight) => loadFont(paths[weight])),
  };
}

function hasGlyph(font: Font, character: string): boolean {
  return font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
}

function countMissingGlyphs(text: string, font: Font): number {
  return (text.match(/./gu) ?? []).filter((character) => !hasGlyph(font, character)).length;
}

function chooseFont(text: string, weight: FontWeight, { primary, fallbacks }: Typefaces): Font {
  let font = primary(weight);
  for (const loadFallback of fallbacks) {
    const missingCount = countMissingGlyphs(text, font);
    if (missingCount === 0) break;
    const fallback = loadFallback(weight);
    if (countMissingGlyphs(text, fallback) < missingCount) font = fallback;
  }
  return font;
}

/** Chooses the font that has most of `text`, and replaces the characters that it lacks. */
export function toPrintableText(
  text: string,
  weight: FontWeight,
  typefaces: Typefaces,
): { text: string; font: Font } {
  const visibleText = text
    .normalize("NFC")
    .replace(/[^\S\r\n\u00a0]/g, (space) => (space === "\u202f" ? "\u00a0" : " "))
    .replace(INVISIBLE_CHARACTERS, "");
  const font = chooseFont(visibleText, weight, typefaces);
  const keepOrReplace = (character: string): string =>
    hasGlyph(font, character) ? character : REPLACEMENT;
  return { text: visibleText.replace(/./gu, keepOrReplace), font };
}
