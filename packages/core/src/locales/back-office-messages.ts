import { accounting } from "./accounting";
import { addresses } from "./addresses";
import { audit } from "./audit";
import { auth } from "./auth";
import { bank } from "./bank";
import { billsOfLading } from "./bills-of-lading";
import { catalogue } from "./catalogue";
import { common } from "./common";
import { cashCalendar } from "./cash-calendar";
import { company } from "./company";
import { containers } from "./containers";
import { costs } from "./costs";
import { counts } from "./counts";
import { creditNotes } from "./credit-notes";
import { currencies } from "./currencies";
import { dailyChecks } from "./daily-checks";
import { dashboard } from "./dashboard";
import { deliveries } from "./deliveries";
import { deliveryNote } from "./delivery-note";
import { devices } from "./devices";
import { documents } from "./documents";
import { errors } from "./errors";
import { dataExports } from "./exports";
import { fields } from "./fields";
import { importFiles } from "./import-files";
import { imports } from "./imports";
import { links } from "./links";
import { margins } from "./margins";
import { matching } from "./matching";
import { navigation } from "./navigation";
import { onboarding } from "./onboarding";
import { orders } from "./orders";
import { outbox } from "./outbox";
import { paybacks } from "./paybacks";
import { paymentDrafts } from "./payment-drafts";
import { payments } from "./payments";
import { phone } from "./phone";
import { portal } from "./portal";
import { portCountdowns } from "./port-countdowns";
import { pricing } from "./pricing";
import { products } from "./products";
import { proformas } from "./proformas";
import { rates } from "./rates";
import { receipts } from "./receipts";
import { restock } from "./restock";
import { rounds } from "./rounds";
import { sales } from "./sales";
import { spreadsheetImports } from "./spreadsheet-imports";
import { statements } from "./statements";
import { stock } from "./stock";
import { storeLinks } from "./store-links";
import { stores } from "./stores";
import { supplierPayments } from "./supplier-payments";
import { suppliers } from "./suppliers";
import { team } from "./team";
import { tracking } from "./tracking";
import { verdicts } from "./verdicts";
import { writeTitles } from "./write-titles";

/** The texts of every screen of the back office, by feature. */
export const backOfficeMessages = {
  accounting,
  addresses,
  audit,
  auth,
  bank,
  billsOfLading,
  catalogue,
  common,
  cashCalendar,
  company,
  containers,
  costs,
  counts,
  creditNotes,
  currencies,
  dailyChecks,
  dashboard,
  deliveries,
  deliveryNote,
  devices,
  documents,
  errors,
  exports: dataExports,
  fields,
  importFiles,
  imports,
  links,
  margins,
  matching,
  navigation,
  onboarding,
  orders,
  outbox,
  paybacks,
  paymentDrafts,
  payments,
  phone,
  portal,
  portCountdowns,
  pricing,
  products,
  proformas,
  rates,
  receipts,
  restock,
  rounds,
  sales,
  spreadsheetImports,
  statements,
  stock,
  storeLinks,
  stores,
  supplierPayments,
  suppliers,
  team,
  tracking,
  verdicts,
  writeTitles,
};
