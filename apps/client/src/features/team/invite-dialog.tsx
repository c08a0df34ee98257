import { InvitationFields } from "@iom/core/contract/team";
import { randomUUID } from "expo-crypto";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { writes } from "../../data/writes";
import { FormDialog } from "../../ui/form/form-dialog";
import { LanguageField } from "../../ui/form/standard-fields";
import { TextField } from "../../ui/form/text-field";
import { useForm } from "../../ui/form/use-form";
import { showWriteOutcome } from "../../ui/show-write-outcome";
import { useFormatter } from "../../ui/use-formatter";
import { AccessEditor } from "./access-editor";

export function InviteDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const form = useForm({
    schema: InvitationFields,
    initialValues: { language, role: "member", rights: [] },
    async onSubmit(fields) {
      const outcome = await writes.inviteMember({ ...fields, id: randomUUID() });
      onClose();
      showWriteOutcome(outcome, { text: t("team.invitationSent", { email: fields.email }) });
    },
  });
  const { control } = form;

  return (
    <FormDialog
      title={t("team.invite")}
      form={form}
      submitLabel={t("team.sendInvitation")}
      onClose={onClose}
    >
      <TextField control={control} name="email" kind="email" label={t("common.email")} />
      <LanguageField control={control} name="language" label={t("team.mailLanguage")} />
      <AccessEditor control={control} roleName="role" rightsName="rights" />
    </FormDialog>
  );
}
