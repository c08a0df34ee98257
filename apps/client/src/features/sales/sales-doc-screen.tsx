import type { SalesDoc, SalesDocSummary } from "@iom/core/contract/sales-docs";
import { SALES_LIFECYCLES } from "@iom/core/lifecycles/sales-lifecycle";
import { omitHidden } from "@iom/core/permissions";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCanCall, useCompany } from "../../data/member";
import { useQuery } from "../../data/use-query";
import { TextLink } from "../../navigation/link";
import { toRecord, type RouteProps } from "../../navigation/routes";
import { Amount } from "../../ui/amount";
import { Banner } from "../../ui/banner";
import { BelowFold } from "../../ui/below-fold";
import { Columns } from "../../ui/columns";
import { Fact } from "../../ui/fact";
import { KeyFigure, KeyFigures } from "../../ui/key-figures";
import type { Column } from "../../ui/list/columns";
import { Table } from "../../ui/list/table";
import { LoadingScreen } from "../../ui/loading-screen";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { useFormatter } from "../../ui/use-formatter";
import { HistorySection } from "../audit/record-history";
import { BalanceFigure } from "../payments/invoice-settlement";
import { PaymentsSection } from "../payments/payments-section";
import { StoreSubtitle } from "../stores/store-subtitle";
import { MarginAmount, useMarginNote } from "./margin-amount";
import { SalesDocEditor } from "./sales-doc-editor";
import { SalesDocLines } from "./sales-doc-lines";
import { SalesDocStatus } from "./sales-doc-status";
import { toSalesDoc } from "./sales-navigation";
import { useSalesDocActions } from "./use-sales-doc-actions";

function SalesDocFigures({ doc }: { doc: SalesDoc }): ReactNode {
  const { t } = useTranslation();
  const net = useFormatter().formatMoney(doc.netTotal, useCompany().baseCurrency);
  const { margin, marginAtIssue } = doc;
  // A credit note's share of the price would be positive beside a negative amount.
  const marginNote = useMarginNote(margin, doc.kind !== "credit");
  const isCredited = doc.relatedDocs.some((related) => related.kind === "credit");
  const marginLabels = {
    quote: t("sales.expectedMargin"),
    invoice: t(isCredited ? "sales.marginBeforeCredits" : "sales.margin"),
    credit: t("sales.marginEffect"),
  };
  const isRevalued = omitHidden(margin)?.amount !== omitHidden(marginAtIssue)?.amount;
  const totalText = doc.isCarriedOver
    ? { label: t("spreadsheetImports.carriedAmount") }
    : { label: t("sales.gross"), note: t("sales.netNote", { amount: net }) };
  return (
    <KeyFigures>
      <KeyFigure {...totalText}>
        <Amount variant="figure" value={doc.total} />
      </KeyFigure>
      <BalanceFigure invoice={doc} />
      {margin && (
        <KeyFigure label={marginLabels[doc.kind]} note={marginNote}>
          <MarginAmount variant="figure" margin={margin} />
        </KeyFigure>
      )}
      {marginAtIssue && isRevalued && (
        <KeyFigure label={t("sales.marginAtIssue")} note={t("sales.marginRevalued")}>
          <MarginAmount variant="figure" margin={marginAtIssue} />
        </KeyFigure>
      )}
    </KeyFigures>
  );
}

function SalesDocAside({ doc }: { doc: SalesDoc }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const formatDate = (date?: string | null): ReactNode => date && formatter.formatDate(date);
  const relatedColumns: Column<SalesDocSummary>[] = [
    {
      title: t("sales.number"),
      flex: 3,
      slot: "title",
      render: (row) => [t(`sales.${row.kind}.one`), row.number].filter(Boolean).join(" "),
    },
    { title: t("common.date"), slot: "subtitle", render: (row) => formatDate(row.issuedOn) },
    { title: t("common.status"), slot: "status", render: (row) => <SalesDocStatus doc={row} /> },
    { title: t("sales.gross"), slot: "value", render: (row) => <Amount value={row.total} /> },
  ];

  return (
    <>
      <Section title={t(`sales.${doc.kind}.one`)}>
        <Fact label={t("stores.one")}>
          <TextLink to={toRecord("Store", doc.storeId)}>{doc.storeName}</TextLink>
        </Fact>
        <Fact label={t("sales.issuedOn")}>{formatDate(doc.issuedOn)}</Fact>
        {doc.kind !== "credit" && (
          <Fact label={t(`sales.${doc.kind}.dueOn`)}>{formatDate(doc.dueOn)}</Fact>
        )}
        <Fact label={t("sales.emailedOn")}>{formatDate(doc.emailedOn)}</Fact>
        <Fact label={t("payments.remindedOn")}>
          {formatDate(omitHidden(doc.settlement)?.remindedOn)}
        </Fact>
      </Section>
      {doc.relatedDocs.length > 0 && (
        <Section title={t("sales.related")}>
          <Table items={doc.relatedDocs} columns={relatedColumns} getTarget={toSalesDoc} />
        </Section>
      )}
    </>
  );
}

function SalesDocView({ doc }: { doc: SalesDoc }): ReactNode {
  const { t } = useTranslation();
  const { dialog, ...actions } = useSalesDocActions(doc);
  const subtitle = (
    <StoreSubtitle storeName={doc.storeName} status={<SalesDocStatus doc={doc} />} />
  );
  return (
    <Screen title={doc.number ?? t("sales.state.draft")} subtitle={subtitle} {...actions}>
      <SalesDocFigures doc={doc} />
      <Columns aside={<SalesDocAside doc={doc} />}>
        {doc.isCarriedOver ? (
          <Banner tone="info" title={t("spreadsheetImports.carriedOver")}>
            {t("spreadsheetImports.carriedOverHint")}
          </Banner>
        ) : (
          <SalesDocLines doc={doc} />
        )}
        {omitHidden(doc.settlement) && (
          <BelowFold>
            <PaymentsSection title={t("payments.title")} invoiceId={doc.id} />
          </BelowFold>
        )}
      </Columns>
      <HistorySection kind="sales_docs" recordId={doc.id} />
      {dialog}
    </Screen>
  );
}

export function SalesDocScreen({
  route,
}: RouteProps<"Quote" | "Invoice" | "CreditNote">): ReactNode {
  const { t } = useTranslation();
  const query = useQuery("getSalesDoc", route.params);
  const canEdit = useCanCall("updateSalesDoc");
  const doc = query.data;
  if (!doc) return <LoadingScreen title={t("navigation.sales")} query={query} />;

  const isEditable = canEdit && SALES_LIFECYCLES[doc.kind].allowsAction(doc.status, "edit");
  if (isEditable && doc.kind !== "credit") {
    return <SalesDocEditor kind={doc.kind} draft={doc} />;
  }
  return <SalesDocView doc={doc} />;
}
