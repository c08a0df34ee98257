import { expect, type Page } from "@playwright/test";
import { addStore } from "../../apps/server/test/support/builders";
import {
  addCartonProduct,
  addOrder,
  addStoreLink,
} from "../../apps/server/test/support/order-builders";
import {
  addActiveRound,
  addPublishedRound,
  buildStopReport,
  planRound,
  publishRound,
} from "../../apps/server/test/support/round-builders";
import { test, VIEWPORTS } from "./support/browser-test";
import { captureDownload } from "./support/document-actions";
import { reloadOffline } from "./support/offline-actions";
import {
  clickButton,
  clickOption,
  expectAccessible,
  getField,
  getGroup,
  getRow,
} from "./support/page-actions";

test.use({ viewport: VIEWPORTS.phone });

/** Cancels every navigation to Waze, and returns the list that collects their URLs. */
async function interceptWaze(page: Page) {
  const urls: string[] = [];
  await page.exposeFunction("recordUrl", (url: string) => urls.push(url));
  await page.route("https://waze.com/**", (route) => route.abort());
  await page.addInitScript(() => {
    navigation.addEventListener("navigate", (event) => {
      if (!event.destination.url.includes("waze")) return;
      event.preventDefault();
      void window.recordUrl(event.destination.url);
    });
  });
  return urls;
}

async function signAndConfirm(page: Page) {
  await getField(page, "Signer’s name").fill("Inès Marchal");
  const pad = page.getByRole("img", { name: "Signature" });
  await pad.dragTo(pad, { sourcePosition: { x: 40, y: 60 }, targetPosition: { x: 220, y: 130 } });
  await expectAccessible(page);
  await clickButton(page, "Confirm");
}

async function openStoreOrder(page: Page, api, { storeId, orderId }) {
  const { path } = await addStoreLink(api, storeId);
  await page.goto(`${path}#orders/${orderId}`);
}

async function addTwoLineRound(api) {
  const lines = [
    { productId: await addCartonProduct(api, 240, { name: "Mug" }), qty: 48 },
    { productId: await addCartonProduct(api, 240, { name: "Bowl" }), qty: 72 },
  ];
  const orderId = await addOrder(api, { storeId: await addStore(api), lines });
  return { orderId, ...(await publishRound(api, (await planRound(api)).id)) };
}

test("acceptance 8: ticking every line and validating prepares the order", async ({
  page,
  api,
}) => {
  const { orderId, picker } = await addTwoLineRound(api);
  await page.goto(picker.path);

  await page.getByRole("checkbox", { name: "2 cartons Mug" }).click();
  await expect(page.getByRole("button", { name: "Validate" })).toBeDisabled();
  await expectAccessible(page);
  await page.reload();
  await expect(page.getByRole("checkbox", { name: "Mug" })).toBeChecked();
  await page.getByRole("checkbox", { name: "3 cartons Bowl" }).click();
  await clickButton(page, "Validate");

  await expect(page.getByText("Everything is prepared")).toBeVisible();
  await expect.poll(() => api.getOrder({ id: orderId })).toMatchObject({ status: "prepared" });
});

test("the picker records a short pick with its reason", async ({ page, api }) => {
  const { orderId, picker } = await addTwoLineRound(api);
  await page.goto(picker.path);

  await page.getByRole("checkbox", { name: "Mug" }).click();
  await clickButton(page, "Short pick: Bowl");
  await clickOption(page, "Damaged");
  await clickButton(page, "Save");
  await clickButton(page, "Validate");

  await expect
    .poll(() => api.getOrder({ id: orderId }))
    .toMatchObject({ lines: [{ pickedQty: 48 }, { pickedQty: 48, shortPickReason: "Damaged" }] });
});

test("a short quantity keeps a digit typed before the page's timers run", async ({ page, api }) => {
  const { picker } = await addTwoLineRound(api);
  await page.clock.install();
  await page.goto(picker.path);
  await clickButton(page, "Short pick: Bowl");
  const field = page.getByRole("dialog").getByRole("textbox");
  await expect(field).toBeVisible();
  await page.clock.pauseAt(Date.now() + 60_000);

  await field.focus();
  await page.keyboard.press("1");
  await page.clock.runFor(10);
  await page.keyboard.press("0");

  await expect(field).toHaveValue("10");
});

test("closing a typed delivery asks first, in an accessible dialog", async ({ page, api }) => {
  const { driver } = await addActiveRound(api);
  await page.goto(driver.path);
  await clickButton(page, "Delivered");
  await getField(page, "Signer’s name").fill("Inès Marchal");

  await clickButton(page.getByRole("dialog"), "Close");
  await expect(page.getByRole("dialog")).toHaveCount(2);
  await page.evaluate(() => document.getAnimations().forEach((animation) => animation.finish()));
  await expectAccessible(page);
  await clickButton(page, "Keep editing");

  await expect(getField(page, "Signer’s name")).toHaveValue("Inès Marchal");
});

test("acceptance 10: Navigate opens Waze, and the store sees the delivery", async ({
  page,
  context,
  api,
}) => {
  const { driver, stops } = await addPublishedRound(api);
  const storePage = await context.newPage();
  await openStoreOrder(storePage, api, stops[0]);
  await expect(storePage.getByText(/Arrival around \d\d:\d\d/)).toBeVisible();
  const wazeUrls = await interceptWaze(page);
  await page.goto(driver.path);

  await clickButton(page, "Start the round");
  await clickOption(page, "Start the round");
  await clickButton(page, "Navigate");
  await expect
    .poll(() => wazeUrls)
    .toEqual([
      "waze://?ll=48.881,2.372&navigate=yes",
      "https://waze.com/ul?ll=48.881,2.372&navigate=yes",
    ]);
  await expectAccessible(page);
  await clickButton(page, "Delivered");
  await signAndConfirm(page);

  await expect(page.getByText("Round finished")).toBeVisible();
  await expect(storePage.getByText("Delivered", { exact: true })).toBeVisible();
  await expect(storePage.getByText("Signed by Inès Marchal")).toBeVisible();
});

test("with a provisional pin, Waze also gets the written address", async ({ page, api }) => {
  const { driver } = await addTwoLineRound(api);
  await api.startRound({ ...driver, startedAt: new Date().toISOString() });
  const wazeUrls = await interceptWaze(page);
  await page.goto(driver.path);

  await clickButton(page, "Navigate");

  await expect.poll(() => wazeUrls[0]).toContain("&q=1%20rue%20Oberkampf%2C%2075011%20Paris");
});

test("a delivery made offline survives a reload, and is recorded exactly once", async ({
  page,
  context,
  server,
  api,
}) => {
  const { driver, stops } = await addActiveRound(api, ["Alpha", "Bravo"]);
  await page.goto(driver.path);
  await expect(getGroup(page, "Stop 1")).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await context.setOffline(true);
  await clickButton(page, "Delivered");
  await signAndConfirm(page);
  await expect(getGroup(page, "Stop 2")).toBeVisible();
  await reloadOffline(page);
  await expect(getRow(page, "Alpha")).toContainText("Delivered");
  await expect(page.getByText("Offline · 1 change to send")).toBeVisible();
  expect(await api.getOrder({ id: stops[0].orderId })).toMatchObject({
    status: "out_for_delivery",
  });

  await context.setOffline(false);
  await expect(page.getByText("1 change to send")).toBeHidden();
  await openStoreOrder(page, api, stops[0]);

  await expect(page.getByText("Signed by Inès Marchal")).toBeVisible();
  await expect(page.getByText(/^Delivered/)).toHaveCount(1);
  const deliveries = await server.query(
    "select from audit_entries where entity_id = $1 and after ->> 'status' = 'delivered'",
    [stops[0].orderId],
  );
  expect(deliveries).toHaveLength(1);
});

test("a delivery made offline under a revoked link is sent through the new link", async ({
  page,
  context,
  api,
}) => {
  const { id, driver, stops } = await addActiveRound(api, ["Alpha", "Bravo"]);
  await page.goto(driver.path);
  await clickButton(page, "Delivered");
  await context.setOffline(true);
  await signAndConfirm(page);
  const replacement = await api.replaceRoundLink({ id, kind: "driver" });
  await context.setOffline(false);
  await expect(page.getByText("Anything not yet sent is kept")).toBeVisible();

  const { url } = (await api.listRoundLinks({ id })).find((link) => link.id === replacement.id);
  await page.goto(new URL(url).pathname);

  await expect
    .poll(() => api.getOrder({ id: stops[0].orderId }))
    .toMatchObject({ status: "delivered" });
});

test("a delivery that the server refuses stays on screen with what was typed", async ({
  page,
  context,
  api,
}) => {
  const { id, driver, stops } = await addActiveRound(api, ["Alpha"]);
  await page.goto(driver.path);
  await clickButton(page, "Delivered");
  await context.setOffline(true);
  await signAndConfirm(page);

  await api.endRound({ id });
  await api.cancelOrders({ ids: [stops[0].orderId], reason: "Store closed down" });
  await context.setOffline(false);

  await expect(page.getByRole("alert")).toContainText(
    "Not recorded: Alpha · Delivered · Inès Marchal",
  );
});

test("the driver records a partial delivery, then a closed store", async ({ page, api }) => {
  const { id, driver } = await addActiveRound(api, ["Alpha", "Bravo"]);
  await page.goto(driver.path);

  await clickButton(page, "Partly delivered");
  await clickButton(page, "One carton fewer: Mug");
  await signAndConfirm(page);
  await clickButton(getGroup(page, "Stop 2"), "Store closed");
  await clickButton(page, "Confirm");

  await expect
    .poll(() => api.getRound({ id }))
    .toMatchObject({
      status: "done",
      stops: [
        { outcome: "partly_delivered", orders: [{ status: "delivered", cartonCount: 1 }] },
        { outcome: "closed", orders: [{ status: "prepared" }] },
      ],
    });
});

test("with location allowed, the store follows the van on a map", async ({
  page,
  context,
  api,
}) => {
  const round = await addActiveRound(api, ["Alpha", "Bravo", "Charlie"]);
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 48.89, longitude: 2.38 });
  await (await context.newPage()).goto(round.driver.path);
  await openStoreOrder(page, api, round.stops[2]);

  await expect(page.getByText("2 stops before you")).toBeVisible();
  await expect(getGroup(page, "Map of the delivery").getByText("Van")).toBeVisible();
  await expect(page.getByText("Van’s position just now")).toBeVisible();
  await expect(page.getByRole("button", { name: "Zoom in" })).toBeVisible();
  await expectAccessible(page);

  await api.endStop(buildStopReport(round, 0));
  await expect(page.getByText("1 stop before you")).toBeVisible();
});

test("the first position waits until the server has the round's start", async ({
  page,
  context,
  api,
}) => {
  const { driver } = await addPublishedRound(api);
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 48.89, longitude: 2.38 });
  await context.route("**/start", async (route) => {
    await expect(getGroup(page, "Stop 1")).toBeVisible();
    await route.continue();
  });
  await page.goto(driver.path);
  const firstReport = page.waitForResponse("**/position");

  await clickButton(page, "Start the round");
  await clickOption(page, "Start the round");

  expect((await firstReport).status()).toBe(200);
});

test("with location denied, the store sees the planned time and no map", async ({ page, api }) => {
  const { driver, stops } = await addActiveRound(api, ["Alpha", "Bravo"]);
  await page.goto(driver.path);
  await expect(page.getByText("Location is off")).toBeVisible();

  await openStoreOrder(page, api, stops[1]);

  await expect(page.getByText("Arrival around 08:31")).toBeVisible();
  await expect(getGroup(page, "Map of the delivery")).toHaveCount(0);
});

test("the delivery note is downloaded from the order's page", async ({ page, api }) => {
  const round = await addActiveRound(api);
  await api.endStop(buildStopReport(round, 0));
  await page.goto(`/orders/${round.stops[0].orderId}`);

  const download = await captureDownload(page, () => clickButton(page, "Delivery note"));

  expect(download.name).toMatch(/^Bon de livraison .+\.pdf$/);
});

test("the driver's page sends a position on returning from another app", async ({
  page,
  context,
  api,
}) => {
  const { driver } = await addActiveRound(api);
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation({ latitude: 48.89, longitude: 2.38 });
  await page.clock.install();
  await Promise.all([page.waitForResponse("**/position"), page.goto(driver.path)]);
  // Stops the periodic report, which would pass for this one.
  await page.clock.pauseAt(Date.now() + 10_000);
  const report = page.waitForResponse("**/position");

  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));

  expect((await report).status()).toBe(200);
});
