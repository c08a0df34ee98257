import { randomUUID } from "node:crypto";
import { expect, type Page } from "@playwright/test";
import { canOpenRoute } from "../../apps/client/src/navigation/route-access";
import { ROUTE_NAMES, ROUTE_PATHS } from "../../apps/client/src/navigation/routes";
import { addStockedProduct, addSupplier } from "../../apps/server/test/support/builders";
import { setSessionCookie, test } from "./support/browser-test";
import { clickButton, getGroup, readFirstId } from "./support/page-actions";

// One worker, so that the demo company is built once.
test.describe.configure({ mode: "default" });

const SECTIONS = new Set(ROUTE_NAMES.map(getSection));

function getSection(routeName: string) {
  return ROUTE_PATHS[routeName].split("/")[0];
}

/** Ignores 409, which an owner gets too, such as for a draft on the credit note screen. */
function recordFailedRequests(page: Page) {
  const urls: string[] = [];
  page.on("response", (response) => {
    if (response.status() >= 400 && response.status() !== 409) urls.push(response.url());
  });
  return urls;
}

/** Every route for no right. For one right, the routes that it opens. */
function listRoutesToVisit(rights) {
  if (rights.length === 0) return ROUTE_NAMES;
  return ROUTE_NAMES.filter((name) => canOpenRoute(rights, name) && !canOpenRoute([], name));
}

for (const rights of [[], ["sell"], ["stock"]]) {
  for (const section of SECTIONS) {
    const routeNames = listRoutesToVisit(rights).filter((name) => getSection(name) === section);
    if (routeNames.length === 0) continue;

    test(`with rights [${rights.join()}], screens under /${section} load or say "Not allowed"`, async ({
      page,
      context,
      server,
      demo,
    }) => {
      let id = "";
      if (routeNames.some((name) => ROUTE_PATHS[name].includes(":id"))) {
        await setSessionCookie(context, server, demo.token);
        await page.goto(`/${section}`);
        id = await readFirstId(page, section);
      }
      const memberPage = await context.browser().newPage();
      const member = await server.addMember(demo, rights);
      await setSessionCookie(memberPage.context(), server, member.token);
      const failedUrls = recordFailedRequests(memberPage);

      for (const name of routeNames) {
        await memberPage.goto(`/${ROUTE_PATHS[name].replace(":id", id)}`);
        const title = memberPage.getByRole("heading", { level: 1 });
        await expect(title).toBeVisible();
        await expect(memberPage.getByRole("progressbar")).toHaveCount(0);
        const isOpen = (await title.textContent()) !== "Not allowed";
        expect(isOpen, name).toBe(canOpenRoute(rights, name));
        expect(await memberPage.pageErrors(), name).toEqual([]);
      }

      expect(failedUrls).toEqual([]);
      await memberPage.close();
      await demo.api.removeMember({ id: member.id });
    });
  }
}

test("the menu offers a member with no rights only what they can open", async ({
  page,
  context,
  server,
  company,
}) => {
  await setSessionCookie(context, server, (await server.addMember(company, [])).token);

  await page.goto("/");

  const menu = page.getByRole("navigation");
  await expect(menu).toContainText("Products");
  await expect(menu).not.toContainText(
    /Payment drafts|Receivables|Margins|Price lists|Catalogue|Bank/,
  );
});

test("a forbidden action has no button, and the menu says why", async ({
  page,
  context,
  server,
  company,
  api,
}) => {
  const productId = await addStockedProduct(api, 10);
  await setSessionCookie(context, server, (await server.addMember(company, ["sell"])).token);
  await page.goto(`/products/${productId}`);
  const editButton = page.getByRole("button", { name: "Edit" });
  await expect(page.getByRole("button", { name: "More actions" })).toBeVisible();
  await expect(editButton).toHaveCount(0);

  await clickButton(page, "More actions");

  await expect(editButton).toBeDisabled();
  await expect(editButton).toContainText("Not allowed");
});

test("a member sees a supplier's pending account without the owner's buttons", async ({
  page,
  context,
  server,
  company,
  api,
}) => {
  const supplierId = await addSupplier(api);
  const member = await server.addMember(company, ["purchasePrices"]);
  const account = { id: randomUUID(), supplierId, currency: "USD", accountNumber: "1234567890" };
  await member.api.addSupplierAccount(account);
  await setSessionCookie(context, server, member.token);

  await page.goto(`/suppliers/${supplierId}`);

  const section = getGroup(page, "Bank details");
  await expect(section).toContainText("waiting for an owner’s approval");
  await expect(section.getByRole("button")).toHaveText(["Add"]);
});
