import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { PagedQuery } from "../../data/use-paged-query";
import { Button } from "../button";
import { QueryPlaceholder } from "../query-placeholder";
import { Row } from "../stack";
import { ExportButton } from "./export-button";
import { Table, type TableDefinition } from "./table";

interface PagedTableProps<Item> extends TableDefinition<Item> {
  query: PagedQuery<Item>;
  emptyText: string;
}

export function PagedTable<Item extends { id: string }>({
  query,
  ...table
}: PagedTableProps<Item>): ReactNode {
  const { t } = useTranslation();
  if (!query.data) return <QueryPlaceholder query={query} />;
  return (
    <>
      <Table items={query.data} {...table} />
      {query.data.length > 0 && (
        <Row justify={query.hasMore ? "space-between" : "flex-end"}>
          {query.hasMore && (
            <Button variant="quiet" label={t("common.showMore")} onPress={query.loadMore} />
          )}
          <ExportButton query={query} hasLabel />
        </Row>
      )}
    </>
  );
}
