import { loadImage } from "@napi-rs/canvas";
import { expect } from "@playwright/test";
import { addProduct, addStockedProduct } from "../../apps/server/test/support/builders";
import { addPriceList } from "../../apps/server/test/support/stock-builders";
import { test } from "./support/browser-test";
import {
  clickButton,
  clickOption,
  expectAccessible,
  getField,
  getRow,
  pickSamples,
} from "./support/page-actions";

test("a product's photo is reduced on the device, with a thumbnail", async ({ page, api }) => {
  const id = await addProduct(api);
  await page.goto(`/products/${id}/edit`);
  await pickSamples(page, "Choose a photo", "bill-of-lading.jpg");
  await expect(page.getByRole("img", { name: "Product photo" })).toBeVisible();
  await clickButton(page, "Save");
  await expect(page.getByRole("heading", { name: "Mug" })).toBeVisible();

  const { photoFileKey, thumbnailFileKey } = await api.getProduct({ id });
  const lengths = [];
  for (const key of [photoFileKey, thumbnailFileKey]) {
    const { width, height } = await loadImage((await api.downloadFile({ key })).bytes);
    lengths.push(Math.max(width, height));
  }
  expect(lengths).toEqual([1400, 400]);
});

test("selected products move to an existing family at once", async ({ page, api }) => {
  for (const name of ["Bowl", "Mug", "Pan"]) await addProduct(api, { name });
  await addProduct(api, { name: "Plate", family: "Tableware" });
  await page.goto("/products");

  for (const name of ["Bowl", "Mug"]) await page.getByRole("checkbox", { name }).click();
  await expectAccessible(page);
  await clickButton(page.getByRole("toolbar", { name: "2 selected" }), "Edit");
  await clickOption(page, "Family");
  await clickOption(page, "Tableware");
  await clickButton(page, "Save");

  await expect(getRow(page, "Tableware")).toContainText(["Bowl", "Mug", "Plate"]);
  await expect(getRow(page, "Pan")).not.toContainText("Tableware");
});

test("a row that the search hides is not part of the selection", async ({ page, api }) => {
  for (const name of ["Bowl", "Mug"]) await addProduct(api, { name });
  await page.goto("/products");
  await page.getByRole("checkbox", { name: "Select all" }).click();
  await page.getByRole("searchbox").fill("mug");
  await clickButton(page.getByRole("toolbar", { name: "1 selected" }), "Archive");

  await expect(page.getByText("1 product changed")).toBeVisible();
  expect((await api.listProducts({})).items).toMatchObject([{ name: "Bowl" }]);
});

test("a fixed price shows its margin while it is typed, then in the list", async ({
  page,
  api,
}) => {
  await addStockedProduct(api, 10, "4");
  await page.goto(`/price-lists/${await addPriceList(api, "25")}`);
  await expect(getRow(page, "Mug")).toContainText("€5.00");

  await getRow(page, "Mug").click();
  await getField(page, "Fixed price").fill("6.40");
  await expect(page.getByRole("dialog")).toContainText("37.5%");
  await clickButton(page, "Save");

  await expect(getRow(page, "Mug").getByRole("cell")).toContainText([
    "Fixed price",
    "€6.40",
    "€2.40",
  ]);
});
