import { createReading, doubtIf, type Reading } from "../evidence";
import { listSpans } from "../layout/build-layout";
import { getCenterY, getRight } from "../layout/geometry";
import { readCode } from "../layout/identifier";
import type { Label } from "../layout/labels";
import { findInSpan, removePrefix, sliceSpan, truncateSpan, type Span } from "../layout/span";
import { computeSum, findBest } from "../statistics";
import { startsWithDate } from "../text/dates";
import { preferLatinScript } from "../text/fold-text";
import { coerceToLetters } from "../text/lookalikes";
import { readFormValues, type Form } from "./form";
import {
  ANY_LABEL,
  ARRIVAL_LABEL,
  FEEDER,
  IMO_LABEL,
  MOTOR_VESSEL,
  OCEAN_VESSEL_LABEL,
  VESSEL_LABEL,
  VOYAGE_LABEL,
} from "./vocabulary";

export interface VesselReading {
  vesselName: Reading<string> | undefined;
  voyage: Reading<string> | undefined;
}

interface VesselLine {
  label: Label;
  /** The name, with the voyage if that is printed after it. */
  span: Span;
}

/** The number in the cell before, where the two nearly touch. */
const LEADING_REFERENCE = /^[A-Z]*\d{6,} /;
const VESSEL_PREFIX = /^"?(?:M[./] ?[VSN]\b\.? ?|M[VS][. ] ?)?"?/;
const VOYAGE_PREFIX = /^(?:(?:VOYAGE|VOY)[ .:#]*(?:N[O°][ .:]+)?|V[.:] ?|V[ -])/;
const VOYAGE_CODE =
  /^(?=[A-Z]{0,4}-?\d)[A-Z\d]+(?:-[A-Z\d]+|\/\d{1,4}[NSEW]?\b)*(?:[ /][NSEW])?\b(?![./]\d\d?[./])/;
/** The voyage at the end of a vessel's line: after a mark, or else a last word with digits. */
const MARKED_VOYAGE =
  /(?:[ ,/(-]+(?:VOYAGE|VOY|V(?=[ .:#-]))[ .:#-]*(?:N[O°][ .:]+)?|V\.|\s?[/,] ?| - )(?=[A-Z.-]*\d)/;
const UNMARKED_VOYAGE =
  /[ -](?=[A-Z]{0,3}-?\d)(?=[A-Z\d-]{3,}(?:[ /][NSEW])?$)|(?<=[A-Z]{4})(?=\d{3,4}[NSEW]$)| (?=\d{3,4}[NSEW] )/;
/** Where a name ends within a sentence: at a word in lower case, other than "Fos sur Mer". */
const NAME_END =
  /(?:^| )(?!(?:sur|de|del|do|da|la|le|es|el|al|of|voy|voyage|v)\b)[a-zà-ÿ]|\. [A-Z][a-z]+ [a-z]|;/;

export function readVessel(form: Form): VesselReading {
  const lines = [OCEAN_VESSEL_LABEL, VESSEL_LABEL, MOTOR_VESSEL].flatMap((pattern) =>
    readFormValues(form, pattern, readVesselLine),
  );
  const line = lines.find(({ label }) => !FEEDER.test(label.before.folded)) ?? lines[0];
  const voyages = readFormValues(form, VOYAGE_LABEL, findVoyageCode);
  if (!line) return { vesselName: undefined, voyage: voyages[0] && readVoyage(voyages[0]) };

  const { span } = line;
  const getDistance = (other: Span): number =>
    Math.abs(getCenterY(other) - getCenterY(span)) / span.height;
  const ownVoyages = [...voyages, ...findVoyageBeside(form, line)];
  const nearestVoyage = findBest(ownVoyages, (voyage) => -getDistance(voyage));
  // "WAN HAI 517" ends in a number that is a voyage only if there is no other.
  const hasOwnVoyage = nearestVoyage && getDistance(nearestVoyage) < 3;
  const separator =
    MARKED_VOYAGE.exec(span.folded) ?? (hasOwnVoyage ? null : UNMARKED_VOYAGE.exec(span.folded));

  const name = truncateSpan(sliceSpan(span, 0, separator?.index), /[(/,"]| V\./);
  const voyage = separator
    ? findVoyageCode(sliceSpan(span, separator.index + separator[0].length))
    : nearestVoyage;
  return { vesselName: readName(name), voyage: voyage && readVoyage(voyage) };
}

function readVesselLine(value: Span, label: Label): VesselLine | undefined {
  const span = truncateName(removePrefix(removePrefix(value, LEADING_REFERENCE), VESSEL_PREFIX));
  return /^[A-Z].*[A-Z]{2}/.test(span.folded) && span.text.length <= 60
    ? { label, span }
    : undefined;
}

/** Carriers avoid O and I within voyage numbers, so a recognised one is a digit. */
function readVoyage(span: Span): Reading<string> {
  const reading = readCode(span);
  return span.origin === "ocr"
    ? { ...reading, value: span.folded.replace(/O/g, "0").replace(/(?<=\d.*)I/g, "1") }
    : reading;
}

function findVoyageCode(span: Span): Span | undefined {
  return findInSpan(removePrefix(span, VOYAGE_PREFIX), VOYAGE_CODE);
}

/** Under a caption for both, the voyage may stand apart from the name, or on the next line. */
function findVoyageBeside({ layout }: Form, { label, span }: VesselLine): Span[] {
  if (!VOYAGE_LABEL.test(label.row.folded)) return [];
  return listSpans(layout.rows.slice(label.row.index, label.row.index + 5))
    .filter(
      (other) => other.x > span.x - span.height && other.x < getRight(span) + 12 * span.height,
    )
    .filter((other) => other.y > span.y - span.height / 2 && other.y < span.y + 1.7 * span.height)
    .map((other) => removePrefix(other, /^\/ ?/))
    .filter((other) => !/ \S{2}/.test(other.text) && !startsWithDate(other.folded))
    .flatMap((other) => findVoyageCode(other) ?? []);
}

/** Tries each kind of label in turn. */
export function readPort(form: Form, patterns: RegExp[]): Reading<string> | undefined {
  const [port] = patterns.flatMap((pattern) => readFormValues(form, pattern, findPortName));
  return port && readName(port);
}

/** The port without its country, its code or the word "port". */
function findPortName(value: Span, label: Label): Span | undefined {
  // "ETA at port of discharge" is the caption of a date.
  if (
    ARRIVAL_LABEL.test(label.before.folded) &&
    label.before.text.length < 25 &&
    !/\d/.test(label.before.text)
  )
    return undefined;
  if (/^(?:AGEN|CHARGES|LOCAL|FREE|TERMINAL|THC|DATE|ET[AD])/.test(label.after.folded))
    return undefined;
  const place = truncateName(
    removePrefix(
      value,
      /^[A-Z]{5}(?: ?= ?| [-/] (?=[A-Z]{3}.*,))|^(?:THE )?PORT OF (?!LOAD|DIS|DE)/,
    ),
  );
  const name = truncateSpan(place, /[,(/]| - |\.$| (?:SEA ?)?PORT\b| VIA | (?:CY|CFS)$/);
  return /[A-Z]{3}/.test(name.folded) && !/\d\d/.test(name.folded) && name.text.length <= 40
    ? name
    : undefined;
}

function truncateName(span: Span): Span {
  const isSentence = span.text.split(" ").length > 3 || /^[a-z]/.test(span.text);
  const endIndex = isSentence ? NAME_END.exec(span.text)?.index : undefined;
  return truncateSpan(sliceSpan(span, 0, endIndex), ANY_LABEL);
}

function readName(span: Span): Reading<string> {
  const name =
    span.origin === "ocr"
      ? span.text.replace(/\b(?=0*[A-Z])[A-Z0]+\b/g, coerceToLetters)
      : span.text;
  return createReading(preferLatinScript(name), span);
}

export function readImoNumber(form: Form): Reading<string> | undefined {
  const [span] = readFormValues(form, IMO_LABEL, (value) => findInSpan(value, /^\d{7}(?!\d)/));
  if (!span) return undefined;
  const digits = Array.from(span.text, Number);
  const checksum = computeSum(digits.slice(0, 6).map((digit, index) => digit * (7 - index)));
  return doubtIf(checksum % 10 !== digits[6], createReading(span.text, span));
}
