import { z } from "zod";
import { IMPORT_STATUSES, OPEN_IMPORT_STATUSES } from "../lifecycles/import-lifecycle";
import { LIMITS } from "../limits";
import { LANDED_COST_RIGHTS } from "../permissions";
import { BANK_FIELDS, BANK_VERDICTS } from "../rules/bank-check";
import { computeStockQty } from "../rules/import-totals";
import { INCOTERMS } from "../rules/incoterms";
import { CHECK_METHODS } from "../rules/payee";
import { ContainerSummary } from "./containers";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import { toIssue } from "./field-errors";
import {
  ById,
  CalendarDateInput,
  CartonCm3,
  Code,
  CurrencyCode,
  DateText,
  DecimalQuantity,
  DecimalText,
  Id,
  LongText,
  Name,
  optional,
  Percent,
  Quantity,
  QuantityOrZero,
  Saved,
  SignedAmount,
  UnitPrice,
  Version,
} from "./fields";
import { StoredFile } from "./files";
import { definePage, PageQuery } from "./paging";
import { restricted } from "./restricted";
import { BankCode, SupplierFields } from "./suppliers";
import { TypedAssumptions } from "./verdicts";

const PurchaseAmount = restricted(["purchasePrices"], DecimalText);

export const ImportLineInput = z
  .object({
    /** An edit keeps the containers and receipts of the lines whose id it repeats. */
    id: optional(Id),
    /** Null takes the product remembered for the supplier's item, or else creates one. */
    productId: optional(Id),
    /** With a null `productId`, creates a product even if one is remembered. */
    isNewProduct: z.boolean().default(false),
    supplierCode: optional(Code),
    description: LongText,
    pricedQty: DecimalQuantity,
    pricedUnit: optional(Code),
    unitsPerPricedUnit: Quantity.default(1),
    unitPrice: UnitPrice,
    /** In stock units. */
    unitsPerCarton: optional(Quantity),
    cartonCm3: optional(CartonCm3),
  })
  .refine((line) => Number.isInteger(computeStockQty(line)), {
    ...toIssue("fractional_units"),
    path: ["pricedQty"],
  })
  .refine((line) => computeStockQty(line) <= LIMITS.quantity, {
    ...toIssue("too_large", { maximum: LIMITS.quantity }),
    path: ["pricedQty"],
  });
export type ImportLineInput = z.output<typeof ImportLineInput>;

export const ImportFields = z.object({
  supplierId: Id,
  /** Creates the supplier, under `supplierId`, in the same transaction. */
  newSupplier: optional(SupplierFields),
  ref: Code,
  currency: CurrencyCode,
  incoterm: optional(z.enum(INCOTERMS)),
  depositPct: optional(Percent),
  lines: z.array(ImportLineInput).min(1).max(LIMITS.documentLineCount),
  charges: z
    .array(z.object({ id: optional(Id), label: Name, amount: SignedAmount }))
    .max(LIMITS.documentLineCount)
    .default([]),
  bank: z
    .object({
      accountNumber: optional(BankCode),
      swift: optional(BankCode),
      beneficiary: optional(Name),
    })
    .default({ accountNumber: null, swift: null, beneficiary: null }),
  /** Files of kind `proforma`, because a packing list may print prices. */
  packingListFileKeys: z.array(Id).max(LIMITS.documentPageCount).default([]),
  /** For the verdict. Null leaves them as they are. */
  assumptions: optional(restricted(LANDED_COST_RIGHTS, TypedAssumptions)),
});
export type ImportFields = z.output<typeof ImportFields>;

export const NewImportFields = ImportFields.extend({
  status: z.enum(OPEN_IMPORT_STATUSES).default("quoted"),
});

const BankDetails = z.object({
  accountNumber: z.string().nullable(),
  swift: z.string().nullable(),
  beneficiary: z.string().nullable(),
});

export const BankAcknowledgement = BankDetails.extend({
  accountNumber: z.string(),
  ownerEmail: z.string(),
  ownerName: optional(z.string()),
  checkMethod: z.enum(CHECK_METHODS),
  note: z.string().nullable(),
  checkedOn: DateText,
});
export type BankAcknowledgement = z.output<typeof BankAcknowledgement>;

export const ImportLine = z.object({
  id: Id,
  productId: Id,
  sku: z.string(),
  supplierCode: z.string().nullable(),
  description: z.string(),
  pricedQty: DecimalText,
  pricedUnit: z.string().nullable(),
  unitsPerPricedUnit: z.int(),
  qty: z.int(),
  unitsPerCarton: z.int().nullable(),
  cartonCm3: z.int().nullable(),
  unitPrice: PurchaseAmount,
  amount: PurchaseAmount,
});
export type ImportLine = z.output<typeof ImportLine>;

export const ImportSummary = z.object({
  id: Id,
  ref: z.string(),
  status: z.enum(IMPORT_STATUSES),
  supplierId: Id,
  supplierName: z.string(),
  currency: CurrencyCode,
  total: PurchaseAmount,
  /** The latest ETA among the import's containers. */
  eta: DateText.nullable(),
});
export type ImportSummary = z.output<typeof ImportSummary>;

export const Import = ImportSummary.extend({
  version: Version,
  incoterm: z.string().nullable(),
  depositPct: restricted(["purchasePrices"], DecimalText.nullable()),
  proformaFile: restricted(["purchasePrices"], StoredFile.nullable()),
  supplierCountry: z.string(),
  bank: BankDetails,
  bankCheck: z.object({
    verdict: z.enum(BANK_VERDICTS),
    usual: BankDetails.nullable(),
    changedFields: z.array(z.enum(BANK_FIELDS)),
  }),
  /** The latest one. It holds only while its details are those of `bank`. */
  acknowledgement: BankAcknowledgement.nullable(),
  stages: z.array(z.object({ status: z.enum(IMPORT_STATUSES), reachedOn: DateText })),
  lines: z.array(ImportLine),
  charges: z.array(z.object({ id: Id, label: z.string(), amount: PurchaseAmount })),
  containers: z.array(ContainerSummary),
});
export type Import = z.output<typeof Import>;

export const SplitFields = z.object({
  containerId: Id,
  lines: z
    .array(z.object({ lotId: Id, qty: optional(QuantityOrZero) }))
    .min(1)
    .max(LIMITS.importLotCount),
});

const StageInput = z.object({
  id: Id,
  status: z.enum(OPEN_IMPORT_STATUSES),
  reachedOn: optional(CalendarDateInput),
});

export const importEndpoints = defineEndpoints({
  listImports: {
    summary: "List imports, the latest first by default.",
    method: "GET",
    path: "/api/imports",
    access: ANY_MEMBER,
    input: PageQuery.extend({
      filter: z.enum(["all", "open", ...IMPORT_STATUSES]).default("all"),
      supplierId: optional(Id),
      sort: z.enum(["latest", "ref", "supplierName", "status", "eta"]).default("latest"),
    }),
    output: definePage(ImportSummary),
  },
  getImport: {
    summary: "Get an import with its lines, stages, containers and bank check.",
    method: "GET",
    path: "/api/imports/:id",
    access: ANY_MEMBER,
    input: ById,
    output: Import,
  },
  createImport: {
    summary: "Save a reviewed proforma as an import, with any new supplier and products.",
    method: "POST",
    path: "/api/imports",
    access: ["purchasePrices"],
    input: NewImportFields.extend({ id: Id, proformaFileKey: optional(Id) }),
    output: Saved,
  },
  updateImport: {
    summary: "Change an import. A received line keeps its product and its received quantity.",
    method: "PUT",
    path: "/api/imports/:id",
    access: ["purchasePrices"],
    input: ImportFields.extend({ id: Id, version: Version }),
    output: Saved,
  },
  setImportStage: {
    summary: "Move an import to a stage, forwards or backwards.",
    method: "PUT",
    path: "/api/imports/:id/stage",
    access: ANY_MEMBER,
    input: StageInput,
    output: Saved,
  },
  correctImportStage: {
    summary: "Change the date of a stage already reached. Null marks an earlier stage as skipped.",
    method: "PUT",
    path: "/api/imports/:id/stages/:status",
    access: ANY_MEMBER,
    input: StageInput,
    output: Saved,
  },
  cancelImport: {
    summary: "Cancel an import of which nothing was received, and take it out of its containers.",
    method: "POST",
    path: "/api/imports/:id/cancellation",
    access: ["purchasePrices"],
    input: ById,
    output: Saved,
  },
  reopenImport: {
    summary: "Return a cancelled import to its last stage.",
    method: "DELETE",
    path: "/api/imports/:id/cancellation",
    access: ["purchasePrices"],
    input: ById,
    output: Saved,
  },
  splitImport: {
    summary: "Move some of the units that are still to come to another container.",
    method: "POST",
    path: "/api/imports/:id/splits",
    access: ANY_MEMBER,
    input: SplitFields.extend({ id: Id }),
    output: Saved,
  },
  removeFromContainer: {
    summary: "Take an import out of one container. Its units in other containers stay there.",
    method: "DELETE",
    path: "/api/imports/:id/containers/:containerId",
    access: ANY_MEMBER,
    input: z.object({ id: Id, containerId: Id }),
    output: Saved,
  },
  assignContainer: {
    summary: "Put a whole import in one container, or in none.",
    method: "PUT",
    path: "/api/imports/:id/container",
    access: ANY_MEMBER,
    input: z.object({ id: Id, containerId: Id.nullable() }),
    output: Saved,
  },
});
