import { AccessFields, type TeamMember } from "@iom/core/contract/team";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDisabledReason } from "../../data/member";
import { writes } from "../../data/writes";
import { runAction } from "../../ui/action";
import { ConfirmDialog } from "../../ui/confirm";
import { FormDialog } from "../../ui/form/form-dialog";
import { useRecordForm } from "../../ui/form/use-record-form";
import { Text } from "../../ui/text";
import { AccessEditor } from "./access-editor";
import { showOutcome } from "./show-outcome";

interface MemberDialogProps {
  /** A member, or a pending invitation. */
  member: TeamMember;
  isRemovable: boolean;
  onClose: () => void;
}

export function MemberDialog({ member, isRemovable, onClose }: MemberDialogProps): ReactNode {
  const { t } = useTranslation();
  const { id, email } = member;
  const [isAsking, setIsAsking] = useState(false);
  const form = useRecordForm({
    schema: AccessFields,
    record: member,
    update: writes.updateMember,
    onSaved: onClose,
  });
  const removeAction = {
    label: t("team.remove"),
    isDestructive: true,
    disabledReason: useDisabledReason("removeMember"),
    onPress: () => setIsAsking(true),
  };

  async function removeMember(): Promise<void> {
    onClose();
    showOutcome(await writes.removeMember({ id }), t("team.removed", { email }));
  }

  function handleAnswer(isConfirmed: boolean): void {
    setIsAsking(false);
    if (isConfirmed) void runAction(removeMember);
  }

  return (
    <FormDialog
      title={t("team.changeRights")}
      form={form}
      secondaryAction={isRemovable && removeAction}
      onClose={onClose}
    >
      <Text>{email}</Text>
      <AccessEditor control={form.control} roleName="role" rightsName="rights" />
      {isAsking && (
        <ConfirmDialog
          title={t("team.removeTitle")}
          message={t("team.removeMessage", { email })}
          confirmLabel={t("team.remove")}
          isDestructive
          onAnswer={handleAnswer}
        />
      )}
    </FormDialog>
  );
}
