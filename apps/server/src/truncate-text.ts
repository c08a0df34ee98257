const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** At most `maxLength` UTF-16 code units. PostgreSQL refuses JSON that holds half of a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, "");
}
