import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { beforeAll, expect, test, vi } from "vitest";

vi.setConfig({ hookTimeout: 120_000, testTimeout: 120_000 });

const STORE_BUILD = { EAS_BUILD: "true", EXPO_PUBLIC_SERVER_URL: "https://app.example.com" };

async function runForJson(command: string, variables: Record<string, string>) {
  const { stdout } = await promisify(execFile)("npx", [...command.split(" "), "--json"], {
    cwd: fileURLToPath(new URL("../..", import.meta.url)),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_DOTENV: "1", ...variables },
  });
  return JSON.parse(stdout);
}

let config, infoPlist, entitlements, manifest;

// The native files as every config plugin leaves them.
beforeAll(async () => {
  config = await runForJson("expo config --type introspect", STORE_BUILD);
  ({ infoPlist, entitlements } = config._internal.modResults.ios);
  ({ manifest } = config._internal.modResults.android.manifest);
});

test("each iOS permission has a text of our own in both languages", () => {
  const entries = Object.entries(infoPlist).filter(([key]) => key.endsWith("UsageDescription"));
  expect(Object.fromEntries(entries)).toEqual(config.locales.en.ios);
  expect(Object.keys(config.locales.fr.ios)).toEqual(Object.keys(config.locales.en.ios));
});

test("Android declares only the permissions that the app needs", () => {
  const names = manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  expect(new Set(names)).toEqual(
    new Set([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "CAMERA",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "RECEIVE_BOOT_COMPLETED",
      "WRITE_EXTERNAL_STORAGE",
    ]),
  );
});

test("iOS opens the iom scheme and the server's links", () => {
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("iom");
  expect(entitlements["com.apple.developer.associated-domains"]).toEqual([
    "applinks:app.example.com",
  ]);
});

test("Android opens the iom scheme and the server's links", () => {
  const filters = manifest.application[0].activity[0]["intent-filter"];
  expect(filters.flatMap(({ data = [] }) => data.map(({ $ }) => $))).toEqual([
    { "android:scheme": "iom" },
    { "android:scheme": "https", "android:host": "app.example.com" },
  ]);
});

test("a store build without an https server is refused", async () => {
  const variables = { ...STORE_BUILD, EXPO_PUBLIC_SERVER_URL: "http://app.example.com" };
  await expect(runForJson("expo config", variables)).rejects.toMatchObject({
    stderr: expect.stringContaining("EXPO_PUBLIC_SERVER_URL is required"),
  });
});

test.each([
  ["without", "", false],
  ["with", "google-services.json", true],
])(
  "in a build %s a Firebase project (%j), Crashlytics is linked: %s",
  async (_, path, isLinked) => {
    const command = "expo-modules-autolinking react-native-config --platform ios";
    const { dependencies } = await runForJson(command, { GOOGLE_SERVICES_JSON: path });
    expect("@react-native-firebase/crashlytics" in dependencies).toBe(isLinked);
  },
);
