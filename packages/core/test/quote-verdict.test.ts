import { describe, expect, test } from "vitest";
import { OrderAssumptions } from "../src/contract/verdicts";
import { toDecimal } from "../src/money/decimal";
import {
  computeContainerFill,
  computeFillSaving,
  findTightestFill,
} from "../src/rules/container-fill";
import { resolveAssumptions } from "../src/rules/quote-assumptions";
import { computeQuoteVerdict } from "../src/rules/quote-verdict";

/** 1,200 units in 5 m³. */
const MUG = {
  id: "mug",
  pricedQty: "100",
  unitsPerPricedUnit: 12,
  unitPrice: "12",
  unitsPerCarton: 24,
  cartonCm3: 100_000,
  product: { dutyPct: "10", cartonKg: "10", price: "2.5", priceSource: "markup" },
  typed: null,
};

/** 500 units in 10 m³. */
const PAN = {
  id: "pan",
  pricedQty: "500",
  unitsPerPricedUnit: 1,
  unitPrice: "4",
  unitsPerCarton: 10,
  cartonCm3: 200_000,
  product: { dutyPct: "5", cartonKg: null, price: "6.5", priceSource: "override" },
  typed: null,
};

const PAST_COSTS = {
  freightPerM3: { amount: "100" },
  feesPerM3: { amount: "40" },
  customsPerM3: { amount: "30" },
  containerCosts: { ft20: null, ft40: null, ft40HighCube: null },
};

function computeVerdict(lines, { typed = {}, charges = [], ...sources } = {}) {
  const assumptions = resolveAssumptions(
    {
      currency: "USD",
      baseCurrency: "EUR",
      incoterm: "FOB",
      referenceRate: { rate: "0.9" },
      markupPct: "60",
      pastCosts: PAST_COSTS,
      ...sources,
    },
    OrderAssumptions.parse({ targetMarginPct: "30", ...typed }),
  );
  return computeQuoteVerdict({ currency: "USD", lines, charges }, assumptions, "EUR");
}

/** With decimals as strings. */
function computeFirstLine(lines, options = {}) {
  const line = computeVerdict(lines, options).lines.find(({ id }) => id === lines[0].id);
  return JSON.parse(JSON.stringify(line));
}

describe("expected cost", () => {
  test("is goods, freight and fees, plus duty on goods and freight", () => {
    expect(computeFirstLine([MUG, PAN])).toMatchObject({
      goods: "1080",
      freight: "500",
      fees: "200",
      customs: "158",
      total: "1938",
    });
  });

  test("takes past customs per m³ only for a line without a duty rate", () => {
    expect(computeFirstLine([{ ...MUG, product: null }, PAN]).customs).toBe("150");
  });

  test("prefers a typed fallback duty rate to past customs", () => {
    const options = { typed: { dutyPct: "20" } };
    expect(computeFirstLine([{ ...MUG, product: null }], options).customs).toBe("316");
  });

  test("prefers a line's typed duty rate to the product's", () => {
    expect(computeFirstLine([{ ...MUG, typed: { dutyPct: "0" } }]).customs).toBe("0");
  });

  test.each([
    ["CIF", "1388"],
    ["DDP", "1280"],
  ])("leaves out what the supplier pays under %s", (incoterm, total) => {
    expect(computeFirstLine([MUG], { incoterm }).total).toBe(total);
  });

  test.each([
    ["USD", "960"],
    ["CNY", "1080"],
  ])("applies a rate typed for %s only to that currency", (rateCurrency, goods) => {
    expect(computeFirstLine([MUG], { typed: { exchangeRate: "0.8", rateCurrency } }).goods).toBe(
      goods,
    );
  });

  test.each([
    ["a volume", { cartonCm3: null }, {}],
    ["an exchange rate", {}, { referenceRate: null }],
    ["past freight", {}, { pastCosts: { ...PAST_COSTS, freightPerM3: null } }],
    ["any customs", { product: null }, { pastCosts: { ...PAST_COSTS, customsPerM3: null } }],
  ])("is unknown without %s", (_, line, options) => {
    expect(computeFirstLine([{ ...MUG, ...line }], options)).toMatchObject({
      outcome: "noCost",
      total: null,
      highestPrice: null,
    });
  });
});

describe("margin", () => {
  test("puts the losing line first", () => {
    expect(computeVerdict([MUG, PAN])).toMatchObject({
      lines: [
        { id: "pan", outcome: "loss", margin: { amount: "-90.00", pct: "-2.8" } },
        { id: "mug", outcome: "onTarget", margin: { amount: "1062.00", pct: "35.4" } },
      ],
      margin: { amount: "972.00", pct: "15.6" },
    });
  });

  test("of 35.4% is below the 37.5% that a markup of 60% gives", () => {
    expect(computeFirstLine([MUG], { typed: { targetMarginPct: null } }).outcome).toBe(
      "belowTarget",
    );
  });

  test("leaves out a new product, which has no selling price", () => {
    const { lines, margin } = computeVerdict([{ ...PAN, product: null }, MUG]);
    expect([lines[0].outcome, margin.amount]).toEqual(["noPrice", "1062.00"]);
  });

  test("takes a typed selling price", () => {
    const line = { ...MUG, product: null, typed: { sellingPrice: "2" } };
    expect(computeFirstLine([line]).margin.amount).toBe("470.00");
  });
});

describe("highest price", () => {
  test("is in the supplier's currency and priced unit, rounded down", () => {
    // ((3,000 × 0.7 − 200) / 1.1 − 500) / 0.9 / 100 dozen = 13.636…
    expect(computeFirstLine([MUG, PAN]).highestPrice).toBe("13.63");
  });

  test("is zero when shipping alone takes the margin", () => {
    expect(computeFirstLine([{ ...MUG, typed: { sellingPrice: "0.5" } }]).highestPrice).toBe("0");
  });

  test.each(["600", "-600"])("is the last to keep the margin with charges of %s", (amount) => {
    const options = { charges: [{ amount }] };
    const getTotalAt = (unitPrice) =>
      Number(computeFirstLine([{ ...MUG, unitPrice }, PAN], options).total);
    const { highestPrice } = computeFirstLine([MUG, PAN], options);

    expect(getTotalAt(highestPrice)).toBeLessThanOrEqual(2100);
    expect(getTotalAt(toDecimal(highestPrice).plus("0.01").toString())).toBeGreaterThan(2100);
  });
});

describe("container fill", () => {
  const { cargo } = computeVerdict([MUG, PAN]);

  test.each([
    ["ft20", "0.536", 1473],
    ["ft40", "0.259", 4873],
    ["ft40HighCube", "0.221", 6006],
  ])("of 15 m³ in a %s", (size, fraction, spareQty) => {
    const fill = computeContainerFill(cargo, size);
    expect([fill.fraction.toFixed(3), fill.spareQty]).toEqual([fraction, spareQty]);
  });

  test("saves the difference between the cost over 1,700 units and over 3,173", () => {
    const { unitSaving } = computeFillSaving(cargo, computeContainerFill(cargo, "ft20"), "2800");
    expect(unitSaving.toFixed(4)).toBe("0.7646");
  });

  test("needs two containers for 42 tonnes, whatever the volume", () => {
    const fill = computeContainerFill({ ...cargo, weightKg: toDecimal(42_000) }, "ft20");
    expect(fill).toMatchObject({ containerCount: 2, isLimitedByWeight: true, spareQty: 566 });
  });

  test.each([
    ["28", "ft20"],
    ["28.001", "ft40"],
    ["60", "ft40HighCube"],
  ])("of %s m³ is tightest in a %s", (volumeM3, size) => {
    expect(findTightestFill({ ...cargo, volumeM3: toDecimal(volumeM3) }).size).toBe(size);
  });

  test("is unknown while a line lacks its volume", () => {
    expect(computeVerdict([MUG, { ...PAN, cartonCm3: null }]).cargo).toBeNull();
  });
});
