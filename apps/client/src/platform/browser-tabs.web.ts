const channel = new BroadcastChannel("iom");

export function notifyOtherTabs(topic: string): void {
  channel.postMessage(topic);
}

export function subscribeToOtherTabs(topic: string, listener: () => void): () => void {
  function handleMessage({ data }: MessageEvent): void {
    if (data === topic) listener();
  }
  channel.addEventListener("message", handleMessage);
  return () => channel.removeEventListener("message", handleMessage);
}

/** Runs `task` in one tab at a time. */
export async function runExclusive(lockName: string, task: () => Promise<void>): Promise<void> {
  // Web Locks are absent over plain HTTP, where idempotency keys still prevent a second effect.
  await (navigator.locks?.request(lockName, task) ?? task());
}
