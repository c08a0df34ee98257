import { endpoints } from "@iom/core/contract/api";
import { PortTerms, type PortCountdown } from "@iom/core/contract/port-countdowns";
import { isHidden } from "@iom/core/permissions";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany, useToday } from "../../data/member";
import { useSnapshot } from "../../data/use-query";
import { writes } from "../../data/writes";
import { Dialog } from "../../ui/dialog";
import { DateField } from "../../ui/form/date-field";
import { FormDialog } from "../../ui/form/form-dialog";
import { NumberField } from "../../ui/form/number-field";
import { useForm } from "../../ui/form/use-form";
import { QueryPlaceholder } from "../../ui/query-placeholder";
import { findStageDate } from "../imports/stage-dates";
import { StageDialog } from "../imports/stage-dialog";

interface PortDialogProps {
  countdown: PortCountdown;
  onClose: () => void;
}

export function PortTermsDialog({ countdown, onClose }: PortDialogProps): ReactNode {
  const { container, freeTime, charge } = countdown;
  const { t } = useTranslation();
  const { baseCurrency } = useCompany();
  const form = useForm({
    schema: PortTerms,
    initialValues: {
      freeDays: freeTime?.freeDays,
      dailyCharge: isHidden(charge) ? charge : (charge?.dailyCharge ?? null),
    },
    onSubmit: (terms) => writes.setPortTerms({ ...terms, id: container.id }).then(onClose),
  });
  return (
    <FormDialog title={t("portCountdowns.terms")} form={form} onClose={onClose}>
      <NumberField
        control={form.control}
        name="freeDays"
        kind="integer"
        label={t("portCountdowns.freeDays")}
        hint={t("portCountdowns.freeDaysHint")}
        autoFocus
      />
      {!isHidden(charge) && (
        <NumberField
          control={form.control}
          name="dailyCharge"
          kind="decimal"
          suffix={baseCurrency}
          label={t("portCountdowns.dailyCharge")}
          hint={t("portCountdowns.dailyChargeHint")}
        />
      )}
    </FormDialog>
  );
}

export function PickupDialog({ countdown, onClose }: PortDialogProps): ReactNode {
  const { t } = useTranslation();
  const { id } = countdown.container;
  const form = useForm({
    schema: endpoints.setPortPickup.input,
    initialValues: { id, pickupOn: countdown.pickupOn },
    onSubmit: (pickup) => writes.setPortPickup(pickup).then(onClose),
  });
  const clearAction = countdown.pickupOn !== null && {
    label: t("common.clear"),
    onPress: () => writes.setPortPickup({ id, pickupOn: null }).then(onClose),
  };
  return (
    <FormDialog
      title={t("portCountdowns.haulier")}
      form={form}
      secondaryAction={clearAction}
      onClose={onClose}
    >
      <DateField control={form.control} name="pickupOn" label={t("portCountdowns.pickupOn")} />
    </FormDialog>
  );
}

export function PortExitDialog({ countdown, onClose }: PortDialogProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { id } = countdown.container;
  const form = useForm({
    schema: endpoints.setPortExit.input,
    initialValues: { id, leftPortOn: countdown.leftPortOn ?? today },
    onSubmit: (exit) => writes.setPortExit(exit).then(onClose),
  });
  const clearAction = countdown.leftPortOn !== null && {
    label: t("common.clear"),
    onPress: () => writes.setPortExit({ id, leftPortOn: null }).then(onClose),
  };
  return (
    <FormDialog
      title={t("portCountdowns.exit")}
      form={form}
      secondaryAction={clearAction}
      onClose={onClose}
    >
      <DateField control={form.control} name="leftPortOn" label={t("portCountdowns.leftPortOn")} />
    </FormDialog>
  );
}

export function TelexDialog({
  importId,
  onClose,
}: {
  importId: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const query = useSnapshot("getImport", { id: importId });
  const order = query.data;
  if (order) {
    const isPending = !findStageDate(order, "telex_released");
    return (
      <StageDialog order={order} status="telex_released" isPending={isPending} onClose={onClose} />
    );
  }
  if (!query.error) return null;
  return (
    <Dialog title={t("portCountdowns.telex")} onClose={onClose}>
      <QueryPlaceholder query={query} />
    </Dialog>
  );
}
