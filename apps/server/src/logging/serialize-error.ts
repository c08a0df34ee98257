import pg from "pg";
import { redactText } from "./redact-text";

interface SerializedError {
  type: string;
  message: string;
  code?: string;
  stack?: string;
}

/** PostgreSQL quotes parameters and rows in an error's message, detail and context. */
function describeDatabaseError(error: pg.DatabaseError): string {
  const names = [error.routine, error.table, error.column, error.constraint].filter(Boolean);
  return `SQLSTATE ${error.code} (${names.join(", ")})`;
}

/** The messages of `error` and of its causes, safe to log. */
export function describeError(error: unknown, redact = redactText): string {
  if (error instanceof pg.DatabaseError) return describeDatabaseError(error);
  if (!(error instanceof Error)) return redact(String(error));
  const message = redact(error.message || error.name);
  return error.cause ? `${message}: ${describeError(error.cause, redact)}` : message;
}

/** Copies named fields only, since libraries attach requests, headers and rows to their errors. */
export function serializeError(error: unknown): SerializedError {
  const message = describeError(error);
  if (!(error instanceof Error)) return { type: typeof error, message };

  const { code, stack = "" } = error as NodeJS.ErrnoException;
  const lines = stack.replace(error.message, "").split("\n");
  const frames = lines.filter((line) => line.startsWith("    at "));
  return { type: error.constructor.name, message, code, stack: frames.join("\n") };
}
