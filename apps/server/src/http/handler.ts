import type { Session } from "@iom/core/contract/auth";
import type { Endpoint, LinkAccess } from "@iom/core/contract/endpoint";
import type { FastifyReply, FastifyRequest } from "fastify";
import type { z } from "zod";
import type { Context, LinkContext, Services } from "../context";

/** For the few endpoints that run before a company is known. */
export interface PublicContext {
  services: Services;
  request: FastifyRequest;
  reply: FastifyReply;
}

export interface SessionContext extends PublicContext {
  session: Session & { id: string };
}

interface UnscopedContexts {
  public: PublicContext;
  signedIn: SessionContext;
}

type ScopedContext<Access> = Access extends LinkAccess ? LinkContext : Context;

type ContextFor<Access> = Access extends keyof UnscopedContexts
  ? UnscopedContexts[Access]
  : ScopedContext<Access>;

/** What the handler of an `isStreamed` endpoint returns. `chunks` may query until it ends. */
export interface StreamedFile {
  name: string;
  contentType: string;
  chunks: AsyncIterable<Uint8Array | string>;
}

/** A handler whose endpoint has no output returns nothing. */
type ResultFor<Output> = [Output] extends [null] ? void : Output;

/** One handler for each endpoint of a feature's contract. */
export type Routes<Endpoints extends Record<string, Endpoint>> = {
  [Name in keyof Endpoints]: (
    ctx: ContextFor<Endpoints[Name]["access"]>,
    input: z.output<Endpoints[Name]["input"]>,
  ) => Promise<
    Endpoints[Name] extends { isStreamed: true }
      ? StreamedFile
      : ResultFor<z.output<Endpoints[Name]["output"]>>
  >;
};
