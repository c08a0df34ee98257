import { CURRENCY_MARK_SOURCE } from "../text/currencies";
import { isOverlapping } from "./geometry";
import { appendSpan, hasWording, type Span } from "./span";

const BARE_CURRENCY_MARK = new RegExp(`^(?:${CURRENCY_MARK_SOURCE})$`);
/** In line heights. */
const MAX_LINE_PITCH = 1.55;

/** Moves amounts that wrapped in narrow cells back up to the line of their currency marks. */
export function joinWrappedAmounts(sourceLines: Span[][]): Span[][] {
  const lines: Span[][] = [];
  for (const line of sourceLines) {
    const lineAbove = lines.pop() ?? [];
    lines.push(...moveAmountsUp(lineAbove, line).filter((spans) => spans.length > 0));
  }
  return lines;
}

function moveAmountsUp(lineAbove: Span[], line: Span[]): Span[][] {
  const numbers = line.filter((span) => !hasWording(span));
  const isWrapped = numbers.every((number) => lineAbove.some((span) => isMarkOf(span, number)));
  // A header has currency marks over the first figures too, but no digits of its own.
  const isHeader = line.some(hasWording) && !lineAbove.some(({ text }) => /\d/.test(text));
  if (!isWrapped || isHeader) return [lineAbove, line];

  const joinedLine = lineAbove.map((span) => {
    const number = numbers.find((candidate) => isMarkOf(span, candidate));
    return number ? { ...appendSpan(span, number), y: span.y, height: span.height } : span;
  });
  return [joinedLine, line.filter(hasWording)];
}

function isMarkOf(mark: Span, number: Span): boolean {
  return (
    mark.origin !== "sheet" &&
    isOverlapping(mark, number) &&
    number.y - mark.y < MAX_LINE_PITCH * mark.height &&
    BARE_CURRENCY_MARK.test(mark.folded)
  );
}
