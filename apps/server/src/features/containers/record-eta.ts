import type { EtaSource } from "@iom/core/contract/containers";
import type { CalendarDate } from "@iom/core/dates";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";

interface EtaReport {
  containerIds: readonly string[];
  source: EtaSource;
  /** Null clears that source's ETA, so that the next one in precedence applies. */
  eta: CalendarDate | null;
}

/** The one way to set an ETA. A changed date also goes in its container's ETA history. */
export async function recordEta(
  ctx: Context,
  { containerIds, source, eta }: EtaReport,
): Promise<void> {
  const column = `${source}Eta` as const;
  const changed = await ctx.db
    .updateTable("containers")
    .set(column, eta)
    .where("id", "=", anyOf(containerIds))
    .where(column, "is distinct from", eta)
    .returning("id")
    .execute();
  if (changed.length === 0 || eta === null) return;
  const history = changed.map(({ id }) => ({ containerId: id, source, eta }));
  await ctx.db.insertInto("containerEtas").values(history).execute();
}
