import type { ReactNode } from "react";
import type { Query } from "../data/use-query";
import { QueryPlaceholder } from "./query-placeholder";
import { Screen } from "./screen";

interface LoadingScreenProps {
  title: string;
  query: Query<unknown>;
}

/** Stands in for a screen whose record is loading, or has failed to. */
export function LoadingScreen({ title, query }: LoadingScreenProps): ReactNode {
  return (
    <Screen title={title}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
