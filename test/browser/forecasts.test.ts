import { expect } from "@playwright/test";
import { addStockedProduct, getDate } from "../../apps/server/test/support/builders";
import { addShipment } from "../../apps/server/test/support/forecast-builders";
import { test } from "./support/browser-test";
import { clickButton, getField, getGroup, getRow } from "./support/page-actions";

async function saveDialog(page, buttonName = "Save") {
  await clickButton(page, buttonName);
  await expect(page.getByRole("dialog")).toBeHidden();
}

test("a container in port counts its charge until it leaves", async ({ page, api }) => {
  const { id } = await addShipment(api, { arrivedOn: getDate(-9) });
  await page.goto(`/containers/${id}`);
  const countdown = page.getByRole("group", { name: "Port countdown" });

  await clickButton(page, /^Last free day/);
  await getField(page, "Free days").fill("7");
  await getField(page, "Each day beyond").fill("85.50");
  await saveDialog(page);
  await expect(countdown).toContainText("3 days over");
  await expect(getGroup(page, "Estimated so far")).toContainText("€256.50");

  await clickButton(page, /^Left the port/);
  await page.getByLabel("Day it left the port").fill(getDate(-1));
  await saveDialog(page);
  await expect(getGroup(page, "Estimated charge")).toContainText("€171.00");
});

test("the steps done on a container leave the home screen's summary", async ({ page, api }) => {
  const { id } = await addShipment(api, { typedEta: getDate(5) });
  await page.goto(`/containers/${id}`);

  await page.getByRole("checkbox", { name: "Papers sent to the broker" }).click();
  await clickButton(page, /^Telex released/);
  await saveDialog(page, "Mark as reached");
  await clickButton(page, /^Haulier booked/);
  await page.getByLabel("Pickup day").fill(getDate(7));
  await saveDialog(page);

  await page.goto("/");
  await expect(page.getByRole("group", { name: "Port countdown" })).toContainText(
    "To do: balance.",
  );
});

test("typed sales and a typed lead time give a new product its order-by date", async ({
  page,
  api,
}) => {
  await page.goto(`/products/${await addStockedProduct(api, 600)}`);
  await clickButton(page, /^Sales a month/);
  await getField(page, "Units expected a month").fill("300");
  await saveDialog(page);
  await expect(page.getByRole("group", { name: "Order by" })).toContainText("No lead time");

  await clickButton(page, /^Lead time/);
  await getField(page, "Lead time in days").fill("45");
  await saveDialog(page);

  await page.goto("/restock");
  await expect(getRow(page, "Mug")).toContainText("In 15 days");
});

test("the lowest week unfolds into the import that causes it", async ({ page, api }) => {
  await addShipment(
    api,
    { typedEta: getDate(20) },
    { ref: "PI-77", lines: [{ pricedQty: "10000" }] },
  );
  await page.goto("/");
  await page.getByRole("link", { name: /^Lowest cash/ }).click();
  await clickButton(page, "Enter your balance");
  await getField(page, "Balance of all your accounts").fill("7500");
  await saveDialog(page);

  const lowestWeek = page.getByRole("button", { name: /Lowest/ });
  await expect(lowestWeek).toContainText("-€2,500.00");
  await lowestWeek.click();
  await clickButton(page, /^Balance PI-77/);
  await expect(page.getByRole("heading", { name: "PI-77" })).toBeVisible();
});
