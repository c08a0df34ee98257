import type { Download } from "@iom/core/contract/files";
import type { DownloadStream } from "@iom/core/contract/transport";

function saveBlob(name: string, blob: Blob): void {
  const anchor = document.createElement("a");
  anchor.href = URL.createObjectURL(blob);
  anchor.download = name;
  anchor.click();
  URL.revokeObjectURL(anchor.href);
}

export async function saveDownload({ name, contentType, bytes }: Download): Promise<void> {
  saveBlob(name, new Blob([bytes], { type: contentType }));
}

/** Collects the file in a blob, which the browser moves to disk once it is large. */
export async function saveDownloadStream(
  { name, contentType, body }: DownloadStream,
  onChunk: (byteCount: number) => void,
): Promise<void> {
  const counter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      onChunk(chunk.length);
      controller.enqueue(chunk);
    },
  });
  const response = new Response(body.pipeThrough(counter), {
    headers: { "content-type": contentType },
  });
  saveBlob(name, await response.blob());
}
