import { notifyOtherTabs } from "../platform/browser-tabs";
import { scopeToServer } from "../platform/connection";
import { readUpload } from "../platform/upload-storage";
import { api } from "./api";
import { reconcileNewSupplier } from "./new-suppliers";
import type { OutboxPorts } from "./outbox";
import { createOutboxStorage } from "./outbox-storage";
import { refreshQueries } from "./query-cache";

export const WRITE_TOPIC = "write";

export function createOutboxPorts(userId: string): OutboxPorts {
  return {
    ...createOutboxStorage(scopeToServer(userId)),
    async sendEntry(entry, queue) {
      const input = await reconcileNewSupplier(entry, queue, () => api.getSupplierDirectory({}));
      for (const { key, kind, name } of entry.uploads) {
        await api.uploadFile({ key, kind, name, bytes: await readUpload(key) }, key);
      }
      await api[entry.endpointName](input as never, entry.id);
      notifyOtherTabs(WRITE_TOPIC);
      // The pending edit stays laid over the cache until the cache holds its result.
      await refreshQueries();
    },
  };
}
