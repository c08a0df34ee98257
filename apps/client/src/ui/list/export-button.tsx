import { getExportName, isExportedList } from "@iom/core/contract/exports";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { PagedQuery } from "../../data/use-paged-query";
import { Button, IconButton } from "../button";
import { DownloadDialog } from "../download/download-dialog";
import type { DownloadRequest } from "../download/use-download";
import { DownloadIcon } from "../icons";

interface ExportButtonProps {
  query: PagedQuery<unknown>;
  hasLabel?: boolean;
}

/** Exports every page of the list that `query` shows. */
export function ExportButton({ query: { name, input }, hasLabel }: ExportButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!isExportedList(name)) return null;

  const action = { label: t("exports.export"), icon: DownloadIcon, onPress: () => setIsOpen(true) };
  return (
    <>
      {hasLabel ? <Button variant="quiet" {...action} /> : <IconButton {...action} />}
      {isOpen && (
        <DownloadDialog
          title={action.label}
          hint={t("exports.listHint")}
          request={{ endpoint: getExportName(name), input } as DownloadRequest}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
