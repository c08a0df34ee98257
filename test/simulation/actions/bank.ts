import type { Actions } from "./action";
import { drawRecentDate, LATEST_BILLS } from "./costs";
import { LATEST_IMPORTS } from "./imports";
import { UNPAID_INVOICES } from "./sales";

const UNMATCHED_LINES = `
  select id, version, amount > 0 as is_credit, abs(amount - matched_amount) as remainder
  from bank_lines where status = 'unmatched' order by seq desc`;

/** By kind of match, the query of its targets. */
const CREDIT_TARGETS = {
  import: LATEST_IMPORTS,
  invoice: UNPAID_INVOICES,
  payment: "select id, amount from payments where reversed_at is null order by seq desc",
};

const DEBIT_TARGETS = {
  import: LATEST_IMPORTS,
  bill: LATEST_BILLS,
  supplier_payment: "select id, amount from supplier_payments order by created_at desc",
  transfer_fee: "select id from supplier_payments order by created_at desc",
};

export const bankActions: Actions = {
  importBankLines: {
    weight: 30,
    buildInput: ({ company, random }) => ({
      bankAccountId: company.bankAccountId,
      lines: random.drawItems(["", "-"], 2).map((sign) => ({
        id: random.drawUuid(),
        date: drawRecentDate(random),
        amount: sign + random.drawAmount(20, 90),
        currency: "EUR",
        reference: "VIR",
      })),
    }),
  },

  confirmBankMatches: {
    weight: 36,
    async buildInput({ random, drawRow }) {
      const { id, version, is_credit: isCredit, remainder } = await drawRow(UNMATCHED_LINES);
      const targets = Object.entries(isCredit ? CREDIT_TARGETS : DEBIT_TARGETS);
      const [kind, targetQuery] = random.drawItem(targets);
      const target = await drawRow(targetQuery);
      const fee = random.drawItem([0, 0, 2]);
      const amount = Math.min(remainder - fee, target.balance ?? target.amount ?? Infinity);
      const parts = [{ kind, targetId: target.id, amount: amount.toFixed(2) }];
      return { lines: [{ id, version, fee: String(fee), parts }] };
    },
  },

  undoBankMatches: {
    weight: 10,
    async buildInput({ drawRows }) {
      const lines = await drawRows(
        "select id from bank_lines where matched_amount <> 0 order by seq desc",
      );
      return { lineIds: lines.map((line) => line.id) };
    },
  },
};
