import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { ActivityIndicator, ScrollView, StyleSheet } from "react-native";
import type { PdfViewProps } from "./pdf-view-props";
import { readPdf } from "./read-pdf.web";

/**
 * Fills its parent with the scrolling pages of a PDF, or a link to it when they cannot be drawn.
 * pdf.js draws them because browsers on phones have no viewer to embed.
 */
export function PdfView({ uri, title, onError }: PdfViewProps): ReactNode {
  const [rendering, setRendering] = useState<{ uri: string; pageUris: string[] } | null>(null);
  const notifyError = useEffectEvent((error: unknown) => onError?.(error));

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;

    async function showPages(): Promise<void> {
      const pageUris = await renderPages(uri, signal).catch((error: unknown) => {
        if (!signal.aborted) notifyError(error);
        return [];
      });
      if (!signal.aborted) setRendering({ uri, pageUris });
    }

    void showPages();
    return () => controller.abort();
  }, [uri]);

  if (rendering?.uri !== uri) return <ActivityIndicator style={styles.fill} aria-label={title} />;
  if (rendering.pageUris.length === 0) {
    return (
      <a href={uri} download={title}>
        {title}
      </a>
    );
  }
  return (
    <ScrollView
      style={styles.fill}
      contentContainerStyle={styles.pages}
      role="document"
      aria-label={title}
      tabIndex={0}
    >
      {rendering.pageUris.map((pageUri, index, { length }) => (
        <img key={index} src={pageUri} alt={`${title} (${index + 1}/${length})`} width="100%" />
      ))}
    </ScrollView>
  );
}

async function renderPages(uri: string, signal: AbortSignal): Promise<string[]> {
  const response = await fetch(uri, { signal });
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
  const pages = await readPdf(new Uint8Array(await response.arrayBuffer()), signal);
  return pages.map(({ image }) => image);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pages: { gap: 8 },
});
