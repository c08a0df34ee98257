import type { SalesDocSummary } from "@iom/core/contract/sales-docs";
import { getSalesDocState, type SalesDocState } from "@iom/core/rules/display-states";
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
} satisfies Record<SalesDocState, Tone | undefined>;

export function SalesDocStatus({ doc }: { doc: SalesDocSummary }): ReactNode {
  const { t } = useTranslation();
  const state = getSalesDocState(doc, useToday());
  return <Status tone={STATE_TONES[state]} label={t(`sales.state.${state}`)} />;
}
