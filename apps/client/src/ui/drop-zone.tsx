import type { ReactNode } from "react";
import { View } from "react-native";
import { Stack } from "./stack";
import { createStyles, RADIUS, SPACE } from "./theme";

interface DropZoneProps {
  isDragging: boolean;
  children: ReactNode;
}

/** The frame in which a screen asks for a file. */
export function DropZone({ isDragging, children }: DropZoneProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.zone, isDragging && styles.dragging]}>
      <Stack gap="xl" style={styles.content}>
        {children}
      </Stack>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  zone: {
    minHeight: 420,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACE.xl,
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: RADIUS,
    borderColor: colors.borderStrong,
  },
  dragging: { borderStyle: "solid", borderColor: colors.info, backgroundColor: colors.infoSurface },
  content: { width: "100%", maxWidth: 400 },
}));
