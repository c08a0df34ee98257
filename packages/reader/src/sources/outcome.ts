import { DocumentError, type DocumentErrorReason } from "./document-error";

/** A result or an error as plain data: an error loses its class between threads or WebViews. */
export type Outcome<Value> =
  { value: Value } | { message: string; reason: DocumentErrorReason | null };

export async function captureOutcome<Value>(
  task: () => Value | Promise<Value>,
): Promise<Outcome<Value>> {
  try {
    return { value: await task() };
  } catch (error) {
    if (error instanceof DocumentError) return { message: error.message, reason: error.reason };
    return { message: String(error), reason: null };
  }
}

export function unwrapOutcome<Value>(outcome: Outcome<Value>): Value {
  if ("value" in outcome) return outcome.value;
  const { reason, message } = outcome;
  throw reason ? new DocumentError(reason, message) : new Error(message);
}
