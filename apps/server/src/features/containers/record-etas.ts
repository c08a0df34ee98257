import type { EtaSource } from "@iom/core/contract/containers";
import type { CalendarDate } from "@iom/core/dates";
import { sql } from "kysely";
import type { Context } from "../../context";
import { insertRows } from "../../db/records";

interface ContainerEta {
  containerId: string;
  /** Null clears that source's ETA, so that the next one in precedence applies. */
  eta: CalendarDate | null;
}

/** The one way to set an ETA. A changed date also goes in its container's ETA history. */
export async function recordEtas(
  ctx: Context,
  source: EtaSource,
  etas: readonly ContainerEta[],
): Promise<void> {
  if (etas.length === 0) return;
  const column = sql.ref(`${source}Eta`);
  const containerIds = etas.map(({ containerId }) => containerId);
  const dates = etas.map(({ eta }) => eta);
  const { rows: changed } = await sql<ContainerEta>`
    update containers set ${column} = report.eta
    from unnest(${containerIds}::uuid[], ${dates}::date[]) report (container_id, eta)
    where id = report.container_id and ${column} is distinct from report.eta
    returning report.container_id, report.eta
  `.execute(ctx.db);
  const history = changed.flatMap(({ containerId, eta }) =>
    eta === null ? [] : [{ containerId, source, eta }],
  );
  await insertRows(ctx, "containerEtas", history);
}
