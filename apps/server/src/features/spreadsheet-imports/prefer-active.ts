/** Among records of one name, an archived one counts only when no active one has that name. */
export function preferActive<Item extends { isArchived: boolean }>(
  namesakes: readonly Item[],
): readonly Item[] {
  const active = namesakes.filter((item) => !item.isArchived);
  return active.length > 0 ? active : namesakes;
}
