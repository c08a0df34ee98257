import { expect } from "@playwright/test";
import { addProduct, addStockedProduct } from "../../apps/server/test/support/builders";
import { startCount } from "../../apps/server/test/support/stock-builders";
import { test, VIEWPORTS } from "./support/browser-test";
import {
  chooseOption,
  clickButton,
  clickOption,
  expectAccessible,
  getField,
  getGroup,
  getRow,
} from "./support/page-actions";

for (const [name, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(name, () => {
    test.use({ viewport });

    test("a family is counted in cartons, reviewed after a reload, and posted", async ({
      page,
      api,
    }) => {
      await addStockedProduct(api, 100, "2", {
        name: "Mug",
        family: "Tableware",
        unitsPerCarton: 24,
      });
      await addStockedProduct(api, 50, "2", { name: "Pan", family: "Cookware" });
      await page.goto("/stock-counts");
      await clickButton(page, "Start a count");
      await chooseOption(page, "Family", "Tableware");
      await expect(getRow(page, "Pan")).toBeHidden();

      await getRow(page, "Mug").click();
      await getField(page, "Cartons of 24").fill("3");
      await getField(page, "Loose units").fill("22");
      await clickButton(page, "Save");
      await expect(page.getByText("1 product counted")).toBeVisible();
      await page.reload();
      await expect(getRow(page, "Mug")).toContainText("3 cartons × 24 + 22 = 94");

      await clickButton(page, "Review the differences");
      await expect(getGroup(page, "Net value")).toContainText("-€12.00");
      await clickButton(page, "Post the count");
      await clickOption(page, "Post the count");

      await expect(page.getByText("Posted on").last()).toBeVisible();
      expect((await api.listProducts({})).items).toMatchObject([{ onHand: 94 }, { onHand: 50 }]);
    });
  });
}

test("a hardware scanner counts product after product without the mouse", async ({ page, api }) => {
  await addStockedProduct(api, 10, "1", { name: "Mug", barcode: "96385074" });
  await addStockedProduct(api, 10, "1", { name: "Pan", barcode: "036000291452" });
  const stockCountId = await startCount(api);
  await page.goto(`/stock-counts/${stockCountId}`);
  await page.getByRole("searchbox").click();

  for (const [barcode, qty] of [
    ["96385074", "7"],
    ["036000291452", "0"],
  ]) {
    await expect(page.getByRole("searchbox")).toBeFocused();
    await page.keyboard.type(`${barcode}\n`);
    await expect(getField(page, "Units")).toBeFocused();
    await page.keyboard.type(`${qty}\n`);
    await expect(page.getByRole("dialog")).toBeHidden();
  }

  expect((await api.listCountLines({ stockCountId })).items).toMatchObject([
    { countedQty: 7 },
    { countedQty: 0 },
  ]);
});

test("a count made without a connection shows at once, and is sent later", async ({
  page,
  context,
  api,
}) => {
  await addStockedProduct(api, 10);
  await page.goto(`/stock-counts/${await startCount(api)}`);
  await getRow(page, "Mug").click();

  await context.setOffline(true);
  await getField(page, "Units").fill("1234");
  await clickButton(page, "Save");
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(getRow(page, "Mug")).toContainText("1,234");

  await context.setOffline(false);
  await expect(page.getByText("1 product counted")).toBeVisible();
});

test("opening stock is entered, then adjusted for breakage", async ({ page, api }) => {
  await page.goto(`/products/${await addProduct(api)}`);
  await clickButton(page, "Enter opening stock");
  await getField(page, "Units").fill("100");
  await getField(page, "Unit cost").fill("2.50");
  await clickButton(page, "Add to stock");

  await clickButton(page, "Adjust the stock");
  await getField(page, "Units").fill("4");
  await expectAccessible(page);
  await clickButton(page, "Remove from stock");

  await expect(getRow(page, "Damaged")).toContainText("-€10.00");
  await expect(getGroup(page, "Stock value")).toContainText("€240.00");
});

test("the restock view starts an import for the usual supplier", async ({ page, api }) => {
  const id = await addStockedProduct(api, 10, "1.25", { threshold: 75, unitsPerCarton: 10 });
  await page.goto("/restock");
  await expect(getRow(page, "Mug")).toContainText("7 cartons");

  await clickButton(page, "Start an import");
  await clickOption(page, "Ningbo Trading");
  await getField(page, "Reference").fill("PI-NEXT");
  await clickButton(page, "Save the import");

  await expect(page.getByRole("heading", { name: "PI-NEXT" })).toBeVisible();
  expect(await api.getProduct({ id })).toMatchObject({ quoted: 70 });
});
