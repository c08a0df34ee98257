import { z } from "zod";
import { ContainerSummary } from "./containers";
import { ANY_MEMBER, defineEndpoints } from "./endpoint";
import { ById, DateText, Id, NoInput, Saved } from "./fields";

export const PortAlert = z.object({
  id: Id,
  eta: DateText,
  /** The date announced before, when this alert is a delay. */
  previousEta: DateText.nullable(),
  container: ContainerSummary,
});
export type PortAlert = z.output<typeof PortAlert>;

export const dailyCheckEndpoints = defineEndpoints({
  runDailyChecks: {
    summary:
      "Track the vessels and send the port alerts that are due, without waiting for the job.",
    method: "POST",
    path: "/api/daily-checks",
    access: ["owner"],
    isOnlineOnly: true,
    input: NoInput,
    output: z.object({ alertCount: z.int(), trackingFailureCount: z.int() }),
  },
  listPortAlerts: {
    summary: "List the port alerts that still hold and were not dismissed.",
    method: "GET",
    path: "/api/port-alerts",
    access: ANY_MEMBER,
    input: NoInput,
    output: z.array(PortAlert),
  },
  dismissPortAlert: {
    summary: "Stop showing a port alert in the app.",
    method: "POST",
    path: "/api/port-alerts/:id/dismissal",
    access: ["owner"],
    input: ById,
    output: Saved,
  },
});
