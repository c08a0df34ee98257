import { endpoints, type EndpointName } from "@iom/core/contract/api";
import { listRequiredPermissions } from "@iom/core/contract/endpoint";
import type { Permission } from "@iom/core/permissions";
import type { RouteName } from "./routes";

/** The endpoint without which a screen is of no use. Every member can open the other screens. */
const REQUIRED_ENDPOINTS: Partial<Record<RouteName, EndpointName>> = {
  NewImport: "createImport",
  EditImport: "updateImport",
  ReceiveImport: "receiveImport",
  PaymentDrafts: "listPaymentDrafts",
  PaymentDraft: "getPaymentDraft",

  NewProduct: "createProduct",
  EditProduct: "updateProduct",

  NewOrder: "createOrder",
  ReviewOrder: "confirmOrders",
  NewQuote: "createSalesDoc",
  NewInvoice: "createSalesDoc",
  CreditInvoice: "issueCreditNote",
  Receivables: "getReceivables",
  Margins: "listMargins",
  NewStore: "createStore",
  EditStore: "updateStore",
  StoreStatement: "getStatement",
  PriceLists: "listPrices",
  PriceList: "listPrices",
  Catalogue: "listCatalogueLinks",

  Bank: "listBankLines",
  BankAccounts: "listBankAccounts",
  BankLine: "getBankLine",
  CashCalendar: "getCashCalendar",
  ImportStatement: "importBankLines",

  Accounting: "getAccountingSummary",
  LegalDetails: "updateLegalDetails",
  Onboarding: "getChecklist",
  Activity: "listActivity",
};

export function listMissingPermissions(
  granted: readonly Permission[],
  name: RouteName,
): Permission[] {
  const endpointName = REQUIRED_ENDPOINTS[name];
  if (!endpointName) return [];
  const required = listRequiredPermissions(endpoints[endpointName].access);
  return required.filter((permission) => !granted.includes(permission));
}

export function canOpenRoute(granted: readonly Permission[], name: RouteName): boolean {
  return listMissingPermissions(granted, name).length === 0;
}
