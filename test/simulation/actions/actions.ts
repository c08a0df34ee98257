import type { Actions } from "./action";
import { bankActions } from "./bank";
import { costActions } from "./costs";
import { importActions } from "./imports";
import { orderActions } from "./orders";
import { readActions } from "./reads";
import { roundActions } from "./rounds";
import { salesActions } from "./sales";
import { stockActions } from "./stock";
import { supplierPaymentActions } from "./supplier-payments";

export const actions: Actions = {
  ...importActions,
  ...costActions,
  ...supplierPaymentActions,
  ...stockActions,
  ...salesActions,
  ...bankActions,
  ...orderActions,
  ...roundActions,
  ...readActions,
};
