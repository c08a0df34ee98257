import type { Pin } from "@iom/core/contract/addresses";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Status } from "../../ui/status";

const TONES = { none: "danger", town: "warning", street: "success", manual: "success" } as const;

export function PinStatus({ pin }: { pin: Pin | null }): ReactNode {
  const { t } = useTranslation();
  const precision = pin?.precision ?? "none";
  return <Status tone={TONES[precision]} label={t(`addresses.precision.${precision}`)} />;
}
