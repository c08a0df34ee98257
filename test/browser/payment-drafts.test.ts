import { expect } from "@playwright/test";
import { addSupplier } from "../../apps/server/test/support/builders";
import {
  acknowledgeDetails,
  addDraft,
  addPayableImport,
  CHANGED_BANK,
  editImport,
  FILE_FIELDS,
  USUAL_BANK,
} from "../../apps/server/test/support/draft-builders";
import { test, VIEWPORTS } from "./support/browser-test";
import {
  captureDownload,
  GLASS_SUPPLIER,
  reviewSample,
  saveImport,
} from "./support/document-actions";
import {
  chooseOption,
  clickButton,
  clickOption,
  expectAccessible,
  getField,
  getGroup,
} from "./support/page-actions";

for (const [device, viewport] of Object.entries(VIEWPORTS)) {
  test(`acceptance 1: a changed IBAN disables the payment draft until acknowledged, on a ${device}`, async ({
    page,
    api,
  }) => {
    const id = await addSupplier(api, GLASS_SUPPLIER);
    await page.setViewportSize(viewport);
    await reviewSample(page, "proforma-changed-iban.pdf");
    await expect(page.getByRole("alert")).toContainText("The bank details have changed");

    await saveImport(page);
    await expect(page.getByRole("button", { name: "Prepare the transfer" })).toBeDisabled();
    await expect(page.getByText("An owner must check the bank details first.")).toBeVisible();

    await clickButton(page, "I have checked these details");
    await chooseOption(page, "How you checked", "Call to a number already known");
    await clickButton(page, "Confirm for this import");
    await clickButton(page, "Prepare the transfer");
    await clickButton(page, "Create the draft");

    await expect(page.getByText("Not the usual account")).toBeVisible();
    await expect(
      getGroup(page, "International transfer").getByText(/^TR90 .*99 99$/),
    ).toBeVisible();
    await expectAccessible(page);
    expect((await api.getSupplier({ id })).accounts).toMatchObject([GLASS_SUPPLIER.account]);
  });
}

test("a draft's account number is copied without spaces", async ({ page, context, api }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.goto(`/payment-drafts/${await addDraft(api, await addPayableImport(api))}`);
  await clickButton(page, "Copy: IBAN or account number");

  await expect
    .poll(() => page.evaluate("navigator.clipboard.readText()"))
    .toBe(USUAL_BANK.accountNumber);
});

test("a draft downloads as a pain.001 file", async ({ page, api }) => {
  await page.goto(
    `/payment-drafts/${await addDraft(api, await addPayableImport(api, { ref: "PI/77" }))}`,
  );
  await clickButton(page, "File for the bank");
  await getField(page, "IBAN to debit").fill(FILE_FIELDS.debtorIban);
  await getField(page, "Beneficiary’s town").fill("Ningbo");
  const download = await captureDownload(page, () => clickButton(page, "Download the file"));

  expect(download.name).toBe("PI-77-deposit.xml");
  expect(download.bytes.toString()).toContain("<Ustrd>PI/77 deposit for goods</Ustrd>");
});

test("a supplier's next file starts from the town of the last one", async ({ page, api }) => {
  await page.goto(`/payment-drafts/${await addDraft(api, await addPayableImport(api))}`);
  await clickButton(page, "File for the bank");
  await getField(page, "IBAN to debit").fill(FILE_FIELDS.debtorIban);
  await getField(page, "Beneficiary’s town").fill("Ningbo");
  await captureDownload(page, () => clickButton(page, "Download the file"));

  await page.reload();
  await clickButton(page, "File for the bank");

  await expect(getField(page, "Beneficiary’s town")).toHaveValue("Ningbo");
});

test("a draft whose details have changed has nothing to copy", async ({ page, api }) => {
  const importId = await addPayableImport(api);
  await page.goto(`/payment-drafts/${await addDraft(api, importId)}`);
  await expect(page.getByRole("button", { name: "Copy everything" })).toBeVisible();

  await editImport(api, importId, { bank: CHANGED_BANK });
  await page.reload();

  await expect(page.getByRole("alert")).toContainText("Do not pay");
  await expect(page.getByRole("button", { name: /^Copy/ })).toHaveCount(0);
});

test("a discarded draft leaves the list", async ({ page, api }) => {
  await addDraft(api, await addPayableImport(api));
  await page.goto("/payment-drafts");
  await page.getByRole("link", { name: "Ningbo Trading" }).click();
  await clickButton(page, "Discard the draft");
  await clickOption(page, "Discard the draft");

  await expect(page.getByRole("heading", { name: "No payment drafts yet" })).toBeVisible();
});

test("acknowledged details become the usual account on request", async ({ page, api }) => {
  const id = await addPayableImport(api, { bank: CHANGED_BANK });
  await acknowledgeDetails(api, id, CHANGED_BANK);
  await page.goto(`/imports/${id}`);
  await clickButton(page, "Make it the usual account");
  await clickOption(page, "Make it the usual account");

  await expect(page.getByText("Usual account changed")).toBeVisible();
  expect((await api.getImport({ id })).bankCheck.verdict).toBe("same");
});
