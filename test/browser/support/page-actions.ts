import { fileURLToPath } from "node:url";
import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Locator, type Page } from "@playwright/test";

type Scope = Page | Locator;

export function clickButton(scope: Scope, name: string | RegExp) {
  return scope.getByRole("button", { name, exact: true }).click();
}

export function getField(scope: Scope, label: string) {
  return scope.getByRole("textbox", { name: label, exact: true });
}

/** A section, a key figure or a line of a line editor. */
export function getGroup(scope: Scope, name: string) {
  return scope.getByRole("group", { name, exact: true });
}

/** A table row on wide screens, a list item on phones. */
export function getRow(scope: Scope, text: string) {
  return scope.getByRole("row").or(scope.getByRole("listitem")).filter({ hasText: text });
}

export function clickOption(page: Page, option: string) {
  return page.getByRole("dialog").last().getByRole("button", { name: option }).click();
}

export async function chooseOption(page: Page, label: string, option: string) {
  await page.getByRole("button", { name: `${label}, ` }).click();
  await page.getByRole("dialog", { name: label }).getByRole("button", { name: option }).click();
}

/** Clicks the button that opens the file chooser. Each of `files` is a path or a file in memory. */
export async function chooseFiles(page: Page, buttonName: string, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    clickButton(page, buttonName),
  ]);
  await chooser.setFiles(files);
}

export function pickSamples(page: Page, buttonName: string, ...fileNames: string[]) {
  const paths = fileNames.map((name) =>
    fileURLToPath(new URL(`../../../dev/samples/${name}`, import.meta.url)),
  );
  return chooseFiles(page, buttonName, paths);
}

/** The id in the first link of the list on screen. */
export async function readFirstId(page: Page, section: string) {
  const links = page.getByRole("main").locator(`a[href^="/${section}/"]`);
  return (await links.first().getAttribute("href"))?.split("/")[2];
}

export async function expectAccessible(page: Page) {
  const tags = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
  const { violations } = await new AxeBuilder({ page }).withTags(tags).analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}`),
  );
  expect.soft(findings, page.url()).toEqual([]);
}

/** The bytes that opening `path` takes on the wire, in kB. */
export async function measureFirstLoad(page: Page, path: string) {
  await page.goto(path);
  await expect(page.getByRole("heading", { level: 1 })).toBeVisible();
  await page.waitForLoadState("networkidle");
  const sizes = await page.evaluate(() =>
    performance.getEntries().map((entry) => entry.transferSize ?? 0),
  );
  return sizes.reduce((total, size) => total + size) / 1000;
}
