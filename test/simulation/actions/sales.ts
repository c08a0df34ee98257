import { getDate } from "../../../apps/server/test/support/builders";
import type { Actions } from "./action";

const DRAFTS = "select id, version from sales_docs where status = 'draft' order by seq desc";

const INVOICES = `
  select id, (
    select json_agg(json_build_object('id', id, 'qty', qty) order by position)
    from sales_lines where sales_doc_id = sales_docs.id
  ) as lines
  from sales_docs where kind = 'invoice' and status = 'sent' order by seq desc`;

export const UNPAID_INVOICES = `
  select id, store_id, balance from sales_docs
  where kind = 'invoice' and status = 'sent' and balance > 0 order by seq desc`;

function drawInvoice(company, random) {
  return {
    storeId: random.drawItem(company.stores).id,
    shouldIssue: random.drawBoolean(60),
    takesReservedStock: random.drawBoolean(20),
    lines: random.drawItems(company.productIds, 3).map((productId) => ({
      productId,
      qty: random.drawInteger(1, 25),
      unitPrice: random.drawAmount(5, 15),
    })),
  };
}

export const salesActions: Actions = {
  createSalesDoc: {
    weight: 56,
    insertsInto: "sales_docs",
    buildInput: ({ company, random }) => ({
      id: random.drawUuid(),
      ...drawInvoice(company, random),
    }),
  },

  updateSalesDoc: {
    weight: 14,
    buildInput: async ({ company, random, drawRow }) => ({
      ...(await drawRow(DRAFTS)),
      ...drawInvoice(company, random),
    }),
  },

  issueSalesDoc: {
    weight: 14,
    buildInput: async ({ drawRow }) => ({ id: (await drawRow(DRAFTS)).id }),
  },

  sendSalesDoc: {
    weight: 2,
    buildInput: async ({ company, random, drawRow }) => ({
      id: (await drawRow(INVOICES)).id,
      to: random.drawItem(company.stores).email,
    }),
  },

  issueCreditNote: {
    weight: 24,
    insertsInto: "sales_docs",
    async buildInput({ random, drawRow }) {
      const id = random.drawUuid();
      const invoice = await drawRow(INVOICES);
      const lines = random.drawItems(invoice.lines, 2).map((line) => ({
        invoiceLineId: line.id,
        qty: random.drawInteger(1, line.qty),
        reason: random.drawItem(["returned", "returned", "not_returned", "price_only"]),
        unitReduction: "0.35",
      }));
      return { id, invoiceId: invoice.id, lines };
    },
  },

  recordPayment: {
    weight: 40,
    insertsInto: "payments",
    async buildInput({ random, drawRow }) {
      const invoice = await drawRow(UNPAID_INVOICES);
      const amount = random.drawItem([invoice.balance, random.drawAmount(1, 40)]);
      return {
        id: random.drawUuid(),
        storeId: invoice.store_id,
        method: "transfer",
        paidOn: getDate(),
        amount,
        allocations: [{ invoiceId: invoice.id, amount }],
      };
    },
  },

  reversePayment: {
    weight: 16,
    buildInput: ({ drawRow }) =>
      drawRow("select id from payments where reversed_at is null order by seq desc"),
  },
};
