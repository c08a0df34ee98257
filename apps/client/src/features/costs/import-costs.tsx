import type { CostSheet } from "@iom/core/contract/costs";
import { isHidden } from "@iom/core/permissions";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PlusIcon } from "../../ui/icons";
import { Section } from "../../ui/section";
import { CostEntries } from "./cost-entries";
import { CostEntryDialog } from "./cost-entry-dialog";

/** The bills that one import bears alone, in whatever container it travels. */
export function ImportCosts({
  importId,
  sheet,
}: {
  importId: string;
  sheet: CostSheet;
}): ReactNode {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const owner = { containerId: null, importId };
  if (isHidden(sheet.entries)) return null;
  return (
    <Section
      title={t("costs.importCosts")}
      action={{ label: t("costs.add"), icon: PlusIcon, onPress: () => setIsAdding(true) }}
    >
      <CostEntries sheet={sheet} owner={owner} emptyText={t("costs.noImportCosts")} />
      {isAdding && (
        <CostEntryDialog sheet={sheet} owner={owner} onClose={() => setIsAdding(false)} />
      )}
    </Section>
  );
}
