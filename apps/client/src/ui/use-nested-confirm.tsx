import { useState, type ReactNode } from "react";
import { runAction } from "./action";
import { ConfirmDialog, type Question } from "./confirm";

interface NestedConfirmation {
  open: () => void;
  /** To render inside the parent dialog: iOS shows a second modal only when it is nested. */
  dialog: ReactNode;
}

/** Asks `question` from inside a dialog, and runs `onConfirm` as an action on a confirmation. */
export function useNestedConfirm(question: Question, onConfirm: () => unknown): NestedConfirmation {
  const [isOpen, setIsOpen] = useState(false);

  function handleAnswer(isConfirmed: boolean): void {
    setIsOpen(false);
    if (isConfirmed) void runAction(onConfirm);
  }

  return {
    open: () => setIsOpen(true),
    dialog: isOpen && <ConfirmDialog {...question} onAnswer={handleAnswer} />,
  };
}
