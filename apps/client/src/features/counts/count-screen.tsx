import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useQuery } from "../../data/use-query";
import type { RouteProps } from "../../navigation/routes";
import { LoadingScreen } from "../../ui/loading-screen";
import { CountReview } from "./count-review";
import { CountSheet } from "./count-sheet";

/** The sheet while the count is in progress, then its result. */
export function CountScreen({ route }: RouteProps<"StockCount">): ReactNode {
  const { t } = useTranslation();
  const query = useQuery("getStockCount", { id: route.params.id });
  if (!query.data) return <LoadingScreen title={t("counts.one")} query={query} />;
  return query.data.postedOn === null ? (
    <CountSheet count={query.data} />
  ) : (
    <CountReview count={query.data} />
  );
}

export function ReviewCountScreen({ route }: RouteProps<"ReviewStockCount">): ReactNode {
  const { t } = useTranslation();
  const query = useQuery("getStockCount", { id: route.params.id });
  if (!query.data) return <LoadingScreen title={t("counts.review")} query={query} />;
  return <CountReview count={query.data} />;
}
