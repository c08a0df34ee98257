import { AppError } from "@iom/core/errors";
import { useEffect, type ComponentType, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Observable } from "../data/observable";
import { useRefreshAfterWrites } from "../data/query-cache";
import { useObservable } from "../data/use-observable";
import type { Query } from "../data/use-query";
import { DashboardScreen } from "../features/dashboard/dashboard-screen";
import { LoadingScreen } from "../ui/loading-screen";
import type { RouteName } from "./routes";
import type { Screens } from "./screens";

const screensQuery = new Observable<Query<Screens>>({ data: undefined, error: undefined });

/** Downloads the lazy chunk that holds every screen but Home. */
export async function loadScreens(): Promise<void> {
  const data = (await import("./screens").catch(() => undefined))?.SCREENS;
  if (screensQuery.getValue().data) return;
  screensQuery.setValue({ data, error: data ? undefined : new AppError("unreachable") });
}

function PendingScreen({ query }: { query: Query<Screens> }): ReactNode {
  const { t } = useTranslation();
  // These two retry a download that has failed.
  useEffect(() => void loadScreens(), []);
  useRefreshAfterWrites(loadScreens);
  return <LoadingScreen title={t("common.loading")} query={query} />;
}

export function getScreenContent(name: RouteName): ComponentType {
  if (name === "Home") return DashboardScreen;
  return function LazyScreen(props) {
    const query = useObservable(screensQuery);
    if (!query.data) return <PendingScreen query={query} />;
    const Content = query.data[name] as ComponentType;
    return <Content {...props} />;
  };
}
