import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { serveWebApp } from "@iom/server/http/serve-web-app";
import { expect } from "@playwright/test";
import { addInvoice, addStockedProduct } from "../../apps/server/test/support/builders";
import { addCatalogueLink } from "../../apps/server/test/support/stock-builders";
import { startTestServer } from "../../apps/server/test/support/test-server";
import { test as baseTest, WEB_ROOT } from "./support/browser-test";
import { prepareDevice } from "./support/offline-actions";
import { clickButton } from "./support/page-actions";

/** Serves a copy of the build, which a test can replace with another release. */
const test = baseTest.extend({
  server: [
    async ({ mapTiles }, provide) => {
      const root = await mkdtemp(join(tmpdir(), "iom-release-"));
      await cp(WEB_ROOT, root, { recursive: true, filter: (path) => !/\.(br|onnx)$/.test(path) });
      const server = await startTestServer(serveWebApp(root), mapTiles);
      await provide({ ...server, root });
      await server.stop();
      await rm(root, { recursive: true });
    },
    { scope: "worker" },
  ],
});

async function replaceText(path: string, pattern: RegExp, text: string) {
  await writeFile(path, (await readFile(path, "utf8")).replace(pattern, text));
}

async function publishRelease(root: string, name: string) {
  await replaceText(join(root, "index.html"), /<body.*?>/, `<body data-release="${name}">`);
  const revisionPattern = /(?<=url:"index\.html",revision:")[^"]+/;
  await replaceText(join(root, "back-office-worker.js"), revisionPattern, name);
}

test("a new release is offered, and takes over when it is accepted", async ({
  page,
  server,
  company,
}) => {
  await prepareDevice(page, "/");
  await publishRelease(server.root, company.id);
  await page.reload();
  await expect(page.getByText("A new version is ready")).toBeVisible();
  await expect(page.locator("body")).not.toHaveAttribute("data-release", company.id);

  await clickButton(page, "Reload");

  await expect(page.locator("body")).toHaveAttribute("data-release", company.id);
});

test("a lazy chunk that the server no longer has offers the new release", async ({ page, api }) => {
  await addInvoice(api, [{ productId: await addStockedProduct(api, 5), qty: 1, unitPrice: "2" }]);
  await page.route("**/LoadSkiaWeb-*.js", (route) => route.fulfill({ status: 404 }));
  await page.goto("/margins");
  await expect(page.getByText("A new version is ready")).toBeVisible();
});

test("the service worker never answers for the API", async ({ page, context, company }) => {
  await prepareDevice(page, "/");
  expect(await (await page.goto("/api/company")).json()).toMatchObject({ id: company.id });
  await context.setOffline(true);
  await expect(page.reload()).rejects.toThrow("ERR_INTERNET_DISCONNECTED");
});

test("a link opens its portal on a device that stores the back office", async ({ page, api }) => {
  await prepareDevice(page, "/");
  const response = await page.goto((await addCatalogueLink(api)).path);
  expect(await response.text()).toBe(await readFile(join(WEB_ROOT, "portal.html"), "utf8"));
});
