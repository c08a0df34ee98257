import { expect } from "@playwright/test";
import { addSupplier } from "../../apps/server/test/support/builders";
import { test } from "./support/browser-test";
import { reviewSample } from "./support/document-actions";
import { clickButton, getField } from "./support/page-actions";

test.use({ serviceWorkers: "block" });

test("a file is read again after its reader failed to load", async ({ page, context, api }) => {
  await addSupplier(api);
  await context.route("**/vendor/pdf-reader.js", (route) => route.abort());
  await reviewSample(page, "proforma-yiwu.pdf");
  await expect(page.getByText("The reading could not be completed")).toBeVisible();
  await context.unrouteAll();

  await clickButton(page, "Try again");

  await expect(getField(page, "Reference")).not.toBeEmpty();
});
