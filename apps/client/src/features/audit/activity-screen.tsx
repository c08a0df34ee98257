import type { RequestOf } from "@iom/core/contract/api";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { usePagedQuery } from "../../data/use-paged-query";
import type { ActivityParams } from "../../navigation/routes";
import { useListExport } from "../../ui/download/use-export";
import { EmptyState } from "../../ui/empty-state";
import { SearchIcon, XIcon } from "../../ui/icons";
import { useListParams } from "../../ui/list/use-list-params";
import { QueryPlaceholder } from "../../ui/query-placeholder";
import { Screen } from "../../ui/screen";
import { useTheme } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";
import { ActivityFeed } from "./activity-feed";
import { ActivityFilters } from "./activity-filters";

const PAGE_SIZE = 30;

export function ActivityScreen(): ReactNode {
  const { t } = useTranslation();
  const { gutter } = useTheme();
  const { language } = useFormatter();
  const [params, setParams] = useListParams<ActivityParams>("listActivity");
  const input = { ...params, language, limit: PAGE_SIZE } as RequestOf<"listActivity">;
  const query = usePagedQuery("listActivity", input);
  const listExport = useListExport("listActivity", input, t("exports.listHint"));

  const clearAction = Object.values(params).some(Boolean) && {
    label: t("audit.filters.clear"),
    icon: XIcon,
    onPress: () =>
      setParams(Object.fromEntries(Object.keys(params).map((key) => [key, undefined]))),
  };
  const noResults = (
    <EmptyState icon={SearchIcon} title={t("common.noResults")} hint={t("audit.noResultsHint")} />
  );

  return (
    <Screen title={t("audit.title")} actions={[clearAction, listExport.action]} isFixed>
      <ActivityFilters params={params} onChange={setParams} />
      {listExport.dialog}
      {query.data?.length ? (
        <ActivityFeed
          key={JSON.stringify(params)}
          events={query.data}
          onEndReached={query.loadMore}
        />
      ) : (
        <View style={{ paddingHorizontal: gutter }}>
          {query.data ? noResults : <QueryPlaceholder query={query} />}
        </View>
      )}
    </Screen>
  );
}
