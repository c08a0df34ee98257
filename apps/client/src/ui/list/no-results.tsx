import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../empty-state";
import { SearchIcon } from "../icons";

/** The empty state of a search or a filter. */
export function NoResults(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={SearchIcon} title={t("common.noResults")} hint={t("common.noResultsHint")} />
  );
}
