import { sumIntegers } from "@iom/core/collections";
import type { Round } from "@iom/core/contract/rounds";
import { toClockTime } from "@iom/core/dates";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import { Link } from "../../navigation/link";
import { toRecord } from "../../navigation/routes";
import { Icon } from "../../ui/icon";
import { ChevronRightIcon } from "../../ui/icons";
import { Row, Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { createStyles, SPACE } from "../../ui/theme";
import { StopSummary } from "../deliveries/stop-summary";
import { RoundStatus } from "./round-status";

/** One of a day's rounds, as a link to its page. */
export function RoundSummary({ round }: { round: Round }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { timeZone } = useCompany();
  const { stops } = round;
  const times = [round.departsAt, round.returnsAt].flatMap((instant) =>
    instant ? toClockTime(instant, timeZone) : [],
  );
  const details = [
    times.join("–"),
    t("deliveries.stops", { count: stops.length }),
    t("common.cartons", { count: sumIntegers(stops.map((stop) => stop.cartonCount)) }),
  ];

  return (
    <Link to={toRecord("Round", round.id)}>
      <Row gap="sm" style={styles.header}>
        <Stack grow>
          <Text variant="heading">{t("deliveries.round", { number: round.number })}</Text>
          <Caption>{details.join(" · ")}</Caption>
        </Stack>
        <RoundStatus status={round.status} />
        <Icon shape={ChevronRightIcon} color="textMuted" />
      </Row>
      {stops.map((stop, index) => (
        <Row key={stop.id} style={styles.stop}>
          <StopSummary stop={stop} number={index + 1} timeZone={timeZone} />
        </Row>
      ))}
    </Link>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { paddingVertical: SPACE.sm, borderBottomWidth: 1, borderColor: colors.text },
  stop: { borderBottomWidth: 1, borderColor: colors.border },
}));
