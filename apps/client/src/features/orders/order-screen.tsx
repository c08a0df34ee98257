import type { Order } from "@iom/core/contract/orders";
import { storeOrderLifecycle } from "@iom/core/lifecycles/store-order-lifecycle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import { useQuery } from "../../data/use-query";
import { TextLink } from "../../navigation/link";
import { toRecord, type RouteProps } from "../../navigation/routes";
import { Amount } from "../../ui/amount";
import { Banner } from "../../ui/banner";
import { Columns } from "../../ui/columns";
import { Fact } from "../../ui/fact";
import { KeyFigure, KeyFigures } from "../../ui/key-figures";
import { LoadingScreen } from "../../ui/loading-screen";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { useFormatter } from "../../ui/use-formatter";
import { HistorySection } from "../audit/record-history";
import { DeliverySection } from "../deliveries/delivery-section";
import { useFailedDelivery } from "../deliveries/use-failed-delivery";
import { MissingDetails } from "../sales/missing-details";
import { StoreSubtitle } from "../stores/store-subtitle";
import { OrderLines } from "./order-lines";
import { DeliveryDate, hasDelivery, OrderStatus } from "./order-status";
import { useLiveOrders } from "./use-order-counts";
import { useOrderPageActions } from "./use-order-page-actions";

function OrderNotices({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const failedDelivery = useFailedDelivery(order);
  const isToInvoice =
    storeOrderLifecycle.allowsAction(order.status, "invoice") &&
    order.invoiceId === null &&
    failedDelivery === null;
  const { data: store } = useQuery("getStore", isToInvoice ? { id: order.storeId } : null);
  return (
    <>
      {failedDelivery?.outcome && (
        <Banner tone="warning" title={t(`deliveries.outcome.${failedDelivery.outcome}`)}>
          {t("orders.undelivered")}
        </Banner>
      )}
      {order.obstacle && <Banner tone="warning" title={t(`orders.obstacles.${order.obstacle}`)} />}
      {order.needsCredit && <Banner tone="warning" title={t("orders.needsCredit")} />}
      {isToInvoice && <MissingDetails store={store} />}
      {order.notes !== null && (
        <Banner tone="info" title={t("common.notes")}>
          {order.notes}
        </Banner>
      )}
    </>
  );
}

function OrderDetails({ order }: { order: Order }): ReactNode {
  const { invoiceId, invoiceNumber, sourceOrder } = order;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { timeZone } = useCompany();
  return (
    <Section title={t("common.details")}>
      <Fact label={t("stores.one")}>
        <TextLink to={toRecord("Store", order.storeId)}>{order.storeName}</TextLink>
      </Fact>
      <Fact label={t("orders.orderedAt")}>
        {formatter.formatDateTime(order.orderedAt, timeZone)}
      </Fact>
      <Fact label={t("orders.closingReason")}>{order.closingReason}</Fact>
      <Fact label={t("sales.invoice.one")}>
        {invoiceId && invoiceNumber && (
          <TextLink to={toRecord("Invoice", invoiceId)}>{invoiceNumber}</TextLink>
        )}
      </Fact>
      <Fact label={t("orders.sourceOrder")}>
        {sourceOrder && (
          <TextLink to={toRecord("Order", sourceOrder.id)}>{sourceOrder.number}</TextLink>
        )}
      </Fact>
      {order.remainderOrders.map(({ id, number }) => (
        <Fact key={id} label={t("orders.remainderOrder")}>
          <TextLink to={toRecord("Order", id)}>{number}</TextLink>
        </Fact>
      ))}
    </Section>
  );
}

function OrderView({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { dialog, ...actions } = useOrderPageActions(order);
  const subtitle = (
    <StoreSubtitle storeName={order.storeName} status={<OrderStatus order={order} />} />
  );
  return (
    <Screen title={order.number} subtitle={subtitle} {...actions}>
      <KeyFigures>
        <KeyFigure
          label={t("orders.netTotal")}
          note={t("orders.lineCount", { count: order.lineCount })}
        >
          <Amount variant="figure" value={order.netTotal} />
        </KeyFigure>
        {hasDelivery(order) && (
          <KeyFigure label={t("orders.delivery")}>
            <DeliveryDate order={order} variant="figure" />
          </KeyFigure>
        )}
      </KeyFigures>
      <OrderNotices order={order} />
      <Columns aside={<OrderDetails order={order} />}>
        <OrderLines order={order} />
        <DeliverySection orderId={order.id} />
      </Columns>
      <HistorySection kind="store_orders" recordId={order.id} />
      {dialog}
    </Screen>
  );
}

export function OrderScreen({ route }: RouteProps<"Order">): ReactNode {
  const { t } = useTranslation();
  const query = useQuery("getOrder", route.params);
  useLiveOrders();
  if (!query.data) return <LoadingScreen title={t("orders.one")} query={query} />;
  return <OrderView order={query.data} />;
}
