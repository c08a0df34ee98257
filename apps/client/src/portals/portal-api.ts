import type { OutputOf, RequestOf } from "@iom/core/contract/api";
import { PORTAL_ROUTES } from "@iom/core/contract/portal-routes";
import { buildUrl, sendRequest } from "@iom/core/contract/transport";
import type { AppError } from "@iom/core/errors";
import type { ImageSource } from "expo-image";
import { createContext, use, useMemo } from "react";
import useSWR from "swr";
import { useRefreshAfterWrites } from "../data/query-cache";
import type { Query } from "../data/use-query";
import { getConnection } from "../platform/connection";

type PortalEndpointName = keyof typeof PORTAL_ROUTES;

export const LinkTokenContext = createContext("");

/** Reads through the portal's link, without the back office's schemas or session. */
export function usePortalQuery<Name extends PortalEndpointName>(
  name: Name,
  fields: Omit<RequestOf<Name>, "token">,
): Query<OutputOf<Name>> {
  const input = { ...fields, token: use(LinkTokenContext) };

  async function fetchOutput(): Promise<OutputOf<Name>> {
    const connection = { ...getConnection(), headers: {} };
    return (await sendRequest(connection, PORTAL_ROUTES[name], input)) as OutputOf<Name>;
  }

  const { data, error, mutate } = useSWR<OutputOf<Name>, AppError>([name, input], fetchOutput, {
    shouldRetryOnError: ({ status }) => status >= 500,
  });
  useRefreshAfterWrites(mutate);
  return { data, error };
}

export function usePortalImage(key: string | null): ImageSource | null {
  const token = use(LinkTokenContext);
  return useMemo(() => {
    if (key === null) return null;
    const path = buildUrl(PORTAL_ROUTES.getPortalImage.path, { token, key });
    return { uri: getConnection().baseUrl + path };
  }, [token, key]);
}
