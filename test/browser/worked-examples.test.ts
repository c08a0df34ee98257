import { MINUTE_MS } from "@iom/core/dates";
import { expect, type Page } from "@playwright/test";
import { addStockedProduct, addStore, getDate } from "../../apps/server/test/support/builders";
import {
  addCartonProduct,
  addLinkedStore,
  addOrder,
  submitOrder,
} from "../../apps/server/test/support/order-builders";
import {
  addPublishedRound,
  buildStopReport,
  planRound,
  publishRound,
} from "../../apps/server/test/support/round-builders";
import { test } from "./support/browser-test";
import { clickButton, clickOption, getField, getGroup, getRow } from "./support/page-actions";

async function typeDiscountedLine(page: Page, name: string, qty: string, unitPrice: string) {
  await clickButton(page, "Add a product");
  await clickOption(page, name);
  const line = getGroup(page, name);
  await getField(line, "Quantity").fill(qty);
  await getField(line, "Unit price").fill(unitPrice);
  await getField(line, "Discount").fill("3");
}

test("example 4: two VAT rates, a credit note and a part payment", async ({ page, api }) => {
  await addStockedProduct(api, 100, "1", { name: "Mug" });
  await addStockedProduct(api, 100, "1", { name: "Pan" });
  await addStockedProduct(api, 100, "1", { name: "Tea", vatPct: "5.5" });
  await page.goto(`/invoices/new?storeId=${await addStore(api)}`);

  await typeDiscountedLine(page, "Mug", "24", "2.49");
  await typeDiscountedLine(page, "Pan", "18", "7.95");
  await typeDiscountedLine(page, "Tea", "30", "4.35");
  await expect(getGroup(page, "Total")).toContainText(/€323\.37.+€39\.36.+€6\.96.+€369\.69/);
  await clickButton(page, "Issue the invoice");
  await clickButton(page, "Issue");

  await clickButton(page, "More actions");
  await clickButton(page, "Make a credit note");
  await clickButton(getGroup(page, "Pan"), /^Reason/);
  await clickOption(page, "Damaged or not returned");
  await getField(getGroup(page, "Pan"), "Quantity").fill("5");
  await getField(getGroup(page, "Tea"), "Quantity").fill("7");
  await clickButton(page, "Issue the credit note");
  await clickButton(page, "Issue");
  await expect(getGroup(page, "Total incl. VAT")).toContainText("€77.43");
  await expect(getRow(page, "Pan").getByRole("cell").nth(3)).toHaveText("82");
  await expect(getRow(page, "Tea").getByRole("cell").nth(3)).toHaveText("77");

  await page.getByRole("link", { name: "INV-0001" }).click();
  await clickButton(page, "Record a payment");
  await getField(page, "Amount received").fill("200");
  await clickButton(page, "Save");
  await expect(getGroup(page, "Balance due")).toContainText("€92.26");
});

test("example 5: two stores ask for the last three cartons", async ({ page, api }) => {
  const productId = await addCartonProduct(api, 250);
  await addOrder(api, { lines: [{ productId, qty: 96 }] });
  const preparedId = await addOrder(api, { lines: [{ productId, qty: 72 }] });
  const { picker } = await publishRound(api, (await planRound(api)).id);
  await api.validatePick({ token: picker.token, orderId: preparedId, lines: [] });
  const stores = [await addLinkedStore(api), await addLinkedStore(api)];
  const orderIds = [];
  for (const { token } of stores) {
    orderIds.push(await submitOrder(api, token, [{ productId, qty: 48 }]));
  }
  await page.goto(stores[0].path);
  await expect(getGroup(page, "Mug")).toContainText("3 cartons available");

  await page.goto(`/orders/${orderIds[0]}`);
  await clickButton(page, "Confirm");
  await clickButton(page.getByRole("dialog"), "Confirm");
  await expect(page.getByText("ORD-0003 confirmed")).toBeVisible();
  await page.goto(`/orders/${orderIds[1]}`);
  await expect(page.getByText("Some of this order is no longer available")).toBeVisible();

  await api.invoiceOrders({ ids: [preparedId] });
  await page.goto(stores[0].path);
  await expect(getGroup(page, "Mug")).toContainText("1 carton available");
});

test("example 6: a late signature moves the live ETAs, and not the planned ones", async ({
  page,
  server,
  api,
}) => {
  // The seconds from each point to the next, starting at the depot.
  const legs = [1360, 1060, 1600, 1800];
  server.ports.routing = {
    isApproximate: false,
    fetchDurations: async (points) => points.map((_, from) => points.map(() => legs[from])),
  };
  const round = await addPublishedRound(api, ["Alpha", "Bravo", "Charlie"], getDate(1));
  const stops = getGroup(page, "Stops").getByRole("listitem");
  await page.goto(`/rounds/${round.id}`);
  await expect(stops).toContainText(["08:23", "08:55", "09:37"]);

  const { departsAt: startedAt } = await api.getRound({ id: round.id });
  const signedAt = new Date(Date.parse(startedAt) + 52 * MINUTE_MS);
  server.clock.offsetMs = signedAt.getTime() - Date.now();
  await api.startRound({ ...round.driver, startedAt });
  await api.endStop(buildStopReport(round, 0, { endedAt: signedAt.toISOString() }));
  await api.reportPosition({ ...round.driver, position: round.stops[0].pin });

  await expect(stops).toContainText(["08:52", "09:10Planned 08:55", "09:51Planned 09:37"]);
});
