import { ANY_MEMBER } from "@iom/core/contract/endpoint";
import { canMatchKind, MATCH_KINDS, type MatchKind } from "@iom/core/rules/bank/match-targets";
import { sql } from "kysely";
import { INTERNAL, type Row, type Tables, type View } from "../declaration";
import {
  choice,
  date,
  flag,
  getBaseCurrency,
  getRowCurrency,
  money,
  number,
  rate,
  reference,
  text,
} from "./columns";

const TARGET_TABLES: Record<MatchKind, string> = {
  invoice: "sales_docs",
  payment: "payments",
  import: "imports",
  supplier_payment: "supplier_payments",
  transfer_fee: "supplier_payments",
  bill: "cost_entries",
};

function getTargetTable(match: Row): string {
  return TARGET_TABLES[match.kind as MatchKind];
}

function formatRates(json: string, row: Row, { formatter }: View): string {
  const rates = Object.entries(JSON.parse(json) as Record<string, string>);
  const amounts = rates.map(([code, value]) => `${formatter.formatEditableNumber(value)} ${code}`);
  return `1 ${row.base} = ${amounts.join(" · ")}`;
}

export const bankTables: Tables = {
  bank_matches: {
    title: "audit.titles.match",
    rights: ["cash"],
    kindRights: {
      kind: sql`coalesce(after, before) ->> 'kind'`,
      listReadableKinds: (granted) => MATCH_KINDS.filter((kind) => canMatchKind(granted, kind)),
    },
    parents: ["bank_line_id", "target_id"],
    getVerb: ({ action }) => (action === "create" ? "matched" : "unmatched"),
    columns: {
      bank_line_id: reference("matching.line", "bank_lines"),
      target_id: {
        label: "matching.matchedWith",
        getReferencedTable: getTargetTable,
        format: (id, row, view) => view.getName(getTargetTable(row), id),
      },
      amount: money("common.amount", getRowCurrency),
      base_fee: money("matching.fees", getBaseCurrency),
      kind: INTERNAL,
      currency: INTERNAL,
      line_amount: INTERNAL,
      base_amount: INTERNAL,
      supplier_payment_id: INTERNAL,
      payment_id: INTERNAL,
      cost_entry_id: INTERNAL,
      fee_entry_id: INTERNAL,
    },
  },
  bank_connections: {
    title: "bank.connection.title",
    rights: ["cash"],
    noun: "bankConnection",
    getName: (row) => row.provider,
    columns: { provider: text("bank.title") },
  },
  bank_accounts: {
    title: "audit.titles.bankAccount",
    rights: ["cash"],
    noun: "bankAccount",
    getName: (row) => row.name,
    columns: {
      name: text("common.name"),
      currency: text("common.currency"),
      account_number: text("bank.accountNumber"),
      provider: text("bank.title"),
      is_connected: flag("bank.connection.title"),
      external_id: INTERNAL,
    },
  },
  bank_lines: {
    title: "matching.line",
    rights: ["cash"],
    getName: (row) => row.counterparty ?? row.reference,
    getVerb({ action, written }) {
      if (action === "create") return "imported";
      if (written.proof_file_key) return "attachedProof";
      return written.is_set_aside === "true" ? "setAside" : undefined;
    },
    columns: {
      amount: money("common.amount", getRowCurrency),
      date: date("common.date"),
      reference: text("matching.reference"),
      counterparty: text("common.name"),
      bank_account_id: reference("bank.account", "bank_accounts"),
      foreign_amount: money("matching.sent", (row) => row.foreign_currency ?? row.currency),
      fx_rate: rate("matching.bankRate"),
      fees: money("matching.fees", getRowCurrency),
      proof_file_key: reference("bank.proof.title", "files"),
      is_set_aside: flag("matching.status.set_aside"),
      currency: INTERNAL,
      foreign_currency: INTERNAL,
      external_id: INTERNAL,
      statement_format: INTERNAL,
    },
  },
  exchange_rates: {
    title: "rates.one",
    rights: ANY_MEMBER,
    noun: "rate",
    getName: (row) => row.base,
    columns: {
      date: date("common.date"),
      source: choice("rates.sourceLabel", "rates.source"),
      rates: { label: "rates.rate", format: formatRates },
      base: INTERNAL,
    },
  },
  rate_imports: {
    title: "audit.titles.rateFile",
    rights: ANY_MEMBER,
    noun: "rateFile",
    creationVerb: "imported",
    columns: {
      first_date: date("audit.filters.from"),
      last_date: date("audit.filters.to"),
      day_count: number("audit.fields.dayCount"),
    },
  },
};
