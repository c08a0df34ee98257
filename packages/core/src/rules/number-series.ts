/** A series of document numbers, and how far it has gone. */
export interface NumberSeries {
  prefix: string;
  /** Shorter numbers are padded with zeros. */
  digitCount: number;
  lastNumber: number;
}

/** Nine digits fit a 32-bit counter. Any before them belong to the prefix. */
const COUNTER_PATTERN = /\d{0,9}$/;

export function formatDocumentNumber(
  { prefix, digitCount }: NumberSeries,
  counter: number,
): string {
  return prefix + String(counter).padStart(digitCount, "0");
}

/** The series whose next number is `nextNumber`. `lastNumber` is -1 if there is no such series. */
export function parseNextNumber(nextNumber: string): NumberSeries {
  const counterIndex = nextNumber.search(COUNTER_PATTERN);
  const digits = nextNumber.slice(counterIndex);
  return {
    prefix: nextNumber.slice(0, counterIndex),
    digitCount: digits.length,
    lastNumber: Number(digits) - 1,
  };
}

/** The counter of `number` in `series`, whatever its case and padding. Zero if it is of another. */
export function findCounter({ prefix }: NumberSeries, number: string): number {
  const digits = number.slice(prefix.length);
  const isInSeries =
    number.toUpperCase().startsWith(prefix.toUpperCase()) && /^\d{1,9}$/.test(digits);
  return isInSeries ? Number(digits) : 0;
}
