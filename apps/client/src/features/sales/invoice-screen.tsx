import type { Invoice, SalesLine } from "@iom/core/contract/sales";
import { invoiceLifecycle } from "@iom/core/lifecycles/sales-lifecycle";
import { omitHidden } from "@iom/core/permissions";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useQuery } from "../../data/use-query";
import { TextLink } from "../../navigation/link";
import { toRecord, type RouteProps } from "../../navigation/routes";
import { Amount } from "../../ui/amount";
import { Fact } from "../../ui/fact";
import { KeyFigure, KeyFigures } from "../../ui/key-figures";
import type { Column } from "../../ui/list/columns";
import { Table } from "../../ui/list/table";
import { LoadingScreen } from "../../ui/loading-screen";
import { Screen } from "../../ui/screen";
import { Columns, Section } from "../../ui/section";
import { Caption } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";
import { InvoiceEditor } from "./invoice-editor";
import { MarginAmount, useMarginNote } from "./margin-amount";
import { SalesTotals } from "./sales-totals";

function InvoiceLines({ lines }: { lines: readonly SalesLine[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function renderPrice({ unitPrice, discountPct }: SalesLine): ReactNode {
    return (
      <>
        <Amount value={unitPrice} isUnitPrice />
        {discountPct !== null && <Caption>{`−${formatter.formatPercent(discountPct)}`}</Caption>}
      </>
    );
  }

  const columns: Column<SalesLine>[] = [
    { title: t("products.one"), flex: 1.5, slot: "title", render: (line) => line.description },
    {
      title: t("common.quantity"),
      width: 60,
      align: "right",
      slot: "detail",
      render: (line) => formatter.formatNumber(line.qty),
    },
    { title: t("sales.unitPrice"), width: 90, align: "right", slot: "detail", render: renderPrice },
    {
      title: t("sales.lineNet"),
      width: 92,
      align: "right",
      slot: "value",
      render: (line) => <Amount value={line.net} />,
    },
    {
      title: t("sales.margin"),
      width: 100,
      align: "right",
      slot: "detail",
      render: ({ margin }) => margin && <MarginAmount margin={margin} />,
    },
    {
      title: t("sales.stockLeft"),
      width: 76,
      align: "right",
      slot: "detail",
      render: ({ onHand }) => onHand !== null && formatter.formatNumber(onHand),
    },
  ];
  return (
    <Section title={t("common.lines")}>
      <Table
        items={lines}
        columns={columns}
        getTarget={({ productId }) => (productId ? toRecord("Product", productId) : undefined)}
      />
    </Section>
  );
}

function InvoiceView({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { margin, marginAtIssue, issuedOn, dueOn } = invoice;
  const marginNote = useMarginNote(margin);
  const isRevalued = omitHidden(margin)?.amount !== omitHidden(marginAtIssue)?.amount;

  const details = (
    <Section title={t("common.details")}>
      <Fact label={t("stores.one")}>
        <TextLink to={toRecord("Store", invoice.storeId)}>{invoice.storeName}</TextLink>
      </Fact>
      <Fact label={t("sales.issuedOn")}>{issuedOn && formatter.formatDate(issuedOn)}</Fact>
      <Fact label={t("sales.dueOn")}>{dueOn && formatter.formatDate(dueOn)}</Fact>
      <SalesTotals lines={invoice.lines} />
    </Section>
  );
  return (
    <Screen title={invoice.number ?? t("sales.draftTitle")} subtitle={invoice.storeName}>
      <KeyFigures>
        <KeyFigure label={t("sales.gross")} note={t(`sales.status.${invoice.status}`)}>
          <Amount variant="figure" value={invoice.total} />
        </KeyFigure>
        {margin && (
          <KeyFigure label={t("sales.margin")} note={marginNote}>
            <MarginAmount variant="figure" margin={margin} />
          </KeyFigure>
        )}
        {marginAtIssue && isRevalued && (
          <KeyFigure label={t("sales.marginAtIssue")}>
            <MarginAmount variant="figure" margin={marginAtIssue} />
          </KeyFigure>
        )}
      </KeyFigures>
      <Columns aside={details}>
        <InvoiceLines lines={invoice.lines} />
      </Columns>
    </Screen>
  );
}

export function InvoiceScreen({ route }: RouteProps<"Invoice">): ReactNode {
  const { t } = useTranslation();
  const query = useQuery("getInvoice", route.params);
  const invoice = query.data;
  if (!invoice) return <LoadingScreen title={t("sales.invoice")} query={query} />;
  if (invoiceLifecycle.allowsAction(invoice.status, "edit"))
    return <InvoiceEditor draft={invoice} />;
  return <InvoiceView invoice={invoice} />;
}
