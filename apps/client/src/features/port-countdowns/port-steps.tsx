import type { PortCountdown, PortOrder } from "@iom/core/contract/port-countdowns";
import type { CalendarDate } from "@iom/core/dates";
import { isHidden } from "@iom/core/permissions";
import { isOwed } from "@iom/core/rules/import-balance";
import { countChargedDays } from "@iom/core/rules/port-countdown";
import type { TFunction } from "i18next";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { writes } from "../../data/writes";
import { toRecord } from "../../navigation/routes";
import { useNavigator } from "../../navigation/use-navigator";
import { runAction } from "../../ui/action";
import { Amount } from "../../ui/amount";
import { Checkbox } from "../../ui/checkbox";
import { LedgerRow } from "../../ui/ledger-row";
import { Stack } from "../../ui/stack";
import { Status } from "../../ui/status";
import { useFormatter } from "../../ui/use-formatter";
import { PickupDialog, PortExitDialog, TelexDialog } from "./port-dialogs";

interface StepProps {
  countdown: PortCountdown;
}

function DateStatus({
  date,
  hasWarning,
}: {
  date: CalendarDate | null;
  hasWarning?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (date === null) return <Status tone="warning" label={t("portCountdowns.open")} />;
  return <Status tone={hasWarning ? "danger" : "success"} label={formatter.formatDate(date)} />;
}

function BalanceStatus({ order }: { order: PortOrder }): ReactNode {
  const { t } = useTranslation();
  if (isHidden(order.balance)) return <Amount value={order.balance} />;
  if (!isOwed(order.balance)) return <Status tone="success" label={t("portCountdowns.paid")} />;
  return (
    <Stack align="flex-end">
      <Status tone="warning" label={t("portCountdowns.toPay")} />
      <Amount value={order.balance} currency={order.currency} />
    </Stack>
  );
}

export function OrderSteps({ order }: { order: PortOrder }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <LedgerRow
        label={t("portCountdowns.balance")}
        details={[order.ref, order.supplierName]}
        onPress={() => navigator.open(toRecord("Import", order.id))}
      >
        <BalanceStatus order={order} />
      </LedgerRow>
      <LedgerRow
        label={t("portCountdowns.telex")}
        details={[order.ref]}
        onPress={() => setIsEditing(true)}
      >
        <DateStatus date={order.telexReleasedOn} />
      </LedgerRow>
      {isEditing && <TelexDialog importId={order.id} onClose={() => setIsEditing(false)} />}
    </>
  );
}

export function PapersStep({ countdown: { container, hasPapers } }: StepProps): ReactNode {
  const { t } = useTranslation();
  const label = t("portCountdowns.papers");

  function handleChange(isChecked: boolean): void {
    void runAction(() => writes.setPortPapers({ id: container.id, hasPapers: isChecked }));
  }

  return (
    <LedgerRow label={label} details={[t("portCountdowns.papersHint")]}>
      <Checkbox label={label} isLabelHidden isChecked={hasPapers} onChange={handleChange} />
    </LedgerRow>
  );
}

function findPickupWarning(
  { pickupOn, startsOn, freeTime }: PortCountdown,
  t: TFunction,
): string | null {
  if (pickupOn === null) return null;
  if (pickupOn < startsOn) return t("portCountdowns.earlyPickup");
  const count = freeTime ? countChargedDays(freeTime.lastFreeDay, pickupOn) : 0;
  return count > 0 ? t("portCountdowns.latePickup", { count }) : null;
}

export function HaulierStep({ countdown }: StepProps): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const warning = findPickupWarning(countdown, t);
  return (
    <>
      <LedgerRow
        label={t("portCountdowns.haulier")}
        details={[warning]}
        onPress={() => setIsEditing(true)}
      >
        <DateStatus date={countdown.pickupOn} hasWarning={warning !== null} />
      </LedgerRow>
      {isEditing && <PickupDialog countdown={countdown} onClose={() => setIsEditing(false)} />}
    </>
  );
}

export function ExitStep({ countdown }: StepProps): ReactNode {
  const { container, leftPortOn } = countdown;
  const { t } = useTranslation();
  const navigator = useNavigator();
  const [isEditing, setIsEditing] = useState(false);
  const isAtSea = container.arrivedOn === null && leftPortOn === null;

  function handlePress(): void {
    if (isAtSea) navigator.open(toRecord("EditContainer", container.id));
    else setIsEditing(true);
  }

  return (
    <>
      <LedgerRow
        label={t("portCountdowns.exit")}
        details={[isAtSea && t("portCountdowns.awaitingArrival")]}
        onPress={handlePress}
      >
        {leftPortOn ? (
          <DateStatus date={leftPortOn} />
        ) : (
          <Status label={t("portCountdowns.notYet")} />
        )}
      </LedgerRow>
      {isEditing && <PortExitDialog countdown={countdown} onClose={() => setIsEditing(false)} />}
    </>
  );
}
