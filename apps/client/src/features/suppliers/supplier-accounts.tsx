import {
  supplierEndpoints,
  type Supplier,
  type SupplierAccount,
} from "@iom/core/contract/suppliers";
import { supplierAccountLifecycle } from "@iom/core/lifecycles/supplier-account-lifecycle";
import { formatAccountNumber } from "@iom/core/rules/bank-codes";
import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCanCall, useDisabledReason } from "../../data/member";
import { writes } from "../../data/writes";
import { Button } from "../../ui/button";
import { useConfirm } from "../../ui/confirm";
import { EmptyNote } from "../../ui/empty-state";
import { FormDialog } from "../../ui/form/form-dialog";
import { CurrencyField } from "../../ui/form/standard-fields";
import { useForm } from "../../ui/form/use-form";
import { PlusIcon } from "../../ui/icons";
import { Section } from "../../ui/section";
import { Row, Stack } from "../../ui/stack";
import { Status } from "../../ui/status";
import { SPACE } from "../../ui/theme";
import { BankFacts } from "./bank-facts";
import { BankFields } from "./bank-fields";

function AccountDialog({
  supplier,
  onClose,
}: {
  supplier: Supplier;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    schema: supplierEndpoints.addSupplierAccount.input,
    initialValues: { id: randomUUID(), supplierId: supplier.id, currency: supplier.currency },
    onSubmit: (account) => writes.addSupplierAccount(account).then(onClose),
  });
  const currency = useWatch({ control: form.control, name: "currency" });
  const replacesAccount = supplier.accounts.some(
    (account) => account.status === "approved" && account.currency === currency,
  );
  return (
    <FormDialog title={t("suppliers.accounts.add")} form={form} onClose={onClose}>
      <BankFields control={form.control} getName={(field) => field} />
      <CurrencyField
        control={form.control}
        name="currency"
        hint={replacesAccount ? t("suppliers.accounts.replaceHint") : undefined}
      />
    </FormDialog>
  );
}

function AccountDetails({ account }: { account: SupplierAccount }): ReactNode {
  const { t } = useTranslation();
  const askConfirmation = useConfirm();
  const canApprove = useCanCall("approveSupplierAccount");
  // The section's own action shows this reason.
  const disabledReason = useDisabledReason("approveSupplierAccount");
  const { id, accountNumber, currency } = account;
  const isPending = supplierAccountLifecycle.allowsAction(account.status, "approve");

  async function retireAccount(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("suppliers.accounts.retireTitle"),
      message: t("suppliers.accounts.retireMessage", {
        accountNumber: formatAccountNumber(accountNumber),
      }),
      confirmLabel: t("suppliers.accounts.retire"),
      isDestructive: true,
    });
    if (isConfirmed) await writes.retireSupplierAccount({ id });
  }

  return (
    <Stack style={{ paddingVertical: SPACE.sm }}>
      <Row gap="sm">
        <Stack grow>
          {isPending ? (
            <Status tone="warning" label={t("suppliers.accounts.pending", { currency })} />
          ) : (
            <Status tone="success" label={t("suppliers.accounts.approved", { currency })} />
          )}
        </Stack>
        {canApprove && isPending && (
          <Button
            label={t("suppliers.accounts.approve")}
            disabledReason={disabledReason}
            isReasonHidden
            onPress={() => writes.approveSupplierAccount({ id })}
          />
        )}
        {canApprove && (
          <Button
            variant="quiet"
            label={t("suppliers.accounts.retire")}
            disabledReason={disabledReason}
            isReasonHidden
            onPress={retireAccount}
          />
        )}
      </Row>
      <BankFacts details={account} />
    </Stack>
  );
}

export function SupplierAccounts({ supplier }: { supplier: Supplier }): ReactNode {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const addAction = {
    label: t("common.add"),
    icon: PlusIcon,
    onPress: () => setIsAdding(true),
    disabledReason: useDisabledReason("addSupplierAccount"),
  };
  return (
    <Section title={t("suppliers.bank.title")} action={addAction}>
      {supplier.accounts.map((account) => (
        <AccountDetails key={account.id} account={account} />
      ))}
      {supplier.accounts.length === 0 && <EmptyNote>{t("suppliers.accounts.empty")}</EmptyNote>}
      {isAdding && <AccountDialog supplier={supplier} onClose={() => setIsAdding(false)} />}
    </Section>
  );
}
