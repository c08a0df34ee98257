import type { OutputOf, RequestOf } from "@iom/core/contract/api";
import { isWrite } from "@iom/core/contract/endpoint";
import { PORTAL_ROUTES } from "@iom/core/contract/portal-routes";
import { buildUrl, sendRequest } from "@iom/core/contract/transport";
import type { AppError } from "@iom/core/errors";
import { randomUUID } from "expo-crypto";
import type { ImageSource } from "expo-image";
import { createContext, use, useMemo } from "react";
import useSWR, { type SWRConfiguration } from "swr";
import { isRetryableError, refreshQueries, useRefreshAfterWrites } from "../data/query-cache";
import type { Query } from "../data/use-query";
import { getLinkOrigin } from "../platform/connection";

type PortalEndpointName = keyof typeof PORTAL_ROUTES;

export const LinkTokenContext = createContext("");

type PortalRequest = <Name extends PortalEndpointName>(
  name: Name,
  fields: Omit<RequestOf<Name>, "token">,
  idempotencyKey?: string,
) => Promise<OutputOf<Name>>;

/** Calls through a link, without the back office's schemas or session. */
export async function callPortal<Name extends PortalEndpointName>(
  token: string,
  name: Name,
  fields: Omit<RequestOf<Name>, "token">,
  idempotencyKey?: string,
): Promise<OutputOf<Name>> {
  const route = PORTAL_ROUTES[name];
  const connection = { baseUrl: getLinkOrigin(token), headers: {} };
  const key = isWrite(route) ? (idempotencyKey ?? randomUUID()) : undefined;
  return (await sendRequest(connection, route, { ...fields, token }, key)) as OutputOf<Name>;
}

/**
 * Calls through the portal's link. A write then refetches what is on screen, also after a refusal,
 * which means that the screen was outdated.
 */
export function usePortalRequest(): PortalRequest {
  const token = use(LinkTokenContext);
  return async (name, fields, idempotencyKey) => {
    try {
      return await callPortal(token, name, fields, idempotencyKey);
    } finally {
      if (isWrite(PORTAL_ROUTES[name])) await refreshQueries();
    }
  };
}

export function usePortalQuery<Name extends PortalEndpointName>(
  name: Name,
  fields: Omit<RequestOf<Name>, "token">,
  options?: Pick<SWRConfiguration, "keepPreviousData" | "refreshInterval">,
): Query<OutputOf<Name>> {
  const sendPortalRequest = usePortalRequest();
  const { data, error, mutate } = useSWR<OutputOf<Name>, AppError>(
    [name, { ...fields, token: use(LinkTokenContext) }],
    () => sendPortalRequest(name, fields),
    { ...options, shouldRetryOnError: isRetryableError },
  );
  useRefreshAfterWrites(mutate);
  return { data, error };
}

export function usePortalImage(key: string | null): ImageSource | null {
  const token = use(LinkTokenContext);
  return useMemo(() => {
    if (key === null) return null;
    const path = buildUrl(PORTAL_ROUTES.getPortalImage.path, { token, key });
    return { uri: getLinkOrigin(token) + path };
  }, [token, key]);
}
