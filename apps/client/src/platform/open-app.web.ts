const LAUNCH_TIMEOUT_MS = 2000;

/** A browser does not say whether an app opened. One that did has taken the focus from the page. */
export async function openApp(appUrl: string, webUrl: string): Promise<void> {
  const timer = setTimeout(() => location.assign(webUrl), LAUNCH_TIMEOUT_MS);
  const options = { signal: AbortSignal.timeout(LAUNCH_TIMEOUT_MS) };
  window.addEventListener("blur", () => clearTimeout(timer), options);
  document.addEventListener("visibilitychange", () => clearTimeout(timer), options);
  location.assign(appUrl);
}

export function getPhoneAppUrl(): string | null {
  return `iom:/${location.pathname}?server=${encodeURIComponent(location.origin)}`;
}
