import { unwrapOutcome, type Outcome } from "@iom/reader/sources/outcome";
import { wrap, type Remote } from "comlink";
import { runUntilAborted } from "./abort";

type WorkerCall<Api, Value> = (api: Remote<Api>) => Promise<Outcome<Value>>;

/** Keeps a worker warm for the next page or photo, then gives its memory back. */
const IDLE_TIMEOUT_MS = 60_000;

/** Runs calls one at a time in a worker started on demand. Aborting a call terminates it. */
export class WorkerClient<Api> {
  private readonly url: string;
  private connection: { worker: Worker; api: Remote<Api> } | null = null;
  private queue: Promise<unknown> = Promise.resolve();
  private idleTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(url: string) {
    this.url = url;
  }

  enqueueCall<Value>(signal: AbortSignal, call: WorkerCall<Api, Value>): Promise<Value> {
    const result = this.queue.then(() => this.runCall(signal, call));
    this.queue = Promise.allSettled([result]);
    return result;
  }

  private async runCall<Value>(signal: AbortSignal, call: WorkerCall<Api, Value>): Promise<Value> {
    clearTimeout(this.idleTimer);
    try {
      const value = unwrapOutcome(await runUntilAborted(signal, () => this.sendCall(call)));
      this.idleTimer = setTimeout(() => this.stopWorker(), IDLE_TIMEOUT_MS);
      return value;
    } catch (error) {
      this.stopWorker();
      throw error;
    }
  }

  private sendCall<Value>(call: WorkerCall<Api, Value>): Promise<Outcome<Value>> {
    if (!this.connection) {
      const worker = new Worker(this.url, { type: "module" });
      this.connection = { worker, api: wrap<Api>(worker) };
    }
    const { worker, api } = this.connection;
    return new Promise((resolve, reject) => {
      worker.onerror = () => reject(new Error(`The worker ${this.url} failed to load or crashed`));
      call(api).then(resolve, reject);
    });
  }

  private stopWorker(): void {
    this.connection?.worker.terminate();
    this.connection = null;
  }
}
