import { expect, test } from "vitest";
import { proposeAddition } from "../src/rules/bank/propose-addition";
import { createSuggester, selectCertain } from "../src/rules/bank/suggest-matches";

const DATE = "2026-05-12";

function buildInvoice(reference, balance = "100.00", fields = {}) {
  return {
    kind: "invoice",
    targetId: reference,
    references: [reference],
    party: null,
    date: DATE,
    currency: "EUR",
    isDebit: false,
    balance,
    depositDue: null,
    expectedRate: null,
    paidIds: [],
    ...fields,
  };
}

function buildImport(reference, fields = {}) {
  const terms = { currency: "USD", depositDue: "3000.00", expectedRate: "0.9" };
  return buildInvoice(reference, "10000.00", {
    kind: "import",
    isDebit: true,
    ...terms,
    ...fields,
  });
}

function buildLine({ amount = "100", ...fields }) {
  return {
    date: DATE,
    amount,
    unmatchedAmount: amount,
    currency: "EUR",
    reference: "",
    counterparty: null,
    fees: null,
    foreignAmount: null,
    foreignCurrency: null,
    fxRate: null,
    ...fields,
  };
}

/** Each suggestion as "clue fit: target amount + target amount". */
function listSuggestions(targets, lineFields) {
  return createSuggester(targets)(buildLine(lineFields)).map(({ clue, fit, parts }) => {
    const texts = parts.map(({ target, amount }) => `${target.targetId} ${amount}`);
    return `${clue} ${fit}: ${texts.join(" + ")}`;
  });
}

function countCertain(targets, lines) {
  const suggestMatches = createSuggester(targets);
  return selectCertain(lines.map((line) => ({ suggestions: suggestMatches(buildLine(line)) })))
    .length;
}

test.for(["VIR inv 10 DUPONT", "INV10", "/RFB/inv.10/", "INV-0010", "INV10DUPONT", "INV 10 0,5%"])(
  "%s cites INV-10, and neither INV-1 nor INV-100",
  (reference) => {
    const invoices = ["INV-1", "INV-10", "INV-100"].map((number) => buildInvoice(number));
    expect(listSuggestions(invoices, { reference })).toEqual(["reference exact: INV-10 100.00"]);
  },
);

test.for(["INV-101", "INV-10A", "XINV-10", "10"])("%s does not cite INV-10", (reference) => {
  expect(listSuggestions([buildInvoice("INV-10")], { reference, amount: "5" })).toEqual([]);
});

test.for([
  ["PI-2026/0412", "pi20260412"],
  ["PI20260412", "PI 2026-0412"],
])("%s is cited as %s", ([number, reference]) => {
  expect(listSuggestions([buildInvoice(number)], { reference, amount: "5" })).toHaveLength(1);
});

test("a reference comes before an amount and a name", () => {
  const invoices = [
    buildInvoice("INV-1", "100.00", { party: "Dupont" }),
    buildInvoice("INV-2", "300.00"),
  ];
  expect(listSuggestions(invoices, { reference: "DUPONT INV-2" })).toEqual([
    "reference different: INV-2 100.00",
    "name exact: INV-1 100.00",
  ]);
});

test("a shortened name tells apart two invoices of the same amount", () => {
  const invoices = [
    buildInvoice("INV-1", "100.00", { party: "Épicerie Martin" }),
    buildInvoice("INV-2", "100.00", { party: "SARL Épicerie Dupont et Fils" }),
  ];
  expect(listSuggestions(invoices, { counterparty: "EPICERIE DUPONT" })).toEqual([
    "name exact: INV-2 100.00",
  ]);
});

test("an amount alone gives a choice", () => {
  expect(listSuggestions([buildInvoice("INV-1"), buildInvoice("INV-2")], {})).toEqual([
    "amount exact: INV-1 100.00",
    "amount exact: INV-2 100.00",
  ]);
});

test("a store's oldest invoices are suggested together when they add up", () => {
  const invoices = ["30.00", "70.00", "15.00"].map((balance, index) =>
    buildInvoice(`INV-${index}`, balance, { party: "Dupont" }),
  );
  expect(listSuggestions(invoices, { counterparty: "DUPONT" })).toEqual([
    "name exact: INV-0 30.00 + INV-1 70.00",
  ]);
});

test("a recent typed payment is suggested in place of its invoice", () => {
  const payment = buildInvoice("INV-1", "100.00", {
    kind: "payment",
    targetId: "typed",
    paidIds: ["INV-1"],
  });
  expect(listSuggestions([buildInvoice("INV-1"), payment], { reference: "INV-1" })).toEqual([
    "reference exact: typed 100.00",
  ]);
});

test("an older typed payment of the same amount is a choice", () => {
  const fields = { kind: "payment", targetId: "typed", paidIds: ["INV-1"], date: "2026-04-01" };
  const targets = [buildInvoice("INV-1"), buildInvoice("INV-1", "100.00", fields)];
  expect(listSuggestions(targets, { reference: "INV-1" })).toHaveLength(2);
});

test.for([
  { title: "euros per dollar", fxRate: "0.92", expected: "exact: PI-1 3000.00" },
  { title: "dollars per euro", fxRate: "1.0870", expected: "exact: PI-1 3000.00" },
  { title: "no rate", expected: "close: PI-1 3000.00" },
  { title: "the balance first", amount: "-6440", fxRate: "0.92", expected: "exact: PI-1 7000.00" },
  { title: "a part, direct", amount: "-800", fxRate: "0.8", expected: "different: PI-1 1000.00" },
  {
    title: "a part, inverted",
    amount: "-800",
    fxRate: "1.25",
    expected: "different: PI-1 1000.00",
  },
  { title: "a part with no rate", amount: "-800", expected: "different: PI-1 null" },
])("a dollar import paid in euros: $title", ({ expected, ...line }) => {
  expect(
    listSuggestions([buildImport("PI-1")], { reference: "PI-1", amount: "-2760", ...line }),
  ).toEqual([`reference ${expected}`]);
});

test.for([
  { title: "inside the amount", amount: "-2785", fee: "25.00" },
  { title: "booked apart", amount: "-2760", fee: "0.00" },
])("a reported fee is recognised as $title", ({ amount, fee }) => {
  const conversion = { fxRate: "0.92", foreignAmount: "3000", foreignCurrency: "USD" };
  const line = buildLine({ reference: "PI-1", amount, fees: "25", ...conversion });
  expect(createSuggester([buildImport("PI-1")])(line)).toMatchObject([{ fit: "exact", fee }]);
});

test("an exact amount hides a merely close one", () => {
  const customs = buildInvoice("PI-1", "2760.00", {
    kind: "bill",
    targetId: "duty",
    isDebit: true,
  });
  expect(
    listSuggestions([buildImport("PI-1"), customs], { reference: "PI-1", amount: "-2760" }),
  ).toEqual(["reference exact: duty 2760.00"]);
});

test("a fee that cites an import is not suggested as a payment of it", () => {
  expect(
    listSuggestions([buildImport("PI-1")], { reference: "FRAIS PI-1", amount: "-25" }),
  ).toEqual([]);
});

test("two imports that share a reference are a choice, and not certain", () => {
  const imports = [buildImport("PI-1"), buildImport("PI-1", { targetId: "other" })];
  const line = { reference: "PI-1", amount: "-2760", fxRate: "0.92" };
  expect(listSuggestions(imports, line)).toHaveLength(2);
  expect(countCertain(imports, [line])).toBe(0);
});

test("two lines that each pay a whole invoice are not certain", () => {
  const line = { reference: "INV-1" };
  expect(countCertain([buildInvoice("INV-1")], [line, line])).toBe(0);
});

test("a deposit and its balance are both certain", () => {
  const lines = ["-2760", "-6440"].map((amount) => ({ reference: "PI-1", amount, fxRate: "0.92" }));
  expect(countCertain([buildImport("PI-1")], lines)).toBe(2);
});

test("an invoice added by hand takes what the others leave", () => {
  const draft = { fee: "0", parts: [{ target: buildInvoice("INV-1"), amount: "35" }] };
  const { parts } = proposeAddition(buildLine({}), draft, buildInvoice("INV-2"));
  expect(parts.map((part) => part.amount)).toEqual(["35", "65.00"]);
});
