import { DAY_MS } from "@iom/core/dates";
import { Formatter } from "@iom/core/format";
import { getTranslator } from "@iom/core/locales/translator";
import { expect } from "@playwright/test";
import { addStockedProduct, addStore } from "../../apps/server/test/support/builders";
import { addSale, setLegalDetails } from "../../apps/server/test/support/sales-builders";
import { createEmail } from "../../apps/server/test/support/test-server";
import { test, VIEWPORTS } from "./support/browser-test";
import {
  chooseOption,
  clickButton,
  clickOption,
  expectAccessible,
  getField,
  getGroup,
  getRow,
} from "./support/page-actions";

for (const [device, language] of [
  ["desktop", "en"],
  ["phone", "fr"],
]) {
  test.describe(`${device}, ${language}`, () => {
    test.use({ viewport: VIEWPORTS[device], locale: language });
    const t = getTranslator(language);
    const formatMoney = (amount: string) => new Formatter(language).formatMoney(amount, "EUR");

    test("from quote to paid invoice to credit note", async ({ page, server, api }) => {
      const email = createEmail();
      await addStore(api, { email });
      await addStockedProduct(api, 100, "2.50", { unitsPerCarton: 24 });

      await test.step("quote three cartons and a delivery charge", async () => {
        await page.goto("/quotes");
        await clickButton(page, t("sales.quote.new"));
        await chooseOption(page, t("stores.one"), "Corner Shop");
        await clickButton(page, t("sales.addProduct"));
        await clickOption(page, "Mug");
        await getField(page, t("common.quantity")).fill("72");
        await expect(getGroup(page, "Mug")).toContainText("3 cartons × 24 = 72");
        await clickButton(page, t("sales.addCharge"));
        await getField(page, t("sales.unitPrice")).last().fill("18");
        await expect(getGroup(page, t("common.total"))).toContainText(formatMoney("324"));
        await clickButton(page, t("sales.quote.issue"));
        await clickButton(page, t("sales.issueConfirm"));
        await expect(page.getByRole("heading", { name: "QUO-0001" })).toBeVisible();
      });

      await test.step("turn the quote into an invoice", async () => {
        await clickButton(page, t("sales.convert"));
        await clickButton(page, t("sales.invoice.issue"));
        await clickButton(page, t("sales.issueConfirm"));
        await expect(getGroup(page, t("payments.balanceDue"))).toContainText(formatMoney("324"));
      });

      await test.step("collect it in two payments", async () => {
        await clickButton(page, t("payments.payment.record"));
        await getField(page, t("payments.payment.amount")).fill("200");
        await clickButton(page, t("common.save"));
        await expect(getGroup(page, t("payments.balanceDue"))).toContainText(formatMoney("124"));
        await clickButton(page, t("payments.payment.record"));
        await clickButton(page, t("common.save"));
        await expect(getGroup(page, t("payments.balanceDue"))).toContainText(t("sales.state.paid"));
        await expectAccessible(page);
      });

      await test.step("take one carton back", async () => {
        if (device === "phone") await clickButton(page, t("common.moreActions"));
        await clickButton(page, t("creditNotes.new"));
        await getField(getGroup(page, "Mug"), t("common.quantity")).fill("24");
        await expectAccessible(page);
        await clickButton(page, t("creditNotes.issue"));
        await clickButton(page, t("sales.issueConfirm"));
        await expect(getGroup(page, t("sales.gross"))).toContainText(formatMoney("100.80"));
        await expect(getRow(page, "Mug")).toContainText("52");
      });

      await test.step("email the credit note", async () => {
        await clickButton(page, t("sales.send"));
        const [mail] = await Promise.all([
          server.inbox.waitForMail(email),
          clickButton(page, t("sales.sendConfirm")),
        ]);
        expect(mail.attachments).toMatchObject([{ filename: "CRN-0001.pdf" }]);
      });

      await test.step("refund the store", async () => {
        await page.getByRole("link", { name: "INV-0001" }).click();
        await expect(getGroup(page, t("payments.refundDue"))).toContainText(formatMoney("100.80"));
        await clickButton(page, t("payments.refund.record"));
        await clickButton(page, t("common.save"));
        await expect(getGroup(page, t("payments.balanceDue"))).toContainText(t("sales.state.paid"));
      });
    });
  });
}

test("an overdue store is reminded in one tap, then pays over two invoices", async ({
  page,
  server,
  api,
}) => {
  const email = createEmail();
  const storeId = await addStore(api, { email });
  server.clock.offsetMs = -40 * DAY_MS;
  await addSale(api, {}, { storeId });
  server.clock.offsetMs = 0;
  await addSale(api, {}, { storeId });
  await page.goto("/receivables");
  await page.getByRole("link", { name: "Corner Shop" }).click();

  await Promise.all([server.inbox.waitForMail(email), clickButton(page, "Send a reminder")]);
  await clickButton(page, "Record a payment");
  await getField(page, "Amount received").fill("150");
  await expect(getField(page, "INV-0002")).toHaveValue("30.00");
  await clickButton(page, "Save");

  await expect(getGroup(page, "Balance")).toContainText("€90.00");
  await expect(getGroup(page, "Overdue")).toContainText("€0.00");
});

test("a new store is in the company's country by default", async ({ page, api }) => {
  await setLegalDetails(api, { country: "BE", siret: null, vatNumber: null });

  await page.goto("/stores/new");

  await expect(page.getByRole("button", { name: "Country, Belgium" })).toBeVisible();
});
