import type { PortAlert } from "@iom/core/contract/daily-checks";
import { describePortAlert } from "@iom/core/rules/container-text";
import { describePortCountdown } from "@iom/core/rules/port-countdown";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useCanCall } from "../../data/member";
import { useQuery } from "../../data/use-query";
import { writes } from "../../data/writes";
import { Link } from "../../navigation/link";
import { toRecord } from "../../navigation/routes";
import { runAction } from "../../ui/action";
import { IconButton } from "../../ui/button";
import { Icon } from "../../ui/icon";
import { ShipIcon, XIcon } from "../../ui/icons";
import { Row, Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { RADIUS, SPACE, useTheme } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";

function AlertRow({ alert }: { alert: PortAlert }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors, isWide } = useTheme();
  const canDismiss = useCanCall("dismissPortAlert");
  const { data: countdowns } = useQuery("listPortCountdowns", {});
  const countdown = countdowns?.find(({ container }) => container.id === alert.container.id);
  const tone = alert.previousEta ? "warning" : "info";
  return (
    <Row role="note" style={{ borderRadius: RADIUS, backgroundColor: colors[`${tone}Surface`] }}>
      <Link to={toRecord("Container", alert.container.id)} feedback="fade" style={styles.link}>
        <Icon shape={ShipIcon} color={tone} />
        <Stack grow>
          <Text variant={isWide ? "strong" : "body"} color={tone}>
            {describePortAlert(alert, t, formatter)}
          </Text>
          {countdown && (
            <Caption color="text">{describePortCountdown(countdown, t, formatter)}</Caption>
          )}
        </Stack>
      </Link>
      {canDismiss && (
        <IconButton
          label={t("dailyChecks.dismiss")}
          icon={XIcon}
          onPress={() => runAction(() => writes.dismissPortAlert({ id: alert.id }))}
        />
      )}
    </Row>
  );
}

export function PortAlerts(): ReactNode {
  const { data: alerts = [] } = useQuery("listPortAlerts", {});
  if (alerts.length === 0) return null;
  return (
    <Stack gap="sm">
      {alerts.map((alert) => (
        <AlertRow key={alert.id} alert={alert} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACE.md, padding: SPACE.md },
});
