import { AccessFields, type TeamMember } from "@iom/core/contract/team";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDisabledReason } from "../../data/member";
import { writes } from "../../data/writes";
import { FormDialog } from "../../ui/form/form-dialog";
import { useRecordForm } from "../../ui/form/use-record-form";
import { showWriteOutcome } from "../../ui/show-write-outcome";
import { useNestedConfirm } from "../../ui/use-nested-confirm";
import { AccessEditor } from "./access-editor";
import { MemberIdentity } from "./member-identity";

interface MemberDialogProps {
  /** A member, or a pending invitation. */
  member: TeamMember;
  isRemovable: boolean;
  onClose: () => void;
}

export function MemberDialog({ member, isRemovable, onClose }: MemberDialogProps): ReactNode {
  const { t } = useTranslation();
  const { id, email } = member;
  const form = useRecordForm({
    schema: AccessFields,
    record: member,
    update: writes.updateMember,
    onSaved: onClose,
  });
  const confirmation = useNestedConfirm(
    {
      title: t("team.removeTitle"),
      message: t("team.removeMessage", { email }),
      confirmLabel: t("team.remove"),
      isDestructive: true,
    },
    removeMember,
  );
  const removeAction = {
    label: t("team.remove"),
    isDestructive: true,
    disabledReason: useDisabledReason("removeMember"),
    onPress: confirmation.open,
  };

  async function removeMember(): Promise<void> {
    onClose();
    showWriteOutcome(await writes.removeMember({ id }), { text: t("team.removed", { email }) });
  }

  return (
    <FormDialog
      title={t("team.changeRights")}
      form={form}
      secondaryAction={isRemovable && removeAction}
      onClose={onClose}
    >
      <MemberIdentity member={member} />
      <AccessEditor control={form.control} roleName="role" rightsName="rights" />
      {confirmation.dialog}
    </FormDialog>
  );
}
