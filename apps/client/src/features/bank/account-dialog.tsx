import { BankAccountFields, type BankAccount } from "@iom/core/contract/bank-accounts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCanCall, useCompany } from "../../data/member";
import { writes } from "../../data/writes";
import { runAction } from "../../ui/action";
import { ConfirmDialog } from "../../ui/confirm";
import { FormDialog } from "../../ui/form/form-dialog";
import { CurrencyField } from "../../ui/form/standard-fields";
import { TextField } from "../../ui/form/text-field";
import { useRecordForm } from "../../ui/form/use-record-form";

interface AccountDialogProps {
  account?: BankAccount;
  onClose: () => void;
}

export function BankAccountDialog({ account, onClose }: AccountDialogProps): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency } = useCompany();
  const canDelete = useCanCall("deleteBankAccount") && account?.isConnected === false;
  const [isAsking, setIsAsking] = useState(false);
  const form = useRecordForm({
    schema: BankAccountFields,
    record: account,
    blankValues: { currency: baseCurrency },
    create: writes.createBankAccount,
    update: writes.updateBankAccount,
    onSaved: onClose,
  });

  function handleAnswer(isConfirmed: boolean): void {
    setIsAsking(false);
    if (!isConfirmed || !account) return;
    onClose();
    void runAction(() => writes.deleteBankAccount({ id: account.id }));
  }

  const { control } = form;
  const deleteAction = {
    label: t("common.delete"),
    isDestructive: true,
    onPress: () => setIsAsking(true),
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
      {isAsking && (
        <ConfirmDialog
          title={t("bank.deleteTitle")}
          message={t("bank.deleteMessage")}
          confirmLabel={t("common.delete")}
          isDestructive
          onAnswer={handleAnswer}
        />
      )}
    </FormDialog>
  );
}
