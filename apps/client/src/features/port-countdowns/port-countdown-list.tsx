import type { PortCountdown } from "@iom/core/contract/port-countdowns";
import { omitHidden } from "@iom/core/permissions";
import { getContainerName } from "@iom/core/rules/container-text";
import { describePortCountdown } from "@iom/core/rules/port-countdown";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useQuery } from "../../data/use-query";
import { toRecord } from "../../navigation/routes";
import { useNavigator } from "../../navigation/use-navigator";
import { Amount } from "../../ui/amount";
import { LedgerRow } from "../../ui/ledger-row";
import { Section } from "../../ui/section";
import { Stack } from "../../ui/stack";
import { useFormatter } from "../../ui/use-formatter";
import { FreeTimeStatus } from "./free-time-status";

function CountdownRow({ countdown }: { countdown: PortCountdown }): ReactNode {
  const { container, freeTime } = countdown;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigator = useNavigator();
  const charge = omitHidden(countdown.charge);
  return (
    <LedgerRow
      label={getContainerName(container, t)}
      details={[describePortCountdown(countdown, t, formatter)]}
      onPress={() => navigator.open(toRecord("Container", container.id))}
    >
      <Stack align="flex-end">
        <FreeTimeStatus freeTime={freeTime} />
        {charge && freeTime && freeTime.daysLeft < 0 && (
          <Amount color="danger" value={charge.total} />
        )}
      </Stack>
    </LedgerRow>
  );
}

/** The countdowns that no alert shows. An alert ends with the arrival, and can be dismissed. */
export function PortCountdownList(): ReactNode {
  const { t } = useTranslation();
  const { data: alerts = [] } = useQuery("listPortAlerts", {});
  const { data: allCountdowns = [] } = useQuery("listPortCountdowns", {});
  const alertedIds = new Set(alerts.map((alert) => alert.container.id));
  const countdowns = allCountdowns.filter(({ container }) => !alertedIds.has(container.id));
  if (countdowns.length === 0) return null;
  return (
    <Section title={t("portCountdowns.title")}>
      {countdowns.map((countdown) => (
        <CountdownRow key={countdown.container.id} countdown={countdown} />
      ))}
    </Section>
  );
}
