import regularUri from "@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-400-normal.woff2";
import semiboldUri from "@fontsource/ibm-plex-sans/files/ibm-plex-sans-latin-600-normal.woff2";

export const FONT_FAMILIES = {
  regular: "PlexRegular, system-ui, sans-serif",
  semibold: "PlexSemibold, system-ui, sans-serif",
};

document.fonts.add(new FontFace("PlexRegular", `url("${regularUri}")`, { display: "swap" }));
document.fonts.add(new FontFace("PlexSemibold", `url("${semiboldUri}")`, { display: "swap" }));

/** Browsers swap the font in when it arrives, so nothing waits for it. */
export function useFontsReady(): boolean {
  return true;
}
