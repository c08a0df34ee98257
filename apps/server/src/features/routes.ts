import type { Endpoints } from "@iom/core/contract/api";
import type { Routes } from "../http/handler";
import { accountingRoutes } from "./accounting/routes";
import { addressRoutes } from "./addresses/routes";
import { auditRoutes } from "./audit/routes";
import { authRoutes } from "./auth/routes";
import { bankRoutes } from "./bank/routes";
import { billOfLadingRoutes } from "./bills-of-lading/routes";
import { cashCalendarRoutes } from "./cash-calendar/routes";
import { catalogueRoutes } from "./catalogue/routes";
import { companyRoutes } from "./company/routes";
import { containerRoutes } from "./containers/routes";
import { costRoutes } from "./costs/routes";
import { countRoutes } from "./counts/routes";
import { dailyCheckRoutes } from "./daily-checks/routes";
import { dashboardRoutes } from "./dashboard/routes";
import { deliveryRoutes } from "./deliveries/routes";
import { createExportRoutes } from "./exports/routes";
import { fileRoutes } from "./files/routes";
import { importFileRoutes } from "./import-files/routes";
import { importRoutes } from "./imports/routes";
import { linkRoutes } from "./links/routes";
import { marginRoutes } from "./margins/routes";
import { onboardingRoutes } from "./onboarding/routes";
import { orderRoutes } from "./orders/routes";
import { paybackRoutes } from "./paybacks/routes";
import { paymentDraftRoutes } from "./payment-drafts/routes";
import { paymentRoutes } from "./payments/routes";
import { portCountdownRoutes } from "./port-countdowns/routes";
import { pricingRoutes } from "./pricing/routes";
import { productRoutes } from "./products/routes";
import { rateRoutes } from "./rates/routes";
import { receiptRoutes } from "./receipts/routes";
import { restockRoutes } from "./restock/routes";
import { roundRoutes } from "./rounds/routes";
import { salesRoutes } from "./sales/routes";
import { spreadsheetImportRoutes } from "./spreadsheet-imports/routes";
import { stockRoutes } from "./stock/routes";
import { storeLinkRoutes } from "./store-links/routes";
import { storePortalRoutes } from "./store-portal/routes";
import { storeRoutes } from "./stores/routes";
import { supplierPaymentRoutes } from "./supplier-payments/routes";
import { supplierRoutes } from "./suppliers/routes";
import { teamRoutes } from "./team/routes";
import { trackingRoutes } from "./tracking/routes";
import { verdictRoutes } from "./verdicts/routes";

export const routes: Routes<Endpoints> = {
  ...accountingRoutes,
  ...addressRoutes,
  ...auditRoutes,
  ...authRoutes,
  ...bankRoutes,
  ...billOfLadingRoutes,
  ...cashCalendarRoutes,
  ...catalogueRoutes,
  ...companyRoutes,
  ...containerRoutes,
  ...costRoutes,
  ...countRoutes,
  ...dailyCheckRoutes,
  ...dashboardRoutes,
  ...deliveryRoutes,
  ...createExportRoutes(() => routes),
  ...fileRoutes,
  ...importFileRoutes,
  ...importRoutes,
  ...linkRoutes,
  ...marginRoutes,
  ...onboardingRoutes,
  ...orderRoutes,
  ...paybackRoutes,
  ...paymentDraftRoutes,
  ...paymentRoutes,
  ...portCountdownRoutes,
  ...pricingRoutes,
  ...productRoutes,
  ...rateRoutes,
  ...receiptRoutes,
  ...restockRoutes,
  ...roundRoutes,
  ...salesRoutes,
  ...spreadsheetImportRoutes,
  ...stockRoutes,
  ...storeLinkRoutes,
  ...storePortalRoutes,
  ...storeRoutes,
  ...supplierPaymentRoutes,
  ...supplierRoutes,
  ...teamRoutes,
  ...trackingRoutes,
  ...verdictRoutes,
};
