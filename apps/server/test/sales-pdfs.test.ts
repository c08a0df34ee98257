import { expect } from "vitest";
import { test } from "./support/api-test";
import { addCreditNote, addInvoice, addPayment, addStore, STORE_FIELDS } from "./support/builders";
import { listXmlValues, readPdf } from "./support/read-pdf";
import { addLogo, addSale, addTwoRateSale, setLegalDetails } from "./support/sales-builders";
import { createEmail } from "./support/test-server";

async function printDoc(api, id: string) {
  return readPdf(await api.downloadSalesDoc({ id }));
}

test("worked example 4: the invoice's PDF and XML show the same cents", async ({ api }) => {
  const { text, xml } = await printDoc(api, (await addTwoRateSale(api)).invoiceId);

  expect(text).toContain("2 cartons × 12 = 24 24 2,49 € 3 % 20 % 57,97 €");
  expect(text).toContain(
    "Total HT 323,37 € TVA 20 % sur 196,78 € 39,36 € TVA 5,5 % sur 126,59 € 6,96 € Total TTC 369,69 €",
  );
  expect(listXmlValues(xml, "LineTotalAmount")).toEqual(["57.97", "138.81", "126.59", "323.37"]);
  expect(listXmlValues(xml, "ActualAmount")).toEqual(["1.79", "4.29", "3.91"]);
  expect(listXmlValues(xml, "CalculatedAmount")).toEqual(["39.36", "6.96"]);
  expect(listXmlValues(xml, "GrandTotalAmount")).toEqual(["369.69"]);
});

test("worked example 4: the credit note is positive, of type 381, and names its invoice", async ({
  api,
}) => {
  const { text, xml } = await printDoc(api, (await addTwoRateSale(api)).creditNoteId);

  expect(text).toContain("Sur facture INV-0001");
  expect(text).toContain("Total TTC 77,43 €");
  expect(listXmlValues(xml, "TypeCode")[0]).toBe("381");
  expect(listXmlValues(xml, "GrandTotalAmount")).toEqual(["77.43"]);
  expect(listXmlValues(xml, "IssuerAssignedID")).toEqual(["INV-0001"]);
});

test("an invoice carries the French mandatory mentions, in the company's wording", async ({
  api,
}) => {
  await setLegalDetails(api, { mentions: { en: {}, fr: { discountTerms: "Escompte de 2 %." } } });
  const { text, xml } = await printDoc(api, (await addTwoRateSale(api)).invoiceId);

  expect(text).toContain("Test Imports, SAS au capital de 50 000 € · RCS Bobigny");
  expect(text).toContain("SIRET 123 456 782 00010 · N° de TVA FR11123456782");
  expect(text).toContain("SIREN 000 000 109");
  expect(text).toMatch(/Pénalités de retard.* 40 € pour frais de recouvrement.* Escompte de 2 %\./);
  expect(listXmlValues(xml, "SubjectCode")).toEqual(["REG", "ABL", "PMD", "PMT", "AAB"]);
  expect(listXmlValues(xml, "URIID")).toEqual(["123456782", "000000109"]);
});

test("an invoice declares itself as PDF/A-3 and Factur-X", async ({ api }) => {
  const { metadata } = await printDoc(api, (await addSale(api)).id);
  expect(metadata.get("pdfaid:part")).toBe("3");
  expect(metadata.get("fx:conformancelevel")).toBe("EN 16931");
});

test("a quote has no XML", async ({ api }) => {
  const { text, xml } = await printDoc(api, (await addSale(api, {}, { kind: "quote" })).id);
  expect(text).toContain("Devis QUO-0001");
  expect(xml).toBeUndefined();
});

test.for([
  { vatTreatment: "intra_eu", category: "K", reason: "Article 262 ter I" },
  { vatTreatment: "export", category: "G", reason: "Article 262 I" },
])(
  "an $vatTreatment sale prints its exemption in the store's language",
  async ({ vatTreatment, category, reason }, { api }) => {
    const storeId = await addStore(api, {
      vatTreatment,
      vatNumber: "BE0000000097",
      language: "en",
    });
    const { text, xml } = await printDoc(api, (await addSale(api, {}, { storeId })).id);

    expect(text).toContain("Total incl. VAT €100.00");
    expect(text).toContain(reason);
    expect(listXmlValues(xml, "CategoryCode")).toEqual([category, category]);
  },
);

test("an issued invoice's PDF never changes", async ({ api }) => {
  await setLegalDetails(api, { logoFileKey: await addLogo(api) });
  const { id, storeId } = await addSale(api);
  const original = await api.downloadSalesDoc({ id });

  await setLegalDetails(api, { city: "Lyon", logoFileKey: null });
  await api.updateStore({ ...STORE_FIELDS, id: storeId, version: 1, language: "en" });
  await addPayment(api, id, "20");

  expect(Buffer.compare((await api.downloadSalesDoc({ id })).bytes, original.bytes)).toBe(0);
});

test("a credit note names the buyer that was invoiced", async ({ api }) => {
  const storeId = await addStore(api, { vatTreatment: "intra_eu", vatNumber: "BE0000000097" });
  const { id } = await addSale(api, {}, { storeId });
  await api.updateStore({ ...STORE_FIELDS, id: storeId, version: 1, name: "New owner" });

  const { text } = await printDoc(api, await addCreditNote(api, id, [{ qty: 1 }]));
  expect(text).toMatch(/Corner Shop.* BE0000000097.* Total TTC 10,00 €/);
});

test("a long invoice repeats its header and numbers its pages", async ({ api }) => {
  const lines = Array.from({ length: 70 }, (_, index) => ({
    description: `Item ${index}`,
    qty: 1,
  }));
  const { pages, text } = await printDoc(api, await addInvoice(api, lines));

  expect(text.match(/Item \d+/g)).toEqual(lines.map((line) => line.description));
  expect(pages).toEqual(
    [1, 2, 3].map((page) => expect.stringMatching(`Désignation.*INV-0001 · page ${page} sur 3`)),
  );
});

test("any typed character prints or degrades, and stays text in the XML", async ({ api }) => {
  const description = "Bol ✓ Łódź 茶碗 <b>&amp;\u0007\u200b";
  const { text, xml } = await printDoc(api, await addInvoice(api, [{ description, qty: 1 }]));

  expect(text).toContain("Bol ✓ Łódź ?? <b>&amp;");
  expect(listXmlValues(xml, "Name")[0]).toBe("Bol ✓ Łódź 茶碗 &lt;b&gt;&amp;amp;\u200b");
});

test("an emailed invoice carries its PDF, and replies reach the sender", async ({
  server,
  company,
  api,
}) => {
  const { id } = await addSale(api);
  const to = createEmail();
  const [mail] = await Promise.all([
    server.inbox.waitForMail(to),
    api.sendSalesDoc({ id, to, message: "<b>Merci</b>" }),
  ]);

  expect(mail).toMatchObject({
    subject: "Facture INV-0001 de Test Imports",
    html: expect.stringContaining("&lt;b&gt;Merci"),
    replyTo: company.email,
    attachments: [{ filename: "INV-0001.pdf" }],
  });
  expect((await readPdf({ bytes: mail.attachments[0].content })).text).toContain("120,00 €");
});
