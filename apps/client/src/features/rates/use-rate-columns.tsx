import type { CurrencyRate } from "@iom/core/contract/rates";
import { toDecimal } from "@iom/core/money/decimal";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import type { Column } from "../../ui/list/columns";
import { Status } from "../../ui/status";
import { Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";

function RateStatus({ reference }: Pick<CurrencyRate, "reference">): ReactNode {
  const { t } = useTranslation();
  if (!reference) return <Status tone="warning" label={t("rates.missing")} />;
  if (reference.isStale) return <Status tone="warning" label={t("rates.stale")} />;
  return <Status tone="success" label={t("rates.current")} />;
}

export function useRateColumns(): Column<CurrencyRate>[] {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { baseCurrency } = useCompany();
  return [
    {
      title: t("common.currency"),
      flex: 2,
      slot: "title",
      render: ({ currency }) => `${currency} · ${t(`currencies.${currency}`)}`,
    },
    {
      title: t("rates.sourceLabel"),
      slot: "subtitle",
      render: ({ reference }) => reference && t(`rates.source.${reference.source}`),
    },
    {
      title: t("common.date"),
      slot: "subtitle",
      render: ({ reference }) => reference && formatter.formatDate(reference.date),
    },
    {
      title: t("common.status"),
      slot: "status",
      render: ({ reference }) => <RateStatus reference={reference} />,
    },
    {
      title: t("rates.inverse", { currency: baseCurrency }),
      width: 110,
      align: "right",
      render: ({ reference }) =>
        reference && formatter.formatNumber(toDecimal(1).div(reference.rate), 4, 4),
    },
    {
      title: t("rates.rate"),
      width: 110,
      align: "right",
      slot: "value",
      render: ({ reference }) =>
        reference && <Text variant="strong">{formatter.formatRate(reference.rate)}</Text>,
    },
  ];
}
