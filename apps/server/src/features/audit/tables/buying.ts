import { ANY_MEMBER } from "@iom/core/contract/endpoint";
import { PAYMENT_RIGHTS } from "@iom/core/contract/supplier-payments";
import type { ImportStatus } from "@iom/core/lifecycles/import-lifecycle";
import { sql } from "kysely";
import { INTERNAL, type Row, type Tables, type View } from "../declaration";
import {
  choice,
  country,
  date,
  flag,
  getArchiveVerb,
  getBaseCurrency,
  getProductName,
  getRowCurrency,
  money,
  number,
  percent,
  reference,
  restricted,
  text,
  unitPrice,
  volume,
} from "./columns";
import { listReadableFileKinds } from "./company";

const PURCHASE_RIGHTS = ["purchasePrices"] as const;

const PAYMENT_VERBS = {
  create: "paid",
  update: "changedPayment",
  delete: "deletedPayment",
} as const;

const BANK_DETAILS = {
  account_number: text("suppliers.bank.accountNumber"),
  swift: text("suppliers.bank.swift"),
  beneficiary: text("suppliers.bank.beneficiary"),
};

function getImportCurrency(row: Row, view: View): Row[string] {
  return view.getRow("imports", row.import_id).currency;
}

function getImportRef(row: Row, view: View): Row[string] {
  return view.getRow("imports", row.import_id).ref;
}

export const buyingTables: Tables = {
  imports: {
    title: "imports.one",
    rights: ANY_MEMBER,
    getName: (row) => row.ref,
    getVerb: ({ written }) => (written.status === "cancelled" ? "cancelled" : undefined),
    columns: {
      ref: text("imports.ref"),
      supplier_id: reference("suppliers.one", "suppliers"),
      total: restricted(PURCHASE_RIGHTS, money("common.total", getRowCurrency)),
      status: choice("imports.stage", "imports.status"),
      currency: text("common.currency"),
      incoterm: text("imports.incoterm"),
      deposit_pct: restricted(PURCHASE_RIGHTS, percent("imports.deposit")),
      proforma_file_key: restricted(PURCHASE_RIGHTS, reference("imports.proforma", "files")),
      bank_account_number: BANK_DETAILS.account_number,
      bank_swift: BANK_DETAILS.swift,
      bank_beneficiary: BANK_DETAILS.beneficiary,
    },
  },
  import_lines: {
    title: "audit.titles.importLine",
    rights: ANY_MEMBER,
    parents: ["import_id"],
    getName: (row) => row.description,
    columns: {
      import_id: reference("imports.one", "imports"),
      description: text("imports.description"),
      priced_qty: number("common.quantity"),
      priced_unit: text("imports.pricedUnit"),
      unit_price: restricted(PURCHASE_RIGHTS, unitPrice("common.unitPrice", getImportCurrency)),
      amount: restricted(PURCHASE_RIGHTS, money("common.amount", getImportCurrency)),
      product_id: reference("products.one", "products"),
      supplier_code: text("imports.supplierCode"),
      units_per_priced_unit: number("imports.unitsPerPricedUnit"),
      units_per_carton: number("imports.perCarton"),
      carton_cm3: volume("products.cartonVolume"),
      qty: INTERNAL,
      position: INTERNAL,
    },
  },
  import_charges: {
    title: "audit.titles.charge",
    rights: ANY_MEMBER,
    noun: "charge",
    parents: ["import_id"],
    getName: (row) => row.label,
    isRewritten: true,
    columns: {
      import_id: reference("imports.one", "imports"),
      label: text("proformas.chargeLabel"),
      amount: restricted(PURCHASE_RIGHTS, money("common.amount", getImportCurrency)),
      position: INTERNAL,
    },
  },
  import_stages: {
    title: "imports.stage",
    rights: ANY_MEMBER,
    noun: "stage",
    parents: ["import_id"],
    getName: (row, { t }) => t(`imports.status.${row.status as ImportStatus}`),
    columns: {
      import_id: reference("imports.one", "imports"),
      status: choice("imports.stage", "imports.status"),
      reached_on: date("common.date"),
    },
  },
  import_files: {
    title: "audit.titles.attachment",
    rights: ANY_MEMBER,
    kindRights: {
      kind: sql`(select kind::text from files where id = (coalesce(after, before) ->> 'file_key')::uuid)`,
      listReadableKinds: listReadableFileKinds,
    },
    noun: "attachment",
    parents: ["import_id"],
    columns: {
      import_id: reference("imports.one", "imports"),
      file_key: reference("audit.titles.file", "files"),
    },
  },
  supplier_payments: {
    title: "audit.titles.supplierPayment",
    rights: PAYMENT_RIGHTS,
    parents: ["import_id"],
    getName: getImportRef,
    getVerb({ action, written }) {
      const isProofOnly = Object.keys(written).length === 1 && written.proof_file_key;
      return isProofOnly ? "attachedProof" : PAYMENT_VERBS[action];
    },
    columns: {
      import_id: reference("imports.one", "imports"),
      amount: money("common.amount", getImportCurrency),
      base_amount: money("supplierPayments.baseAmount", getBaseCurrency),
      paid_on: date("common.date"),
      proof_file_key: reference("supplierPayments.proof", "files"),
    },
  },
  supplier_credits: {
    title: "audit.titles.supplierCredit",
    rights: PURCHASE_RIGHTS,
    noun: "credit",
    parents: ["import_id"],
    getName: (row) => row.label,
    columns: {
      import_id: reference("imports.one", "imports"),
      label: text("supplierPayments.reason"),
      amount: money("common.amount", getImportCurrency),
      credited_on: date("common.date"),
      import_line_id: reference("audit.titles.importLine", "import_lines"),
    },
  },
  payment_drafts: {
    title: "paymentDrafts.one",
    rights: PAYMENT_RIGHTS,
    parents: ["import_id"],
    getName: getImportRef,
    getVerb: ({ action }) => (action === "create" ? "prepared" : undefined),
    columns: {
      import_id: reference("imports.one", "imports"),
      purpose: choice("paymentDrafts.purposeLabel", "paymentDrafts.purpose"),
      amount: money("common.amount", getRowCurrency),
      ...BANK_DETAILS,
      currency: INTERNAL,
      paid_before: INTERNAL,
    },
  },
  bank_acknowledgements: {
    title: "audit.titles.acknowledgement",
    rights: ANY_MEMBER,
    parents: ["import_id"],
    getVerb: () => "acknowledged",
    columns: {
      import_id: reference("imports.one", "imports"),
      check_method: choice("paymentDrafts.check.methodLabel", "paymentDrafts.check.method"),
      ...BANK_DETAILS,
      note: text("stock.note"),
      user_id: INTERNAL,
    },
  },
  suppliers: {
    title: "suppliers.one",
    rights: ANY_MEMBER,
    getName: (row) => row.name,
    getVerb: getArchiveVerb,
    columns: {
      name: text("common.name"),
      country: country("common.country"),
      currency: text("common.currency"),
      email: text("common.email"),
      typed_lead_days: number("restock.leadDays"),
      notes: text("common.notes"),
      is_archived: flag("audit.fields.archived"),
    },
  },
  supplier_accounts: {
    title: "audit.titles.supplierAccount",
    rights: ANY_MEMBER,
    noun: "account",
    parents: ["supplier_id"],
    getName: (row) => row.account_number,
    getVerb: ({ action, written }) =>
      action === "update" && written.status === "approved" ? "approvedAccount" : undefined,
    columns: {
      supplier_id: reference("suppliers.one", "suppliers"),
      status: choice("common.status", "audit.values.accountStatus"),
      ...BANK_DETAILS,
      currency: text("common.currency"),
    },
  },
  supplier_products: {
    title: "audit.titles.supplierItem",
    rights: PURCHASE_RIGHTS,
    noun: "item",
    parents: ["supplier_id"],
    getName: getProductName,
    isSideEffect: true,
    columns: {
      supplier_id: reference("suppliers.one", "suppliers"),
      product_id: reference("products.one", "products"),
      last_unit_price: unitPrice("common.unitPrice", (row) => row.last_currency),
      last_currency: text("common.currency"),
      priced_unit: text("imports.pricedUnit"),
      units_per_priced_unit: number("imports.unitsPerPricedUnit"),
      item_key: INTERNAL,
    },
  },
};
