import { readFile } from "node:fs/promises";
import { getTranslator } from "@iom/core/locales/translator";
import { expect } from "@playwright/test";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";
import { addStore } from "../../apps/server/test/support/builders";
import {
  addCartonProduct,
  addLinkedStore,
  addOrder,
  addSubmittedOrder,
} from "../../apps/server/test/support/order-builders";
import { test, VIEWPORTS } from "./support/browser-test";
import { clickButton, clickOption, getField, getGroup, getRow } from "./support/page-actions";

async function decodeQrCode(png: Buffer) {
  const wasmUrl = new URL(import.meta.resolve("zxing-wasm/reader/zxing_reader.wasm"));
  const overrides = { wasmBinary: await readFile(wasmUrl) };
  await prepareZXingModule({ overrides, fireImmediately: true });
  return (await readBarcodes(png))[0]?.text;
}

for (const [device, language] of [
  ["desktop", "en"],
  ["phone", "fr"],
]) {
  test.describe(`${device}, ${language}`, () => {
    test.use({ viewport: VIEWPORTS[device], locale: language });
    const t = getTranslator(language);

    async function applyToBothOrders(page, label: string) {
      for (const name of ["ORD-0001", "ORD-0002"])
        await page.getByRole("checkbox", { name }).click();
      await clickButton(page.getByRole("toolbar"), label);
      await clickButton(page.getByRole("dialog"), label);
    }

    test("orders arrive live, and are confirmed then invoiced in bulk", async ({ page, api }) => {
      await page.goto("/orders");
      await expect(page.getByText(t("orders.empty"))).toBeVisible();
      const ids = [(await addSubmittedOrder(api)).id, (await addSubmittedOrder(api)).id];

      await applyToBothOrders(page, t("orders.confirm.label"));
      await expect(getRow(page, t("orders.state.confirmed"))).toHaveCount(2);
      await api.handOverOrders({ ids });
      await expect(getRow(page, t("orders.state.delivered"))).toHaveCount(2);
      await applyToBothOrders(page, t("orders.invoice.label"));

      await expect(page.getByText(t("orders.empty"))).toBeVisible();
      expect((await api.listSalesDocs({})).items).toMatchObject([
        { total: "80.64" },
        { total: "80.64" },
      ]);
    });

    test("an order short of stock is reduced, and its remainder becomes a new order", async ({
      page,
      api,
    }) => {
      const { id, productId } = await addSubmittedOrder(api);
      await addOrder(api, { lines: [{ productId, qty: 210 }] });
      await page.goto(`/orders/${id}`);

      await clickButton(page, t("orders.review"));
      await expect(getField(page, t("orders.cartons"))).toHaveValue("1");
      await clickButton(page, t("orders.confirmOrder"));
      await expect(page.getByText(t("orders.ordered", { qty: 48 }), { exact: true })).toBeVisible();
      if (device === "phone") await clickButton(page, t("common.moreActions"));
      await clickButton(page, t("orders.orderRemainder"));

      await expect(page.getByRole("heading", { name: "ORD-0003" })).toBeVisible();
      await expect(page.getByText(t("orders.obstacles.not_available"))).toBeVisible();
    });

    test("an order is typed in cartons for a store that phoned", async ({ page, api }) => {
      const productId = await addCartonProduct(api);
      await page.goto(`/stores/${await addStore(api)}`);
      await clickButton(page, t("orders.new"));
      await clickButton(page, t("sales.addProduct"));
      await clickOption(page, "Mug");
      await getField(page, t("orders.cartons")).fill("3");
      await clickButton(page, t("orders.confirmOrder"));

      await expect(getGroup(page, t("orders.netTotal"))).toContainText(/100[.,]80/);
      expect(await api.getProduct({ id: productId })).toMatchObject({ reserved: 72 });
    });
  });
}

test("a store's QR code holds its link", async ({ page, api }) => {
  const storeId = await addStore(api);
  await page.goto(`/stores/${storeId}`);
  await clickButton(page, "Create the link");
  await clickButton(page, "QR code");

  const png = await page.getByRole("img", { name: "QR code" }).screenshot();

  expect(await decodeQrCode(png)).toBe((await api.getStoreLink({ storeId })).link.url);
});

test("a replaced link is no longer valid", async ({ page, api }) => {
  const { storeId, path, token } = await addLinkedStore(api);
  await page.goto(`/stores/${storeId}`);
  await clickButton(page, "Replace");
  await clickButton(page.getByRole("dialog"), "Replace");
  await expect(getGroup(page, "Ordering link")).not.toContainText(token);

  await page.goto(path);
  await expect(page.getByText("Link no longer valid")).toBeVisible();
});
