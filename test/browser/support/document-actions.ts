import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { chooseFiles, clickButton, getGroup, pickSamples } from "./page-actions";

/** The supplier of `proforma-changed-iban.pdf`, with its usual IBAN. */
export const GLASS_SUPPLIER = {
  name: "Anadolu Cam",
  country: "TR",
  currency: "EUR",
  account: { accountNumber: "TR650006200041700009071234" },
};

export function createFile(
  name: string,
  content: string | Uint8Array,
  mimeType = "application/pdf",
) {
  return { name, mimeType, buffer: Buffer.from(content) };
}

export function readSample(name: string) {
  return readFile(new URL(`../../../dev/samples/${name}`, import.meta.url));
}

export async function pickFiles(page: Page, ...files: ReturnType<typeof createFile>[]) {
  await chooseFiles(page, "Choose a file", files);
}

export async function captureDownload(page: Page, startDownload: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent("download"), startDownload()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export async function reviewSample(page: Page, name: string) {
  await page.goto("/imports");
  await clickButton(page, "Scan a proforma");
  await pickSamples(page, "Choose a file", name);
}

/** Starts a review from rows of code, description, quantity, unit, price, amount and pack size. */
export async function pasteProforma(page: Page, supplierId: string, rows: (string | number)[][]) {
  const header = ["Item No.", "Description", "Quantity", "Unit", "Unit price", "Amount", "Qty/ctn"];
  const text = [header, ...rows].map((row) => row.join("\t")).join("\n");
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.goto(`/imports/new?supplierId=${supplierId}`);
  await page.evaluate(`navigator.clipboard.writeText(${JSON.stringify(text)})`);
  await clickButton(page, "Paste rows");
}

export function getLine(page: Page, number: number) {
  return getGroup(page, `Line ${number}`);
}

/** Saves the review, and returns the new import's id. */
export async function saveImport(page: Page) {
  await clickButton(page, "Save the import");
  await page.waitForURL(/imports\/[\da-f-]{36}$/);
  return page.url().slice(-36);
}
