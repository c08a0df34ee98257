import { useEffect, useRef, useState } from "react";
import type { LocalFile } from "../../platform/local-file";
import { readDocument, type CapturedDocument, type ExpectedKind } from "./read-document";

interface DocumentReading {
  /** From 0 to 1, or null while nothing is being read. */
  progress: number | null;
  readFiles: (files: LocalFile[]) => Promise<void>;
  cancelReading: () => void;
}

export function useDocumentReading(
  kind: ExpectedKind,
  onRead: (document: CapturedDocument) => void,
): DocumentReading {
  const [progress, setProgress] = useState<number | null>(null);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  async function readFiles(files: LocalFile[]): Promise<void> {
    if (files.length === 0) return;
    controller.current = new AbortController();
    const { signal } = controller.current;
    function onProgress(fraction: number | null): void {
      if (!signal.aborted) setProgress(fraction);
    }

    onProgress(0);
    try {
      const document = await readDocument(files, kind, { signal, onProgress });
      if (!signal.aborted) onRead(document);
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      onProgress(null);
    }
  }

  function cancelReading(): void {
    controller.current?.abort();
    setProgress(null);
  }

  return { progress, readFiles, cancelReading };
}
