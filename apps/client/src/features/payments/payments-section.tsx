import type { Payment } from "@iom/core/contract/payments";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePagedQuery } from "../../data/use-paged-query";
import { Amount } from "../../ui/amount";
import type { Column } from "../../ui/list/columns";
import { PagedTable } from "../../ui/list/paged-table";
import { Section } from "../../ui/section";
import { useFormatter } from "../../ui/use-formatter";
import { PaymentDetailsDialog } from "./payment-details-dialog";

const PAGE_SIZE = 10;

/** The payments of one invoice, each with that invoice's share, or else those of all stores. */
export function PaymentsSection({
  title,
  invoiceId,
}: {
  title: string;
  invoiceId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const payments = usePagedQuery("listPayments", { invoiceId, limit: PAGE_SIZE });
  const [openId, setOpenId] = useState<string | null>(null);

  function renderAmount({ amount, allocations, isReversed }: Payment): ReactNode {
    const share = allocations.find((allocation) => allocation.invoiceId === invoiceId);
    return (
      <Amount
        value={share?.amount ?? amount}
        style={isReversed && { textDecorationLine: "line-through" }}
      />
    );
  }

  const columns: Column<Payment>[] = [
    invoiceId === undefined
      ? { title: t("stores.one"), flex: 3, slot: "title", render: (row) => row.storeName }
      : {
          title: t("payments.method"),
          slot: "title",
          render: (row) => t(`payments.methods.${row.method}`),
        },
    {
      title: t("common.date"),
      slot: "subtitle",
      render: (row) => formatter.formatDate(row.paidOn),
    },
    {
      title: t("payments.reference"),
      flex: 2,
      slot: "subtitle",
      render: (row) => (row.isReversed ? t("payments.reversed") : row.reference),
    },
    { title: t("common.amount"), width: 104, align: "right", slot: "value", render: renderAmount },
  ];
  return (
    <Section title={title}>
      <PagedTable
        query={payments}
        columns={columns}
        getTarget={(row) => () => setOpenId(row.id)}
        emptyText={t("payments.empty")}
      />
      {openId !== null && <PaymentDetailsDialog id={openId} onClose={() => setOpenId(null)} />}
    </Section>
  );
}
