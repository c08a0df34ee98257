/** Letters that Unicode does not decompose, and typographic punctuation. */
const ASCII_EQUIVALENTS: Record<string, string> = {
  ß: "S",
  ı: "I",
  đ: "D",
  ł: "L",
  ø: "O",
  "’": "'",
  "‘": "'",
  "`": "'",
  "“": '"',
  "”": '"',
  "‐": "-",
  "–": "-",
  "—": "-",
  "−": "-",
  "×": "X",
};

/**
 * Upper-cases text and removes its diacritics, for matching. The length never changes, so an
 * index into the result is also an index into `text`.
 */
export function foldText(text: string): string {
  return text
    .replace(/[`\u00C0-\u024F\u1E00-\u1EFF\u2010-\u201D\u2212]/g, foldCharacter)
    .replace(/[a-z]+/g, (letters) => letters.toUpperCase());
}

function foldCharacter(character: string): string {
  return ASCII_EQUIVALENTS[character.toLowerCase()] ?? character.normalize("NFD").charAt(0);
}

export function keepAlphanumerics(text: string): string {
  return foldText(text).replace(/[^A-Z0-9]/g, "");
}

export function keepDigits(text: string): string {
  return text.replace(/\D/g, "");
}

export function hasLatinWord(text: string): boolean {
  return /[A-Z]{3}/.test(foldText(text));
}

/** Greek to Thai, the CJK blocks and Hangul. */
const NON_LATIN_RUN = /[\u0370-\u0E7F\u2E80-\u9FFF\uAC00-\uD7AF]+/g;

export function hasNonLatinScript(text: string): boolean {
  return text.search(NON_LATIN_RUN) >= 0;
}

/** The Latin-script half of a bilingual text. A text without such a half is kept whole. */
export function preferLatinScript(text: string): string {
  const latinText = text
    .split(" ")
    .map((word) => (hasNonLatinScript(word) ? extractLatinParts(word) : word))
    .join(" ");
  return trimSeparators(hasLatinWord(latinText) ? latinText.replace(/ +/g, " ") : text);
}

function extractLatinParts(word: string): string {
  return word.split(NON_LATIN_RUN).filter(hasLatinWord).join(" ");
}

function trimSeparators(text: string): string {
  return text.replace(/^[ :;,/|·•–-]+/, "").replace(/(?<![ :;,/|·•–-])[ :;,/|·•–-]+$/, "");
}
