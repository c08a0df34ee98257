import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import type { Font } from "fontkit";

export type FontWeight = "regular" | "semibold";

type Typeface = Record<FontWeight, Font>;

export type Typefaces = Record<"primary" | "fallback", Typeface>;

/** PDF/A forbids the .notdef glyph, which a font draws for a character that it lacks. */
const REPLACEMENT = "?";

const INVISIBLE_CHARACTERS = /(?!\n)[\p{Cc}\p{Cf}\p{Variation_Selector}]/gu;

async function loadFont(modulePath: string): Promise<Font> {
  const { create } = await import("fontkit");
  const font = create(await readFile(createRequire(import.meta.url).resolve(modulePath)));
  if (!("layout" in font)) throw new TypeError(`${modulePath} is a font collection`);
  return font;
}

async function loadTypeface(regularPath: string, semiboldPath: string): Promise<Typeface> {
  return { regular: await loadFont(regularPath), semibold: await loadFont(semiboldPath) };
}

let typefaces: Typefaces | undefined;

/** The product's typeface, and one that covers more scripts and symbols. Parsed once, on first use. */
export async function loadTypefaces(): Promise<Typefaces> {
  typefaces ??= {
    primary: await loadTypeface(
      "@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf",
      "@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf",
    ),
    fallback: await loadTypeface(
      "dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf",
      "dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf",
    ),
  };
  return typefaces;
}

function hasGlyph(font: Font, character: string): boolean {
  return font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
}

function countMissingGlyphs(text: string, font: Font): number {
  return (text.match(/./gu) ?? []).filter((character) => !hasGlyph(font, character)).length;
}

/** Chooses the font that has more of `text`, and replaces the characters that it lacks. */
export function toPrintableText(
  text: string,
  weight: FontWeight,
  { primary, fallback }: Typefaces,
): { text: string; font: Font } {
  const visibleText = text
    .normalize("NFC")
    .replace(/[^\S\r\n\u00a0]/g, (space) => (space === "\u202f" ? "\u00a0" : " "))
    .replace(INVISIBLE_CHARACTERS, "");
  const missingCount = countMissingGlyphs(visibleText, primary[weight]);
  if (missingCount === 0) return { text: visibleText, font: primary[weight] };

  const isFallbackBetter = countMissingGlyphs(visibleText, fallback[weight]) < missingCount;
  const font = (isFallbackBetter ? fallback : primary)[weight];
  const keepOrReplace = (character: string): string =>
    hasGlyph(font, character) ? character : REPLACEMENT;
  return { text: visibleText.replace(/./gu, keepOrReplace), font };
}
