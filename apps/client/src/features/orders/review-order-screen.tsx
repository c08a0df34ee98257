import { ConfirmationFields, type Order, type OrderLine } from "@iom/core/contract/orders";
import { addDays } from "@iom/core/dates";
import { describeQuantity } from "@iom/core/locales/cartons";
import { getOrderableQty } from "@iom/core/rules/store-orders";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDisabledReason, useToday } from "../../data/member";
import { useSnapshot } from "../../data/use-query";
import { writes } from "../../data/writes";
import type { RouteProps } from "../../navigation/routes";
import { useScreenPosition } from "../../navigation/use-screen-position";
import { DateField } from "../../ui/form/date-field";
import { FormScreen } from "../../ui/form/form-screen";
import { useForm } from "../../ui/form/use-form";
import { LoadingScreen } from "../../ui/loading-screen";
import { useFormatter } from "../../ui/use-formatter";
import { OrderLineEditor } from "./order-line-editor";

const DATE_MAX_WIDTH = 320;

function suggestQty({ qty, available, unitsPerCarton }: OrderLine): number {
  return qty <= available ? qty : getOrderableQty(available, unitsPerCarton);
}

/** Confirms a submitted order line by line, or reduces a confirmed one. */
function OrderReview({ order }: { order: Order }): ReactNode {
  const { id, number } = order;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { goBack } = useScreenPosition();
  const disabledReason = useDisabledReason("confirmOrders");
  const isSubmitted = order.status === "submitted";
  // A confirmed order can also use the units that it reserves.
  const orderLines = order.lines.map((line) =>
    isSubmitted ? line : { ...line, available: line.available + line.qty },
  );

  const form = useForm({
    schema: ConfirmationFields,
    initialValues: {
      deliveryDate: addDays(useToday(), 1),
      lines: orderLines.map((line) => ({
        lineId: line.id,
        qty: suggestQty(line),
        unitPrice: null,
      })),
    },
    async onSubmit({ deliveryDate, lines }) {
      if (isSubmitted) await writes.confirmOrders({ ids: [id], deliveryDate, lines });
      else await writes.reduceOrder({ id, lines });
      goBack();
    },
  });
  const editedLines = orderLines.map((line) => ({
    ...line,
    details: t(isSubmitted ? "orders.orderedText" : "orders.confirmedText", {
      quantity: describeQuantity(line, formatter),
    }),
    price: line.unitPrice,
    isPriceFrozen: line.unitPrice !== null,
    isNew: false,
    previousQty: line.qty,
  }));

  return (
    <FormScreen
      title={
        isSubmitted
          ? t("orders.confirm.title", { count: 1, number })
          : t("orders.reduceTitle", { number })
      }
      subtitle={order.storeName}
      form={form}
      submitAction={{
        label: t(isSubmitted ? "orders.confirmOrder" : "common.save"),
        disabledReason,
      }}
      isFullWidth
    >
      {isSubmitted && (
        <View style={{ maxWidth: DATE_MAX_WIDTH }}>
          <DateField
            control={form.control}
            name="deliveryDate"
            label={t("orders.deliveryDate")}
            isOptional
          />
        </View>
      )}
      <OrderLineEditor form={form} lines={editedLines} />
    </FormScreen>
  );
}

export function ReviewOrderScreen({ route }: RouteProps<"ReviewOrder">): ReactNode {
  const { t } = useTranslation();
  const query = useSnapshot("getOrder", route.params);
  if (!query.data) return <LoadingScreen title={t("orders.one")} query={query} />;
  return <OrderReview order={query.data} />;
}
