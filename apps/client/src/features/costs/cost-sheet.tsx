import type { CostSheet, CostSheetLine } from "@iom/core/contract/costs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import type { Query } from "../../data/use-query";
import { toRecord } from "../../navigation/routes";
import { Amount } from "../../ui/amount";
import { Fact } from "../../ui/fact";
import type { Column } from "../../ui/list/columns";
import { Table } from "../../ui/list/table";
import { QueryPlaceholder } from "../../ui/query-placeholder";
import { Section } from "../../ui/section";
import { ShareBar } from "../../ui/share-bar";
import { Stack } from "../../ui/stack";
import { Status } from "../../ui/status";
import { Caption } from "../../ui/text";
import { SPACE } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";
import { useRateText } from "./use-rate-text";

function CostBreakdown({ sheet }: { sheet: CostSheet }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { baseCurrency } = useCompany();
  const parts = [
    { label: t("costs.goods"), amount: sheet.goods },
    ...sheet.sharesByType.map(({ type, amount }) => ({ label: t(`costs.type.${type}`), amount })),
  ];
  const shares = parts.flatMap(({ label, amount }) =>
    typeof amount === "string"
      ? [
          {
            key: label,
            label,
            weight: Number(amount),
            valueText: formatter.formatMoney(amount, baseCurrency),
          },
        ]
      : [],
  );
  return shares.length > 1 && <ShareBar shares={shares} />;
}

/** Says what makes the sheet incomplete or estimated. */
function CostNotes({ sheet }: { sheet: CostSheet }): ReactNode {
  const { t } = useTranslation();
  const getRateText = useRateText();
  const gaps = [
    ...sheet.lines.flatMap(({ name, missingMeasures }) =>
      missingMeasures.map((measure) => t(`costs.missing.${measure}`, { name })),
    ),
    ...sheet.orders.flatMap(({ rate, currency }) =>
      rate === null ? t("costs.missing.rate", { currency }) : [],
    ),
  ];
  return (
    <Stack gap="xs" style={{ paddingTop: SPACE.sm }}>
      {[...new Set(gaps)].map((gap) => (
        <Caption key={gap} color="warning">
          {gap}
        </Caption>
      ))}
      {sheet.orders.map(
        ({ id, ref, currency, referenceRate }) =>
          referenceRate && (
            <Caption key={id}>
              {t("costs.orderRate", { ref, currency, rate: getRateText(referenceRate) })}
            </Caption>
          ),
      )}
    </Stack>
  );
}

export function CostSheetSection({ query }: { query: Query<CostSheet> }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const sheet = query.data;
  if (!sheet) return <QueryPlaceholder query={query} />;

  const columns: Column<CostSheetLine>[] = [
    { title: t("products.one"), flex: 1.5, slot: "title", render: (line) => line.name },
    {
      title: t("common.quantity"),
      width: 56,
      align: "right",
      render: (line) => formatter.formatNumber(line.qty),
    },
    {
      title: t("costs.goods"),
      width: 92,
      align: "right",
      render: (line) => <Amount value={line.goods} />,
    },
    {
      title: t("costs.title"),
      width: 92,
      align: "right",
      render: (line) => <Amount value={line.share} />,
    },
    {
      title: t("costs.perUnit"),
      width: 100,
      align: "right",
      slot: "detail",
      render: (line) => <Amount variant="strong" value={line.unitCost} isUnitPrice />,
    },
    {
      title: t("costs.perCarton"),
      width: 92,
      align: "right",
      slot: "detail",
      render: (line) => <Amount value={line.cartonCost} />,
    },
  ];
  const caveat = sheet.isIncomplete
    ? t("costs.incomplete")
    : sheet.isEstimated && t("costs.estimated");

  return (
    <Section
      title={t("costs.sheet")}
      accessory={caveat && <Status tone="warning" label={caveat} />}
    >
      <CostBreakdown sheet={sheet} />
      <Table
        items={sheet.lines}
        columns={columns}
        getTarget={(line) => toRecord("Product", line.productId)}
      />
      <Fact label={t("costs.landedTotal")} isStrong>
        <Amount variant="strong" value={sheet.total} />
      </Fact>
      <CostNotes sheet={sheet} />
    </Section>
  );
}
