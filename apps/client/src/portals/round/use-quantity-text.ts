import { useTranslation } from "react-i18next";

type Quantity = Record<"qty" | "unitsPerCarton", number>;

/** What a person carries: "3 cartons", "2 cartons + 5 units". */
export function useQuantityText(): (quantity: Quantity) => string {
  const { t } = useTranslation();
  return ({ qty, unitsPerCarton }) => {
    const cartonCount = unitsPerCarton === 1 ? 0 : Math.floor(qty / unitsPerCarton);
    const unitCount = qty - cartonCount * unitsPerCarton;
    const parts = [
      cartonCount > 0 && t("common.cartons", { count: cartonCount }),
      (unitCount > 0 || qty === 0) && t("common.units", { count: unitCount }),
    ];
    return parts.filter(Boolean).join(" + ");
  };
}
