import { z } from "zod";
import { LIMITS } from "../limits";
import { ContainerSummary } from "./containers";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import {
  ById,
  CalendarDateInput,
  CurrencyCode,
  DateText,
  DecimalText,
  Id,
  NoInput,
  NonNegativeAmount,
  optional,
  Saved,
} from "./fields";
import { restricted } from "./restricted";
import { PAYMENT_RIGHTS } from "./supplier-payments";

export const PortTerms = z.object({
  freeDays: z.int().min(0).max(LIMITS.forecastDays),
  /** In base currency. */
  dailyCharge: restricted(["costs"], optional(NonNegativeAmount)),
});

const PortOrder = z.object({
  id: Id,
  ref: z.string(),
  supplierName: z.string(),
  currency: CurrencyCode,
  balance: restricted(PAYMENT_RIGHTS, DecimalText),
  telexReleasedOn: DateText.nullable(),
});
export type PortOrder = z.output<typeof PortOrder>;

/** `isProposed` marks a value taken from the last container, until this one's is typed. */
export const PortCountdown = z.object({
  container: ContainerSummary,
  /** The real arrival, or else the ETA. */
  startsOn: DateText,
  orders: z.array(PortOrder),
  hasPapers: z.boolean(),
  /** The day that the haulier is booked for. */
  pickupOn: DateText.nullable(),
  leftPortOn: DateText.nullable(),
  freeTime: z
    .object({
      freeDays: z.int(),
      isProposed: z.boolean(),
      lastFreeDay: DateText,
      /** From today, or from the day that it left. Negative once the last free day is past. */
      daysLeft: z.int(),
    })
    .nullable(),
  charge: restricted(
    ["costs"],
    z.object({ dailyCharge: DecimalText, isProposed: z.boolean(), total: DecimalText }).nullable(),
  ),
});
export type PortCountdown = z.output<typeof PortCountdown>;

export const portCountdownEndpoints = defineEndpoints({
  listPortCountdowns: {
    summary: "List the containers that are due or in port, with what is left to do for each.",
    method: "GET",
    path: "/api/port-countdowns",
    access: ANY_MEMBER,
    input: NoInput,
    output: z.array(PortCountdown),
  },
  getPortCountdown: {
    summary:
      "Get a container's countdown. Null unless it is due, in port, or marked as having left.",
    method: "GET",
    path: "/api/containers/:id/countdown",
    access: ANY_MEMBER,
    input: ById,
    output: z.object({ countdown: PortCountdown.nullable() }),
  },
  setPortTerms: {
    summary: "Set a container's free days at port, and the charge for each day beyond them.",
    method: "PUT",
    path: "/api/containers/:id/port-terms",
    access: ANY_MEMBER,
    input: PortTerms.extend({ id: Id }),
    output: Saved,
  },
  setPortPapers: {
    summary: "Say whether the customs broker has a container's papers.",
    method: "PUT",
    path: "/api/containers/:id/papers",
    access: ANY_MEMBER,
    input: ById.extend({ hasPapers: z.boolean() }),
    output: Saved,
  },
  setPortPickup: {
    summary: "Set or clear the day that a haulier is booked for.",
    method: "PUT",
    path: "/api/containers/:id/pickup",
    access: ANY_MEMBER,
    input: ById.extend({ pickupOn: optional(CalendarDateInput) }),
    output: Saved,
  },
  setPortExit: {
    summary: "Set or clear the day that an arrived container left the port.",
    method: "PUT",
    path: "/api/containers/:id/port-exit",
    access: ANY_MEMBER,
    input: ById.extend({ leftPortOn: optional(CalendarDateInput) }),
    output: Saved,
  },
});
