import { CONTAINER_NUMBER_PATTERN, hasValidCheckDigit } from "@iom/core/rules/container-number";
import { createReading, type Reading } from "../evidence";
import type { Row } from "../layout/build-layout";
import { joinSpans, sliceMatch } from "../layout/span";
import { keepAlphanumerics, keepDigits } from "../text/fold-text";
import { coerceToDigits, coerceToLetters } from "../text/lookalikes";
import { isWithinOneEdit } from "../text/similarity";
import { findMatches, terms } from "../text/terms";

/**
 * Every freight container's owner code ends in U. Any character may be a lookalike, and recognition
 * may lose the space before the container's size.
 */
const PRINTED_NUMBER =
  /(?<![A-Z\d])[A-Z0158]{3} ?U[ .-]{0,3}[\dOILSB]{3}[ .,]{0,2}[\dOILSB]{3}[ ./(-]{0,3}(?:[\dOILSB](?!\d)|\d(?=(?:20|40|45) ?(?:'|HQ|HC|GP|DV|FT))|(?<=-)\d)/;
const OTHER_NUMBER_LABEL = terms`
  (?:SEALS?|PLOMB|BOOKING|BKG|B L|LADING|REF|CONTRACT)(?: NO| NUMBER)?\W*$
`;
const MIN_DIGIT_COUNT = 5;

export function readContainers(rows: Row[], billNumber: string | undefined): Reading<string>[] {
  const candidates = rows
    .flatMap(findContainerNumbers)
    .filter(({ value }) => value !== keepAlphanumerics(billNumber ?? ""));
  const verified = candidates.filter((candidate) => !candidate.isDoubtful);

  const containers = new Map<string, Reading<string>>();
  for (const candidate of candidates) {
    const isMisreadCopy =
      candidate.isDoubtful && verified.some(({ value }) => isWithinOneEdit(value, candidate.value));
    if (!isMisreadCopy && !containers.has(candidate.value))
      containers.set(candidate.value, candidate);
  }
  return [...containers.values()];
}

function findContainerNumbers(row: Row): Reading<string>[] {
  const line = joinSpans(row.spans);
  if (!line) return [];
  const readings = findMatches(line.folded, PRINTED_NUMBER)
    .filter((match) => keepDigits(match[0]).length >= MIN_DIGIT_COUNT)
    .filter((match) => !isOtherNumber(line.folded.slice(0, match.index)))
    .map((match) => {
      const printed = keepAlphanumerics(match[0]);
      const number = coerceToLetters(printed.slice(0, 4)) + coerceToDigits(printed.slice(4));
      const isDoubtful = !hasValidCheckDigit(number);
      const value = isDoubtful ? (solveUnreadDigit(printed) ?? number) : number;
      return { ...createReading(value, sliceMatch(line, match)), isDoubtful };
    })
    .filter(({ value }) => CONTAINER_NUMBER_PATTERN.test(value));

  // The seal follows its container and can have the same shape, but has no check digit.
  const [first, second] = readings;
  const endsWithSeal =
    readings.length === 2 &&
    !first?.isDoubtful &&
    second?.isDoubtful &&
    (line.origin !== "ocr" || /SEAL|\d ?\/ ?[A-Z]{4}/.test(line.folded));
  return endsWithSeal ? readings.slice(0, 1) : readings;
}

function isOtherNumber(textBefore: string): boolean {
  return OTHER_NUMBER_LABEL.test(textBefore) && !/CONT\D*$|CNTR\D*$/.test(textBefore);
}

/** Where one serial digit was read as a letter, the check digit tells which digit it is. */
function solveUnreadDigit(printed: string): string | undefined {
  return Array.from("0123456789")
    .map((digit) => coerceToLetters(printed.slice(0, 4)) + printed.slice(4).replace(/\D/, digit))
    .find(hasValidCheckDigit);
}
