import { parseLinkUrl } from "@iom/core/links";
import { use, type ReactNode } from "react";
import { Portal } from "./portals/portal";

/** The back office is one lazy chunk, which a portal's visitor never downloads. */
async function loadPage(): Promise<ReactNode> {
  const link = parseLinkUrl(location.pathname);
  if (link) return <Portal link={link} />;
  const { BackOffice } = await import("./back-office");
  return <BackOffice />;
}

// Started before the first render, so that the download does not wait for it.
const page = loadPage();

export function Root(): ReactNode {
  return use(page);
}
