import type { VanPosition } from "@iom/core/contract/rounds";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMinutesSince } from "../../data/clock";
import { Caption } from "../../ui/text";

const STALE_MINUTES = 5;

export function PositionAge({ van }: { van: VanPosition }): ReactNode {
  const { t } = useTranslation();
  const count = useMinutesSince(van.locatedAt);
  return (
    <Caption color={count < STALE_MINUTES ? "textMuted" : "warning"}>
      {count < 1 ? t("deliveries.locatedNow") : t("deliveries.locatedAgo", { count })}
    </Caption>
  );
}
