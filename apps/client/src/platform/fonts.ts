import { IBMPlexSans_400Regular } from "@expo-google-fonts/ibm-plex-sans/400Regular";
import { IBMPlexSans_600SemiBold } from "@expo-google-fonts/ibm-plex-sans/600SemiBold";
import { useFonts } from "expo-font";

export const FONT_FAMILIES = { regular: "PlexRegular", semibold: "PlexSemibold" };

/** Text drawn before its font has loaded is not redrawn, so the app waits for it. */
export function useFontsReady(): boolean {
  const [isLoaded, error] = useFonts({
    PlexRegular: IBMPlexSans_400Regular,
    PlexSemibold: IBMPlexSans_600SemiBold,
  });
  return isLoaded || error !== null;
}
