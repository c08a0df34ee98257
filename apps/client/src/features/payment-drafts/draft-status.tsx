import type { DraftStatus } from "@iom/core/rules/payment-drafts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Status } from "../../ui/status";

export const DRAFT_TONES = {
  ready: "info",
  paid: "success",
  blocked: "danger",
  outdated: "warning",
} as const;

export function DraftStatusLabel({ status }: { status: DraftStatus }): ReactNode {
  const { t } = useTranslation();
  return <Status tone={DRAFT_TONES[status]} label={t(`paymentDrafts.status.${status}`)} />;
}
