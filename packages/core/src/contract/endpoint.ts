import type { z } from "zod";
import type { LinkKind } from "../links";
import type { Permission } from "../permissions";

export type HttpMethod = "GET" | "POST" | "PUT" | "DELETE";

/**
 * Who may call an endpoint: anyone, anyone signed in (with or without a company), a member of a
 * company who has all the listed permissions, or the holder of a link.
 */
export type Access = "public" | "signedIn" | readonly Permission[] | LinkAccess;

/** The `:token` of the endpoint's path must be that of a valid link of one of these kinds. */
export interface LinkAccess {
  linkKinds: readonly LinkKind[];
}

export function isLinkAccess(access: Access): access is LinkAccess {
  return typeof access === "object" && "linkKinds" in access;
}

export function listRequiredPermissions(access: Access): readonly Permission[] {
  return typeof access === "string" || isLinkAccess(access) ? [] : access;
}

export const ANY_MEMBER = [] as const;

export interface Endpoint {
  summary: string;
  method: HttpMethod;
  /** Marks a POST that only reads, because its input is too large for a query string. */
  isReadOnly?: true;
  path: string;
  access: Access;
  /** Not offered while the server is unreachable, because its outcome matters at once. */
  isOnlineOnly?: true;
  /** Marks a `Download` of any size, which the server writes as the client reads it. */
  isStreamed?: true;
  /** For a JSON body that may exceed `LIMITS.jsonBodyBytes`. */
  bodyLimitBytes?: number;
  /**
   * One object for the whole request. Fields named in `path` travel there. The others travel in
   * the JSON body, or in the query for GET. A `bytes` field is sent as the raw body instead.
   */
  input: z.ZodObject;
  output: z.ZodType;
}

export function defineEndpoints<const Endpoints extends Record<string, Endpoint>>(
  endpoints: Endpoints,
): Endpoints {
  return endpoints;
}

export function isWrite(endpoint: Pick<Endpoint, "method" | "isReadOnly">): boolean {
  return endpoint.method !== "GET" && !endpoint.isReadOnly;
}

export const PATH_PARAMETER_PATTERN = /:(\w+)/g;

export function listPathParameters(path: string): string[] {
  return (path.match(PATH_PARAMETER_PATTERN) ?? []).map((parameter) => parameter.slice(1));
}
