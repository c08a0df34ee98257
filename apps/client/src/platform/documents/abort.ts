// React Native's AbortSignal has neither `reason` nor `throwIfAborted`.

/** Starts `task` unless `signal` is aborted, and rejects with an AbortError as soon as it is. */
export function runUntilAborted<Value>(
  signal: AbortSignal,
  task: () => Promise<Value>,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    function rejectAsAborted(): void {
      reject(Object.assign(new Error("The operation was aborted"), { name: "AbortError" }));
    }

    if (signal.aborted) return rejectAsAborted();
    signal.addEventListener("abort", rejectAsAborted);
    task()
      .finally(() => signal.removeEventListener("abort", rejectAsAborted))
      .then(resolve, reject);
  });
}
