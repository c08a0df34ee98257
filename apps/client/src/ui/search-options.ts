import { toComparisonKey } from "@iom/core/text";

/** Matches in a label come before matches in a detail, because Enter picks the first. */
export function searchOptions<Option extends { label: string; detail?: string }>(
  options: readonly Option[],
  search: string,
): Option[] {
  const searchKey = toComparisonKey(search);
  const isMatch = (text = ""): boolean => toComparisonKey(text).includes(searchKey);
  return [
    ...options.filter(({ label }) => isMatch(label)),
    ...options.filter(({ label, detail }) => !isMatch(label) && isMatch(detail)),
  ];
}
