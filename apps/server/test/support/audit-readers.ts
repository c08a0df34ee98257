import { LIMITS } from "@iom/core/limits";

export function toSentence({ actor, predicate, recordName }) {
  return [actor, predicate, recordName].filter(Boolean).join(" ");
}

/** Without the actor, latest first. */
export function listPredicates({ items }) {
  return items.map((event) => toSentence({ ...event, actor: null }));
}

/** Every change of a record's history, latest event first. */
export async function listAllChanges(api, record) {
  const { items } = await api.listHistory({ ...record, limit: LIMITS.pageSize });
  const pages = await Promise.all(
    items.map(({ id }) => api.listHistoryChanges({ ...record, eventId: id })),
  );
  return pages.flatMap((page) => page.items);
}
