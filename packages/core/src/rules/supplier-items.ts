import { getRequired, groupBy } from "../collections";
import { LIMITS } from "../limits";

interface SupplierItem {
  supplierCode?: string | null;
  description?: string | null;
}

/** Punctuation counts: 1.5L is not 15L. */
function normalizeItemText(text: string | null | undefined): string {
  return (text ?? "").toUpperCase().replace(/\s/g, "").slice(0, LIMITS.itemKeyLength);
}

/**
 * Gives each line the key under which its supplier's item is remembered. That is its code, unless
 * it has none or shares it with other goods (sizes, colours): the description is then part of it.
 * Look `fullKey` up first, because the code may have been shared in an earlier order.
 */
export function keySupplierItems<Line extends SupplierItem>(
  lines: readonly Line[],
): { itemKey: string; fullKey: string; line: Line }[] {
  const items = lines.map((line) => ({
    line,
    code: normalizeItemText(line.supplierCode),
    description: normalizeItemText(line.description),
  }));
  const itemsByCode = groupBy(items, (item) => item.code);

  return items.map(({ line, code, description }) => {
    const isCodeEnough =
      code !== "" &&
      getRequired(itemsByCode, code).every((item) => item.description === description);
    const fullKey = `${code} ${description}`;
    return { line, fullKey, itemKey: isCodeEnough ? code : fullKey };
  });
}
