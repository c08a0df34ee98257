import { useTranslation } from "react-i18next";
import { useFormatter } from "../../ui/use-formatter";

interface PackedQuantity {
  qty: number;
  unitsPerCarton: number | null;
}

/** Gives "3 cartons × 24 = 72", with any loose units, or undefined below one carton. */
export function useCartonText(): (quantity: PackedQuantity) => string | undefined {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return ({ qty, unitsPerCarton }) => {
    if (unitsPerCarton === null || qty < unitsPerCarton) return undefined;
    const cartons = t("common.cartons", { count: Math.floor(qty / unitsPerCarton) });
    const looseUnits = qty % unitsPerCarton > 0 ? ` + ${qty % unitsPerCarton}` : "";
    return `${cartons} × ${unitsPerCarton}${looseUnits} = ${formatter.formatNumber(qty)}`;
  };
}
