import type { CashCalendar } from "@iom/core/contract/cash-calendar";
import { toDecimal } from "@iom/core/money/decimal";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCanCall } from "../../data/member";
import { useQuery } from "../../data/use-query";
import type { Destination } from "../../navigation/routes";
import { Amount } from "../../ui/amount";
import { KeyFigure } from "../../ui/key-figures";
import { useFormatter } from "../../ui/use-formatter";

export function LowestWeekFigure({
  calendar,
  to,
}: {
  calendar: CashCalendar;
  to?: Destination;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const week = calendar.weeks.find(({ isLowest }) => isLowest);
  if (!week) return null;
  const { startsOn, closingBalance } = week;
  return (
    <KeyFigure
      label={t(calendar.opening ? "cashCalendar.lowest" : "cashCalendar.lowestChange")}
      note={t("cashCalendar.weekOf", { date: formatter.formatDay(startsOn) })}
      to={to}
    >
      <Amount
        variant="figure"
        color={toDecimal(closingBalance).lt(0) ? "danger" : "text"}
        value={closingBalance}
      />
    </KeyFigure>
  );
}

export function LowestWeekTile(): ReactNode {
  const canRead = useCanCall("getCashCalendar");
  const { data: calendar } = useQuery("getCashCalendar", canRead ? {} : null);
  return calendar && <LowestWeekFigure calendar={calendar} to={{ screen: "CashCalendar" }} />;
}
