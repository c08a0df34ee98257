import type { ActivityFilters } from "@iom/core/contract/audit";

export interface ListParams {
  search?: string;
  filter?: string;
  family?: string;
  sort?: string;
  direction?: "asc" | "desc";
}

export type ActivityParams = Partial<Record<keyof ActivityFilters, string>>;

type ListRoute = ListParams | undefined;
type RecordRoute = { id: string };
type NewSalesDocRoute = { storeId?: string; copyOf?: string } | undefined;

/** Every screen with its parameters. Those that are not in its path go in the query string. */
export type RouteParams = {
  Home: undefined;
  More: undefined;

  Imports: ListRoute;
  NewImport: { supplierId?: string; repeatId?: string; restockMonths?: string } | undefined;
  EditImport: RecordRoute;
  Import: RecordRoute;
  ReceiveImport: RecordRoute;
  SplitImport: RecordRoute & { containerId?: string };

  Containers: ListRoute;
  NewContainer: { importId?: string } | undefined;
  BillOfLading: { importId?: string; containerId?: string } | undefined;
  Container: RecordRoute;
  EditContainer: RecordRoute;
  Rates: { date?: string } | undefined;

  ImportStatement: undefined;
  PaymentDrafts: ListRoute;
  PaymentDraft: RecordRoute;

  Suppliers: ListRoute;
  NewSupplier: undefined;
  Supplier: RecordRoute;
  EditSupplier: RecordRoute;

  Products: ListRoute;
  NewProduct: undefined;
  Product: RecordRoute;
  EditProduct: RecordRoute;
  StockCounts: ListRoute;
  StockCount: RecordRoute;
  ReviewStockCount: RecordRoute;
  Restock: (ListParams & { months?: string }) | undefined;

  Orders: ListRoute;
  NewOrder: { storeId?: string } | undefined;
  Order: RecordRoute;
  ReviewOrder: RecordRoute;
  Rounds: { date?: string } | undefined;
  Round: RecordRoute;
  Addresses: ListRoute;

  Quotes: ListRoute;
  NewQuote: NewSalesDocRoute;
  Quote: RecordRoute;
  Invoices: ListRoute;
  NewInvoice: NewSalesDocRoute;
  Invoice: RecordRoute;
  CreditInvoice: RecordRoute;
  CreditNotes: ListRoute;
  CreditNote: RecordRoute;
  Receivables: undefined;
  Margins: { period?: string; groupBy?: string } | undefined;

  Stores: ListRoute;
  NewStore: undefined;
  Store: RecordRoute;
  StoreStatement: RecordRoute;
  EditStore: RecordRoute;
  PriceLists: ListRoute;
  PriceList: RecordRoute;
  Catalogue: undefined;

  Bank: ListRoute;
  BankAccounts: undefined;
  BankLine: RecordRoute;
  CashCalendar: undefined;

  Team: undefined;
  Settings: undefined;
  LegalDetails: undefined;
  Onboarding: undefined;
  SpreadsheetImport: { kind?: string } | undefined;
  Accounting: { from?: string; to?: string } | undefined;
  Activity: ActivityParams | undefined;
  Outbox: undefined;
  NotFound: undefined;
};

export type RouteName = keyof RouteParams;

/** The URL table. */
export const ROUTE_PATHS: Record<RouteName, string> = {
  Home: "",
  More: "more",

  Imports: "imports",
  NewImport: "imports/new",
  EditImport: "imports/:id/edit",
  Import: "imports/:id",
  ReceiveImport: "imports/:id/receive",
  SplitImport: "imports/:id/split",

  Containers: "containers",
  NewContainer: "containers/new",
  BillOfLading: "containers/bill-of-lading",
  Container: "containers/:id",
  EditContainer: "containers/:id/edit",
  Rates: "rates",

  ImportStatement: "bank/import",
  PaymentDrafts: "payment-drafts",
  PaymentDraft: "payment-drafts/:id",

  Suppliers: "suppliers",
  NewSupplier: "suppliers/new",
  Supplier: "suppliers/:id",
  EditSupplier: "suppliers/:id/edit",

  Products: "products",
  NewProduct: "products/new",
  Product: "products/:id",
  EditProduct: "products/:id/edit",
  StockCounts: "stock-counts",
  StockCount: "stock-counts/:id",
  ReviewStockCount: "stock-counts/:id/review",
  Restock: "restock",

  Orders: "orders",
  NewOrder: "orders/new",
  Order: "orders/:id",
  ReviewOrder: "orders/:id/review",
  Rounds: "rounds",
  Round: "rounds/:id",
  Addresses: "addresses",

  Quotes: "quotes",
  NewQuote: "quotes/new",
  Quote: "quotes/:id",
  Invoices: "invoices",
  NewInvoice: "invoices/new",
  Invoice: "invoices/:id",
  CreditInvoice: "invoices/:id/credit",
  CreditNotes: "credit-notes",
  CreditNote: "credit-notes/:id",
  Receivables: "receivables",
  Margins: "margins",

  Stores: "stores",
  NewStore: "stores/new",
  Store: "stores/:id",
  StoreStatement: "stores/:id/statement",
  EditStore: "stores/:id/edit",
  PriceLists: "price-lists",
  PriceList: "price-lists/:id",
  Catalogue: "catalogue",

  Bank: "bank",
  BankAccounts: "bank/accounts",
  BankLine: "bank/:id",
  CashCalendar: "cash-calendar",

  Team: "team",
  Settings: "settings",
  LegalDetails: "settings/invoices",
  Onboarding: "settings/moving-in",
  SpreadsheetImport: "settings/moving-in/spreadsheet",
  Accounting: "accounting",
  Activity: "activity",
  Outbox: "unsent",
  NotFound: "*",
};

export const ROUTE_NAMES = Object.keys(ROUTE_PATHS) as RouteName[];

/** These live in the tab navigator. The others are stacked over it. */
export const TAB_NAMES = ["Home", "Imports", "Products", "Invoices", "More"] as const;

export type TabName = (typeof TAB_NAMES)[number];

export const TAB_NAVIGATOR_NAME = "Tabs";

export function isTabName(name: string): name is TabName {
  return TAB_NAMES.some((tabName) => tabName === name);
}

/** The first segment of the screen's path. The delivery addresses are reached from the rounds. */
export function getSectionPath(name: RouteName): string | undefined {
  if (name === "Addresses") return ROUTE_PATHS.Rounds;
  return ROUTE_PATHS[name].split("/")[0];
}

/** Lists and records do. Forms, whose paths end in a verb, have the whole screen. */
export function showsTabBar(name: RouteName): boolean {
  const path = ROUTE_PATHS[name];
  return !path.includes("/") || path.endsWith("/:id");
}

/** The screens that need no parameters. */
export type RootRouteName = {
  [Name in RouteName]: undefined extends RouteParams[Name] ? Name : never;
}[RouteName];

export type Destination =
  | { screen: RootRouteName; params?: undefined }
  | { [Name in RouteName]: { screen: Name; params: RouteParams[Name] } }[RouteName];

export type RecordRouteName = {
  [Name in RouteName]: RouteParams[Name] extends RecordRoute ? Name : never;
}[RouteName];

export function toRecord(screen: RecordRouteName, id: string): Destination {
  return { screen, params: { id } };
}

export interface RouteProps<Name extends RouteName> {
  route: { params: RouteParams[Name] };
}
