import { endpoints, type EndpointsLike, type RequestOf } from "@iom/core/contract/api";
import type { TableFormat } from "@iom/core/contract/exports";
import { openDownload } from "@iom/core/contract/transport";
import { useEffect, useEffectEvent, useState } from "react";
import { getConnection } from "../../platform/connection";
import { saveDownloadStream } from "../../platform/save-download";
import { useFormatter } from "../use-formatter";

type StreamedName = EndpointsLike<{ isStreamed: true }>;

export type DownloadRequest = {
  [Name in StreamedName]: { endpoint: Name; input: RequestOf<Name> };
}[StreamedName];

interface DownloadState {
  byteCount: number;
  error: Error | null;
}

/** Downloads and saves a file in the reader's language. Unmounting cancels it. */
export function useDownload(
  { endpoint, input }: DownloadRequest,
  format: TableFormat | null,
  onSaved: (fileName: string) => void,
): DownloadState {
  const { language } = useFormatter();
  const [byteCount, setByteCount] = useState(0);
  const [error, setError] = useState<Error | null>(null);

  const runDownload = useEffectEvent(async (signal: AbortSignal) => {
    const fields = { ...input, format, language };
    const download = await openDownload(getConnection(), endpoints[endpoint], fields, signal);
    await saveDownloadStream(download, (count) => setByteCount((total) => total + count));
    onSaved(download.name);
  });

  useEffect(() => {
    const controller = new AbortController();
    runDownload(controller.signal).catch((failure: Error) => {
      if (!controller.signal.aborted) setError(failure);
    });
    return () => controller.abort();
  }, []);

  return { byteCount, error };
}
