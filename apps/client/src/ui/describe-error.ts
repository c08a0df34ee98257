import { AppError, type ErrorBody, type FieldError } from "@iom/core/errors";
import { i18n } from "@iom/core/locales/i18n";

export function describeErrorBody({ code, params }: ErrorBody): string {
  return i18n.t(`errors.${code}`, { replace: params });
}

export function describeError(error: unknown): string {
  return describeErrorBody(error instanceof AppError ? error : new AppError("internal"));
}

export function describeFieldError({ code, params }: FieldError): string {
  return i18n.t(`fields.${code}`, { replace: params });
}
