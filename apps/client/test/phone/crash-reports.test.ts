import { AppError } from "@iom/core/errors";
import { waitFor } from "@testing-library/react-native";
import { reportError, startCrashReports } from "../../src/platform/crash-reports";

// Crashlytics' own JavaScript runs here, over a stand-in for its native module.
const mockNativeModule = {
  isCrashlyticsCollectionEnabled: true,
  isErrorGenerationOnJSCrashEnabled: true,
  isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
  logPromise: jest.fn(),
  setAttribute: jest.fn(),
  recordErrorPromise: jest.fn(),
};

jest.mock("@react-native-firebase/app", () => ({}));
jest.mock("@react-native-firebase/app/dist/module/internal", () => ({
  FirebaseModule: class {
    native = mockNativeModule;
  },
  getOrCreateModularInstance: (Module) => new Module(),
}));
jest.mock("expo-constants", () => ({ expoConfig: { extra: { hasCrashlytics: true } } }));

const SECRET = "Anadolu 19722.00 /p/driver/0123456789abcdef";
const SECRET_PATTERN = /Anadolu|19722|0123456789abcdef/;

/** React Native's handler, which puts the message in a native crash report. */
const defaultHandler = jest.fn();
let rejectionTracker;

beforeAll(async () => {
  ErrorUtils.setGlobalHandler(defaultHandler);
  globalThis.HermesInternal = {
    enablePromiseRejectionTracker: (options) => (rejectionTracker = options),
  };
  await startCrashReports();
});

beforeEach(() => jest.clearAllMocks());

async function waitForReport() {
  await waitFor(() => expect(mockNativeModule.recordErrorPromise).toHaveBeenCalled());
  return mockNativeModule.recordErrorPromise.mock.lastCall[0];
}

describe.each([
  ["a caught error", reportError],
  ["an uncaught error", (error) => ErrorUtils.reportFatalError(error)],
  ["an unhandled rejection", (error) => rejectionTracker.onUnhandled(1, error)],
])("%s", (_name, raiseError) => {
  test.each([
    ["message", new TypeError(SECRET)],
    ["message shaped like a stack frame", new Error(`Failed\n    at ${SECRET}:1:2`)],
    ["parameters", new AppError("insufficient_stock", { product: SECRET })],
    [
      "name, code and cause",
      Object.assign(new Error(), { name: SECRET, code: SECRET, cause: SECRET }),
    ],
    ["value, when it is a string", SECRET],
  ])("is reported without its %s", async (_part, error) => {
    raiseError(error);
    const report = await waitForReport();

    const chainedErrors = defaultHandler.mock.calls.map(([{ message, stack }]) => [message, stack]);
    const output = [report, mockNativeModule.logPromise.mock.calls, chainedErrors];
    expect(JSON.stringify(output)).not.toMatch(SECRET_PATTERN);
  });
});

test("a report keeps the error's type, code and stack frames", async () => {
  reportError(new AppError("not_found"));
  const { message, frames } = await waitForReport();

  expect(message).toBe("AppError not_found");
  expect(frames.map(({ file }) => file).join()).toContain("crash-reports.test.ts");
});
