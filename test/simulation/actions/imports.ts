import { UNITS_PER_CARTON } from "../seed-company";
import type { Actions } from "./action";

export const LATEST_IMPORTS = "select * from imports where status <> 'cancelled' order by seq desc";

const OPEN_IMPORTS = `
  select id, (
    select json_agg(json_build_object('lotId', lots.id, 'outstandingQty', lots.qty - (
      select coalesce(sum(good_qty + damaged_qty + missing_qty), 0)
      from receipt_lines where lot_id = lots.id
    )) order by lots.seq)
    from import_lines line join lots on lots.import_line_id = line.id where import_id = imports.id
  ) as lots
  from imports where status not in ('received', 'cancelled') order by seq desc`;

const EDITABLE_IMPORTS = `
  select id, version, ref, currency, supplier_id as "supplierId", (
    select json_agg(json_build_object(
      'id', id, 'productId', product_id, 'description', description, 'pricedQty', priced_qty::text,
      'unitPrice', unit_price::text, 'unitsPerCarton', units_per_carton, 'cartonCm3', carton_cm3
    ) order by position)
    from import_lines where import_id = imports.id
  ) as lines
  from imports where status <> 'cancelled' order by seq desc`;

const LATEST_CONTAINERS = "select id from containers order by created_at desc";

function drawPricing(random) {
  return { pricedQty: String(random.drawInteger(10, 90)), unitPrice: random.drawAmount(1, 6) };
}

function drawCharges(random) {
  return random.drawBoolean() ? [{ label: "Moulds", amount: random.drawAmount(1, 30) }] : [];
}

/** In full or in part, and at times short or wholly lost. */
function drawReceiptLine(random, { lotId, outstandingQty }) {
  const qty = Math.ceil(outstandingQty * random.drawItem([1, 1, 0.6, 0.3]));
  const lostQty = Math.floor(qty * random.drawItem([0, 0, 0, 0, 0.1, 0.3, 1]));
  const damagedQty = random.drawInteger(0, lostQty);
  return { lotId, goodQty: qty - lostQty, damagedQty, missingQty: lostQty - damagedQty };
}

export const importActions: Actions = {
  createImport: {
    weight: 30,
    insertsInto: "imports",
    buildInput: ({ company, random, attachFile }) => ({
      id: random.drawUuid(),
      supplierId: company.supplierId,
      ref: `PI-${random.drawInteger(1, 999_999)}`,
      currency: random.drawItem(["USD", "USD", "EUR"]),
      proformaFileKey: random.drawBoolean(30) ? attachFile("proforma") : null,
      charges: drawCharges(random),
      lines: random.drawItems(company.productIds, 3).map((productId) => ({
        productId,
        description: productId,
        unitsPerCarton: UNITS_PER_CARTON,
        cartonCm3: random.drawInteger(10_000, 90_000),
        ...drawPricing(random),
      })),
    }),
  },

  updateImport: {
    weight: 24,
    async buildInput({ random, drawRow }) {
      const { lines, ...fields } = await drawRow(EDITABLE_IMPORTS);
      Object.assign(random.drawItem(lines), drawPricing(random));
      return { ...fields, lines, charges: drawCharges(random) };
    },
  },

  setImportStage: {
    weight: 12,
    buildInput: async ({ random, drawRow }) => ({
      id: (await drawRow(OPEN_IMPORTS)).id,
      status: random.drawItem(["production", "shipped", "arrived"]),
    }),
  },

  cancelImport: {
    weight: 8,
    buildInput: async ({ drawRow }) => ({ id: (await drawRow(OPEN_IMPORTS)).id }),
  },

  attachImportFile: {
    weight: 6,
    buildInput: async ({ drawRow, attachFile }) => ({
      importId: (await drawRow(LATEST_IMPORTS)).id,
      fileKey: attachFile("shipping_document"),
    }),
  },

  createContainer: {
    weight: 14,
    insertsInto: "containers",
    buildInput: ({ random }) => ({ id: random.drawUuid() }),
  },

  assignContainer: {
    weight: 22,
    buildInput: async ({ drawRow }) => ({
      id: (await drawRow(OPEN_IMPORTS)).id,
      containerId: (await drawRow(LATEST_CONTAINERS)).id,
    }),
  },

  splitImport: {
    weight: 16,
    async buildInput({ random, drawRow }) {
      const { id, lots } = await drawRow(OPEN_IMPORTS);
      const container = await drawRow(LATEST_CONTAINERS);
      const { lotId, outstandingQty } = random.drawItem(lots);
      const lines = [{ lotId, qty: random.drawInteger(0, outstandingQty) }];
      return { id, containerId: container.id, lines };
    },
  },

  receiveImport: {
    weight: 36,
    insertsInto: "receipts",
    async buildInput({ random, drawRow }) {
      const { id: importId, lots } = await drawRow(OPEN_IMPORTS);
      const id = random.drawUuid();
      return { id, importId, lines: lots.map((lot) => drawReceiptLine(random, lot)) };
    },
  },
};
