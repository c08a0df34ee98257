/** @jest-environment <rootDir>/test/phone/support/server-environment.cjs */
import { screen, userEvent } from "@testing-library/react-native";
import {
  addStockedProduct,
  addSupplier,
  addImport,
  addInvoice,
} from "../../../../server/test/support/builders";
import { addLinkedStore } from "../../../../server/test/support/order-builders";
import { addPublishedRound } from "../../../../server/test/support/round-builders";
import { addCatalogueLink } from "../../../../server/test/support/stock-builders";
import { storeServerOrigin } from "../../../src/platform/connection";
import * as listModule from "../../../src/ui/list/list";
import * as tabBarModule from "../../../src/navigation/tab-bar";
import {
  androidTest,
  fillField,
  launchApp,
  openUrl,
  pressBackButton,
  pressButton,
  pullToRefresh,
  signInAsNewOwner,
} from "../support/phone-actions";

let api;

beforeEach(async () => {
  ({ api } = await signInAsNewOwner());
});

function toPortalUrl({ path }: { path: string }) {
  return server.url + path;
}

function findHeading(name: string) {
  return screen.findByRole("heading", { name });
}

describe("portal links", () => {
  test.each([
    ["catalogue", "Mug", () => addCatalogueLink(api)],
    ["store", "Mug", () => addLinkedStore(api)],
    ["picker", "Corner Shop", async () => (await addPublishedRound(api)).picker],
    ["driver", "Corner Shop", async () => (await addPublishedRound(api)).driver],
  ])("a %s link opens its portal on its own server", async (_kind, text, addLink) => {
    await addStockedProduct(api, 100);
    const link = await addLink();
    await storeServerOrigin("http://127.0.0.1:9");
    launchApp(toPortalUrl(link));

    expect((await screen.findAllByText(text, { exact: false }))[0]).toBeOnTheScreen();
  });

  test("an iom: link names its server in a parameter", async () => {
    const { path } = await addCatalogueLink(api);
    launchApp(`iom:/${path}?server=${encodeURIComponent(server.url)}`);

    expect(await findHeading("Test Imports")).toBeOnTheScreen();
  });

  test("a store link opens the page that its fragment names", async () => {
    const link = await addLinkedStore(api);
    const lines = [{ productId: await addStockedProduct(api, 10), qty: 1 }];
    await addInvoice(api, lines, { storeId: link.storeId });
    launchApp(`${toPortalUrl(link)}#invoices`);

    expect(await screen.findByText(/INV-0001/)).toBeOnTheScreen();
  });

  test("a portal's requests carry no session token", async () => {
    launchApp(toPortalUrl(await addCatalogueLink(api)));
    await findHeading("Test Imports");

    const [, { headers }] = fetch.mock.calls.find(([url]) => url.includes("/api/portals/"));
    expect(headers).toEqual({});
  });

  test("closing a portal shows the back office", async () => {
    launchApp(toPortalUrl(await addCatalogueLink(api)));
    await pressButton("Close");

    expect(await screen.findByText("More")).toBeOnTheScreen();
  });
});

describe("pull to refresh", () => {
  test("a list shows a new record", async () => {
    await addSupplier(api, { name: "First" });
    launchApp("iom://suppliers");
    await screen.findByText("First");

    await addSupplier(api, { name: "Second" });
    pullToRefresh();

    expect(await screen.findByText("Second")).toBeOnTheScreen();
  });

  test("a record's screen shows a change", async () => {
    const id = await addImport(api, { ref: "PI-1" });
    launchApp(`iom://imports/${id}`);
    await findHeading("PI-1");

    await api.cancelImport({ id });
    pullToRefresh();

    expect((await screen.findAllByText(/cancelled/i))[0]).toBeOnTheScreen();
  });

  test("a portal shows a new product", async () => {
    await addStockedProduct(api, 10);
    launchApp(toPortalUrl(await addCatalogueLink(api)));
    await screen.findByText("Mug");

    await addStockedProduct(api, 10, "1", { name: "Pan" });
    pullToRefresh();

    expect(await screen.findByText("Pan")).toBeOnTheScreen();
  });
});

androidTest("the back button leads from a linked record to its list", async () => {
  launchApp(`iom://suppliers/${await addSupplier(api)}`);
  await findHeading("Ningbo Trading");

  await pressBackButton();

  expect(await findHeading("Suppliers")).toBeOnTheScreen();
});

androidTest("the back button asks before leaving a form, then closes the question", async () => {
  launchApp("iom://suppliers/new");
  await fillField("Name", "Unsaved");

  await pressBackButton();
  await screen.findByRole("button", { name: "Leave" });
  await pressBackButton();

  expect(screen.queryByRole("button", { name: "Leave" })).toBeNull();
  expect(screen.getByDisplayValue("Unsaved")).toBeOnTheScreen();
});

androidTest("the back button closes a portal, and leaves the screen under it", async () => {
  launchApp("iom://suppliers");
  await findHeading("Suppliers");
  await openUrl(toPortalUrl(await addCatalogueLink(api)));
  await findHeading("Test Imports");

  await pressBackButton();

  expect(await findHeading("Suppliers")).toBeOnTheScreen();
});

describe("error boundaries", () => {
  let spies;

  function breakComponent(module: object, name: string) {
    const throwError = () => {
      throw new Error("Rendering failed");
    };
    spies = [
      jest.spyOn(module, name).mockImplementation(throwError),
      jest.spyOn(console, "error").mockImplementation(() => {}),
    ];
  }

  function restoreComponent() {
    for (const spy of spies) spy.mockRestore();
  }

  afterEach(restoreComponent);

  test("the tabs still work after a screen fails", async () => {
    breakComponent(listModule, "List");
    launchApp("iom://suppliers");
    await screen.findByText("This page could not be shown");

    await userEvent.press(screen.getByText("More"));

    expect(await screen.findByText("Settings")).toBeOnTheScreen();
  });

  test.each([
    ["a screen", listModule, "List"],
    ["the navigator", tabBarModule, "TabBar"],
  ])("%s that failed is shown on a retry", async (_part, module, componentName) => {
    breakComponent(module, componentName);
    launchApp("iom://suppliers");
    await screen.findByText("This page could not be shown");

    restoreComponent();
    await pressButton("Try again");

    expect(await findHeading("Suppliers")).toBeOnTheScreen();
  });
});
