import { countDaysBetween, type CalendarDate } from "@iom/core/dates";
import { useTranslation } from "react-i18next";
import { useToday } from "../../data/member";
import { useFormatter } from "../../ui/use-formatter";

/** Gives "12 days late", or the due date while it has not passed. */
export function useDueText(): (dueOn: CalendarDate | null) => string | undefined {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  return (dueOn) => {
    if (dueOn === null) return undefined;
    const count = countDaysBetween(dueOn, today);
    if (count > 0) return t("payments.daysLate", { count });
    return t("payments.dueOn", { date: formatter.formatDate(dueOn) });
  };
}
