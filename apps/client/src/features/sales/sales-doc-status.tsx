import type { SalesDocSummary } from "@iom/core/contract/sales-docs";
import type { CalendarDate } from "@iom/core/dates";
import { omitHidden } from "@iom/core/permissions";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "../../data/member";
import { Status } from "../../ui/status";
import type { Tone } from "../../ui/theme";

const STATE_TONES = {
  draft: undefined,
  discarded: undefined,
  issued: "info",
  awaiting: "info",
  expired: "warning",
  accepted: "success",
  declined: undefined,
  converted: "success",
  applied: "success",
  unpaid: "info",
  part_paid: "info",
  overdue: "warning",
  paid: "success",
  credited: undefined,
  refund_due: "warning",
} satisfies Record<string, Tone | undefined>;

type SalesDocState = keyof typeof STATE_TONES;

/** What a document's status, dates and payments mean together. */
export function getSalesDocState(doc: SalesDocSummary, today: CalendarDate): SalesDocState {
  const isPastDue = doc.dueOn !== null && doc.dueOn < today;
  if (doc.status === "void") return doc.number === null ? "discarded" : "declined";
  if (doc.isConverted) return "converted";
  if (doc.status !== "sent") return doc.status;
  if (doc.kind === "quote") return isPastDue ? "expired" : "awaiting";
  if (doc.kind === "credit") return "applied";

  const status = omitHidden(doc.settlement)?.status ?? "issued";
  return isPastDue && (status === "unpaid" || status === "part_paid") ? "overdue" : status;
}

export function SalesDocStatus({ doc }: { doc: SalesDocSummary }): ReactNode {
  const { t } = useTranslation();
  const state = getSalesDocState(doc, useToday());
  return <Status tone={STATE_TONES[state]} label={t(`sales.state.${state}`)} />;
}
