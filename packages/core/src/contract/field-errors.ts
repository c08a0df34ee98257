import type { z } from "zod";
import {
  AppError,
  FIELD_ERROR_CODES,
  type ErrorParams,
  type FieldError,
  type FieldErrorCode,
  type FieldErrors,
} from "../errors";

/** Options that make a zod check report one of our field error codes. */
export function toIssue(
  code: FieldErrorCode,
  params?: ErrorParams,
): { error: FieldErrorCode; params?: ErrorParams } {
  return { error: code, params };
}

function isBlank(value: unknown): boolean {
  return value === null || value === undefined || value === "";
}

function toFieldError(issue: z.core.$ZodIssue): FieldError {
  if (isBlank(issue.input)) return { code: "required" };

  const ownCode = FIELD_ERROR_CODES.find((code) => code === issue.message);
  if (ownCode) return { code: ownCode, params: issue.code === "custom" ? issue.params : undefined };

  switch (issue.code) {
    case "invalid_type":
      return { code: ["int", "number"].includes(issue.expected) ? "invalid_integer" : "invalid" };
    case "too_small":
      if (issue.origin === "array") return { code: "no_lines" };
      return { code: "too_small", params: { minimum: Number(issue.minimum) } };
    case "too_big": {
      const params = { maximum: Number(issue.maximum) };
      if (issue.origin === "array") return { code: "too_many_lines", params };
      return { code: issue.origin === "string" ? "too_long" : "too_large", params };
    }
    case "invalid_union": {
      // The first option of a restricted field is its value's own schema.
      const firstIssue = issue.errors[0]?.[0];
      return firstIssue ? toFieldError(firstIssue) : { code: "invalid" };
    }
    default:
      return { code: "invalid" };
  }
}

/** The first error of each field. `error` must come from a parse with `reportInput`. */
export function toFieldErrors(error: z.ZodError, parentPath: PropertyKey[] = []): FieldErrors {
  const fields: FieldErrors = {};
  for (const issue of error.issues) {
    fields[[...parentPath, ...issue.path].join(".")] ??= toFieldError(issue);
  }
  return fields;
}

/** Validates for forms and for the server alike. Throws `invalid_input` with each field's error. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return result.data;
  throw new AppError("invalid_input", {}, toFieldErrors(result.error));
}
