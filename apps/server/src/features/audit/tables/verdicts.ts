import { LANDED_COST_RIGHTS } from "@iom/core/permissions";
import { INTERNAL, type Tables } from "../declaration";
import { getBaseCurrency, money, percent, rate, reference, unitPrice } from "./columns";

export const verdictTables: Tables = {
  import_assumptions: {
    title: "verdicts.assumptions.title",
    rights: LANDED_COST_RIGHTS,
    noun: "assumption",
    parents: ["import_id"],
    columns: {
      import_id: reference("imports.one", "imports"),
      exchange_rate: rate("rates.one"),
      rate_currency: INTERNAL,
      freight_per_m3: money("verdicts.assumptions.freightPerM3", getBaseCurrency),
      fees_per_m3: money("verdicts.assumptions.feesPerM3", getBaseCurrency),
      duty_pct: percent("verdicts.assumptions.fallbackDuty"),
      target_margin_pct: percent("verdicts.assumptions.targetMarginPct"),
      ft20_cost: money("verdicts.assumptions.ft20Cost", getBaseCurrency),
      ft40_cost: money("verdicts.assumptions.ft40Cost", getBaseCurrency),
      ft40_high_cube_cost: money("verdicts.assumptions.ft40HighCubeCost", getBaseCurrency),
    },
  },
  import_line_assumptions: {
    title: "verdicts.assumptions.lineTitle",
    rights: LANDED_COST_RIGHTS,
    noun: "assumption",
    parents: ["import_id"],
    getName: (row, view) => view.getRow("import_lines", row.import_line_id).description,
    columns: {
      import_id: reference("imports.one", "imports"),
      import_line_id: reference("audit.titles.importLine", "import_lines"),
      selling_price: unitPrice("verdicts.sellingPrice", getBaseCurrency),
      duty_pct: percent("verdicts.dutyPct"),
    },
  },
};
