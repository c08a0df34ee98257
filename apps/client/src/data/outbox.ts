import type { WriteName } from "@iom/core/contract/api";
import { AppError, type ErrorBody, type ErrorCode } from "@iom/core/errors";
import type { FileKind } from "@iom/core/file-kinds";
import { Observable } from "./observable";

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** These say nothing about the write: a connection, a sign-in or a new link lets it through. */
const TRANSIENT_ERROR_CODES: ErrorCode[] = ["unreachable", "unauthenticated", "link_invalid"];

/** A write that keeps crashing the server is parked, so that it does not hold up the others. */
const MAX_INTERNAL_ERROR_COUNT = 8;

export interface OutboxEntry {
  /** Also the idempotency key, so that sending it again has no second effect. */
  id: string;
  /** Milliseconds since the epoch, which orders the entries. */
  createdAt: number;
  endpointName: WriteName;
  input: Record<string, unknown>;
  /** Sent before the write that cites them. */
  uploads: { key: string; kind: FileKind; name: string }[];
  /** Set once the server has refused the entry, which parks it. */
  refusal?: ErrorBody;
  /** True during the first attempt, while a form shows its progress. Never stored. */
  isAwaited?: boolean;
}

export interface OutboxPorts {
  loadEntries(): Promise<OutboxEntry[]>;
  saveEntry(entry: OutboxEntry): Promise<void>;
  deleteEntry(entry: OutboxEntry): Promise<void>;
  sendEntry(entry: OutboxEntry): Promise<void>;
}

export type WriteOutcome = "saved" | "queued";

interface Submitter {
  resolve(outcome: WriteOutcome): void;
  reject(error: AppError): void;
}

/** One person's writes: stored before they are sent, sent in order, retried with backoff. */
export class Outbox {
  /** The callers that still wait for the outcome of their entry, by entry id. */
  private readonly submitters = new Map<string, Submitter>();
  private readonly loading: Promise<void>;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;
  private internalErrorCount = 0;
  private isSending = false;
  private isClosed = false;

  constructor(
    private readonly ports: OutboxPorts,
    readonly entries = new Observable<readonly OutboxEntry[]>([]),
  ) {
    this.loading = this.loadEntries();
    void this.flush();
  }

  /** Rejects if the server refuses the entry while its caller, who holds the typed data, waits. */
  async submit(write: Omit<OutboxEntry, "createdAt">): Promise<WriteOutcome> {
    await this.addEntry(write);
    return new Promise((resolve, reject) => {
      this.submitters.set(write.id, { resolve, reject });
      void this.flush();
    });
  }

  /** Resolves once the entry is stored, without waiting for the server. A refusal parks it. */
  async enqueue(write: Omit<OutboxEntry, "createdAt">): Promise<void> {
    await this.addEntry(write);
    void this.flush();
  }

  async retryEntry(entry: OutboxEntry): Promise<void> {
    await this.replaceEntry({ ...entry, refusal: undefined });
    await this.flush();
  }

  async removeEntry(entry: OutboxEntry): Promise<void> {
    await this.ports.deleteEntry(entry);
    this.updateEntries((entries) => entries.filter(({ id }) => id !== entry.id));
  }

  /** Sends what is pending now, without waiting for the backoff delay. */
  async flush(): Promise<void> {
    await this.loading;
    if (this.isSending) return;
    this.isSending = true;
    clearTimeout(this.retryTimer);
    try {
      for (let entry = this.findNextEntry(); entry; entry = this.findNextEntry()) {
        await this.deliverEntry(entry);
        this.failureCount = 0;
        this.internalErrorCount = 0;
      }
    } catch {
      this.scheduleRetry();
    } finally {
      this.isSending = false;
    }
  }

  /** Stops sending. Stored entries wait for this person's next sign-in. */
  close(): void {
    this.updateEntries(() => []);
    this.isClosed = true;
    clearTimeout(this.retryTimer);
  }

  private async addEntry(write: Omit<OutboxEntry, "createdAt">): Promise<void> {
    await this.loading;
    const lastCreatedAt = this.entries.getValue().at(-1)?.createdAt ?? 0;
    const entry = { ...write, createdAt: Math.max(Date.now(), lastCreatedAt + 1) };
    await this.ports.saveEntry(entry);
    this.updateEntries((entries) => [...entries, { ...entry, isAwaited: true }]);
  }

  private async loadEntries(): Promise<void> {
    const stored = await this.ports.loadEntries();
    this.updateEntries(() => stored.sort((a, b) => a.createdAt - b.createdAt));
  }

  private findNextEntry(): OutboxEntry | undefined {
    return this.isClosed ? undefined : this.entries.getValue().find((entry) => !entry.refusal);
  }

  /** Throws when the entry must be sent again later. */
  private async deliverEntry(entry: OutboxEntry): Promise<void> {
    const refusal = await this.attemptSend(entry);
    const submitter = this.submitters.get(entry.id);
    if (refusal && !submitter) {
      return this.replaceEntry({ ...entry, isAwaited: undefined, refusal: refusal.toJSON() });
    }

    await this.removeEntry(entry);
    this.submitters.delete(entry.id);
    if (refusal) submitter?.reject(refusal);
    else submitter?.resolve("saved");
  }

  /** Returns the refusal, or null on success. */
  private async attemptSend(entry: OutboxEntry): Promise<AppError | null> {
    try {
      await this.ports.sendEntry(entry);
      return null;
    } catch (cause) {
      const error = cause instanceof AppError ? cause : new AppError("internal");
      if (TRANSIENT_ERROR_CODES.includes(error.code)) throw error;
      if (error.code === "internal" && ++this.internalErrorCount < MAX_INTERNAL_ERROR_COUNT)
        throw error;
      return error;
    }
  }

  private scheduleRetry(): void {
    for (const submitter of this.submitters.values()) submitter.resolve("queued");
    this.submitters.clear();
    this.updateEntries((entries) => entries.map((entry) => ({ ...entry, isAwaited: undefined })));
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount++, MAX_RETRY_DELAY_MS);
    this.retryTimer = setTimeout(() => void this.flush(), delayMs);
  }

  private async replaceEntry(entry: OutboxEntry): Promise<void> {
    await this.ports.saveEntry(entry);
    this.updateEntries((entries) => entries.map((old) => (old.id === entry.id ? entry : old)));
  }

  private updateEntries(update: (entries: readonly OutboxEntry[]) => readonly OutboxEntry[]): void {
    if (!this.isClosed) this.entries.setValue(update(this.entries.getValue()));
  }
}
