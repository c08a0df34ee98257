import { use, type ReactNode } from "react";
import { useFormState, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ReadOnlyReasonContext } from "../../data/read-only-context";
import type { OptionalAction } from "../action";
import { Banner } from "../banner";
import { Button } from "../button";
import { Dialog } from "../dialog";
import { EnterKeyContext, IsInTableContext } from "./field";
import { useDiscardGuard } from "./use-discard-guard";
import type { Form } from "./use-form";

interface FormDialogProps<Values extends FieldValues> {
  title: string;
  form: Form<Values>;
  submitLabel?: string;
  isDestructive?: boolean;
  secondaryAction?: OptionalAction;
  onClose: () => void;
  children: ReactNode;
}

/** A dialog that saves a short form, and asks before closing would lose what was typed. */
export function FormDialog<Values extends FieldValues>(props: FormDialogProps<Values>): ReactNode {
  const { title, form, submitLabel, isDestructive, secondaryAction, onClose, children } = props;
  const { t } = useTranslation();
  const { dirtyFields } = useFormState({ control: form.control });
  const disabledReason = use(ReadOnlyReasonContext);
  const hasUnsavedWork = Object.keys(dirtyFields).length > 0;
  const { requestClose, confirmation } = useDiscardGuard(hasUnsavedWork, onClose);

  const footer = (
    <>
      {secondaryAction && <Button {...secondaryAction} />}
      <Button
        variant="primary"
        label={submitLabel ?? t("common.save")}
        isDestructive={isDestructive}
        disabledReason={disabledReason}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Dialog title={title} onClose={requestClose} footer={footer}>
      {form.errorText !== null && <Banner tone="danger" title={form.errorText} />}
      <IsInTableContext value={false}>
        <EnterKeyContext value={form.submit}>{children}</EnterKeyContext>
      </IsInTableContext>
      {confirmation}
    </Dialog>
  );
}
