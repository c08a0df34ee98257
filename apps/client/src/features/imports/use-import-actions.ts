import type { Import } from "@iom/core/contract/imports";
import type { Lot } from "@iom/core/contract/receipts";
import type { ImportBalance } from "@iom/core/contract/supplier-payments";
import { importLifecycle, type OpenImportStatus } from "@iom/core/lifecycles/import-lifecycle";
import { findNextStep, type ImportStep } from "@iom/core/rules/import-next-step";
import { isOwed } from "@iom/core/rules/import-balance";
import { useTranslation } from "react-i18next";
import { useDisabledReason } from "../../data/member";
import { writes } from "../../data/writes";
import { toRecord } from "../../navigation/routes";
import { useOpenAction } from "../../navigation/use-open-action";
import type { Action, OptionalAction } from "../../ui/action";
import { useConfirm } from "../../ui/confirm";
import {
  BanIcon,
  BanknoteIcon,
  CheckIcon,
  ContainerIcon,
  PackageCheckIcon,
  PencilIcon,
  RepeatIcon,
  SplitIcon,
} from "../../ui/icons";
import { useFormatter } from "../../ui/use-formatter";
import { findAmountDue } from "../supplier-payments/amount-due";

export type ImportDialog = "payment" | "container" | OpenImportStatus;

export interface ImportState {
  order: Import;
  account: ImportBalance;
  lots: readonly Lot[];
}

export interface ImportActions {
  /** What the import is waiting for, in words. */
  nextStepText: string | null;
  primaryAction: OptionalAction;
  otherActions: OptionalAction[];
  /** These two show beside their sections, unless one is the primary action. */
  assignAction: OptionalAction;
  receiveAction: OptionalAction;
}

function getNextStep({ order, account, lots }: ImportState): ImportStep | null {
  const awaitedIds = new Set(
    lots.filter((lot) => lot.outstandingQty > 0).map((lot) => lot.containerId),
  );
  return findNextStep({
    status: order.status,
    isDepositDue: isOwed(account.depositDue),
    isBalanceDue: isOwed(account.balance),
    hasContainer: order.containers.length > 0,
    hasGoodsAtPort: order.containers.some(({ id, arrivedOn }) => arrivedOn && awaitedIds.has(id)),
  });
}

function useCancellationAction({ id, status }: Import): Action {
  const { t } = useTranslation();
  const askConfirmation = useConfirm();
  const disabledReason = useDisabledReason("cancelImport");

  async function cancelImport(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("imports.cancelTitle"),
      message: t("imports.cancelMessage"),
      confirmLabel: t("imports.cancel"),
      cancelLabel: t("imports.keep"),
      isDestructive: true,
    });
    if (isConfirmed) await writes.cancelImport({ id });
  }

  return status === "cancelled"
    ? { label: t("imports.reopen"), onPress: () => writes.reopenImport({ id }), disabledReason }
    : {
        label: t("imports.cancel"),
        icon: BanIcon,
        onPress: cancelImport,
        isDestructive: true,
        disabledReason,
      };
}

export function useImportActions(
  state: ImportState,
  openDialog: (dialog: ImportDialog) => void,
): ImportActions {
  const { order, account } = state;
  const { id, status } = order;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const hasContainer = order.containers.length > 0;

  const cancellation = useCancellationAction(order);
  const receive = useOpenAction({
    label: t("receipts.receive"),
    icon: PackageCheckIcon,
    to: toRecord("ReceiveImport", id),
    endpoint: "receiveImport",
  });
  const edit = useOpenAction({
    label: t("common.edit"),
    icon: PencilIcon,
    to: toRecord("EditImport", id),
    endpoint: "createImport",
  });
  const repeat = useOpenAction({
    label: t("imports.orderAgain"),
    icon: RepeatIcon,
    to: { screen: "NewImport", params: { repeatId: id } },
    endpoint: "createImport",
  });
  const split = useOpenAction({
    label: t("imports.split"),
    icon: SplitIcon,
    to: toRecord("SplitImport", id),
    endpoint: "splitImport",
  });
  const assign = importLifecycle.allowsAction(status, "assignContainer") && {
    label: t(hasContainer ? "imports.changeContainer" : "imports.putInContainer"),
    icon: ContainerIcon,
    onPress: () => openDialog("container"),
  };

  function getStepAction(step: ImportStep): OptionalAction {
    if (step === "receive") return receive;
    if (step === "assign_container") return assign;
    if (step === "pay_deposit" || step === "pay_balance") {
      return {
        label: t(`supplierPayments.${step}`),
        icon: BanknoteIcon,
        onPress: () => openDialog("payment"),
      };
    }
    return {
      label: t(`imports.advance.${step}`),
      icon: CheckIcon,
      onPress: () => openDialog(step),
    };
  }

  const step = getNextStep(state);
  const amount = formatter.formatMoney(findAmountDue(order, account) ?? 0, order.currency);
  const canReceive = importLifecycle.allowsAction(status, "receive");
  return {
    nextStepText: step && t(`imports.step.${step}`, { amount }),
    primaryAction: step
      ? getStepAction(step)
      : importLifecycle.allowsAction(status, "reopen") && cancellation,
    assignAction: step !== "assign_container" && !hasContainer && assign,
    receiveAction: step !== "receive" && canReceive && receive,
    otherActions: [
      status !== "cancelled" && edit,
      repeat,
      hasContainer && assign,
      canReceive && split,
      importLifecycle.allowsAction(status, "cancel") && cancellation,
    ],
  };
}
