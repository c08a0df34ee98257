import { groupBy } from "@iom/core/collections";
import { TakenReservation } from "@iom/core/contract/sales";
import type { AppError } from "@iom/core/errors";
import { useTranslation } from "react-i18next";
import type { Question } from "../../ui/confirm";
import { useFormatter } from "../../ui/use-formatter";

/** Turns a `stock_reserved` refusal into a question, with a paragraph for each order. */
export function useReservedStockQuestion(): (refusal: AppError) => Question {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function describeOrder(reservations: [TakenReservation, ...TakenReservation[]]): string {
    const [{ orderNumber, storeName, deliveryDate }] = reservations;
    const delivery =
      deliveryDate && t("sales.reservedDelivery", { date: formatter.formatDay(deliveryDate) });
    return [
      [orderNumber, storeName, delivery].filter(Boolean).join(" · "),
      ...reservations.map(({ name, taken, reserved }) =>
        t("sales.reservedLine", { name, taken, reserved }),
      ),
    ].join("\n");
  }

  return (refusal) => {
    const reservations = TakenReservation.array().parse(refusal.params.reservations);
    const orders = [...groupBy(reservations, ({ storeOrderId }) => storeOrderId).values()];
    const introduction = t("sales.reservedMessage", { count: orders.length });
    return {
      title: t("sales.reservedTitle"),
      message: [introduction, ...orders.map(describeOrder)].join("\n\n"),
      confirmLabel: t("sales.reservedConfirm"),
    };
  };
}
