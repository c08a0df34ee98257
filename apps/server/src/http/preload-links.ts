import { endpoints } from "@iom/core/contract/api";
import { FIRST_PRODUCT_COUNT } from "@iom/core/contract/portal-routes";
import { buildUrl } from "@iom/core/contract/transport";
import type { LinkAddress } from "@iom/core/links";

// Only requests that the page always makes as it starts: a later one would get an outdated response.
function listFirstRequests(link: LinkAddress | null): string[] {
  if (!link) return [endpoints.getSession.path];
  const { kind, token } = link;
  const portalUrl = buildUrl(endpoints.getPortal.path, { token });
  if (kind !== "store") return [portalUrl];
  const fields = { token, limit: FIRST_PRODUCT_COUNT };
  return [portalUrl, buildUrl(endpoints.getStoreCatalogue.path, fields)];
}

/** The Link header that makes a browser fetch a page's first data while its script downloads. */
export function buildPreloadHeader(link: LinkAddress | null): string {
  return listFirstRequests(link)
    .map((url) => `<${url}>; rel=preload; as=fetch; crossorigin`)
    .join(", ");
}
