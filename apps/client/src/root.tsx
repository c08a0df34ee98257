import { parseLinkUrl } from "@iom/core/links";
import { addEventListener, getLinkingURL } from "expo-linking";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { BackOffice } from "./back-office";
import "./portals/driver/background-sharing";
import { Portal } from "./portals/portal";

/** A link opens its portal in place of the back office, which stays mounted and keeps its state. */
export function Root(): ReactNode {
  const [link, setLink] = useState(() => parseLinkUrl(getLinkingURL() ?? ""));
  useEffect(() => {
    const subscription = addEventListener("url", ({ url }) => setLink(parseLinkUrl(url)));
    return () => subscription.remove();
  }, []);

  return (
    <>
      <View style={link ? styles.hidden : styles.visible}>
        <BackOffice />
      </View>
      {link && <Portal key={link.token} link={link} onClose={() => setLink(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: "none" } });
