import type { EtaSource } from "@iom/core/contract/containers";
import type { CalendarDate } from "@iom/core/dates";
import type { Context } from "../../context";

export interface EtaReport {
  containerId: string;
  source: EtaSource;
  /** Null clears that source's ETA, so that the next one in precedence applies. */
  eta: CalendarDate | null;
}

/** The one way to set an ETA. A changed date also goes in the container's ETA history. */
export async function recordEta(
  ctx: Context,
  { containerId, source, eta }: EtaReport,
): Promise<void> {
  const column = `${source}Eta` as const;
  const changed = await ctx.db
    .updateTable("containers")
    .set(column, eta)
    .where("id", "=", containerId)
    .where(column, "is distinct from", eta)
    .returning("id")
    .executeTakeFirst();
  if (!changed || eta === null) return;
  await ctx.db.insertInto("containerEtas").values({ containerId, source, eta }).execute();
}
