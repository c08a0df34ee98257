import { z } from "zod";
import { LIMITS } from "../limits";

export const DEFAULT_PAGE_SIZE = 50;

/** Each list extends this with its `sort` keys and filters. No key sorts by a restricted field. */
export const PageQuery = z.object({
  search: z.string().trim().max(LIMITS.nameLength).default(""),
  direction: z.enum(["asc", "desc"]).default("asc"),
  offset: z.int32().min(0).default(0),
  limit: z.int().min(1).max(LIMITS.pageSize).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof PageQuery>;

/** For a list with a fixed direction. */
export const SearchQuery = PageQuery.omit({ direction: true });

/** For a list with neither search nor sorting. */
export const PageRange = PageQuery.pick({ offset: true, limit: true });

export const ArchiveFilter = z.enum(["active", "archived"]).default("active");

export interface Page<Item> {
  items: Item[];
  nextOffset: number | null;
}

export function definePage<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextOffset: z.ZodNullable<z.ZodInt> }> {
  return z.object({ items: z.array(item), nextOffset: z.int().nullable() });
}
