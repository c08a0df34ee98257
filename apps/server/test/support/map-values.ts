import { Id } from "@iom/core/contract/fields";

/** Copies `input` with each leaf value replaced by `replace(value, key)`. */
export function mapLeaves(input, replace, key = "") {
  if (Array.isArray(input)) return input.map((item) => mapLeaves(item, replace, key));
  if (input?.constructor !== Object) return replace(input, key);
  return Object.fromEntries(
    Object.entries(input).map(([name, child]) => [name, mapLeaves(child, replace, name)]),
  );
}

/** Copies `input` with each UUID replaced by `replace(uuid, index)`. */
export function mapIds(input, replace) {
  let index = 0;
  return mapLeaves(input, (value) =>
    Id.safeParse(value).success ? replace(value, index++) : value,
  );
}

export function listIds(input) {
  const ids: string[] = [];
  mapIds(input, (id) => ids.push(id));
  return ids;
}
