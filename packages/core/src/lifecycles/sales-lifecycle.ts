import { Lifecycle } from "./lifecycle";

export const SALES_DOC_KINDS = ["quote", "invoice", "credit"] as const;

export type SalesDocKind = (typeof SALES_DOC_KINDS)[number];

export const SALES_DOC_STATUSES = ["draft", "sent", "accepted", "void"] as const;

export type SalesDocStatus = (typeof SALES_DOC_STATUSES)[number];

export type SalesAction = "edit" | "issue" | "send" | "void" | "accept" | "convert" | "settle";

const NEVER = { from: [] };

export const SALES_LIFECYCLES: Record<SalesDocKind, Lifecycle<SalesDocStatus, SalesAction>> = {
  quote: new Lifecycle(SALES_DOC_STATUSES, {
    edit: { from: ["draft"] },
    issue: { from: ["draft"], to: "sent" },
    send: { from: ["sent", "accepted"] },
    void: { from: ["draft", "sent", "accepted"], to: "void" },
    accept: { from: ["sent"], to: "accepted" },
    convert: { from: ["sent", "accepted"], to: "accepted" },
    settle: NEVER,
  }),
  invoice: new Lifecycle(SALES_DOC_STATUSES, {
    edit: { from: ["draft"] },
    issue: { from: ["draft"], to: "sent" },
    send: { from: ["sent"] },
    void: { from: ["draft"], to: "void" },
    accept: NEVER,
    convert: NEVER,
    // By a payment or a credit note.
    settle: { from: ["sent"] },
  }),
  // A credit note is issued as it is created, since a draft could outlive what is left to credit.
  credit: new Lifecycle(SALES_DOC_STATUSES, {
    edit: NEVER,
    issue: NEVER,
    send: { from: ["sent"] },
    void: NEVER,
    accept: NEVER,
    convert: NEVER,
    settle: NEVER,
  }),
};
