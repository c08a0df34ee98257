import type { ReactNode } from "react";
import { View } from "react-native";
import { Caption } from "../../ui/text";
import { createStyles, RADIUS, SPACE } from "../../ui/theme";
import { MapCanvas } from "./map-canvas";
import type { MapCanvasProps } from "./map-props";

interface MapViewProps extends MapCanvasProps {
  /** Names the map for screen readers. Say what it shows in text beside it too. */
  label: string;
  height: number;
}

export function MapView({ label, height, ...canvas }: MapViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={[styles.frame, { height }]}>
      <MapCanvas {...canvas} />
      {canvas.tiles && <Caption style={styles.attribution}>{canvas.tiles.attribution}</Caption>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS,
    backgroundColor: colors.infoSurface,
  },
  attribution: {
    position: "absolute",
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACE.xs,
    backgroundColor: colors.background,
  },
}));
