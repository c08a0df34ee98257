import { countrySpecs, isValidIBAN } from "ibantools";
import { confirmReading, createReading, doubtIf, type Reading } from "../../evidence";
import type { Layout } from "../../layout/build-layout";
import { joinSpans, sliceSpan, type Span } from "../../layout/span";
import { keepAlphanumerics, keepDigits } from "../../text/fold-text";
import { coerceToDigits, coerceToLetters } from "../../text/lookalikes";
import { findMatches } from "../../text/terms";
import { IBAN_LABEL, SWIFT_LABEL } from "./bank-vocabulary";

const IBAN_START = /(?<=^|[^A-Z\d]|IBAN)[A-Z1]{2} ?[\dO]{2}(?=[ .-]?[A-Z\d])/;

export function findIbans(layout: Layout): Reading<string>[] {
  const isLabelled = layout.rows.some(
    ({ folded }) => IBAN_LABEL.test(folded) || SWIFT_LABEL.test(folded),
  );
  return layout.rows.flatMap((row) => {
    // The groups of an IBAN may be separate cells, but only a checksum can prove that.
    const line = joinSpans(row.spans);
    const validIbans = line ? listIbans(line).filter((iban) => !iban.isDoubtful) : [];
    return validIbans.length > 0 || !isLabelled ? validIbans : row.spans.flatMap(listIbans);
  });
}

function listIbans(span: Span): Reading<string>[] {
  return findMatches(span.folded, IBAN_START).flatMap(({ index }) => readIban(span, index) ?? []);
}

function readIban(line: Span, startIndex: number): Reading<string> | undefined {
  const country = coerceToLetters(line.folded.slice(startIndex, startIndex + 2));
  const length = countrySpecs[country]?.chars;
  if (!length) return undefined;

  const rest = line.folded.slice(startIndex);
  const printed =
    new RegExp(`^(?:[ .-]?[A-Z\\d]){${length - 2},${length}}\\d*`).exec(rest)?.[0] ?? "";
  const characters = keepAlphanumerics(printed).slice(2);
  const hasWord = /[a-z]{3}/.test(line.text.slice(startIndex, startIndex + length - 2));
  if (hasWord || keepDigits(characters).length < length / 2) return undefined;

  const span = sliceSpan(line, startIndex, startIndex + printed.length);
  const variants = line.origin === "ocr" ? listRepairs(characters) : [characters];
  const iban = variants.map((variant) => country + variant).find((variant) => isValidIBAN(variant));
  return iban
    ? confirmReading(createReading(iban, span))
    : doubtIf(true, createReading(country + characters, span));
}

/** Most countries have only digits after the country code; some have one or four letters first. */
function listRepairs(characters: string): string[] {
  const repairs = [0, 1, 4].map(
    (letterCount) =>
      coerceToDigits(characters.slice(0, 2)) +
      coerceToLetters(characters.slice(2, 2 + letterCount)) +
      coerceToDigits(characters.slice(2 + letterCount)),
  );
  return [characters, ...repairs];
}
