// For test files that run in server-environment.cjs.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen, userEvent } from "@testing-library/react-native";
import { getLinkingURL } from "expo-linking";
import { DeviceEventEmitter, Modal, Platform, RefreshControl } from "react-native";
import { mutate, SWRConfig } from "swr";
import { App } from "../../../src/app";
import { storeServerOrigin, storeSessionToken } from "../../../src/platform/connection";
import { currentToast } from "../../../src/ui/toast";

export const androidTest = Platform.OS === "android" ? test : () => {};

/** A connection that is busy when the server stops would hold it open until its idle timeout. */
function fetchWithoutKeepAlive(url: string, request: RequestInit) {
  return nodeFetch(url, {
    ...request,
    headers: { connection: "close", ...(request.headers as object) },
  });
}

beforeEach(async () => {
  // A real server answers at any time, so its updates cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  globalThis.fetch = jest.fn(fetchWithoutKeepAlive);
  await AsyncStorage.clear();
  await storeServerOrigin(server.url);
  // Discards the previous test's requests in flight, whose session would reach the cache later.
  await mutate(() => true, undefined);
  SWRConfig.defaultValue.cache.clear();
  currentToast.setValue(null);
});

export function launchApp(url: string | null = null) {
  jest.mocked(getLinkingURL).mockReturnValue(url);
  // Neither a request nor its retry may outlive its test.
  render(
    <SWRConfig value={{ dedupingInterval: 0, errorRetryCount: 0 }}>
      <App />
    </SWRConfig>,
  );
}

/** Signs the phone in as the owner of a new company. */
export async function signInAsNewOwner() {
  const company = await server.createCompany();
  await storeSessionToken(company.token);
  return company;
}

/** Hands a URL to the running app. */
export function openUrl(url: string) {
  return act(async () => DeviceEventEmitter.emit("url", { url }));
}

/** Takes the last match, which is in the topmost dialog or screen. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole("button", { name, disabled: false });
  await userEvent.press(buttons.at(-1));
}

export async function fillField(label: string, text: string) {
  await userEvent.paste((await screen.findAllByLabelText(label)).at(-1), text);
}

/** Android sends the press to the topmost modal, if there is one. */
export function pressBackButton() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  return act(async () => {
    if (modal) modal.props.onRequestClose();
    else DeviceEventEmitter.emit("hardwareBackPress");
  });
}

export function pullToRefresh() {
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), "refresh");
}
