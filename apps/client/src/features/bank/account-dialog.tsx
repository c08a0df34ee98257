import { BankAccountFields, type BankAccount } from "@iom/core/contract/bank-accounts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCanCall, useCompany } from "../../data/member";
import { writes } from "../../data/writes";
import { FormDialog } from "../../ui/form/form-dialog";
import { CurrencyField } from "../../ui/form/standard-fields";
import { TextField } from "../../ui/form/text-field";
import { useRecordForm } from "../../ui/form/use-record-form";
import { useNestedConfirm } from "../../ui/use-nested-confirm";

interface AccountDialogProps {
  account?: BankAccount;
  onClose: () => void;
}

export function BankAccountDialog({ account, onClose }: AccountDialogProps): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany();
  const canDelete = useCanCall("deleteBankAccount") && account?.isConnected === false;
  const form = useRecordForm({
    schema: BankAccountFields,
    record: account,
    blankValues: { currency: baseCurrency },
    create: writes.createBankAccount,
    update: writes.updateBankAccount,
    onSaved: onClose,
  });

  async function deleteAccount(): Promise<void> {
    if (!account) return;
    onClose();
    await writes.deleteBankAccount({ id: account.id });
  }

  const confirmation = useNestedConfirm(
    {
      title: t("bank.deleteTitle"),
      message: t("bank.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    },
    deleteAccount,
  );

  const { control } = form;
  const deleteAction = {
    label: t("common.delete"),
    isDestructive: true,
    onPress: confirmation.open,
  };
  return (
    <FormDialog
      title={t(account ? "bank.editAccount" : "bank.addAccount")}
      form={form}
      secondaryAction={canDelete && deleteAction}
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t("common.name")} />
      <CurrencyField control={control} name="currency" isReadOnly={account !== undefined} />
      <TextField
        control={control}
        name="accountNumber"
        kind="code"
        label={t("bank.accountNumber")}
        isOptional
      />
      {confirmation.dialog}
    </FormDialog>
  );
}
