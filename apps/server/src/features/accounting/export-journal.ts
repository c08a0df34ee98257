// The flat file of article A47 A-1 of the Livre des procédures fiscales. It is French in every language.
import type { Period } from "@iom/core/contract/accounting";
import type { CalendarDate } from "@iom/core/dates";
import { Formatter } from "@iom/core/format";
import { accounting } from "@iom/core/locales/accounting";
import { getMinorUnitDigits, type Currency } from "@iom/core/money/currency";
import { maxDecimal, toDecimal, ZERO, type Decimal } from "@iom/core/money/decimal";
import { LEDGER_ACCOUNT_NUMBERS } from "@iom/core/rules/ledger-accounts";
import { getSiren } from "@iom/core/rules/legal-identifiers";
import { toLetterCode } from "@iom/core/text";
import type { Context } from "../../context";
import { readBatches } from "../../db/cursor";
import type { StreamedFile } from "../../http/handler";
import { escapeFormula } from "../../tabular/write-csv";
import { selectJournal, type JournalLine } from "./journal";

const FEC_COLUMNS = [
  "JournalCode",
  "JournalLib",
  "EcritureNum",
  "EcritureDate",
  "CompteNum",
  "CompteLib",
  "CompAuxNum",
  "CompAuxLib",
  "PieceRef",
  "PieceDate",
  "EcritureLib",
  "Debit",
  "Credit",
  "EcritureLet",
  "DateLet",
  "ValidDate",
  "Montantdevise",
  "Idevise",
] as const;

type FecRecord = Record<(typeof FEC_COLUMNS)[number], string>;

const JOURNALS = {
  sales: { JournalCode: "VE", JournalLib: "Ventes" },
  transfer: { JournalCode: "BQ", JournalLib: "Banque" },
  cheque: { JournalCode: "CH", JournalLib: "Chèques" },
  cash: { JournalCode: "CA", JournalLib: "Caisse" },
  other: { JournalCode: "OD", JournalLib: "Opérations diverses" },
};

const ENTRY_LABELS = {
  invoice: "Facture",
  credit: "Avoir",
  payment: "Règlement",
  refund: "Remboursement",
  reversal: "Annulation",
};

const STORE_NUMBER_DIGITS = 5;

const formatter = new Formatter("fr");

function formatDate(date: CalendarDate | null): string {
  return date?.replaceAll("-", "") ?? "";
}

function formatPositivePart(amount: Decimal, currency: Currency): string {
  return formatter.formatEditableNumber(maxDecimal(amount, ZERO), getMinorUnitDigits(currency));
}

/** The format has no quoting, so text can hold neither of its separators, nor a line break. */
function formatText(text: string): string {
  return escapeFormula(text.replace(/[\s\p{Cc}|"]+/gu, " ").trim());
}

function toFecRecord(line: JournalLine, currency: Currency): FecRecord {
  const amount = toDecimal(line.amount);
  const date = formatDate(line.date);
  const isCustomerLine = line.account === "customers";
  const customerCode = `C${String(line.storeNumber).padStart(STORE_NUMBER_DIGITS, "0")}`;
  const rate = line.vatPct === null ? "" : `TVA ${formatter.formatEditableNumber(line.vatPct)} %`;
  return {
    EcritureNum: String(line.entryNumber),
    EcritureDate: date,
    CompteNum: LEDGER_ACCOUNT_NUMBERS[line.account],
    CompteLib: accounting.fr.accounts[line.account],
    CompAuxNum: isCustomerLine ? customerCode : "",
    CompAuxLib: isCustomerLine ? formatText(line.storeName) : "",
    PieceRef: formatText(line.reference),
    PieceDate: date,
    EcritureLib: formatText(`${ENTRY_LABELS[line.kind]} ${line.storeName} ${rate}`),
    Debit: formatPositivePart(amount, currency),
    Credit: formatPositivePart(amount.neg(), currency),
    EcritureLet: line.letterNumber === null ? "" : toLetterCode(line.letterNumber),
    DateLet: formatDate(line.letteredOn),
    ValidDate: date,
    Montantdevise: "",
    Idevise: "",
    ...JOURNALS[line.journal],
  };
}

async function* writeJournal(ctx: Context, period: Period): AsyncGenerator<string> {
  function serializeLine(line: JournalLine): string {
    const record = toFecRecord(line, ctx.company.baseCurrency);
    return `${FEC_COLUMNS.map((column) => record[column]).join("\t")}\r\n`;
  }

  yield `${FEC_COLUMNS.join("\t")}\r\n`;
  for await (const lines of readBatches(ctx.db, selectJournal(ctx, period), serializeLine)) {
    yield lines.join("");
  }
}

export async function exportJournal(ctx: Context, period: Period): Promise<StreamedFile> {
  const { siret } = await ctx.db.selectFrom("companies").select("siret").executeTakeFirstOrThrow();
  const siren = getSiren(siret ?? "");
  return {
    name: `${siren}FEC${formatDate(period.to)}.txt`,
    contentType: "text/plain",
    chunks: writeJournal(ctx, period),
  };
}
