import { isLinkAccess, isWrite, type Endpoint } from "@iom/core/contract/endpoint";
import { AppError } from "@iom/core/errors";
import {
  assertPermissions,
  runInScope,
  type Context,
  type Link,
  type LinkContext,
  type Scope,
} from "../context";
import { resolveLink } from "../features/auth/resolve-link";
import { authenticateRequest } from "../features/auth/sessions";
import type { PublicContext, SessionContext, StreamedFile } from "./handler";
import { createFigureGuard } from "./hidden-figures";
import { getIdempotencyKey, runIdempotently } from "./idempotency";
import { readRequestInput } from "./request-input";
import { streamInScope } from "./stream-runner";

type AnyContext = PublicContext | SessionContext | Context | LinkContext;

type RequestScope = Scope & { link?: Link };

export type AnyHandler = (ctx: AnyContext, input: unknown) => Promise<unknown>;

/** The path of every request: authenticate, authorise, validate, scope, run once, hide figures. */
export function createEndpointRunner(
  endpoint: Endpoint,
  handler: AnyHandler,
): (ctx: PublicContext) => Promise<unknown> {
  const { access } = endpoint;
  const figureGuard = createFigureGuard(endpoint);

  // Parsing drops every field that the contract does not declare.
  async function callHandler(ctx: AnyContext, input: unknown): Promise<unknown> {
    return endpoint.output.parse((await handler(ctx, input)) ?? null);
  }

  async function readAllowedInput({ request }: PublicContext, { actor }: Scope): Promise<unknown> {
    if (Array.isArray(access)) assertPermissions(actor, access);
    const input = await readRequestInput(endpoint, request);
    figureGuard.assertWritable(actor, input);
    return input;
  }

  function runInTransaction(publicContext: PublicContext, scope: RequestScope): Promise<unknown> {
    // Inside `runIdempotently`, so that a change of rights cannot refuse a committed write's repeat.
    const runHandler = async (ctx: Context): Promise<unknown> =>
      callHandler({ ...ctx, ...scope }, await readAllowedInput(publicContext, scope));
    return isWrite(endpoint)
      ? runIdempotently(publicContext, scope, runHandler)
      : runInScope(publicContext.services, scope, runHandler);
  }

  async function callInScope(publicContext: PublicContext, scope: RequestScope): Promise<unknown> {
    if (endpoint.isStreamed) {
      const input = await readAllowedInput(publicContext, scope);
      return streamInScope(
        publicContext,
        scope,
        (ctx) => handler(ctx, input) as Promise<StreamedFile>,
      );
    }
    return figureGuard.hideFigures(scope.actor, await runInTransaction(publicContext, scope));
  }

  return async (publicContext) => {
    const { request } = publicContext;
    if (isWrite(endpoint)) getIdempotencyKey(request);
    if (access === "public") {
      return callHandler(publicContext, await readRequestInput(endpoint, request));
    }
    if (isLinkAccess(access)) {
      return callInScope(publicContext, await resolveLink(publicContext, access));
    }

    const session = await authenticateRequest(publicContext);
    if (access === "signedIn") {
      return callHandler({ ...publicContext, session }, await readRequestInput(endpoint, request));
    }

    const { member } = session;
    if (!member) throw new AppError("forbidden");
    const actor = { userId: member.id, label: session.email, permissions: member.permissions };
    return callInScope(publicContext, { company: member.company, actor });
  };
}
