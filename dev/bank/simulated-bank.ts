import { addDays, getMonthStart, toCalendarDate, type CalendarDate } from "@iom/core/dates";
import { roundMoney, toMoneyString, type Currency } from "@iom/core/money/currency";
import { sumDecimals, toDecimal } from "@iom/core/money/decimal";
import type { BankProvider, Clock, ProvidedLine } from "@iom/server/ports";
import type pg from "pg";
import { TRANSFER_FEE } from "./bank-terms";
import { drawProof } from "./draw-proof";
import { listMoneyEvents, type MoneyEvent } from "./list-events";

const OPENING_BALANCE = "185000";
const MONTHLY_DEBITS = [
  { counterparty: "SCI DES GARDINOUX", reference: "PRLV LOYER ENTREPOT", amount: "-2400" },
  { counterparty: "DEMO BANK", reference: "ABONNEMENT", amount: "-39" },
];

function toLines(event: MoneyEvent, currency: Currency): ProvidedLine[] {
  const { id, kind, date, rate, reference } = event;
  if (!rate) return [];
  const counterparty = event.counterparty.toUpperCase();
  const foreignAmount = toMoneyString(event.amount, event.currency);
  const principal = roundMoney(toDecimal(foreignAmount).times(rate), currency);
  const isForeign = event.currency !== currency;
  const fees = isForeign ? toMoneyString(TRANSFER_FEE, currency) : null;
  const amount = kind === "invoice" ? principal : principal.plus(fees ?? 0).neg();
  const proofFacts = new URLSearchParams({
    Date: date,
    Beneficiary: counterparty,
    Reference: reference,
    Amount: `${foreignAmount} ${event.currency}`,
  });

  const line = {
    id,
    date,
    currency,
    reference,
    counterparty,
    fees,
    amount: toMoneyString(amount, currency),
    fxRate: isForeign ? toDecimal(rate).prec(6).toString() : null,
    proofUrl: kind === "invoice" ? null : `demo-bank:proof?${proofFacts.toString()}`,
  };
  return [isForeign ? { ...line, foreignAmount, foreignCurrency: event.currency } : line];
}

function listMonthlyDebits(today: CalendarDate, currency: Currency): ProvidedLine[] {
  const dates = [-2, -1, 0].map((month) => addDays(getMonthStart(today, month), 2));
  return dates
    .filter((date) => date <= today)
    .flatMap((date) => MONTHLY_DEBITS.map((debit) => ({ ...debit, date })))
    .map((debit) => {
      const id = `${debit.date}/${debit.reference}`;
      return { ...debit, id, currency, fees: null, fxRate: null, proofUrl: null };
    });
}

/**
 * A bank whose lines pay the connected company's own imports, bills and invoices. It accepts any
 * credentials, except that the key "refused" is refused and the key "outage" fails.
 */
export function createSimulatedBank(pool: pg.Pool, clock: Clock): BankProvider {
  /** A line is served once, because the record behind it may change afterwards. */
  async function readAccount(
    companyId: string,
  ): Promise<{ currency: Currency; newLines: ProvidedLine[]; balance: string }> {
    const { rows: companies } = await pool.query(
      "select base_currency, time_zone from companies where id = $1",
      [companyId],
    );
    const { rows: servedLines } = await pool.query<{ id: string; amount: string }>(
      `select external_id as id, amount from bank_lines
       where company_id = $1 and proof_provider is not null`,
      [companyId],
    );
    const currency: Currency = companies[0].base_currency;
    const today = toCalendarDate(clock.now(), companies[0].time_zone);
    const events = await listMoneyEvents(pool, { id: companyId, baseCurrency: currency }, today);

    const servedIds = new Set<string | undefined>(servedLines.map((line) => line.id));
    const newLines = [
      ...events.flatMap((event) => toLines(event, currency)),
      ...listMonthlyDebits(today, currency),
    ].filter((line) => !servedIds.has(line.id));
    const amounts = [...servedLines, ...newLines].map((line) => line.amount);
    return { currency, newLines, balance: sumDecimals([OPENING_BALANCE, ...amounts]).toString() };
  }

  return {
    name: "Demo Bank",
    credentialFields: [
      { name: "login", label: { en: "Login", fr: "Identifiant" }, isSecret: false },
      { name: "secretKey", label: { en: "Secret key", fr: "Clé secrète" }, isSecret: true },
    ],
    async listAccounts({ companyId, credentials }) {
      if (credentials.secretKey === "refused") return null;
      if (credentials.secretKey === "outage") throw new Error("simulated HTTP 503");
      const { currency, balance } = await readAccount(companyId);
      const accountNumber = "FR7630006000011234567890189";
      return [{ id: "current", name: "Compte courant", accountNumber, currency, balance }];
    },
    async listLines({ companyId }, _accountId, from) {
      return (await readAccount(companyId)).newLines.filter((line) => line.date >= from);
    },
    downloadProof: (_access, proofUrl) => drawProof(new URL(proofUrl).searchParams),
  };
}
