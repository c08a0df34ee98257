/** @jest-environment <rootDir>/test/phone/support/server-environment.cjs */
import { screen } from "@testing-library/react-native";
import { getItem, setItemAsync } from "expo-secure-store";
import { Platform } from "react-native";
import { api } from "../../../src/data/api";
import { storeServerOrigin, storeSessionToken } from "../../../src/platform/connection";
import { fillField, launchApp, openUrl, pressButton } from "../support/phone-actions";

/** `fetch` refuses this port without opening a connection. */
const UNREACHABLE_ORIGIN = "http://127.0.0.1:9";

async function signInWithCode() {
  const { email } = await server.createCompany();
  await fillField("Email", email);
  const mail = server.inbox.waitForMail(email);
  await pressButton("Send the code");
  await screen.findByText("Check your email");
  await fillField("Code", (await mail).subject.slice(0, 6));
  await pressButton("Sign in");
}

async function changeServer(address: string) {
  await pressButton("Change");
  await fillField("Server address", address);
  await pressButton("Save");
}

test("signing in keeps the token in the secure store, with its server", async () => {
  launchApp();
  await signInWithCode();
  await screen.findByText("More");

  const { origin, token } = JSON.parse(getItem("credentials"));
  const headers = { authorization: `Bearer ${token}` };
  expect((await fetch(`${origin}/api/session`, { headers })).status).toBe(200);
});

test("the session names the app and the system", async () => {
  launchApp();
  await signInWithCode();
  await screen.findByText("More");

  const system = Platform.OS === "ios" ? "iOS" : "Android";
  expect((await api.listDevices({}))[0]).toMatchObject({ isPhoneApp: true, system });
});

test("a secure store that fails still lets the user in, and says so", async () => {
  jest.mocked(setItemAsync).mockRejectedValueOnce(new Error("Keystore failure"));
  launchApp();
  await signInWithCode();

  expect(await screen.findByText(/could not save your sign-in/)).toBeOnTheScreen();
  expect(await screen.findByText("More")).toBeOnTheScreen();
});

test("a link received while signed out opens after sign-in", async () => {
  launchApp();
  await screen.findByLabelText("Email");
  await openUrl("iom://suppliers");
  await signInWithCode();

  expect(await screen.findByRole("heading", { name: "Suppliers" })).toBeOnTheScreen();
});

test("another server is used without the previous one's token", async () => {
  await storeServerOrigin(UNREACHABLE_ORIGIN);
  await storeSessionToken("previous-token");
  launchApp();
  await changeServer(`${server.url}/imports?search=mug`);
  await signInWithCode();
  await screen.findByText("More");

  const requests = fetch.mock.calls.filter(([url]) => url.startsWith(server.url));
  expect(JSON.stringify(requests)).not.toContain("previous-token");
});

test.each([
  ["http://app.example.com", "The address must start with https://"],
  [UNREACHABLE_ORIGIN, "No answer. Check the address and your connection."],
])("the address %s is refused", async (address, message) => {
  launchApp();
  await changeServer(address);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(JSON.parse(getItem("credentials")).origin).toBe(server.url);
});
