import { useTranslation } from "react-i18next";
import { useDisabledReason } from "../../data/member";
import { writes } from "../../data/writes";
import type { Action } from "../../ui/action";
import { BellIcon } from "../../ui/icons";
import { showToast } from "../../ui/toast";

export function useReminderAction({ id, name }: { id: string; name: string }): Action {
  const { t } = useTranslation();
  return {
    label: t("payments.remind"),
    icon: BellIcon,
    disabledReason: useDisabledReason("sendReminder"),
    async onPress() {
      const outcome = await writes.sendReminder({ storeId: id });
      showToast({
        text: outcome === "saved" ? t("payments.reminderSent", { name }) : t("outbox.queued"),
      });
    },
  };
}
