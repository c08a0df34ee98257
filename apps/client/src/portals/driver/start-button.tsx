import type { DriverRound } from "@iom/core/contract/deliveries";
import { toCalendarDate } from "@iom/core/dates";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/button";
import { useConfirm } from "../../ui/confirm";
import { TruckIcon } from "../../ui/icons";
import { Stack } from "../../ui/stack";
import { useFormatter } from "../../ui/use-formatter";

interface StartButtonProps {
  round: DriverRound;
  onStart: () => Promise<void>;
}

/** Starting cannot be undone, so anything unusual is asked about first. */
export function StartButton({ round, onStart }: StartButtonProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const askConfirmation = useConfirm();
  const label = t("roundPortals.driver.start");

  async function startRound(): Promise<void> {
    const orders = round.stops.flatMap((stop) => stop.orders);
    const count = orders.filter((order) => order.status === "confirmed").length;
    const isEarly = toCalendarDate(new Date(), round.timeZone) < round.date;
    const warnings = [
      isEarly &&
        t("roundPortals.driver.startOtherDay", { date: formatter.formatWeekday(round.date) }),
      count > 0 && t("roundPortals.driver.startUnprepared", { count }),
    ];
    const message = warnings.filter(Boolean).join(" ");
    const question = { title: t("roundPortals.driver.startTitle"), message, confirmLabel: label };
    if (message === "" || (await askConfirmation(question))) await onStart();
  }

  return (
    <Stack grow>
      <Button variant="primary" isLarge label={label} icon={TruckIcon} onPress={startRound} />
    </Stack>
  );
}
