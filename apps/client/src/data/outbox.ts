import { AppError, type ErrorCode } from "@iom/core/errors";
import { Observable } from "./observable";
import {
  listAmendments,
  listBlockedEntries,
  listDependents,
  mergeAmendment,
  type OutboxEntry,
} from "./outbox-entry";
import { OutboxQueue, type QueueStorage } from "./outbox-queue";

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** These say nothing about the write: time, a connection, a sign-in or a new link lets it through. */
const TRANSIENT_ERROR_CODES: ErrorCode[] = [
  "unreachable",
  "unauthenticated",
  "link_invalid",
  "rate_limited",
];

/** A write that keeps crashing the server is parked, so that it does not hold up the others. */
const MAX_INTERNAL_ERROR_COUNT = 8;

export interface OutboxPorts extends QueueStorage {
  sendEntry(entry: OutboxEntry, queue: OutboxQueue): Promise<void>;
  /** Runs `task` while no other browser tab runs one. */
  runExclusive(task: () => Promise<void>): Promise<void>;
  /** Reports that another browser tab changed the stored entries. Returns how to unsubscribe. */
  subscribe(listener: () => void): () => void;
}

export type WriteOutcome = "saved" | "queued";

type Write = Omit<OutboxEntry, "createdAt">;

interface Submitter {
  resolve(outcome: WriteOutcome): void;
  reject(error: AppError): void;
}

/** One person's writes: stored before they are sent, sent in order, retried with backoff. */
export class Outbox {
  /** Resolves once `entries` holds what was stored. */
  readonly loading: Promise<void>;

  /** The callers that still wait for the outcome of their entry, by entry id. */
  private readonly submitters = new Map<string, Submitter>();
  private readonly queue: OutboxQueue;
  private readonly unsubscribe: () => void;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;
  private internalErrorCount = 0;
  private isFlushRequested = false;
  private isSending = false;
  private isClosed = false;

  constructor(
    private readonly ports: OutboxPorts,
    readonly entries = new Observable<readonly OutboxEntry[]>([]),
  ) {
    this.queue = new OutboxQueue(ports, entries);
    this.loading = this.queue.reload();
    this.unsubscribe = ports.subscribe(() => {
      void this.queue.reload();
      // The other tab sends its own writes first, unless it is closed before that.
      this.scheduleFlush(FIRST_RETRY_DELAY_MS);
    });
    void this.flush();
  }

  /** Rejects if the server refuses the entry while its caller, who holds the typed data, waits. */
  async submit(write: Write): Promise<WriteOutcome> {
    await this.queue.addEntry({ ...write, isAwaited: true });
    return new Promise((resolve, reject) => {
      this.submitters.set(write.id, { resolve, reject });
      void this.flush();
    });
  }

  /** Resolves once the entry is stored, without waiting for the server. A refusal parks it. */
  async enqueue(write: Write): Promise<void> {
    await this.queue.addEntry(write);
    void this.flush();
  }

  /** Sends a parked entry again. New `input` needs a new `id`, which is the idempotency key. */
  async retryEntry(entry: OutboxEntry, changes?: Partial<OutboxEntry>): Promise<void> {
    await this.queue.replaceEntries([entry], { ...entry, ...changes, refusal: undefined });
    await this.flush();
  }

  /** Also discards the entries that depend on it. */
  async discardEntry(entry: OutboxEntry): Promise<void> {
    const dependents = listDependents(this.entries.getValue(), [entry]);
    for (const discarded of [entry, ...dependents].reverse()) {
      await this.queue.removeEntry(discarded);
    }
  }

  /** Sends what is pending now, without waiting for the backoff delay. */
  async flush(): Promise<void> {
    this.isFlushRequested = true;
    if (this.isSending) return;
    this.isSending = true;
    clearTimeout(this.retryTimer);
    try {
      while (this.isFlushRequested && !this.isClosed) {
        this.isFlushRequested = false;
        await this.ports.runExclusive(() => this.sendEntries());
      }
    } catch {
      this.scheduleRetry();
    } finally {
      this.isSending = false;
    }
  }

  /** Stops sending. Stored entries wait for this person's next sign-in. */
  close(): void {
    this.isClosed = true;
    this.queue.close();
    this.unsubscribe();
    clearTimeout(this.retryTimer);
    this.releaseSubmitters();
  }

  /** Throws when an entry must be sent again later. */
  private async sendEntries(): Promise<void> {
    await this.queue.reload();
    await this.mergeAmendments();
    for (let entry = this.findNextEntry(); entry; entry = this.findNextEntry()) {
      const refusal = await this.attemptSend(entry);
      this.failureCount = 0;
      this.internalErrorCount = 0;
      if (refusal) await this.queue.updateEntry(entry.id, { refusal: refusal.toJSON() });
      else await this.queue.removeEntry(entry);
      await this.reportOutcome(entry.id);
      await this.mergeAmendments();
    }
    // These entries were sent by another tab, or wait for a parked one.
    await Promise.all([...this.submitters.keys()].map((id) => this.reportOutcome(id)));
  }

  private findNextEntry(): OutboxEntry | undefined {
    if (this.isClosed) return undefined;
    const entries = this.entries.getValue();
    const blockedEntries = new Set(listBlockedEntries(entries));
    return entries.find((entry) => !entry.refusal && !blockedEntries.has(entry));
  }

  /** The later edits of a refused record may correct it, and must not be sent without it. */
  private async mergeAmendments(): Promise<void> {
    const entries = this.queue.getEntries();
    for (const parked of entries.filter((entry) => entry.refusal)) {
      const amendments = listAmendments(entries, parked);
      if (amendments.length === 0) continue;
      const merged = amendments.reduce(mergeAmendment, parked);
      await this.queue.replaceEntries([parked, ...amendments], merged);
    }
  }

  /** Returns the refusal, or null on success. */
  private async attemptSend(entry: OutboxEntry): Promise<AppError | null> {
    try {
      await this.ports.sendEntry(entry, this.queue);
      return null;
    } catch (cause) {
      const error = cause instanceof AppError ? cause : new AppError("internal");
      if (TRANSIENT_ERROR_CODES.includes(error.code)) throw error;
      if (error.code === "internal" && ++this.internalErrorCount < MAX_INTERNAL_ERROR_COUNT) {
        throw error;
      }
      return error;
    }
  }

  private async reportOutcome(id: string): Promise<void> {
    const submitter = this.submitters.get(id);
    const entry = this.queue.getEntries().find((candidate) => candidate.id === id);
    // The caller's form holds what it sent, but not the earlier entries that were merged into it.
    if (submitter && entry?.refusal && !entry.amendedId) await this.queue.removeEntry(entry);
    this.submitters.delete(id);
    this.queue.clearAwaited([id]);

    const refusal = entry?.refusal;
    if (refusal) submitter?.reject(new AppError(refusal.code, refusal.params, refusal.fields));
    else submitter?.resolve(entry ? "queued" : "saved");
  }

  private releaseSubmitters(): void {
    for (const submitter of this.submitters.values()) submitter.resolve("queued");
    this.submitters.clear();
  }

  private scheduleRetry(): void {
    this.queue.clearAwaited(this.queue.getEntries().map((entry) => entry.id));
    this.releaseSubmitters();
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount++, MAX_RETRY_DELAY_MS);
    this.scheduleFlush(delayMs);
  }

  private scheduleFlush(delayMs: number): void {
    clearTimeout(this.retryTimer);
    if (!this.isClosed) this.retryTimer = setTimeout(() => void this.flush(), delayMs);
  }
}
