import type { Delivery } from "@iom/core/contract/deliveries";
import type { PortalOrder } from "@iom/core/contract/store-portal";
import { toCalendarDate, toClockTime } from "@iom/core/dates";
import { deliveries } from "@iom/core/locales/deliveries";
import { addMessages } from "@iom/core/locales/i18n";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LIVE_QUERY } from "../../data/query-cache";
import { OUTCOME_TONES } from "../../features/deliveries/outcome-tones";
import { PositionAge } from "../../features/deliveries/position-age";
import type { MapMarker } from "../../platform/map/map-props";
import { MapView } from "../../platform/map/map-view";
import { saveDownload } from "../../platform/save-download";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { DownloadIcon } from "../../ui/icons";
import { Row, Stack } from "../../ui/stack";
import { Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";
import { usePortalQuery, usePortalRequest } from "../portal-api";

addMessages({ deliveries });

function VanMap({ van, destination, mapTiles }: Delivery): ReactNode {
  const { t } = useTranslation();
  if (!van) return null;
  const markers: MapMarker[] = [
    { ...van, id: "van", kind: "vehicle", tone: "info", label: t("deliveries.van") },
  ];
  if (destination) {
    markers.push({ ...destination, id: "store", kind: "place", label: t("deliveries.you") });
  }

  return (
    <Stack gap="xs">
      <MapView
        label={t("deliveries.map")}
        height={240}
        tiles={mapTiles}
        markers={markers}
        lines={[]}
        minSpan={0.01}
      />
      <PositionAge van={van} />
    </Stack>
  );
}

function ExpectedDelivery(delivery: Delivery): ReactNode {
  const { t } = useTranslation();
  const { isUnderWay, isApproximate, stopsBeforeCount: count, timeZone } = delivery;
  const eta = delivery.liveEta ?? delivery.plannedEta;
  return (
    <Stack gap="md">
      <Stack role="status">
        {isUnderWay && (
          <Text variant="figure">
            {count > 0 ? t("deliveries.stopsBefore", { count }) : t("deliveries.next")}
          </Text>
        )}
        {eta && (
          <Text variant="strong">
            {t(isApproximate ? "deliveries.approximateEta" : "deliveries.eta", {
              time: toClockTime(eta, timeZone),
            })}
          </Text>
        )}
      </Stack>
      <VanMap {...delivery} />
    </Stack>
  );
}

/** Where the store's order is on its round. It updates by itself, and shows nothing before publication. */
export function DeliveryPanel({ order }: { order: PortalOrder }): ReactNode {
  const { id: orderId, status } = order;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const sendRequest = usePortalRequest();
  const { data: delivery } = usePortalQuery("getStoreDelivery", { orderId }, LIVE_QUERY);
  if (!delivery) return null;

  const { outcome, endedAt, signerName, timeZone } = delivery;
  if (!outcome || !endedAt) return <ExpectedDelivery {...delivery} />;

  const day = formatter.formatWeekday(toCalendarDate(new Date(endedAt), timeZone));
  // The order's own status already says "Delivered".
  const titleParts = [
    outcome !== "delivered" && t(`deliveries.outcome.${outcome}`),
    delivery.hasNote && t("deliveries.signedBy", { name: signerName }),
  ];
  return (
    <Banner tone={OUTCOME_TONES[outcome]} title={titleParts.filter(Boolean).join(" · ")}>
      <Text>{`${day} · ${toClockTime(endedAt, timeZone)}`}</Text>
      {status === "prepared" && <Text>{t("storePortal.undelivered")}</Text>}
      {delivery.hasNote && (
        <Row>
          <Button
            label={t("deliveries.note")}
            icon={DownloadIcon}
            onPress={async () =>
              saveDownload(await sendRequest("downloadStoreDeliveryNote", { orderId }))
            }
          />
        </Row>
      )}
    </Banner>
  );
}
