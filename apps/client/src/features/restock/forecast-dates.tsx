import type { RestockDates } from "@iom/core/contract/restock";
import { countDaysBetween } from "@iom/core/dates";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "../../data/member";
import { Stack } from "../../ui/stack";
import { Caption, Text, type TextVariant } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";

interface DateProps {
  dates: RestockDates;
  variant?: TextVariant;
}

function UnknownDate({ reason, variant }: { reason: string; variant?: TextVariant }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack>
      <Text variant={variant} color="textMuted">
        {t("restock.unknown")}
      </Text>
      <Caption>{reason}</Caption>
    </Stack>
  );
}

export function OrderByDate({ dates: { orderBy, runsOutOn }, variant }: DateProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  if (orderBy === null) {
    return (
      <UnknownDate
        variant={variant}
        reason={t(runsOutOn ? "restock.noLeadTime" : "restock.noSales")}
      />
    );
  }

  const dayCount = countDaysBetween(today, orderBy);
  if (dayCount <= 0) {
    return (
      <Stack>
        <Text variant={variant} color="danger">
          {t("restock.now")}
        </Text>
        {dayCount < 0 && <Caption>{t("restock.daysLate", { count: -dayCount })}</Caption>}
      </Stack>
    );
  }
  return (
    <Stack>
      <Text variant={variant}>{formatter.formatDate(orderBy)}</Text>
      <Caption>{t("restock.inDays", { count: dayCount })}</Caption>
    </Stack>
  );
}

export function RunOutDate({ dates, variant }: DateProps): ReactNode {
  const { runsOutOn, gaps, paceSource } = dates;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  if (runsOutOn === null) return <UnknownDate variant={variant} reason={t("restock.noSales")} />;
  return (
    <Stack>
      <Text variant={variant}>
        {runsOutOn <= today ? t("restock.now") : formatter.formatDate(runsOutOn)}
      </Text>
      {gaps[0] && (
        <Caption color="warning">{t("restock.gapDays", { count: gaps[0].dayCount })}</Caption>
      )}
      {paceSource !== "sales" && <Caption>{t(`restock.${paceSource}`)}</Caption>}
    </Stack>
  );
}
