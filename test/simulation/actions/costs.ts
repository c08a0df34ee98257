import { getDate } from "../../../apps/server/test/support/builders";
import type { Actions } from "./action";

const SHIPPED_LOTS = `
  select container_id, import_id from lots join import_lines line on line.id = import_line_id
  where container_id is not null order by lots.seq desc`;

export const LATEST_BILLS = "select * from cost_entries where type <> 'bank_fee' order by seq desc";

export function drawRecentDate(random) {
  return getDate(-random.drawInteger(0, 3));
}

function drawRate(random) {
  return `0.${random.drawInteger(8500, 9500)}`;
}

function drawBill(random) {
  const currency = random.drawItem(["EUR", "USD"]);
  const basis = random.drawItem(["volume", "value", "weight", "duty"]);
  return {
    type: basis === "duty" ? "customs" : random.drawItem(["freight", "forwarder"]),
    basis,
    currency,
    billedOn: drawRecentDate(random),
    amount: random.drawAmount(20, 200),
    vatAmount: random.drawBoolean(25) ? random.drawAmount(1, 4) : null,
    fxRate: currency === "USD" && random.drawBoolean() ? drawRate(random) : null,
  };
}

export const costActions: Actions = {
  createCostEntry: {
    weight: 30,
    insertsInto: "cost_entries",
    async buildInput({ random, drawRow, attachFile }) {
      const { container_id: containerId, import_id: importId } = await drawRow(SHIPPED_LOTS);
      const scopes = [{ containerId }, { containerId }, { importId }, { containerId, importId }];
      return {
        id: random.drawUuid(),
        fileKey: random.drawBoolean(20) ? attachFile("bill") : null,
        ...random.drawItem(scopes),
        ...drawBill(random),
      };
    },
  },

  updateCostEntry: {
    weight: 16,
    async buildInput({ random, drawRow }) {
      const { id, version, import_id: importId } = await drawRow(LATEST_BILLS);
      return { id, version, importId, ...drawBill(random) };
    },
  },

  deleteCostEntry: {
    weight: 6,
    buildInput: async ({ drawRow }) => ({ id: (await drawRow(LATEST_BILLS)).id }),
  },

  setRate: {
    weight: 4,
    buildInput: ({ random }) => ({
      currency: "USD",
      date: drawRecentDate(random),
      rate: drawRate(random),
    }),
  },
};
