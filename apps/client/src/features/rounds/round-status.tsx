import type { RoundStatus as RoundStatusName } from "@iom/core/lifecycles/round-lifecycle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Status } from "../../ui/status";

const TONES = { draft: undefined, published: "info", active: "info", done: "success" } as const;

export function RoundStatus({ status }: { status: RoundStatusName }): ReactNode {
  const { t } = useTranslation();
  return <Status tone={TONES[status]} label={t(`rounds.status.${status}`)} />;
}
