import type { ErrorParams, FieldErrorCode } from "./errors";
import { LANDED_COST_RIGHTS, type Permission } from "./permissions";

export const SPREADSHEET_KINDS = ["products", "suppliers", "stores", "prices", "invoices"] as const;

export type SpreadsheetKind = (typeof SPREADSHEET_KINDS)[number];

/** Decides how a cell's text is converted. A `code` is text that a spreadsheet takes for a number. */
export type CellType =
  | "text"
  | "code"
  | "barcode"
  | "number"
  | "weight"
  | "price"
  | "amount"
  | "percent"
  | "date"
  | "paymentTerm"
  | "country"
  | "currency"
  | "language"
  | "vatTreatment";

export const NUMERIC_CELL_TYPES: readonly CellType[] = [
  "number",
  "weight",
  "price",
  "amount",
  "percent",
];

export const CELL_TYPES = {
  sku: "code",
  name: "text",
  openingQty: "number",
  unitCost: "price",
  stockValue: "price",
  basePrice: "price",
  vatPct: "percent",
  barcode: "barcode",
  family: "text",
  unitsPerCarton: "number",
  cartonM3: "number",
  cartonKg: "weight",
  tariffCode: "code",
  dutyPct: "percent",
  threshold: "number",
  country: "country",
  currency: "currency",
  email: "text",
  accountNumber: "code",
  swift: "text",
  beneficiary: "text",
  notes: "text",
  street: "text",
  postalCode: "code",
  city: "text",
  priceList: "text",
  paymentTermDays: "paymentTerm",
  contactName: "text",
  phone: "code",
  billingEmail: "text",
  legalName: "text",
  siret: "code",
  vatNumber: "code",
  vatTreatment: "vatTreatment",
  language: "language",
  price: "price",
  number: "code",
  store: "text",
  issuedOn: "date",
  dueOn: "date",
  amountDue: "amount",
  total: "amount",
  paidAmount: "amount",
} as const satisfies Record<string, CellType>;

export type SpreadsheetField = keyof typeof CELL_TYPES;

export const SPREADSHEET_FIELDS = Object.keys(CELL_TYPES) as SpreadsheetField[];

interface SpreadsheetDefinition {
  permissions: readonly Permission[];
  fields: readonly SpreadsheetField[];
  /** A file needs a column for one field of each group. */
  requiredFields: readonly (readonly [SpreadsheetField, ...SpreadsheetField[]])[];
}

export const SPREADSHEETS: Record<SpreadsheetKind, SpreadsheetDefinition> = {
  products: {
    permissions: ["stock"],
    fields: [
      "sku",
      "name",
      "openingQty",
      "unitCost",
      "stockValue",
      "basePrice",
      "vatPct",
      "barcode",
      "family",
      "unitsPerCarton",
      "cartonM3",
      "cartonKg",
      "tariffCode",
      "dutyPct",
      "threshold",
      "currency",
    ],
    requiredFields: [["sku"]],
  },
  suppliers: {
    permissions: [],
    fields: [
      "name",
      "country",
      "currency",
      "email",
      "accountNumber",
      "swift",
      "beneficiary",
      "notes",
    ],
    requiredFields: [["name"]],
  },
  stores: {
    permissions: ["sell"],
    fields: [
      "name",
      "street",
      "postalCode",
      "city",
      "country",
      "priceList",
      "paymentTermDays",
      "contactName",
      "email",
      "phone",
      "billingEmail",
      "legalName",
      "siret",
      "vatNumber",
      "vatTreatment",
      "language",
    ],
    requiredFields: [["name"]],
  },
  prices: {
    permissions: ["sell"],
    fields: ["sku", "priceList", "price", "currency"],
    requiredFields: [["sku"], ["priceList"], ["price"]],
  },
  invoices: {
    permissions: ["sell", "cash"],
    fields: [
      "number",
      "store",
      "city",
      "issuedOn",
      "dueOn",
      "amountDue",
      "total",
      "paidAmount",
      "currency",
    ],
    requiredFields: [["number"], ["store"], ["issuedOn"], ["amountDue", "total"]],
  },
};

const OPENING_STOCK_FIELDS: readonly SpreadsheetField[] = ["openingQty", "unitCost", "stockValue"];

/** What writing `field` takes, besides the permissions of its kind. */
export function listFieldPermissions(field: SpreadsheetField): readonly Permission[] {
  return OPENING_STOCK_FIELDS.includes(field) ? LANDED_COST_RIGHTS : [];
}

/** In the API's notation. A blank cell has no entry. */
export type RowValues = Partial<Record<SpreadsheetField, string>>;

export interface SpreadsheetRow {
  /** One-based, as the spreadsheet shows it. */
  rowNumber: number;
  values: RowValues;
}

/** Besides the field error codes. `locales/spreadsheet-imports.ts` has the texts. */
export const SPREADSHEET_ISSUE_CODES = [
  "scientific_notation",
  "formula_error",
  "foreign_currency",
  "ambiguous_rate",
  "extra_cells",
  "unknown_country",
  "unknown_currency",
  "unknown_language",
  "unknown_vat_treatment",
  "invalid_term",
  "duplicate_row",
  "unknown_product",
  "unknown_store",
  "ambiguous_store",
  "ambiguous_name",
  "due_before_issue",
  "archived_price_list",
  "stock_value_differs",
  "already_counted",
  "already_sold",
  "already_paid",
  "number_reserved",
  "archived",
  "zero_cost",
  "zero_price",
  "vat_charged",
  "stock_added",
  "nothing_due",
  "account_changed",
  "account_pending",
  "account_retired",
] as const;

type SpreadsheetIssueCode = (typeof SPREADSHEET_ISSUE_CODES)[number];

export type RowIssueCode = FieldErrorCode | SpreadsheetIssueCode;

export function isSpreadsheetIssueCode(code: RowIssueCode): code is SpreadsheetIssueCode {
  return SPREADSHEET_ISSUE_CODES.some((issueCode) => issueCode === code);
}

/** An error or a warning on a row, or on one of its cells. */
export interface RowIssue {
  rowNumber: number;
  field: SpreadsheetField | null;
  code: RowIssueCode;
  params?: ErrorParams;
}
