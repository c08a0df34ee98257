import type { Actions } from "./action";

const OPEN_COUNT = "select id from stock_counts where posted_on is null";

export const stockActions: Actions = {
  // The input has no id, so only the idempotency key keeps a repeat from moving stock twice.
  adjustStock: {
    weight: 50,
    insertsInto: "stock_moves",
    buildInput: ({ company, random }) => ({
      productId: random.drawItem(company.productIds),
      reason: random.drawItem(["damaged", "lost", "found", "found"]),
      qty: random.drawInteger(1, 20),
      note: random.drawUuid(),
    }),
  },

  updateProduct: {
    weight: 20,
    buildInput: async ({ random, drawRow }) => ({
      ...(await drawRow(`
        select id, version, sku, name, vat_pct as "vatPct", units_per_carton as "unitsPerCarton"
        from products order by id`)),
      basePrice: random.drawAmount(5, 15),
      cartonKg: random.drawAmount(2, 20),
      dutyPct: random.drawAmount(1, 12),
      isCorrection: random.drawBoolean(15),
    }),
  },

  startStockCount: {
    weight: 14,
    insertsInto: "stock_counts",
    buildInput: ({ random }) => ({ id: random.drawUuid() }),
  },

  saveCountLine: {
    weight: 44,
    async buildInput({ random, drawRow }) {
      const count = await drawRow(OPEN_COUNT);
      const product = await drawRow("select id, on_hand from products order by id desc");
      const countedQty = Math.max(0, product.on_hand + random.drawInteger(-12, 6));
      return { stockCountId: count.id, productId: product.id, countedQty };
    },
  },

  postStockCount: { weight: 10, buildInput: ({ drawRow }) => drawRow(OPEN_COUNT) },
};
