import { expect } from "@playwright/test";
import { addFile, addImport } from "../../apps/server/test/support/builders";
import { test } from "./support/browser-test";
import { readSample } from "./support/document-actions";
import {
  clickButton,
  expectAccessible,
  getField,
  getGroup,
  pickSamples,
} from "./support/page-actions";

const RECOGNITION_TIMEOUT_MS = 120_000;

test("acceptance 3: a confirmed photo of a bill of lading fills the container", async ({
  page,
  api,
}) => {
  const id = await addImport(api);
  await page.goto(`/imports/${id}`);
  await page.getByRole("button", { name: "Scan a bill of lading" }).click();
  await pickSamples(page, "Choose a file", "bill-of-lading.jpg");
  await expect(getField(page, "Container number")).toHaveValue("LVMU4827160", {
    timeout: RECOGNITION_TIMEOUT_MS,
  });
  await expectAccessible(page);
  await clickButton(page, "Confirm");
  await expect(page.getByRole("status")).toHaveText("Container filled in");

  const { status, containers } = await api.getImport({ id });
  expect(status).toBe("shipped");
  expect(await api.getContainer({ id: containers[0].id })).toMatchObject({
    number: "LVMU4827160",
    vesselName: "MERIDIAN AEGEAN",
    vesselImo: null,
    portLoading: "GEMLIK",
    portDischarge: "MARSEILLE",
    etd: "2027-02-15",
    eta: "2027-02-24",
    typedEta: null,
  });
});

test("the person chooses which of several containers holds the import", async ({ page, api }) => {
  const id = await addImport(api, { ref: "PI-1" });
  await page.goto(`/imports/${id}`);
  await page.getByRole("button", { name: "Scan a bill of lading" }).click();
  await clickButton(page, "Type it by hand");
  await getField(page, "Container number").fill("LVMU4827160");
  await clickButton(page, "Add a container");
  const second = getGroup(page, "Container 2");
  await getField(second, "Container number").fill("msku 123456-0");
  await expect(second).toContainText("The check digit does not match");
  await second.getByRole("checkbox", { name: "Holds PI-1" }).click();
  await clickButton(page, "Confirm");

  await expect(page.getByRole("status")).toHaveText("2 containers filled in");
  expect((await api.getImport({ id })).containers).toMatchObject([{ number: "MSKU1234560" }]);
});

test("the stored photo opens from the container's page", async ({ page, api }) => {
  const name = "bill-of-lading.jpg";
  const fileKey = await addFile(api, {
    kind: "shipping_document",
    name,
    bytes: await readSample(name),
  });
  const { id } = await api.applyBillOfLading({ fileKey, containers: [{ number: "LVMU4827160" }] });
  await page.goto(`/containers/${id}`);
  await page.getByRole("button", { name }).click();

  await expect(page.getByRole("dialog", { name }).locator("img")).toBeVisible();
});
