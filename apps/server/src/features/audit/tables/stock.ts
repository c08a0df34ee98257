import { ANY_MEMBER } from "@iom/core/contract/endpoint";
import { LANDED_COST_RIGHTS } from "@iom/core/permissions";
import { INTERNAL, type Tables } from "../declaration";
import {
  choice,
  date,
  flag,
  getArchiveVerb,
  getBaseCurrency,
  getProductName,
  money,
  number,
  percent,
  reference,
  restricted,
  text,
  unitPrice,
  volume,
  weight,
} from "./columns";

export const stockTables: Tables = {
  stock_counts: {
    title: "counts.one",
    rights: ANY_MEMBER,
    getName: (row, { t, formatter }) =>
      row.started_on && t("audit.countName", { date: formatter.formatDate(row.started_on) }),
    getVerb({ written }) {
      if (written.posted_on) return "posted";
      return written.started_on ? "started" : undefined;
    },
    columns: {
      started_on: date("audit.fields.startedAt"),
      posted_on: date("audit.fields.postedOn"),
    },
  },
  stock_count_lines: {
    title: "audit.titles.countLine",
    rights: ANY_MEMBER,
    parents: ["stock_count_id"],
    getName: getProductName,
    getVerb: ({ written }) => (written.counted_qty ? "counted" : undefined),
    columns: {
      stock_count_id: reference("counts.one", "stock_counts"),
      product_id: reference("products.one", "products"),
      counted_qty: number("counts.counted"),
      expected_qty: number("counts.expected"),
      counted_at: INTERNAL,
    },
  },
  products: {
    title: "products.one",
    rights: ANY_MEMBER,
    getName: (row) => row.name,
    getVerb: getArchiveVerb,
    columns: {
      name: text("common.name"),
      sku: text("products.sku"),
      family: text("products.family"),
      base_price: unitPrice("products.basePrice", getBaseCurrency),
      typed_monthly_sales: number("restock.expectedSales"),
      threshold: number("products.threshold"),
      barcode: text("products.barcode"),
      units_per_carton: number("products.unitsPerCarton"),
      carton_cm3: volume("products.cartonVolume"),
      carton_kg: weight("products.cartonWeight"),
      tariff_code: text("products.tariffCode"),
      duty_pct: percent("products.dutyRate"),
      vat_pct: percent("products.vatRate"),
      photo_file_key: reference("products.photo", "files"),
      is_archived: flag("audit.fields.archived"),
      thumbnail_file_key: INTERNAL,
    },
  },
  stock_moves: {
    title: "audit.titles.move",
    rights: ANY_MEMBER,
    noun: "move",
    parents: ["product_id"],
    getName: getProductName,
    getVerb: ({ written }) => (written.kind === "adjustment" ? "adjustedStock" : undefined),
    isSideEffect: true,
    columns: {
      product_id: reference("products.one", "products"),
      kind: choice("stock.move", "stock.kind"),
      qty: number("common.quantity"),
      reason: choice("stock.reason", "stock.reasons"),
      value: restricted(LANDED_COST_RIGHTS, money("stock.value", getBaseCurrency)),
      note: text("stock.note"),
      moved_on: date("common.date"),
      ref_id: INTERNAL,
      source_move_id: INTERNAL,
    },
  },
};
