import type { ReactNode } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { useTheme } from "./theme";

/** The ribs of a container over the double rule of a ledger's total. */
export function Logo({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32">
      <Rect width={32} height={32} rx={2} fill={colors.text} />
      <Path
        d="M7 8h3v11H7zM12 8h3v11h-3zM17 8h3v11h-3zM22 8h3v11h-3zM7 21h18v1H7zM7 23h18v1H7z"
        fill={colors.background}
      />
    </Svg>
  );
}
