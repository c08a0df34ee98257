import type { TFunction } from "i18next";
import type { PortCountdown } from "../contract/port-countdowns";
import { addDays, countDaysBetween, type CalendarDate } from "../dates";
import type { Formatter } from "../format";
import { isOwed } from "./import-balance";

const PORT_STEPS = ["balance", "telex", "papers", "haulier"] as const;

/** Free days are calendar days, and the day of arrival is the first. */
export function getLastFreeDay(arrivalDate: CalendarDate, freeDays: number): CalendarDate {
  return addDays(arrivalDate, freeDays - 1);
}

/** The day that the container leaves is charged. */
export function countChargedDays(lastFreeDay: CalendarDate, exitDate: CalendarDate): number {
  return Math.max(countDaysBetween(lastFreeDay, exitDate), 0);
}

function describeOpenSteps(countdown: PortCountdown, t: TFunction): string {
  const isOpen = {
    balance: countdown.orders.some((order) => isOwed(order.balance)),
    telex: countdown.orders.some((order) => order.telexReleasedOn === null),
    papers: !countdown.hasPapers,
    haulier: countdown.pickupOn === null,
  };
  const steps = PORT_STEPS.filter((step) => isOpen[step]);
  if (steps.length === 0) return t("portCountdowns.ready");
  const names = steps.map((step) => t(`portCountdowns.stepNames.${step}`));
  return t("portCountdowns.toDo", { steps: names.join(", ") });
}

/** The same summary serves the alert, its email and the home screen. */
export function describePortCountdown(
  countdown: PortCountdown,
  t: TFunction,
  formatter: Formatter,
): string {
  const { freeTime, container } = countdown;
  const steps = describeOpenSteps(countdown, t);
  if (!freeTime) return steps;
  const isEstimated = freeTime.isProposed || container.arrivedOn === null;
  const key = isEstimated ? "portCountdowns.freeUntilEstimated" : "portCountdowns.freeUntil";
  return `${steps} ${t(key, { date: formatter.formatDate(freeTime.lastFreeDay) })}`;
}
