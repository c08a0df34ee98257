import { expect } from "@playwright/test";
import { addContainer, addCost, addImport, getDate } from "../../apps/server/test/support/builders";
import { addDraft, addPayableImport } from "../../apps/server/test/support/draft-builders";
import { addOrder } from "../../apps/server/test/support/order-builders";
import { addActiveRound, buildStopReport } from "../../apps/server/test/support/round-builders";
import { test, VIEWPORTS } from "./support/browser-test";
import { clickButton, getField, getGroup, getRow } from "./support/page-actions";

test.use({ viewport: VIEWPORTS.phone });

test("a payment draft records its own payment", async ({ page, api }) => {
  const importId = await addPayableImport(api);
  await page.goto(`/payment-drafts/${await addDraft(api, importId, { amount: "20" })}`);

  await clickButton(page, "I have made this transfer");
  await clickButton(page, "Save");

  await expect(page.getByRole("button", { name: "Open the import" })).toBeVisible();
  expect(await api.getImportBalance({ id: importId })).toMatchObject({ balance: "80.00" });
});

test("a container's next cost is of the first type that it lacks", async ({ page, api }) => {
  const containerId = await addContainer(api, [await addImport(api)]);
  await addCost(api, containerId, "2000", { type: "freight" });
  await page.goto(`/containers/${containerId}`);

  await clickButton(page, "Add a cost");

  await expect(page.getByRole("dialog").getByRole("button", { name: "Forwarder" })).toBeVisible();
});

test("damaged and missing units come off the good ones", async ({ page, api }) => {
  const id = await addImport(api, { lines: [{ pricedQty: "100" }] });
  await page.goto(`/imports/${id}/receive`);

  await getField(page, "Damaged").fill("24");
  await getField(page, "Missing").fill("6");

  await expect(getField(page, "Good")).toHaveValue("70");
});

test("a typed good quantity stays, with the rest still to come", async ({ page, api }) => {
  const id = await addImport(api, { lines: [{ pricedQty: "100" }] });
  await page.goto(`/imports/${id}/receive`);

  await getField(page, "Good").fill("50");
  await getField(page, "Damaged").fill("4");
  await clickButton(page, "Add to stock");

  await expect.poll(() => api.listLots({ importId: id })).toMatchObject([{ outstandingQty: 46 }]);
});

test("a confirmed order leads to the planning of its day", async ({ page, api }) => {
  await page.goto(`/orders/${await addOrder(api, { deliveryDate: getDate(3) })}`);

  await clickButton(page, "Go to its round");

  await expect(getGroup(page, "To plan")).toContainText("Corner Shop");
});

test("a refused order says so, and leads to a new date, then to its round", async ({
  page,
  api,
}) => {
  const round = await addActiveRound(api, ["Alpha"]);
  const refusal = { outcome: "refused", signerName: null, signature: null };
  await api.endStop(buildStopReport(round, 0, refusal));
  await page.goto(`/orders/${round.stops[0].orderId}`);
  await expect(page.getByRole("note")).toContainText("RefusedIt was not delivered.");

  await clickButton(page, "Set the date");
  await page.getByRole("dialog").getByRole("textbox").fill(getDate(9));
  await clickButton(page, "Save");
  await clickButton(page, "Go to its round");

  await expect(getGroup(page, "To plan")).toContainText("Alpha");
});

test("a day with nothing to deliver leads to the next one that has", async ({ page, api }) => {
  await addOrder(api, { deliveryDate: getDate(3) });
  await page.goto("/rounds");

  await clickButton(page, /^Next deliveries/);

  await expect(getGroup(page, "To plan")).toContainText("Corner Shop");
});

test("a finished round leads to its order's invoice", async ({ page, api }) => {
  const round = await addActiveRound(api);
  await api.endStop(buildStopReport(round, 0));
  await page.goto(`/rounds/${round.id}`);

  await clickButton(page, "Orders to invoice");
  await getRow(page, "ORD-0001").getByRole("link").click();
  await clickButton(page, "Invoice");
  await clickButton(page.getByRole("dialog"), "Invoice");
  await clickButton(page, "Open the invoice");

  await expect(page.getByRole("heading", { name: "INV-0001" })).toBeVisible();
});

test("the invoice details start from the depot and the SIRET", async ({ page, api }) => {
  const depotAddress = "12 rue des Docks, 93300 Aubervilliers";
  await api.updateCompany({ ...(await api.getCompany({})), depotAddress });
  await page.goto("/settings/invoices");

  await getField(page, "SIRET").fill("732 829 320 00074");
  await clickButton(page, "Save");

  await expect
    .poll(() => api.getCompany({}))
    .toMatchObject({ street: "12 rue des Docks", postalCode: "93300", vatNumber: "FR44732829320" });
});
