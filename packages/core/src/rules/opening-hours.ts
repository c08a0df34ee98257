import type { ClockTime } from "../dates";

export interface OpeningHours {
  opensAt: ClockTime | null;
  closesAt: ClockTime | null;
}

export function isOutsideHours(time: ClockTime, { opensAt, closesAt }: OpeningHours): boolean {
  const isBeforeOpening = opensAt !== null && time < opensAt;
  const isAfterClosing = closesAt !== null && time >= closesAt;
  const closesNextDay = opensAt !== null && closesAt !== null && closesAt <= opensAt;
  return closesNextDay ? isBeforeOpening && isAfterClosing : isBeforeOpening || isAfterClosing;
}

export function formatHours({ opensAt, closesAt }: OpeningHours): string | null {
  return opensAt === null && closesAt === null ? null : `${opensAt ?? "…"}–${closesAt ?? "…"}`;
}
