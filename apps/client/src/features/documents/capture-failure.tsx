import type { ReactNode } from "react";
import { useFormState, type Control, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useConfirm } from "../../ui/confirm";
import { getDiscardQuestion } from "../../ui/form/discard-question";
import type { Capture } from "./capture-flow";
import { FailureBanner } from "./failure-banner";

interface CaptureFailureProps<Values extends FieldValues> {
  capture: Capture;
  control: Control<Values>;
}

/** Stands above the empty fields of a document that was not read. Asks before they are replaced. */
export function CaptureFailure<Values extends FieldValues>({
  capture,
  control,
}: CaptureFailureProps<Values>): ReactNode {
  const { t } = useTranslation();
  const askConfirmation = useConfirm();
  const { dirtyFields } = useFormState({ control });
  if (!capture.document) return null;

  async function discardFields(onDiscard: () => void): Promise<void> {
    const isBlank = Object.keys(dirtyFields).length === 0;
    if (isBlank || (await askConfirmation(getDiscardQuestion(t)))) onDiscard();
  }

  return (
    <FailureBanner
      document={capture.document}
      onRestart={(files) => void discardFields(() => capture.restartCapture(files))}
      onReadAnyway={(document) => void discardFields(() => capture.replaceDocument(document))}
    />
  );
}
