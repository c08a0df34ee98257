import { LIMITS } from "@iom/core/limits";
import pLimit, { type LimitFunction } from "p-limit";
import { runInSnapshot, type Context, type Scope } from "../context";
import { sendStreamedFile } from "./downloads";
import type { PublicContext, StreamedFile } from "./handler";

const serverQueue = pLimit(LIMITS.exportsPerServer);
const queuesByCompany = new Map<string, LimitFunction>();

/** A stream holds a database connection until its last byte, so only a few may run at once. */
function runQueued(companyId: string, work: () => Promise<void>): Promise<void> {
  const companyQueue = queuesByCompany.get(companyId) ?? pLimit(LIMITS.exportsPerCompany);
  queuesByCompany.set(companyId, companyQueue);
  return companyQueue(() => serverQueue(work));
}

/** Sends the file that `openFile` returns, reading all of it from one snapshot. */
export function streamInScope(
  { services, reply }: PublicContext,
  scope: Scope,
  openFile: (ctx: Context) => Promise<StreamedFile>,
): Promise<void> {
  // A client that stops reading must not keep its connection from the pool.
  reply.raw.setTimeout(LIMITS.exportIdleSeconds * 1000, () => reply.raw.socket?.resetAndDestroy());

  return runQueued(scope.company.id, async () => {
    if (reply.raw.destroyed) return;
    await runInSnapshot(services, scope, async (ctx) =>
      sendStreamedFile(reply, await openFile(ctx)),
    );
  });
}
