import { createContext, use } from "react";
import { StyleSheet, useColorScheme, useWindowDimensions } from "react-native";

const LIGHT_COLORS = {
  background: "#FFFFFF",
  surface: "#F6F6F7",
  surfaceActive: "#E9EAEC",
  border: "#E2E3E6",
  borderStrong: "#8B8F97",
  text: "#121317",
  textMuted: "#5B6069",
  backdrop: "#12131766",
  info: "#1B55B8",
  success: "#14703F",
  warning: "#8A5300",
  danger: "#B8201C",
  infoSurface: "#EDF3FD",
  successSurface: "#ECF7F0",
  warningSurface: "#FDF5E4",
  dangerSurface: "#FDEEED",
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  background: "#101113",
  surface: "#191B1E",
  surfaceActive: "#272A2F",
  border: "#2B2E33",
  borderStrong: "#70757E",
  text: "#F2F3F5",
  textMuted: "#A3A8B1",
  backdrop: "#000000AA",
  info: "#8DB6FA",
  success: "#6CD39A",
  warning: "#F0BB5E",
  danger: "#FF958F",
  infoSurface: "#14213A",
  successSurface: "#11271B",
  warningSurface: "#2C220E",
  dangerSurface: "#361614",
};

/** For the parts of a whole. No red, which is kept for danger. */
const SERIES_COLORS = {
  light: ["#121317", "#2F6FDB", "#1F9E9A", "#C98A1B", "#8A63D2", "#8B8F97"],
  dark: ["#F2F3F5", "#6C9FF5", "#4CC7C2", "#E5B04F", "#B196EA", "#8B8F97"],
};

const WIDE_MIN_WIDTH = 900;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = 2;
export const TOUCH_TARGET = 44;
/** For a gloved hand, in the warehouse or the van. */
export const LARGE_TOUCH_TARGET = 60;

export type Space = keyof typeof SPACE;
export type ColorName = keyof typeof LIGHT_COLORS;
export type Tone = "info" | "success" | "warning" | "danger";

export interface Theme {
  isDark: boolean;
  isWide: boolean;
  colors: typeof LIGHT_COLORS;
  seriesColors: string[];
  controlHeight: number;
  /** The page's side margin. */
  gutter: number;
}

function createTheme(scheme: "light" | "dark", width: "narrow" | "wide"): Theme {
  const isDark = scheme === "dark";
  const isWide = width === "wide";
  return {
    isDark,
    isWide,
    colors: isDark ? DARK_COLORS : LIGHT_COLORS,
    seriesColors: SERIES_COLORS[scheme],
    controlHeight: isWide ? 36 : TOUCH_TARGET,
    gutter: isWide ? SPACE.xxl : SPACE.lg,
  };
}

const THEMES = {
  light: { narrow: createTheme("light", "narrow"), wide: createTheme("light", "wide") },
  dark: { narrow: createTheme("dark", "narrow"), wide: createTheme("dark", "wide") },
};

export const ThemeContext = createContext(THEMES.light.narrow);

export function useDeviceTheme(): Theme {
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  const { width } = useWindowDimensions();
  return THEMES[scheme][width >= WIDE_MIN_WIDTH ? "wide" : "narrow"];
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function getSeriesColor({ seriesColors, colors }: Theme, index: number): string {
  return seriesColors[index % seriesColors.length] ?? colors.text;
}

/** Returns a hook that gives the styles for the current theme, built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
