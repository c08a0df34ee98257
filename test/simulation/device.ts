import { AppError } from "@iom/core/errors";
import { Outbox } from "../../apps/client/src/data/outbox";
import type { OutboxEntry } from "../../apps/client/src/data/outbox-entry";
import type { Network } from "./network";
import { waitUntil } from "./wait-until";

/** Beyond it a person waits, or an outage would fill the run with writes made on stale data. */
const MAX_UNSENT_COUNT = 4;

export function buildUploadBytes(key: string) {
  return Buffer.from(`%PDF-1.4\n% ${key}\n%%EOF\n`);
}

/** One person's phone: the client's real outbox, over storage that outlasts a restart. */
export class Device {
  readonly storage = new Map<string, OutboxEntry>();
  private outbox: Outbox;

  constructor(
    readonly network: Network,
    /** Receives each entry as it leaves the outbox: accepted, or with its refusal. */
    private readonly onSettled: (entry: OutboxEntry) => void,
  ) {
    this.outbox = this.openOutbox();
  }

  async submitWrite(write: Omit<OutboxEntry, "createdAt">) {
    if (this.countUnsent() > MAX_UNSENT_COUNT) await this.flushOutbox();
    await this.outbox.submit(write).catch((error) => {
      if (!(error instanceof AppError)) throw error;
    });
  }

  listParkedEntries() {
    return this.outbox.entries.getValue().filter((entry) => entry.refusal);
  }

  retryEntry(entry: OutboxEntry) {
    return this.outbox.retryEntry(entry);
  }

  restart() {
    this.outbox.close();
    this.outbox = this.openOutbox();
  }

  /** Sends what is left without network faults, and discards what is refused. */
  async drainOutbox() {
    this.network.pendingFaults.length = 0;
    await this.flushOutbox();
    for (const entry of this.listParkedEntries()) await this.outbox.discardEntry(entry);
    await this.network.drainRequests();
  }

  close() {
    this.outbox.close();
  }

  private countUnsent() {
    return [...this.storage.values()].filter((entry) => !entry.refusal).length;
  }

  private flushOutbox() {
    return waitUntil(async () => {
      await this.outbox.flush();
      return this.countUnsent() === 0;
    });
  }

  private async sendEntry(outbox: Outbox, { id, endpointName, input, uploads }: OutboxEntry) {
    const { api } = this.network;
    for (const upload of uploads) {
      const bytes = buildUploadBytes(upload.key);
      await this.readReply(outbox, api.uploadFile({ ...upload, bytes }, upload.key));
    }
    await this.readReply(outbox, api[endpointName](input, id));
  }

  private async readReply(outbox: Outbox, reply: Promise<unknown>) {
    await this.network.trackReply(reply);
    // The process that a restart ended never reads its reply.
    if (outbox !== this.outbox) throw new AppError("unreachable");
    await reply;
  }

  private openOutbox() {
    const outbox = new Outbox({
      loadEntries: async () => [...this.storage.values()],
      saveEntry: async (entry) => void this.storage.set(entry.id, entry),
      deleteEntry: async (entry) => {
        if (this.storage.delete(entry.id)) this.onSettled(entry);
      },
      sendEntry: (entry) => this.sendEntry(outbox, entry),
      runExclusive: (task) => task(),
      subscribe: () => () => {},
    });
    return outbox;
  }
}
