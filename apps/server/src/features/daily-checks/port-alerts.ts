import type { PortAlert } from "@iom/core/contract/daily-checks";
import type { Saved } from "@iom/core/contract/fields";
import type { CalendarDate } from "@iom/core/dates";
import { sql } from "kysely";
import type { Context } from "../../context";
import { updateRecord } from "../../db/records";

/** The latest date that an alert has announced for a container. */
export const announcedEta = sql<CalendarDate>`(
  select max(eta) from port_alerts where container_id = containers.id
)`;

/** An alert holds until its container arrives or is delayed. It shows the current ETA. */
export async function listPortAlerts(ctx: Context): Promise<PortAlert[]> {
  const rows = await ctx.db
    .selectFrom("portAlerts as alert")
    .innerJoin("containers", "containers.id", "alert.containerId")
    .selectAll("containers")
    .select(["alert.id as alertId", "previousEta"])
    .where("arrivedOn", "is", null)
    .where("isDismissed", "=", false)
    .where("alert.eta", "=", announcedEta)
    .whereRef("containers.eta", "<=", "alert.eta")
    .$narrowType<{ eta: CalendarDate }>()
    .orderBy("containers.eta")
    .execute();

  return rows.map(({ alertId, previousEta, ...container }) => {
    const isDelayed = previousEta !== null && previousEta < container.eta;
    return {
      id: alertId,
      eta: container.eta,
      previousEta: isDelayed ? previousEta : null,
      container,
    };
  });
}

export function dismissPortAlert(ctx: Context, id: string): Promise<Saved> {
  return updateRecord(ctx, "portAlerts", { id, isDismissed: true });
}
