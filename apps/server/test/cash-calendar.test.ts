import { DAY_MS } from "@iom/core/dates";
import { expect } from "vitest";
import { test } from "./support/api-test";
import {
  addBankAccount,
  addBankLine,
  addInvoiceOf,
  connectBank,
  matchLine,
} from "./support/bank-builders";
import {
  addCost,
  addImport,
  addPayment,
  addSupplier,
  addSupplierPayment,
  receiveAll,
} from "./support/builders";
import { addShipment, editContainer } from "./support/forecast-builders";

/** A Wednesday. */
const TODAY = "2025-03-05";

/** 10,000 of goods, in 50 m³. */
const ORDER = { lines: [{ pricedQty: "10000" }] };

test.beforeEach(({ clock }) => {
  clock.offsetMs = Date.parse(`${TODAY}T11:00Z`) - Date.now();
});

async function listItems(api, kind: string) {
  const { weeks } = await api.getCashCalendar({});
  const items = weeks.flatMap(({ startsOn, items }) =>
    items.map((item) => ({ ...item, week: startsOn })),
  );
  return items.filter((item) => item.kind === kind);
}

async function listOmissions(api, kind: string) {
  const { uncountedItems } = await api.getCashCalendar({});
  return uncountedItems.filter((item) => item.kind === kind).map((item) => item.omission);
}

test("each of the 13 weeks closes on the one before, plus its items", async ({ api }) => {
  await api.setCashBalance({ balance: "9000", balanceOn: TODAY });
  await api.setCashAssumptions({ weeklyOutgoings: "100" });
  await addShipment(api, { typedEta: "2025-03-16" }, ORDER);
  await addInvoiceOf(api, "4200.50", { dueOn: "2025-03-24" });

  const { weeks } = await api.getCashCalendar({});
  expect(weeks.slice(0, 4)).toMatchObject([
    // Five days of seven are left.
    { startsOn: TODAY, moneyOut: "71.43", closingBalance: "8928.57", isLowest: false },
    { startsOn: "2025-03-10", moneyOut: "10100.00", closingBalance: "-1171.43", isLowest: false },
    { startsOn: "2025-03-17", moneyOut: "100.00", closingBalance: "-1271.43", isLowest: true },
    { startsOn: "2025-03-24", moneyIn: "4200.50", closingBalance: "2829.07", isLowest: false },
  ]);
  expect(weeks.at(-1)).toMatchObject({ endsOn: "2025-06-01", closingBalance: "1929.07" });
});

test.for(["balance", "customs"])("a later ETA moves the %s to its week", async (kind, { api }) => {
  const { id } = await addShipment(api, { typedEta: "2025-03-20" });
  await addCost(api, id, "800", { type: "customs", isEstimate: true, billedOn: TODAY });
  expect(await listItems(api, kind)).toMatchObject([{ week: "2025-03-17" }]);

  await editContainer(api, id, { typedEta: "2025-04-02" });
  expect(await listItems(api, kind)).toMatchObject([{ week: "2025-03-31" }]);
});

test("a balance is paid the typed number of days before the ETA", async ({ api }) => {
  await api.setCashAssumptions({ balanceAdvanceDays: 7 });
  await addShipment(api, { typedEta: "2025-03-20" });
  expect(await listItems(api, "balance")).toMatchObject([
    { date: "2025-03-13", isEstimated: false },
  ]);
});

test("a foreign balance is an estimate at today's rate", async ({ api }) => {
  await api.setRate({ currency: "USD", date: TODAY, rate: "0.9237" });
  const { importId } = await addShipment(
    api,
    { typedEta: "2025-03-20" },
    { ...ORDER, currency: "USD" },
  );
  await addSupplierPayment(api, importId, "2999.50", { paidOn: TODAY });

  // 7,000.50 × 0.9237 = 6,466.36185
  expect(await listItems(api, "balance")).toMatchObject([
    { amount: "-7000.50", baseAmount: "-6466.36", isEstimated: true },
  ]);
});

test("a deposit is due now, and its balance one lead time after the order", async ({ api }) => {
  const supplierId = await addSupplier(api);
  await api.setLeadTime({ id: supplierId, leadDays: 60 });
  await addImport(api, { ...ORDER, supplierId, status: "production", depositPct: "30" });

  expect(await listItems(api, "deposit")).toMatchObject([{ date: TODAY, baseAmount: "-3000.00" }]);
  expect(await listItems(api, "balance")).toMatchObject([
    { date: "2025-05-04", baseAmount: "-7000.00", isEstimated: true },
  ]);
});

test.for([
  { status: "quoted", kind: "quote", expected: "notOrdered" },
  { status: "production", kind: "balance", expected: "noDate" },
  { status: "production", kind: "freight", expected: "noHistory" },
])(
  "the $kind of an import at $status is not counted: $expected",
  async ({ status, kind, expected }, { api }) => {
    await addImport(api, { status });
    expect(await listOmissions(api, kind)).toEqual([expected]);
  },
);

test("an amount without a rate is not counted", async ({ api, clock }) => {
  clock.offsetMs = Date.parse("2001-03-05") - Date.now();
  await addShipment(api, { typedEta: "2001-03-20" }, { currency: "VND" });
  expect(await listOmissions(api, "balance")).toEqual(["noRate"]);
});

test("a bill counts with its VAT, less what a bank line has paid", async ({ api }) => {
  const { id } = await addShipment(api, { typedEta: "2025-03-20" });
  const targetId = await addCost(api, id, "1200", { vatAmount: "200", billedOn: TODAY });
  const lineId = await addBankLine(api, { amount: "-450", date: TODAY });
  await matchLine(api, lineId, [{ kind: "bill", targetId, amount: "450" }]);

  expect(await listItems(api, "freight")).toMatchObject([
    { baseAmount: "-750.00", isEstimated: false },
  ]);
});

test.for([
  { container: { arrivedOn: TODAY }, dayCount: 30, expected: 1 },
  { container: { arrivedOn: TODAY }, dayCount: 31, expected: 0 },
  { container: { typedEta: TODAY }, dayCount: 31, expected: 1 },
])(
  "$dayCount days after $container, $expected bill counts",
  async ({ container, dayCount, expected }, { api, clock }) => {
    const { id } = await addShipment(api, container);
    await addCost(api, id, "1200", { billedOn: TODAY });
    clock.offsetMs += dayCount * DAY_MS;
    expect(await listItems(api, "freight")).toHaveLength(expected);
  },
);

test("a cost without a bill is expected at the past cost per m³", async ({ api }) => {
  const past = await addShipment(api, { arrivedOn: "2025-01-10" }, ORDER);
  await addCost(api, past.id, "3050", { billedOn: "2025-01-10" });
  await receiveAll(api, past.importId);
  await addShipment(api, { typedEta: "2025-03-20" }, { lines: [{ pricedQty: "2500" }] });

  // 12.5 m³ at 3,050 / 50.
  expect(await listItems(api, "freight")).toMatchObject([
    { baseAmount: "-762.50", notes: ["eta", "pastCosts"], isEstimated: true },
  ]);
});

test.for([
  { incoterm: "FOB", expected: [{ baseAmount: "-2000.00", notes: ["eta", "typed"] }] },
  { incoterm: "CIF", expected: [] },
])(
  "without history, $incoterm freight follows the typed cost per m³",
  async ({ incoterm, expected }, { api }) => {
    await api.setCashAssumptions({ freightPerM3: "40" });
    await addShipment(api, { typedEta: "2025-03-20" }, { ...ORDER, incoterm });
    expect(await listItems(api, "freight")).toMatchObject(expected);
  },
);

test("an overdue invoice is shown apart", async ({ api, clock }) => {
  await addPayment(api, await addInvoiceOf(api, "500", { dueOn: TODAY }), "120", { paidOn: TODAY });
  clock.offsetMs += DAY_MS;

  expect((await api.getCashCalendar({})).overdueInvoices).toEqual({ count: 1, amount: "380.00" });
  expect(await listItems(api, "invoice")).toEqual([]);
});

test("a week lists its 20 largest invoices and sums the others", async ({ api }) => {
  for (let total = 1; total <= 22; total++)
    await addInvoiceOf(api, String(total), { dueOn: TODAY });
  expect(await listItems(api, "otherInvoices")).toMatchObject([{ baseAmount: "3.00" }]);
  expect((await api.getCashCalendar({})).weeks[0].moneyIn).toBe("253.00");
});

test("the bank's balance replaces a typed one, and an account without one is named", async ({
  server,
  api,
}) => {
  await api.setCashBalance({ balance: "9000", balanceOn: TODAY });
  await addBankAccount(api, { name: "Savings" });
  await connectBank(server, api);

  expect(await api.getCashCalendar({})).toMatchObject({
    opening: { balance: "1200.50", typedOn: null },
    uncountedItems: [{ label: "Savings", omission: "noBalance" }],
  });
});
