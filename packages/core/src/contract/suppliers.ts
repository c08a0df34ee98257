import { z } from "zod";
import { supplierAccountLifecycle } from "../lifecycles/supplier-account-lifecycle";
import { LIMITS } from "../limits";
import { toComparisonKey } from "../text";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import { toIssue } from "./field-errors";
import {
  ArchiveInput,
  ById,
  CountryCode,
  CurrencyCode,
  DecimalText,
  Email,
  Id,
  LongText,
  Name,
  NoInput,
  optional,
  Saved,
  Version,
} from "./fields";
import { ArchiveFilter, definePage, PageQuery } from "./paging";

export const BankCode = z.string().max(LIMITS.codeLength).overwrite(toComparisonKey).min(1);
export const SwiftCode = BankCode.regex(/^[A-Z0-9]{8}([A-Z0-9]{3})?$/, toIssue("invalid_swift"));

const AccountFields = z.object({
  accountNumber: BankCode,
  swift: optional(SwiftCode),
  beneficiary: optional(Name),
});

export const SupplierFields = z.object({
  name: Name,
  country: CountryCode,
  currency: CurrencyCode,
  email: optional(Email),
  notes: optional(LongText),
});

export const SupplierAccount = z.object({
  id: Id,
  currency: CurrencyCode,
  accountNumber: z.string(),
  swift: z.string().nullable(),
  beneficiary: z.string().nullable(),
  status: z.enum(supplierAccountLifecycle.statuses),
});
export type SupplierAccount = z.output<typeof SupplierAccount>;

export const SupplierSummary = z.object({
  id: Id,
  name: z.string(),
  country: z.string(),
  currency: CurrencyCode,
  email: z.string().nullable(),
  isArchived: z.boolean(),
});
export type SupplierSummary = z.output<typeof SupplierSummary>;

export const Supplier = SupplierSummary.extend({
  version: Version,
  notes: z.string().nullable(),
  accounts: z.array(SupplierAccount),
});
export type Supplier = z.output<typeof Supplier>;

/** One of the supplier's items, as it was last ordered. */
export const SupplierProduct = z.object({
  itemKey: z.string(),
  productId: Id,
  sku: z.string(),
  name: z.string(),
  unitsPerCarton: z.int().nullable(),
  cartonCm3: z.int().nullable(),
  pricedUnit: z.string().nullable(),
  unitsPerPricedUnit: z.int(),
  lastUnitPrice: DecimalText,
  lastCurrency: CurrencyCode,
});
export type SupplierProduct = z.output<typeof SupplierProduct>;

export const supplierEndpoints = defineEndpoints({
  listSuppliers: {
    summary: "List suppliers.",
    method: "GET",
    path: "/api/suppliers",
    access: ANY_MEMBER,
    input: PageQuery.extend({
      filter: ArchiveFilter,
      sort: z.enum(["name", "country", "currency"]).default("name"),
    }),
    output: definePage(SupplierSummary),
  },
  getSupplierDirectory: {
    summary: "Get every supplier with its accounts, to recognise a proforma without sending it.",
    method: "GET",
    path: "/api/supplier-directory",
    access: ANY_MEMBER,
    input: NoInput,
    output: z.array(Supplier),
  },
  getSupplier: {
    summary: "Get a supplier with its usual and pending bank accounts.",
    method: "GET",
    path: "/api/suppliers/:id",
    access: ANY_MEMBER,
    input: ById,
    output: Supplier,
  },
  listSupplierProducts: {
    summary: "List the links between a supplier's items and our products.",
    method: "GET",
    path: "/api/suppliers/:id/products",
    access: ["purchasePrices"],
    input: ById,
    output: z.array(SupplierProduct),
  },
  createSupplier: {
    summary: "Create a supplier, optionally with a bank account in its currency.",
    method: "POST",
    path: "/api/suppliers",
    access: ANY_MEMBER,
    input: SupplierFields.extend({ id: Id, account: optional(AccountFields) }),
    output: Saved,
  },
  updateSupplier: {
    summary: "Change a supplier.",
    method: "PUT",
    path: "/api/suppliers/:id",
    access: ANY_MEMBER,
    input: SupplierFields.extend({ id: Id, version: Version }),
    output: Saved,
  },
  archiveSupplier: {
    summary: "Archive or restore a supplier.",
    method: "PUT",
    path: "/api/suppliers/:id/archived",
    access: ANY_MEMBER,
    input: ArchiveInput,
    output: Saved,
  },
  addSupplierAccount: {
    summary: "Add a bank account. An owner's is approved at once; a member's waits for an owner.",
    method: "POST",
    path: "/api/supplier-accounts",
    access: ANY_MEMBER,
    isOnlineOnly: true,
    input: AccountFields.extend({ id: Id, supplierId: Id, currency: CurrencyCode }),
    output: Saved,
  },
  approveSupplierAccount: {
    summary: "Make a pending account the usual one for its currency.",
    method: "POST",
    path: "/api/supplier-accounts/:id/approval",
    access: ["owner"],
    isOnlineOnly: true,
    input: ById,
    output: Saved,
  },
  retireSupplierAccount: {
    summary: "Reject a pending account, or stop using an approved one.",
    method: "DELETE",
    path: "/api/supplier-accounts/:id",
    access: ["owner"],
    isOnlineOnly: true,
    input: ById,
    output: Saved,
  },
});
