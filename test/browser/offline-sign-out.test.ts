import { expect, type Page } from "@playwright/test";
import { addSupplier } from "../../apps/server/test/support/builders";
import { test } from "./support/browser-test";
import { readStoredResponses, reloadOffline, reopenOffline } from "./support/offline-actions";
import { clickButton, getField } from "./support/page-actions";

function getSignInHeading(page: Page) {
  return page.getByRole("heading", { name: "Sign in" });
}

async function signOutOffline(page: Page) {
  await reopenOffline(page, "/settings");
  await clickButton(page, "Sign out");
  await expect(getSignInHeading(page)).toBeVisible();
}

function expectRevoked(api) {
  const getErrorCode = () => api.getSession({}).catch((error) => error.code);
  return expect.poll(getErrorCode, { timeout: 15_000 }).toBe("unauthenticated");
}

test.beforeEach(({ api }) => addSupplier(api));

test("an offline sign-out deletes the cached data", async ({ page }) => {
  await signOutOffline(page);

  expect(await readStoredResponses(page)).toBe("");
});

test("an offline sign-out survives a reload", async ({ page }) => {
  await signOutOffline(page);

  await reloadOffline(page);

  await expect(getSignInHeading(page)).toBeVisible();
});

test("an offline sign-out revokes the session on reconnection", async ({ page, context, api }) => {
  await signOutOffline(page);

  await context.setOffline(false);

  await expectRevoked(api);
  await expect.poll(() => context.cookies()).toEqual([]);
});

test("a sign-out that gets a 5xx is sent again", async ({ page, api }) => {
  await page.goto("/settings");
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
  await page.route(
    "**/api/session",
    (route) => route.fulfill({ status: 500, json: { code: "internal" } }),
    { times: 1 },
  );

  await clickButton(page, "Sign out");

  await expect(getSignInHeading(page)).toBeVisible();
  await expectRevoked(api);
});

test.describe("without a service worker", () => {
  test.use({ serviceWorkers: "block" });

  test("the next person gets their own session, not the preloaded one", async ({
    page,
    context,
    server,
    api,
  }) => {
    const { email } = await server.createCompany({ name: "Other Imports" });
    await page.goto("/settings");
    await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
    await context.setOffline(true);
    await clickButton(page, "Sign out");
    await expect(getSignInHeading(page)).toBeVisible();
    await page.goto("about:blank");
    await context.setOffline(false);

    await page.goto("/");
    await getField(page, "Email").fill(email);
    const [mail] = await Promise.all([
      server.inbox.waitForMail(email),
      clickButton(page, "Send the code"),
    ]);
    await getField(page, "Code").fill(mail.subject.slice(0, 6));
    await clickButton(page, "Sign in");

    await expect(page.getByRole("navigation")).toContainText("Other Imports");
    await expectRevoked(api);
  });
});
