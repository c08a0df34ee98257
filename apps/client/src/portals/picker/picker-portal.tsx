import type { PickList } from "@iom/core/contract/deliveries";
import { countCartons } from "@iom/core/rules/store-orders";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { OutboxEntry } from "../../data/outbox-entry";
import { Banner } from "../../ui/banner";
import { EmptyState } from "../../ui/empty-state";
import { PackageIcon } from "../../ui/icons";
import { QueryPlaceholder } from "../../ui/query-placeholder";
import { Text } from "../../ui/text";
import { listPendingWrites } from "../round/round-outbox";
import { RoundHeading, RoundPage } from "../round/round-page";
import { OfflineBar, RefusedWrites } from "../round/unsent-writes";
import { useOfflineRound, type RoundPortalProps } from "../round/use-offline-round";
import { PickOrder } from "./pick-order";
import { useTicks } from "./use-ticks";

function applyPendingPicks(
  { orders }: PickList,
  entries: readonly OutboxEntry[],
): PickList["orders"] {
  const picks = listPendingWrites(entries, "validatePick");
  return orders.map((order) => {
    const pick = picks.find(({ orderId }) => orderId === order.id);
    if (!pick) return order;
    const lines = order.lines.map((line) => ({
      ...line,
      ...pick.lines.find(({ lineId }) => lineId === line.id),
    }));
    return { ...order, status: "prepared", lines, cartonCount: countCartons(lines) };
  });
}

export function PickerPortal({ roundId }: RoundPortalProps): ReactNode {
  const { t } = useTranslation();
  const offlineRound = useOfflineRound("getPickList", roundId);
  const ticks = useTicks();
  const { query, entries, enqueueWrite } = offlineRound;
  if (!query.data || !ticks) {
    return (
      <RoundPage>
        <QueryPlaceholder query={query} />
      </RoundPage>
    );
  }

  const orders = applyPendingPicks(query.data, entries);
  const total = orders.length;
  const done = orders.filter((order) => order.status !== "confirmed").length;

  function describeEntry({ input }: OutboxEntry): string {
    const order = orders.find(({ id }) => id === input.orderId);
    return order ? `${order.storeName}, ${order.number}` : t("roundPortals.withdrawn");
  }

  return (
    <>
      <OfflineBar {...offlineRound} />
      <RoundPage>
        <RoundHeading
          round={query.data}
          progressText={t("roundPortals.picker.progress", { done, total })}
          fraction={done / total}
        />
        <RefusedWrites {...offlineRound} describeEntry={describeEntry} />
        {total === 0 && <EmptyState icon={PackageIcon} title={t("roundPortals.picker.empty")} />}
        {total > 0 && done === total && (
          <Banner tone="success" title={t("roundPortals.picker.done")} />
        )}
        {done < total && <Text color="textMuted">{t("roundPortals.picker.loadingOrder")}</Text>}
        {orders.map((order) => (
          <PickOrder
            key={order.id}
            order={order}
            ticks={ticks}
            onValidate={(pick) => enqueueWrite("validatePick", pick)}
          />
        ))}
      </RoundPage>
    </>
  );
}
