import type { Stop } from "@iom/core/contract/rounds";
import { toClockTime } from "@iom/core/dates";
import { formatHours } from "@iom/core/rules/opening-hours";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row, Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { SPACE } from "../../ui/theme";
import { OUTCOME_TONES } from "./outcome-tones";
import { StopNumber } from "./stop-number";

interface StopSummaryProps {
  stop: Omit<Stop, "storeId">;
  number: number;
  timeZone: string;
  /** More lines under the address. */
  children?: ReactNode;
}

/** A stop as the office and the driver list it: where, how much, when, and how it ended. */
export function StopSummary({ stop, number, timeZone, children }: StopSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { outcome, signerName } = stop;
  const bestKnownInstant = stop.endedAt ?? stop.liveEta ?? stop.plannedEta;
  const time = bestKnownInstant && toClockTime(bestKnownInstant, timeZone);
  const plannedTime = stop.plannedEta && toClockTime(stop.plannedEta, timeZone);
  const outcomeDetails = [
    outcome && t(`deliveries.outcome.${outcome}`),
    signerName && t("deliveries.signedBy", { name: signerName }),
    stop.driverNote,
  ];

  return (
    <Row gap="md" grow style={{ paddingVertical: SPACE.md }}>
      <StopNumber number={number} tone={outcome && OUTCOME_TONES[outcome]} />
      <Stack grow>
        <Text variant="strong">{stop.name}</Text>
        <Caption>{stop.address}</Caption>
        {outcome && (
          <Caption color={OUTCOME_TONES[outcome]}>
            {outcomeDetails.filter(Boolean).join(" · ")}
          </Caption>
        )}
        {!outcome && stop.isOutsideHours && (
          <Caption color="warning">
            {t("deliveries.outsideHours", { hours: formatHours(stop) })}
          </Caption>
        )}
        {children}
      </Stack>
      <Stack align="flex-end">
        {time && <Text variant="strong">{time}</Text>}
        {plannedTime && plannedTime !== time && (
          <Caption>{t("deliveries.planned", { time: plannedTime })}</Caption>
        )}
        <Caption>{t("common.cartons", { count: stop.cartonCount })}</Caption>
      </Stack>
    </Row>
  );
}
