import { importEndpoints, type Import } from "@iom/core/contract/imports";
import {
  importLifecycle,
  isStageReached,
  type OpenImportStatus,
} from "@iom/core/lifecycles/import-lifecycle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "../../data/member";
import { writes } from "../../data/writes";
import { DateField } from "../../ui/form/date-field";
import { FormDialog } from "../../ui/form/form-dialog";
import { useForm } from "../../ui/form/use-form";
import { findPreviousStage, findStageDate } from "./stage-dates";

const StageFields = importEndpoints.correctImportStage.input.pick({ reachedOn: true });

interface StageDialogProps {
  order: Import;
  status: OpenImportStatus;
  /** The stage is still to do, even if the import has moved past it. */
  isPending?: boolean;
  onClose: () => void;
}

/** Dates a stage to come, or corrects or cancels one that was reached. */
export function StageDialog({ order, status, isPending, onClose }: StageDialogProps): ReactNode {
  const { id } = order;
  const { t } = useTranslation();
  const today = useToday();
  const isReached = isStageReached(order.status, status);
  const isCorrection = isReached && !isPending;
  const isCurrent = order.status === status;
  const saveStage = isReached ? writes.correctImportStage : writes.setImportStage;
  const form = useForm({
    schema: StageFields,
    initialValues: { reachedOn: isCorrection ? findStageDate(order, status) : today },
    onSubmit: ({ reachedOn }) => saveStage({ id, status, reachedOn }).then(onClose),
  });

  const returnStatus = isCurrent ? findPreviousStage(order) : status;
  const canReturn = isCorrection && importLifecycle.allowsAction(order.status, "setStage");
  const returnAction = canReturn &&
    returnStatus !== undefined && {
      label: t(isCurrent ? "imports.cancelStage" : "imports.returnToStage"),
      onPress: () => returnToStage(returnStatus),
    };

  async function returnToStage(stage: OpenImportStatus): Promise<void> {
    await writes.setImportStage({ id, status: stage, reachedOn: findStageDate(order, stage) });
    onClose();
  }

  function getHint(): string | undefined {
    if (isCorrection) return isCurrent ? undefined : t("imports.skippedHint");
    return status === "arrived" && order.containers.length > 0
      ? t("imports.arrivedHint")
      : undefined;
  }

  return (
    <FormDialog
      title={t(`imports.status.${status}`)}
      form={form}
      submitLabel={isCorrection ? undefined : t("imports.markReached")}
      secondaryAction={returnAction}
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="reachedOn"
        label={t("common.date")}
        hint={getHint()}
      />
    </FormDialog>
  );
}
