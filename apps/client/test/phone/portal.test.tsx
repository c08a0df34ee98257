import { render, screen, userEvent } from "@testing-library/react-native";
import { getLinkingURL } from "expo-linking";
import { App } from "../../src/app";

const TOKEN = "0123456789abcdef0123456789abcdef";

const PRODUCT = {
  id: "mug",
  sku: "MUG",
  name: "Mug",
  family: null,
  thumbnailFileKey: null,
  unitsPerCarton: 24,
  price: "1.5",
};

const RESPONSES = {
  [`/api/portals/${TOKEN}`]: {
    companyName: "Test Imports",
    logoFileKey: null,
    email: null,
    phone: null,
    currency: "EUR",
  },
  [`/api/portals/${TOKEN}/catalogue`]: { hasPrices: true, products: [PRODUCT] },
};

test("a link opens its portal without signing in, and closes to the back office", async () => {
  globalThis.fetch = async (url) => {
    const body = RESPONSES[new URL(url).pathname];
    return {
      ok: Boolean(body),
      headers: new Headers(),
      json: async () => body ?? { code: "unauthenticated" },
    };
  };
  jest.mocked(getLinkingURL).mockReturnValue(`iom://p/catalogue/${TOKEN}`);
  render(<App />);

  expect(await screen.findByText(/€1.50/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Email")).toBeNull();

  await userEvent.press(screen.getByRole("button", { name: "Close" }));
  expect(await screen.findByLabelText("Email")).toBeOnTheScreen();
});
