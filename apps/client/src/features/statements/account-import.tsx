import { BankAccountFields, type BankAccount } from "@iom/core/contract/bank-accounts";
import { Id, optional } from "@iom/core/contract/fields";
import type { Currency } from "@iom/core/money/currency";
import type { AccountStatement } from "@iom/reader/statements/statement";
import { formatAccountNumber } from "@iom/core/rules/bank-codes";
import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { api } from "../../data/api";
import { useCompany, useDisabledReason } from "../../data/member";
import { refreshQueries } from "../../data/query-cache";
import { writes } from "../../data/writes";
import { Banner } from "../../ui/banner";
import { Columns } from "../../ui/columns";
import { SelectField } from "../../ui/form/select-field";
import { CurrencyField } from "../../ui/form/standard-fields";
import { TextField } from "../../ui/form/text-field";
import { useForm } from "../../ui/form/use-form";
import { Screen, type ScreenProps } from "../../ui/screen";
import { Section } from "../../ui/section";
import { useTheme } from "../../ui/theme";
import type { Option } from "../../ui/tabs";
import { isOtherAccount, listPossibleAccounts } from "./match-account";
import { StatementLines, StatementTotals } from "./statement-preview";

const DestinationFields = z.object({ bankAccountId: Id, newAccount: optional(BankAccountFields) });

interface AccountImportProps extends ScreenProps {
  format: string;
  statement: AccountStatement;
  /** Null when the file names none: the lines are then in the chosen account's currency. */
  printedCurrency: Currency | null;
  accounts: readonly BankAccount[];
  onImported: (addedLineCount: number) => void;
}

/** The number tells apart accounts of one name: the wrong one would hold every line a second time. */
function toAccountOption({ id, name, accountNumber }: BankAccount): Option<string> {
  const detail = accountNumber === null ? undefined : formatAccountNumber(accountNumber);
  return { value: id, label: name, detail };
}

/** The preview of one account's lines, with the choice of the account that they go to. */
export function AccountImport(props: AccountImportProps): ReactNode {
  const { format, statement, printedCurrency, accounts, onImported, children, ...screen } = props;
  const { accountNumber } = statement;
  const { t } = useTranslation();
  const { isWide } = useTheme();
  const { baseCurrency } = useCompany();
  const [newId] = useState(randomUUID);
  const candidates = accounts.filter(({ currency }) => currency === (printedCurrency ?? currency));
  const [suggestion, ...otherMatches] = listPossibleAccounts(candidates, accountNumber);
  const blankAccount = {
    name: accountNumber
      ? t("statements.numberedAccount", { digits: accountNumber.slice(-4) })
      : t("statements.currentAccount"),
    currency: printedCurrency ?? baseCurrency,
    accountNumber,
  };

  const form = useForm({
    schema: DestinationFields,
    initialValues: suggestion
      ? {
          bankAccountId:
            otherMatches.length === 0 && !suggestion.isConnected ? suggestion.id : null,
        }
      : { bankAccountId: newId, newAccount: blankAccount },
    onSubmit: importLines,
  });
  const { control } = form;
  const values = useWatch({ control });
  const account = candidates.find(({ id }) => id === values.bankAccountId);
  const currency = account?.currency ?? values.newAccount?.currency ?? blankAccount.currency;

  async function importLines({
    bankAccountId,
    newAccount,
  }: z.output<typeof DestinationFields>): Promise<void> {
    if (newAccount && !account)
      await writes.createBankAccount({ ...newAccount, id: bankAccountId });
    // Not through the outbox, which returns no response: the file is still there to pick again.
    const lines = statement.lines.map((line) => ({ ...line, currency }));
    const { addedLineCount } = await api.importBankLines({ bankAccountId, format, lines });
    await refreshQueries();
    onImported(addedLineCount);
  }

  function getWarning(chosen: BankAccount): string | undefined {
    if (isOtherAccount(chosen, accountNumber))
      return t("statements.otherAccount", { accountNumber });
    return chosen.isConnected ? t("statements.connectedAccount") : undefined;
  }

  function resetNewAccount(): void {
    form.setValue("newAccount", form.getValues("bankAccountId") === newId ? blankAccount : null);
  }

  const destination = (
    <Section title={t("statements.account")} isPadded>
      <SelectField
        control={control}
        name="bankAccountId"
        label={t("statements.importInto")}
        warning={account && getWarning(account)}
        options={[
          ...candidates.map(toAccountOption),
          { value: newId, label: t("statements.newAccount") },
        ]}
        onSelect={resetNewAccount}
      />
      {values.newAccount && !account && (
        <>
          <TextField control={control} name="newAccount.name" label={t("common.name")} />
          <CurrencyField
            control={control}
            name="newAccount.currency"
            isReadOnly={printedCurrency !== null}
          />
          <TextField
            control={control}
            name="newAccount.accountNumber"
            kind="code"
            label={t("suppliers.bank.accountNumber")}
            isOptional
          />
        </>
      )}
    </Section>
  );
  const importAction = {
    label: t("statements.importLines", { count: statement.lines.length }),
    onPress: form.submit,
    disabledReason: useDisabledReason("importBankLines"),
  };
  return (
    <Screen
      {...screen}
      primaryAction={importAction}
      notice={form.errorText !== null && <Banner tone="danger" title={form.errorText} />}
    >
      {children}
      <Columns aside={isWide && destination}>
        <StatementTotals statement={statement} currency={currency} />
        {!isWide && destination}
        <StatementLines statement={statement} currency={currency} />
      </Columns>
    </Screen>
  );
}
