import { notifyOtherTabs, runExclusive, subscribeToOtherTabs } from "../platform/browser-tabs";
import { deleteValue, listKeys, readValue, writeValue } from "../platform/device-storage";
import { deleteUpload } from "../platform/upload-storage";
import type { OutboxPorts } from "./outbox";
import type { OutboxEntry } from "./outbox-entry";

/** Each entry has a storage key of its own, so that two browser tabs cannot overwrite each other. */
export function createOutboxStorage(ownerId: string): Omit<OutboxPorts, "sendEntry"> {
  const prefix = `outbox/${ownerId}/`;
  return {
    async loadEntries() {
      const keys = (await listKeys()).filter((key) => key.startsWith(prefix));
      const entries = await Promise.all(keys.map((key) => readValue<OutboxEntry>(key)));
      return entries.filter((entry) => entry !== null);
    },

    async saveEntry(entry) {
      await writeValue(prefix + entry.id, entry);
      notifyOtherTabs(prefix);
    },

    async deleteEntry(entry) {
      await deleteValue(prefix + entry.id);
      notifyOtherTabs(prefix);
      for (const { key } of entry.uploads) await deleteUpload(key);
    },

    runExclusive: (task) => runExclusive(prefix, task),

    subscribe: (listener) => subscribeToOtherTabs(prefix, listener),
  };
}
