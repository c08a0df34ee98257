import { expect } from "@playwright/test";
import { test } from "./support/browser-test";
import { clickButton, getGroup } from "./support/page-actions";

test("signing out revokes the session", async ({ page, api }) => {
  await page.goto("/settings");

  await clickButton(page, "Sign out");

  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
  await expect(api.getSession({})).rejects.toMatchObject({ code: "unauthenticated" });
});

test("a revoked session returns to sign-in at the next request", async ({ page, api }) => {
  await page.goto("/stores");
  await expect(page.getByRole("heading", { name: "No stores yet" })).toBeVisible();
  await api.signOut({});

  await page.getByRole("link", { name: "Suppliers" }).click();

  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
});

for (const action of ["Sign it out", "Sign out all other devices"]) {
  test(`"${action}" revokes the other device's session`, async ({ page, server, company }) => {
    const otherDevice = await server.signIn(company.email);
    await page.goto("/settings");
    const devices = getGroup(page, "Signed-in devices");

    await clickButton(devices, action);

    await expect(devices.getByRole("button")).toHaveCount(0);
    await expect(devices).toContainText("This device");
    await expect(otherDevice.api.getSession({})).rejects.toMatchObject({ code: "unauthenticated" });
  });
}

test("the chosen language survives a reload", async ({ page, api }) => {
  await page.goto("/settings");
  await page.getByRole("tab", { name: "Français" }).click();
  await expect.poll(() => api.getSession({})).toMatchObject({ member: { language: "fr" } });

  await page.reload();

  await expect(page.getByRole("heading", { name: "Réglages" })).toBeVisible();
});

test("a mistyped address gets one error, at its field", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("textbox", { name: "Email" }).fill("claire");

  await clickButton(page, "Send the code");

  await expect(page.getByText("Enter an address like")).toBeVisible();
  await expect(page.getByText("Some fields need correcting.")).toBeHidden();
});
