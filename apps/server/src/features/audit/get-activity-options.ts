import type { InputOf, OutputOf } from "@iom/core/contract/api";
import { JOB_ACTORS, RecordKey } from "@iom/core/contract/audit";
import { LINK_KINDS } from "@iom/core/links";
import type { Context } from "../../context";
import { SHOWN_TABLES } from "./audited-tables";
import { describeMember } from "./describe-actor";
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

  function compareLabels(a: { label: string }, b: { label: string }): number {
    return a.label.localeCompare(b.label, input.language);
  }

  // Removed members are listed too, since their entries stay.
  const members = await ctx.db
    .selectFrom("users")
    .select(["id", "name", "email"])
    .where("joinedAt", "is not", null)
    .execute();
  const memberOptions = members.map((member) => ({
    value: member.id,
    label: describeMember(member),
  }));
  const kinds = [...SHOWN_TABLES].map(([value, table]) => ({ value, label: t(table.title) }));

  return {
    actors: [
      ...memberOptions.sort(compareLabels),
      ...LINK_KINDS.map((value) => ({ value, label: t(`audit.linkActors.${value}`) })),
      ...JOB_ACTORS.map((value) => ({ value, label: t(`audit.actors.${value}`) })),
    ],
    kinds: kinds.sort(compareLabels),
    recordName: key ? getRowName(key.entity, reader.rows.getRow(key), view) : null,
  };
}
