// ISO 20022 camt.052, camt.053 and camt.054, from version 02 on.
import { sumDecimals, type Decimal } from "@iom/core/money/decimal";
import { parseDateField, parseDecimalField } from "./field-values";
import {
  buildLine,
  computeBalanceGap,
  type AccountStatement,
  type LineSource,
  type StatementLine,
} from "./statement";
import { StatementError } from "./statement-error";
import { findElements, findText, listTexts, parseXmlElements, type XmlElement } from "./xml-tree";

const STATEMENT_NAMES = ["Stmt", "Ntfctn", "Rpt"];
const UNBOOKED_STATUSES = ["PDNG", "INFO", "FUTR"];
const AMOUNT_DETAIL_PATHS = ["AmtDtls/InstdAmt", "AmtDtls/TxAmt", "AmtDtls/CntrValAmt"];
const REFERENCE_PATHS = [
  "RmtInf/Strd/RfrdDocInf/Nb",
  "RmtInf/Strd/CdtrRefInf/Ref",
  "RmtInf/Strd/AddtlRmtInf",
  "Refs/EndToEndId",
  "AddtlTxInf",
];

function parseAmount({ text, lineNumber }: XmlElement): Decimal {
  return parseDecimalField(text, lineNumber).abs();
}

function getCurrency(parent: XmlElement | undefined): string | null {
  return findElements(parent, "Amt")[0]?.attributes.Ccy ?? null;
}

/** The amount of an entry or a balance. On a reversal, the indicator is already the reversed one. */
function readSignedAmount(parent: XmlElement): Decimal {
  const amount = parseAmount(findElements(parent, "Amt")[0] ?? parent);
  const value = findText(parent, "CdtDbtInd") ?? "";
  if (value === "CRDT") return amount;
  if (value === "DBIT") return amount.neg();
  throw new StatementError({ reason: "invalid_direction", lineNumber: parent.lineNumber, value });
}

function readFees(parent: XmlElement, currency: string | null): Decimal | undefined {
  const totals = findElements(parent, "Chrgs/TtlChrgsAndTaxAmt").slice(0, 1);
  const records = [...findElements(parent, "Chrgs"), ...findElements(parent, "Chrgs/Rcrd")].filter(
    (record) => findText(record, "Amt"),
  );
  // A charge that is not included in the entry is booked on a line of its own.
  const includedAmounts = records
    .filter((record) => findText(record, "ChrgInclInd") !== "false")
    .flatMap((record) => findElements(record, "Amt"));
  const amounts = (records.length > 0 ? includedAmounts : totals).filter(
    (amount) => amount.attributes.Ccy === currency,
  );
  return amounts.length > 0 ? sumDecimals(amounts.map(parseAmount)) : undefined;
}

function readConversion(parents: XmlElement[], currency: string | null): Partial<LineSource> {
  const details = parents.flatMap((parent) =>
    AMOUNT_DETAIL_PATHS.flatMap((path) => findElements(parent, path)),
  );
  const foreign = details
    .flatMap((detail) => findElements(detail, "Amt"))
    .find((amount) => amount.attributes.Ccy !== currency);
  const [rate] = details.flatMap((detail) => findElements(detail, "CcyXchg/XchgRate"));
  return {
    foreignAmount: foreign && parseAmount(foreign),
    foreignCurrency: foreign?.attributes.Ccy,
    fxRate: rate && parseAmount(rate),
    fees: parents.map((parent) => readFees(parent, currency)).find(Boolean),
  };
}

function listReferenceParts(transaction: XmlElement): string[] {
  return [
    listTexts(transaction, "RmtInf/Ustrd").join(" "),
    ...listTexts(transaction, ...REFERENCE_PATHS),
  ];
}

function findCounterparty(
  transaction: XmlElement | undefined,
  amount: Decimal,
): string | undefined {
  const party = amount.lt(0) ? "RltdPties/Cdtr" : "RltdPties/Dbtr";
  return findText(transaction, `${party}/Nm`, `${party}/Pty/Nm`);
}

/** A line per transaction, or null unless their amounts add up to the entry's. */
function splitBatch(entry: XmlElement, whole: LineSource): StatementLine[] | null {
  const { id, date, currency } = whole;
  const lines: StatementLine[] = [];
  for (const transaction of findElements(entry, "NtryDtls/TxDtls")) {
    const printedAmount = ["Amt", "AmtDtls/TxAmt/Amt", "AmtDtls/InstdAmt/Amt"]
      .flatMap((path) => findElements(transaction, path))
      .find(({ attributes }) => attributes.Ccy === currency);
    if (!printedAmount) return null;

    const indicator = findText(transaction, "CdtDbtInd") ?? findText(entry, "CdtDbtInd");
    const amount = parseAmount(printedAmount).times(indicator === "DBIT" ? -1 : 1);
    lines.push(
      buildLine({
        ...readConversion([transaction], currency),
        id: id && `${id}/${lines.length + 1}`,
        date,
        amount,
        currency,
        referenceParts: listReferenceParts(transaction),
        counterparty: findCounterparty(transaction, amount),
      }),
    );
  }
  return sumDecimals(lines.map((line) => line.amount)).eq(whole.amount) ? lines : null;
}

function readEntry(entry: XmlElement): StatementLine[] {
  const amount = readSignedAmount(entry);
  const currency = getCurrency(entry);
  const date = findText(entry, "BookgDt/Dt", "BookgDt/DtTm", "ValDt/Dt", "ValDt/DtTm") ?? "";
  const transactions = findElements(entry, "NtryDtls/TxDtls");
  const isBatch = transactions.length > 1;
  const parts = [...transactions.flatMap(listReferenceParts), ...listTexts(entry, "AddtlNtryInf")];
  const whole = {
    ...readConversion(isBatch ? [entry] : [...transactions, entry], currency),
    id: findText(entry, "AcctSvcrRef", "NtryDtls/TxDtls/Refs/AcctSvcrRef"),
    date: parseDateField(date, entry.lineNumber),
    amount,
    currency,
    referenceParts:
      parts.length > 0 ? parts : [findText(entry, "NtryDtls/Btch/PmtInfId", "BkTxCd/Prtry/Cd")],
    counterparty: isBatch ? undefined : findCounterparty(transactions[0], amount),
  };
  return (isBatch ? splitBatch(entry, whole) : null) ?? [buildLine(whole)];
}

function readAccount(statement: XmlElement): AccountStatement {
  const entries = findElements(statement, "Ntry");
  const balances = findElements(statement, "Bal");
  const bookedEntries = entries.filter(
    (entry) => !UNBOOKED_STATUSES.includes(findText(entry, "Sts/Cd", "Sts") ?? ""),
  );
  const lines = bookedEntries.flatMap(readEntry);
  const currency = getCurrency(entries[0] ?? balances[0]);

  function findBalance(...codes: string[]): Decimal | undefined {
    const balance = balances
      .filter((candidate) => getCurrency(candidate) === currency)
      .find((candidate) => codes.includes(findText(candidate, "Tp/CdOrPrtry/Cd") ?? ""));
    return balance && readSignedAmount(balance);
  }

  return {
    accountNumber: findText(statement, "Acct/Id/IBAN", "Acct/Id/Othr/Id") ?? null,
    currency,
    lines,
    skippedLineCount: entries.length - bookedEntries.length,
    balanceGap: computeBalanceGap(findBalance("OPBD", "PRCD"), lines, findBalance("CLBD")),
  };
}

export function readCamt(xml: string): AccountStatement[] {
  return parseXmlElements(xml)
    .filter(({ name }) => STATEMENT_NAMES.includes(name))
    .map(readAccount);
}
