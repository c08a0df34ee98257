const DIGIT_BY_LETTER: Record<string, string> = {
  O: "0",
  Q: "0",
  D: "0",
  I: "1",
  L: "1",
  Z: "2",
  S: "5",
  G: "6",
  B: "8",
};

const LETTER_BY_DIGIT: Record<string, string> = { 0: "O", 1: "I", 2: "Z", 5: "S", 6: "G", 8: "B" };

/** Repairs recognised text at positions where the format allows only digits. */
export function coerceToDigits(foldedText: string): string {
  return foldedText.replace(/[A-Z]/g, (letter) => DIGIT_BY_LETTER[letter] ?? letter);
}

/** Repairs recognised text at positions where the format allows only letters. */
export function coerceToLetters(foldedText: string): string {
  return foldedText.replace(/\d/g, (digit) => LETTER_BY_DIGIT[digit] ?? digit);
}
