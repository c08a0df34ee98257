/** A request or a record whose endpoint is only known at run time. */
export type Fields = Record<string, unknown>;

export function isObject(value: unknown): value is Fields {
  return typeof value === "object" && value !== null;
}

/** Whether `record` shows a change that the server does not have. */
export function isUnsent(record: unknown): boolean {
  return isObject(record) && record.isUnsent === true;
}
