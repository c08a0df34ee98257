import { expect } from "@playwright/test";
import {
  addImport,
  addInvoice,
  addPayment,
  addProduct,
} from "../../apps/server/test/support/builders";
import {
  addArrivedContainer,
  addReceivedContainer,
} from "../../apps/server/test/support/verdict-builders";
import { test } from "./support/browser-test";
import { saveImport } from "./support/document-actions";
import {
  clickButton,
  clickOption,
  expectAccessible,
  getField,
  getGroup,
} from "./support/page-actions";

test("a quote names its losing line, and what filling a container would save", async ({
  page,
  api,
}) => {
  await addArrivedContainer(api, 20, { freight: "2000", forwarder: "800" });
  const productId = await addProduct(api, { basePrice: "1.6", dutyPct: "10" });
  const assumptions = { order: { targetMarginPct: "25" } };
  await page.goto(`/imports/${await addImport(api, { lines: [{ productId }], assumptions })}`);

  const verdict = getGroup(page, "Verdict");
  await expect(verdict).toContainText("1 line would lose money");
  // (1.60 × 0.75 − 0.20 of fees) / 1.1 − 0.50 of freight
  await expect(verdict).toContainText("Mug: ask for €0.409 or less, instead of €1.00");
  await expectAccessible(page);

  await getGroup(verdict, "Container fill").getByRole("button").click();
  // 2,800 over 100 units, then over 5,600.
  await expect(getGroup(page, "1 × 20′")).toContainText("Filling it saves €27.500 a unit");
});

test("a review is judged on the device, and keeps its assumptions once saved", async ({
  page,
  api,
}) => {
  const { lines } = await api.getImport({ id: await addImport(api, { ref: "PI-1" }) });
  const requests = [];
  page.on("request", (request) => requests.push(`${request.url()} ${request.postData()}`));
  await page.goto("/imports/new");
  await clickButton(page, "Repeat an earlier import");
  await clickOption(page, "PI-1");
  await getField(page, "Reference").fill("PI-2");
  await getField(page, "Unit price").fill("1.37");

  await clickButton(page, "Enter the assumptions");
  await getField(page, "Freight per m³").fill("86");
  await getField(page, "Forwarder and fees per m³").fill("4");
  await getField(page, "Duty on products without a rate").fill("10");
  await clickButton(page, "Apply");
  await getGroup(page, "Verdict").getByText("Mug", { exact: true }).click();
  await getField(page, "Selling price").fill("5");
  await clickButton(page, "Apply");

  // (1.37 + 0.43) × 1.1 + 0.02 = 2.00 a unit
  await expect(getGroup(page, "Expected margin")).toContainText("60%€300.00");
  expect(requests.join()).not.toMatch(new RegExp(`1\\.37|PI-2|${lines[0].productId}`));

  await saveImport(page);
  await page.reload();
  await expect(getGroup(page, "Expected margin")).toContainText("60%€300.00");
});

test("a container says what is left to collect, then the day it paid for itself", async ({
  page,
  api,
}) => {
  const { id, productId } = await addReceivedContainer(api);
  const invoiceId = await addInvoice(api, [{ productId, qty: 80, unitPrice: "10" }]);
  await addPayment(api, invoiceId, "240");
  await page.goto(`/containers/${id}`);

  await expect(getGroup(page, "Payback")).toContainText("€300.00 more to collect");
  await expect(getGroup(page, "Still to sell, at cost")).toContainText("€100.00");
  await expectAccessible(page);

  await addPayment(api, invoiceId, "720");
  await page.reload();
  await expect(getGroup(page, "Payback")).toContainText(
    /Paid for itself on .*€300\.00 collected beyond/,
  );
});
