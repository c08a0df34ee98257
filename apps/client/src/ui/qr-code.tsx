import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { toQR } from "toqr";

/** The blank margin that the standard asks for, in modules. */
const QUIET_ZONE = 4;

interface QrCodeProps {
  text: string;
  label: string;
  size: number;
}

/** Black on white in both themes, since some cameras cannot read an inverted code. */
export function QrCode({ text, label, size }: QrCodeProps): ReactNode {
  const modules = toQR(text);
  const rowLength = Math.sqrt(modules.length);
  const side = rowLength + 2 * QUIET_ZONE;
  const squares = [...modules].map((isDark, index) => {
    const x = QUIET_ZONE + (index % rowLength);
    const y = QUIET_ZONE + Math.floor(index / rowLength);
    return isDark ? `M${x} ${y}h1v1h-1z` : "";
  });
  return (
    <View role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} fill="white" />
        <Path d={squares.join("")} fill="black" />
      </Svg>
    </View>
  );
}
