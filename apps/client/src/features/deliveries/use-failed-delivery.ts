import type { OutputOf } from "@iom/core/contract/api";
import type { Order } from "@iom/core/contract/orders";
import { storeOrderLifecycle } from "@iom/core/lifecycles/store-order-lifecycle";
import { LIVE_QUERY } from "../../data/query-cache";
import { useQuery } from "../../data/use-query";

/** The order's last stop, if it has ended and the order is still to be delivered. */
export function useFailedDelivery({ id, status }: Order): OutputOf<"getDelivery"> | null {
  const { data: delivery } = useQuery("getDelivery", { orderId: id }, LIVE_QUERY);
  const isUndelivered = storeOrderLifecycle.allowsAction(status, "schedule");
  return isUndelivered && delivery?.outcome ? delivery : null;
}
