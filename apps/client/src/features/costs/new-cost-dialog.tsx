import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useQuery } from "../../data/use-query";
import { Dialog } from "../../ui/dialog";
import { QueryPlaceholder } from "../../ui/query-placeholder";
import { CostEntryDialog, type CostEntryDialogProps } from "./cost-entry-dialog";

/** The cost form, for a screen that has not loaded the owner's cost sheet. */
export function NewCostDialog(props: Omit<CostEntryDialogProps, "sheet" | "entry">): ReactNode {
  const { t } = useTranslation();
  const { containerId, importId } = props.owner;
  const sheet = useQuery(containerId === null ? "getImportCostSheet" : "getContainerCostSheet", {
    id: containerId ?? importId,
  });
  if (sheet.data) return <CostEntryDialog {...props} sheet={sheet.data} />;
  return (
    <Dialog title={t("costs.add")} onClose={props.onClose}>
      <QueryPlaceholder query={sheet} />
    </Dialog>
  );
}
