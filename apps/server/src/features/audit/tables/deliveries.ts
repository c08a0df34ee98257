import { ANY_MEMBER } from "@iom/core/contract/endpoint";
import { INTERNAL, type Tables, type Verb } from "../declaration";
import {
  choice,
  date,
  duration,
  getBaseCurrency,
  getProductName,
  getStoreName,
  number,
  ordinal,
  reference,
  text,
  timestamp,
  unitPrice,
} from "./columns";

const ROUND_VERBS: Partial<Record<string, Verb>> = {
  draft: "planned",
  published: "published",
  active: "started",
  done: "ended",
};

const ORDER_VERBS: Partial<Record<string, Verb>> = {
  submitted: "sent",
  confirmed: "confirmed",
  prepared: "prepared",
  out_for_delivery: "dispatched",
  delivered: "delivered",
  rejected: "rejected",
  cancelled: "cancelled",
};

export const deliveryTables: Tables = {
  stops: {
    title: "audit.titles.stop",
    rights: ANY_MEMBER,
    noun: "stop",
    parents: ["round_id"],
    getName: getStoreName,
    getVerb: ({ written }) =>
      written.outcome && written.outcome !== "skipped" ? "endedStop" : undefined,
    isSideEffect: true,
    columns: {
      round_id: reference("rounds.one", "rounds"),
      store_id: reference("stores.one", "stores"),
      outcome: choice("deliveries.title", "deliveries.outcome"),
      signer_name: text("audit.fields.signer"),
      driver_note: text("stock.note"),
      position: ordinal("audit.fields.position"),
      planned_eta: timestamp("rounds.eta"),
      ended_at: timestamp("audit.fields.endedAt"),
      signature_file_key: INTERNAL,
    },
  },
  rounds: {
    title: "rounds.one",
    rights: ANY_MEMBER,
    getName: (row, { t, formatter }) =>
      row.date &&
      t("audit.roundName", { number: row.number, date: formatter.formatDate(row.date) }),
    getVerb: ({ written }) => ROUND_VERBS[written.status ?? ""],
    columns: {
      status: choice("common.status", "rounds.status"),
      departs_at: timestamp("rounds.departure"),
      unload_minutes: duration("rounds.unloadMinutes", "minutes"),
      returns_at: timestamp("rounds.returnsAt"),
      started_at: timestamp("audit.fields.startedAt"),
      ended_at: timestamp("audit.fields.endedAt"),
      date: date("common.date"),
      number: INTERNAL,
      timing: INTERNAL,
    },
  },
  store_orders: {
    title: "orders.one",
    rights: ANY_MEMBER,
    getName: (row) => row.number,
    getVerb({ written, replaced }) {
      const isReturned = replaced.status === "out_for_delivery" && written.status === "prepared";
      return isReturned ? "broughtBack" : ORDER_VERBS[written.status ?? ""];
    },
    columns: {
      number: text("sales.number"),
      store_id: reference("stores.one", "stores"),
      delivery_date: date("orders.deliveryDate"),
      status: choice("common.status", "orders.state"),
      notes: text("common.notes"),
      closing_reason: text("orders.closingReason"),
      source_order_id: reference("orders.sourceOrder", "store_orders"),
      picked_at: timestamp("audit.fields.pickedAt"),
      invoice_id: reference("sales.invoice.one", "sales_docs"),
    },
  },
  store_order_lines: {
    title: "audit.titles.orderLine",
    rights: ANY_MEMBER,
    parents: ["store_order_id"],
    getName: getProductName,
    columns: {
      store_order_id: reference("orders.one", "store_orders"),
      product_id: reference("products.one", "products"),
      ordered_qty: number("audit.fields.orderedQty"),
      confirmed_qty: number("audit.fields.confirmedQty"),
      picked_qty: number("audit.fields.pickedQty"),
      delivered_qty: number("audit.fields.deliveredQty"),
      short_pick_reason: text("stock.reason"),
      unit_price: unitPrice("common.unitPrice", getBaseCurrency),
      units_per_carton: number("products.unitsPerCarton"),
      position: INTERNAL,
    },
  },
  stop_orders: {
    title: "audit.titles.plannedDelivery",
    rights: ANY_MEMBER,
    noun: "plannedDelivery",
    parents: ["stop_id", "store_order_id"],
    getName: (row, view) => view.getRow("store_orders", row.store_order_id).number,
    isSideEffect: true,
    columns: {
      stop_id: reference("audit.titles.stop", "stops"),
      store_order_id: reference("orders.one", "store_orders"),
    },
  },
  restock_watches: {
    title: "audit.titles.restockWatch",
    rights: ANY_MEMBER,
    noun: "restockWatch",
    creationVerb: "watched",
    parents: ["store_id"],
    getName: getProductName,
    isSideEffect: true,
    columns: {
      store_id: reference("stores.one", "stores"),
      product_id: reference("products.one", "products"),
      notified_at: timestamp("audit.fields.notifiedAt"),
    },
  },
};
