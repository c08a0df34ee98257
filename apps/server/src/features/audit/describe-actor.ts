import { JOB_ACTORS } from "@iom/core/contract/audit";
import { LINK_KINDS } from "@iom/core/links";
import type { RowKey } from "./audited-tables";
import type { View } from "./declaration";
import type { Entry } from "./read-entries";

/** The label that `resolveLink` gives its actor. */
const LINK_ACTOR_PATTERN = /^\w+ link ([\da-f-]{36})$/;

/** The member or the link that wrote the entry. */
export function findActorKey({ userId, actor }: Entry): RowKey | undefined {
  if (userId) return { entity: "users", entityId: userId };
  const linkId = LINK_ACTOR_PATTERN.exec(actor)?.[1];
  return linkId ? { entity: "links", entityId: linkId } : undefined;
}

/** Members choose their own names, so only the email tells them apart. */
export function describeMember({ name, email }: { name?: string | null; email: string }): string {
  return name ? `${name} (${email})` : email;
}

export function describeActor(entry: Entry, view: View): string {
  const key = findActorKey(entry);
  if (!key) {
    const job = JOB_ACTORS.find((name) => name === entry.actor);
    return view.t(`audit.actors.${job ?? "database"}`);
  }

  const row = view.getRow(key.entity, key.entityId);
  const linkKind = LINK_KINDS.find((kind) => kind === row.kind);
  if (!linkKind) return describeMember({ name: row.name, email: row.email ?? entry.actor });
  return view.t(`audit.actors.${linkKind}`, {
    name: view.getRow("stores", row.store_id).name,
    number: view.getRow("rounds", row.round_id).number,
  });
}
