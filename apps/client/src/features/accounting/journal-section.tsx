import type { AccountTotal, Period } from "@iom/core/contract/accounting";
import { LEDGER_ACCOUNT_NUMBERS } from "@iom/core/rules/ledger-accounts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DownloadSection } from "../../ui/download/download-section";
import { EmptyNote } from "../../ui/empty-state";
import { Stack } from "../../ui/stack";
import { Status } from "../../ui/status";
import { Caption } from "../../ui/text";
import { sumRows, TotalsTable, type TotalsRow } from "./totals-table";

interface JournalSectionProps {
  period: Period;
  accountTotals: readonly AccountTotal[];
}

export function JournalSection({ period, accountTotals }: JournalSectionProps): ReactNode {
  const { t } = useTranslation();
  const rows = accountTotals.map(({ account, debit, credit }): TotalsRow => ({
    label: LEDGER_ACCOUNT_NUMBERS[account],
    detail: t(`accounting.accounts.${account}`),
    amounts: [debit, credit],
  }));
  const [debit, credit] = sumRows(rows);
  const isBalanced = debit.eq(credit);

  return (
    <DownloadSection
      title={t("accounting.journal")}
      request={{ endpoint: "exportJournal", input: period }}
    >
      {rows.length === 0 ? (
        <EmptyNote>{t("accounting.noEntries")}</EmptyNote>
      ) : (
        <Stack gap="sm">
          <TotalsTable
            headings={[t("accounting.account"), t("accounting.debit"), t("accounting.credit")]}
            rows={rows}
          />
          <Status
            tone={isBalanced ? "success" : "danger"}
            label={t(isBalanced ? "accounting.balanced" : "accounting.unbalanced")}
          />
          <Caption>{t("accounting.journalHint")}</Caption>
        </Stack>
      )}
    </DownloadSection>
  );
}
