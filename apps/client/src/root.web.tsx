import { parseLinkUrl } from "@iom/core/links";
import { Root as BackOfficeRoot } from "./root.back-office";
import { Root as PortalRoot } from "./root.portal";

/** Expo's development server has a single bundle. In production, the server makes this choice. */
export const Root = parseLinkUrl(location.pathname) ? PortalRoot : BackOfficeRoot;
