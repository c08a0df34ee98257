/**
 * Calls a service outside the database. `input` identifies the call, so it must be the same each
 * time that the transaction runs.
 */
export type CallExternal = <Output>(
  serviceName: string,
  input: unknown,
  call: () => Promise<Output>,
) => Promise<Output>;

interface PendingCall {
  serviceName: string;
  start(): Promise<unknown>;
}

export class PendingCallError extends Error {
  override message = "the transaction needs the result of an external call that was not made yet";
}

/**
 * Keeps a slow service from holding a connection or a lock. Inside a transaction, a new call is only
 * recorded, and rejects. `runInScope` then rolls back, makes the recorded calls, and runs the
 * transaction again, where the same calls settle at once.
 */
export class ExternalCalls {
  private readonly pendingCalls = new Map<string, PendingCall>();
  private readonly results = new Map<string, Promise<unknown>>();

  get hasPendingCalls(): boolean {
    return this.pendingCalls.size > 0;
  }

  readonly getResult: CallExternal = (serviceName, input, call) => {
    const key = JSON.stringify([serviceName, input]);
    const result = this.results.get(key);
    if (result) return result as ReturnType<typeof call>;
    this.pendingCalls.set(key, { serviceName, start: async () => call() });
    return Promise.reject(new PendingCallError());
  };

  async settlePendingCalls(onError: (serviceName: string, error: unknown) => void): Promise<void> {
    const calls = [...this.pendingCalls];
    this.pendingCalls.clear();
    await Promise.all(
      calls.map(([key, call]) => {
        const result = call.start();
        this.results.set(key, result);
        return result.catch((error: unknown) => onError(call.serviceName, error));
      }),
    );
  }
}
