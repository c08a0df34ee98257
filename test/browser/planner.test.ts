import { expect, type Page } from "@playwright/test";
import { addStore } from "../../apps/server/test/support/builders";
import { addOrder } from "../../apps/server/test/support/order-builders";
import { addDraftRound, addStopOrders } from "../../apps/server/test/support/round-builders";
import { test } from "./support/browser-test";
import { clickButton, getField, getGroup, getRow } from "./support/page-actions";

const NAMES = ["Alpha", "Bravo", "Charlie"];

function getStops(page: Page) {
  return getGroup(page, "Stops").getByRole("listitem");
}

function pollStopNames(api, id: string) {
  return expect.poll(async () => (await api.getRound({ id })).stops.map((stop) => stop.name));
}

test("acceptance 9: each ETA includes 15 minutes for each preceding stop", async ({
  page,
  server,
  api,
}) => {
  server.ports.routing = {
    isApproximate: true,
    fetchDurations: async (points) => points.map(() => points.map(() => 600)),
  };
  await addStopOrders(api, NAMES);
  await page.goto("/rounds");

  await clickButton(page, "Plan a round");
  await page.getByLabel("Leaves the depot at").fill("08:00");
  await expect(getField(page, "Time at each stop")).toHaveValue("15");
  await clickButton(page, "Propose the round");

  await expect(getStops(page)).toContainText(["08:10", "08:35", "09:00"]);
  await expect(page.getByText("Times are approximate")).toBeVisible();
});

test("publishing gives the picker and the driver a link each", async ({ page, api }) => {
  const { id } = await addDraftRound(api);
  await page.goto(`/rounds/${id}`);

  await clickButton(page, "Publish");

  await expect(getGroup(page, "Picker’s link")).toContainText(/\/p\/picker\/\w{32}/);
  await expect(getGroup(page, "Driver’s link")).toContainText(/\/p\/driver\/\w{32}/);
});

test("a stop is moved by dragging", async ({ page, api }) => {
  const { id } = await addDraftRound(api, NAMES);
  await page.goto(`/rounds/${id}`);

  await page
    .getByRole("button", { name: "Move Charlie" })
    .dragTo(page.getByRole("button", { name: "Move Alpha" }));

  await pollStopNames(api, id).toEqual(["Charlie", "Alpha", "Bravo"]);
});

test("a stop is moved with the arrow keys, and keeps the focus", async ({ page, api }) => {
  const { id } = await addDraftRound(api, NAMES);
  await page.goto(`/rounds/${id}`);

  await page.getByRole("button", { name: "Move Alpha" }).focus();
  await page.keyboard.press("ArrowDown");
  await page.keyboard.press("ArrowDown");

  await pollStopNames(api, id).toEqual(["Bravo", "Charlie", "Alpha"]);
  await expect(page.getByRole("button", { name: "Move Alpha, stop 3" })).toBeFocused();
});

test("without routing, the screen says why there are no times", async ({ page, server, api }) => {
  server.ports.routing = undefined;
  const { id } = await addDraftRound(api, NAMES);

  await page.goto(`/rounds/${id}`);

  await expect(page.getByText("No routing service is connected")).toBeVisible();
  await expect(getGroup(page, "Stops")).not.toContainText(/\d\d:\d\d/);
});

test("a store that is not found is planned once its pin is placed", async ({ page, api }) => {
  await addOrder(api, { storeId: await addStore(api, { name: "Lost", city: "Nulle-Part" }) });
  await page.goto("/rounds");
  await expect(page.getByRole("button", { name: "Plan a round" })).toBeDisabled();

  await clickButton(page, "Place the pin");
  await page
    .getByRole("dialog")
    .locator(".leaflet-container")
    .click({ position: { x: 300, y: 100 } });
  await expect(getField(page, "Latitude, longitude")).toHaveValue(/^4[89]\.\d+, 2\.\d+$/);
  await clickButton(page, "Save");
  await clickButton(page, "Plan a round");
  await clickButton(page, "Propose the round");

  await expect(getRow(page, "Lost")).toContainText(/\d\d:\d\d/);
});
