import type { Observable } from "./observable";
import type { OutboxEntry } from "./outbox-entry";

export interface QueueStorage {
  loadEntries(): Promise<OutboxEntry[]>;
  saveEntry(entry: OutboxEntry): Promise<void>;
  /** Deletes its uploads too. */
  deleteEntry(entry: OutboxEntry): Promise<void>;
}

/** The outbox's entries in order. Each change is stored before it is published. */
export class OutboxQueue {
  private readonly awaitedIds = new Set<string>();
  private entriesById = new Map<string, OutboxEntry>();
  private lastChange: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  constructor(
    private readonly storage: QueueStorage,
    private readonly published: Observable<readonly OutboxEntry[]>,
  ) {}

  getEntries(): OutboxEntry[] {
    return [...this.entriesById.values()].sort((a, b) => a.createdAt - b.createdAt);
  }

  /** Takes in what an earlier run or another browser tab stored. */
  reload(): Promise<void> {
    return this.runChange(async () => {
      const entries = await this.storage.loadEntries();
      this.entriesById = new Map(entries.map((entry) => [entry.id, entry]));
    });
  }

  addEntry({ isAwaited, ...write }: Omit<OutboxEntry, "createdAt">): Promise<void> {
    return this.runChange(async () => {
      const lastCreatedAt = this.getEntries().at(-1)?.createdAt ?? 0;
      await this.saveEntry({ ...write, createdAt: Math.max(Date.now(), lastCreatedAt + 1) });
      if (isAwaited) this.awaitedIds.add(write.id);
    });
  }

  /** No effect on an entry that was discarded meanwhile. */
  updateEntry(id: string, changes: Partial<OutboxEntry>): Promise<void> {
    return this.runChange(async () => {
      const entry = this.entriesById.get(id);
      if (entry) await this.saveEntry({ ...entry, ...changes });
    });
  }

  /** `replacement` inherits the uploads and the dependents of `entries`. */
  replaceEntries(entries: readonly OutboxEntry[], replacement: OutboxEntry): Promise<void> {
    const replacedIds = entries.map((entry) => entry.id).filter((id) => id !== replacement.id);
    return this.runChange(async () => {
      await this.saveEntry(replacement);
      for (const entry of this.getEntries()) {
        const { id, prerequisiteIds = [] } = entry;
        if (replacedIds.includes(id)) {
          await this.deleteEntry({ ...entry, uploads: [] });
        } else if (prerequisiteIds.some((prerequisiteId) => replacedIds.includes(prerequisiteId))) {
          await this.saveEntry({ ...entry, prerequisiteIds: [...prerequisiteIds, replacement.id] });
        }
      }
    });
  }

  removeEntry(entry: OutboxEntry): Promise<void> {
    return this.runChange(() => this.deleteEntry(entry));
  }

  clearAwaited(ids: readonly string[]): void {
    const clearedIds = ids.filter((id) => this.awaitedIds.delete(id));
    if (clearedIds.length > 0) this.publishEntries();
  }

  close(): void {
    this.isClosed = true;
    this.published.setValue([]);
  }

  /** One change at a time, so that a reload cannot undo a change that is being stored. */
  private runChange(change: () => Promise<void>): Promise<void> {
    const result = this.lastChange.then(change).then(() => this.publishEntries());
    this.lastChange = result.catch(() => {});
    return result;
  }

  private async saveEntry(entry: OutboxEntry): Promise<void> {
    await this.storage.saveEntry(entry);
    this.entriesById.set(entry.id, entry);
  }

  private async deleteEntry(entry: OutboxEntry): Promise<void> {
    // A form that is saved twice queues its file twice, under one key.
    const others = this.getEntries().filter(({ id }) => id !== entry.id);
    const sharedKeys = new Set(others.flatMap(({ uploads }) => uploads.map(({ key }) => key)));
    const uploads = entry.uploads.filter(({ key }) => !sharedKeys.has(key));
    await this.storage.deleteEntry({ ...entry, uploads });
    this.entriesById.delete(entry.id);
  }

  private publishEntries(): void {
    const isStillEmpty = this.entriesById.size === 0 && this.published.getValue().length === 0;
    if (this.isClosed || isStillEmpty) return;
    this.published.setValue(
      this.getEntries().map((entry) =>
        this.awaitedIds.has(entry.id) ? { ...entry, isAwaited: true } : entry,
      ),
    );
  }
}
