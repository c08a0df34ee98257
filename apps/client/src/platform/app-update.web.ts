import { Observable } from "../data/observable";
import { useObservable } from "../data/use-observable";

// Absent over plain HTTP and in some private windows, where the page needs a network to open.
const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker;

const isUpdateReady = new Observable(false);

async function installUpdate(): Promise<void> {
  const worker = (await workers?.getRegistration("/"))?.waiting;
  if (!worker) return location.reload();
  worker.addEventListener("statechange", () => location.reload(), { once: true });
  worker.postMessage({ type: "SKIP_WAITING" });
}

async function registerWorker(): Promise<void> {
  const registration = await workers?.register("/back-office-worker.js");
  // The first worker of a browser replaces none, so it is no update.
  if (!registration?.active) return;
  await registration.update();
  if (registration.waiting) isUpdateReady.setValue(true);
  registration.installing?.addEventListener("statechange", () => {
    if (registration.waiting) isUpdateReady.setValue(true);
  });
}

/** Stores the back office's code so that it reopens with no network, and looks for a new release. */
export function keepBackOfficeOffline(): void {
  registerWorker().catch(() => {});
}

/** Reloads into the new release. Null while this page runs the latest one. */
export function useAppUpdate(): (() => void) | null {
  return useObservable(isUpdateReady) ? () => void installUpdate() : null;
}

// Another tab has installed a release, which deleted the lazy chunks of this one.
if (workers?.controller) {
  workers.addEventListener("controllerchange", () => isUpdateReady.setValue(true));
}

// Without a worker, a lazy chunk disappears as soon as the server has a new release.
async function detectDeletedChunk({ target }: Event): Promise<void> {
  if (!(target instanceof HTMLScriptElement)) return;
  const response = await fetch(target.src, { method: "HEAD" }).catch(() => null);
  if (response?.status === 404) isUpdateReady.setValue(true);
}
addEventListener("error", (event) => void detectDeletedChunk(event), { capture: true });
