import type { PaybackProduct } from "@iom/core/contract/paybacks";
import { sumIfKnown } from "@iom/core/money/decimal";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import { toRecord } from "../../navigation/routes";
import { Amount } from "../../ui/amount";
import { LedgerRow } from "../../ui/ledger-row";
import type { Column } from "../../ui/list/columns";
import { TruncatedTable } from "../../ui/list/truncated-table";
import { Stack } from "../../ui/stack";
import { useFormatter } from "../../ui/use-formatter";

function countUnsoldUnits(product: PaybackProduct): number {
  return product.inStockQty + product.incomingQty;
}

export function UnsoldProducts({ products }: { products: readonly PaybackProduct[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { baseCurrency } = useCompany();
  const items = products.filter((product) => countUnsoldUnits(product) > 0);
  if (items.length === 0) return null;

  const totalValue = sumIfKnown(items.map((product) => product.unsoldValue));
  const valueText =
    totalValue &&
    t("paybacks.restValue", { amount: formatter.formatMoney(totalValue, baseCurrency) });
  const figure = { width: 116, align: "right", slot: "detail" } as const;
  const columns: Column<PaybackProduct>[] = [
    { title: t("products.one"), flex: 2, slot: "title", render: (product) => product.name },
    {
      ...figure,
      title: t("paybacks.unsoldQty"),
      render: (product) => formatter.formatNumber(countUnsoldUnits(product)),
    },
    {
      ...figure,
      title: t("paybacks.unsoldValue"),
      render: ({ unsoldValue }) =>
        unsoldValue ? <Amount value={unsoldValue} /> : t("verdicts.noPrice"),
    },
    {
      ...figure,
      title: t("paybacks.unsoldCost"),
      slot: "value",
      render: (product) => <Amount value={product.unsoldCost} />,
    },
  ];

  return (
    <Stack role="group" aria-label={t("paybacks.rest")}>
      <LedgerRow label={t("paybacks.rest")} details={[valueText]} isStrong>
        <Amount variant="strong" value={sumIfKnown(items.map((product) => product.unsoldCost))} />
      </LedgerRow>
      <TruncatedTable
        items={items}
        columns={columns}
        getTarget={({ id }) => toRecord("Product", id)}
      />
    </Stack>
  );
}
