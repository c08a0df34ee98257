import { ContainerFields } from "@iom/core/contract/containers";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { writes } from "../../data/writes";
import { FormDialog } from "../../ui/form/form-dialog";
import { useRecordForm } from "../../ui/form/use-record-form";
import { ContainerNumberField } from "./container-number-field";
import { TransportModeField } from "./transport-mode-field";

interface NewContainerDialogProps {
  number: string;
  onCreated: (id: string) => void;
  onClose: () => void;
}

/** Creates a container without leaving another form. The rest of its voyage is entered later. */
export function NewContainerDialog({
  number,
  onCreated,
  onClose,
}: NewContainerDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useRecordForm({
    schema: ContainerFields,
    record: undefined,
    blankValues: { mode: "sea", number },
    create: writes.createContainer,
    update: writes.updateContainer,
    onSaved({ id }) {
      onCreated(id);
      onClose();
    },
  });

  return (
    <FormDialog title={t("containers.new")} form={form} onClose={onClose}>
      <TransportModeField control={form.control} name="mode" />
      <ContainerNumberField control={form.control} name="number" isOptional />
    </FormDialog>
  );
}
