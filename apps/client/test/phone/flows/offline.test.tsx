/** @jest-environment <rootDir>/test/phone/support/server-environment.cjs */
import { screen, waitFor } from "@testing-library/react-native";
import { getItem } from "expo-secure-store";
import { SWRConfig } from "swr";
import { addSupplier } from "../../../../server/test/support/builders";
import { getMemberCache, openMemberCache } from "../../../src/data/member-cache";
import { fillField, launchApp, pressButton, signInAsNewOwner } from "../support/phone-actions";

/** Drops what the app holds in memory, and keeps what it has stored. */
async function quitApp() {
  const { cache, member } = getMemberCache();
  await cache.flush();
  screen.unmount();
  SWRConfig.defaultValue.cache.clear();
  openMemberCache({ ...member, id: "nobody" });
}

test("the app starts with no network, and keeps an edit until it returns", async () => {
  const { api } = await signInAsNewOwner();
  const id = await addSupplier(api);
  launchApp(`iom://suppliers/${id}`);
  await screen.findByRole("heading", { name: "Ningbo Trading" });
  await quitApp();

  globalThis.fetch = () => Promise.reject(new TypeError("Network request failed"));
  launchApp(`iom://suppliers/${id}/edit`);
  await fillField("Name", "Ningbo Export");
  await pressButton("Save");
  await screen.findByText("Offline · 1 change to send");
  await quitApp();

  launchApp(`iom://suppliers/${id}`);
  expect(await screen.findByRole("heading", { name: "Ningbo Export" })).toBeOnTheScreen();

  globalThis.fetch = nodeFetch;
  await waitFor(() => expect(screen.queryByText(/to send/)).not.toBeOnTheScreen());
  expect(await api.getSupplier({ id })).toMatchObject({ name: "Ningbo Export" });
});

test("signing out with no network destroys the token", async () => {
  await signInAsNewOwner();
  launchApp("iom://settings");
  await screen.findByText("Sign out");

  globalThis.fetch = () => Promise.reject(new TypeError("Network request failed"));
  await pressButton("Sign out");

  expect(await screen.findByText("Send the code")).toBeOnTheScreen();
  expect(JSON.parse(getItem("credentials")).token).toBeNull();
});
