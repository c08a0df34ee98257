import Constants from "expo-constants";
import { redactError } from "./redact-error";

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
  }): void;
};

let sendReport: ((error: Error) => void) | null = null;

/** Reports an error that the app recovered from. */
export function reportError(error: unknown): void {
  sendReport?.(redactError(error));
}

export async function startCrashReports(): Promise<void> {
  // A build without a Firebase project does not link the native module.
  if (!Constants.expoConfig?.extra?.hasCrashlytics) return;
  const { getCrashlytics, recordError } = await import("@react-native-firebase/crashlytics");
  const crashlytics = getCrashlytics();
  if (!crashlytics.isCrashlyticsCollectionEnabled) return;
  sendReport = (error) => recordError(crashlytics, error);

  // getCrashlytics installed a handler that sends the message, and then puts it in a native crash.
  const libraryHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => libraryHandler(redactError(error), isFatal));

  // The library tracks only the rejections of a Promise polyfill, which Hermes does not use.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => reportError(reason),
  });
}
