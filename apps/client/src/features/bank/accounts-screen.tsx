import type { BankAccount } from "@iom/core/contract/bank-accounts";
import { formatAccountNumber } from "@iom/core/rules/bank-codes";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useQuery } from "../../data/use-query";
import { useNavigator } from "../../navigation/use-navigator";
import { Amount } from "../../ui/amount";
import { Columns } from "../../ui/columns";
import { useListExport } from "../../ui/download/use-export";
import { PlusIcon } from "../../ui/icons";
import type { Column } from "../../ui/list/columns";
import { Table } from "../../ui/list/table";
import { LoadingScreen } from "../../ui/loading-screen";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { useFormatter } from "../../ui/use-formatter";
import { BankAccountDialog } from "./account-dialog";
import { CashFigures } from "./cash-figures";
import { ConnectionSection } from "./connection-section";
import { useBankConnection } from "./use-bank-connection";
import { useStatementAction } from "./use-statement-action";

function useAccountColumns(): Column<BankAccount>[] {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return [
    { title: t("bank.account"), flex: 1.2, slot: "title", render: (row) => row.name },
    {
      title: t("bank.accountNumber"),
      flex: 2.6,
      slot: "subtitle",
      render: (row) => row.accountNumber && formatAccountNumber(row.accountNumber),
    },
    {
      title: t("bank.source"),
      width: 130,
      slot: "detail",
      render: (row) => t(row.isConnected ? "bank.fedByBank" : "bank.fedByFiles"),
    },
    {
      title: t("bank.lastLine"),
      width: 110,
      slot: "detail",
      render: (row) => row.lastLineOn && formatter.formatDate(row.lastLineOn),
    },
    {
      title: t("payments.balance"),
      width: 110,
      align: "right",
      slot: "value",
      render: ({ balance, currency }) =>
        balance ? <Amount value={balance} currency={currency} /> : currency,
    },
  ];
}

export function BankAccountsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery("listBankAccounts", {});
  const cash = useQuery("getCashSummary", {}).data;
  const connection = useBankConnection();
  const navigator = useNavigator();
  // In place of this screen, so that leaving the statement leads to its lines.
  const statementAction = {
    ...useStatementAction(),
    onPress: () => navigator.replace({ screen: "ImportStatement" }),
  };
  const columns = useAccountColumns();
  const listExport = useListExport("listBankAccounts", {});
  const [dialog, setDialog] = useState<{ accountId?: string } | null>(null);
  const accounts = query.data;
  if (!accounts) return <LoadingScreen title={t("bank.accounts")} query={query} />;

  const addAction = { label: t("bank.addAccount"), icon: PlusIcon, onPress: () => setDialog({}) };
  return (
    <Screen
      title={t("bank.accounts")}
      primaryAction={statementAction}
      actions={[accounts.length > 0 && listExport.action]}
    >
      {cash && <CashFigures cash={cash} />}
      <Columns aside={<ConnectionSection connection={connection} />}>
        <Section title={t("bank.accountList")} action={addAction}>
          <Table
            items={accounts}
            columns={columns}
            getTarget={(row) => () => setDialog({ accountId: row.id })}
            emptyText={t("bank.noAccounts")}
          />
        </Section>
      </Columns>
      {listExport.dialog}
      {dialog && (
        <BankAccountDialog
          account={accounts.find((account) => account.id === dialog.accountId)}
          onClose={() => setDialog(null)}
        />
      )}
    </Screen>
  );
}
