import { backOfficeMessages } from "@iom/core/locales/back-office-messages";
import { messages } from "@iom/core/locales/messages";
import { shellMessages } from "@iom/core/locales/shell-messages";
import { expect } from "@playwright/test";
import { addStockedProduct, addSupplier } from "../../apps/server/test/support/builders";
import { test } from "./support/browser-test";
import { clickButton, measureFirstLoad } from "./support/page-actions";

const SCREENS_CHUNK_URL = "**/screens-*.js";

test("Home opens on under 550 kB, without the other screens", async ({ page, api }) => {
  await addStockedProduct(api, 5);
  await page.route(SCREENS_CHUNK_URL, (route) => route.abort());
  expect(await measureFirstLoad(page, "/")).toBeLessThan(550);
  await expect(page.getByText("Stock value")).toBeVisible();
});

test("a failed download of the other screens can be retried", async ({ page, api }) => {
  await addSupplier(api, { name: "Ningbo Trading" });
  await page.route(SCREENS_CHUNK_URL, (route) => route.abort());
  await page.goto("/suppliers", { waitUntil: "networkidle" });
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();

  await page.unroute(SCREENS_CHUNK_URL);
  await clickButton(page, "Try again");

  await expect(page.getByText("Ningbo Trading")).toBeVisible();
});

function listUsedFeatures(code: string): string[] {
  return Object.keys(messages).filter((name) => new RegExp(`["'\`]${name}\\.`).test(code));
}

test("the code of the first load uses no text outside shellMessages", async ({ request }) => {
  const readText = async (path: string) => (await request.get(path)).text();
  const scriptPaths = (await readText("/")).match(/\/_expo\/[^"]+\.js/g);
  const code = (await Promise.all(scriptPaths.map(readText))).join();

  expect(new Set(listUsedFeatures(code))).toEqual(new Set(Object.keys(shellMessages)));
});

test("the other screens use no text outside backOfficeMessages", async ({ page }) => {
  const [response] = await Promise.all([page.waitForResponse(SCREENS_CHUNK_URL), page.goto("/")]);

  const usedFeatures = listUsedFeatures(await response.text());

  expect(usedFeatures).toContain("verdicts");
  expect(usedFeatures.filter((name) => !(name in backOfficeMessages))).toEqual([]);
});
