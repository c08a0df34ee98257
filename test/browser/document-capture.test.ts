import { PDFDocument } from "@cantoo/pdf-lib";
import { LIMITS } from "@iom/core/limits";
import { expect } from "@playwright/test";
import { addSupplier } from "../../apps/server/test/support/builders";
import { test } from "./support/browser-test";
import { createFile, pickFiles, readSample, saveImport } from "./support/document-actions";
import { chooseFiles, clickButton, getField, pickSamples } from "./support/page-actions";

async function createPdf(pageCount: number, userPassword?: string) {
  const pdf = await PDFDocument.create();
  for (let index = 0; index < pageCount; index++)
    pdf.addPage().drawText("Minutes of the annual general meeting of the allotment society", {
      size: 12,
      y: 700,
    });
  if (userPassword) pdf.encrypt({ userPassword, ownerPassword: userPassword });
  return pdf.save();
}

const FAILURES = {
  "This file could not be read": () => "%PDF-1.7 and nothing else",
  "This file is protected by a password": () => createPdf(1, "secret"),
  "This file is too large": () => new Uint8Array(LIMITS.fileBytes + 1),
  "This document has too many pages": () => createPdf(LIMITS.documentPageCount + 1),
  "This type of file cannot be read": () => new Uint8Array([0, 1, 2, 3]),
  "This looks like a packing list": () => readSample("packing-list.xlsx"),
  "This document was not recognised": () => createPdf(1),
};

async function typeAndSave(page) {
  const values = { Reference: "PI-1", Description: "Mug", Quantity: "10", "Unit price": "2" };
  for (const [label, value] of Object.entries(values)) await getField(page, label).fill(value);
  return saveImport(page);
}

test.beforeEach(async ({ page, api }) => {
  await page.goto(`/imports/new?supplierId=${await addSupplier(api)}`);
});

for (const [message, createContent] of Object.entries(FAILURES)) {
  test(`"${message}" comes with empty fields and a retry`, async ({ page }) => {
    await pickFiles(page, createFile("proforma.pdf", await createContent()));
    await expect(page.getByRole("note")).toContainText(message);
    await expect(getField(page, "Description")).toBeEmpty();

    await clickButton(page, "Try another file");
    await expect(page.getByRole("button", { name: "Choose a file" })).toBeVisible();
  });
}

test("a document of another kind can be read anyway", async ({ page }) => {
  await pickSamples(page, "Choose a file", "packing-list.xlsx");
  await clickButton(page, "Read it anyway");
  await expect(getField(page, "Code").first()).toHaveValue("QB-7101");
});

test("a file that could not be read is still attached", async ({ page, api }) => {
  await pickFiles(page, createFile("locked.pdf", await createPdf(1, "secret")));
  const saved = await api.getImport({ id: await typeAndSave(page) });
  expect(saved.proformaFile).toMatchObject({ name: "locked.pdf" });
});

test("a dropped file is read", async ({ page }) => {
  const bytes = [...(await readSample("proforma-changed-iban.pdf"))];
  const dataTransfer = await page.evaluateHandle((content) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([new Uint8Array(content)], "proforma.pdf"));
    return transfer;
  }, bytes);
  await page.getByText("Drop it here").dispatchEvent("drop", { dataTransfer });

  await expect(getField(page, "Reference")).toHaveValue("ACS-2027-0148");
});

test("another file can be read after a cancelled one", async ({ page }) => {
  await pickSamples(page, "Choose a file", "bill-of-lading.jpg");
  await expect(page.getByRole("progressbar", { name: "Reading the document" })).toBeVisible();
  await clickButton(page, "Cancel");
  await pickSamples(page, "Choose a file", "proforma-changed-iban.pdf");

  await expect(getField(page, "Reference")).toHaveValue("ACS-2027-0148");
});

test("several photos are stored as one PDF", async ({ page, api }) => {
  const photo = createFile(
    "page.jpg",
    await page.screenshot({ type: "jpeg", clip: { x: 600, y: 700, width: 150, height: 200 } }),
    "image/jpeg",
  );
  for (const buttonName of ["Take a photo", "Add a page"]) {
    await chooseFiles(page, buttonName, [photo]);
  }
  await clickButton(page, "Read these 2 pages");

  const { proformaFile } = await api.getImport({ id: await typeAndSave(page) });
  const { bytes } = await api.downloadFile(proformaFile);
  expect((await PDFDocument.load(bytes)).getPageCount()).toBe(2);
});
