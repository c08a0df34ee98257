import { Lifecycle } from "./lifecycle";

export const SALES_DOC_STATUSES = ["draft", "sent", "accepted", "void"] as const;

export type SalesDocStatus = (typeof SALES_DOC_STATUSES)[number];

export const invoiceLifecycle = new Lifecycle(SALES_DOC_STATUSES, {
  edit: { from: ["draft"] },
  issue: { from: ["draft"], to: "sent" },
  void: { from: ["draft"], to: "void" },
});
