import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormDialog } from "../../ui/form/form-dialog";
import { StoreAddressFields, StoreTaxFields, useStoreForm } from "./store-form";

interface NewStoreDialogProps {
  initialName: string;
  onCreated: (storeId: string) => void;
  onClose: () => void;
}

export function NewStoreDialog({
  initialName,
  onCreated,
  onClose,
}: NewStoreDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useStoreForm({
    initialName,
    onSaved({ id }) {
      onCreated(id);
      onClose();
    },
  });
  return (
    <FormDialog title={t("stores.new")} form={form} onClose={onClose}>
      <StoreAddressFields control={form.control} />
      <StoreTaxFields control={form.control} />
    </FormDialog>
  );
}
