import { createReading, doubtIf, type Reading } from "../../evidence";
import { listSpans } from "../../layout/build-layout";
import { readCode } from "../../layout/identifier";
import {
  appendSpan,
  findInSpan,
  joinWrappedLines,
  removePrefix,
  sliceSpan,
  type Span,
} from "../../layout/span";
import { computeShare, findBest } from "../../statistics";
import { HEADINGS } from "../../table/headings";
import type { TableRecord } from "../../table/table";
import { LEADING_CODE, NUMBER_WORD, resemblesCode } from "../../text/codes";
import { hasLatinWord, hasNonLatinScript, preferLatinScript } from "../../text/fold-text";
import { terms } from "../../text/terms";
import { PIECE_UNITS } from "../../text/units";
import { listTextLines, SERIAL_PREFIX, type IdentityColumns } from "./identity-columns";
import { findLabelledCode, isBareCodeLine, isNote, removeLabelledCode } from "./note-lines";
import type { PricingColumns } from "./pricing-columns";

export interface Identity {
  sku: Reading<string> | undefined;
  description: Reading<string> | undefined;
}

interface IdentitySpans {
  code: Span | undefined;
  description: Span | undefined;
}

/** The unit of the column before, where the two cells were read as one. */
const LEADING_UNIT = terms`^${PIECE_UNITS}\.?\s(?=[A-Z])`;
const SPACED_CODE = /^(?:[A-Z]{1,4} )?\d\S{2,}(?= )/;
const CODE_BEFORE_COLON = /^(?=[^ :]*\d)[A-Z\d./_-]{4,}(?=:)/;
const BRACKETED_CODE = /^\[[^\]]+\]|\((?=\S*\d)[A-Z][A-Z\d./_-]{2,}\)$/;

/** Takes a whole table, because a code in the descriptions is trusted only if most rows have one. */
export function readIdentities(
  records: TableRecord[],
  columns: IdentityColumns & PricingColumns,
): Identity[] {
  const codeLines = records.map((record) =>
    listTextLines(record, columns.description, columns).slice(1).find(isBareCodeLine),
  );
  const hasCodeLines = !columns.code && computeShare(codeLines, Boolean) > 0.6;
  const identities = records.map((record, index) =>
    findIdentitySpans(record, columns, hasCodeLines ? codeLines[index] : undefined),
  );
  const heading = columns.description?.heading ?? "";
  const isCodeExpected = HEADINGS.code.test(heading) || NUMBER_WORD.test(heading);
  const codePatterns = [
    LEADING_CODE,
    CODE_BEFORE_COLON,
    BRACKETED_CODE,
    ...(isCodeExpected ? [SPACED_CODE] : []),
  ];
  const separated = identities.map((identity) => separateCode(identity, codePatterns));
  const hasInlineCodes = computeShare(separated, ({ code }) => code !== undefined) > 0.6;
  const chosen = hasInlineCodes ? separated : identities;
  const shapes = chosen.flatMap(({ code }) => (code ? describeShape(code) : []));
  // A recognised code unlike all the others may have lost or gained a character.
  const isOutlier = (code: Span): boolean => {
    const shape = describeShape(code);
    return (
      code.origin === "ocr" &&
      new Set(shapes).size === 2 &&
      computeShare(shapes, (other) => other === shape) < 0.3
    );
  };
  return chosen.map(({ code, description }) => ({
    sku: code && doubtIf(isOutlier(code), readCode(code)),
    description: description && createReading(preferLatinScript(description.text), description),
  }));
}

/** "HM-0339" becomes "A-9". */
function describeShape({ folded }: Span): string {
  return folded
    .replace(/[A-Z]+$/, "")
    .replace(/[A-Z]+/g, "A")
    .replace(/\d+/g, "9");
}

function findIdentitySpans(
  record: TableRecord,
  columns: IdentityColumns & PricingColumns,
  codeLine: Span | undefined,
): IdentitySpans {
  const codeCell = listTextLines(record, columns.code, columns);
  const descriptionCell = listTextLines(record, columns.description, columns).filter(
    (line) => line !== codeLine,
  );
  const otherLines = listSpans([...record.rowsBelow, ...record.rowsAbove.slice(-1)]);

  const codePrefix = columns.hasNumberedCodes ? SERIAL_PREFIX : LEADING_UNIT;
  const code =
    joinCodeLines(codeCell.map((line) => removePrefix(line, codePrefix))) ??
    findLabelledCode([...descriptionCell, ...listSpans(record.rowsBelow)]) ??
    (codeLine && findInSpan(codeLine, LEADING_CODE));
  const textLines = descriptionCell.map((line, index) =>
    index === 0 ? removeLabelledCode(line) : line,
  );
  const descriptionLines = textLines.filter(
    (line, index, lines) => !isNote(line) || continuesSentence(lines[index - 1]),
  );
  const spareLines = [...codeCell, ...otherLines].filter(
    (line) => !isNote(line) && !resemblesCode(line.folded) && hasLatinWord(line.text),
  );
  const description =
    joinWrappedLines(preferLatinLines(descriptionLines)) ??
    findBest(spareLines, (line) => line.text.length) ??
    descriptionCell[0];
  return { code, description };
}

function preferLatinLines(lines: Span[]): Span[] {
  const latinLines = lines.filter(
    (line) => !hasNonLatinScript(line.text) || /[A-Z]{4}/.test(line.folded),
  );
  return latinLines.some((line) => hasLatinWord(line.text)) ? latinLines : lines;
}

/** A code wraps at its hyphens. Any other second line is a barcode or a note. */
function joinCodeLines(lines: Span[]): Span | undefined {
  const startIndex = Math.max(
    0,
    lines.findIndex((line) => resemblesCode(line.folded) || line.text.endsWith("-")),
  );
  let code = lines[startIndex];
  for (const line of lines.slice(startIndex + 1)) {
    if (!code || !(/[-/_]$/.test(code.text) || /^[-/]\S/.test(line.text))) break;
    code = appendSpan(code, line, "");
  }
  return code && /[A-Z\d]/.test(code.folded) && code.text.split(" ").length <= 3 ? code : undefined;
}

function continuesSentence(previousLine: Span | undefined): boolean {
  return previousLine !== undefined && /[.,;]$/.test(previousLine.text) && !isNote(previousLine);
}

function separateCode(identity: IdentitySpans, patterns: RegExp[]): IdentitySpans {
  const { code, description } = identity;
  const match =
    description && patterns.map((pattern) => pattern.exec(description.folded)).find(Boolean);
  if (code || !match) return identity;

  const endIndex = match.index + match[0].length;
  const bracketLength = /^[[(]/.test(match[0]) ? 1 : 0;
  const rest =
    match.index === 0 ? sliceSpan(description, endIndex) : sliceSpan(description, 0, match.index);
  return {
    code: sliceSpan(description, match.index + bracketLength, endIndex - bracketLength),
    description: rest.text === "" ? undefined : rest,
  };
}
