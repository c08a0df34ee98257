import { authEndpoints } from "@iom/core/contract/auth";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMember } from "../../data/member";
import { writes } from "../../data/writes";
import { FormDialog } from "../../ui/form/form-dialog";
import { TextField } from "../../ui/form/text-field";
import { useForm } from "../../ui/form/use-form";
import { showWriteOutcome } from "../../ui/show-write-outcome";

export function MemberNameDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { name } = useMember();
  const form = useForm({
    schema: authEndpoints.setMemberName.input,
    initialValues: { name },
    async onSubmit(values) {
      showWriteOutcome(await writes.setMemberName(values), { text: t("common.saved") });
      onClose();
    },
  });
  return (
    <FormDialog title={t("company.yourName")} form={form} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label={t("common.name")}
        hint={t("company.yourNameHint")}
        inputProps={{ autoFocus: true, autoComplete: "name", autoCapitalize: "words" }}
      />
    </FormDialog>
  );
}
