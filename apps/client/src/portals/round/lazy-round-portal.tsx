import { AppError } from "@iom/core/errors";
import type { ReactNode } from "react";
import useSWRImmutable from "swr/immutable";
import { useRefreshAfterWrites } from "../../data/query-cache";
import { QueryPlaceholder } from "../../ui/query-placeholder";
import type { RoundPortalProps } from "./use-offline-round";

interface LazyRoundPortalProps extends RoundPortalProps {
  name: "PickerPortal" | "DriverPortal";
}

/** Through SWR, so that a failed download is shown and retried. */
export function LazyRoundPortal({ name, roundId }: LazyRoundPortalProps): ReactNode {
  const {
    data: pages,
    error,
    mutate,
  } = useSWRImmutable("round-portals", () => import("./round-portals"));
  useRefreshAfterWrites(mutate);
  if (!pages) {
    return (
      error && <QueryPlaceholder query={{ data: pages, error: new AppError("unreachable") }} />
    );
  }
  const Page = pages[name];
  return <Page roundId={roundId} />;
}
