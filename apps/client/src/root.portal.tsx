import { parseLinkUrl } from "@iom/core/links";
import type { ReactNode } from "react";
import { Portal } from "./portals/portal";

const link = parseLinkUrl(location.pathname);

/** The root of the portals' web bundle. */
export function Root(): ReactNode {
  return link && <Portal link={link} />;
}
