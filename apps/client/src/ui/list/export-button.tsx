import type { RequestOf } from "@iom/core/contract/api";
import { isExportedList, type ExportedListName } from "@iom/core/contract/exports";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { PagedQuery } from "../../data/use-paged-query";
import { Button, IconButton } from "../button";
import { useListExport } from "../download/use-export";

interface ListExportButtonProps {
  name: ExportedListName;
  input: RequestOf<ExportedListName>;
  hasLabel?: boolean;
}

function ListExportButton({ name, input, hasLabel }: ListExportButtonProps): ReactNode {
  const { t } = useTranslation();
  const { action, dialog } = useListExport(name, input, t("exports.listHint"));
  return (
    <>
      {hasLabel ? <Button variant="quiet" {...action} /> : <IconButton {...action} />}
      {dialog}
    </>
  );
}

interface ExportButtonProps {
  query: PagedQuery<unknown>;
  hasLabel?: boolean;
}

/** Exports every page of the list that `query` shows. */
export function ExportButton({ query: { name, input }, hasLabel }: ExportButtonProps): ReactNode {
  return isExportedList(name) && <ListExportButton name={name} input={input} hasLabel={hasLabel} />;
}
