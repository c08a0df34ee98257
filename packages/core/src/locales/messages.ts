import { auth } from "./auth";
import { billsOfLading } from "./bills-of-lading";
import { common } from "./common";
import { company } from "./company";
import { containers } from "./containers";
import { costs } from "./costs";
import { dashboard } from "./dashboard";
import { documents } from "./documents";
import { errors } from "./errors";
import { fields } from "./fields";
import { imports } from "./imports";
import { navigation } from "./navigation";
import { outbox } from "./outbox";
import { pricing } from "./pricing";
import { products } from "./products";
import { proformas } from "./proformas";
import { receipts } from "./receipts";
import { sales } from "./sales";
import { stock } from "./stock";
import { stores } from "./stores";
import { suppliers } from "./suppliers";

/** Every text of the screens, errors and emails, by feature. */
export const messages = {
  auth,
  billsOfLading,
  common,
  company,
  containers,
  costs,
  dashboard,
  documents,
  errors,
  fields,
  imports,
  navigation,
  outbox,
  pricing,
  products,
  proformas,
  receipts,
  sales,
  stock,
  stores,
  suppliers,
};
