import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toRecord } from "../../navigation/routes";
import { Amount } from "../../ui/amount";
import { SendIcon } from "../../ui/icons";
import { List } from "../../ui/list/list";
import { Screen } from "../../ui/screen";
import { useFormatter } from "../../ui/use-formatter";
import { DraftStatusLabel } from "./draft-status";

export function PaymentDraftListScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Screen title={t("paymentDrafts.title")} isFixed>
      <List
        endpoint="listPaymentDrafts"
        filters={[
          { value: "all", label: t("common.all") },
          { value: "unpaid", label: t("paymentDrafts.unpaid") },
          { value: "paid", label: t("paymentDrafts.paid") },
        ]}
        columns={[
          { title: t("suppliers.one"), flex: 3, slot: "title", render: (row) => row.supplierName },
          { title: t("imports.one"), slot: "subtitle", render: (row) => row.importRef },
          {
            title: t("paymentDrafts.purposeLabel"),
            slot: "subtitle",
            render: (row) => t(`paymentDrafts.purpose.${row.purpose}`),
          },
          {
            title: t("paymentDrafts.preparedOn"),
            width: 110,
            isOptional: true,
            render: (row) => formatter.formatDate(row.preparedOn),
          },
          {
            title: t("common.status"),
            width: 110,
            slot: "status",
            render: (row) => <DraftStatusLabel status={row.status} />,
          },
          {
            title: t("common.amount"),
            width: 140,
            align: "right",
            slot: "value",
            render: (row) => <Amount value={row.amount} currency={row.currency} />,
          },
        ]}
        getTarget={(row) => toRecord("PaymentDraft", row.id)}
        empty={{
          icon: SendIcon,
          title: t("paymentDrafts.empty"),
          hint: t("paymentDrafts.emptyHint"),
        }}
      />
    </Screen>
  );
}
