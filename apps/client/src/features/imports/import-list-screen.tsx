import { IMPORT_STATUSES } from "@iom/core/lifecycles/import-lifecycle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ShipIcon } from "../../ui/icons";
import { List } from "../../ui/list/list";
import { Screen } from "../../ui/screen";
import { useScanAction } from "../proformas/use-scan-action";
import { useImportTable } from "./use-import-table";

export function ImportListScreen(): ReactNode {
  const { t } = useTranslation();
  const scanAction = useScanAction();
  const table = useImportTable();
  return (
    <Screen title={t("imports.title")} primaryAction={scanAction} isFixed>
      <List
        endpoint="listImports"
        filters={[
          { value: "all", label: t("common.all") },
          ...IMPORT_STATUSES.map((value) => ({ value, label: t(`imports.status.${value}`) })),
        ]}
        empty={{ icon: ShipIcon, title: t("imports.empty"), hint: t("imports.emptyHint") }}
        {...table}
      />
    </Screen>
  );
}
