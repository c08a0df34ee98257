import { deleteValue, listKeys, readValue, writeValue } from "../platform/device-storage";
import { deleteUpload } from "../platform/upload-storage";
import type { OutboxEntry, OutboxPorts } from "./outbox";

/** Each entry has a storage key of its own, so that two browser tabs cannot overwrite each other. */
export function createOutboxStorage(ownerId: string): Omit<OutboxPorts, "sendEntry"> {
  const prefix = `outbox/${ownerId}/`;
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
  };
}
