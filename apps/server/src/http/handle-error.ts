import { AppError } from "@iom/core/errors";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { NoResultError } from "kysely";
import pg from "pg";
import { isOutage } from "./outages";

const UNIQUE_VIOLATION = "23505";
const FOREIGN_KEY_VIOLATION = "23503";
const INVALID_CHARACTER_CODES = ["22021", "22P05"];

/** The input field that each unique index protects. */
const FIELDS_BY_CONSTRAINT: Record<string, string> = {
  imports_ref_key: "ref",
  products_barcode_key: "barcode",
  products_sku_key: "sku",
};

function convertDatabaseError({ code = "", constraint = "" }: pg.DatabaseError): AppError {
  if (code === UNIQUE_VIOLATION) {
    const field = FIELDS_BY_CONSTRAINT[constraint];
    return new AppError("already_exists", {}, field ? { [field]: { code: "already_used" } } : {});
  }
  if (code === FOREIGN_KEY_VIOLATION) return new AppError("invalid_reference");
  return new AppError(INVALID_CHARACTER_CODES.includes(code) ? "invalid_input" : "internal");
}

export function toAppError(error: Error): AppError {
  if (error instanceof AppError) return error;
  // executeTakeFirstOrThrow found no row: it does not exist, or is another company's.
  if (error instanceof NoResultError) return new AppError("not_found");
  if (isOutage(error)) return new AppError("unreachable");
  if (error instanceof pg.DatabaseError) return convertDatabaseError(error);

  const { statusCode = 500 } = error as FastifyError;
  if (statusCode === 413) return new AppError("payload_too_large");
  return new AppError(statusCode < 500 ? "invalid_input" : "internal");
}

export function handleError(err: Error, request: FastifyRequest, reply: FastifyReply): void {
  const appError = toAppError(err);
  if (appError.code === "internal") request.log.error({ err }, "request failed");
  if (isOutage(err)) request.log.error({ err }, "request met an outage");
  reply.status(appError.status).send(appError.toJSON());
}
