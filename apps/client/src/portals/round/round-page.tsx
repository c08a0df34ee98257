import type { DriverRound } from "@iom/core/contract/deliveries";
import { toClockTime } from "@iom/core/dates";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProgressBar } from "../../ui/progress-bar";
import { ScrollArea } from "../../ui/scroll-area";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { createStyles, SPACE } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";

interface RoundHeadingProps {
  round: Omit<DriverRound, "stops">;
  progressText: string;
  fraction: number;
}

export function RoundHeading({ round, progressText, fraction }: RoundHeadingProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const details = [
    t("deliveries.round", { number: round.number }),
    formatter.formatWeekday(round.date),
    toClockTime(round.departsAt, round.timeZone),
  ];
  return (
    <Stack gap="sm">
      <Stack>
        <Text variant="heading">{progressText}</Text>
        <Text color="textMuted">{details.join(" · ")}</Text>
      </Stack>
      <ProgressBar label={progressText} fraction={fraction || 0} />
    </Stack>
  );
}

/** One column that scrolls, with the main buttons fixed under the thumb. */
export function RoundPage({
  footer,
  children,
}: {
  footer?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <>
      <ScrollArea
        isRefreshable
        tabIndex={0}
        contentContainerStyle={[styles.column, styles.content]}
      >
        {children}
      </ScrollArea>
      {footer && (
        <View style={styles.footer}>
          <Row gap="sm" style={styles.column}>
            {footer}
          </Row>
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, gutter }) => ({
  column: { width: "100%", maxWidth: 720, alignSelf: "center", paddingHorizontal: gutter },
  content: { gap: SPACE.xl, paddingTop: SPACE.xs, paddingBottom: SPACE.xxl },
  footer: { paddingVertical: SPACE.sm, borderTopWidth: 1, borderColor: colors.border },
}));
