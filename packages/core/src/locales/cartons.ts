import type { Formatter } from "../format";
import { common } from "./common";
import { addMessages, i18n } from "./i18n";

// Not through `getTranslator`, which would load every text into the portals.
addMessages({ common });

export interface PackedQuantity {
  qty: number;
  unitsPerCarton: number | null;
}

/** Gives "3 cartons × 24 = 72", with any loose units, or undefined below one carton. */
export function describeCartons(
  { qty, unitsPerCarton }: PackedQuantity,
  formatter: Formatter,
): string | undefined {
  if (unitsPerCarton === null || qty < unitsPerCarton) return undefined;
  const t = i18n.getFixedT(formatter.language);
  const cartons = t("common.cartons", { count: Math.floor(qty / unitsPerCarton) });
  const looseUnits = qty % unitsPerCarton > 0 ? ` + ${qty % unitsPerCarton}` : "";
  return `${cartons} × ${unitsPerCarton}${looseUnits} = ${formatter.formatNumber(qty)}`;
}

/** In cartons, or else in units: "5 units". */
export function describeQuantity(quantity: PackedQuantity, formatter: Formatter): string {
  const cartons = quantity.unitsPerCarton === 1 ? undefined : describeCartons(quantity, formatter);
  return cartons ?? i18n.getFixedT(formatter.language)("common.units", { count: quantity.qty });
}
