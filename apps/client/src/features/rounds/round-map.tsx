import type { Place } from "@iom/core/contract/addresses";
import type { MapTiles } from "@iom/core/contract/maps";
import type { Round, UnplannedStore } from "@iom/core/contract/rounds";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { MapMarker } from "../../platform/map/map-props";
import { MapView } from "../../platform/map/map-view";
import { useTheme } from "../../ui/theme";
import { OUTCOME_TONES } from "../deliveries/outcome-tones";

interface RoundMapProps {
  depot: Place;
  mapTiles: MapTiles | null;
  rounds: readonly Round[];
  unplannedStores?: readonly UnplannedStore[];
}

export function RoundMap({
  depot,
  mapTiles,
  rounds,
  unplannedStores = [],
}: RoundMapProps): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useTheme();

  const markers: MapMarker[] = [];
  if (depot.pin)
    markers.push({ ...depot.pin, id: "depot", kind: "place", label: t("addresses.depot") });
  for (const { id, pin } of unplannedStores) {
    if (pin) markers.push({ ...pin, id, kind: "place", tone: "warning" });
  }
  for (const round of rounds) {
    for (const [index, { id, pin, outcome }] of round.stops.entries()) {
      const tone = outcome ? OUTCOME_TONES[outcome] : undefined;
      if (pin) markers.push({ ...pin, id, kind: "place", badge: String(index + 1), tone });
    }
    if (round.van) {
      markers.push({
        ...round.van,
        id: round.id,
        kind: "vehicle",
        tone: "info",
        label: t("deliveries.van"),
      });
    }
  }
  const lines = rounds.map(({ id, stops }) => ({
    id,
    points: [depot, ...stops, depot].flatMap(({ pin }) => pin ?? []),
  }));

  return (
    <MapView
      label={t("rounds.map")}
      height={isWide ? 480 : 240}
      tiles={mapTiles}
      markers={markers}
      lines={lines}
      minSpan={0.02}
    />
  );
}
