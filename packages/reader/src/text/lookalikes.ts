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

/** Repairs a letter inside a number ("1,2O0.5O") and a zero inside a word ("NINGB0"). */
export function repairLookalikes(text: string): string {
  return text
    .replace(/(?<=\d[.,]?)O{1,4}(?=[.,]?\d)|(?<=(?:^| )[\d.,]{1,12})O{1,4}(?= |$)/g, coerceToDigits)
    .replace(
      /(?<![A-Za-z.])[Oo](?=[.,]\d)|(?<=\d[Oo]?)[Oo](?=[Oo]?[\d%])|(?<=\do{0,2})o(?![zfr])/g,
      "0",
    )
    .replace(/(?<=\d[.,]?)[Il](?=[.,]?\d)|(?<![A-Za-z\d./])[Il](?=[.,]\d)/g, "1")
    .replace(
      /(?<=(?:^|[ :/])[A-Z]{1,12})0(?=[A-Z]{2}|[A-Z](?:[ ,:/]|$))|(?<=[A-Z]{4})0(?=[A-Z]?(?:[ ,]|$))/g,
      "O",
    )
    .replace(/(?<=\d\d)O{2,4}\b/g, coerceToDigits)
    .replace(/\b0(?=ct)/gi, "O")
    .replace(/\b(US|HK)S(?![A-Za-z])/g, "$1$$")
    .replace(/(?<=[a-z]{3})0(?![\d.,])/g, "o");
}

/** Repairs an amount whose sign was read as a letter. "@" stands for € or £, which look alike. */
export function restoreCurrencySign(foldedText: string): string {
  if (!/^-?[A-Z]?[\d., ]+[.,]\d+ ?[A-Z]?$/.test(foldedText)) return foldedText;
  return foldedText
    .replace(/S(?=\d)/, "$")
    .replace(/[VY](?=\d)/, "¥")
    .replace(/[CEF](?=\d)/, "@")
    .replace(/[CE]$/, "€");
}
