import { auth } from "./auth";
import { bank } from "./bank";
import { common } from "./common";
import { cashCalendar } from "./cash-calendar";
import { company } from "./company";
import { containers } from "./containers";
import { dailyChecks } from "./daily-checks";
import { dashboard } from "./dashboard";
import { errors } from "./errors";
import { fields } from "./fields";
import { imports } from "./imports";
import { margins } from "./margins";
import { navigation } from "./navigation";
import { onboarding } from "./onboarding";
import { orders } from "./orders";
import { outbox } from "./outbox";
import { portCountdowns } from "./port-countdowns";
import { pricing } from "./pricing";
import { products } from "./products";
import { sales } from "./sales";
import { suppliers } from "./suppliers";
import { team } from "./team";

/** The texts of sign-in, the menu and Home, which a browser loads before the other screens. */
export const shellMessages = {
  auth,
  bank,
  common,
  cashCalendar,
  company,
  containers,
  dailyChecks,
  dashboard,
  errors,
  fields,
  imports,
  margins,
  navigation,
  onboarding,
  orders,
  outbox,
  portCountdowns,
  pricing,
  products,
  sales,
  suppliers,
  team,
};
