import { expect, type Locator, type Page } from "@playwright/test";
import { addStockedProduct } from "../../apps/server/test/support/builders";
import { createEmail } from "../../apps/server/test/support/test-server";
import { setSessionCookie, test, VIEWPORTS } from "./support/browser-test";
import {
  chooseOption,
  clickButton,
  clickOption,
  expectAccessible,
  getField,
  getGroup,
  getRow,
} from "./support/page-actions";

function getHeading(page: Page, name: string) {
  return page.getByRole("heading", { name, exact: true });
}

function toggleRight(page: Page, name: string) {
  return page.getByRole("checkbox", { name, exact: true }).click();
}

async function chooseMenuAction(scope: Locator, name: string) {
  await clickButton(scope, "More actions");
  await clickOption(scope.page(), name);
}

for (const [size, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(size, () => {
    test.use({ viewport });

    test("acceptance 12: a member without purchase prices sees a dash for a product's cost", async ({
      page,
      browser,
      server,
      api,
    }) => {
      const productId = await addStockedProduct(api, 10, "7.77");
      const email = createEmail();
      const memberPage = await browser.newPage();

      await test.step("the owner invites a member with costs alone", async () => {
        await page.goto("/team");
        await clickButton(page, "Invite a colleague");
        await getField(page, "Email").fill(email);
        await toggleRight(page, "Costs");
        await expectAccessible(page);
        await Promise.all([
          server.inbox.waitForMail(email),
          clickButton(page, "Send the invitation"),
        ]);
      });

      await test.step("the member signs in and accepts", async () => {
        await memberPage.clock.install();
        await memberPage.goto(`/products/${productId}`);
        await getField(memberPage, "Email").fill(email);
        const [mail] = await Promise.all([
          server.inbox.waitForMail(email),
          clickButton(memberPage, "Send the code"),
        ]);
        await getField(memberPage, "Code").fill(mail.subject.slice(0, 6));
        await clickButton(memberPage, "Sign in");
        await expect(getGroup(memberPage, "Test Imports")).toContainText("Costs");
        await clickButton(memberPage, "Accept the invitation");
      });

      await expect(getGroup(memberPage, "Landed cost")).toContainText("—");
      await expect(memberPage.getByRole("main")).not.toContainText("7.7");

      await test.step("granting purchase prices shows the cost without a reload", async () => {
        await page.reload();
        await getRow(page, email).click();
        await toggleRight(page, "Purchase prices");
        await clickButton(page, "Save");
        await expect(getRow(page, email)).toContainText("Purchase prices, Costs");

        await memberPage.clock.fastForward(30_000);
        await expect(getGroup(memberPage, "Landed cost")).toContainText("€7.77");
      });
      await memberPage.close();
    });
  });
}

test("an owner resends an invitation, then cancels it", async ({ page, server, company }) => {
  const { email } = await server.inviteMember(company);
  await page.goto("/team");
  const invitations = getGroup(page, "Pending invitations");

  await chooseMenuAction(invitations, "Resend");
  await expect.poll(() => server.inbox.listMails(email)).toHaveLength(2);
  await chooseMenuAction(invitations, "Cancel the invitation");

  await expect(invitations).toContainText("Nobody is waiting to join.");
});

test("an owner removes a member", async ({ page, server, company }) => {
  const member = await server.addMember(company, []);
  await page.goto("/team");

  await getRow(page, member.email).click();
  await clickButton(page, "Remove from the team");
  await clickButton(
    page.getByRole("dialog", { name: "Remove this person?" }),
    "Remove from the team",
  );

  await expect(page.getByText(`${member.email} removed from the team`)).toBeVisible();
  expect(await member.api.getSession({})).toMatchObject({ member: null });
});

test("the last owner reads why they cannot become a member", async ({ page, company }) => {
  await page.goto("/team");

  await getRow(page, company.email).click();
  await chooseOption(page, "Role", "Member");
  await clickButton(page, "Save");

  await expect(page.getByRole("dialog")).toContainText("A company needs an owner.");
});

test("a refusal updates the open app of a member who has lost a right", async ({
  page,
  context,
  server,
  company,
  api,
}) => {
  const member = await server.addMember(company, ["cash"]);
  await setSessionCookie(context, server, member.token);
  await page.goto("/stores");
  const bankLink = page.getByRole("link", { name: "Bank", exact: true });
  await expect(bankLink).toBeVisible();
  await api.updateMember({ id: member.id, version: 1, role: "member", rights: [] });

  await bankLink.click();

  await expect(getHeading(page, "This screen needs the right: Cash")).toBeVisible();
  await expect(bankLink).toHaveCount(0);
});

test("declining the only invitation leads to company setup", async ({
  page,
  context,
  server,
  company,
}) => {
  const { email } = await server.inviteMember(company);
  await setSessionCookie(context, server, (await server.signIn(email)).token);
  await page.goto("/");
  await expect(getHeading(page, "You are invited")).toBeVisible();
  await expectAccessible(page);

  await clickButton(page, "Decline");
  await clickOption(page, "Decline");

  await expect(getField(page, "Company name")).toBeVisible();
});

test("a member of another company leaves it to accept", async ({
  page,
  context,
  server,
  company,
}) => {
  const member = await server.addMember(company, []);
  await server.inviteMember(await server.createCompany({ name: "Other Imports" }), {
    email: member.email,
  });
  await setSessionCookie(context, server, member.token);
  await page.goto("/");

  await clickButton(page, "Leave the company");
  await clickOption(page, "Leave the company");
  await clickButton(page, "Accept the invitation");

  await expect(page.getByRole("navigation")).toContainText("Other Imports");
});

test.describe("where nobody may create a company", () => {
  test("a newcomer is told to ask for an invitation, which then appears", async ({
    page,
    context,
    server,
    company,
  }) => {
    server.settings.companyCreators = [];
    const { email, token } = await server.signIn();
    await setSessionCookie(context, server, token);
    await page.goto("/");
    await expect(getHeading(page, "Ask for an invitation")).toBeVisible();

    await server.inviteMember(company, { email });

    await expect(getHeading(page, "You are invited")).toBeVisible();
  });
});

test("on a phone, an invitation's menu names its address", async ({ page, server, company }) => {
  const { email } = await server.inviteMember(company);
  await page.setViewportSize(VIEWPORTS.phone);
  await page.goto("/team");

  await clickButton(getGroup(page, "Pending invitations"), "More actions");

  await expect(page.getByRole("dialog", { name: email })).toBeVisible();
});
