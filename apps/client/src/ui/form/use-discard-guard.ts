import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNestedConfirm } from "../use-nested-confirm";
import { getDiscardQuestion } from "./discard-question";

interface DiscardGuard {
  requestClose: () => void;
  /** The caller renders it inside its own Dialog. */
  confirmation: ReactNode;
}

/** Closes a dialog, after a confirmation if that would lose what was typed. */
export function useDiscardGuard(hasUnsavedWork: boolean, onClose: () => void): DiscardGuard {
  const { t } = useTranslation();
  const { open, dialog } = useNestedConfirm(getDiscardQuestion(t), onClose);
  return { requestClose: () => (hasUnsavedWork ? open() : onClose()), confirmation: dialog };
}
