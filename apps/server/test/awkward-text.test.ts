import { EXPORTED_LIST_NAMES, getExportName } from "@iom/core/contract/exports";
import { endpoints } from "@iom/core/contract/api";
import { DAY_MS } from "@iom/core/dates";
import { parseXmlElements } from "@iom/reader/statements/xml-tree";
import escapeHtml from "escape-html";
import { unzipSync } from "fflate";
import { expect } from "vitest";
import { test as apiTest } from "./support/api-test";
import { AWKWARD_LINES, AWKWARD_TEXT } from "./support/awkward-text";
import { addBankLine } from "./support/bank-builders";
import {
  addFile,
  addInvoice,
  addProduct,
  addStockedProduct,
  addSupplier,
  getDate,
} from "./support/builders";
import { addDraft, addPayableImport, FILE_FIELDS, USUAL_BANK } from "./support/draft-builders";
import { addLinkedStore } from "./support/order-builders";
import { readCsv, readText, readWorksheet } from "./support/read-exports";
import { readPdf } from "./support/read-pdf";
import { addActiveRound, buildStopReport } from "./support/round-builders";
import type { TestServer } from "./support/test-server";

const PERIOD = { from: getDate(-60), to: getDate() };

async function seedAwkwardText(server: TestServer) {
  const name = AWKWARD_LINES;
  const company = await server.createCompany({ name });
  const { api } = company;
  await api.setNextInvoiceNumber({ nextNumber: "../../1/1-001" });

  // The invoice must be overdue for its reminder.
  server.clock.offsetMs = -40 * DAY_MS;
  const store = await addLinkedStore(api, { name, street: name });
  const productId = await addStockedProduct(api, 10, "1", { name, sku: AWKWARD_TEXT });
  const invoiceId = await addInvoice(api, [{ productId, qty: 1 }], { ...store, notes: name });
  server.clock.offsetMs = 0;

  await addSupplier(api, { name });
  await addBankLine(api, { reference: name, counterparty: name });
  const account = { ...USUAL_BANK, beneficiary: name.replace("茶碗", "") };
  const draftId = await addDraft(api, await addPayableImport(api, { account, ref: AWKWARD_TEXT }));
  const round = await addActiveRound(api, [name]);
  await api.endStop(buildStopReport(round, 0, { signerName: name, driverNote: name }));
  const fileKey = await addFile(api, { name });
  return { ...company, store, invoiceId, draftId, fileKey, orderId: round.stops[0].orderId };
}

const test = apiTest.extend<{ seeded: Awaited<ReturnType<typeof seedAwkwardText>> }>({
  seeded: [
    async ({ server }, provide) => provide(await seedAwkwardText(server)),
    { scope: "file" },
  ],
});

function listXmlTexts(xml: string, name: string) {
  return parseXmlElements(xml)
    .filter((element) => element.name === name)
    .map((element) => element.text);
}

test.for(["sendSalesDoc", "sendReminder", "sendStoreLink"])(
  "%s keeps special characters as text in the subject and the body, and adds no recipient",
  async (name, { server, seeded: { api, store, invoiceId } }) => {
    const input = { ...store, id: invoiceId, to: store.email, message: AWKWARD_LINES };
    const [mail] = await Promise.all([server.inbox.waitForMail(store.email), api[name](input)]);

    expect(mail.subject).toContain(AWKWARD_TEXT);
    expect(mail.html).toContain(escapeHtml(AWKWARD_TEXT));
    expect(mail.html).not.toContain("<i ");
    expect(server.inbox.countAttempts("other@example.com")).toBe(0);
  },
);

test("an invitation keeps the company's name as text", async ({ server, seeded }) => {
  const { mail } = await server.inviteMember(seeded);
  expect(mail.subject).toContain(AWKWARD_TEXT);
  expect(mail.html).toContain(escapeHtml(AWKWARD_TEXT));
});

test.for(["downloadSalesDoc", "downloadStatement", "downloadDeliveryNote"])(
  "%s prints special characters as typed",
  async (name, { seeded: { api, store, invoiceId, orderId } }) => {
    const pdf = await api[name]({ id: invoiceId, storeId: store.storeId, orderId });
    const { text } = await readPdf(pdf);
    expect(text.replaceAll(" ", "")).toContain(AWKWARD_TEXT.replaceAll(" ", ""));
  },
);

test("Factur-X holds special characters as text", async ({ seeded: { api, invoiceId } }) => {
  const { xml } = await readPdf(await api.downloadSalesDoc({ id: invoiceId }));
  expect(listXmlTexts(xml, "Name")).toEqual(Array(4).fill(expect.stringContaining(AWKWARD_TEXT)));
});

test("a transfer file holds only the banks' characters", async ({ seeded: { api, draftId } }) => {
  const xml = readText(await api.downloadTransferFile({ id: draftId, ...FILE_FIELDS }));
  const texts = ["Nm", "EndToEndId", "Ustrd"].flatMap((name) => listXmlTexts(xml, name));
  expect(texts).toEqual(Array(5).fill(expect.stringMatching(/^[A-Za-z\d/?:().,'+ -]+$/)));
});

test("a file's name comes back whole from its header", async ({ seeded: { api, fileKey } }) => {
  expect(await api.downloadFile({ key: fileKey })).toMatchObject({ name: AWKWARD_LINES });
});

test("no CSV export has a cell that starts a formula", async ({ seeded: { api } }) => {
  const names = EXPORTED_LIST_NAMES.map(getExportName).filter(
    (name) => endpoints[name].input.safeParse({}).success,
  );
  const files = await Promise.all(names.map((name) => api[name]({})));
  const cells = files.flatMap((file) => readCsv(file)).flatMap(Object.values);

  expect(cells).toContain(`'${AWKWARD_LINES}`);
  expect(cells.filter((cell) => cell.startsWith("="))).toEqual([]);
});

test("a workbook holds special characters in a text cell", async ({ seeded: { api } }) => {
  const cells = Object.values(readWorksheet(await api.exportProducts({ format: "xlsx" })));
  expect(cells).toContainEqual(expect.objectContaining({ t: "s", v: AWKWARD_TEXT }));
  expect(cells.filter((cell) => cell.f)).toEqual([]);
});

test("the FEC keeps 18 columns on each line, and no formula", async ({ seeded: { api } }) => {
  const journal = readText(await api.exportJournal(PERIOD));
  const lines = journal.split("\r\n").slice(0, -1);
  expect(lines.map((line) => line.split("\t").length)).toEqual([18, 18, 18, 18]);
  expect(journal).toContain("\t'=1+1");
  expect(journal).not.toMatch(/\t=|\|/);
});

test.for(["exportCompany", "exportInvoiceArchive"])(
  "%s names its entries with safe characters only",
  async (name, { seeded: { api } }) => {
    const paths = Object.keys(unzipSync((await api[name](PERIOD)).bytes));
    expect(paths).toContainEqual(expect.stringContaining("1_1"));
    expect(paths.filter((path) => !/^([\w-]+\/)*[\p{L}\d_-]+\.\w+$/u.test(path))).toEqual([]);
  },
);

test.for(["%", "_", "'", "茶"])(
  "a search for %s finds only that character",
  async (search, { api }) => {
    const id = await addProduct(api, { name: AWKWARD_TEXT });
    await addProduct(api);
    expect((await api.listProducts({ search })).items).toMatchObject([{ id }]);
  },
);

test("a zero byte is refused at its field", async ({ api }) => {
  await expect(addInvoice(api, [{ description: "Mug\0", qty: 1 }])).rejects.toMatchObject({
    fields: { "lines.0.description": { code: "invalid_character" } },
  });
});

test("half of an emoji becomes a replacement character", async ({ api }) => {
  const id = await addInvoice(api, [{ description: "Mug \ud83d", qty: 1 }]);
  expect((await api.getSalesDoc({ id })).lines).toMatchObject([{ description: "Mug \ufffd" }]);
});
