import { i18n } from "@iom/core/locales/i18n";
import type { LinkingOptions } from "@react-navigation/native";
import { showToast } from "../ui/toast";
import { getConnection } from "./connection";

let navigateToUrl: ((url: string) => void) | null = null;
let pendingUrl: string | null = null;

/** Opens a screen of the back office, now or after sign-in, when the navigator mounts. */
export function openScreenUrl(url: string): void {
  if (navigateToUrl) navigateToUrl(url);
  else pendingUrl = url;
}

function isForCurrentServer(url: string): boolean {
  return !url.startsWith("https:") || new URL(url).origin === getConnection().baseUrl;
}

export const screenLinkOptions: Omit<LinkingOptions<object>, "config"> = {
  prefixes: ["iom://", "https://*"],
  filter: isForCurrentServer,
  getInitialURL: () => pendingUrl,
  subscribe(listener) {
    pendingUrl = null;
    navigateToUrl = (url) => {
      if (isForCurrentServer(url)) listener(url);
      else showToast({ text: i18n.t("phone.linkForOtherServer") });
    };
    return () => {
      navigateToUrl = null;
    };
  },
};
