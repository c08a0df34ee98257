// The phone app holds its code, and the stores update it. See app-update.web.ts.

export function keepBackOfficeOffline(): void {}

export function useAppUpdate(): (() => void) | null {
  return null;
}
