import type { OutputOf } from "@iom/core/contract/api";
import { formatCoordinates, parseCoordinates } from "@iom/core/geography";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDisabledReason } from "../../data/member";
import { useSnapshot } from "../../data/use-query";
import { writes } from "../../data/writes";
import type { MapMarker } from "../../platform/map/map-props";
import { MapView } from "../../platform/map/map-view";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { FieldFrame } from "../../ui/form/field";
import { Input } from "../../ui/input";
import { QueryPlaceholder } from "../../ui/query-placeholder";
import { Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { PinStatus } from "./pin-status";

/** Degrees that the map opens on. */
const SPANS = { none: 0.5, town: 0.02, street: 0.002, manual: 0.002 };

interface PinEditorProps {
  place: OutputOf<"getPlace">;
  text: string;
  isInvalid: boolean;
  onChange: (text: string) => void;
}

function PinEditor({ place, text, isInvalid, onChange }: PinEditorProps): ReactNode {
  const { t } = useTranslation();
  const point = parseCoordinates(text);
  const markers: MapMarker[] = point ? [{ ...point, id: "pin", kind: "place", badge: "•" }] : [];
  // Without a pin, the map opens around the depot.
  if (!place.pin && place.depot.pin) {
    markers.push({ ...place.depot.pin, id: "depot", kind: "place", label: t("addresses.depot") });
  }

  return (
    <>
      <Stack gap="xs">
        <Text variant="strong">{place.name}</Text>
        <Text selectable>{place.address}</Text>
        <PinStatus pin={place.pin} />
      </Stack>
      <Stack gap="xs">
        <MapView
          label={t("addresses.pin")}
          height={280}
          tiles={place.mapTiles}
          markers={markers}
          lines={[]}
          minSpan={SPANS[place.pin?.precision ?? "none"]}
          onPress={(pressed) => onChange(formatCoordinates(pressed))}
        />
        <Caption>{t(place.mapTiles ? "addresses.hint" : "addresses.noStreetsHint")}</Caption>
      </Stack>
      <FieldFrame
        label={t("addresses.coordinates")}
        hint={t("addresses.coordinatesHint")}
        error={isInvalid ? t("addresses.coordinatesInvalid") : undefined}
      >
        <Input
          label={t("addresses.coordinates")}
          value={text}
          isInvalid={isInvalid}
          autoCorrect={false}
          selectTextOnFocus
          onChangeText={onChange}
        />
      </FieldFrame>
    </>
  );
}

interface PinDialogProps {
  /** Null is the depot. */
  storeId: string | null;
  onClose: () => void;
}

export function PinDialog({ storeId, onClose }: PinDialogProps): ReactNode {
  const { t } = useTranslation();
  const query = useSnapshot("getPlace", { storeId });
  const disabledReason = useDisabledReason("setPin");
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const place = query.data;
  const text = typedText ?? (place?.pin ? formatCoordinates(place.pin) : "");
  const point = parseCoordinates(text);

  async function savePin(): Promise<void> {
    setIsSubmitted(true);
    if (!point) return;
    await writes.setPin({ storeId, ...point });
    onClose();
  }

  const footer = (
    <Button
      variant="primary"
      label={t("common.save")}
      disabledReason={disabledReason}
      onPress={savePin}
    />
  );
  return (
    <Dialog title={t("addresses.place")} onClose={onClose} footer={place && footer}>
      {place ? (
        <PinEditor
          place={place}
          text={text}
          isInvalid={isSubmitted && !point}
          onChange={setTypedText}
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Dialog>
  );
}
