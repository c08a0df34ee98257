import type { Round } from "@iom/core/contract/rounds";
import { roundLifecycle, type RoundAction } from "@iom/core/lifecycles/round-lifecycle";
import { useTranslation } from "react-i18next";
import { useDisabledReason } from "../../data/member";
import { writes } from "../../data/writes";
import { useOpenAction } from "../../navigation/use-open-action";
import { useScreenPosition } from "../../navigation/use-screen-position";
import type { Action, OptionalAction } from "../../ui/action";
import { useConfirm } from "../../ui/confirm";
import {
  BanIcon,
  PencilIcon,
  ReceiptTextIcon,
  RouteIcon,
  Share2Icon,
  TrashIcon,
} from "../../ui/icons";
import type { ScreenProps } from "../../ui/screen";
import { showToast } from "../../ui/toast";
import { useOrderCounts } from "../orders/use-order-counts";

export function useRoundActions(
  { id, status, timing, stops }: Round,
  onEditTimes: () => void,
  exportAction: Action,
): Pick<ScreenProps, "primaryAction" | "actions"> {
  const { t } = useTranslation();
  const { goBack } = useScreenPosition();
  const askConfirmation = useConfirm();
  const disabledReason = useDisabledReason("updateRound");
  const hasOrdersToInvoice = (useOrderCounts()?.toInvoice ?? 0) > 0;
  const invoiceAction = useOpenAction({
    label: t("rounds.toInvoice"),
    icon: ReceiptTextIcon,
    to: { screen: "Orders", params: { filter: "toInvoice" } },
    endpoint: "invoiceOrders",
  });

  function offerAction(name: RoundAction, action: Action): OptionalAction {
    return roundLifecycle.allowsAction(status, name) && { disabledReason, ...action };
  }

  async function publishRound(): Promise<void> {
    if ((await writes.publishRound({ id })) === "saved") showToast({ text: t("rounds.published") });
  }

  async function endRound(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("rounds.endTitle"),
      message: t("rounds.endMessage"),
      confirmLabel: t("rounds.end"),
      isDestructive: true,
    });
    if (isConfirmed) await writes.endRound({ id });
  }

  async function deleteRound(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("rounds.deleteTitle"),
      message: t("rounds.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await writes.deleteRound({ id });
    goBack();
  }

  const publishAction =
    stops.length > 0 &&
    offerAction("publish", { label: t("rounds.publish"), icon: Share2Icon, onPress: publishRound });

  return {
    primaryAction: status === "done" ? hasOrdersToInvoice && invoiceAction : publishAction,
    actions: [
      timing !== "no_routing" &&
        offerAction("edit", {
          label: t("rounds.optimize"),
          icon: RouteIcon,
          onPress: () => writes.optimizeRound({ id }),
        }),
      offerAction("edit", { label: t("rounds.editTimes"), icon: PencilIcon, onPress: onEditTimes }),
      exportAction,
      offerAction("end", {
        label: t("rounds.end"),
        icon: BanIcon,
        isDestructive: true,
        onPress: endRound,
      }),
      offerAction("delete", {
        label: t("common.delete"),
        icon: TrashIcon,
        isDestructive: true,
        onPress: deleteRound,
      }),
    ],
  };
}
