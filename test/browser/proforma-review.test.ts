import { expect } from "@playwright/test";
import { snapshotCompany } from "../../apps/server/test/support/company-snapshot";
import { test } from "./support/browser-test";
import { clickButton, getField, pickSamples } from "./support/page-actions";

test("acceptance 2: cancelling the review leaves no import", async ({ page, server, company }) => {
  const before = await snapshotCompany(server, company.id);
  await page.goto("/imports");
  await clickButton(page, "Scan a proforma");
  await pickSamples(page, "Choose a file", "proforma-yiwu.pdf");
  await expect(getField(page, "Reference")).toHaveValue("HM260383-L");

  await clickButton(page, "Cancel");

  await expect(page.getByRole("heading", { name: "No imports yet" })).toBeVisible();
  expect(await snapshotCompany(server, company.id)).toEqual(before);
});
