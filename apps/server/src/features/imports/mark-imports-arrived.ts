import { sql } from "kysely";
import type { Context } from "../../context";

/** Moves to `arrived` the imports in a container whose every lot is in one that has arrived. */
export async function markImportsArrived(ctx: Context, containerId: string): Promise<void> {
  await sql`
    with arrivals as (
      select import_id, max(arrived_on) as arrived_on
      from lots
      join import_lines on import_lines.id = lots.import_line_id
      left join containers on containers.id = lots.container_id
      where import_id in (select id from imports where status < 'arrived')
      group by import_id
      having bool_or(container_id = ${containerId}) and every(arrived_on is not null)
    ), updated as (
      update imports set status = 'arrived' where id in (select import_id from arrivals)
    )
    insert into import_stages (import_id, status, reached_on)
    select import_id, 'arrived', arrived_on from arrivals
  `.execute(ctx.db);
}
