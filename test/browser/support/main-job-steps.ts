import { getTranslator } from "@iom/core/locales/translator";
import { expect, test, type Page } from "@playwright/test";
import { createEmail } from "../../../apps/server/test/support/test-server";
import {
  chooseOption,
  clickButton,
  clickOption,
  getField,
  getGroup,
  getRow,
  pickSamples,
} from "./page-actions";

// 2,880 presses at USD 0.88, 120 to a carton, at the bundled rate of 0.880226. By volume they bear
// 207.42 of the 3,200.50 of costs. Two cartons are then sold at a 40% markup.
const PRODUCT = "Stainless steel garlic press";

const FIGURES = {
  en: {
    customs: "1,200.50",
    unitCost: "€0.846620",
    cartonCost: "€101.59",
    price: "1.19",
    margin: "€82.41",
    stock: "2,640",
  },
  fr: {
    customs: "1 200,50",
    unitCost: "0,846620 €",
    cartonCost: "101,59 €",
    price: "1,19",
    margin: "82,41 €",
    stock: "2 640",
  },
};

/** From the first sign-in to an invoice's margin, through the screens alone. */
export async function runMainJob(page: Page, server, language: keyof typeof FIGURES) {
  const t = getTranslator(language);
  const figures = FIGURES[language];

  await test.step("sign in with an emailed code", async () => {
    const email = createEmail();
    await page.goto(server.url);
    await getField(page, t("common.email")).fill(email);
    const [mail] = await Promise.all([
      server.inbox.waitForMail(email),
      clickButton(page, t("auth.sendCode")),
    ]);
    await getField(page, t("auth.code")).fill(mail.subject.slice(0, 6));
    await clickButton(page, t("auth.signIn"));
  });

  await test.step("set up the company", async () => {
    await getField(page, t("company.name")).fill("Maison Test");
    await getField(page, t("company.depotAddress")).fill("1 rue du Port, Aubervilliers");
    await clickButton(page, t("company.create"));
  });

  await test.step("add the supplier", async () => {
    await clickButton(page, t("suppliers.addFirst"));
    await getField(page, t("common.name")).fill("Yiwu Hengmiao");
    await getField(page, t("suppliers.bank.accountNumber")).fill("3370 6091 8230 9380");
    await clickButton(page, t("common.save"));
    await expect(page.getByRole("heading", { name: "Yiwu Hengmiao" })).toBeVisible();
  });

  await test.step("review and save the proforma", async () => {
    await clickButton(page, t("imports.scan"));
    await pickSamples(page, t("documents.pickFile"), "proforma-yiwu.pdf");
    const line = getGroup(page, t("common.line", { number: 3 }));
    await expect(getField(line, t("imports.description"))).toHaveValue(PRODUCT);
    await expect(getField(line, t("common.quantity"))).toHaveValue("2880");
    await expect(getField(page, t("suppliers.bank.swift"))).toHaveValue("ZQCBCNBJ92H");
    await expect(page.getByRole("note").first()).toHaveText(t("suppliers.verdict.same"));
    await clickButton(page, t("proformas.save"));
    await expect(page.getByRole("heading", { name: "HM260383-L" })).toBeVisible();
  });

  await test.step("put the import in a container", async () => {
    await clickButton(page, t("imports.putInContainer"));
    await clickOption(page, t("containers.new"));
    await getField(page, t("containers.number")).fill("msku 123456-5");
    await clickButton(page, t("common.save"));
    await expect(page.getByRole("heading", { name: "MSKU1234565" })).toBeVisible();
  });

  await test.step("enter freight and customs, and see the landed cost", async () => {
    for (const [type, amount] of Object.entries({
      freight: "2000",
      customs: figures.customs,
    })) {
      await clickButton(page, t("costs.add"));
      await chooseOption(page, t("costs.kind"), t(`costs.type.${type}`));
      await getField(page, t("common.amount")).fill(amount);
      await clickButton(page, t("common.save"));
    }
    const row = getRow(getGroup(page, t("costs.sheet")), PRODUCT);
    await expect(row).toContainText(figures.unitCost);
    await expect(row).toContainText(figures.cartonCost);
  });

  await test.step("receive the goods", async () => {
    await page.getByRole("link", { name: "HM260383-L" }).click();
    await clickButton(page, t("receipts.receive"));
    await clickButton(page, t("receipts.confirm"));
    await expect(page.getByRole("status")).toHaveText(t("receipts.done"));
  });

  await test.step("invoice a new store at the suggested price", async () => {
    const salesTab = page.getByRole("link", { name: t("navigation.sales") });
    await salesTab.or(page.getByRole("link", { name: t("sales.invoice.list") })).click();
    await clickButton(page, t("sales.invoice.new"));
    await chooseOption(page, t("stores.one"), t("stores.new"));
    await getField(page, t("common.name")).fill("Côté Cuisine");
    await getField(page, t("stores.street")).fill("54 rue de Paris");
    await getField(page, t("stores.city")).fill("Montreuil");
    await clickButton(page, t("common.save"));
    await clickButton(page, t("sales.addProduct"));
    await clickOption(page, PRODUCT);
    await expect(getField(page, t("sales.unitPrice"))).toHaveValue(figures.price);
    await getField(page, t("common.quantity")).fill("240");
    await clickButton(page, t("sales.invoice.issue"));
    await clickButton(page, t("sales.issueConfirm"));
    await expect(page.getByRole("heading", { name: "INV-0001" })).toBeVisible();
  });

  await test.step("see the margin and the stock left", async () => {
    await expect(getGroup(page, t("sales.margin"))).toContainText(figures.margin);
    await expect(getRow(page, PRODUCT)).toContainText(figures.stock);
  });
}
