import type { PortalInvoice, PortalOrderSummary } from "@iom/core/contract/store-portal";
import { toDecimal } from "@iom/core/money/decimal";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChevronRightIcon, DownloadIcon, InboxIcon, ReceiptTextIcon } from "../../ui/icons";
import { Caption, Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";
import { PortalList, PortalRow } from "./portal-list";
import { PortalOrderStatus } from "./portal-order-status";
import { useShop } from "./shop";
import { useInvoiceDownload } from "./use-invoice-download";

export function OrdersPage({ onOpen }: { onOpen: (orderId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { currency } = useShop();

  function renderOrder({
    id,
    number,
    status,
    orderedOn,
    deliveryDate,
    netTotal,
  }: PortalOrderSummary): ReactNode {
    const isAwaited = status === "confirmed" || status === "prepared";
    const delivery =
      isAwaited &&
      deliveryDate &&
      t("storePortal.deliveryOn", { date: formatter.formatDate(deliveryDate) });
    return (
      <PortalRow
        key={id}
        title={number}
        details={[formatter.formatDate(orderedOn), delivery]}
        icon={ChevronRightIcon}
        onPress={() => onOpen(id)}
      >
        <Text>{formatter.formatMoney(netTotal, currency)}</Text>
        <PortalOrderStatus status={status} />
      </PortalRow>
    );
  }

  const empty = {
    icon: InboxIcon,
    title: t("storePortal.noOrders"),
    hint: t("storePortal.noOrdersHint"),
  };
  return <PortalList endpoint="listPortalOrders" empty={empty} renderItem={renderOrder} />;
}

export function InvoicesPage(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { currency } = useShop();
  const downloadInvoice = useInvoiceDownload();

  function renderInvoice({ id, kind, number, issuedOn, dueOn, total }: PortalInvoice): ReactNode {
    const isCredit = kind === "credit";
    const due = dueOn && t("storePortal.dueOn", { date: formatter.formatDate(dueOn) });
    return (
      <PortalRow
        key={id}
        title={t(isCredit ? "storePortal.creditNote" : "storePortal.invoice", { number })}
        details={[formatter.formatDate(issuedOn), !isCredit && due]}
        icon={DownloadIcon}
        onPress={() => downloadInvoice(id)}
      >
        <Text>{formatter.formatMoney(isCredit ? toDecimal(total).neg() : total, currency)}</Text>
        <Caption>{t("storePortal.gross")}</Caption>
      </PortalRow>
    );
  }

  const empty = {
    icon: ReceiptTextIcon,
    title: t("storePortal.noInvoices"),
    hint: t("storePortal.noInvoicesHint"),
  };
  return <PortalList endpoint="listPortalInvoices" empty={empty} renderItem={renderInvoice} />;
}
