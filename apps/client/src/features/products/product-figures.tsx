import type { Product } from "@iom/core/contract/products";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Amount } from "../../ui/amount";
import { KeyFigure, KeyFigures } from "../../ui/key-figures";
import { Units } from "../stock/units";
import { useCartonText } from "./use-carton-text";

export function ProductFigures({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const getCartonText = useCartonText();
  const { onHand, reserved, available, incoming, quoted, unitCost, suggestedPrice } = product;
  return (
    <KeyFigures>
      <KeyFigure label={t("products.onHand")} note={getCartonText({ ...product, qty: onHand })}>
        <Units variant="figure" value={onHand} />
      </KeyFigure>
      <KeyFigure label={t("stock.available")} note={t("stock.reservedUnits", { count: reserved })}>
        <Units variant="figure" value={available} color={available < 0 ? "danger" : "text"} />
      </KeyFigure>
      <KeyFigure
        label={t("stock.incoming")}
        note={
          quoted > 0
            ? t("stock.quotedUnits", { count: quoted })
            : getCartonText({ ...product, qty: incoming })
        }
      >
        <Units variant="figure" value={incoming} />
      </KeyFigure>
      <KeyFigure label={t("products.landedCost")} note={t("products.averageHint")}>
        <Amount variant="figure" value={unitCost} isUnitPrice />
      </KeyFigure>
      {suggestedPrice !== null && (
        <KeyFigure label={t("products.suggestedPrice")}>
          <Amount variant="figure" value={suggestedPrice} isUnitPrice />
        </KeyFigure>
      )}
      <KeyFigure label={t("products.stockValue")}>
        <Amount variant="figure" value={product.stockValue} />
      </KeyFigure>
    </KeyFigures>
  );
}
