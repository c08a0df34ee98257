import type { InputOf } from "@iom/core/contract/api";
import { toDecimal } from "@iom/core/money/decimal";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { OutboxEntry } from "../../data/outbox-entry";
import { useQuery, type Query } from "../../data/use-query";
import { Dialog } from "../../ui/dialog";
import { EmptyNote } from "../../ui/empty-state";
import { QueryPlaceholder } from "../../ui/query-placeholder";
import { NewCostDialog } from "../costs/new-cost-dialog";
import { PaymentDialog } from "../payments/payment-dialog";
import { SupplierPaymentDialog } from "../supplier-payments/payment-dialog";

interface CorrectionProps {
  entry: OutboxEntry;
  /** The corrected write is a new one, which replaces `entry`. */
  onSaved: () => unknown;
  onClose: () => void;
}

interface UnavailableFormProps {
  query: Query<unknown>;
  onClose: () => void;
}

function UnavailableForm({ query, onClose }: UnavailableFormProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={t("outbox.correct")} onClose={onClose}>
      {query.data ? (
        <EmptyNote>{t("payments.nothingDue")}</EmptyNote>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Dialog>
  );
}

function CostCorrection({ entry, ...handlers }: CorrectionProps): ReactNode {
  const cost = entry.input as InputOf<"createCostEntry">;
  const owner = cost.containerId
    ? { containerId: cost.containerId, importId: null }
    : { containerId: null, importId: cost.importId as string };
  return <NewCostDialog {...handlers} owner={owner} initialValues={cost} />;
}

function SupplierPaymentCorrection({ entry, ...handlers }: CorrectionProps): ReactNode {
  const payment = entry.input as InputOf<"createSupplierPayment">;
  const order = useQuery("getImport", { id: payment.importId });
  const account = useQuery("getImportBalance", { id: payment.importId });
  if (!order.data || !account.data) {
    return <UnavailableForm query={order.data ? account : order} onClose={handlers.onClose} />;
  }
  return (
    <SupplierPaymentDialog
      {...handlers}
      order={order.data}
      account={account.data}
      initialValues={payment}
    />
  );
}

function StorePaymentCorrection({ entry, ...handlers }: CorrectionProps): ReactNode {
  const { storeId, allocations, amount, ...typed } = entry.input as InputOf<"recordPayment">;
  const statement = useQuery("getStatement", { storeId });
  const invoices = statement.data?.openInvoices ?? [];
  if (invoices.length === 0)
    return <UnavailableForm query={statement} onClose={handlers.onClose} />;

  const citedIds = new Set(allocations.map((allocation) => allocation.invoiceId));
  const citedInvoices = invoices.filter((invoice) => citedIds.has(invoice.id));
  return (
    <PaymentDialog
      {...handlers}
      // The form starts again when the cached balances turn out to be outdated.
      key={JSON.stringify(invoices)}
      storeId={storeId}
      invoices={citedInvoices.length > 0 ? citedInvoices : invoices}
      initialValues={{ ...typed, amount: toDecimal(amount).abs().toString() }}
    />
  );
}

/** The writes that are made in a dialog, which opens again on what was typed. */
export const CORRECTION_DIALOGS: Partial<
  Record<OutboxEntry["endpointName"], (props: CorrectionProps) => ReactNode>
> = {
  createCostEntry: CostCorrection,
  createSupplierPayment: SupplierPaymentCorrection,
  recordPayment: StorePaymentCorrection,
};
