import type { InputOf, RequestOf } from "@iom/core/contract/api";
import { LIMITS } from "@iom/core/limits";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { usePagedQuery, type ItemOf, type ListName } from "../../data/use-paged-query";
import { EmptyState, type EmptyStateProps } from "../empty-state";
import { SearchIcon } from "../icons";
import { SearchInput } from "../input";
import { QueryPlaceholder } from "../query-placeholder";
import { Tabs, type Option } from "../tabs";
import { createStyles, SPACE } from "../theme";
import type { TableDefinition } from "./table";
import { useListParams } from "./use-list-params";
import { VirtualTable } from "./virtual-table";

type FilterOf<Name extends ListName> =
  InputOf<Name> extends { filter: infer Filter extends string } ? Filter : never;

interface ListProps<Name extends ListName> extends TableDefinition<ItemOf<Name>> {
  endpoint: Name;
  /** The first one is the default. */
  filters?: readonly Option<FilterOf<Name>>[];
  /** Shown when there is no record at all. */
  empty: EmptyStateProps;
}

/** A screen's list, with its search, filters, sorting, paging and states. Needs a fixed Screen. */
export function List<Name extends ListName>({
  endpoint,
  filters = [],
  empty,
  ...table
}: ListProps<Name>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [params, setParams] = useListParams(endpoint);
  const defaultFilter = filters[0]?.value;
  const filter = params.filter ?? defaultFilter;
  const query = usePagedQuery(endpoint, { ...params, filter } as RequestOf<Name>);

  const isFiltered = Boolean(params.search) || filter !== defaultFilter;
  const noResults = {
    icon: SearchIcon,
    title: t("common.noResults"),
    hint: t("common.noResultsHint"),
  };

  return (
    <>
      <View style={styles.toolbar}>
        <View style={styles.search}>
          <SearchInput
            defaultValue={params.search}
            maxLength={LIMITS.nameLength}
            onChangeText={(search) => setParams({ search: search || undefined })}
          />
        </View>
        {filter !== undefined && (
          <Tabs<string>
            options={filters}
            value={filter}
            onChange={(value) => setParams({ filter: value })}
          />
        )}
      </View>
      {query.data?.length ? (
        <VirtualTable
          items={query.data}
          order={params}
          onSort={setParams}
          onEndReached={query.loadMore}
          {...table}
        />
      ) : (
        <View style={styles.placeholder}>
          {query.data ? (
            <EmptyState {...(isFiltered ? noResults : empty)} />
          ) : (
            <QueryPlaceholder query={query} />
          )}
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, gutter, isWide }) => ({
  toolbar: {
    flexDirection: isWide ? "row-reverse" : "column",
    alignItems: isWide ? "flex-end" : "stretch",
    justifyContent: "space-between",
    columnGap: SPACE.lg,
    marginHorizontal: gutter,
    borderBottomWidth: 1,
    borderColor: colors.text,
  },
  search: { width: isWide ? 220 : "100%", paddingBottom: isWide ? SPACE.sm : SPACE.xs },
  placeholder: { paddingHorizontal: gutter },
}));
