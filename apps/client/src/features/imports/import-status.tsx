import type { ImportStatus } from "@iom/core/lifecycles/import-lifecycle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Status } from "../../ui/status";
import type { Tone } from "../../ui/theme";

const TONES: Record<ImportStatus, Tone | undefined> = {
  quoted: undefined,
  deposit_paid: "info",
  production: "info",
  shipped: "info",
  telex_released: "info",
  arrived: "warning",
  received: "success",
  cancelled: undefined,
};

export function ImportStatusLabel({ status }: { status: ImportStatus }): ReactNode {
  const { t } = useTranslation();
  return <Status tone={TONES[status]} label={t(`imports.status.${status}`)} />;
}
