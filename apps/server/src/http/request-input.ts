import type { Endpoint } from "@iom/core/contract/endpoint";
import { parseInput } from "@iom/core/contract/field-errors";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { parseBulkInput } from "./parse-bulk-input";
import { ensureStorableText } from "./storable-text";

type Fields = Record<string, unknown>;

const RequestBody = z.looseObject({}).optional();

/** A query string has only text. Text that does not convert is left for validation to refuse. */
function convertQueryValue(schema: unknown, value: unknown): unknown {
  if (schema instanceof z.ZodDefault || schema instanceof z.ZodNullable) {
    return convertQueryValue(schema.unwrap(), value);
  }
  if (schema instanceof z.ZodNumber) return z.coerce.number().safeParse(value).data ?? value;
  if (schema instanceof z.ZodBoolean) return z.stringbool().safeParse(value).data ?? value;
  return value;
}

/** Merges query, body and path into the endpoint's one input object, and validates it. */
export async function readRequestInput(
  endpoint: Endpoint,
  request: FastifyRequest,
): Promise<Fields> {
  const query = Object.entries(request.query as Fields).map(([key, value]) => [
    key,
    convertQueryValue(endpoint.input.shape[key], value),
  ]);
  const body = Buffer.isBuffer(request.body) ? { bytes: request.body } : request.body;
  const fields = {
    ...Object.fromEntries(query),
    ...parseInput(RequestBody, body),
    ...(request.params as Fields),
  };
  if (endpoint.bodyLimitBytes !== undefined) return parseBulkInput(endpoint.input, fields);

  const input = parseInput(endpoint.input, fields);
  ensureStorableText(input);
  return input;
}
