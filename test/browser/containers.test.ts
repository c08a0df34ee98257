import { expect } from "@playwright/test";
import { addContainer, addImport } from "../../apps/server/test/support/builders";
import { test } from "./support/browser-test";
import { clickButton, clickOption, getField, getGroup, getRow } from "./support/page-actions";

test("acceptance 5: a shared container's costs are split by volume", async ({ page, api }) => {
  const packing = { unitsPerCarton: 10, cartonCm3: 100_000 };
  await addImport(api, { ref: "ORDER-A", lines: [{ ...packing, pricedQty: "1000" }] });
  await addImport(api, { ref: "ORDER-B", lines: [{ ...packing, pricedQty: "3000" }] });
  await page.goto(`/containers/${await addContainer(api, [])}`);

  for (const ref of ["ORDER-A", "ORDER-B"]) {
    await clickButton(page, "Add an import");
    await clickOption(page, ref);
  }
  await clickButton(page, "Add a cost");
  await getField(page, "Amount").fill("4,000");
  await clickButton(page, "Save");

  const orders = getGroup(page, "Imports");
  await expect(getRow(orders, "ORDER-A").getByRole("cell")).toContainText(["10 m³", "€1,000.00"]);
  await expect(getRow(orders, "ORDER-B").getByRole("cell")).toContainText(["30 m³", "€3,000.00"]);
});

test("a container's load is a share of its usable volume", async ({ page, api }) => {
  const lines = [{ pricedQty: "140", unitsPerCarton: 1, cartonCm3: 100_000 }];
  await page.goto(`/containers/${await addContainer(api, [await addImport(api, { lines })])}`);
  await expect(page.getByText("14 m³: about 50% of a 20′ container")).toBeVisible();
});

test("a picker tells two voyages of one container number apart", async ({ page, api }) => {
  await addContainer(api, [], { number: "MSKU1234565", typedEta: "2031-03-04" });
  await addContainer(api, [], { number: "MSKU1234565", typedEta: "2031-08-05" });
  await page.goto(`/imports/${await addImport(api)}`);

  await clickButton(page, "Put in a container");

  await expect(page.getByRole("button", { name: /^MSKU1234565.*4 Mar 2031$/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /^MSKU1234565.*5 Aug 2031$/ })).toBeVisible();
});

test("a container created from a split warns of a wrong check digit", async ({ page, api }) => {
  await page.goto(`/imports/${await addImport(api)}/split`);
  await clickButton(page, /^Move to/);
  await clickButton(page, "New container");

  await getField(page, "Container number").fill("MSKU1234560");

  await expect(page.getByText("The check digit does not match")).toBeVisible();
});
