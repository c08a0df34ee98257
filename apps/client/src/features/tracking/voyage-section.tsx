import type { ContainerSummary } from "@iom/core/contract/containers";
import type { Coordinates } from "@iom/core/contract/maps";
import type { Tracking } from "@iom/core/contract/tracking";
import { getContainerName, getContainerRoute } from "@iom/core/rules/container-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useHoursSince } from "../../data/clock";
import { alignLongitude, unwrapPath } from "../../platform/map/map-geometry";
import type { MapMarker } from "../../platform/map/map-props";
import { MapView } from "../../platform/map/map-view";
import { toRecord } from "../../navigation/routes";
import { useOpenAction } from "../../navigation/use-open-action";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Section } from "../../ui/section";
import { Stack } from "../../ui/stack";
import { Status } from "../../ui/status";
import { Caption, Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { useTracking } from "./use-tracking";

const MAP_HEIGHTS = { narrow: 220, wide: 300 };
const MIN_SPAN_DEGREES = 20;

interface VoyageProps {
  container: ContainerSummary;
  tracking: Tracking;
}

function PositionAge({ reportedAt }: { reportedAt: string }): ReactNode {
  const { t } = useTranslation();
  const hourCount = useHoursSince(reportedAt);
  const dayCount = Math.floor(hourCount / 24);

  function describeAge(): string {
    if (dayCount > 0) return t("tracking.daysAgo", { count: dayCount });
    return hourCount > 0 ? t("tracking.hoursAgo", { count: hourCount }) : t("tracking.justNow");
  }
  return (
    <Status
      tone={dayCount > 0 ? "warning" : "info"}
      label={t("tracking.position", { age: describeAge() })}
    />
  );
}

function ImoPrompt({ containerId }: { containerId: string }): ReactNode {
  const { t } = useTranslation();
  const editAction = useOpenAction({
    label: t("tracking.enterImo"),
    to: toRecord("EditContainer", containerId),
    endpoint: "updateContainer",
  });
  return (
    <Stack gap="sm" align="flex-start">
      <Text color="textMuted">{t("tracking.needsImo")}</Text>
      <Button {...editAction} />
    </Stack>
  );
}

function TrackingState({ container, tracking }: VoyageProps): ReactNode {
  const { t } = useTranslation();
  const position = tracking.positions.at(-1);
  if (position) return <PositionAge reportedAt={position.reportedAt} />;
  if (tracking.isUnavailable) return null;
  if (!tracking.isConnected) return <Caption>{t("tracking.notConnected")}</Caption>;
  if (container.vesselImo) return <Caption>{t("tracking.noPosition")}</Caption>;
  return <ImoPrompt containerId={container.id} />;
}

function VoyageMap({ container, tracking }: VoyageProps): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useTheme();
  const track = unwrapPath(tracking.positions);
  const position = track.at(-1);

  function listPortMarkers(
    id: "portLoading" | "portDischarge",
    nearPoint: Coordinates | undefined,
  ): MapMarker[] {
    const port = tracking[id];
    return port
      ? [
          {
            id,
            kind: "place",
            label: container[id] ?? undefined,
            ...alignLongitude(port, nearPoint),
          },
        ]
      : [];
  }

  const markers = [
    ...listPortMarkers("portLoading", track[0]),
    ...listPortMarkers("portDischarge", position),
  ];
  if (position) {
    markers.push({
      id: "vessel",
      kind: "vehicle",
      tone: "info",
      label: container.vesselName ?? undefined,
      ...position,
    });
  }
  if (markers.length === 0) return null;
  return (
    <MapView
      label={t("tracking.map", {
        route: getContainerRoute(container) ?? getContainerName(container, t),
      })}
      height={MAP_HEIGHTS[isWide ? "wide" : "narrow"]}
      tiles={tracking.mapTiles}
      minSpan={MIN_SPAN_DEGREES}
      markers={markers}
      lines={[{ id: "track", points: track }]}
    />
  );
}

/** Where the vessel is. Nothing shows for air and road freight, or after the arrival. */
export function VoyageSection({ container }: { container: ContainerSummary }): ReactNode {
  const { t } = useTranslation();
  const tracking = useTracking(container);
  const isAtSea = ["sea", "groupage"].includes(container.mode) && container.arrivedOn === null;
  if (!tracking || !isAtSea) return null;
  return (
    <Section title={t("tracking.title")} isPadded>
      <Stack gap="sm">
        {tracking.isUnavailable && (
          <Banner tone="warning" title={t("tracking.unavailable")}>
            {t("tracking.unavailableHint")}
          </Banner>
        )}
        <VoyageMap container={container} tracking={tracking} />
        <TrackingState container={container} tracking={tracking} />
      </Stack>
    </Section>
  );
}
