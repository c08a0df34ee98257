import { AppError } from "@iom/core/errors";
import type { ReactNode } from "react";
import useSWRImmutable from "swr/immutable";
import { useRefreshAfterWrites } from "../../data/query-cache";
import { QueryPlaceholder } from "../../ui/query-placeholder";

/** Through SWR, so that a failed download is shown and retried. */
export function LazyRoundPortal({ name }: { name: "PickerPortal" | "DriverPortal" }): ReactNode {
  const {
    data: pages,
    error,
    mutate,
  } = useSWRImmutable("round-portals", () => import("./round-portals"));
  useRefreshAfterWrites(mutate);
  if (!pages)
    return (
      error && <QueryPlaceholder query={{ data: pages, error: new AppError("unreachable") }} />
    );
  const Page = pages[name];
  return <Page />;
}
