import { LIMITS } from "@iom/core/limits";
import { SIGNATURE_BOX } from "@iom/core/signature";
import { useState, type Dispatch, type ReactNode, type SetStateAction } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Button } from "../../ui/button";
import { DragArea } from "../../ui/drag/drag-area";
import type { DragPoint } from "../../ui/drag/drag-area-props";
import { Text } from "../../ui/text";
import { createStyles, RADIUS, useTheme } from "../../ui/theme";

interface SignaturePadProps {
  /** An SVG path within SIGNATURE_BOX. */
  path: string;
  onChange: Dispatch<SetStateAction<string>>;
}

function toBoxCoordinate(value: number, maximum: number): number {
  return Math.min(Math.max(Math.round(value), 0), maximum);
}

export function SignaturePad({ path, onChange }: SignaturePadProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, height, strokeWidth } = SIGNATURE_BOX;
  const [scale, setScale] = useState(1);

  function addPoint(command: "M" | "L", { x, y }: DragPoint): void {
    const boxX = toBoxCoordinate(x * scale, width);
    const boxY = toBoxCoordinate(y * scale, height);
    onChange((drawn) => {
      const extended = `${drawn}${command}${boxX} ${boxY}`;
      const isValid = extended.startsWith("M") && extended.length <= LIMITS.signatureLength;
      return isValid ? extended : drawn;
    });
  }

  return (
    <View>
      <DragArea
        label={t("roundPortals.driver.signature")}
        onStart={(point) => addPoint("M", point)}
        onMove={(point) => addPoint("L", point)}
        onEnd={() => Keyboard.dismiss()}
      >
        <View
          onLayout={({ nativeEvent }) => setScale(width / nativeEvent.layout.width)}
          style={styles.pad}
        >
          <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
            <Path
              d={path}
              fill="none"
              stroke={colors.text}
              strokeWidth={strokeWidth}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
          {path === "" && (
            <Text color="textMuted" style={styles.hint}>
              {t("roundPortals.driver.signHere")}
            </Text>
          )}
        </View>
      </DragArea>
      {path !== "" && (
        <View style={styles.clear}>
          <Button variant="quiet" label={t("common.clear")} onPress={() => onChange("")} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pad: {
    aspectRatio: SIGNATURE_BOX.width / SIGNATURE_BOX.height,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  hint: { position: "absolute", pointerEvents: "none" },
  clear: { position: "absolute", top: 1, right: 1 },
}));
