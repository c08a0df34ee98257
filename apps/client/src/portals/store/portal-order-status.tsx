import type { StoreOrderStatus } from "@iom/core/lifecycles/store-order-lifecycle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ORDER_STATUS_TONES } from "../../features/orders/order-status-tones";
import { Status } from "../../ui/status";

export function PortalOrderStatus({ status }: { status: StoreOrderStatus }): ReactNode {
  const { t } = useTranslation();
  return <Status tone={ORDER_STATUS_TONES[status]} label={t(`storePortal.status.${status}`)} />;
}
