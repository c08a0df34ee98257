import { createContext, use, useCallback, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./button";
import { IsConfirmingContext } from "./confirming-context";
import { Dialog } from "./dialog";
import { Text } from "./text";

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type AskConfirmation = (question: Question) => Promise<boolean>;

type OpenQuestion = Question & { onAnswer: (isConfirmed: boolean) => void };

export function ConfirmDialog({ onAnswer, ...question }: OpenQuestion): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button label={question.cancelLabel ?? t("common.cancel")} onPress={() => onAnswer(false)} />
      <Button
        variant="primary"
        label={question.confirmLabel}
        isDestructive={question.isDestructive}
        onPress={() => onAnswer(true)}
      />
    </>
  );
  return (
    <Dialog title={question.title} onClose={() => onAnswer(false)} footer={footer}>
      <Text>{question.message}</Text>
    </Dialog>
  );
}

const ConfirmContext = createContext<AskConfirmation>(async () => false);

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [openQuestion, setOpenQuestion] = useState<OpenQuestion | null>(null);

  const askConfirmation = useCallback<AskConfirmation>(
    (question) =>
      new Promise((resolve) => {
        function onAnswer(isConfirmed: boolean): void {
          setOpenQuestion(null);
          resolve(isConfirmed);
        }
        setOpenQuestion({ ...question, onAnswer });
      }),
    [],
  );

  return (
    <ConfirmContext value={askConfirmation}>
      <IsConfirmingContext value={openQuestion !== null}>{children}</IsConfirmingContext>
      {openQuestion && <ConfirmDialog {...openQuestion} />}
    </ConfirmContext>
  );
}

/**
 * For what cannot be undone. Inside a Dialog, call `useNestedConfirm` instead: iOS shows a second
 * modal only when it is nested in the first.
 */
export function useConfirm(): AskConfirmation {
  return use(ConfirmContext);
}
