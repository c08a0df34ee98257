import { ContainerFields, TRANSPORT_MODES } from "@iom/core/contract/containers";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { writes } from "../../data/writes";
import { FormDialog } from "../../ui/form/form-dialog";
import { SelectField } from "../../ui/form/select-field";
import { TextField } from "../../ui/form/text-field";
import { useRecordForm } from "../../ui/form/use-record-form";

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
  const modes = TRANSPORT_MODES.map((value) => ({ value, label: t(`containers.mode.${value}`) }));
  return (
    <FormDialog title={t("containers.new")} form={form} onClose={onClose}>
      <SelectField
        control={form.control}
        name="mode"
        label={t("containers.transport")}
        options={modes}
      />
      <TextField
        control={form.control}
        name="number"
        kind="code"
        label={t("containers.number")}
        isOptional
      />
    </FormDialog>
  );
}
