// Crashlytics has no web SDK. React logs the errors that a boundary catches to the console.

export function reportError(_error: unknown): void {}

export async function startCrashReports(): Promise<void> {}
