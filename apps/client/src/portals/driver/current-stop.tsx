import type { DriverStop } from "@iom/core/contract/deliveries";
import { toClockTime } from "@iom/core/dates";
import type { DriverOutcome } from "@iom/core/lifecycles/round-lifecycle";
import { formatHours } from "@iom/core/rules/opening-hours";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StopNumber } from "../../features/deliveries/stop-number";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { PhoneIcon } from "../../ui/icons";
import { LedgerRow } from "../../ui/ledger-row";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { createStyles, SPACE } from "../../ui/theme";
import { callPhone } from "../contact-links";
import { useQuantityText } from "../round/use-quantity-text";

const OTHER_OUTCOMES = ["partly_delivered", "refused", "closed"] as const;

interface CurrentStopProps {
  stop: DriverStop;
  number: number;
  timeZone: string;
  onOutcome: (outcome: DriverOutcome) => void;
}

export function CurrentStop({ stop, number, timeZone, onOutcome }: CurrentStopProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const getQuantityText = useQuantityText();
  const { phone, orders } = stop;
  const eta = stop.liveEta ?? stop.plannedEta;
  const hours = formatHours(stop);
  const lines = orders.flatMap((order) => order.lines).filter((line) => line.qty > 0);

  return (
    <Stack role="group" aria-label={t("roundPortals.driver.stop", { number })} gap="md">
      <Row gap="md">
        <StopNumber number={number} tone="info" />
        <Stack grow>
          <Text variant="heading" style={styles.name}>
            {stop.name}
          </Text>
        </Stack>
        {eta && <Text variant="figure">{toClockTime(eta, timeZone)}</Text>}
      </Row>
      <Stack>
        <Text selectable style={styles.address}>
          {stop.address}
        </Text>
        {hours !== null && (
          <Text color={stop.isOutsideHours ? "warning" : "textMuted"}>
            {t(stop.isOutsideHours ? "deliveries.outsideHours" : "roundPortals.driver.open", {
              hours,
            })}
          </Text>
        )}
      </Stack>
      {phone !== null && (
        <Button
          label={[stop.contactName, phone].filter(Boolean).join(" · ")}
          icon={PhoneIcon}
          onPress={() => callPhone(phone)}
        />
      )}
      {orders.map(({ id, notes }) => notes && <Banner key={id} tone="info" title={notes} />)}
      <View>
        {lines.map((line) => (
          <LedgerRow key={line.id} label={line.name}>
            {getQuantityText(line)}
          </LedgerRow>
        ))}
        <LedgerRow label={t("common.total")} isStrong>
          {t("common.cartons", { count: stop.cartonCount })}
        </LedgerRow>
      </View>
      <View style={styles.outcomes}>
        {OTHER_OUTCOMES.map((outcome) => (
          <Stack key={outcome} grow>
            <Button
              isLarge
              label={t(`deliveries.outcome.${outcome}`)}
              onPress={() => onOutcome(outcome)}
            />
          </Stack>
        ))}
      </View>
    </Stack>
  );
}

const useStyles = createStyles(() => ({
  name: { fontSize: 24, lineHeight: 30 },
  address: { fontSize: 18, lineHeight: 26 },
  outcomes: { flexDirection: "row", gap: SPACE.sm },
}));
