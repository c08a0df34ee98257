import type { ReactNode } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { LOGO_PATH, LOGO_SIZE } from "./logo-path";
import { useTheme } from "./theme";

export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
      <Rect width={LOGO_SIZE} height={LOGO_SIZE} rx={2} fill={colors.text} />
      <Path d={LOGO_PATH} fill={colors.background} />
    </Svg>
  );
}
