import { ANY_MEMBER } from "@iom/core/contract/endpoint";
import { INTERNAL, type Tables } from "../declaration";
import {
  choice,
  date,
  flag,
  getRowCurrency,
  money,
  number,
  rate,
  reference,
  text,
} from "./columns";

export const shippingTables: Tables = {
  containers: {
    title: "containers.one",
    rights: ANY_MEMBER,
    getName: (row) => row.number ?? row.bill_of_lading_number ?? row.vessel_name,
    columns: {
      number: text("containers.number"),
      mode: choice("containers.transport", "containers.mode"),
      vessel_name: text("containers.vessel"),
      vessel_imo: text("containers.imo"),
      voyage: text("containers.voyage"),
      bill_of_lading_number: text("containers.billOfLading"),
      bill_of_lading_file_key: reference("audit.titles.file", "files"),
      port_loading: text("containers.portLoading"),
      port_discharge: text("containers.portDischarge"),
      etd: date("containers.etd"),
      typed_eta: date("containers.eta"),
      tracked_eta: date("audit.fields.trackedEta"),
      document_eta: date("audit.fields.documentEta"),
      arrived_on: date("containers.arrivedOn"),
    },
  },
  port_alerts: {
    title: "audit.titles.portAlert",
    rights: ANY_MEMBER,
    noun: "portAlert",
    parents: ["container_id"],
    columns: {
      container_id: reference("containers.one", "containers"),
      eta: date("containers.etaShort"),
      previous_eta: date("audit.fields.previousEta"),
      is_dismissed: flag("audit.fields.dismissed"),
    },
  },
  container_etas: {
    title: "containers.eta",
    rights: ANY_MEMBER,
    noun: "eta",
    parents: ["container_id"],
    columns: {
      container_id: reference("containers.one", "containers"),
      eta: date("containers.etaShort"),
      source: choice("rates.sourceLabel", "tracking.source"),
    },
  },
  lots: {
    title: "audit.titles.lot",
    rights: ANY_MEMBER,
    noun: "lot",
    parents: ["import_line_id", "container_id"],
    getName: (row, view) => view.getRow("import_lines", row.import_line_id).description,
    getVerb: ({ action, written }) =>
      action === "update" && "container_id" in written ? "movedGoods" : undefined,
    isSideEffect: true,
    columns: {
      import_line_id: reference("audit.titles.importLine", "import_lines"),
      container_id: reference("containers.one", "containers"),
      qty: number("common.quantity"),
    },
  },
  cost_entries: {
    title: "costs.title",
    rights: ["costs"],
    noun: "cost",
    parents: ["container_id", "import_id"],
    getName: (row) => row.label,
    columns: {
      type: choice("costs.kind", "costs.type"),
      amount: money("common.amount", getRowCurrency),
      billed_on: date("common.date"),
      label: text("costs.label"),
      vat_amount: money("costs.vat", getRowCurrency),
      currency: text("common.currency"),
      fx_rate: rate("rates.one"),
      basis: choice("costs.basisLabel", "costs.basis"),
      is_estimate: flag("costs.estimate"),
      file_key: reference("costs.bill", "files"),
      container_id: reference("containers.one", "containers"),
      import_id: reference("imports.one", "imports"),
      import_line_id: reference("audit.titles.importLine", "import_lines"),
      supplier_payment_id: INTERNAL,
    },
  },
  receipts: {
    title: "stock.kind.receipt",
    rights: ANY_MEMBER,
    parents: ["import_id"],
    getVerb: () => "received",
    columns: { import_id: reference("imports.one", "imports"), received_on: date("common.date") },
  },
  receipt_lines: {
    title: "audit.titles.receiptLine",
    rights: ANY_MEMBER,
    parents: ["receipt_id"],
    getName(row, view) {
      const lot = view.getRow("lots", row.lot_id);
      return view.getRow("import_lines", lot.import_line_id).description;
    },
    columns: {
      receipt_id: reference("stock.kind.receipt", "receipts"),
      lot_id: reference("audit.titles.lot", "lots"),
      good_qty: number("receipts.good"),
      damaged_qty: number("receipts.damaged"),
      missing_qty: number("receipts.missing"),
    },
  },
};
