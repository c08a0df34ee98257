/** The phone app already holds its code. */
export function keepPageOffline(): void {}
