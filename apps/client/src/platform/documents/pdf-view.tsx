import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Pdf from "react-native-pdf";
import type { PdfViewProps } from "./pdf-view-props";

/** Fills its parent with the scrolling pages of a PDF. */
export function PdfView({ uri, title, onError }: PdfViewProps): ReactNode {
  return (
    <View style={styles.fill} role="document" aria-label={title}>
      {/* The library skips certificate validation unless told otherwise. */}
      <Pdf source={{ uri }} trustAllCerts={false} onError={onError} style={styles.fill} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: "transparent" },
});
