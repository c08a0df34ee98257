import type { SupplierProduct } from "@iom/core/contract/suppliers";
import type { Currency } from "@iom/core/money/currency";
import { computeLineAmount, computeStockQty } from "@iom/core/rules/import-totals";
import { use, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Amount } from "../../ui/amount";
import { Row } from "../../ui/stack";
import { Caption } from "../../ui/text";
import { SPACE, useTheme } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { useFormatter } from "../../ui/use-formatter";
import { EvidenceContext } from "../documents/sourced-field";
import type { LineFacts } from "./complete-line";
import { computePriceChange, CountedLine, PricedLine } from "./line-figures";
import type { ReviewControl, ReviewLine } from "./review-values";

interface LineProps {
  control: ReviewControl;
  index: number;
  facts: LineFacts;
}

/** Quantity × price, against the printed amount when they differ. */
export function LineAmount({ control, index, facts }: LineProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { controlHeight } = useTheme();
  const evidence = use(EvidenceContext);
  const [line, currency] = useWatch({ control, name: [`lines.${index}`, "currency"] });
  const priced = PricedLine.safeParse(line).data;
  if (!priced || !currency) return null;

  const amount = computeLineAmount(priced, currency);
  const printedAmount = facts.printed.amount ?? amount;
  const isDifferent = !amount.eq(printedAmount);
  return (
    <Touchable
      tabIndex={-1}
      onPress={() => evidence.showField(`${line?.id}.amount`)}
      style={{ minHeight: controlHeight, alignItems: "flex-end", justifyContent: "center" }}
    >
      <Amount
        variant="strong"
        value={amount}
        currency={currency}
        color={isDifferent ? "warning" : "text"}
      />
      {isDifferent && (
        <Caption color="warning">
          {t("proformas.printed", { amount: formatter.formatMoney(printedAmount, currency) })}
        </Caption>
      )}
    </Touchable>
  );
}

interface PriceChangeProps {
  line: ReviewLine;
  currency: Currency;
  lastOrder: SupplierProduct;
}

function PriceChange({ line, currency, lastOrder }: PriceChangeProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const change = computePriceChange(line, currency, lastOrder);
  const lastPrice = formatter.formatUnitPrice(lastOrder.lastUnitPrice, lastOrder.lastCurrency);
  const price = lastOrder.pricedUnit ? `${lastPrice} / ${lastOrder.pricedUnit}` : lastPrice;
  if (change === null) return <Caption>{t("proformas.price.last", { price })}</Caption>;
  if (change.eq(0)) return <Caption>{t("proformas.price.same")}</Caption>;

  const percent = formatter.formatPercent(change.abs());
  return change.gt(0) ? (
    <Caption color="warning">{t("proformas.price.up", { percent, price })}</Caption>
  ) : (
    <Caption color="success">{t("proformas.price.down", { percent, price })}</Caption>
  );
}

/** The quantity in stock units, and the price against the last order's. */
export function LineNotes({ control, index, facts }: LineProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [line, currency] = useWatch({ control, name: [`lines.${index}`, "currency"] });
  if (!line) return null;
  const counted = CountedLine.safeParse(line).data;

  return (
    <Row wrap justify="space-between" style={{ columnGap: SPACE.lg }}>
      {line.pricedUnit && line.unitsPerPricedUnit === null ? (
        <Caption color="warning">
          {t("proformas.unitSize.question", { unit: line.pricedUnit })}
        </Caption>
      ) : null}
      {counted && counted.unitsPerPricedUnit > 1 && (
        <Caption color="text">
          {t("proformas.stockQty", {
            qty: `${formatter.formatNumber(counted.pricedQty)} ${line.pricedUnit ?? ""}`.trim(),
            unitSize: counted.unitsPerPricedUnit,
            stockQty: formatter.formatNumber(computeStockQty(counted)),
          })}
        </Caption>
      )}
      {facts.lastOrder && currency && (
        <PriceChange line={line} currency={currency} lastOrder={facts.lastOrder} />
      )}
    </Row>
  );
}
