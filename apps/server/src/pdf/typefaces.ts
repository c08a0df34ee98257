import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";

export type FontWeight = "regular" | "semibold";

export interface Typeface {
  files: Record<FontWeight, Buffer>;
  hasGlyph(character: string): boolean;
}

export type Typefaces = Record<"primary" | "fallback", Typeface>;

/** PDF/A forbids the .notdef glyph, which a font draws for a character that it lacks. */
const REPLACEMENT = "?";

const INVISIBLE_CHARACTERS = /(?!\n)[\p{Cc}\p{Cf}\p{Variation_Selector}]/gu;

async function loadTypeface(regularPath: string, semiboldPath: string): Promise<Typeface> {
  const { create } = await import("fontkit");
  const require = createRequire(import.meta.url);
  const files = {
    regular: await readFile(require.resolve(regularPath)),
    semibold: await readFile(require.resolve(semiboldPath)),
  };
  const characterSets = Object.values(files).map((file) => {
    const font = create(file);
    return new Set<number | undefined>("characterSet" in font ? font.characterSet : []);
  });
  return {
    files,
    hasGlyph: (character) =>
      !/\p{Noncharacter_Code_Point}/u.test(character) &&
      characterSets.every((codePoints) => codePoints.has(character.codePointAt(0))),
  };
}

let typefaces: Typefaces | undefined;

/** The product's typeface, and one that covers more scripts and symbols. Loaded on first use. */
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

function countMissingGlyphs(text: string, typeface: Typeface): number {
  return (text.match(/./gu) ?? []).filter((character) => !typeface.hasGlyph(character)).length;
}

/** Chooses the typeface that has more of `text`, and replaces the characters that it lacks. */
export function toPrintableText(
  text: string,
  { primary, fallback }: Typefaces,
): { text: string; typeface: Typeface } {
  const visibleText = text
    .normalize("NFC")
    .replace(/[^\S\r\n\u00a0]/g, (space) => (space === "\u202f" ? "\u00a0" : " "))
    .replace(INVISIBLE_CHARACTERS, "");
  const missingCount = countMissingGlyphs(visibleText, primary);
  if (missingCount === 0) return { text: visibleText, typeface: primary };

  const typeface = countMissingGlyphs(visibleText, fallback) < missingCount ? fallback : primary;
  const keepOrReplace = (character: string): string =>
    typeface.hasGlyph(character) ? character : REPLACEMENT;
  return { text: visibleText.replace(/./gu, keepOrReplace), typeface };
}
