import { Linking } from "react-native";

/** Opens `webUrl` when no installed app handles `appUrl`. */
export async function openApp(appUrl: string, webUrl: string): Promise<void> {
  await Linking.openURL(appUrl).catch(() => Linking.openURL(webUrl));
}

/** Only a browser has a page to continue in the phone app. */
export function getPhoneAppUrl(): string | null {
  return null;
}
