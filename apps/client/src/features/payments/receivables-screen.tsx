import type { Receivables, StoreBalance } from "@iom/core/contract/payments";
import { sumIntegers } from "@iom/core/collections";
import { sumDecimals, toDecimal } from "@iom/core/money/decimal";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCompany } from "../../data/member";
import { usePagedQuery } from "../../data/use-paged-query";
import { useQuery } from "../../data/use-query";
import { toRecord } from "../../navigation/routes";
import { Amount } from "../../ui/amount";
import { Columns } from "../../ui/columns";
import { KeyFigure, KeyFigures } from "../../ui/key-figures";
import type { Column } from "../../ui/list/columns";
import { PagedTable } from "../../ui/list/paged-table";
import { LoadingScreen } from "../../ui/loading-screen";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { ShareBar } from "../../ui/share-bar";
import { useTheme } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";
import { PaymentsSection } from "./payments-section";
import { useDueText } from "./use-due-text";

/** In hexadecimal: the later the band, the stronger its colour. */
const LATE_BAND_ALPHAS = { upTo30: "99", upTo60: "bb", upTo90: "dd", over90: "ff" };

interface BandsFigureProps {
  filter: "unpaid" | "overdue";
  bands: Receivables["ageBands"];
}

function BandsFigure({ filter, bands }: BandsFigureProps): ReactNode {
  const { t } = useTranslation();
  const count = sumIntegers(bands.map((band) => band.count));
  return (
    <KeyFigure
      label={t(`sales.${filter}`)}
      note={t("dashboard.invoiceCount", { count })}
      to={{ screen: "Invoices", params: { filter } }}
    >
      <Amount
        variant="figure"
        value={sumDecimals(bands.map((band) => band.amount))}
        color={filter === "overdue" && count > 0 ? "warning" : "text"}
      />
    </KeyFigure>
  );
}

function AgeBands({ bands }: { bands: Receivables["ageBands"] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { baseCurrency } = useCompany();
  const { colors } = useTheme();
  const usedBands = bands.filter((band) => band.count > 0);
  if (usedBands.length === 0) return null;

  const shares = usedBands.map(({ band, amount }) => ({
    key: band,
    label: t(`payments.ageBands.${band}`),
    weight: Number(amount),
    color: band === "notDue" ? colors.text : colors.warning + LATE_BAND_ALPHAS[band],
    valueText: formatter.formatMoney(amount, baseCurrency),
  }));
  return (
    <Section title={t("payments.byAge")}>
      <ShareBar shares={shares} />
    </Section>
  );
}

function StoreBalances(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const getDueText = useDueText();
  const balances = usePagedQuery("listStoreBalances", {});
  const columns: Column<StoreBalance>[] = [
    { title: t("stores.one"), flex: 1.5, slot: "title", render: (row) => row.name },
    {
      title: t("payments.oldest"),
      flex: 1.5,
      slot: "subtitle",
      render: (row) => getDueText(row.oldestDueOn),
    },
    {
      title: t("payments.remindedOn"),
      width: 96,
      render: (row) => row.remindedOn && formatter.formatDate(row.remindedOn),
    },
    {
      title: t("payments.overdue"),
      width: 96,
      align: "right",
      slot: "status",
      render: ({ overdue }) =>
        toDecimal(overdue).gt(0) && <Amount value={overdue} color="warning" />,
    },
    {
      title: t("payments.balance"),
      width: 96,
      align: "right",
      slot: "value",
      render: (row) => <Amount value={row.balance} />,
    },
  ];
  return (
    <Section title={t("payments.byStore")}>
      <PagedTable
        query={balances}
        columns={columns}
        getTarget={(row) => toRecord("StoreStatement", row.id)}
        emptyText={t("payments.nothingDue")}
      />
    </Section>
  );
}

export function ReceivablesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery("getReceivables", {});
  if (!query.data) return <LoadingScreen title={t("payments.receivables")} query={query} />;

  const { ageBands, refundsDue } = query.data;
  return (
    <Screen title={t("payments.receivables")}>
      <KeyFigures>
        <BandsFigure filter="unpaid" bands={ageBands} />
        <BandsFigure filter="overdue" bands={ageBands.filter(({ band }) => band !== "notDue")} />
        {toDecimal(refundsDue).gt(0) && (
          <KeyFigure label={t("payments.refundDue")}>
            <Amount variant="figure" value={refundsDue} />
          </KeyFigure>
        )}
      </KeyFigures>
      <Columns aside={<PaymentsSection title={t("payments.latest")} />}>
        <AgeBands bands={ageBands} />
        <StoreBalances />
      </Columns>
    </Screen>
  );
}
