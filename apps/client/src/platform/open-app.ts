import { Linking } from "react-native";

/** Opens `webUrl` when no installed app handles `appUrl`. */
export async function openApp(appUrl: string, webUrl: string): Promise<void> {
  await Linking.openURL(appUrl).catch(() => Linking.openURL(webUrl));
}
