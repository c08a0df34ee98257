import { useTranslation } from "react-i18next";
import { useDisabledReason } from "../../data/member";
import { writes } from "../../data/writes";
import type { Action } from "../../ui/action";
import { BellIcon } from "../../ui/icons";
import { showWriteOutcome } from "../../ui/show-write-outcome";

export function useReminderAction({ id, name }: { id: string; name: string }): Action {
  const { t } = useTranslation();
  return {
    label: t("payments.remind"),
    icon: BellIcon,
    disabledReason: useDisabledReason("sendReminder"),
    async onPress() {
      const outcome = await writes.sendReminder({ storeId: id });
      showWriteOutcome(outcome, { text: t("payments.reminderSent", { name }) });
    },
  };
}
