import { DAY_MS } from "@iom/core/dates";
import { createReading, doubtIf, type Reading } from "../evidence";
import { listSpans } from "../layout/build-layout";
import { isOverlapping } from "../layout/geometry";
import { findLabels } from "../layout/labels";
import { sliceMatch, truncateSpan, type Span } from "../layout/span";
import { findDate, type PrintedDate } from "../text/dates";
import { terms } from "../text/terms";
import { readFormValues, type Form } from "./form";
import { ARRIVAL_LABEL, DEPARTURE_LABEL, ON_BOARD_LABEL } from "./vocabulary";

interface DateOrder {
  order: "dayFirst" | "monthFirst";
  isCertain: boolean;
}

/** Labels after which a date on the same line belongs to another field. */
const OTHER_DATE_LABEL = terms`ISSUED?, RECEIVED, FREE TIME, (?<!^|\()E T [AD]`;
/** One order is accepted if it brings the document's dates this much closer together. */
const DECISIVE_SPREAD_DAYS = 20;

export function readDates(form: Form): Record<"etd" | "eta", Reading<string> | undefined> {
  const dates = listSpans(form.layout.rows).flatMap((span) => findDate(span.folded) ?? []);
  const dateOrder = detectDateOrder(dates);
  const readFirstDate = (patterns: RegExp[]): Reading<string> | undefined =>
    patterns.flatMap((pattern) =>
      readFormValues(form, pattern, (span) => readDate(span, dateOrder)),
    )[0];
  return {
    etd: readFirstDate([ON_BOARD_LABEL, DEPARTURE_LABEL]) ?? readNotationDate(form, dateOrder),
    eta: readFirstDate([ARRIVAL_LABEL]),
  };
}

/** An on-board notation is a block of its own, with the date on one of its lines. */
function readNotationDate({ layout }: Form, dateOrder: DateOrder): Reading<string> | undefined {
  const caption = findLabels(layout.rows, ON_BOARD_LABEL).find(
    ({ before }) => before.text.length < 6,
  );
  if (!caption) return undefined;
  const { row, span } = caption;
  // A caption that is alone on its row heads the whole width of the page.
  const isInBlock = (other: Span): boolean => row.spans.length === 1 || isOverlapping(other, span);
  const [date] = listSpans(layout.rows.slice(row.index + 1, row.index + 8))
    .filter((other) => other.y - span.y < 6 * span.height && isInBlock(other))
    .flatMap((other) => readDate(other, dateOrder) ?? []);
  return date && doubtIf(true, date);
}

function readDate(value: Span, { order, isCertain }: DateOrder): Reading<string> | undefined {
  const span = truncateSpan(value, OTHER_DATE_LABEL);
  const date = findDate(span.folded);
  const isoDate = date && (date[order] ?? date.dayFirst ?? date.monthFirst);
  if (!isoDate) return undefined;
  const isGuess = !isCertain && date.dayFirst !== date.monthFirst;
  return doubtIf(isGuess, createReading(isoDate, sliceMatch(span, date.match)));
}

/** Settles "04/03/2026" from the document's other dates. */
function detectDateOrder(dates: PrintedDate[]): DateOrder {
  if (dates.some((date) => !date.monthFirst)) return { order: "dayFirst", isCertain: true };
  if (dates.some((date) => !date.dayFirst)) return { order: "monthFirst", isCertain: true };
  // Month-first dates are not written with points.
  if (dates.some(({ match }) => /^\d\d?\.\d/.test(match[0])))
    return { order: "dayFirst", isCertain: true };

  const gain = measureSpreadDays(dates, "dayFirst") - measureSpreadDays(dates, "monthFirst");
  if (gain >= DECISIVE_SPREAD_DAYS) return { order: "monthFirst", isCertain: false };
  return { order: "dayFirst", isCertain: gain <= -DECISIVE_SPREAD_DAYS };
}

function measureSpreadDays(dates: PrintedDate[], order: DateOrder["order"]): number {
  const times = dates.slice(0, 100).map((date) => Date.parse(date[order] ?? ""));
  return (Math.max(...times) - Math.min(...times)) / DAY_MS;
}
