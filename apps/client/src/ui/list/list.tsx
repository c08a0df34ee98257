import type { InputOf, RequestOf } from "@iom/core/contract/api";
import type { ReactNode } from "react";
import { usePagedQuery, type ItemOf, type ListName } from "../../data/use-paged-query";
import { EmptyState, type EmptyStateProps } from "../empty-state";
import { QueryPlaceholder } from "../query-placeholder";
import { ScrollArea } from "../scroll-area";
import { Tabs, type Option } from "../tabs";
import { useTheme } from "../theme";
import { ExportButton } from "./export-button";
import { ListSearch } from "./list-search";
import { ListToolbar } from "./list-toolbar";
import { NoResults } from "./no-results";
import { useSelection, type BulkActions } from "./selection";
import { SelectionBar } from "./selection-bar";
import type { TableDefinition } from "./table";
import { useListParams } from "./use-list-params";
import { VirtualTable } from "./virtual-table";

type FilterOf<Name extends ListName> =
  InputOf<Name> extends { filter: infer Filter extends string } ? Filter : never;

interface ListProps<Name extends ListName> extends TableDefinition<ItemOf<Name>> {
  endpoint: Name;
  /** Sent with every request, such as the id of a parent record. */
  input?: Partial<RequestOf<Name>>;
  /** The first one is the default. */
  filters?: readonly Option<FilterOf<Name>>[];
  /** Beside the search field. */
  controls?: ReactNode;
  /** Called on Enter in the search field. True empties the field. */
  onSubmitSearch?: (search: string) => Promise<boolean>;
  /** Gives each row a checkbox, and shows these actions while some are ticked. */
  bulk?: BulkActions<ItemOf<Name>>;
  /** Puts a heading over each run of rows in the same group. */
  getGroup?: (item: ItemOf<Name>) => string;
  /** Shown when there is no record at all. */
  empty: EmptyStateProps;
}

/** A screen's list, with its search, filters, sorting, paging and states. Needs a fixed Screen. */
export function List<Name extends ListName>(props: ListProps<Name>): ReactNode {
  const { endpoint, input, filters = [], controls, onSubmitSearch, bulk, empty, ...table } = props;
  const { gutter } = useTheme();
  const [params, setParams] = useListParams(endpoint);
  const defaultFilter = filters[0]?.value;
  const filter = filters.find(({ value }) => value === params.filter)?.value ?? defaultFilter;
  const query = usePagedQuery(endpoint, { ...params, filter, ...input } as RequestOf<Name>);
  const { selection, selectionColumns } = useSelection(query.data ?? [], bulk);

  const isFiltered = Boolean(params.search ?? params.family) || filter !== defaultFilter;
  const emptyState = isFiltered ? <NoResults /> : <EmptyState {...empty} />;
  const searchField = (
    <ListSearch
      defaultValue={params.search}
      onChange={(search) => setParams({ search: search || undefined })}
      onSubmit={onSubmitSearch}
    />
  );

  return (
    <>
      <ListToolbar
        search={searchField}
        controls={
          <>
            {controls}
            <ExportButton query={query} />
          </>
        }
      >
        {filter !== undefined && (
          <Tabs<string>
            options={filters}
            value={filter}
            onChange={(value) => setParams({ filter: value })}
          />
        )}
      </ListToolbar>
      {query.data?.length ? (
        <VirtualTable
          items={query.data}
          order={params}
          onSort={setParams}
          onEndReached={query.loadMore}
          {...table}
          columns={[...selectionColumns, ...table.columns]}
        />
      ) : (
        <ScrollArea isRefreshable contentContainerStyle={{ paddingHorizontal: gutter }}>
          {query.data ? emptyState : <QueryPlaceholder query={query} />}
        </ScrollArea>
      )}
      {bulk && <SelectionBar selection={selection} bulk={bulk} />}
    </>
  );
}
