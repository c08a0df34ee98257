import { z } from "zod";
import { VAT_TREATMENTS } from "../rules/sales-totals";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import { toIssue } from "./field-errors";
import {
  ArchiveInput,
  ById,
  ClockTimeInput,
  Code,
  CountryCode,
  Email,
  Id,
  LanguageCode,
  Name,
  optional,
  Saved,
  Version,
} from "./fields";
import { Siret, VatNumber } from "./legal-fields";
import { ArchiveFilter, definePage, PageQuery } from "./paging";

export const DEFAULT_PAYMENT_TERM_DAYS = 30;

const TermDays = z.int().min(0).max(365);

export const PaymentTermFields = z.object({
  paymentTermDays: TermDays,
  /** The due date then moves to the last day of its month. */
  isEndOfMonthTerm: z.boolean().default(false),
  /** Added last, in an end-of-month term only. */
  daysAfterMonthEnd: optional(TermDays),
});

const StoreDetails = z.object({
  name: Name,
  street: Name,
  postalCode: optional(Code),
  city: Name,
  country: CountryCode,
  /** When the store takes deliveries. */
  opensAt: optional(ClockTimeInput),
  closesAt: optional(ClockTimeInput),
  contactName: optional(Name),
  email: optional(Email),
  phone: optional(Code),
  language: LanguageCode,
  /** Where invoices and reminders go. Null uses `email`. */
  billingEmail: optional(Email),
  /** The registered name, when it differs from `name`. */
  legalName: optional(Name),
  siret: optional(Siret),
  vatNumber: optional(VatNumber),
  vatTreatment: z.enum(VAT_TREATMENTS).default("domestic"),
  ...PaymentTermFields.shape,
  /** Null uses the default price list. */
  priceListId: optional(Id),
});

/** An intra-EU sale is exempt only when the buyer has a VAT number. */
export function lacksVatNumber(store: { vatTreatment: string; vatNumber: string | null }): boolean {
  return store.vatTreatment === "intra_eu" && store.vatNumber === null;
}

export const StoreFields = StoreDetails.refine((store) => !lacksVatNumber(store), {
  ...toIssue("required"),
  path: ["vatNumber"],
});

export const Store = StoreDetails.extend({
  id: Id,
  version: Version,
  priceListName: z.string(),
  isArchived: z.boolean(),
});
export type Store = z.output<typeof Store>;

export const storeEndpoints = defineEndpoints({
  listStores: {
    summary: "List stores.",
    method: "GET",
    path: "/api/stores",
    access: ANY_MEMBER,
    input: PageQuery.extend({
      filter: ArchiveFilter,
      sort: z.enum(["name", "city"]).default("name"),
    }),
    output: definePage(Store),
  },
  getStore: {
    summary: "Get a store.",
    method: "GET",
    path: "/api/stores/:id",
    access: ANY_MEMBER,
    input: ById,
    output: Store,
  },
  createStore: {
    summary: "Create a store.",
    method: "POST",
    path: "/api/stores",
    access: ["sell"],
    input: StoreFields.extend({ id: Id }),
    output: Saved,
  },
  updateStore: {
    summary: "Change a store.",
    method: "PUT",
    path: "/api/stores/:id",
    access: ["sell"],
    input: StoreFields.extend({ id: Id, version: Version }),
    output: Saved,
  },
  archiveStore: {
    summary: "Archive or restore a store.",
    method: "PUT",
    path: "/api/stores/:id/archived",
    access: ["sell"],
    input: ArchiveInput,
    output: Saved,
  },
});
