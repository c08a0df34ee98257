import { expect } from "@playwright/test";
import {
  acknowledgeDetails,
  addPayableImport,
  CHANGED_BANK,
} from "../../apps/server/test/support/draft-builders";
import { addLogo } from "../../apps/server/test/support/sales-builders";
import { test, VIEWPORTS } from "./support/browser-test";
import { clickButton, getField, getGroup, getRow } from "./support/page-actions";

test("a name given in Settings shows in the team", async ({ page, company }) => {
  await page.goto("/settings");
  await clickButton(page, "Edit your name");
  const dialog = page.getByRole("dialog", { name: "Your name" });
  await getField(dialog, "Name").fill("Claire Morel");
  await clickButton(dialog, "Save");
  await expect(getGroup(page, "Your account")).toContainText("Claire Morel");

  await page.getByRole("link", { name: "Team" }).click();

  await expect(getRow(page, company.email)).toContainText("Claire Morel (you)");
});

test("an acknowledgement shows the owner's name", async ({ page, api }) => {
  await api.setMemberName({ name: "Claire Morel" });
  const id = await addPayableImport(api, { bank: CHANGED_BANK });
  await acknowledgeDetails(api, id, CHANGED_BANK);

  await page.goto(`/imports/${id}`);

  await expect(page.getByRole("main")).toContainText("Claire Morel");
});

test("on a phone, no button of the logo wraps below its preview", async ({ page, api }) => {
  await api.updateLegalDetails({ ...(await api.getCompany({})), logoFileKey: await addLogo(api) });
  await page.setViewportSize(VIEWPORTS.phone);
  await page.goto("/settings/invoices");

  const section = getGroup(page, "Logo");
  const preview = await section.getByRole("img", { name: "Logo" }).boundingBox();
  const buttons = section.getByRole("button");
  await expect(buttons).toHaveCount(2);
  for (const button of await buttons.all()) {
    expect((await button.boundingBox()).y).toBeLessThan(preview.y + preview.height);
  }
});

test("Enter in a field saves the settings", async ({ page, api }) => {
  await page.goto("/settings");
  await getField(page, "Company name").fill("Maison Morel");

  await page.keyboard.press("Enter");

  await expect.poll(() => api.getCompany({})).toMatchObject({ name: "Maison Morel" });
});

test("the list of time zones starts with the company's", async ({ page, api }) => {
  const { timeZone } = await api.getCompany({});
  await page.goto("/settings");

  await clickButton(page, `Time zone, ${timeZone}`);

  const zones = page.getByRole("dialog").getByRole("button", { name: "/" });
  await expect(zones.first()).toHaveText(timeZone);
});
