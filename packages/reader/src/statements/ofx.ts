// OFX 1 is SGML, whose fields have no end tag. OFX 2 is XML. Both close their aggregates.
import { isCurrency, roundMoney } from "@iom/core/money/currency";
import type { Decimal } from "@iom/core/money/decimal";
import { decodeXML } from "entities";
import { parseDateField, parseDecimalField } from "./field-values";
import { buildLine, type AccountStatement, type LineSource, type StatementLine } from "./statement";
import { StatementError } from "./statement-error";

// An unclosed CDATA section matches to the end. Failing at each one would take quadratic time.
const TAG = /<(\/?[\w.]+)(?![\w.])[^<>]*>((?:<!\[CDATA\[[^]*?(?:\]\]>|$)|[^<]+)*)/g;
const CDATA = /<!\[CDATA\[([^]*?)(?:\]\]>|$)/;
const STATEMENT_TAG = /^(CC|INV)?STMTRS$/;

interface Tag {
  /** With a leading slash for an end tag. */
  name: string;
  value: string;
  lineNumber: number;
}

function countLineBreaks(text: string): number {
  return text.split("\n").length - 1;
}

function listTags(text: string): Tag[] {
  let lineNumber = 1;
  let offset = 0;
  return Array.from(text.matchAll(TAG), ({ 1: name = "", 2: content = "", index }) => {
    lineNumber += countLineBreaks(text.slice(offset, index));
    offset = index;
    const value = CDATA.exec(content)?.[1] ?? decodeXML(content);
    return { name: name.toUpperCase(), value: value.trim(), lineNumber };
  });
}

function findField(tags: readonly Tag[], name: string): Tag | undefined {
  return tags.find((tag) => tag.name === name && tag.value !== "");
}

/**
 * CURRATE is the account's currency per unit of CURSYM. Under ORIGCURRENCY, the amount is already
 * converted. Under CURRENCY, it is still in CURSYM.
 */
function readConversion(tags: Tag[], amount: Decimal, currency: string): Partial<LineSource> {
  const rate = findField(tags, "CURRATE");
  const foreignCurrency = findField(tags, "CURSYM")?.value ?? currency;
  if (!rate || foreignCurrency === currency || !isCurrency(currency)) return {};

  const fxRate = parseDecimalField(rate.value, rate.lineNumber);
  if (fxRate.eq(0)) return {};
  if (tags.some((tag) => tag.name === "CURRENCY")) {
    const converted = roundMoney(amount.times(fxRate), currency);
    return { amount: converted, foreignAmount: amount, foreignCurrency, fxRate };
  }
  return { fxRate };
}

function readTransaction(start: Tag, tags: Tag[], currency: string | null): StatementLine {
  const getValue = (name: string): string | undefined => findField(tags, name)?.value;
  const dateTag = findField(tags, "DTPOSTED") ?? findField(tags, "DTUSER") ?? start;
  const amountTag = findField(tags, "TRNAMT") ?? start;
  const amount = parseDecimalField(amountTag.value, amountTag.lineNumber);
  return buildLine({
    id: getValue("FITID"),
    date: parseDateField(dateTag.value, dateTag.lineNumber),
    amount,
    currency,
    // Many banks put the start of the label in NAME, which holds 32 characters.
    referenceParts: ["NAME", "EXTDNAME", "MEMO", "REFNUM"].map(getValue),
    counterparty: getValue("NAME"),
    ...readConversion(tags, amount, currency ?? ""),
  });
}

function readAccount(tags: Tag[]): AccountStatement {
  const currency = findField(tags, "CURDEF")?.value.toUpperCase() ?? null;
  return {
    accountNumber: findField(tags, "ACCTID")?.value ?? null,
    currency,
    lines: listAggregates(tags, /^STMTTRN$/).map(([start, ...fields]) =>
      readTransaction(start, fields, currency),
    ),
    skippedLineCount: tags.filter((tag) => tag.name === "STMTTRNP").length,
    // OFX prints no opening balance.
    balanceGap: null,
  };
}

/** Each start tag whose name matches, with the tags that it encloses. */
function listAggregates(tags: readonly Tag[], pattern: RegExp): [Tag, ...Tag[]][] {
  const aggregates: [Tag, ...Tag[]][] = [];
  let open: [Tag, ...Tag[]] | undefined;
  for (const tag of tags) {
    if (pattern.test(tag.name)) {
      open = [tag];
      aggregates.push(open);
    } else if (open && tag.name === `/${open[0].name}`) {
      open = undefined;
    } else {
      open?.push(tag);
    }
  }
  return aggregates;
}

export function readOfx(text: string): AccountStatement[] {
  const tags = listTags(text);
  if (!tags.some((tag) => tag.name === "/OFX")) {
    throw new StatementError({ reason: "truncated", lineNumber: tags.at(-1)?.lineNumber });
  }
  return listAggregates(tags, STATEMENT_TAG).map(readAccount);
}
