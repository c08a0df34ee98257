import { createHash } from "node:crypto";
import { Id, Saved } from "@iom/core/contract/fields";
import { ATTEMPT_HEADER, IDEMPOTENCY_HEADER } from "@iom/core/contract/transport";
import { MINUTE_MS } from "@iom/core/dates";
import { AppError } from "@iom/core/errors";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { runInScope, type Context, type Scope } from "../context";
import { updateRecord } from "../db/records";
import { toAppError } from "./handle-error";
import type { PublicContext } from "./handler";

const Attempt = z.coerce.number().int();

/** No request stays in transit longer. It bounds the wait of a device whose clock was set back. */
const MAX_TRANSIT_MS = 15 * MINUTE_MS;

interface KeyClaim {
  id: string;
  requestHash: Buffer;
  attempt: number | undefined;
  /** As JSON. It is stored with the key, which saves a statement while the write holds its locks. */
  expectedResponse: string;
}

/** A form on another site cannot set this header, so requiring it also prevents CSRF. */
export function getIdempotencyKey(request: FastifyRequest): string {
  const key = Id.safeParse(request.headers[IDEMPOTENCY_HEADER]).data;
  if (!key) throw new AppError("idempotency_key_required");
  return key;
}

function hashRequest({ actor }: Scope, { method, url, body }: FastifyRequest): Buffer {
  return createHash("sha256")
    .update(JSON.stringify([actor.label, method, url]))
    .update(Buffer.isBuffer(body) ? body : JSON.stringify(body ?? null))
    .digest();
}

/**
 * Takes a key that is unused, or whose refused attempt came before this one. A concurrent repeat
 * waits on this insert until the first transaction ends.
 */
async function claimKey(
  ctx: Context,
  { id, requestHash, expectedResponse, attempt = Number.MAX_SAFE_INTEGER }: KeyClaim,
  refusedAttempt: number | null = null,
): Promise<boolean> {
  const row = { id, requestHash, refusedAttempt, response: expectedResponse, createdAt: ctx.now };
  const transitStart = new Date(ctx.now.getTime() - MAX_TRANSIT_MS);
  const claimed = await ctx.db
    .insertInto("idempotencyKeys")
    .values(row)
    .onConflict((conflict) =>
      conflict
        .columns(["companyId", "id"])
        .doUpdateSet(row)
        .where("idempotencyKeys.refusedAttempt", "is not", null)
        .where((eb) =>
          eb.or([
            eb("idempotencyKeys.refusedAttempt", "<", attempt),
            eb("idempotencyKeys.createdAt", "<", transitStart),
          ]),
        ),
    )
    .returning("id")
    .executeTakeFirst();
  return claimed !== undefined;
}

async function getFirstResponse(ctx: Context, { id, requestHash }: KeyClaim): Promise<unknown> {
  const first = await ctx.db
    .selectFrom("idempotencyKeys")
    .select(["requestHash", "response", "refusedAttempt"])
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  // An outdated copy. A caller that still waits for it makes a new attempt.
  if (first.refusedAttempt !== null) throw new AppError("unreachable");
  if (!first.requestHash.equals(requestHash)) throw new AppError("idempotency_key_reused");
  return first.response;
}

async function writeOnce(
  ctx: Context,
  claim: KeyClaim,
  write: (ctx: Context) => Promise<unknown>,
): Promise<unknown> {
  if (!(await claimKey(ctx, claim))) return getFirstResponse(ctx, claim);
  const response = await write(ctx);
  const json = JSON.stringify(response);
  if (json !== claim.expectedResponse) {
    await updateRecord(ctx, "idempotencyKeys", { id: claim.id, response: json });
  }
  return response;
}

/** Commits `write` once per key, and answers a repeat with the first response. */
export async function runIdempotently(
  { services, request }: PublicContext,
  scope: Scope,
  write: (ctx: Context) => Promise<unknown>,
): Promise<unknown> {
  const attempt = Attempt.safeParse(request.headers[ATTEMPT_HEADER]).data;
  const claim = {
    id: getIdempotencyKey(request),
    requestHash: hashRequest(scope, request),
    attempt,
    // A creation answers with the id that the client chose.
    expectedResponse: JSON.stringify(Saved.safeParse(request.body).data ?? null),
  };
  try {
    return await runInScope(services, scope, (ctx) => writeOnce(ctx, claim, write));
  } catch (error) {
    if (attempt === undefined || toAppError(error as Error).status >= 500) throw error;
    // Unless the refusal is stored, a copy still in transit could succeed after it was reported.
    if (await runInScope(services, scope, (ctx) => claimKey(ctx, claim, attempt))) throw error;
    return runInScope(services, scope, (ctx) => getFirstResponse(ctx, claim));
  }
}
