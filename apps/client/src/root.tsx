import { parseLinkUrl, type LinkAddress } from "@iom/core/links";
import { i18n } from "@iom/core/locales/i18n";
import { addEventListener, getLinkingURL } from "expo-linking";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BackOffice } from "./back-office";
import { ServerOrigin } from "./features/auth/server-address";
import { setLinkOrigin } from "./platform/connection";
import { openScreenUrl } from "./platform/screen-links";
import { resetPortalPath } from "./platform/use-portal-path";
import "./portals/driver/background-sharing";
import { Portal } from "./portals/portal";
import { showToast } from "./ui/toast";
import { useBackButton } from "./ui/use-back-button";

/** Returns the portal that `url` opens, or else hands `url` to the back office. */
function routeUrl(url: string | null): LinkAddress | null {
  if (url === null) return null;
  const link = parseLinkUrl(url);
  if (!link) {
    openScreenUrl(url);
    return null;
  }

  const serverUrl = url.startsWith("iom:") ? new URL(url).searchParams.get("server") : url;
  const { data: origin } = ServerOrigin.safeParse(serverUrl);
  if (origin === undefined) {
    showToast({ text: i18n.t("errors.link_invalid") });
    return null;
  }
  setLinkOrigin(link.token, origin);
  resetPortalPath(url);
  return link;
}

/** A link opens its portal in place of the back office, which stays mounted and keeps its state. */
export function Root(): ReactNode {
  const [launchLink] = useState(() => routeUrl(getLinkingURL()));
  const [link, setLink] = useState(launchLink);
  useEffect(() => {
    const subscription = addEventListener("url", ({ url }) => setLink(routeUrl(url)));
    return () => subscription.remove();
  }, []);

  const closePortal = (): void => setLink(null);
  // From the portal that launched the app, the button returns to the app that held the link.
  useBackButton(link !== null && link !== launchLink, closePortal);

  return (
    <>
      <StatusBar style="auto" />
      <View style={link ? styles.hidden : styles.visible}>
        <BackOffice />
      </View>
      {link && <Portal key={link.token} link={link} onClose={closePortal} />}
    </>
  );
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: "none" } });
