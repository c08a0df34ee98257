import { rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createCanvas } from "@napi-rs/canvas";
import { expect } from "@playwright/test";
import { addProduct } from "../../apps/server/test/support/builders";
import { getChromiumOptions } from "../../dev/chromium";
import { test, VIEWPORTS } from "./support/browser-test";
import { clickButton, getField } from "./support/page-actions";

const BARCODE = "96385074";

/** Its EAN-8 modules: a guard, four digits, a guard, four digits and a guard. */
const MODULES = "101 0001011 0101111 0111101 0110111 01010 1001110 1110010 1000100 1011100 101";
const MODULE_WIDTH_PX = 5;

const VIDEO_PATH = join(tmpdir(), `iom-barcode-${process.pid}.mjpeg`);

const chromiumOptions = getChromiumOptions();

// Chromium plays the file as its camera.
test.use({
  viewport: VIEWPORTS.phone,
  launchOptions: {
    ...chromiumOptions,
    args: [
      ...chromiumOptions.args,
      "--use-fake-device-for-media-stream",
      `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
    ],
  },
});

test.beforeAll(() => {
  const canvas = createCanvas(640, 480);
  const context = canvas.getContext("2d");
  context.fillStyle = "white";
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = "black";
  for (const { index } of MODULES.replaceAll(" ", "").matchAll(/1/g)) {
    context.fillRect(150 + index * MODULE_WIDTH_PX, 140, MODULE_WIDTH_PX, 200);
  }
  writeFileSync(VIDEO_PATH, canvas.encodeSync("jpeg"));
});

test.afterAll(() => rmSync(VIDEO_PATH));

test("the camera reads a barcode, with a decoder served by the app", async ({
  page,
  context,
  api,
  server,
}) => {
  await addProduct(api, { barcode: BARCODE });
  await context.grantPermissions(["camera"]);
  const origins = new Set();
  page.on("request", (request) => origins.add(new URL(request.url()).origin));
  await page.goto("/products");

  await clickButton(page, "Scan a barcode");

  await expect(page.getByRole("heading", { name: "Mug" })).toBeVisible();
  expect([...origins]).toEqual([server.url]);
});

test("with the camera denied, the code is typed", async ({ page, context, api }) => {
  await addProduct(api, { barcode: BARCODE });
  await context.grantPermissions([]);
  await page.goto("/products");

  await clickButton(page, "Scan a barcode");
  await expect(page.getByText("The camera cannot be used")).toBeVisible();
  await getField(page, "Or type the code").fill(BARCODE);
  await page.keyboard.press("Enter");

  await expect(page.getByRole("heading", { name: "Mug" })).toBeVisible();
});
