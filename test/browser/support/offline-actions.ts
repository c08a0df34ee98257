import { expect, type Page } from "@playwright/test";

/** All that the response cache has stored, as one text. */
export function readStoredResponses(page: Page) {
  return page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    if (!(await indexedDB.databases()).some(({ name }) => name === "responses")) return "";
    const database = await getResult(indexedDB.open("responses"));
    const store = database.transaction("responses").objectStore("responses");
    return (await getResult(store.getAll())).join();
  });
}

/** Opens `path`, and waits until the app's code and working set are on the device. */
export async function prepareDevice(page: Page, path: string) {
  await page.goto(path);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await expect.poll(() => readStoredResponses(page)).toContain("getSupplierDirectory");
}

/** Chromium's offline emulation can lapse during a reload, which would let a queued write out. */
export async function reloadOffline(page: Page) {
  await page.context().route("**/api/**", (route) => route.abort());
  await page.reload();
  await page.context().unroute("**/api/**");
}

export async function reopenOffline(page: Page, path: string) {
  await prepareDevice(page, path);
  await page.context().setOffline(true);
  await reloadOffline(page);
  await expect(page.getByRole("link", { name: "Offline" })).toBeVisible();
}
