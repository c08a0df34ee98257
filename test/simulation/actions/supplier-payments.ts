import type { Actions } from "./action";
import { drawRecentDate } from "./costs";
import { LATEST_IMPORTS } from "./imports";

const LATEST_PAYMENTS = `
  select payment.id, payment.version, currency
  from supplier_payments payment join imports on imports.id = import_id
  order by payment.created_at desc`;

const LATEST_CREDITS = "select id, version from supplier_credits order by created_at desc";

function drawPayment(random, currency) {
  const isConverted = currency === "USD" && random.drawBoolean(70);
  const sign = random.drawBoolean(15) ? "-" : "";
  return {
    paidOn: drawRecentDate(random),
    amount: sign + random.drawAmount(60, 70),
    baseAmount: isConverted ? sign + random.drawAmount(55, 62) : null,
    fee: random.drawBoolean() ? random.drawAmount(1, 9) : null,
  };
}

function drawCredit(random) {
  return {
    label: "Breakage",
    amount: random.drawAmount(1, 20),
    creditedOn: drawRecentDate(random),
  };
}

export const supplierPaymentActions: Actions = {
  createSupplierPayment: {
    weight: 18,
    insertsInto: "supplier_payments",
    async buildInput({ random, drawRow }) {
      const { id: importId, currency } = await drawRow(LATEST_IMPORTS);
      return { id: random.drawUuid(), importId, ...drawPayment(random, currency) };
    },
  },

  updateSupplierPayment: {
    weight: 10,
    async buildInput({ random, drawRow }) {
      const { id, version, currency } = await drawRow(LATEST_PAYMENTS);
      return { id, version, ...drawPayment(random, currency) };
    },
  },

  deleteSupplierPayment: {
    weight: 6,
    buildInput: async ({ drawRow }) => ({ id: (await drawRow(LATEST_PAYMENTS)).id }),
  },

  createSupplierCredit: {
    weight: 12,
    insertsInto: "supplier_credits",
    buildInput: async ({ random, drawRow }) => ({
      id: random.drawUuid(),
      importId: (await drawRow(LATEST_IMPORTS)).id,
      ...drawCredit(random),
    }),
  },

  updateSupplierCredit: {
    weight: 6,
    buildInput: async ({ random, drawRow }) => ({
      ...(await drawRow(LATEST_CREDITS)),
      ...drawCredit(random),
    }),
  },
};
