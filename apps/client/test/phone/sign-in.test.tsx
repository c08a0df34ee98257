import { render, screen, userEvent } from "@testing-library/react-native";
import { getItem } from "expo-secure-store";
import { App } from "../../src/app";

const TOKEN = "phone-token";

const SESSION = {
  email: "owner@example.com",
  member: {
    id: "member",
    language: "en",
    permissions: [],
    company: { id: "company", name: "Test", baseCurrency: "EUR", timeZone: "Europe/Paris" },
  },
};

function answerRequest(url: string, { method, headers }) {
  const route = `${method} ${new URL(url).pathname}`;
  if (route === "POST /api/sign-in-codes") return [200, null];
  if (route === "POST /api/session") return [200, { token: TOKEN }];
  if (headers.authorization !== `Bearer ${TOKEN}`) return [401, { code: "unauthenticated" }];
  return route === "GET /api/session" ? [200, SESSION] : [404, { code: "not_found" }];
}

test("signing in keeps the token in the secure store, and opens the tabs", async () => {
  globalThis.fetch = async (url, request) => {
    const [status, body] = answerRequest(url, request);
    return { status, ok: status === 200, headers: new Headers(), json: async () => body };
  };
  render(<App />);

  await userEvent.paste(await screen.findByLabelText("Email"), SESSION.email);
  await userEvent.press(screen.getByRole("button", { name: "Send the code" }));
  await userEvent.paste(await screen.findByLabelText("Code"), "123456");
  await userEvent.press(screen.getByRole("button", { name: "Sign in" }));

  expect(await screen.findByText("Imports")).toBeOnTheScreen();
  expect(getItem("session-token")).toBe(TOKEN);
});
