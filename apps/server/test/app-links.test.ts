import { fastify } from "fastify";
import { expect } from "vitest";
import { serveAppLinks } from "../src/http/serve-app-links";
import { readPhoneAppSettings } from "../src/settings";
import { test } from "./support/api-test";

const APPLE_PATH = "/.well-known/apple-app-site-association";
const ANDROID_PATH = "/.well-known/assetlinks.json";
const FINGERPRINT = Array(32).fill("AB").join(":");

async function fetchFile(path: string, environment: Record<string, string>) {
  const server = fastify().register(serveAppLinks(readPhoneAppSettings(environment)));
  return (await server.inject(path)).json();
}

test("iOS is told to open every page in the app, but not the API", async () => {
  const appId = "ABCDE12345.com.example.app";
  const { applinks } = await fetchFile(APPLE_PATH, { IOS_APP_ID: appId });
  expect(applinks.details).toEqual([
    { appIDs: [appId], components: [{ "/": "/api/*", exclude: true }, { "/": "*" }] },
  ]);
});

test("Android is told the app's id and certificates", async () => {
  const [{ target }] = await fetchFile(ANDROID_PATH, {
    ANDROID_APP_ID: "com.example.app",
    ANDROID_CERT_FINGERPRINTS: `${FINGERPRINT}, ${FINGERPRINT.toLowerCase()}`,
  });
  expect(target).toEqual({
    namespace: "android_app",
    package_name: "com.example.app",
    sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT],
  });
});

test("an Android app id without a certificate is refused", () => {
  expect(() => readPhoneAppSettings({ ANDROID_APP_ID: "com.example.app" })).toThrow(
    "ANDROID_APP_ID and ANDROID_CERT_FINGERPRINTS must be set together",
  );
});

test("a server without phone apps has neither file", async ({ server }) => {
  for (const path of [APPLE_PATH, ANDROID_PATH]) {
    expect((await fetch(server.url + path)).status).toBe(404);
  }
});
