/** Uppercase letters and digits only, without accents: "Café-Crème, S.A." gives "CAFECREMESA". */
export function toComparisonKey(text: string): string {
  return text
    .normalize("NFKD")
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, "");
}
