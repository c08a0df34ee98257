import { useTranslation } from "react-i18next";
import { signOut } from "../../data/session";
import { outboxEntries } from "../../data/writes";
import type { Action } from "../../ui/action";
import { useConfirm } from "../../ui/confirm";
import { LogOutIcon } from "../../ui/icons";

/** Asks first when changes are unsent. */
export function useSignOutAction(): Action {
  const { t } = useTranslation();
  const askConfirmation = useConfirm();

  async function confirmSignOut(): Promise<void> {
    const count = outboxEntries.getValue().length;
    const question = {
      title: t("outbox.signOutTitle", { count }),
      message: t("outbox.signOutMessage"),
      confirmLabel: t("auth.signOut"),
    };
    if (count === 0 || (await askConfirmation(question))) await signOut();
  }

  return { label: t("auth.signOut"), icon: LogOutIcon, onPress: confirmSignOut };
}
