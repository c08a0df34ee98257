/**
 * Lets the links of this page's kind reopen with no network. Their service worker, which the
 * production build writes, does not hold the back office.
 */
export function keepPageOffline(): void {
  // It is absent over plain HTTP and in private windows, where the page needs a network to open.
  navigator.serviceWorker?.register("/service-worker.js", { scope: "./" }).catch(() => {});
}
