import { expect } from "@playwright/test";
import {
  addBankLine,
  addInvoiceOf,
  addMatchedLine,
} from "../../apps/server/test/support/bank-builders";
import {
  addCreditNote,
  addInvoice,
  addProduct,
  addStockedProduct,
  addStore,
  getDate,
} from "../../apps/server/test/support/builders";
import { addOrder, addStoreLink } from "../../apps/server/test/support/order-builders";
import {
  addActiveRound,
  addDraftRound,
  addPublishedRound,
  addStopOrders,
  buildStopReport,
  planRound,
} from "../../apps/server/test/support/round-builders";
import { addSale, addTwoRateSale } from "../../apps/server/test/support/sales-builders";
import { addCatalogueLink } from "../../apps/server/test/support/stock-builders";
import { test, VIEWPORTS } from "./support/browser-test";
import { clickButton, clickOption, getField, getGroup, getRow } from "./support/page-actions";

test("the product list gives the threshold, and the cost to the cent", async ({ page, api }) => {
  await addStockedProduct(api, 1000, "0.70296", { threshold: 300 });
  await page.goto("/products");

  await expect(getRow(page, "Mug").getByRole("cell")).toContainText([/^300$/, /^€0\.70$/]);
});

test("restock opens grouped by family", async ({ page, api }) => {
  await addProduct(api, { name: "Mug", family: "Tableware", threshold: 10 });
  await addProduct(api, { name: "Pan", family: "Cookware", threshold: 10 });
  await page.goto("/restock");

  await expect(page.getByRole("row")).toContainText(["Cookware", "Pan", "Tableware", "Mug"]);
});

test("a new store is charged VAT, and its form says so", async ({ page, api }) => {
  await page.goto("/stores/new");
  await expect(page.getByRole("button", { name: "VAT, Charged" })).toBeVisible();

  await getField(page, "Name").fill("Bazar");
  await getField(page, "Street").fill("54 rue de Paris");
  await getField(page, "Town").fill("Montreuil");
  await clickButton(page, "Save");

  await expect(getGroup(page, "Details")).toContainText("Charged");
  expect((await api.listStores({})).items).toMatchObject([{ name: "Bazar" }]);
});

test("a payment term is typed on the store's form", async ({ page, api }) => {
  await page.goto(`/stores/${await addStore(api)}/edit`);

  await page.getByRole("checkbox", { name: "Then to the end of the month" }).click();
  await getField(page, "After the end of the month").fill("10");
  await expect(page.getByText(/an invoice issued today is due on 10 /)).toBeVisible();
  await clickButton(page, "Save");

  await expect(getGroup(page, "Details")).toContainText("30 days, then end of month + 10 days");
});

test("a catalogue without families has no tabs", async ({ page, api }) => {
  await addProduct(api);
  await page.goto((await addCatalogueLink(api)).path);

  await expect(page.getByText("Mug")).toBeVisible();
  await expect(page.getByRole("tab")).toHaveCount(0);
});

test("an issued quote shows its margin", async ({ page, api }) => {
  await page.goto(`/quotes/${(await addSale(api, {}, { kind: "quote" })).id}`);

  await expect(getGroup(page, "Margin at today’s cost")).toContainText("€60.00");
});

test("a credit note gives its effect on the margin, without a share", async ({ page, api }) => {
  const { id } = await addSale(api);
  await page.goto(`/credit-notes/${await addCreditNote(api, id, [{ qty: 2 }])}`);

  await expect(getGroup(page, "Effect on the margin")).toHaveText("Effect on the margin-€12.00");
});

test("too many credited units are refused before the confirmation", async ({ page, api }) => {
  await page.goto(`/invoices/${(await addSale(api)).id}/credit`);
  await getField(page, "Quantity").fill("11");

  await clickButton(page, "Issue the credit note");

  await expect(page.getByText("Only 10 left to credit")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("declining to take reserved stock leaves every order named", async ({ page, api }) => {
  const productId = await addStockedProduct(api, 20);
  for (const dayCount of [1, 2]) {
    await addOrder(api, { deliveryDate: getDate(dayCount), lines: [{ productId, qty: 10 }] });
  }
  const id = await addInvoice(api, [{ productId, qty: 15 }], { shouldIssue: false });
  await page.goto(`/invoices/${id}`);

  await clickButton(page, "Issue the invoice");
  await clickButton(page, "Issue");
  await expect(page.getByRole("dialog")).toContainText(/ORD-0001.+takes 5 .+ORD-0002.+takes 10 /s);
  await clickButton(page, "Cancel");

  await expect(page.getByRole("alert")).toContainText("reserved for ORD-0001, ORD-0002");
});

test("a second payment of a paid invoice becomes a refund due", async ({ page, api }) => {
  const id = await addInvoiceOf(api, "100");
  await addMatchedLine(api, { reference: "INV-0001" });
  const lineId = await addBankLine(api, { reference: "INV-0001" });
  await page.goto(`/bank/${lineId}`);

  await clickButton(page, "Search for what it pays");
  await page.getByRole("dialog").getByLabel("Search").fill("INV-0001");
  await clickOption(page, "already paid");
  await expect(page.getByText("€100.00 more than is due")).toBeVisible();
  await clickButton(page, "Confirm the match");
  await expect.poll(() => api.getBankLine({ id: lineId })).toMatchObject({ status: "matched" });

  await page.goto(`/invoices/${id}`);
  await expect(getGroup(page, "Refund due")).toContainText("€100.00");
});

test("a full round lists the stores left over, and offers to add none", async ({ page, api }) => {
  await addStopOrders(
    api,
    Array.from({ length: 26 }, (_, index) => `Store ${index}`),
  );
  await page.goto(`/rounds/${(await planRound(api)).id}`);

  const leftOver = getGroup(page, "To plan");
  await expect(leftOver).toContainText(/A round holds 25 stops.+Store \d+/);
  await expect(leftOver.getByRole("button")).toHaveCount(0);
});

test("a store that was found closed reads that its order is kept", async ({ page, api }) => {
  const round = await addActiveRound(api);
  await api.endStop(buildStopReport(round, 0, { outcome: "closed" }));
  const [{ storeId, orderId }] = round.stops;
  await page.goto(`${(await addStoreLink(api, storeId)).path}#orders/${orderId}`);

  await expect(page.getByText("Your order is kept for another delivery")).toBeVisible();
});

test("a prepared order says what its invoice would lack", async ({ page, api }) => {
  const { picker, stops } = await addPublishedRound(api);
  const [{ orderId }] = stops;
  await api.validatePick({ token: picker.token, orderId, lines: [] });
  await page.goto(`/orders/${orderId}`);

  await expect(page.getByText("This invoice would lack mandatory details")).toBeVisible();
});

test("on a phone, a stop's menu names its store", async ({ page, api }) => {
  await page.setViewportSize(VIEWPORTS.phone);
  await page.goto(`/rounds/${(await addDraftRound(api, ["Alpha", "Bravo"])).id}`);

  await clickButton(getRow(page, "Bravo"), "More actions");

  await expect(page.getByRole("dialog", { name: "Bravo" })).toBeVisible();
});

test("on a phone, each product gives its threshold once", async ({ page, api }) => {
  await addStockedProduct(api, 50, "1", { name: "Mug", sku: "M", threshold: 300 });
  await addStockedProduct(api, 50, "1", { name: "Pan", sku: "P", threshold: 20 });
  await page.setViewportSize(VIEWPORTS.phone);
  await page.goto("/products");

  await expect(getRow(page, "Mug")).toHaveText("MugM50Below 300");
  await expect(getRow(page, "Pan")).toContainText("Threshold 20");
});

test("without map tiles, the pin's dialog says that a tap is approximate", async ({
  page,
  api,
}) => {
  await page.goto(`/stores/${await addStore(api)}`);

  await clickButton(page, "Place the pin");

  await expect(page.getByRole("dialog")).toContainText("This map has no streets");
});

test("on a phone, the error banner does not cover the field at fault", async ({ page, api }) => {
  const { invoiceId } = await addTwoRateSale(api);
  await page.setViewportSize(VIEWPORTS.phone);
  await page.goto(`/invoices/${invoiceId}/credit`);
  await getField(page, "Quantity").last().fill("24");

  await clickButton(page, "Issue the credit note");

  await expect(page.getByText("Only 23 left to credit")).toBeInViewport();
});
