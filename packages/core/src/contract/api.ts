import type { z } from "zod";
import { accountingEndpoints } from "./accounting";
import { addressEndpoints } from "./addresses";
import { auditEndpoints } from "./audit";
import { authEndpoints } from "./auth";
import { bankAccountEndpoints } from "./bank-accounts";
import { bankConnectionEndpoints } from "./bank-connection";
import { bankLineEndpoints } from "./bank-lines";
import { billOfLadingEndpoints } from "./bills-of-lading";
import { cashCalendarEndpoints } from "./cash-calendar";
import { catalogueEndpoints } from "./catalogue";
import { companyEndpoints } from "./company";
import { containerEndpoints } from "./containers";
import { costEndpoints } from "./costs";
import { countEndpoints } from "./counts";
import { dailyCheckEndpoints } from "./daily-checks";
import { dashboardEndpoints } from "./dashboard";
import { deliveryEndpoints } from "./deliveries";
import { exportEndpoints } from "./exports";
import { fileEndpoints } from "./files";
import { importFileEndpoints } from "./import-files";
import { importEndpoints } from "./imports";
import { linkEndpoints } from "./links";
import { marginEndpoints } from "./margins";
import { onboardingEndpoints } from "./onboarding";
import { orderEndpoints } from "./orders";
import { paybackEndpoints } from "./paybacks";
import { paymentDraftEndpoints } from "./payment-drafts";
import { paymentEndpoints } from "./payments";
import { portCountdownEndpoints } from "./port-countdowns";
import { pricingEndpoints } from "./pricing";
import { productEndpoints } from "./products";
import { rateEndpoints } from "./rates";
import { receiptEndpoints } from "./receipts";
import { restockEndpoints } from "./restock";
import { roundEndpoints } from "./rounds";
import { salesEndpoints } from "./sales";
import { spreadsheetImportEndpoints } from "./spreadsheet-imports";
import { stockEndpoints } from "./stock";
import { storeLinkEndpoints } from "./store-links";
import { storePortalEndpoints } from "./store-portal";
import { storeEndpoints } from "./stores";
import { supplierPaymentEndpoints } from "./supplier-payments";
import { supplierEndpoints } from "./suppliers";
import { teamEndpoints } from "./team";
import { trackingEndpoints } from "./tracking";
import { verdictEndpoints } from "./verdicts";

/** The whole API. Routes, the typed client and the OpenAPI document derive from it. */
export const endpoints = {
  ...accountingEndpoints,
  ...addressEndpoints,
  ...auditEndpoints,
  ...authEndpoints,
  ...bankAccountEndpoints,
  ...bankConnectionEndpoints,
  ...bankLineEndpoints,
  ...billOfLadingEndpoints,
  ...cashCalendarEndpoints,
  ...catalogueEndpoints,
  ...companyEndpoints,
  ...containerEndpoints,
  ...costEndpoints,
  ...countEndpoints,
  ...dailyCheckEndpoints,
  ...dashboardEndpoints,
  ...deliveryEndpoints,
  ...exportEndpoints,
  ...fileEndpoints,
  ...importFileEndpoints,
  ...importEndpoints,
  ...linkEndpoints,
  ...marginEndpoints,
  ...onboardingEndpoints,
  ...orderEndpoints,
  ...paybackEndpoints,
  ...paymentDraftEndpoints,
  ...paymentEndpoints,
  ...portCountdownEndpoints,
  ...pricingEndpoints,
  ...productEndpoints,
  ...rateEndpoints,
  ...receiptEndpoints,
  ...restockEndpoints,
  ...roundEndpoints,
  ...salesEndpoints,
  ...spreadsheetImportEndpoints,
  ...stockEndpoints,
  ...storeLinkEndpoints,
  ...storePortalEndpoints,
  ...storeEndpoints,
  ...supplierPaymentEndpoints,
  ...supplierEndpoints,
  ...teamEndpoints,
  ...trackingEndpoints,
  ...verdictEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;

export const ENDPOINT_NAMES = Object.keys(endpoints) as EndpointName[];

/** The names of the endpoints that match `Shape`. */
export type EndpointsLike<Shape> = {
  [Name in EndpointName]: Endpoints[Name] extends Shape ? Name : never;
}[EndpointName];

export type ReadName = EndpointsLike<{ method: "GET" } | { isReadOnly: true }>;
export type WriteName = Exclude<EndpointName, ReadName>;

/** What a caller sends. */
export type RequestOf<Name extends EndpointName> = z.input<Endpoints[Name]["input"]>;
/** What the handler receives: validated, with defaults filled in. */
export type InputOf<Name extends EndpointName> = z.output<Endpoints[Name]["input"]>;
export type OutputOf<Name extends EndpointName> = z.output<Endpoints[Name]["output"]>;
