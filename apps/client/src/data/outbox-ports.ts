import { readUpload } from "../platform/upload-storage";
import { api } from "./api";
import type { OutboxPorts } from "./outbox";
import { createOutboxStorage } from "./outbox-storage";
import { refreshQueries } from "./query-cache";

export function createOutboxPorts(userId: string): OutboxPorts {
  return {
    ...createOutboxStorage(userId),
    async sendEntry({ id, endpointName, input, uploads }) {
      for (const upload of uploads) {
        await api.uploadFile({ ...upload, bytes: await readUpload(upload.key) }, upload.key);
      }
      await api[endpointName](input as never, id);
      // The pending edit stays laid over the cache until the cache holds its result.
      await refreshQueries();
    },
  };
}
