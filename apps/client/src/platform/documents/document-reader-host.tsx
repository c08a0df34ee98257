import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { WebView } from "react-native-webview";
import { useObservable } from "../../data/use-observable";
import { pdfRequests } from "./pdf-requests";

/** Mount this on a screen that reads documents. It holds a hidden WebView while a PDF is read. */
export function DocumentReaderHost(): ReactNode {
  const requests = useObservable(pdfRequests);
  return requests.map(({ id, pageUri, script, onMessage, onError }) => (
    <View key={id} style={styles.hidden} aria-hidden>
      <WebView
        source={{ uri: pageUri }}
        originWhitelist={["file://*"]}
        allowFileAccess
        allowingReadAccessToURL={pageUri}
        injectedJavaScript={script}
        onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
        onError={({ nativeEvent }) => onError(new Error(nativeEvent.description))}
        onRenderProcessGone={() => onError(new Error("The WebView's render process exited"))}
        onContentProcessDidTerminate={() => onError(new Error("The WebView's process exited"))}
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  // A WebView with no size or with `display: none` may never load its page.
  hidden: { position: "absolute", width: 1, height: 1, opacity: 0, pointerEvents: "none" },
});
