import type { PortalOrder } from "@iom/core/contract/store-portal";
import { storeOrderLifecycle } from "@iom/core/lifecycles/store-order-lifecycle";
import { addOrderToCart } from "@iom/core/rules/cart";
import type { TFunction } from "i18next";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LIVE_QUERY } from "../../data/query-cache";
import { Banner } from "../../ui/banner";
import { Button, IconButton } from "../../ui/button";
import { useConfirm } from "../../ui/confirm";
import { Fact } from "../../ui/fact";
import { ArrowLeftIcon, DownloadIcon, RepeatIcon } from "../../ui/icons";
import { QueryPlaceholder } from "../../ui/query-placeholder";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { SPACE, useTheme } from "../../ui/theme";
import { showToast } from "../../ui/toast";
import { useFormatter } from "../../ui/use-formatter";
import { usePortalQuery, usePortalRequest } from "../portal-api";
import { DeliveryPanel } from "./delivery-panel";
import { OrderLineRow, OrderTotal } from "./order-summary";
import { PortalOrderStatus } from "./portal-order-status";
import { useShop } from "./shop";
import { useInvoiceDownload } from "./use-invoice-download";

interface OrderPageProps {
  id: string;
  openPath: (path: string) => void;
}

function listWarnings({ qty, orderedQty }: PortalOrder["lines"][number], t: TFunction): string[] {
  if (qty === 0) return [t("storePortal.notSupplied")];
  return qty < orderedQty ? [t("storePortal.insteadOf", { orderedQty })] : [];
}

function OrderActions({
  order,
  onReordered,
}: {
  order: PortalOrder;
  onReordered: () => void;
}): ReactNode {
  const { id, number, invoiceId } = order;
  const { t } = useTranslation();
  const { cart, productsById, isComplete, loadAllProducts } = useShop();
  const askConfirmation = useConfirm();
  const sendRequest = usePortalRequest();
  const downloadInvoice = useInvoiceDownload();
  // A store that still waits for its goods is not prompted to order them twice.
  const isAwaited = storeOrderLifecycle.allowsAction(order.status, "deliver");
  const Layout = useTheme().isWide ? Row : Stack;
  // Ordering again needs the current offer of any product.
  useEffect(loadAllProducts, [loadAllProducts]);

  async function reorderLines(): Promise<void> {
    const { lines, shortLineCount: count } = addOrderToCart(
      cart.getValue().lines,
      order.lines,
      productsById,
    );
    await cart.saveChanges({ lines });
    if (count > 0) showToast({ text: t("storePortal.reorderShort", { count }) });
    onReordered();
  }

  async function withdrawOrder(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("storePortal.withdrawTitle", { number }),
      message: t("storePortal.withdrawMessage"),
      confirmLabel: t("storePortal.withdraw"),
      cancelLabel: t("storePortal.keep"),
      isDestructive: true,
    });
    if (isConfirmed) await sendRequest("withdrawOrder", { id });
  }

  return (
    <Layout gap="sm">
      {storeOrderLifecycle.allowsAction(order.status, "withdraw") ? (
        <Button label={t("storePortal.withdraw")} isDestructive onPress={withdrawOrder} />
      ) : (
        <Button
          variant={isAwaited ? undefined : "primary"}
          label={t("storePortal.reorder")}
          icon={RepeatIcon}
          disabledReason={isComplete ? undefined : t("common.loading")}
          onPress={reorderLines}
        />
      )}
      {invoiceId !== null && (
        <Button
          label={t("storePortal.downloadInvoice")}
          icon={DownloadIcon}
          onPress={() => downloadInvoice(invoiceId)}
        />
      )}
    </Layout>
  );
}

export function OrderPage({ id, openPath }: OrderPageProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const query = usePortalQuery("getPortalOrder", { id }, LIVE_QUERY);
  const order = query.data;
  if (!order) return <QueryPlaceholder query={query} />;

  return (
    <Stack gap="lg" style={{ paddingTop: SPACE.md }}>
      <Row gap="xs" style={{ marginLeft: -SPACE.md }}>
        <IconButton
          label={t("common.back")}
          icon={ArrowLeftIcon}
          onPress={() => openPath("orders")}
        />
        <Stack grow>
          <Text variant="heading">{order.number}</Text>
        </Stack>
        <PortalOrderStatus status={order.status} />
      </Row>
      {order.closingReason !== null && <Banner tone="info" title={order.closingReason} />}
      <DeliveryPanel order={order} />
      <Stack>
        <Fact label={t("storePortal.orderedOn")}>{formatter.formatDate(order.orderedOn)}</Fact>
        <Fact label={t("storePortal.delivery")} isStrong>
          {order.status !== "cancelled" &&
            order.deliveryDate &&
            formatter.formatWeekday(order.deliveryDate)}
        </Fact>
        <Fact label={t("storePortal.message")}>{order.notes}</Fact>
        <View role="list">
          {order.lines.map((line) => (
            <OrderLineRow key={line.productId} line={line} warnings={listWarnings(line, t)} />
          ))}
        </View>
      </Stack>
      <OrderTotal lines={order.lines} />
      <OrderActions order={order} onReordered={() => openPath("products")} />
    </Stack>
  );
}
