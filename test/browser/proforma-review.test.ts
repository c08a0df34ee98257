import { expect } from "@playwright/test";
import { addProduct, addSupplier } from "../../apps/server/test/support/builders";
import { snapshotCompany } from "../../apps/server/test/support/company-snapshot";
import { test, VIEWPORTS } from "./support/browser-test";
import {
  createFile,
  getLine,
  GLASS_SUPPLIER,
  pasteProforma,
  pickFiles,
  reviewSample,
  saveImport,
} from "./support/document-actions";
import {
  chooseOption,
  clickButton,
  clickOption,
  expectAccessible,
  getField,
  getGroup,
  pickSamples,
} from "./support/page-actions";

const SPOONS = ["SP-1", "Tea spoon", 1850, "DOZ", "4.20", "7770.00", 50];
const BOWLS = ["BW-2", "Nesting bowls", 400, "SET", "3.10", "1240.00", 8];

test("acceptance 2: cancelling the review leaves no import", async ({ page, server, company }) => {
  const before = await snapshotCompany(server, company.id);
  await reviewSample(page, "proforma-yiwu.pdf");
  await expect(getField(page, "Reference")).toHaveValue("HM260383-L");

  await clickButton(page, "Cancel");

  await expect(page.getByRole("heading", { name: "No imports yet" })).toBeVisible();
  expect(await snapshotCompany(server, company.id)).toEqual(before);
});

for (const [device, viewport] of Object.entries(VIEWPORTS)) {
  test(`a changed IBAN shows with its differing characters, on a ${device}`, async ({
    page,
    api,
  }) => {
    await addSupplier(api, GLASS_SUPPLIER);
    await page.setViewportSize(viewport);
    await reviewSample(page, "proforma-changed-iban.pdf");

    await expect(page.getByRole("alert")).toContainText("The bank details have changed");
    await expect(page.getByTestId("bank-difference")).toHaveText([
      "65",
      "12",
      "34",
      "90",
      "99",
      "99",
    ]);
    await expectAccessible(page);
  });
}

test("a failed checksum and a foreign bank add to the mismatch banner", async ({ page, api }) => {
  await addSupplier(api, GLASS_SUPPLIER);
  await reviewSample(page, "proforma-changed-iban.pdf");
  await getField(page, "IBAN or account number").fill("GB00 NWBK 6016 1331 9268 19");

  await expect(page.getByRole("alert")).toContainText(
    /have changed.*United Kingdom.*fails its checksum/,
  );
});

test("a field keeps its position in the document when a line above is removed", async ({
  page,
  api,
}) => {
  await addSupplier(api, GLASS_SUPPLIER);
  await reviewSample(page, "proforma-changed-iban.pdf");
  const highlight = getGroup(page, "Document").getByTestId("source-highlight");
  await getField(getLine(page, 2), "Quantity").focus();
  const position = await highlight.getAttribute("style");

  await clickButton(page, "Remove: Line 1");
  await getField(getLine(page, 2), "Quantity").focus();
  await expect(highlight).not.toHaveAttribute("style", position);
  await getField(getLine(page, 1), "Quantity").focus();
  await expect(highlight).toHaveAttribute("style", position);
});

test("a packing list fills the cartons of a new supplier's proforma", async ({ page, api }) => {
  await reviewSample(page, "proforma-without-packing.xlsx");
  await chooseOption(page, "Country", "Vietnam");
  await clickButton(page, "Remove: Line 1");
  await clickButton(page, "Add a packing list");
  await pickSamples(page, "Choose a file", "packing-list.xlsx");
  await expect(page.getByRole("status")).toHaveText("Packing filled in for 3 lines out of 3");

  const saved = await api.getImport({ id: await saveImport(page) });
  expect(saved.supplierName).toBe("ANJI QINGLAN BAMBOO PRODUCTS CO., LTD");
  expect(saved.lines[0]).toMatchObject({ unitsPerCarton: 48, cartonCm3: 52 * 34 * 36 });
});

test("a packing list gives its pieces to a line priced by the carton", async ({ page, api }) => {
  await pasteProforma(page, await addSupplier(api), [["M-1", "Mug", 50, "CTN", 21.6, 1080, ""]]);
  const rows = ["Item No.,Description,Qty (pcs),Pcs/ctn,Cartons", "M-1,Mug,1800,36,50"];

  await clickButton(page, "Add a packing list");
  await pickFiles(page, createFile("packing.csv", rows.join("\n"), "text/csv"));

  await expect(getLine(page, 1)).toContainText("50 CTN × 36 = 1,800");
});

test("lines that fall short of the printed total raise a banner", async ({ page, api }) => {
  await pasteProforma(page, await addSupplier(api), [
    ["M-1", "Mug", 1000, "PCS", 0.6, 600, 36],
    ["", "Total", "", "", "", 1450, ""],
  ]);
  await expect(page.getByText("Check the document for a missing line")).toBeVisible();
});

test("a new supplier's country is read from its address", async ({ page, api }) => {
  await reviewSample(page, "proforma-yiwu.pdf");
  expect(await api.getImport({ id: await saveImport(page) })).toMatchObject({
    supplierCountry: "CN",
  });
});

test("a line whose figures disagree is marked until it is checked", async ({ page, api }) => {
  const mugs = ["MG-3", "Mug", 500, "PCS", "1.15", "755.00", 50];
  await pasteProforma(page, await addSupplier(api), [SPOONS, BOWLS, mugs]);
  await expect(getLine(page, 3)).toContainText(/USD\s575.00Printed: USD\s755.00/);
  await expect(page.getByText("2 fields to check")).toBeVisible();

  await clickButton(page, "Show me");
  await expect(getField(getLine(page, 3), "Quantity")).toBeFocused();
  await clickButton(page, "It is correct");
  await expect(page.getByRole("img", { name: "To check" })).toHaveCount(1);
  await getField(getLine(page, 3), "Unit price").fill("1.51");
  await expect(page.getByRole("img", { name: "To check" })).toHaveCount(0);
});

test("a set of unknown size cannot be saved", async ({ page, api }) => {
  await pasteProforma(page, await addSupplier(api), [SPOONS, BOWLS]);
  await getField(page, "Reference").fill("PI-1");
  await clickButton(page, "Save the import");

  await expect(getField(getLine(page, 2), "Pieces per unit")).toBeFocused();
  await expect(getLine(page, 2).getByRole("alert")).toHaveText("Required");
});

test("a second scan remembers dozens, sets and prices", async ({ page, api }) => {
  const supplierId = await addSupplier(api);
  await pasteProforma(page, supplierId, [SPOONS, BOWLS]);
  await getField(page, "Reference").fill("PI-1");
  await getField(getLine(page, 2), "Pieces per unit").fill("3");
  await saveImport(page);

  await pasteProforma(page, supplierId, [
    ["SP-1", "Tea spoon", 1000, "", "4.41", "4410.00", 50],
    BOWLS,
  ]);
  await expect(getLine(page, 1)).toContainText("Up 5% since last time");
  await getField(page, "Reference").fill("PI-2");

  expect((await api.getImport({ id: await saveImport(page) })).lines).toMatchObject([
    { sku: "SP-1", qty: 12_000, unitsPerCarton: 600 },
    { sku: "BW-2", qty: 1200, unitsPerCarton: 24 },
  ]);
});

test("a line linked to a product takes its carton volume", async ({ page, api }) => {
  await addProduct(api, { name: "Cuillère", unitsPerCarton: 600, cartonCm3: 21_000 });
  await pasteProforma(page, await addSupplier(api), [SPOONS, BOWLS]);
  await clickButton(getLine(page, 1), "Product, New product");
  await clickOption(page, "Cuillère");

  await expect(getField(getLine(page, 1), "Carton cm³")).toHaveValue("21000");
});

test("saving 200 lines turns to the one that is refused", async ({ page, api }) => {
  const rows = Array.from({ length: 200 }, (_, index) => [
    `IT-${index}`,
    ...(index === 149 ? BOWLS : SPOONS).slice(1),
  ]);
  await pasteProforma(page, await addSupplier(api), rows);
  await getField(page, "Reference").fill("PI-1");
  await clickButton(page, "Save the import");
  await expect(getField(getLine(page, 150), "Pieces per unit")).toBeFocused();

  await clickButton(page, "I stock them whole");
  expect((await api.getImport({ id: await saveImport(page) })).lines).toHaveLength(200);
});

test("a review made while the server is unreachable is queued, then sent to its existing supplier", async ({
  page,
  api,
}) => {
  const supplierId = await addSupplier(api, GLASS_SUPPLIER);
  await page.route("**/api/supplier-directory", (route) => route.abort());
  await page.goto("/imports");
  await expect(page.getByRole("heading", { name: "No imports yet" })).toBeVisible();
  await page.route("**/api/**", (route) => route.abort());
  await clickButton(page, "Scan a proforma");
  await pickSamples(page, "Choose a file", "proforma-changed-iban.pdf");
  await expect(page.getByText("the bank details have not been compared")).toBeVisible();
  await chooseOption(page, "Supplier", "New supplier");
  await chooseOption(page, "Country", "Türkiye");
  await clickButton(page, "Save the import");
  await expect(page.getByText("Kept on this device")).toBeVisible();

  await page.unrouteAll();
  await expect
    .poll(async () => (await api.listImports({})).items)
    .toMatchObject([{ total: "19722.00", supplierId }]);
});

test("the saved proforma opens in the app", async ({ page, api }) => {
  await addSupplier(api, GLASS_SUPPLIER);
  await reviewSample(page, "proforma-changed-iban.pdf");
  await saveImport(page);
  await page.getByRole("button", { name: "proforma-changed-iban.pdf" }).click();

  await expect(page.getByRole("img", { name: "proforma-changed-iban.pdf (1/1)" })).toBeVisible();
});
