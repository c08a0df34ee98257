import regularUri from "@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-400-normal.woff2";
import semiboldUri from "@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-600-normal.woff2";
import { FontDisplay, useFonts } from "expo-font";

export const FONT_FAMILIES = {
  regular: "PlexRegular, system-ui, sans-serif",
  semibold: "PlexSemibold, system-ui, sans-serif",
};

/** Browsers swap the font in when it arrives, so nothing waits for it. */
export function useFontsReady(): boolean {
  useFonts({
    PlexRegular: { uri: regularUri, display: FontDisplay.SWAP },
    PlexSemibold: { uri: semiboldUri, display: FontDisplay.SWAP },
  });
  return true;
}
