import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "../confirm";
import { getDiscardQuestion } from "./discard-question";

interface DiscardGuard {
  requestClose: () => void;
  /** The caller renders it inside its own Dialog. */
  confirmation: ReactNode;
}

/** Closes a dialog, after a confirmation if that would lose what was typed. */
export function useDiscardGuard(hasUnsavedWork: boolean, onClose: () => void): DiscardGuard {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);

  function requestClose(): void {
    if (hasUnsavedWork) setIsAsking(true);
    else onClose();
  }

  function handleAnswer(isConfirmed: boolean): void {
    setIsAsking(false);
    if (isConfirmed) onClose();
  }

  return {
    requestClose,
    confirmation: isAsking && <ConfirmDialog {...getDiscardQuestion(t)} onAnswer={handleAnswer} />,
  };
}
