import { backOfficeMessages } from "./back-office-messages";
import { orderMail } from "./order-mail";
import { roundPortals } from "./round-portals";
import { salesPrint } from "./sales-print";
import { storePortal } from "./store-portal";

/** Every text: those of the back office, then those of the portals, PDFs and emails. */
export const messages = {
  ...backOfficeMessages,
  orderMail,

  roundPortals,
  salesPrint,
  storePortal,
};
