import { render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { getLinkingURL } from "expo-linking";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { AppState, Linking } from "react-native";
import { App } from "../../src/app";

const TOKEN = "0123456789abcdef0123456789abcdef";
const PORTAL_PATH = `/api/portals/${TOKEN}`;

const STOP = {
  id: "stop",
  name: "Corner Shop",
  address: "1 rue Oberkampf, 75011 Paris",
  pin: { lat: 48.86, lng: 2.37, precision: "manual" },
  phone: null,
  opensAt: null,
  closesAt: null,
  cartonCount: 2,
  orders: [],
};

const RESPONSES = {
  [PORTAL_PATH]: { companyName: "Test Imports", logoFileKey: null, email: null, phone: null },
  [`${PORTAL_PATH}/round`]: {
    date: "2027-01-08",
    number: 1,
    status: "active",
    departsAt: "2027-01-08T07:00:00Z",
    timeZone: "Europe/Paris",
    stops: [STOP],
  },
};

const [[, runBackgroundTask]] = jest.mocked(defineTask).mock.calls;
const BACKGROUND_UPDATE = {
  data: { locations: [{ coords: { latitude: 48.88, longitude: 2.38 } }] },
};

function openDriverLink() {
  const server = { positions: [], isRoundActive: true };
  globalThis.fetch = async (url, { method, body }) => {
    if (method === "PUT") server.positions.push(JSON.parse(body).position);
    const ok = method === "GET" || server.isRoundActive;
    const answer = ok ? RESPONSES[new URL(url).pathname] : { code: "invalid_transition" };
    return { ok, headers: new Headers(), json: async () => answer };
  };
  AppState.currentState = "active";
  jest.mocked(getLinkingURL).mockReturnValue(`https://app.example.com/p/driver/${TOKEN}`);
  render(<App />);
  return server;
}

beforeEach(() => jest.clearAllMocks());

test("the position is shared in the background until the round ends", async () => {
  const server = openDriverLink();
  await screen.findByText("Position shared, also behind Waze");

  await runBackgroundTask(BACKGROUND_UPDATE);
  expect(server.positions).toContainEqual({ lat: 48.88, lng: 2.38 });
  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();

  server.isRoundActive = false;
  await runBackgroundTask(BACKGROUND_UPDATE);
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled();
});

test("with background updates refused, the position is shared while in view", async () => {
  jest.mocked(Location.startLocationUpdatesAsync).mockRejectedValueOnce(new Error());
  const server = openDriverLink();

  await screen.findByText("Position shared while this page is in view");

  expect(server.positions).toContainEqual({ lat: 48.9, lng: 2.37 });
});

test("with location denied, the position is withdrawn and no task starts", async () => {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValueOnce({ granted: false });
  const server = openDriverLink();

  await screen.findByText(/Location is off/);

  expect(server.positions).toEqual([null]);
  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();
});

test("with location denied, a button opens the system settings", async () => {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValueOnce({ granted: false });
  openDriverLink();

  await userEvent.press(await screen.findByRole("button", { name: "Open settings" }));

  expect(jest.mocked(Linking).openSettings.mock.calls).toHaveLength(1);
});

test("Navigate opens Waze's site when its app is not installed", async () => {
  jest.mocked(Linking).openURL.mockRejectedValueOnce(new Error());
  openDriverLink();

  await userEvent.press(await screen.findByRole("button", { name: "Navigate" }));

  await waitFor(() =>
    expect(jest.mocked(Linking).openURL.mock.calls).toEqual([
      ["waze://?ll=48.86,2.37&navigate=yes"],
      ["https://waze.com/ul?ll=48.86,2.37&navigate=yes"],
    ]),
  );
});
