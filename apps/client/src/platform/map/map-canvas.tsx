import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as NativeMap,
  Marker,
} from "@maplibre/maplibre-react-native";
import { useMemo, type ReactNode } from "react";
import { View } from "react-native";
import { Caption } from "../../ui/text";
import { createStyles, useTheme } from "../../ui/theme";
import { computeBounds, FIT_PADDING, getFitKey } from "./map-geometry";
import type { MapCanvasProps, MapMarker } from "./map-props";
import { buildMapStyle } from "./map-style";
import { getMarkerStyle, LINE_WIDTH, MARKER_BORDER_WIDTH, MARKER_FONT_SIZE } from "./marker-style";

const LABEL_WIDTH = 140;
const LABEL_HEIGHT = 18;
const CAMERA_PADDING = {
  top: FIT_PADDING,
  right: FIT_PADDING,
  bottom: FIT_PADDING,
  left: FIT_PADDING,
};

/** As much space above the shape as the label takes below it, so that the shape is the centre. */
function MarkerContent({ marker }: { marker: MapMarker }): ReactNode {
  const styles = useStyles();
  const { size, radius, color } = getMarkerStyle(marker, useTheme());
  const shape = { width: size, height: size, borderRadius: radius, backgroundColor: color };
  return (
    <View style={[styles.marker, { height: size + 2 * LABEL_HEIGHT }]}>
      <View style={[styles.shape, shape]}>
        <Caption color="background" allowFontScaling={false}>
          {marker.badge}
        </Caption>
      </View>
      <Caption color="text" numberOfLines={1} allowFontScaling={false} style={styles.label}>
        {marker.label}
      </Caption>
    </View>
  );
}

export function MapCanvas(props: MapCanvasProps): ReactNode {
  const { tiles, markers, lines, onPress } = props;
  const theme = useTheme();
  const tileUrl = tiles?.url;
  // Serialised once: the map would otherwise serialise the outline on every render.
  const mapStyle = useMemo(() => JSON.stringify(buildMapStyle(tileUrl, theme)), [tileUrl, theme]);
  const { west, south, east, north } = computeBounds(props);
  const coordinates = lines
    .filter((line) => line.points.length > 1)
    .map((line) => line.points.map(({ lng, lat }) => [lng, lat]));

  return (
    <NativeMap
      mapStyle={mapStyle}
      attribution={false}
      logo={false}
      touchRotate={false}
      touchPitch={false}
      onPress={({ nativeEvent: { lngLat } }) => onPress?.({ lng: lngLat[0], lat: lngLat[1] })}
    >
      <Camera
        key={getFitKey(props)}
        initialViewState={{ bounds: [west, south, east, north], padding: CAMERA_PADDING }}
      />
      <GeoJSONSource id="lines" data={{ type: "MultiLineString", coordinates }}>
        <Layer
          id="lines"
          type="line"
          paint={{ "line-color": theme.colors.info, "line-width": LINE_WIDTH }}
        />
      </GeoJSONSource>
      {markers.map((marker) => (
        <Marker key={marker.id} lngLat={[marker.lng, marker.lat]}>
          <MarkerContent marker={marker} />
        </Marker>
      ))}
    </NativeMap>
  );
}

const useStyles = createStyles(({ colors }) => ({
  marker: {
    width: LABEL_WIDTH,
    alignItems: "center",
    paddingTop: LABEL_HEIGHT,
    pointerEvents: "none",
  },
  shape: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: MARKER_BORDER_WIDTH,
    borderColor: colors.background,
  },
  label: { fontSize: MARKER_FONT_SIZE, backgroundColor: colors.background },
}));
