import type { CashWeek } from "@iom/core/contract/cash-calendar";
import { toDecimal, type DecimalString } from "@iom/core/money/decimal";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Amount } from "../../ui/amount";
import { computeValueDomain } from "../../ui/chart/value-domain";
import { Icon } from "../../ui/icon";
import { ChevronDownIcon, ChevronRightIcon } from "../../ui/icons";
import { Section } from "../../ui/section";
import { Row, Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { createStyles, SPACE, TOUCH_TARGET, useTheme, type ColorName } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { useFormatter } from "../../ui/use-formatter";
import { BalanceBar } from "./balance-bar";
import { CashItemRow } from "./cash-item-row";

function getBarColor({ closingBalance, isLowest }: CashWeek): ColorName {
  if (toDecimal(closingBalance).lt(0)) return "danger";
  return isLowest ? "text" : "borderStrong";
}

function FlowCell({ amount }: { amount: DecimalString }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.amount}>
      {toDecimal(amount).gt(0) && <Amount color="textMuted" value={amount} />}
    </View>
  );
}

function WeekRow({ week, domain }: { week: CashWeek; domain: [number, number] }): ReactNode {
  const { startsOn, moneyIn, moneyOut, closingBalance, isLowest, items } = week;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const { isWide, colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const isNegative = toDecimal(closingBalance).lt(0);
  const variant = isLowest ? "strong" : "body";
  const highlight = { backgroundColor: colors[isNegative ? "dangerSurface" : "warningSurface"] };

  return (
    <View
      role="group"
      aria-label={t("cashCalendar.weekOf", { date: formatter.formatDay(startsOn) })}
    >
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[styles.row, isLowest && highlight]}
      >
        <Icon shape={isExpanded ? ChevronDownIcon : ChevronRightIcon} color="textMuted" size={16} />
        <Stack style={styles.date}>
          <Text variant={variant}>{formatter.formatDay(startsOn)}</Text>
          {isLowest && <Caption color="text">{t("cashCalendar.lowestMark")}</Caption>}
        </Stack>
        <BalanceBar value={Number(closingBalance)} domain={domain} color={getBarColor(week)} />
        {isWide && <FlowCell amount={moneyIn} />}
        {isWide && <FlowCell amount={moneyOut} />}
        <View style={styles.amount}>
          <Amount variant={variant} color={isNegative ? "danger" : "text"} value={closingBalance} />
        </View>
      </Touchable>
      {isExpanded && (
        <View style={styles.items}>
          {items.map((item) => (
            <CashItemRow key={item.key} item={item} />
          ))}
          {items.length === 0 && (
            <Caption style={styles.empty}>{t("cashCalendar.emptyWeek")}</Caption>
          )}
        </View>
      )}
    </View>
  );
}

export function CashWeeks({ weeks }: { weeks: readonly CashWeek[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide } = useTheme();
  const domain = computeValueDomain(
    weeks.map((week) => ({ label: week.startsOn, values: [Number(week.closingBalance)] })),
  );
  const headings = [
    t("cashCalendar.moneyIn"),
    t("cashCalendar.moneyOut"),
    t("cashCalendar.closingBalance"),
  ];
  return (
    <Section title={t("cashCalendar.weeks")}>
      {isWide && (
        <Row justify="flex-end" style={styles.row}>
          {headings.map((heading) => (
            <Caption key={heading} align="right" style={styles.amount}>
              {heading}
            </Caption>
          ))}
        </Row>
      )}
      {weeks.map((week) => (
        <WeekRow key={week.endsOn} week={week} domain={domain} />
      ))}
    </Section>
  );
}

const useStyles = createStyles(({ colors, isWide }) => ({
  row: {
    minHeight: isWide ? 36 : TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    padding: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  date: { minWidth: 68 },
  amount: { minWidth: 104, alignItems: "flex-end" },
  items: { paddingLeft: SPACE.xl + SPACE.xs, paddingRight: SPACE.xs, paddingBottom: SPACE.md },
  empty: { paddingTop: SPACE.md },
}));
