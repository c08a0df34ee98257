import { deleteValue, listKeys, readValue, writeValue } from "../platform/device-storage";
import { deleteUpload, readUpload } from "../platform/upload-storage";
import { api } from "./api";
import type { OutboxEntry, OutboxPorts } from "./outbox";
import { refreshQueries } from "./query-cache";

/** Each entry has a storage key of its own, so that two browser tabs cannot overwrite each other. */
export function createOutboxPorts(userId: string): OutboxPorts {
  const prefix = `outbox/${userId}/`;
  return {
    async loadEntries() {
      const keys = (await listKeys()).filter((key) => key.startsWith(prefix));
      const entries = await Promise.all(keys.map((key) => readValue<OutboxEntry>(key)));
      return entries.filter((entry) => entry !== null);
    },

    saveEntry: (entry) => writeValue(prefix + entry.id, entry),

    async deleteEntry(entry) {
      await deleteValue(prefix + entry.id);
      for (const { key } of entry.uploads) await deleteUpload(key);
    },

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
