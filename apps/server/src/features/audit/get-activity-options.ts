import type { InputOf, OutputOf } from "@iom/core/contract/api";
import { JOB_ACTORS, RecordKey } from "@iom/core/contract/audit";
import { LINK_KINDS } from "@iom/core/links";
import type { Context } from "../../context";
import { SHOWN_TABLES } from "./audited-tables";
import { createLogReader, getRowName } from "./log-reader";

export async function getActivityOptions(
  ctx: Context,
  input: InputOf<"getActivityOptions">,
): Promise<OutputOf<"getActivityOptions">> {
  const record = RecordKey.safeParse(input).data;
  const key = record && { entity: record.kind, entityId: record.recordId };
  const reader = await createLogReader(ctx, input.language, key ? [key] : []);
  const view = reader.getView();
  const { t } = view;

  // Removed members are listed too, since their entries stay.
  const members = await ctx.db
    .selectFrom("users")
    .select(["id as value", "email as label"])
    .where("joinedAt", "is not", null)
    .orderBy("label")
    .execute();
  const kinds = [...SHOWN_TABLES].map(([value, table]) => ({ value, label: t(table.title) }));

  return {
    actors: [
      ...members,
      ...LINK_KINDS.map((value) => ({ value, label: t(`audit.linkActors.${value}`) })),
      ...JOB_ACTORS.map((value) => ({ value, label: t(`audit.actors.${value}`) })),
    ],
    kinds: kinds.sort((a, b) => a.label.localeCompare(b.label, input.language)),
    recordName: key ? getRowName(key.entity, reader.rows.getRow(key), view) : null,
  };
}
