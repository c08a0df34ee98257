import type { Formatter } from "../format";
import { getTranslator } from "./translator";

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
  const t = getTranslator(formatter.language);
  const cartons = t("common.cartons", { count: Math.floor(qty / unitsPerCarton) });
  const looseUnits = qty % unitsPerCarton > 0 ? ` + ${qty % unitsPerCarton}` : "";
  return `${cartons} × ${unitsPerCarton}${looseUnits} = ${formatter.formatNumber(qty)}`;
}
