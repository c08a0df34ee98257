import { accounting } from "./accounting";
import { audit } from "./audit";
import { auth } from "./auth";
import { bank } from "./bank";
import { catalogue } from "./catalogue";
import { common } from "./common";
import { cashCalendar } from "./cash-calendar";
import { company } from "./company";
import { containers } from "./containers";
import { counts } from "./counts";
import { dailyChecks } from "./daily-checks";
import { dashboard } from "./dashboard";
import { errors } from "./errors";
import { dataExports } from "./exports";
import { fields } from "./fields";
import { imports } from "./imports";
import { margins } from "./margins";
import { navigation } from "./navigation";
import { onboarding } from "./onboarding";
import { orders } from "./orders";
import { outbox } from "./outbox";
import { paymentDrafts } from "./payment-drafts";
import { payments } from "./payments";
import { portCountdowns } from "./port-countdowns";
import { pricing } from "./pricing";
import { products } from "./products";
import { rates } from "./rates";
import { restock } from "./restock";
import { rounds } from "./rounds";
import { sales } from "./sales";
import { stores } from "./stores";
import { suppliers } from "./suppliers";
import { team } from "./team";

/** The texts of sign-in, the menu and Home, which a browser loads before the other screens. */
export const shellMessages = {
  accounting,
  audit,
  auth,
  bank,
  catalogue,
  common,
  cashCalendar,
  company,
  containers,
  counts,
  dailyChecks,
  dashboard,
  errors,
  exports: dataExports,
  fields,
  imports,
  margins,
  navigation,
  onboarding,
  orders,
  outbox,
  paymentDrafts,
  payments,
  portCountdowns,
  pricing,
  products,
  rates,
  restock,
  rounds,
  sales,
  stores,
  suppliers,
  team,
};
