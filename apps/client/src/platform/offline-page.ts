/** The phone app already holds its code. */
export function keepPageOffline(): void {}

/** A browser offers to continue in the phone app. */
export function getPhoneAppUrl(): string | null {
  return null;
}
