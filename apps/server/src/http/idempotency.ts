import { createHash } from "node:crypto";
import { Id } from "@iom/core/contract/fields";
import { IDEMPOTENCY_HEADER } from "@iom/core/contract/transport";
import { AppError } from "@iom/core/errors";
import type { FastifyRequest } from "fastify";
import type { Context } from "../context";

/** A form on another site cannot set this header, so requiring it also prevents CSRF. */
export function getIdempotencyKey(request: FastifyRequest): string {
  const key = Id.safeParse(request.headers[IDEMPOTENCY_HEADER]).data;
  if (!key) throw new AppError("idempotency_key_required");
  return key;
}

function hashRequest(ctx: Context, { method, url, body }: FastifyRequest): Buffer {
  return createHash("sha256")
    .update(JSON.stringify([ctx.actor.label, method, url]))
    .update(Buffer.isBuffer(body) ? body : JSON.stringify(body ?? null))
    .digest();
}

/** Runs `write` once per key, and answers a repeat with the first response. */
export async function runIdempotently(
  ctx: Context,
  request: FastifyRequest,
  write: () => Promise<unknown>,
): Promise<unknown> {
  const id = getIdempotencyKey(request);
  const requestHash = hashRequest(ctx, request);

  // A concurrent repeat waits on this insert until the first transaction ends.
  const inserted = await ctx.db
    .insertInto("idempotencyKeys")
    .values({ id, requestHash })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();

  if (!inserted) {
    const first = await ctx.db
      .selectFrom("idempotencyKeys")
      .select(["requestHash", "response"])
      .where("id", "=", id)
      .executeTakeFirstOrThrow();
    if (!first.requestHash.equals(requestHash)) throw new AppError("idempotency_key_reused");
    return first.response;
  }

  const response = await write();
  await ctx.db
    .updateTable("idempotencyKeys")
    .set({ response: JSON.stringify(response) })
    .where("id", "=", id)
    .execute();
  return response;
}
