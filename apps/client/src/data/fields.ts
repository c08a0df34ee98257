/** A request or a record whose endpoint is only known at run time. */
export type Fields = Record<string, unknown>;

export function isObject(value: unknown): value is Fields {
  return typeof value === "object" && value !== null;
}

/** Whether `record` shows a change that the server does not have. */
export function isUnsent(record: unknown): boolean {
  return isObject(record) && record.isUnsent === true;
}

/** Whether `record` was built from its unsent creation, and so lacks what the server adds. */
export function isLocalOnly(record: unknown): boolean {
  return isObject(record) && record.isLocalOnly === true;
}
