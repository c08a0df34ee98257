import * as Location from "expo-location";
import { getItem } from "expo-secure-store";
import { Platform } from "react-native";
import BlobUtil from "react-native-blob-util";
import { createOutboxPorts } from "../../src/data/outbox-ports";
import { isSignedOut, storeServerOrigin } from "../../src/platform/connection";
import { startCrashReports } from "../../src/platform/crash-reports";
import { excludeDataFromBackup } from "../../src/platform/device-backup";
import { readPosition } from "../../src/platform/location";

jest.mock("@react-native-firebase/crashlytics", () => {
  throw new Error("The native module is not linked");
});

test("a build without a Firebase project does not load Crashlytics", async () => {
  await expect(startCrashReports()).resolves.toBeUndefined();
});

test("the documents directory is excluded from backups on iOS alone", async () => {
  await excludeDataFromBackup();

  const expectedCalls = Platform.OS === "ios" ? [["/app/Documents"]] : [];
  expect(jest.mocked(BlobUtil.ios).excludeFromBackupKey.mock.calls).toEqual(expectedCalls);
});

test("an unreadable secure store counts as signed out", () => {
  jest.mocked(getItem).mockImplementationOnce(() => {
    throw new Error("Could not decrypt the value");
  });
  expect(isSignedOut()).toBe(true);
});

test("unsent writes wait for the server that they were made for", async () => {
  const entry = { id: "write", uploads: [] };
  await storeServerOrigin("https://app.example.com");
  await createOutboxPorts("member").saveEntry(entry);

  await storeServerOrigin("https://copy.example.com");
  expect(await createOutboxPorts("member").loadEntries()).toEqual([]);

  await storeServerOrigin("https://app.example.com");
  expect(await createOutboxPorts("member").loadEntries()).toEqual([entry]);
});

test("a granted location permission is not requested again", async () => {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValueOnce({ granted: true });
  expect(await readPosition()).toEqual({ lat: 48.9, lng: 2.37 });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
