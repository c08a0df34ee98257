import { randomUUID } from "node:crypto";
import { expect } from "vitest";
import { test } from "./support/api-test";
import { addBankAccount, addInvoiceOf } from "./support/bank-builders";
import { addCost, getDate } from "./support/builders";
import { addShipment } from "./support/forecast-builders";
import { readCsv, readText, readXlsx } from "./support/read-exports";
import { addPublishedRound, addStopOrders } from "./support/round-builders";

test("the team's export has its members, then its invitations", async ({
  server,
  company,
  api,
}) => {
  await server.addMember(company, ["cash", "sell"]);
  await server.inviteMember(company);

  expect(readCsv(await api.exportTeam({ language: "fr" }), ";")).toMatchObject([
    { Rôle: "Propriétaire", Droits: "Tous les droits", Statut: "Dans l’équipe" },
    { Droits: "Trésorerie, Ventes", Statut: "Dans l’équipe" },
    { Statut: "Invitation envoyée", "Arrivée le": "" },
  ]);
});

test("a bank account's number stays text", async ({ api }) => {
  await addBankAccount(api, { accountNumber: "00012345678" });

  expect(readXlsx(await api.exportBankAccounts({ format: "xlsx" }))).toMatchObject([
    { Account: "Current account", "IBAN or account number": "00012345678", Currency: "EUR" },
  ]);
});

test("rates export as they stood on the date", async ({ api }) => {
  await api.setRate({ currency: "USD", date: getDate(-1), rate: "0.9137" });
  await api.setRate({ currency: "USD", date: getDate(), rate: "0.95" });

  const rows = readCsv(await api.exportRates({ date: getDate(-1) }));

  expect(rows.find((row) => row.Currency === "USD")).toMatchObject({
    "Exchange rate": "0.9137",
    Date: getDate(-1),
  });
});

test("a day's export has its stops in order, then the stores to plan", async ({ api }) => {
  await addPublishedRound(api, ["B", "A"]);
  await addStopOrders(api, ["C"], { deliveryDate: getDate() });

  expect(readCsv(await api.exportRoundDay({ date: getDate() }))).toMatchObject([
    { Round: "1", Stop: "1", Store: "B", Status: "Published" },
    { Round: "1", Stop: "2", Store: "A", Status: "Published" },
    { Round: "", Stop: "", Store: "C", Status: "To plan" },
  ]);
});

test("the catalogue's links export without their tokens", async ({ api }) => {
  await api.createCatalogueLink({ id: randomUUID() });
  const [{ url }] = await api.listCatalogueLinks({});

  const file = await api.exportCatalogueLinks({});

  expect(readCsv(file)).toHaveLength(1);
  expect(readText(file)).not.toContain(url.split("/").at(-1));
});

test("a cost sheet exports each line's landed cost", async ({ api }) => {
  const { id } = await addShipment(api, {}, { currency: "EUR" });
  await addCost(api, id, "50");

  expect(readXlsx(await api.exportContainerCostSheet({ id, format: "xlsx" }))).toMatchObject([
    { Quantity: 100, Goods: 100, "Share of the bills": 50, "Cost per carton": 15 },
  ]);
});

test("a cost sheet has no cost column for a member who may not see it", async ({
  server,
  company,
  api,
}) => {
  const { id } = await addShipment(api, {}, { currency: "EUR" });
  const member = await server.addMember(company, ["costs"]);

  const [row] = readCsv(await member.api.exportContainerCostSheet({ id }));

  expect(Object.keys(row)).toEqual(["SKU", "Name", "Quantity", "Lost", "Units per carton"]);
});

test("the cash calendar exports each item with its week's balance", async ({ api }) => {
  await api.setCashBalance({ balance: "1000", balanceOn: getDate() });
  await addInvoiceOf(api, "250");

  expect(readXlsx(await api.exportCashCalendar({ format: "xlsx" }))).toMatchObject([
    { Type: "Invoice", Amount: 250, "Balance at the end of the week": 1250 },
  ]);
});
