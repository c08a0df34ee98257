import type { RequestOf } from "@iom/core/contract/api";
import { getExportName, type ExportedListName } from "@iom/core/contract/exports";
import { useState, type ComponentProps, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Action } from "../action";
import { DownloadIcon } from "../icons";
import { DownloadDialog } from "./download-dialog";
import type { DownloadRequest } from "./use-download";

export interface Export {
  action: Required<Pick<Action, "label" | "icon" | "onPress">>;
  /** The caller renders it. */
  dialog: ReactNode;
}

export function useExport(props: Omit<ComponentProps<typeof DownloadDialog>, "onClose">): Export {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return {
    action: { label: t("exports.export"), icon: DownloadIcon, onPress: () => setIsOpen(true) },
    dialog: isOpen && <DownloadDialog {...props} onClose={() => setIsOpen(false)} />,
  };
}

/** Exports every row that the endpoint `name` lists for `input`. */
export function useListExport<Name extends ExportedListName>(
  name: Name,
  input: RequestOf<Name>,
  hint?: string,
): Export {
  const { t } = useTranslation();
  const request = { endpoint: getExportName(name), input } as DownloadRequest;
  return useExport({ title: t("exports.export"), hint, request });
}
