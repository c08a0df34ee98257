// A phone app runs once. See browser-tabs.web.ts.

export function notifyOtherTabs(_topic: string): void {}

export function subscribeToOtherTabs(_topic: string, _listener: () => void): () => void {
  return () => {};
}

export function runExclusive(_lockName: string, task: () => Promise<void>): Promise<void> {
  return task();
}
