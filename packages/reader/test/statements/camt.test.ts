import { expect, test } from "vitest";
import { readAccounts, readAmounts, readLines, readText } from "./read-text";

function buildAmount(amount: number) {
  return `<Amt Ccy="EUR">${Math.abs(amount)}</Amt><CdtDbtInd>${amount < 0 ? "DBIT" : "CRDT"}</CdtDbtInd>`;
}

function buildEntry(amount: number, transactions: string[] = [], status = "BOOK") {
  const details = transactions.map((content) => `<TxDtls>${content}</TxDtls>`).join("");
  const date = "<BookgDt><DtTm>2026-03-04T23:30:00-05:00</DtTm></BookgDt>";
  return `<Ntry>${buildAmount(amount)}<Sts><Cd>${status}</Cd></Sts>${date}<NtryDtls>${details}</NtryDtls></Ntry>`;
}

function buildBalance(code: string, amount: number) {
  return `<Bal><Tp><CdOrPrtry><Cd>${code}</Cd></CdOrPrtry></Tp>${buildAmount(amount)}</Bal>`;
}

function buildCamt(...parts: string[]) {
  return ["<Document><BkToCstmrStmt><Stmt>", ...parts, "</Stmt></BkToCstmrStmt></Document>"].join(
    "\n",
  );
}

function buildPart(amount: number, reference: string) {
  return `${buildAmount(amount)}<RmtInf><Ustrd>${reference}</Ustrd></RmtInf>`;
}

test("a transfer keeps its amount, foreign principal, rate and fee apart", () => {
  const transfer = `
    <AmtDtls><InstdAmt><Amt Ccy="USD">5531.25</Amt><CcyXchg><XchgRate>.9142</XchgRate></CcyXchg></InstdAmt></AmtDtls>
    <Chrgs><Rcrd><Amt Ccy="EUR">28.50</Amt></Rcrd></Chrgs>
    <RltdPties><Dbtr><Nm>Us</Nm></Dbtr><Cdtr><Pty><Nm>Pots &amp; Pans</Nm></Pty></Cdtr></RltdPties>
    <Refs><AcctSvcrRef>T-1</AcctSvcrRef><EndToEndId>NOTPROVIDED</EndToEndId></Refs>
    <RmtInf><Ustrd>PI-77 deposit</Ustrd></RmtInf>`;
  expect(readLines(buildCamt(buildEntry(-5085.17, [transfer])))).toEqual([
    {
      id: "T-1",
      date: "2026-03-04",
      amount: "-5085.17",
      currency: "EUR",
      reference: "PI-77 deposit",
      counterparty: "Pots & Pans",
      foreignAmount: "5531.25",
      foreignCurrency: "USD",
      fxRate: "0.9142",
      fees: "28.5",
    },
  ]);
});

test("a charge that is booked separately is not the line's fee", () => {
  const charge =
    '<Chrgs><Rcrd><Amt Ccy="EUR">9</Amt><ChrgInclInd>false</ChrgInclInd></Rcrd></Chrgs>';
  expect(readLines(buildCamt(buildEntry(-100, [charge])))).toMatchObject([{ fees: null }]);
});

test("a batch whose parts add up is split", () => {
  const batch = buildEntry(30, [buildPart(10, "INV-1"), buildPart(20, "INV-2")]);
  expect(readAmounts(buildCamt(batch))).toEqual(["10", "20"]);
});

test("any other batch stays one line with every reference", () => {
  const batch = buildEntry(29, [buildPart(10, "INV-1"), buildPart(20, "INV-10")]);
  expect(readLines(buildCamt(batch))).toMatchObject([{ amount: "29", reference: "INV-1 INV-10" }]);
});

test("a pending entry is skipped", () => {
  expect(readAccounts(buildCamt(buildEntry(5), buildEntry(7, [], "PDNG")))).toMatchObject([
    { lines: [{ amount: "5" }], skippedLineCount: 1 },
  ]);
});

test.for([
  [15, "0"],
  [17.5, "2.5"],
] as const)("a closing balance of %d leaves a gap of %s", ([closing, balanceGap]) => {
  const xml = buildCamt(buildBalance("OPBD", -10), buildBalance("CLBD", closing), buildEntry(25));
  expect(readAccounts(xml)).toMatchObject([{ balanceGap }]);
});

test("a notification with namespace prefixes reads like a statement", () => {
  const xml = buildCamt(buildEntry(5)).replaceAll("Stmt", "Ntfctn").replace(/<\/?/g, "$&ns2:");
  expect(readAmounts(xml)).toEqual(["5"]);
});

test("a bad amount fails with its line", () => {
  expect(readText(buildCamt(buildEntry(5), buildEntry(NaN)))).toEqual({
    failure: { reason: "invalid_amount", lineNumber: 3, value: "NaN" },
  });
});

test("a cut file fails", () => {
  expect(readText(buildCamt(buildEntry(5)).slice(0, -60))).toEqual({
    failure: { reason: "truncated", lineNumber: 2 },
  });
});

test("a declared entity is not expanded", () => {
  const xml = `<!DOCTYPE Document [<!ENTITY a "b">]>${buildCamt(buildEntry(5, [buildPart(5, "&a;")]))}`;
  expect(readText(xml)).toEqual({ failure: { reason: "malformed", lineNumber: 2 } });
});

test("deeply nested elements are too large", () => {
  const xml = buildCamt("<Stmt>".repeat(100_000), "</Stmt>".repeat(100_000));
  expect(readText(xml)).toEqual({ failure: { reason: "too_large" } });
});

test("nested entities are refused, not expanded", () => {
  const doctype = '<!DOCTYPE Document [<!ENTITY a "text"><!ENTITY b "&a;&a;&a;">]>';
  expect(readText(doctype + buildCamt("&b;"))).toMatchObject({ failure: { reason: "malformed" } });
});
