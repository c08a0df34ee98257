import type { TFunction } from "i18next";
import type { Question } from "../confirm";

export function getDiscardQuestion(t: TFunction): Question {
  return {
    title: t("common.discard.title"),
    message: t("common.discard.message"),
    confirmLabel: t("common.discard.confirm"),
    cancelLabel: t("common.discard.cancel"),
    isDestructive: true,
  };
}
