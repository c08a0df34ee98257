/** Uppercase letters and digits only, without accents: "Café-Crème, S.A." gives "CAFECREMESA". */
export function toComparisonKey(text: string): string {
  return text
    .normalize("NFKD")
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, "");
}

const ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";

/** 1 gives "A", 26 gives "Z", and 27 gives "AA". */
export function toLetterCode(number: number): string {
  if (number === 0) return "";
  const index = number - 1;
  const prefix = toLetterCode(Math.floor(index / ALPHABET.length));
  return prefix + ALPHABET.charAt(index % ALPHABET.length);
}
