import type { CostSheet } from "@iom/core/contract/costs";
import { sumDecimals } from "@iom/core/money/decimal";
import { isHidden } from "@iom/core/permissions";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Amount } from "../../ui/amount";
import { EmptyNote } from "../../ui/empty-state";
import { LedgerRow } from "../../ui/ledger-row";
import { Stack } from "../../ui/stack";
import { Caption } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";
import { CostEntryDialog } from "./cost-entry-dialog";
import type { CostOwner } from "./cost-owner";
import { useEntryDetails } from "./use-entry-details";

interface CostEntriesProps {
  sheet: CostSheet;
  owner: CostOwner;
  emptyText: string;
}

/** The bills entered on a container, or on an import alone. */
export function CostEntries({ sheet, owner, emptyText }: CostEntriesProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getDetails = useEntryDetails(sheet);
  const [editedId, setEditedId] = useState<string | null>(null);

  if (isHidden(sheet.entries)) return <EmptyNote>{t("common.hidden")}</EmptyNote>;
  const entries = sheet.entries.filter((entry) => entry.containerId === owner.containerId);
  const editedEntry = entries.find((entry) => entry.id === editedId);
  if (entries.length === 0) return <EmptyNote>{emptyText}</EmptyNote>;

  return (
    <>
      {entries.map((entry) => {
        const { label, conversion, sharing } = getDetails(entry);
        return (
          <LedgerRow
            key={entry.id}
            label={t(`costs.type.${entry.type}`)}
            details={[label, formatter.formatDate(entry.billedOn), sharing, conversion]}
            onPress={entry.supplierPaymentId ? undefined : () => setEditedId(entry.id)}
          >
            <Stack align="flex-end">
              <Amount value={entry.cost} />
              {entry.isEstimate && <Caption color="warning">{t("costs.estimate")}</Caption>}
            </Stack>
          </LedgerRow>
        );
      })}
      <LedgerRow
        label={t("common.total")}
        details={[sheet.lines.length === 0 && t("costs.unshared")]}
        isStrong
      >
        <Amount variant="strong" value={sumDecimals(entries.map((entry) => entry.cost))} />
      </LedgerRow>
      {editedEntry && (
        <CostEntryDialog
          sheet={sheet}
          owner={owner}
          entry={editedEntry}
          onClose={() => setEditedId(null)}
        />
      )}
    </>
  );
}
