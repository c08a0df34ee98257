import { backOfficeMessages } from "@iom/core/locales/back-office-messages";
import { addMessages } from "@iom/core/locales/i18n";
import type { ComponentType } from "react";
import { AccountingScreen } from "../features/accounting/accounting-screen";
import { AddressesScreen } from "../features/addresses/addresses-screen";
import { ActivityScreen } from "../features/audit/activity-screen";
import { BankAccountsScreen } from "../features/bank/accounts-screen";
import { BankScreen } from "../features/bank/bank-screen";
import { BankLineScreen } from "../features/bank/line-screen";
import { CashCalendarScreen } from "../features/cash-calendar/cash-calendar-screen";
import { BillOfLadingScreen } from "../features/bills-of-lading/bill-of-lading-screen";
import { CatalogueScreen } from "../features/catalogue/catalogue-screen";
import { LegalDetailsScreen } from "../features/company/legal-details-screen";
import { SettingsScreen } from "../features/company/settings-screen";
import {
  EditContainerScreen,
  NewContainerScreen,
} from "../features/containers/container-form-screen";
import { ContainerListScreen } from "../features/containers/container-list-screen";
import { ContainerScreen } from "../features/containers/container-screen";
import { CountListScreen } from "../features/counts/count-list-screen";
import { CountScreen, ReviewCountScreen } from "../features/counts/count-screen";
import { DashboardScreen } from "../features/dashboard/dashboard-screen";
import { ImportListScreen } from "../features/imports/import-list-screen";
import { ImportScreen } from "../features/imports/import-screen";
import { MarginsScreen } from "../features/margins/margins-screen";
import { SplitImportScreen } from "../features/imports/split-import-screen";
import { OnboardingScreen } from "../features/onboarding/onboarding-screen";
import { NewOrderScreen } from "../features/orders/new-order-screen";
import { OrderListScreen } from "../features/orders/order-list-screen";
import { OrderScreen } from "../features/orders/order-screen";
import { ReviewOrderScreen } from "../features/orders/review-order-screen";
import { OutboxScreen } from "../features/outbox/outbox-screen";
import { PaymentDraftListScreen } from "../features/payment-drafts/draft-list-screen";
import { PaymentDraftScreen } from "../features/payment-drafts/draft-screen";
import { PriceListScreen } from "../features/pricing/price-list-screen";
import { ReceivablesScreen } from "../features/payments/receivables-screen";
import { StatementScreen } from "../features/payments/statement-screen";
import { PriceListsScreen } from "../features/pricing/price-lists-screen";
import { EditProductScreen, NewProductScreen } from "../features/products/product-form-screen";
import { ProductListScreen } from "../features/products/product-list-screen";
import { ProductScreen } from "../features/products/product-screen";
import { EditImportScreen } from "../features/proformas/edit-import-screen";
import { NewImportScreen } from "../features/proformas/new-import-screen";
import { RatesScreen } from "../features/rates/rates-screen";
import { ReceiveScreen } from "../features/receipts/receive-screen";
import { RestockScreen } from "../features/restock/restock-screen";
import { RoundDayScreen } from "../features/rounds/round-day-screen";
import { RoundScreen } from "../features/rounds/round-screen";
import { CreditInvoiceScreen } from "../features/sales/credit-invoice-screen";
import { NewInvoiceScreen, NewQuoteScreen } from "../features/sales/new-sales-doc-screen";
import {
  CreditNoteListScreen,
  InvoiceListScreen,
  QuoteListScreen,
} from "../features/sales/sales-doc-list-screen";
import { SalesDocScreen } from "../features/sales/sales-doc-screen";
import { SpreadsheetImportScreen } from "../features/spreadsheet-imports/spreadsheet-import-screen";
import { ImportStatementScreen } from "../features/statements/import-statement-screen";
import { EditStoreScreen, NewStoreScreen } from "../features/stores/store-form-screen";
import { StoreListScreen } from "../features/stores/store-list-screen";
import { StoreScreen } from "../features/stores/store-screen";
import { EditSupplierScreen, NewSupplierScreen } from "../features/suppliers/supplier-form-screen";
import { SupplierListScreen } from "../features/suppliers/supplier-list-screen";
import { SupplierScreen } from "../features/suppliers/supplier-screen";
import { TeamScreen } from "../features/team/team-screen";
import { MoreScreen } from "./more-screen";
import { NotFoundScreen } from "./not-found-screen";
import type { RouteName, RouteProps } from "./routes";

addMessages(backOfficeMessages);

export type Screens = { [Name in RouteName]: ComponentType<RouteProps<Name>> };

export const SCREENS: Screens = {
  Home: DashboardScreen,
  More: MoreScreen,

  Imports: ImportListScreen,
  NewImport: NewImportScreen,
  EditImport: EditImportScreen,
  Import: ImportScreen,
  ReceiveImport: ReceiveScreen,
  SplitImport: SplitImportScreen,

  Containers: ContainerListScreen,
  NewContainer: NewContainerScreen,
  BillOfLading: BillOfLadingScreen,
  Container: ContainerScreen,
  EditContainer: EditContainerScreen,
  Rates: RatesScreen,

  ImportStatement: ImportStatementScreen,
  PaymentDrafts: PaymentDraftListScreen,
  PaymentDraft: PaymentDraftScreen,

  Suppliers: SupplierListScreen,
  NewSupplier: NewSupplierScreen,
  Supplier: SupplierScreen,
  EditSupplier: EditSupplierScreen,

  Products: ProductListScreen,
  NewProduct: NewProductScreen,
  Product: ProductScreen,
  EditProduct: EditProductScreen,
  StockCounts: CountListScreen,
  StockCount: CountScreen,
  ReviewStockCount: ReviewCountScreen,
  Restock: RestockScreen,

  Orders: OrderListScreen,
  NewOrder: NewOrderScreen,
  Order: OrderScreen,
  ReviewOrder: ReviewOrderScreen,
  Rounds: RoundDayScreen,
  Round: RoundScreen,
  Addresses: AddressesScreen,

  Quotes: QuoteListScreen,
  NewQuote: NewQuoteScreen,
  Quote: SalesDocScreen,
  Invoices: InvoiceListScreen,
  NewInvoice: NewInvoiceScreen,
  Invoice: SalesDocScreen,
  CreditInvoice: CreditInvoiceScreen,
  CreditNotes: CreditNoteListScreen,
  CreditNote: SalesDocScreen,
  Receivables: ReceivablesScreen,
  Margins: MarginsScreen,

  Stores: StoreListScreen,
  NewStore: NewStoreScreen,
  Store: StoreScreen,
  StoreStatement: StatementScreen,
  EditStore: EditStoreScreen,
  PriceLists: PriceListsScreen,
  PriceList: PriceListScreen,
  Catalogue: CatalogueScreen,

  Bank: BankScreen,
  BankAccounts: BankAccountsScreen,
  BankLine: BankLineScreen,
  CashCalendar: CashCalendarScreen,

  Team: TeamScreen,
  Settings: SettingsScreen,
  LegalDetails: LegalDetailsScreen,
  Onboarding: OnboardingScreen,
  SpreadsheetImport: SpreadsheetImportScreen,
  Accounting: AccountingScreen,
  Activity: ActivityScreen,
  Outbox: OutboxScreen,
  NotFound: NotFoundScreen,
};
