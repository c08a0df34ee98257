import type { Currency } from "@iom/core/money/currency";
import type { LineVerdict } from "@iom/core/rules/quote-verdict";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Amount } from "../../ui/amount";
import type { Column } from "../../ui/list/columns";
import { TruncatedTable } from "../../ui/list/truncated-table";
import { Caption } from "../../ui/text";
import { LineMargin } from "./line-margin";
import { useVerdictTexts } from "./use-verdict-texts";

interface VerdictLinesProps {
  lines: readonly LineVerdict[];
  currency: Currency;
  onSelect: (line: LineVerdict) => void;
}

export function VerdictLines({ lines, currency, onSelect }: VerdictLinesProps): ReactNode {
  const { t } = useTranslation();
  const { formatUnitCost, formatSupplierPrice, formatHighestPrice } = useVerdictTexts();
  const figure = { align: "right", slot: "detail" } as const;

  function renderSellingPrice({ sellingPrice, priceSource }: LineVerdict): ReactNode {
    if (sellingPrice === null) return null;
    const hasCaveat = priceSource === "typed" || priceSource === "markup";
    return (
      <>
        <Amount value={sellingPrice} isUnitPrice />
        {hasCaveat && <Caption>{t(`verdicts.priceSource.${priceSource}`)}</Caption>}
      </>
    );
  }

  const columns: Column<LineVerdict>[] = [
    { title: t("products.one"), flex: 1.5, slot: "title", render: (line) => line.description },
    {
      ...figure,
      title: t("verdicts.unitCost"),
      width: 80,
      render: ({ total, qty }) => total && formatUnitCost(total.div(qty)),
    },
    { ...figure, title: t("verdicts.sellingPrice"), width: 84, render: renderSellingPrice },
    {
      title: t("pricing.margin"),
      width: 84,
      align: "right",
      slot: "value",
      render: (line) => <LineMargin line={line} />,
    },
    {
      title: t("verdicts.quotedPrice"),
      width: 100,
      align: "right",
      slot: "subtitle",
      render: (line) => formatSupplierPrice(line.unitPrice, currency, line),
    },
    {
      ...figure,
      title: t("verdicts.highestPrice"),
      width: 100,
      render: (line) => formatHighestPrice(currency, line),
    },
  ];

  return (
    <TruncatedTable items={lines} columns={columns} getTarget={(line) => () => onSelect(line)} />
  );
}
