/** ISO 6346: three owner letters, a category letter, six serial digits and a check digit. */
export const CONTAINER_NUMBER_PATTERN = /^[A-Z]{4}\d{7}$/;

/** A character's value is its index. The standard skips multiples of 11. */
const CHARACTER_VALUES = "0123456789A.BCDEFGHIJK.LMNOPQRSTU.VWXYZ";

export function normalizeContainerNumber(text: string): string {
  return text.toUpperCase().replace(/[\s./-]/g, "");
}

export function hasValidCheckDigit(containerNumber: string): boolean {
  if (!CONTAINER_NUMBER_PATTERN.test(containerNumber)) return false;
  let checksum = 0;
  for (let index = 0; index < 10; index++) {
    checksum += CHARACTER_VALUES.indexOf(containerNumber.charAt(index)) * 2 ** index;
  }
  return (checksum % 11) % 10 === Number(containerNumber.charAt(10));
}
