import type { AccountEntry, OpenInvoice, Statement } from "@iom/core/contract/payments";
import { LIMITS } from "@iom/core/limits";
import { toDecimal } from "@iom/core/money/decimal";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { api } from "../../data/api";
import { usePagedQuery } from "../../data/use-paged-query";
import { useQuery } from "../../data/use-query";
import { toRecord, type RouteProps } from "../../navigation/routes";
import { saveDownload } from "../../platform/save-download";
import { Amount } from "../../ui/amount";
import { DownloadIcon } from "../../ui/icons";
import type { Column } from "../../ui/list/columns";
import { PagedTable } from "../../ui/list/paged-table";
import { Table } from "../../ui/list/table";
import type { RowTarget } from "../../ui/list/table-row";
import { LoadingScreen } from "../../ui/loading-screen";
import { Screen } from "../../ui/screen";
import { Section } from "../../ui/section";
import { useFormatter } from "../../ui/use-formatter";
import { toSalesDoc } from "../sales/sales-navigation";
import { PaymentDetailsDialog } from "./payment-details-dialog";
import { StatementFigures } from "./statement-figures";
import { useDueText } from "./use-due-text";
import { usePaymentAction } from "./use-payment-action";
import { useReminderAction } from "./use-reminder-action";

const AMOUNT_COLUMN = { width: 112, align: "right" } as const;

function OpenInvoices({ statement }: { statement: Statement }): ReactNode {
  const { t } = useTranslation();
  const getDueText = useDueText();
  const reminderAction = useReminderAction(statement);
  const columns: Column<OpenInvoice>[] = [
    { title: t("sales.number"), slot: "title", render: (row) => row.number },
    {
      title: t("common.status"),
      flex: 2,
      slot: "subtitle",
      render: (row) =>
        toDecimal(row.balance).lt(0) ? t("payments.refundDue") : getDueText(row.dueOn),
    },
    { ...AMOUNT_COLUMN, title: t("sales.gross"), render: (row) => <Amount value={row.total} /> },
    {
      ...AMOUNT_COLUMN,
      title: t("payments.balanceDue"),
      slot: "value",
      render: (row) => <Amount value={row.balance} />,
    },
  ];
  return (
    <Section
      title={t("payments.openInvoices")}
      action={toDecimal(statement.overdue).gt(0) && reminderAction}
    >
      <Table
        items={statement.openInvoices}
        columns={columns}
        getTarget={(row) => toRecord("Invoice", row.id)}
        emptyText={t("payments.nothingDue")}
      />
    </Section>
  );
}

function AccountHistory({ storeId }: { storeId: string }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const entries = usePagedQuery("listAccountEntries", { storeId });
  const [paymentId, setPaymentId] = useState<string | null>(null);

  function getTarget({ id, kind }: AccountEntry): RowTarget {
    return kind === "invoice" || kind === "credit"
      ? toSalesDoc({ id, kind })
      : () => setPaymentId(id);
  }

  const columns: Column<AccountEntry>[] = [
    {
      title: t("payments.entry"),
      slot: "title",
      render: (row) => t(`payments.entryKinds.${row.kind}`),
    },
    { title: t("common.date"), slot: "subtitle", render: (row) => formatter.formatDate(row.date) },
    { title: t("payments.reference"), slot: "subtitle", render: (row) => row.reference },
    {
      ...AMOUNT_COLUMN,
      title: t("common.amount"),
      slot: "value",
      render: (row) => <Amount value={row.amount} />,
    },
    {
      ...AMOUNT_COLUMN,
      title: t("payments.balance"),
      slot: "status",
      render: (row) => <Amount value={row.balance} color="textMuted" />,
    },
  ];
  return (
    <Section title={t("payments.history")}>
      <PagedTable
        query={entries}
        columns={columns}
        getTarget={getTarget}
        emptyText={t("payments.emptyHistory")}
      />
      {paymentId !== null && (
        <PaymentDetailsDialog id={paymentId} onClose={() => setPaymentId(null)} />
      )}
    </Section>
  );
}

function StatementView({ statement }: { statement: Statement }): ReactNode {
  const { t } = useTranslation();
  const { id: storeId, name, openInvoices } = statement;
  const payment = usePaymentAction(storeId, openInvoices.slice(0, LIMITS.documentLineCount));
  const pdfAction = {
    label: t("sales.pdf"),
    icon: DownloadIcon,
    onPress: async () => saveDownload(await api.downloadStatement({ storeId })),
  };
  return (
    <Screen
      title={name}
      subtitle={t("payments.statement")}
      primaryAction={payment.action}
      actions={[pdfAction]}
    >
      <StatementFigures statement={statement} />
      <OpenInvoices statement={statement} />
      <AccountHistory storeId={storeId} />
      {payment.dialog}
    </Screen>
  );
}

export function StatementScreen({ route }: RouteProps<"StoreStatement">): ReactNode {
  const { t } = useTranslation();
  const query = useQuery("getStatement", { storeId: route.params.id });
  if (!query.data) return <LoadingScreen title={t("payments.statement")} query={query} />;
  return <StatementView statement={query.data} />;
}
